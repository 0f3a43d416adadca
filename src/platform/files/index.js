export const createFileAdapters = () => ({});
