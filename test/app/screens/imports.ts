export const admin = [
  ['/imports', /Repeat schedules/],
  ['/imports/customers', 'From another product'],
  ['/imports/schedules', /every 2 weeks/],
  ['/imports/invoices', /no new tax/],
  ['/customers/[id]/merge', 'Merge with'],
];
