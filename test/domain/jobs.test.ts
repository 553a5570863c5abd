import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addMs, dayOf, daysBetween, instantAt, MINUTE_MS } from '@/domain/calendar/days';
import { jobsByDay, nextToStart } from '@/domain/jobs/agenda';
import { boardDates, stepDates } from '@/domain/jobs/board';
import { jobsDuring } from '@/domain/jobs/kind';
import { jobOperations } from '@/domain/jobs/operations';
import { overlapsOf } from '@/domain/jobs/overlaps';
import { proposedSpan, spanOf, timesFrom, timesOf, wallLength } from '@/domain/jobs/times';
import { emptyTables, runInMemory } from '@/domain/records/memory';
import { perform } from '@/domain/records/operation';
import { matcher } from '@/domain/records/query';
import { holds } from '../support/property';

const NEW_YORK = 'America/New_York';
const zones = fc.constantFrom(
  NEW_YORK,
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
);
const after = (instant, quarters) => addMs(instant, quarters * 15 * MINUTE_MS);

/** Up to two days long, around the nights on which those zones change their clocks. */
const spans = fc
  .tuple(
    fc.constantFrom('2027-03-13', '2027-03-27', '2027-04-02', '2027-09-04', '2027-11-06'),
    fc.nat(300),
    fc.integer({ min: 1, max: 200 }),
  )
  .map(([day, offset, length]) => ({ start: after(day, offset), end: after(day, offset + length) }));

const quartersOf = ({ start, end }) =>
  Array.from({ length: (Date.parse(end) - Date.parse(start)) / (15 * MINUTE_MS) }, (_, index) =>
    after(start, index),
  );

const typed = (day, startTime, endTime) => ({ day, startTime, endTime, severalDays: false, endDay: '' });

test('a day lists exactly the jobs of which some part lies on it', () => {
  holds(
    fc.property(spans, zones, fc.integer({ min: -100, max: 300 }), (job, zone, offset) => {
      const day = dayOf(after(job.start, offset), zone);
      const listed = matcher(jobsDuring({ from: day, to: day }, zone))(job);
      assert.equal(
        listed,
        quartersOf(job).some((instant) => dayOf(instant, zone) === day),
      );
    }),
  );
});

test('two jobs of one cleaner overlap by the minutes that they share', () => {
  holds(
    fc.property(
      spans,
      fc.integer({ min: -12, max: 12 }),
      fc.integer({ min: 1, max: 12 }),
      (span, offset, length) => {
        const other = { start: after(span.start, offset), end: after(span.start, offset + length) };
        const job = { ...other, id: 'other', status: 'scheduled', assigneeIds: ['ana', 'tom'] };
        const minutes = 15 * quartersOf(span).filter((instant) => quartersOf(other).includes(instant)).length;
        assert.deepEqual(
          overlapsOf({ ...span, assigneeIds: ['priya', 'ana'] }, [job]),
          minutes ? [{ memberId: 'ana', job, minutes }] : [],
        );
      },
    ),
  );
});

test('a job overlaps neither itself nor a cancelled job', () => {
  const job = { ...spanOf(typed('2027-01-15', '09:00', '11:00'), NEW_YORK), id: 'one', assigneeIds: ['ana'] };
  assert.deepEqual(overlapsOf(job, [job, { ...job, id: 'two', status: 'cancelled' }]), []);
});

test('the form reads back the times that it shows, in any zone and across clock changes', () => {
  holds(
    fc.property(spans, zones, (span, zone) => {
      const shown = timesOf(span, zone);
      assert.deepEqual(timesOf(spanOf(shown, zone), zone), shown);
    }),
  );
});

test('an end before the start means the next day for a night shift, but not when AM was typed for PM', () => {
  assert.equal(spanOf(typed('2027-01-15', '22:00', '02:00'), NEW_YORK).end, '2027-01-16T07:00:00.000Z');
  assert.equal(spanOf(typed('2027-01-15', '18:00', '00:00'), NEW_YORK).end, '2027-01-16T05:00:00.000Z');
  assert.equal(wallLength(typed('2027-01-15', '10:00', '01:00')), undefined);
  assert.equal(wallLength(typed('2027-01-15', '10:00', '10:00')), undefined);
});

test('the end follows the start past midnight, and waits for a start that can be read', () => {
  const length = wallLength(typed('2027-01-15', '09:00', '17:00'));
  assert.deepEqual(timesFrom('2027-03-13', '22:00', length), {
    ...typed('2027-03-13', '22:00', '06:00'),
    endDay: '2027-03-14',
  });
  assert.equal(timesFrom('03/1', '22:00', length), undefined);
  assert.equal(timesFrom('2027-03-13', '22:7', length), undefined);
});

test('however the Starts and Completes of a crew interleave, each succeeds and the job ends completed', () => {
  const turns = fc.shuffledSubarray(['ana', 'ana', 'tom', 'tom', 'dana', 'dana'], { minLength: 6 });
  const job = {
    id: 'job',
    status: 'scheduled',
    assigneeIds: ['ana', 'tom', 'dana'],
    ...spanOf(typed('2027-01-15', '9', '11'), NEW_YORK),
  };
  holds(
    fc.property(turns, (order) => {
      let tables = { ...emptyTables(), jobs: new Map([[job.id, job]]) };
      let completed = false;
      for (const [turn, id] of order.entries()) {
        const starts = order.indexOf(id) === turn;
        const [seen, status] = starts ? ['scheduled', 'in_progress'] : ['in_progress', 'completed'];
        const context = {
          actor: { id, role: id === 'dana' ? 'admin' : 'staff' },
          business: {},
          now: job.start,
        };
        const steps = perform(
          jobOperations.updateJob,
          { id: job.id, status, was: { status: seen } },
          context,
        );
        ({ tables } = runInMemory(steps, tables, context));
        completed ||= !starts;
        assert.equal(tables.jobs.get(job.id).status, completed ? 'completed' : 'in_progress');
      }
    }),
  );
});

test("lists begin with today, end with the days before it, and offer today's first unstarted job", () => {
  const on = (day, time, status = 'scheduled') => {
    const start = instantAt(`2027-01-${day}`, time, NEW_YORK);
    return { start, end: after(start, 2), status };
  };
  const jobs = [
    on(12, '09:00'),
    on(13, '23:00'),
    on(14, '08:00', 'completed'),
    on(14, '23:00'),
    on(15, '09:00'),
  ];
  assert.deepEqual(
    jobsByDay(jobs, NEW_YORK, '2027-01-14').map((day) => day.jobs),
    [[jobs[2], jobs[3]], [jobs[4]], [jobs[1]], [jobs[0]]],
  );
  assert.equal(nextToStart(jobs, '2027-01-14', NEW_YORK), jobs[3]);

  const lasting = { ...jobs[0], end: jobs[4].end };
  assert.deepEqual(jobsByDay([lasting, jobs[1], jobs[2]], NEW_YORK, '2027-01-14')[0].jobs, [
    lasting,
    jobs[2],
  ]);
});

test('a new job is proposed for a time within the coming day', () => {
  holds(
    fc.property(spans, zones, ({ start: now }, timeZone) => {
      const { start } = proposedSpan({}, { business: { timeZone }, now });
      assert.ok(now < start && start < after(now, 96), start);
    }),
  );
});

test("the board's dates step by months or by their own length, and leave no gap", () => {
  assert.deepEqual(stepDates({ from: '2027-01-01', to: '2027-01-31' }, 1), {
    from: '2027-02-01',
    to: '2027-02-28',
  });
  const earlier = stepDates({ from: '2027-01-01', to: '2027-01-10' }, -1);
  assert.deepEqual([earlier.to, daysBetween(earlier.from, earlier.to)], ['2026-12-31', 9]);
});

test('the board refuses dates that are unreal, backwards or longer than three months', () => {
  for (const to of ['2027-02-30', '2026-12-31', '2027-06-01']) {
    assert.deepEqual(boardDates.safeParse({ from: '2027-01-01', to }).error.issues[0].path, ['to']);
  }
});
