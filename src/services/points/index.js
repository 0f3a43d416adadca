export const pointServices = {};
