import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countryOfZone } from '@/domain/business/region';
import { addDays, addMs, dayOf, instantAt, startOfDay, weekOf } from '@/domain/calendar/days';
import { parseClockTime, parseDay, typedDay } from '@/domain/calendar/typed';
import { formatFor } from '@/domain/text/format';
import { holds } from '../support/property';

const days = fc.nat(3_650).map((count) => addDays('2024-01-01', count));
const zones = fc.constantFrom(
  'America/New_York',
  'America/Santiago',
  'America/Vancouver',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
const formats = fc
  .constantFrom('US', 'GB', 'CA', 'AU', 'DE', 'FI', 'BR', 'IN', 'ZA')
  .map((country) => formatFor({ country, currency: 'USD', timeZone: 'UTC' }));

test('a day begins exactly where the day before ends, in any zone', () => {
  holds(
    fc.property(days, zones, (day, zone) => {
      const start = startOfDay(day, zone);
      assert.deepEqual([dayOf(addMs(start, -1), zone), dayOf(start, zone)], [addDays(day, -1), day]);
    }),
    2_000,
  );
});

test('a skipped time moves forward and a repeated one is the earlier', () => {
  assert.equal(instantAt('2027-03-14', '02:30', 'America/New_York'), '2027-03-14T07:30:00.000Z');
  assert.equal(instantAt('2027-11-07', '01:30', 'America/New_York'), '2027-11-07T05:30:00.000Z');
});

test("a week holds its day and begins on the business's first weekday", () => {
  holds(
    fc.property(days, fc.nat(6), (day, first) => {
      const { from, to } = weekOf(day, first);
      assert.ok(from <= day && day <= to);
      assert.equal(new Date(from).getUTCDay(), first);
    }),
  );
});

test('a date or time that a field shows reads back the same, in any country', () => {
  holds(
    fc.property(days, fc.nat(1_439), formats, (day, minute, format) => {
      const time = new Date(minute * 60_000).toISOString().slice(11, 16);
      assert.equal(parseClockTime(format.clockTime(time)), time);
      for (const text of [day, typedDay(day, format.datePattern), format.date(day)])
        assert.equal(parseDay(text, format.datePattern), day, text);
    }),
  );
});

test("typed dates follow the country's order, and impossible ones are not read", () => {
  assert.deepEqual(
    ['MM/DD/YYYY', 'DD/MM/YYYY'].map((pattern) => parseDay('1.2.2027', pattern)),
    ['2027-01-02', '2027-02-01'],
  );
  for (const text of ['02/30/2027', '14/01/2027', '1/2', '1/2/202', ''])
    assert.equal(parseDay(text, 'MM/DD/YYYY'), null, text);
});

test('times are read as people type them', () => {
  const times = {
    9: '09:00',
    14: '14:00',
    930: '09:30',
    1230: '12:30',
    '9.30 PM': '21:30',
    '12am': '00:00',
    '12 p.m.': '12:00',
    '21h30': '21:30',
    25: null,
    '9:75': null,
    '13pm': null,
  };
  for (const [text, time] of Object.entries(times)) assert.equal(parseClockTime(text), time, text);
});

test('a zone gives the country that its city lies in, also when it is shared or has an older name', () => {
  const zoneNames = [
    'America/Toronto',
    'America/Phoenix',
    'Asia/Tokyo',
    'Asia/Calcutta',
    'Europe/Amsterdam',
    'Europe/London',
  ];
  assert.deepEqual(zoneNames.map(countryOfZone), ['CA', 'US', 'JP', 'IN', 'NL', 'GB']);
});
