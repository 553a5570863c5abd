export const payrollOperations = {};
