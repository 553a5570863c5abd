export const importsOperations = {};
