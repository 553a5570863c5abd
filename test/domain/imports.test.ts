import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { addDays } from '@/domain/calendar/days';
import { amountReader } from '@/domain/imports/amounts';
import { dateOrderIn, dayIn } from '@/domain/imports/dates';
import { createDirectory } from '@/domain/imports/directory';
import { needMinutes, needWeekdays } from '@/domain/imports/schedules/cells';
import { holds } from '../support/property';

const tableOf = (cells) => ({
  columns: [{ index: 0, use: 'it' }],
  rows: cells.map((cell, row) => ({ row, cells: [cell] })),
});

test("a file's dates are read right or asked about, however they are written", () => {
  const day = fc.nat(4_000).map((days) => addDays('2020-01-01', days));
  const layout = fc.constantFrom(
    ...'M/D/YYYY|DD/MM/YYYY|D.M.YY|MM-DD-YY|YYYY-MM-DD[T]HH:mm:ss|YYYYMMDD|DD-MMM-YY|dddd, MMMM Do, YYYY|M/D/YY h:mm A'.split(
      '|',
    ),
  );
  holds(
    fc.property(fc.array(day, { minLength: 1, maxLength: 4 }), layout, (days, pattern) => {
      const cells = days.map((one) => moment.utc(one).format(pattern));
      const { order, twoWay } = dateOrderIn(tableOf(cells), ['it']);
      const answer = twoWay && (pattern.startsWith('M') ? 'month-first' : 'day-first');
      assert.deepEqual(
        cells.map((cell) => dayIn(cell, answer ?? order)),
        days,
      );
    }),
  );
});

test('amounts are read to the cent as any country writes them', () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  const style = fc.constantFrom({}, { style: 'currency' }, { style: 'currency', currencyDisplay: 'code' });
  holds(
    fc.property(fc.nat(999_999_999), locale, style, (minor, where, how) => {
      const cell = (minor / 100).toLocaleString(where, { currency: 'EUR', minimumFractionDigits: 2, ...how });
      assert.equal(amountReader(tableOf([cell]), ['it'], 'EUR')('price', cell), minor);
    }),
  );
});

test('everyone in a list is found once the list has been taken in, however many share a name or a phone', () => {
  const some = (prefix, most) =>
    fc.option(
      fc.nat(most).map((number) => `${prefix}${number}`),
      { freq: 3 },
    );
  const person = fc.record({
    name: fc.constantFrom('Sam Lee', 'Ann Roy'),
    email: some('@', 200),
    phoneKey: some('+', 2),
    address: some('Street ', 200),
  });
  holds(
    fc.property(fc.array(person, { maxLength: 120, size: 'max' }), (people) => {
      const directory = createDirectory();
      for (const one of people) if (directory.find(one).length === 0) directory.add(one);
      return people.every((one) => directory.find(one).length > 0);
    }),
    40,
  );
});

test('durations and weekdays are read as owners write them', () => {
  for (const cell of [
    '90',
    '1.5',
    '1,5 hrs',
    '1:30',
    '01:30:00',
    '1h30',
    '1 hour and 30 minutes',
    '90 mins.',
  ]) {
    assert.equal(needMinutes(cell, 'Duration'), 90, cell);
  }
  assert.equal(needMinutes('10', 'Minutes'), 10);
  assert.deepEqual(needWeekdays('Tuesdays and Fridays'), [2, 5]);
  assert.deepEqual(needWeekdays('Fri – Mon, Wed'), [0, 1, 3, 5, 6]);
});
