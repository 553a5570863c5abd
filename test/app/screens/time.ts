export const admin = [
  ['/timesheets', 'Total wages'],
  ['/timesheets/new', 'Reason'],
  ['/timesheets/[id]', /Forgot/],
  ['/timesheets/claims/[id]', /My phone was flat/],
];

export const staff = [
  ['/hours', 'Pay before tax'],
  ['/propose-times', /Clock.in|Start/],
  // Last of all, since someone who is clocked in cannot delete their account.
  ['/clock', 'Clock out', /^Clock in$/],
];

export async function addRecords({ owner, cleaner, job }) {
  const times = { clockIn: job.start, clockOut: job.end };
  return {
    timesheets: await owner.change('createTimeEntry', {
      ...times,
      memberId: cleaner.member.id,
      editReason: 'Forgot',
    }),
    claims: await cleaner.change('proposeTimes', { ...times, reason: 'My phone was flat' }),
  };
}
