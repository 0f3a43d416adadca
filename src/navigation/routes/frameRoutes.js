export const frameRoutes = {};
