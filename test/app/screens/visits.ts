export const admin = [
  ['/places/[id]', 'Access notes'],
  ['/places/new?customerId=[customerId]', 'Save address'],
  ['/settings/services/[id]', 'Checklist'],
  ['/settings/services/new', 'By the hour'],
  ['/office-notes', 'Mark as read'],
];

export const staff = [
  ['/office-notes/new', 'Your note'],
  // Last of all, since someone who is clocked in cannot delete their account.
  ['/clock', 'Clock out', /^Clock in$/],
];

export async function addRecords({ owner, customer, job }) {
  await owner.change('updateJob', { id: job.id, checklist: ['Inside oven'] });
  await owner.change('leaveOfficeNote', { jobId: job.id, text: 'The vacuum bag is full.' });
  return {
    places: await owner.change('createPlace', {
      customerId: customer.id,
      address: '3 Dune Ln',
      crewNotes: 'Code 4821',
    }),
    services: await owner.change('createService', { name: 'Gutters', checklist: ['Front'] }),
  };
}
