export const createFileStandIns = () => ({});
