export const createInstrumentAdapters = () => ({});
