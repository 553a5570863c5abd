import { addJob } from './callers';

export const MONTHLY = { invoicePer: 'month', taxRate: null, termsDays: null };

export async function addCustomer(owner, { billing, ...fields }) {
  const customer = await owner.post('/customers', fields);
  return billing ? owner.patch(`/customers/${customer.id}`, { billing }) : customer;
}

/** An 80.00 visit of long ago, completed unless the `ending` says otherwise. */
export async function pastVisit(owner, fields = {}, ending = {}) {
  const { id } = await addJob(owner, { start: '2025-03-10T14:00:00Z', ...fields });
  await owner.patch(`/jobs/${id}`, { status: 'in_progress' });
  return owner.patch(`/jobs/${id}`, { status: 'completed', ...ending });
}

export const reviewedOrders = async (owner) =>
  (await owner.get('/invoices/unbilled')).proposals.map(({ lines, totalMinor }) => ({
    jobIds: lines.map(({ jobId }) => jobId),
    totalMinor,
  }));

export const billBatch = async (owner, orders = undefined) =>
  (await owner.post('/invoices/batch', { invoices: orders ?? (await reviewedOrders(owner)) })).outcomes;
