import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mayChase } from '@/domain/billing/attention';
import { billBatch, pastVisit } from '../support/billing';
import { assertRefused } from '../support/callers';
import { addInvoice, sentInvoice } from '../support/invoices';
import { serverForTests } from '../support/server';

const server = serverForTests();

/** A visit of 86.60 with tax, and its cleaner. */
async function visited() {
  const owner = await server.newOwner();
  const cleaner = await server.newMember(owner);
  const job = await pastVisit(owner, { assigneeIds: [cleaner.member.id] });
  const left = {
    jobId: job.id,
    customerId: job.customerId,
    amountMinor: 8660,
    kind: 'cash',
    receivedOn: '2025-03-10',
  };
  const report = (fields = {}) => cleaner.post('/cash-reports', { ...left, ...fields });
  const balances = (...invoices) =>
    Promise.all(invoices.map(async ({ id }) => (await owner.get(`/invoices/${id}`)).balanceMinor));
  return { owner, cleaner, job, customerId: job.customerId, left, report, balances };
}

test('reported money holds up sending and chasing, and is recorded once', async () => {
  const { owner, job, customerId, report, balances } = await visited();
  const earlier = await sentInvoice(owner, { customerId });
  const { id } = await report({ amountMinor: 12000, kind: 'cheque' });
  const draft = await addInvoice(owner, { customerId, jobId: job.id });
  for (const way of ['payment-link', 'email']) {
    assertRefused(await owner.send('POST', `/invoices/${draft.id}/${way}`), 409, 'payment_pending');
  }
  assert.ok(!mayChase(earlier, (await owner.get('/cash-reports?status=open')).items));

  const taps = await Promise.all([1, 2].map(() => owner.send('POST', `/cash-reports/${id}/record`)));
  assert.deepEqual(taps.map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual(await balances(draft, earlier), [0, 8676]);
  const { items } = await owner.get('/payments');
  assert.deepEqual(
    items.map(({ kind, receivedOn }) => `${kind} ${receivedOn}`),
    Array(2).fill('cheque 2025-03-10'),
  );
});

test('a draft that reported money pays in part is not chased before it has been delivered', async () => {
  const { owner, job, customerId, report } = await visited();
  const { id } = await addInvoice(owner, { customerId, jobId: job.id });
  await owner.post(`/cash-reports/${(await report()).id}/record`, { amountMinor: 8000 });
  const invoice = await owner.get(`/invoices/${id}`);
  assert.deepEqual([invoice.status, invoice.balanceMinor, mayChase(invoice, [])], ['sent', 2338, false]);
});

test('a batch records the money that the admin confirmed, and otherwise keeps a draft', async () => {
  for (const [amountMinor, confirmed, expected] of [
    [8660, true, ['paid', 'paid', 0, 'recorded']],
    [5000, true, ['not_delivered', 'sent', 3660, 'recorded']],
    [8660, false, ['held', 'draft', 8660, 'open']],
    [9000, true, ['held', 'draft', 8660, 'open']],
  ]) {
    const { owner, job, report } = await visited();
    const { id } = await report({ amountMinor });
    const [{ result, invoice }] = await billBatch(owner, [
      { jobIds: [job.id], cashReportIds: confirmed ? [id] : [] },
    ]);
    const { status, balanceMinor, paidMinor } = await owner.get(`/invoices/${invoice.id}`);
    assert.deepEqual(
      [result, status, balanceMinor, (await owner.get(`/cash-reports/${id}`)).status],
      expected,
    );
    assert.equal((await owner.get('/payments')).items[0]?.amountMinor ?? 0, paidMinor);
  }
});

test('a report that arrives after its job was reassigned or deleted still reaches the office', async () => {
  const { owner, cleaner, job, customerId, left } = await visited();
  await owner.patch(`/jobs/${job.id}`, { assigneeIds: [] });
  assert.equal((await cleaner.send('POST', '/cash-reports', left)).body.kept, true);
  await owner.delete(`/jobs/${job.id}`);
  assertRefused(await cleaner.send('POST', '/cash-reports', left), 404);
  const { items } = await owner.get('/cash-reports');
  assert.deepEqual(
    items.map((report) => [report.jobId, report.customerId]),
    [
      [null, customerId],
      [job.id, customerId],
    ],
  );
});

test('money that no invoice asks for is not recorded, and can be dismissed', async () => {
  const { owner, cleaner, customerId, left, report } = await visited();
  for (const wrong of [{ amountMinor: 0 }, { amountMinor: 1.5 }, { kind: 'card' }]) {
    assertRefused(await cleaner.send('POST', '/cash-reports', { ...left, ...wrong }), 400);
  }
  const { id } = await report({ amountMinor: 20000 });
  assertRefused(await owner.send('POST', `/cash-reports/${id}/record`), 409, 'wrong_status');
  await sentInvoice(owner, { customerId });
  assertRefused(await owner.send('POST', `/cash-reports/${id}/record`), 409, 'over_balance');

  await owner.post(`/cash-reports/${id}/dismiss`, { reason: 'They owe only 103.38' });
  assertRefused(
    await owner.send('POST', `/cash-reports/${id}/record`, { amountMinor: 100 }),
    409,
    'wrong_status',
  );
  const seen = await cleaner.get(`/cash-reports/${id}`);
  assert.deepEqual([seen.status, seen.dismissReason], ['dismissed', undefined]);
});

test("one cheque pays a customer's invoices oldest first, and bounces whole", async () => {
  const { owner, customerId, balances } = await visited();
  const invoices = [];
  for (const day of ['2025-03-01', '2025-01-01', '2025-02-01']) {
    server.setTime(`${day}T15:00:00Z`);
    invoices.push(await sentInvoice(owner, { customerId }));
  }
  invoices.push(await addInvoice(owner, { customerId }), await sentInvoice(owner));
  const pay = (amountMinor) =>
    owner.send('POST', `/customers/${customerId}/payments`, { amountMinor, kind: 'cheque' });
  assertRefused(await pay(3 * 10338 + 1), 409, 'over_balance');
  assertRefused(await pay(0), 400);

  const { payments } = (await pay(15000)).body;
  assert.deepEqual(await balances(...invoices), [10338, 0, 5676, 10338, 10338]);
  await owner.post(`/payments/${payments[1].id}/reverse`, { reason: 'Bounced' });
  assert.deepEqual(await balances(...invoices), Array(5).fill(10338));
});
