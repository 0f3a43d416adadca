export const stakeoutRoutes = {};
