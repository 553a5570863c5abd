import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { mayChase } from '@/domain/billing/attention';
import { addCustomer, billBatch, MONTHLY, pastVisit, reviewedOrders } from '../support/billing';
import { addJob, assertRefused, eventually, newEmail } from '../support/callers';
import { addInvoice, pdfPages } from '../support/invoices';
import { serverForTests } from '../support/server';

const server = serverForTests();

const results = (outcomes) => outcomes.map(({ result }) => result);
const invoiceOf = (owner, { invoice }) => owner.get(`/invoices/${invoice.id}`);
const unbilledIds = async (owner) => (await reviewedOrders(owner)).flatMap(({ jobIds }) => jobIds).sort();

const copyVisit = ({ id }, times) =>
  server.query(
    `insert into jobs select copy.* from jobs, generate_series(1, $2) n,
      jsonb_populate_record(jobs, jsonb_build_object('id', md5(jobs.id::text || n)::uuid)) copy where jobs.id = $1`,
    [id, times],
  );

test('completed visits and cancellation fees are unbilled, and nothing else is', async () => {
  const owner = await server.newOwner();
  const done = await pastVisit(owner);
  const fee = await pastVisit(owner, {}, { status: 'cancelled', cancellationFeeMinor: 2500 });
  await pastVisit(owner, {}, { status: 'cancelled' });
  await addJob(owner);
  const [free, billed, orphan] = [await pastVisit(owner), await pastVisit(owner), await pastVisit(owner)];
  await addInvoice(owner, { customerId: billed.customerId, jobId: billed.id });
  await owner.delete(`/customers/${orphan.customerId}`);
  assert.deepEqual(await owner.post('/invoices/unbilled/dismiss', { jobIds: [free.id, billed.id] }), {
    marked: 1,
  });

  const orders = (await reviewedOrders(owner)).sort((a, b) => a.totalMinor - b.totalMinor);
  assert.deepEqual(orders, [
    { jobIds: [fee.id], totalMinor: 2706 },
    { jobIds: [done.id], totalMinor: 8660 },
  ]);
  assert.deepEqual((await owner.get('/invoices/unbilled?to=2025-03-09')).proposals, []);
});

test("a monthly customer gets one mailed invoice on their own terms, once the month is over in the business's zone", async () => {
  const owner = await server.newOwner();
  const email = newEmail();
  const billing = { invoicePer: 'month', taxRate: 5, termsDays: 30 };
  const { id: customerId } = await addCustomer(owner, { name: 'Pier 9 Dental', email, billing });
  for (const start of ['2025-04-01T03:00:00Z', '2025-03-03T14:00:00Z', '2025-04-01T04:00:00Z']) {
    await pastVisit(owner, { customerId, start });
  }
  server.setTime('2025-04-01T03:59:00Z');
  assert.deepEqual(await owner.get('/invoices/unbilled'), { proposals: [], waiting: 3, to: null });

  server.setTime('2025-04-01T04:00:00Z');
  const outcomes = await billBatch(owner);
  assert.deepEqual(results(outcomes), ['mailed']);
  const { status, totalMinor, issueDate, dueDate, publicToken } = await invoiceOf(owner, outcomes[0]);
  assert.deepEqual([status, totalMinor, issueDate, dueDate], ['sent', 16800, '2025-04-01', '2025-05-01']);
  assert.deepEqual((await server.stranger().get(`/public/invoices/${publicToken}`)).lines, [
    { description: 'Mar 3 · Standard clean', qty: 1, unitPriceMinor: 8000 },
    { description: 'Mar 31 · Standard clean', qty: 1, unitPriceMinor: 8000 },
  ]);
  const mail = await eventually(() => server.mailsTo(email)[0]);
  assert.match((await pdfPages(mail.attachments[0].content))[0], /\$168\.00.*For visits in March 2025/);
  assert.equal((await addInvoice(owner, { customerId })).taxRate, 5);
});

test('two admins who bill the same visits at once make one invoice each, with consecutive numbers', async () => {
  const owner = await server.newOwner();
  const partner = await server.newMember(owner, { role: 'admin' });
  await copyVisit(await pastVisit(owner), 29);
  const orders = await reviewedOrders(owner);

  const both = await Promise.all([
    billBatch(owner, [...orders.slice(0, 20), orders[0]]),
    billBatch(partner, orders.slice(10)),
  ]);
  assert.equal(results(both.flat()).filter((result) => result === 'already_billed').length, 11);
  const { items } = await owner.get('/invoices');
  assert.deepEqual(
    items.map(({ number }) => Number(number.slice(4))).sort((a, b) => a - b),
    orders.map((_, index) => index + 1),
  );
  assert.equal(new Set(items.map(({ jobId }) => jobId)).size, 30);
});

test('what has changed since the review, or does not belong together, is not billed', async () => {
  const owner = await server.newOwner();
  const visits = [];
  for (let count = 0; count < 5; count++) visits.push(await pastVisit(owner));
  const [dearer, reopened, deleted, one, other] = visits.map(({ id }) => id);
  const foreign = await pastVisit(await server.newOwner());
  await owner.patch(`/jobs/${dearer}`, { priceMinor: 9000 });
  await owner.patch(`/jobs/${reopened}`, { status: 'in_progress' });
  await owner.delete(`/jobs/${deleted}`);

  const orders = [dearer, reopened, deleted, foreign.id].map((id) => ({ jobIds: [id], totalMinor: 8660 }));
  assert.deepEqual(
    results(await billBatch(owner, [...orders, { jobIds: [one, other] }])),
    Array(5).fill('changed'),
  );
  assert.equal((await addInvoice(owner)).number, 'INV-0001');
});

test('a call for no visit, or for more than 200, is refused', async () => {
  const owner = await server.newOwner();
  const many = Array.from({ length: 201 }, () => ({ jobIds: [randomUUID()] }));
  for (const invoices of [[], [{ jobIds: [] }], [null], [{}], many]) {
    assertRefused(await owner.send('POST', '/invoices/batch', { invoices }), 400, 'invalid');
  }
});

test('a month past 200 visits takes two invoices; taking off a line frees its visit, and a void frees them all', async () => {
  const owner = await server.newOwner();
  const { id: customerId } = await addCustomer(owner, { name: 'Seaview Lofts', billing: MONTHLY });
  await copyVisit(await pastVisit(owner, { customerId, title: `x${'🧹'.repeat(99)}` }), 202);
  const billAlone = async (order) => invoiceOf(owner, (await billBatch(owner, [order]))[0]);
  const [long, short] = await Promise.all((await reviewedOrders(owner)).map(billAlone));
  assert.deepEqual([long.lines.length, short.lines.length, await unbilledIds(owner)], [200, 3, []]);

  const [dropped, ...kept] = long.lines;
  assertRefused(
    await owner.send('PATCH', `/invoices/${short.id}`, { lines: [dropped] }),
    409,
    'already_invoiced',
  );
  await owner.patch(`/invoices/${long.id}`, { lines: kept });
  await owner.post(`/invoices/${(await owner.post(`/invoices/${long.id}/duplicate`)).id}/void`);
  assert.deepEqual(await unbilledIds(owner), [dropped.jobId]);

  await owner.post(`/invoices/${long.id}/void`);
  assert.deepEqual(await unbilledIds(owner), long.lines.map(({ jobId }) => jobId).sort());
  assert.deepEqual(results(await billBatch(owner)), ['not_delivered']);
});

test('a visit waits while it has no price or its clock is in doubt, and is then billed for the clocked time', async () => {
  const owner = await server.newOwner();
  const cleaner = await server.newMember(owner);
  const job = await pastVisit(owner, { assigneeIds: [cleaner.member.id], priceMinor: 0 }, { hourly: true });
  const snag = async () => (await owner.get('/invoices/unbilled')).proposals[0].lines[0].snag;
  server.setTime('2025-03-12T00:00:00Z');
  assert.equal(await snag(), 'no_price');

  await owner.patch(`/jobs/${job.id}`, { priceMinor: 4000 });
  const entry = await cleaner.post('/time-entries/clock-in', { jobId: job.id, at: '2025-03-10T14:00:00Z' });
  assert.equal(await snag(), 'still_clocked_in');
  assert.deepEqual(results(await billBatch(owner)), ['changed']);
  await cleaner.post(`/time-entries/${entry.id}/clock-out`, { at: '2025-03-11T14:00:00Z' });
  assert.equal(await snag(), 'long_hours');

  await owner.patch(`/time-entries/${entry.id}`, { clockOut: '2025-03-10T16:30:00Z', editReason: 'Forgot' });
  assert.equal((await invoiceOf(owner, (await billBatch(owner))[0])).subtotalMinor, 10000);
});

test('years of unbilled visits are reviewed the oldest months first', async () => {
  const owner = await server.newOwner();
  await copyVisit(await pastVisit(owner), 4999);
  await pastVisit(owner, { start: '2025-04-10T14:00:00Z' });
  const { to, proposals } = await owner.get('/invoices/unbilled');
  assert.deepEqual([to, proposals.length], ['2025-03-31', 5000]);
});

test('an invoice with no email is not chased until it is handed over or mailed', async () => {
  const owner = await server.newOwner();
  await copyVisit(await pastVisit(owner), 1);
  const [texted, mailed] = await Promise.all(
    (await billBatch(owner)).map((outcome) => invoiceOf(owner, outcome)),
  );
  assert.deepEqual([texted.status, texted.undelivered, mayChase(texted, [])], ['sent', 'no_email', false]);
  assert.ok(mayChase(await owner.post(`/invoices/${texted.id}/delivered`), []));

  await owner.patch(`/customers/${mailed.customerId}`, { email: newEmail() });
  assert.ok(!mayChase(await owner.post(`/invoices/${mailed.id}/email`), []));
  await eventually(async () => mayChase(await owner.get(`/invoices/${mailed.id}`), []));
});

test('the next invoice number only goes up', async () => {
  const owner = await server.newOwner();
  const set = (next) => owner.send('PUT', '/invoices/next-number', { next });
  assert.deepEqual(await owner.get('/invoices/next-number'), { next: 1 });
  await set(1042);
  assertRefused(await set(1041), 409);
  assert.equal((await addInvoice(owner)).number, 'INV-1042');
  assertRefused(await set(1042), 409);
  for (const next of [0, 1.5, 2 ** 31, '2000', null]) assertRefused(await set(next), 400);
  assert.deepEqual((await set(1043)).body, { next: 1043 });
});

test("numbering steps over an imported invoice's own number", async () => {
  const owner = await server.newOwner();
  for (const number of ['INV-0004', 'INV-0006', 'INV-0007']) {
    const { id } = await addInvoice(owner);
    await server.query('update invoices set number = $2, import_id = id where id = $1', [id, number]);
  }
  assert.deepEqual(await owner.get('/invoices/next-number'), { next: 5 });
  await copyVisit(await pastVisit(owner), 1);
  assert.deepEqual(
    (await billBatch(owner)).map(({ invoice }) => invoice.number),
    ['INV-0005', 'INV-0008'],
  );
  assert.equal((await addInvoice(owner)).number, 'INV-0009');
});
