export const drawingServices = {};
