export const createMapStandIns = () => ({});
