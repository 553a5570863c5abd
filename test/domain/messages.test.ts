import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMs } from '@/domain/calendar/days';
import { debtOf, debtors } from '@/domain/chasing/ageing';
import { previewOf } from '@/domain/messages/previews';
import { takeNext } from '@/domain/messages/sending';
import { hearOfJobs } from '@/domain/messages/visitChanges';
import { sum } from '@/domain/money/amounts';
import { emptyTables, runInMemory } from '@/domain/records/memory';
import { holds } from '../support/property';

const business = {
  name: 'Harbor Shine',
  country: 'US',
  currency: 'USD',
  timeZone: 'America/New_York',
  serviceTypes: [],
  paymentInstructions: '',
  messaging: { on: { visitConfirmed: true, visitMoved: true, visitCancelled: true } },
};
const context = {
  business,
  now: '2027-04-01T15:00:00.000Z',
  newId: randomUUID,
  publicUrl: 'https://example.com',
};

test('whatever is done to their visits, one mail brings the customer from what they knew to what is true', () => {
  const three = (item) => fc.array(item, { minLength: 3, maxLength: 3 });
  const visit = fc.option(
    fc.record({
      start: fc.integer({ min: 10, max: 13 }).map((day) => `2027-04-${day}T13:00:00.000Z`),
      status: fc.constantFrom('scheduled', 'scheduled', 'cancelled'),
      customerId: fc.constantFrom('helen', 'helen', 'walter'),
    }),
    { nil: undefined },
  );
  const diary = three(visit).map((visits) =>
    visits.map((one, index) => one && { ...one, id: `job${index}` }),
  );
  const daysOf = (jobs) =>
    jobs
      .flatMap((job) =>
        job?.customerId === 'helen' && job.status === 'scheduled' ? job.start.slice(8, 10) : [],
      )
      .sort();

  holds(
    fc.property(fc.array(diary, { minLength: 2, maxLength: 5 }), (versions) => {
      let tables = {
        ...emptyTables(),
        customers: new Map([['helen', { id: 'helen', name: 'Helen', email: 'helen@example.com' }]]),
      };
      for (const [index, jobs] of versions.slice(1).entries()) {
        const changes = jobs.map((after, place) => ({ before: versions[index][place], after }));
        tables = runInMemory(hearOfJobs(changes, context), tables, context).tables;
      }
      assert.ok(tables.messages.size <= 1);

      const jobs = new Map(versions.at(-1).flatMap((job) => (job ? [[job.id, job]] : [])));
      const quiet = { ...context, now: addMs(context.now, 600_000) };
      const text = runInMemory(takeNext(quiet), { ...tables, jobs }, quiet).answer?.mail?.text ?? '';
      const [known, actual] = [daysOf(versions[0]), daysOf(versions.at(-1))];
      assert.equal(text === '', String(known) === String(actual));

      const [added, taken] = [[], []];
      for (const paragraph of text.split('\n\n')) {
        for (const [, day, was] of paragraph.matchAll(/^(?:- )?\w+, Apr (\d+)(?:.*was \w+, Apr (\d+))?/gm)) {
          (paragraph.includes('cancelled') ? taken : added).push(day);
          if (was) taken.push(was);
        }
      }
      assert.deepEqual([...known, ...added].sort(), [...actual, ...taken].sort());
    }),
  );
});

test('every kind of mail has a preview, at any hour', () => {
  const subjects = {
    requestReceived: /has your booking request/,
    requestDeclined: /About your booking request/,
    visitConfirmed: /is confirmed/,
    visitMoved: /has moved/,
    visitCancelled: /is cancelled/,
    visitReminder: /we are coming/,
    paymentReceived: /received: \$120.00/,
    overdueReminder: /is overdue/,
    scheduleChange: /next two days/,
  };
  for (const hours of [0, 12, 13, 23]) {
    for (const [topic, subject] of Object.entries(subjects)) {
      const preview = previewOf(topic, { ...context, now: addMs(context.now, hours * 3_600_000) });
      assert.match(preview.subject, subject);
      assert.doesNotMatch(preview.text, /undefined|null|NaN/);
    }
  }
});

test('a debt changes its age on the day after 0, 30, 60 and 90 days, and every cent has one age', () => {
  const today = '2027-04-01';
  const late = (days, balanceMinor = 1, customerId = 'helen') => ({
    customerId,
    balanceMinor,
    dueDate: addDays(today, -days),
  });
  assert.deepEqual(
    [0, 1, 30, 31, 60, 61, 90, 91].map((days) => debtOf([late(days)], today).byAge.indexOf(1)),
    [0, 1, 1, 2, 2, 3, 3, 4],
  );
  const invoice = fc.tuple(fc.integer({ min: -30, max: 200 }), fc.nat(1e9), fc.constantFrom('a', 'b', 'c'));
  holds(
    fc.property(fc.array(invoice), (invoices) => {
      const debts = debtors(
        invoices.map((parts) => late(...parts)),
        today,
      );
      assert.equal(sum(debts.flatMap(({ byAge }) => byAge)), sum(invoices.map(([, minor]) => minor)));
    }),
  );
});
