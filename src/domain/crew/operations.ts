export const crewOperations = {};
