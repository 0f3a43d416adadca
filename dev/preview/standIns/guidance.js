export const createGuidanceStandIns = () => ({});
