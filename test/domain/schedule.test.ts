import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMs, clockTimeOf, dayOf, instantAt, MINUTE_MS } from '@/domain/calendar/days';
import { briefTimes } from '@/domain/schedule/briefTimes';
import { crewRows } from '@/domain/schedule/crewRows';
import { hoursOf, layOutDay } from '@/domain/schedule/dayLayout';
import { carried, slidBy } from '@/domain/schedule/moves';
import { jobsOn, minutesFrom, spanOf, spanOfDay } from '@/domain/schedule/periods';
import { formatFor } from '@/domain/text/format';
import { holds } from '../support/property';

const NEW_YORK = 'America/New_York';
const at = (day, time) => instantAt(day, time, NEW_YORK);
const jobFrom = (start, minutes, fields = {}) => ({
  start,
  end: addMs(start, minutes * MINUTE_MS),
  assigneeIds: [],
  status: 'scheduled',
  ...fields,
});

/** A plain day, and days on which clocks change: by an hour, at midnight, and by half an hour. */
const anyDay = fc.constantFrom(
  ['2027-01-14', 'Asia/Kathmandu'],
  ['2027-03-14', NEW_YORK],
  ['2027-11-07', NEW_YORK],
  ['2027-09-05', 'America/Santiago'],
  ['2027-10-03', 'Australia/Lord_Howe'],
);
const anyTimes = fc.tuple(fc.integer({ min: -600, max: 1600 }), fc.integer({ min: 1, max: 700 }));
const jobIn = (span, [after, minutes]) => jobFrom(addMs(span.start, after * MINUTE_MS), minutes);

test('each job of a day gets one block at its own time, and no block covers another', () => {
  holds(
    fc.property(anyDay, fc.array(anyTimes, { maxLength: 40, size: 'max' }), ([day, zone], times) => {
      const span = spanOfDay(day, zone);
      const jobs = times.map((each) => jobIn(span, each));
      const blocks = layOutDay(span, jobs);
      const onTheDay = jobs.filter(({ start, end }) =>
        [start, addMs(end, -1)].some((instant) => dayOf(instant, zone) === day),
      );
      assert.equal(blocks.length, onTheDay.length);
      for (const a of blocks) {
        const [after, minutes] = times[jobs.indexOf(a.job)];
        assert.equal(a.top, Math.max(0, after));
        assert.equal(
          a.bottom,
          Math.max(a.top + 45, Math.min(after + minutes, minutesFrom(span.start, span.end))),
        );
        assert.ok(a.width >= 1 && a.lane + a.width <= a.lanes);
        const covers = (b) =>
          a.top < b.bottom && b.top < a.bottom && a.lane < b.lane + b.width && b.lane < a.lane + a.width;
        assert.equal(blocks.filter(covers).length, 1);
      }
    }),
  );
});

test('jobs share the width only while they overlap, and widen over free lanes', () => {
  const span = spanOfDay('2027-01-14', NEW_YORK);
  const jobs = [
    [330, 300],
    [480, 120],
    [540, 240],
    [660, 180],
    [840, 120],
  ].map((times) => jobIn(span, times));
  assert.deepEqual(
    layOutDay(span, jobs).map(({ lane, width, lanes }) => `${width} of ${lanes} from ${lane}`),
    ['1 of 3 from 0', '1 of 3 from 1', '1 of 3 from 2', '2 of 3 from 0', '1 of 1 from 0'],
  );
});

test('the hour that the clocks skip is missing from its day, and the one they repeat is there twice', () => {
  const hours = (day) => hoursOf(spanOfDay(day, NEW_YORK)).map((hour) => clockTimeOf(hour, NEW_YORK));
  const [spring, autumn] = [hours('2027-03-14'), hours('2027-11-07')];
  assert.deepEqual([spring.length, ...spring.slice(0, 3)], [23, '00:00', '01:00', '03:00']);
  assert.deepEqual([autumn.length, ...autumn.slice(0, 3)], [25, '00:00', '01:00', '01:00']);
});

test('a job that ends at midnight is not on the next day', () => {
  assert.deepEqual(jobsOn('2027-01-15', [jobFrom(at('2027-01-14', '22:00'), 120)], NEW_YORK), []);
});

test('a dragged job lands on a quarter hour, keeps its length and stays on the day', () => {
  holds(
    fc.property(anyDay, anyTimes, fc.integer({ min: -2000, max: 2000 }), ([day, zone], times, minutes) => {
      const span = spanOfDay(day, zone);
      const job = jobIn(span, times);
      fc.pre(jobsOn(day, [job], zone).length === 1);
      const moved = slidBy(job, minutes, span);
      if (Math.abs(minutes) < 8) assert.equal(moved.start, job.start);
      else assert.match(clockTimeOf(moved.start, zone), /:(00|15|30|45)$/);
      assert.equal(minutesFrom(moved.start, moved.end), times[1]);
      assert.equal(jobsOn(day, [moved], zone).length, 1);
      const wanted = times[0] + minutes;
      if (wanted >= 0 && wanted < 22 * 60)
        assert.ok(Math.abs(minutesFrom(span.start, moved.start) - wanted) < 8);
    }),
  );
});

test('a job carried to another day keeps its time on the wall across a change of the clocks', () => {
  const nearby = fc.integer({ min: -3, max: 3 });
  holds(
    fc.property(anyDay, nearby, nearby, ([day, zone], ...offsets) => {
      const [from, to] = offsets.map((days) => ({ day: addDays(day, days), memberId: null }));
      const { start, end } = carried(jobFrom(instantAt(from.day, '09:10', zone), 150), from, to, zone);
      assert.deepEqual(
        [dayOf(start, zone), clockTimeOf(start, zone), clockTimeOf(end, zone)],
        [to.day, '09:10', '11:40'],
      );
    }),
  );
});

test('a night job taken by its second day moves by as many days as it was carried', () => {
  const [from, to] = ['2027-01-15', '2027-01-17'].map((day) => ({ day, memberId: null }));
  assert.equal(
    carried(jobFrom(at('2027-01-14', '22:00'), 480), from, to, NEW_YORK).start,
    at('2027-01-16', '22:00'),
  );
});

test('a job carried to another row changes only the cleaner from whose row it came', () => {
  const crewAfter = (assigneeIds, ...rows) => {
    const [from, to] = rows.map((memberId) => ({ day: '2027-01-14', memberId }));
    return carried(jobFrom(at('2027-01-14', '09:00'), 60, { assigneeIds }), from, to, NEW_YORK).assigneeIds;
  };
  assert.deepEqual(crewAfter(['ana', 'tom'], 'ana', 'priya'), ['priya', 'tom']);
  assert.deepEqual(crewAfter(['ana', 'tom'], 'ana', 'tom'), ['tom']);
  assert.deepEqual(crewAfter([], null, 'ana'), ['ana']);
  assert.deepEqual(crewAfter(['ana', 'tom'], 'ana', null), []);
});

test("booked hours leave out cancelled jobs and other weeks, and a removed cleaner's jobs stay in sight", () => {
  const members = [
    { id: 'dana', role: 'admin', active: true },
    { id: 'ana', role: 'staff', active: true },
    { id: 'tom', role: 'staff', active: false },
    { id: 'gone', role: 'staff', active: false },
  ];
  const jobs = [
    jobFrom(at('2027-01-17', '22:00'), 480, { assigneeIds: ['ana', 'tom'] }),
    jobFrom(at('2027-01-14', '09:00'), 60, { assigneeIds: ['ana'], status: 'cancelled' }),
  ];
  const rows = crewRows(spanOf({ from: '2027-01-11', to: '2027-01-17' }, NEW_YORK), jobs, members);
  assert.deepEqual(
    rows.map(({ member, bookedMinutes }) => `${member.id} ${bookedMinutes}`),
    ['ana 120', 'tom 120', 'dana 0'],
  );
});

test("a tile's times are short, and say which part of a longer job falls on its day", () => {
  const brief = (time, minutes, day = '2027-01-14', country = 'US') =>
    briefTimes(
      jobFrom(at('2027-01-14', time), minutes),
      spanOfDay(day, NEW_YORK),
      formatFor({ country, currency: 'USD', timeZone: NEW_YORK }),
    );
  assert.equal(brief('09:00', 150), '9–11:30 AM');
  assert.equal(brief('11:00', 180, '2027-01-14', 'GB'), '11:00–14:00');
  assert.equal(brief('09:00', 20 * 60), '9 AM–5 AM');
  assert.deepEqual(
    ['2027-01-14', '2027-01-15', '2027-01-16'].map((day) => brief('09:00', 48 * 60, day)),
    ['From 9 AM', 'All day', 'Until 9 AM'],
  );
});
