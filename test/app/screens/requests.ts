export const admin = [
  ['/requests', 'Nora Ellison'],
  ['/requests/new', 'Preferred date'],
  ['/requests/[id]', 'Reason', 'Decline'],
  ['/requests/[id]/accept', 'Save job'],
  ['/booking-link', /\/book\/harbor-shine/],
];

export async function addRecords({ owner }) {
  return { requests: await owner.change('createRequest', { name: 'Nora Ellison', phone: '361 555 0142' }) };
}
