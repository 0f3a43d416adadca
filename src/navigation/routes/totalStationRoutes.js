export const totalStationRoutes = {};
