export const instrumentServices = {};
