import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCustomer, MONTHLY, pastVisit } from '../support/billing';
import { addJob, assertRefused } from '../support/callers';
import { importFile } from '../support/imports';
import { addInvoice, sentInvoice } from '../support/invoices';
import { WEEKLY } from '../support/payroll';
import { rowsOf } from '../support/reports';
import { serverForTests } from '../support/server';
import { eventsOf, payableInvoice } from '../support/stripe';

const server = serverForTests();

const MARCH = 'from=2025-03-01&to=2025-03-31';
const APRIL = 'from=2025-04-01&to=2025-04-30';
/** It is April in UTC already. */
const LAST_EVENING = '2025-03-31T22:00:00-04:00';

function ownerInMarch() {
  server.setTime(LAST_EVENING);
  return server.newOwner();
}

const addHours = (owner, clockIn, clockOut, fields = {}) =>
  owner.post('/time-entries', {
    memberId: owner.member.id,
    clockIn,
    clockOut,
    wageRateMinor: 2000,
    editReason: 'No phone',
    ...fields,
  });

test('drafts, void and imported invoices are in no report, and money for an imported one is shown apart', async () => {
  const owner = await ownerInMarch();
  await importFile(owner, 'customers', 'Name\nOmar Haddad');
  await importFile(
    owner,
    'invoices',
    'Invoice,Customer,Issue date,Due date,Balance\n7,Omar Haddad,2025-03-02,2025-03-16,45',
  );
  await owner.post(`/invoices/${(await owner.get('/invoices')).items[0].id}/payments`);
  await addInvoice(owner);
  await owner.post(`/invoices/${(await sentInvoice(owner)).id}/void`);
  await sentInvoice(owner);

  for (const report of ['months', 'services', 'customers', 'tax']) {
    const { rows, total, outsideMinor } = await owner.get(`/reports/${report}?${MARCH}`);
    const collected = total.collectedMinor ?? total.taxCollectedMinor;
    assert.deepEqual(
      [rows.length, total.subtotalMinor, total.taxMinor, collected, outsideMinor],
      [1, 9550, 788, 0, 4500],
      report,
    );
  }
  const [payment] = rowsOf(await owner.get(`/exports/spreadsheet.csv?of=payments&${MARCH}`));
  assert.deepEqual([payment.Collected, payment['Not in reports']], ['45.00', 'imported invoice']);
});

test('a refund comes off what was collected, and money paid twice yields no more tax', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const events = eventsOf(await stripe.checkout(invoice));
  async function collected() {
    const days = `from=${invoice.issueDate}&to=${parseInt(invoice.issueDate) + 1}-12-31`;
    const [{ total }, tax] = [
      await owner.get(`/reports/customers?${days}`),
      await owner.get(`/reports/tax?${days}`),
    ];
    return [total.collectedMinor, total.refundedMinor, tax.total.taxCollectedMinor];
  }
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 5169 });
  await stripe.tell(events.paid());
  assert.deepEqual(await collected(), [15507, 0, 788]);
  await stripe.tell(events.refunded(10338));
  assert.deepEqual(await collected(), [5169, 10338, 394]);
});

test('the tax of an invoice that is paid over two months is collected once, to the cent', async () => {
  const owner = await ownerInMarch();
  const { id } = await sentInvoice(owner, {
    taxRate: 10,
    lines: [{ description: 'Key', qty: 1, unitPriceMinor: 1011 }],
  });
  await owner.post(`/invoices/${id}/payments`, { amountMinor: 556 });
  server.setTime('2025-04-02T12:00:00Z');
  await owner.post(`/invoices/${id}/payments`);
  const taxIn = async (days) => (await owner.get(`/reports/tax?${days}`)).total.taxCollectedMinor;
  assert.deepEqual([await taxIn(MARCH), await taxIn(APRIL)], [51, 50]);
});

test('an invoice for several services, with a discount, splits into parts that add up to it', async () => {
  const owner = await ownerInMarch();
  const { id: jobId, customerId } = await pastVisit(owner, { serviceType: 'Windows' });
  const deep = await pastVisit(owner, { customerId, serviceType: 'Deep clean' });
  const lines = [
    { description: 'Discount', qty: 1, unitPriceMinor: -1001 },
    { description: 'Windows', qty: 1.25, unitPriceMinor: 3333, jobId },
    { description: 'Deep clean', qty: 1, unitPriceMinor: 7777, jobId: deep.id },
  ];
  const invoice = await sentInvoice(owner, { customerId, lines });
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 100 });
  await owner.post(`/invoices/${invoice.id}/write-off`);
  await owner.patch(`/services/${deep.serviceId}`, { name: 'Spring clean' });
  await owner.delete(`/jobs/${jobId}`);

  const { rows, total } = await owner.get(`/reports/services?${MARCH}`);
  assert.deepEqual(
    rows.map(({ name, subtotalMinor }) => `${name} ${subtotalMinor}`),
    ['Spring clean 7777', 'Windows 4166', 'No service -1001'],
  );
  assert.deepEqual(total, (await owner.get(`/reports/months?${MARCH}`)).total);
  assert.match(
    String(await owner.get(`/exports/spreadsheet.csv?of=services&${MARCH}`)),
    /\nNo service,-10\.01,/,
  );
});

test('the home whose wages take most of its price comes first, and a visit without hours flatters nobody', async () => {
  const owner = await ownerInMarch();
  server.setTime('2025-04-02T12:00:00Z');
  const quick = await pastVisit(owner);
  await addHours(owner, '2025-03-10T14:00:00Z', '2025-03-10T15:00:00Z', { jobId: quick.id });
  await addHours(owner, '2025-03-10T15:00:00Z', '2025-03-10T15:30:00Z', { travel: true });
  const late = await pastVisit(owner, { start: '2025-03-31T23:30:00-04:00' });
  await addHours(owner, '2025-04-01T00:05:00-04:00', '2025-04-01T03:05:00-04:00', { jobId: late.id });
  await pastVisit(owner, { customerId: late.customerId });

  const { rows, total, outsideMinor } = await owner.get(`/reports/wages?${MARCH}`);
  assert.deepEqual(
    rows.map(({ id, visits, unclocked, wagePercent, hourlyPriceMinor }) => [
      id,
      visits,
      unclocked,
      wagePercent,
      hourlyPriceMinor,
    ]),
    [
      [late.customerId, 1, 1, 75, 2667],
      [quick.customerId, 1, 0, 25, 8000],
    ],
  );
  assert.deepEqual([total.wagePercent, outsideMinor], [50, 1000]);
  assert.deepEqual((await owner.get(`/reports/wages?${APRIL}`)).rows, []);
});

test('a report is refused for days that are missing, backwards or too many', async () => {
  const owner = await server.newOwner();
  for (const days of ['from=2025-03-01', 'from=2025-03-02&to=2025-03-01', 'from=1900-01-01&to=2999-01-01']) {
    assertRefused(await owner.send('GET', `/reports/months?${days}`), 400, 'invalid');
    assertRefused(await owner.send('GET', `/exports/spreadsheet?of=tax&${days}`), 400, 'invalid');
  }
});

test("a month's end counts what is open from it and from long before, and no later visit or hour", async () => {
  const owner = await ownerInMarch();
  await addJob(owner, { start: '2022-05-02T14:00:00Z' });
  const { id: jobId } = await pastVisit(owner);
  await pastVisit(owner, { customerId: (await addCustomer(owner, { name: 'Pier 9', billing: MONTHLY })).id });
  await owner.post('/cash-reports', { jobId, amountMinor: 5000, kind: 'cash' });
  await addInvoice(owner);
  await addHours(owner, '2024-11-04T08:00:00Z', '2024-11-05T08:00:00Z');
  await (await server.newMember(owner)).post('/time-entries/clock-in');
  await owner.put('/business/payroll', { ...WEEKLY, startsOn: '2025-03-16' });
  await addJob(owner, { start: '2025-04-01T14:00:00Z' });

  const open = {
    unfinished: 1,
    hours: 1,
    unbilled: 1,
    payments: 1,
    drafts: 1,
    undelivered: 0,
    payPeriods: 2,
  };
  assert.deepEqual(await owner.get('/month-end?day=2025-03-15'), { open, waiting: 1 });

  server.setTime('2025-04-08T12:00:00Z');
  await pastVisit(owner, { start: '2025-04-02T14:00:00Z' });
  await addHours(owner, '2025-04-02T08:00:00Z', '2025-04-03T08:00:00Z');
  assert.deepEqual(await owner.get('/month-end?day=2025-03-15'), {
    open: { ...open, hours: 2, unbilled: 2 },
    waiting: 0,
  });
});
