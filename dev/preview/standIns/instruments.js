export const createInstrumentStandIns = () => ({});
