import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addMs, HOUR_MS } from '@/domain/calendar/days';
import { awayDuring } from '@/domain/crew/absences';
import { decided, gapsIn, planCover } from '@/domain/crew/cover';
import { unopenedToday } from '@/domain/crew/notices';
import { holds } from '../support/property';

const timeZone = 'America/New_York';
/** Hours from the midnight on which 14 January begins in New York. */
const at = (hour) => addMs('2027-01-14T05:00:00.000Z', hour * HOUR_MS);
const job = (id, from, until, assigneeIds, more = {}) => ({
  id,
  customerId: id,
  start: at(from),
  end: at(until),
  assigneeIds,
  status: 'scheduled',
  ...more,
});
const team = ['dana', 'ana', 'marcus', 'priya', 'tom'].map((id) => ({
  id,
  role: id === 'dana' ? 'admin' : 'staff',
}));
const knows = (memberId, customerId, count = 1) => ({ memberId, customerId, count });
const away = (memberId, day = '2027-01-14') => ({ memberId, from: day, to: day });

const plan = (visits, { others = [], absences = [], pastVisits = [], chosen = {} } = {}) =>
  planCover(gapsIn(visits, { team, jobs: [...visits, ...others], absences, pastVisits, timeZone }), chosen);
const standIns = (...args) => plan(...args).map(({ standIn }) => standIn && standIn.member.id);

test('the stand-in is who knows the customer best, else the cleaner with the lightest day, else an admin', () => {
  const visits = [job('helen', 9, 11, ['ana'])];
  const pastVisits = [knows('priya', 'helen', 2), knows('tom', 'helen', 5), knows('marcus', 'rosa', 9)];
  assert.deepEqual(standIns(visits, { pastVisits }), ['tom']);
  assert.deepEqual(standIns(visits, { pastVisits, others: [job('gym', 10, 12, ['tom'])] }), ['priya']);
  assert.deepEqual(standIns(visits, { others: [job('gym', 13, 15, ['marcus', 'priya'])] }), ['tom']);
  assert.deepEqual(standIns(visits, { absences: ['marcus', 'priya', 'tom'].map((id) => away(id)) }), [
    'dana',
  ]);
});

test("nobody is spent on a stranger's visit that overlaps one for a customer they know", () => {
  const visits = [job('helen', 9, 11, ['ana']), job('rosa', 10, 12, ['ana'])];
  assert.deepEqual(standIns(visits, { pastVisits: [knows('marcus', 'rosa')] }), ['priya', 'marcus']);
});

test("the admin's choices stand, suggestions make way for them, and a clash between two of them is shown", () => {
  const visits = [job('helen', 9, 11, ['ana']), job('rosa', 10, 12, ['ana']), job('sam', 14, 15, ['ana'])];
  assert.deepEqual(standIns(visits, { chosen: { rosa: 'marcus', sam: null } }), ['priya', 'marcus', null]);
  const [helen] = plan(visits, { chosen: { helen: 'tom', rosa: 'tom' } });
  assert.equal(helen.standIn.busyWith.id, 'rosa');
});

test('a visit for which nobody is free is left out of the confirmation', () => {
  const visits = [job('helen', 9, 11, ['ana']), job('rosa', 12, 13, ['ana'])];
  const others = [job('gym', 8, 12, ['dana', 'marcus', 'priya', 'tom'])];
  assert.deepEqual(decided(plan(visits, { others })), [{ jobId: 'rosa', standInId: 'marcus' }]);
});

test('a suggestion is free, present and never double-booked, and passes over nobody free who knows the customer', () => {
  const colleague = fc.constantFrom('dana', 'marcus', 'priya', 'tom');
  const customer = fc.constantFrom('helen', 'rosa', 'sam');
  const jobs = (prefix, crew) =>
    fc
      .array(fc.tuple(fc.integer({ min: 6, max: 18 }), fc.integer({ min: 1, max: 5 }), crew, customer), {
        maxLength: 8,
      })
      .map((drawn) =>
        drawn.map(([from, hours, ids, customerId], index) =>
          job(prefix + index, from, from + hours, ids, { customerId }),
        ),
      );
  const scene = fc.record({
    visits: jobs(
      'visit',
      fc.array(colleague, { maxLength: 1 }).map((partners) => ['ana', ...partners]),
    ),
    others: jobs('other', fc.uniqueArray(colleague, { maxLength: 2 })),
    absences: fc.array(
      colleague.map((id) => away(id)),
      { maxLength: 2 },
    ),
    pastVisits: fc.array(fc.tuple(colleague, customer).map((pair) => knows(...pair))),
  });

  holds(
    fc.property(scene, ({ visits, ...rest }) => {
      const picks = standIns(visits, rest);
      const covered = visits.map((visit, index) => ({
        ...visit,
        assigneeIds: [...visit.assigneeIds, picks[index]],
      }));
      visits.forEach((visit, index) => {
        const atOnce = [...covered, ...rest.others].filter(
          ({ id, start, end }) => id !== visit.id && start < visit.end && visit.start < end,
        );
        const taken = [visit, ...atOnce].flatMap(({ assigneeIds }) => assigneeIds);
        const free = team
          .map(({ id }) => id)
          .filter((id) => !taken.includes(id) && !rest.absences.some(({ memberId }) => memberId === id));
        const familiar = free.filter((id) =>
          rest.pastVisits.some(
            ({ memberId, customerId }) => memberId === id && customerId === visit.customerId,
          ),
        );
        const best = [familiar, free, [undefined]].find(({ length }) => length > 0);
        assert.ok(best.includes(picks[index]));
      });
    }),
  );
});

test("time off is in the business's days: a night shift runs into it, one that ends at midnight does not", () => {
  const absences = [away('ana', '2027-01-15')];
  assert.equal(awayDuring(job('late', 20, 24, []), absences, timeZone).length, 0);
  assert.equal(awayDuring(job('night', 22, 26, []), absences, timeZone).length, 1);
});

test("today's unopened changes are those to or from what is left of the business's day", () => {
  const hours = (from) => ({ start: at(from), end: at(from + 2) });
  const notices = [
    { id: 'tonight', seen: null, latest: hours(21) },
    { id: 'moved away', seen: hours(15), latest: hours(40) },
    { id: 'over', seen: null, latest: hours(8) },
    { id: 'tomorrow', seen: null, latest: hours(24) },
    { id: 'opened', seen: hours(15), latest: hours(15), opened: true },
  ];
  assert.deepEqual(
    unopenedToday(notices, { business: { timeZone }, now: at(12) }).map(({ id }) => id),
    ['tonight', 'moved away'],
  );
});
