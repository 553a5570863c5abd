export const messagesOperations = {};
