export const createGuidanceAdapters = () => ({});
