export const totalStationServices = {};
