export const admin = [
  ['/jobs', 'Scheduled'],
  ['/jobs/new', 'Deep clean', /^Service type/],
  ['/jobs/[id]', 'Floor plan'],
  ['/jobs/[id]', /Dana/, 'Reassign'],
  ['/jobs/[id]/edit', 'Today', /in a calendar/],
];

export const staff = [
  ['/my-jobs', 'Helen Marsh'],
  ['/jobs/[id]', 'Start job and clock in'],
];

export async function addRecords({ owner, job }) {
  await owner.change('updateJob', { id: job.id, checklist: ['Inside oven'] });
  return { jobs: job };
}
