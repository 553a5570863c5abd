export const admin = [
  ['/reports', 'Wages and price'],
  ['/reports/exports', 'Not yet exported', /^Xero/],
  ['/close-month', 'Close the month'],
  ['/close-month/visits', 'Visits never finished'],
];
