/** Each entry is a route, words that it must show, and what to press first. */
export const signedOut = [
  ['/sign-in', 'Sign in or get started'],
  ['/join', 'Sign in to join your team'],
  ['/+not-found', 'There is nothing at this address'],
];

export const admin = [
  ['/', 'Unpaid invoices'],
  ['/needs/[kind]', /cleaner|caught up/],
  ['/jobs', 'Scheduled'],
  ['/jobs/new', 'Deep clean', /^Service type/],
  ['/jobs/[id]', 'Floor plan'],
  ['/jobs/[id]', /Dana/, 'Reassign'],
  ['/jobs/[id]/edit', 'Today', /in a calendar/],
  ['/calendar', '15', 'Month'],
  ['/calendar', /job/, 'Week'],
  ['/calendar', /jobs? on/, 'Day'],
  ['/invoices', /INV-0001/],
  ['/invoices/new', 'Add line'],
  ['/invoices/[id]', '$103.38'],
  ['/invoices/[id]/edit', 'Add line'],
  ['/more', 'Timesheets'],
  ['/requests', 'Nora Ellison'],
  ['/requests/new', 'Preferred date'],
  ['/requests/[id]', 'Reason', 'Decline'],
  ['/requests/[id]/accept', 'Save job'],
  ['/booking-link', /\/book\/harbor-shine/],
  ['/customers', 'Helen Marsh'],
  ['/customers/new', 'Save customer'],
  ['/customers/[id]', 'Paid to date'],
  ['/customers/[id]/edit', 'Save customer'],
  ['/timesheets', 'Total wages'],
  ['/timesheets/new', 'Reason'],
  ['/timesheets/[id]', /Forgot/],
  ['/timesheets/claims/[id]', /My phone was flat/],
  ['/documents', 'Floor plan'],
  ['/documents/new', 'Title'],
  ['/documents/[id]', 'Floor plan'],
  ['/documents/[id]/edit', 'Show to crew'],
  ['/assistant', 'Summarise this week'],
  ['/settings', 'Tax and region'],
  ['/settings/profile', 'Reply-to email'],
  ['/settings/region', 'First day of the week'],
  ['/settings/services', 'Add a service'],
  ['/settings/payments', 'Connect Stripe'],
  ['/settings/team', 'Invite code'],
  ['/settings/team/new', 'Hourly wage'],
  ['/settings/team/[id]', 'Remove from the team'],
];

export const staff = [
  ['/my-jobs', 'Helen Marsh'],
  ['/jobs/[id]', 'Start job and clock in'],
  ['/calendar', /jobs? on/, 'Day'],
  ['/hours', 'Pay before tax'],
  ['/propose-times', /Clock.in|Start/],
  ['/unsent', 'Waiting to send'],
  ['/more', 'Sign out'],
];

/** The record that `[id]` stands for, by the part of the path before it. */
export async function addRecords({ api, owner, cleaner, customer, job }) {
  const times = { clockIn: job.start, clockOut: job.end };
  const fileKey = job.id;
  await api.upload(fileKey, new Blob(['%PDF-1.4']), { token: owner.token });
  return {
    customers: customer,
    jobs: job,
    team: cleaner.member,
    requests: await owner.change('createRequest', { name: 'Nora Ellison', phone: '361 555 0142' }),
    documents: await owner.change('createDocument', { title: 'Floor plan', fileKey, jobId: job.id }),
    timesheets: await owner.change('createTimeEntry', {
      ...times,
      memberId: cleaner.member.id,
      editReason: 'Forgot',
    }),
    claims: await cleaner.change('proposeTimes', { ...times, reason: 'My phone was flat' }),
    invoices: await owner.change('createInvoice', {
      customerId: customer.id,
      dueDate: '2100-01-15',
      lines: [{ description: 'Oven', qty: 1, unitPriceMinor: 9550 }],
    }),
  };
}
