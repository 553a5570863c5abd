export const admin = [
  ['/settings', 'Tax and region'],
  ['/settings/profile', 'Reply-to email'],
  ['/settings/region', 'First day of the week'],
  ['/settings/payments', 'Connect Stripe'],
];
