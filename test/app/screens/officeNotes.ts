export const admin = [['/office-notes', 'Mark as read']];

export const staff = [
  ['/office-notes/new', 'Your note'],
  // Last of all, since someone who is clocked in cannot delete their account.
  ['/clock', 'Clock out', /^Clock in$/],
];

export async function addRecords({ owner, job }) {
  await owner.change('leaveOfficeNote', { jobId: job.id, text: 'The vacuum bag is full.' });
  return {};
}
