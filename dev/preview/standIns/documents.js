export const createDocumentStandIns = () => ({});
