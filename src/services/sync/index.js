export const syncServices = {};
