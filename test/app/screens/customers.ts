export const admin = [
  ['/customers', 'Helen Marsh'],
  ['/customers/new', 'Save customer'],
  ['/customers/[id]', 'Paid to date'],
  ['/customers/[id]/edit', 'Save customer'],
];

export async function addRecords({ customer }) {
  return { customers: customer };
}
