export const admin = [['/assistant', 'Summarise this week']];
