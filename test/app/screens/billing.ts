import { randomUUID } from 'node:crypto';

export const admin = [
  ['/invoices/batch', 'All that are done and not yet billed'],
  ['/invoices/not-delivered', 'Nothing to deliver'],
  ['/payments/review', '$45.00'],
  ['/settings/invoice-numbers', 'Invoice numbers'],
];

export async function addRecords({ owner, job }) {
  await owner.change('reportCash', { id: randomUUID(), jobId: job.id, amountMinor: 4500, kind: 'cash' });
  return {};
}
