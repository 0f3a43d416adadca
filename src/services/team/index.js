export const accountServices = {};

export const teamServices = {};
