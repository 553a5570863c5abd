export const seriesOperations = {};
