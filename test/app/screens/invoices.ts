export const admin = [
  ['/invoices', /INV-0001/],
  ['/invoices/new', 'Add line'],
  ['/invoices/[id]', '$103.38'],
  ['/invoices/[id]/edit', 'Add line'],
];

export async function addRecords({ owner, customer }) {
  return {
    invoices: await owner.change('createInvoice', {
      customerId: customer.id,
      dueDate: '2100-01-15',
      lines: [{ description: 'Oven', qty: 1, unitPriceMinor: 9550 }],
    }),
  };
}
