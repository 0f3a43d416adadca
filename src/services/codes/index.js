export const codeServices = {};
