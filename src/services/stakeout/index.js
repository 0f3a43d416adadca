export const stakeoutServices = {};
