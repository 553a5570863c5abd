export const timeOperations = {};
