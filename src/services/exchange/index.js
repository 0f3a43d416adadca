export const exchangeServices = {};
