export const billingOperations = {};
