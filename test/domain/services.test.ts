import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lineAmount } from '@/domain/invoices/totals';
import { billableLine } from '@/domain/jobs/billable';
import { newJob } from '@/domain/jobs/newJob';
import { afterChoosing, defaultsOf, tasksIn } from '@/domain/services/defaults';
import { holds } from '../support/property';

const service = fc.option(
  fc.record({
    priceMinor: fc.constantFrom(null, 3500, 8000),
    hourly: fc.boolean(),
    durationMinutes: fc.constantFrom(null, 90, 180),
    checklist: fc.subarray(['Oven', 'Floors']),
  }),
  { nil: undefined },
);

test('whichever services were tried, the form holds what was typed and otherwise the last one’s defaults', () => {
  const typed = fc.subarray([
    { priceMinor: 1234, hourly: false },
    { durationMinutes: 45 },
    { checklist: ['Gutters'] },
  ]);
  holds(
    fc.property(typed, fc.array(service), (parts, tried) => {
      const own = Object.assign({}, ...parts);
      const held = tried.reduce((form, chosen, index) => afterChoosing(form, tried[index - 1], chosen), {
        ...defaultsOf(),
        ...own,
      });
      assert.deepEqual(held, { ...defaultsOf(tried.at(-1)), ...own });
    }),
  );
});

test('a pasted checklist loses its bullets, blank lines and repeats', () => {
  assert.deepEqual(tasksIn('- Oven\r\n\n • Floors \nOven\n-5 °C freezer'), [
    'Oven',
    'Floors',
    '-5 °C freezer',
  ]);
});

const job = (fields) => ({
  id: 'job',
  ...newJob({
    title: 'Deep clean',
    start: '2027-01-14T16:00:00.000Z',
    end: '2027-01-14T18:00:00.000Z',
    assigneeIds: ['ana', 'ben'],
    priceMinor: 3500,
    cancellationFeeMinor: 2000,
    ...fields,
  }),
});
const clocked = (...lengths) => [
  { jobId: 'another', minutes: 60 },
  ...lengths.map((minutes) => ({ jobId: 'job', minutes })),
];

test('a visit is billed at its price, at its fee, or for the hours of its whole crew', () => {
  for (const [fields, entries, ...expected] of [
    [{}, clocked(50), 'Deep clean', 1, 3500],
    [{ hourly: true, status: 'cancelled' }, clocked(50), 'Deep clean (cancellation fee)', 1, 2000],
    [{ hourly: true }, clocked(130, 140), 'Deep clean (4 h 30 min worked)', 4.5, 3500],
    [{ hourly: true }, clocked(), 'Deep clean (4 h booked)', 4, 3500],
  ]) {
    assert.deepEqual(Object.values(billableLine(job(fields), entries)), expected);
  }
});

test('hourly work is billed to the cent, with a quantity that an invoice can hold', () => {
  holds(
    fc.property(fc.integer({ min: 1, max: 5_000 }), (minutes) => {
      const line = billableLine(job({ hourly: true }), clocked(minutes));
      assert.equal(lineAmount(line), Math.floor((minutes * 3500 + 30) / 60));
      assert.equal(line.qty, Number(line.qty.toFixed(3)));
    }),
  );
});
