export const signedOutRoutes = {};

export const teamRoutes = {};
