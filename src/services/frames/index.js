export const frameServices = {};
