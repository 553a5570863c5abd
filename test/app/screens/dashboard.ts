export const admin = [
  ['/', 'Unpaid invoices'],
  ['/needs/[kind]', /cleaner|caught up/],
];
