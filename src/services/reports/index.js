export const reportServices = {};
