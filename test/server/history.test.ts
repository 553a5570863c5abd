import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billBatch } from '../support/billing';
import { addJob, assertRefused } from '../support/callers';
import { importFile } from '../support/imports';
import { addInvoice, USUAL_LINES } from '../support/invoices';
import { serverForTests } from '../support/server';
import { connectStripe, eventsOf } from '../support/stripe';

const server = serverForTests();

/** A business in New York, at noon on Monday 8 February 2027. */
async function business() {
  server.setTime('2027-02-08T17:00:00Z');
  const owner = await server.newOwner();
  /** Oldest first, a line a change. */
  const story = async (path) =>
    (await owner.get(`${path}/history`)).items
      .map(({ by, how, changes }) =>
        `${by}${how ? ` (${how})` : ''}: ${changes.join('; ')}`.replaceAll('\u00A0', ' '),
      )
      .reverse();
  return { owner, ana: await server.newMember(owner), story };
}

test("a job's history tells who moved, priced, worked and billed it, and holds no door code", async () => {
  const { owner, ana, story } = await business();
  const job = await addJob(owner, {
    start: '2027-02-02T14:00:00Z',
    notes: 'Gate 4417#',
    checklist: ['Oven'],
  });
  const path = `/jobs/${job.id}`;
  await owner.patch(`/places/${job.placeId}`, { crewNotes: 'Door 4417#' });
  await owner.patch(path, {
    start: '2027-02-03T15:00:00Z',
    end: '2027-02-03T16:30:00Z',
    assigneeIds: [ana.member.id],
    priceMinor: 9500,
    notes: 'Gate 4417#, ring twice',
  });
  await ana.patch(path, { status: 'in_progress' });
  await ana.post(`${path}/ticks`, { task: 'Oven', done: true });
  await ana.patch(path, { status: 'completed' });
  await billBatch(owner);
  await owner.delete(`/members/${ana.member.id}`);
  await owner.delete(path);

  assert.deepEqual(await story(path), [
    'Dana Whitfield: Scheduled it for Tue, Feb 2, 9:00 – 11:00 AM, at $80.00',
    'Dana Whitfield: Moved it from Tue, Feb 2, 9:00 – 11:00 AM to Wed, Feb 3, 10:00 – 11:30 AM; Assigned Ana Reyes; Changed the price from $80.00 to $95.00; Changed the notes',
    'Ana Reyes: Started it',
    'Ana Reyes: Ticked “Oven”',
    'Ana Reyes: Completed it',
    'Dana Whitfield (In a batch of invoices): Billed it on invoice INV-0001',
    'Dana Whitfield: Deleted it',
  ]);
  const log = await server.query('select * from activity left join activity_details using (business_id, at)');
  assert.doesNotMatch(JSON.stringify(log), /4417#/);
});

test("an invoice's history holds its edits, the background tasks, and the customer's payment", async () => {
  const { owner, story } = await business();
  const stripe = await connectStripe(server, owner);
  const { id: customerId } = await owner.post('/customers', {
    name: 'Helen Marsh',
    email: 'helen@example.com',
  });
  const invoice = await addInvoice(owner, { customerId, dueDate: '2027-02-08' });
  const path = `/invoices/${invoice.id}`;
  await owner.patch(path, {
    lines: [
      { ...USUAL_LINES[0], qty: 3 },
      { description: 'Windows', qty: 1, unitPriceMinor: 3000 },
    ],
    taxRate: 10,
  });
  await owner.post(`${path}/email`);
  await server.tasksDone();
  server.setTime('2027-02-09T17:00:00Z');
  await server.runTask('markOverdue');
  const cheque = await owner.post(`${path}/payments`, { kind: 'cheque' });
  await owner.post(`/payments/${cheque.id}/reverse`, { reason: 'It bounced' });
  // Stripe judges a checkout's expiry by the real time.
  server.setTime(Date.now());
  const events = eventsOf(await stripe.checkout(invoice));
  await stripe.tell(events.paid());
  await stripe.tell(events.refunded(1500));
  server.setTime('2027-02-09T17:00:00Z');

  assert.deepEqual(await story(path), [
    'Dana Whitfield: Drafted it for $103.38, due Feb 8, 2027',
    'Dana Whitfield: Removed “Inside fridge”, 1 × $15.50; Changed “Standard clean, per floor” from 2 × $40.00 to 3 × $40.00; Added “Windows”, 1 × $30.00; Changed the tax rate from 8.25% to 10%; The total went from $103.38 to $165.00',
    'Dana Whitfield: Sent it; Mailed it to helen@example.com',
    'Crewlark: The mail went out',
    'Crewlark: It became overdue',
    'Dana Whitfield: Recorded $165.00, paid by check on Feb 9, 2027; Nothing more is owed',
    'Dana Whitfield: Reversed the payment of $165.00; Reason: It bounced; It is unpaid again',
    'Helen Marsh: Paid $165.00 online; Nothing more is owed',
    'Stripe: Refunded $15.00 of the payment of $165.00',
  ]);
});

test('an entry that was corrected and then removed still shows the times first clocked', async () => {
  const { owner, ana, story } = await business();
  const { id } = await ana.post('/time-entries/clock-in', { at: '2027-02-08T13:00:00Z' });
  const path = `/time-entries/${id}`;
  await ana.post(`${path}/start-break`, { at: '2027-02-08T14:00:00Z' });
  await ana.post(`${path}/end-break`, { at: '2027-02-08T14:30:00Z' });
  await ana.post(`${path}/clock-out`, { at: '2027-02-08T16:00:00Z' });
  await owner.patch(path, { clockIn: '2027-02-08T13:30:00Z', editReason: 'Came late' });
  const claim = await ana.post('/time-claims', {
    entryId: id,
    clockIn: '2027-02-08T13:00:00Z',
    reason: 'I did not',
  });
  await owner.post(`/time-claims/${claim.id}/decline`);
  await owner.delete(path, { editReason: 'Entered twice' });

  assert.deepEqual(await story(path), [
    'Ana Reyes: Clocked in on Mon, Feb 8, 8:00 AM',
    'Ana Reyes: Started a break at 9:00 AM',
    'Ana Reyes: Ended the break at 9:30 AM',
    'Ana Reyes: Clocked out on Mon, Feb 8, 11:00 AM; It comes to 2.50 h and $50.00',
    'Dana Whitfield: Changed the clock-in from 8:00 AM to 8:30 AM; It went from 2.50 h and $50.00 to 2.00 h and $40.00; Reason: Came late',
    'Ana Reyes: Proposed Mon, Feb 8, 8:00 – 11:00 AM; Reason: I did not',
    'Dana Whitfield: Declined the claim for Mon, Feb 8, 8:00 – 11:00 AM',
    'Dana Whitfield: Removed it, when it read Mon, Feb 8, 8:30 – 11:00 AM; Reason: Entered twice',
  ]);
});

test('a change that came from a series, a merge or an import says so', async () => {
  const { owner, story } = await business();
  const [helen, double] = await Promise.all(
    ['Helen Marsh', 'H. Marsh'].map((name) => owner.post('/customers', { name })),
  );
  const series = await owner.post('/series', {
    customerId: double.id,
    title: 'Weekly clean',
    priceMinor: 8000,
    firstDate: '2027-02-09',
    startTime: '09:00',
    durationMinutes: 60,
    repeat: { every: 1, unit: 'week' },
  });
  server.setTime('2027-02-22T17:00:00Z');
  await server.runTask('keepSeriesAhead');
  await owner.post(`/customers/${helen.id}/merge`, { otherId: double.id });
  const [visit] = (await owner.get(`/jobs?seriesId=${series.id}&from=2027-08-17&to=2027-08-17`)).items;
  assert.deepEqual(await story(`/jobs/${visit.id}`), [
    'Crewlark (As a visit of a recurring job): Scheduled it for Tue, Aug 17, 9:00 – 10:00 AM, at $80.00',
    'Dana Whitfield (By merging two customers): Changed the customer from H. Marsh to Helen Marsh',
  ]);

  await importFile(
    owner,
    'invoices',
    'Invoice,Customer,Date,Due date,Total\n1041,Helen Marsh,2027-01-04,2027-03-01,120',
  );
  const [imported] = (await owner.get('/invoices')).items;
  assert.deepEqual(await story(`/invoices/${imported.id}`), [
    'Dana Whitfield (From an imported file): Issued it for $120.00, due Mar 1, 2027',
  ]);
});

test("once a customer's details are erased, a history keeps who, when and how much, and no typed text", async () => {
  const { owner, story } = await business();
  const job = await addJob(owner, { start: '2027-02-02T14:00:00Z' });
  await owner.patch(`/jobs/${job.id}`, { address: '9 Quay St', checklist: ['Feed Rex'], priceMinor: 9500 });
  await owner.post(`/people/${job.customerId}/erase`);
  const lines = await story(`/jobs/${job.id}`);
  assert.equal(
    lines[1],
    'Dana Whitfield: Changed the price from $80.00 to $95.00; Changed the address; Changed the checklist',
  );
  assert.doesNotMatch(lines.join(), /Helen|Driftwood|Quay|Rex/);
});

test('a history comes in pages, newest first, and a later change shifts none of them', async () => {
  const owner = await server.newOwner();
  const path = `/jobs/${(await addJob(owner)).id}`;
  for (const title of ['B', 'C', 'D', 'E']) await owner.patch(path, { title });
  const { items } = await owner.get(`${path}/history`);

  const paged = [];
  for (let after = ''; after !== null;) {
    const page = await owner.get(`${path}/history?limit=2&after=${after}`);
    await owner.patch(path, { title: `After ${paged.push(...page.items)}` });
    after = page.next;
  }
  assert.deepEqual(paged, items);
  assert.deepEqual(items[0].changes, ['Changed the title from “D” to “E”']);
  assertRefused(await owner.send('GET', `${path}/history?after=yesterday`), 400);
});
