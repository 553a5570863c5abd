/** What the lists in test/app/screens/ leave out: the main sheets, and records that only the real server makes. */
import { addDays } from '@/domain/calendar/days';
import { addCustomer, billBatch, pastVisit } from '../../support/billing';
import { addJob, callerOf, newEmail } from '../../support/callers';
import { samplePhoto, upload } from '../../support/files';
import { sentInvoice } from '../../support/invoices';
import { WEEKLY } from '../../support/payroll';

export const moreScreens = [
  ['/jobs', 'Show jobs', 'Choose dates'],
  ['/jobs/new', 'Choose a customer.', 'Save job'],
  ['/jobs/new', 'Helen Marsh', /^Customer: /],
  ['/jobs/[id]/edit', 'Save job'],
  ['/jobs/[id]/edit', '11:30', /start from a list/],
  ['/jobs/[id]', 'Keep', 'More actions', 'Delete job'],
  ['/jobs/[id]', 'Photo 1 of 1', 'Photo 1'],
  ['/jobs/[id]', 'Tell the office', /^Report money/],
  ['/jobs/[id]/history', /\$112\.00/],
  ['/calendar', /(0|No) jobs on/, 'Day', 'Next day'],
  ['/calendar', 'Move job', 'Day', 'Move Helen Marsh'],
  ['/invoices/[id]', 'Duplicate', 'More actions'],
  ['/customers/[id]', 'Save billing', /One invoice a visit/],
  ['/customers/[id]', 'Record payment', /^Receive a payment/],
  ['/invoices/[id]', 'Overdue'],
  ['/invoices/[id]', 'Record payment', 'Mark paid'],
  ['/invoices/[id]', /Copy/, 'Share or email'],
  ['/invoices/batch', 'Create and send'],
  ['/invoices/batch', 'Don’t bill', /Lighthouse/],
  ['/invoices/not-delivered', 'Mark delivered'],
  ['/owed', /Lighthouse/],
  ['/owed/[id]', 'Mail statement'],
  ['/messages', /Lighthouse/],
  ['/messages/[id]', /INV-0002/],
  ['/payroll', 'Ana Reyes'],
  ['/requests/[id]', 'Nora Ellison'],
  ['/series/[id]', 'Pause'],
  ['/settings/messages', 'Visit moved'],
  ['/settings/payments', 'Restricted key', 'Connect Stripe'],
  ['/reports', 'Download CSV'],
  ['/close-month/visits', /Lighthouse/],
  ['/assistant', 'Copy', 'Summarise this week'],
];

export async function addMoreRecords(url, { owner: { token }, cleaner }) {
  const owner = callerOf(url, token);
  await pastVisit(owner);
  await billBatch(owner);

  const email = newEmail('accounts');
  const address = '1200 Lighthouse Promenade, Suite 410, Port Alder';
  const customer = await addCustomer(owner, { name: 'Lighthouse Family Dentistry', email, address });
  const customerId = customer.id;
  const memberId = cleaner.member.id;
  const photos = [await upload(owner, samplePhoto())];
  const job = await pastVisit(owner, { customerId, assigneeIds: [memberId], attachmentKeys: photos });
  // Its history is longer than a screen.
  for (let priceMinor = 10_000; priceMinor <= 11_200; priceMinor += 100)
    await owner.patch(`/jobs/${job.id}`, { priceMinor });
  await owner.post('/time-entries', {
    memberId,
    jobId: job.id,
    clockIn: job.start,
    clockOut: job.end,
    editReason: 'No phone',
  });
  await addJob(owner, { customerId, start: '2025-03-17T14:00:00Z' });
  await owner.put('/business/payroll', { ...WEEKLY, startsOn: '2025-03-09' });

  const lines = [{ description: 'Post-construction clean', qty: 1, unitPriceMinor: 1248000 }];
  const invoice = await sentInvoice(owner, { customerId, lines, dueDate: '2025-04-01' });
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 100000 });
  await owner.post(`/invoices/${invoice.id}/email`);
  await owner.post(`/customers/${customerId}/statement/email`);

  const booking = { name: 'Nora Ellison', phone: '361 555 0142', address, photoKeys: photos };
  const { id } = await owner.post('/requests', booking);
  const [start, end] = ['14', '16'].map(
    (hour) => `${addDays(customer.createdAt.slice(0, 10), 9)}T${hour}:00:00Z`,
  );
  const accepted = await owner.post(`/requests/${id}/accept`, {
    customerId,
    start,
    end,
    repeat: { every: 1, unit: 'week', count: 3 },
  });
  return {
    customers: customer,
    owed: customer,
    jobs: job,
    invoices: invoice,
    messages: (await owner.get('/messages')).items[0],
    requests: await owner.post('/requests', booking),
    series: { id: accepted.job.seriesId },
  };
}
