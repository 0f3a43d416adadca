export const instrumentRoutes = {};
