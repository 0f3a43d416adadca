export const createMapAdapters = () => ({});
