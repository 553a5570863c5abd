export const admin = [['/office-notes', 'Mark as read']];

export const staff = [['/office-notes/new', 'Your note']];

export async function addRecords({ owner, job }) {
  await owner.change('leaveOfficeNote', { jobId: job.id, text: 'The vacuum bag is full.' });
  return {};
}
