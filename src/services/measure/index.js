export const measureServices = {};
