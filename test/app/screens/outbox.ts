export const staff = [['/unsent', 'Waiting to send']];
