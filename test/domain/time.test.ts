import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { OPERATIONS } from '@/domain/operations';
import { emptyTables, runInMemory } from '@/domain/records/memory';
import { perform } from '@/domain/records/operation';
import { totalsOf, wageFor } from '@/domain/time/wages';
import { LIMITS } from '@contracts/limits';
import { Refusal } from '@contracts/refusal';
import { holds } from '../support/property';

const MONDAY = Date.parse('2027-01-04T00:00Z');
const atSecond = (second) => new Date(MONDAY + second * 1_000).toISOString();
const atHour = (hour) => atSecond(hour * 3_600);

/** An owner who cleans too, with the records in memory. */
function newOwner(hourlyWageMinor = 2000) {
  const actor = { id: randomUUID(), role: 'admin' };
  const business = { id: randomUUID(), timeZone: 'America/New_York', currency: 'USD', country: 'US' };
  const context = { actor, business, now: atHour(1_000), newId: randomUUID };
  let tables = emptyTables();
  function run(name, input) {
    const outcome = runInMemory(perform(OPERATIONS[name], input, context), tables, context);
    tables = outcome.tables;
    return outcome.answer;
  }
  run('createMember', { ...actor, name: 'Dana', hourlyWageMinor });
  return {
    run,
    add: (clockIn, clockOut) =>
      run('createTimeEntry', { memberId: actor.id, clockIn, clockOut, editReason: 'Forgot' }),
    all: (kind) => [...tables[kind].values()],
  };
}

test('69 minutes at 17.50 are 20.13, and 50 minutes at 20.00 are 16.67', () => {
  assert.equal(newOwner(1750).add(atHour(9), atSecond(9 * 3_600 + 69 * 60)).wageMinor, 2013);
  assert.equal(newOwner(2000).add(atHour(9), atSecond(9 * 3_600 + 50 * 60)).wageMinor, 1667);
});

test('a night across a clock change counts the hours really worked, on the day it began', () => {
  const spring = newOwner().add('2027-03-14T03:00:00.000Z', '2027-03-14T10:00:00.000Z');
  const autumn = newOwner().add('2027-11-07T02:00:00.000Z', '2027-11-07T11:00:00.000Z');
  assert.deepEqual([spring.minutes, spring.day], [420, '2027-03-13']);
  assert.deepEqual([autumn.minutes, autumn.day], [540, '2027-11-06']);
});

test('a wage is the whole amount nearest to the exact fraction, a half going up', () => {
  const rate = fc.oneof(fc.nat(10_000), fc.integer({ min: 0, max: LIMITS.amountMinor }));
  holds(
    fc.property(fc.nat(50_000), rate, (minutes, hourly) => {
      const sixtiethsOver = BigInt(wageFor(minutes, hourly)) * 60n - BigInt(minutes) * BigInt(hourly);
      return sixtiethsOver > -30n && sixtiethsOver <= 30n;
    }),
    3_000,
  );
});

test('minutes agree with the times shown, and a period is the sum of its rounded entries', () => {
  const shift = fc.record({
    start: fc.nat(9_000),
    minutes: fc.integer({ min: 1, max: 900 }),
    seconds: fc.tuple(fc.nat(59), fc.nat(59)),
  });
  holds(
    fc.property(fc.array(shift, { maxLength: 8 }), fc.integer({ min: 1, max: 9_999 }), (shifts, rate) => {
      const owner = newOwner(rate);
      const expected = { minutes: 0, wageMinor: 0 };
      for (const { start, minutes, seconds } of shifts) {
        owner.add(atSecond(start * 60 + seconds[0]), atSecond((start + minutes) * 60 + seconds[1]));
        expected.minutes += minutes;
        expected.wageMinor += Number((BigInt(minutes) * BigInt(rate) + 30n) / 60n);
      }
      assert.deepEqual(totalsOf(owner.all('timeEntries')), expected);
    }),
  );
});

test('after any clocking, adding, moving and removing, exactly the entries that overlap are flagged', () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'add', 'move', 'remove', 'clock'),
    which: fc.nat(),
    start: fc.nat(30),
    hours: fc.integer({ min: 1, max: 6 }),
  });
  const endOf = ({ clockIn, clockOut }) =>
    clockOut ?? new Date(Date.parse(clockIn) + 16 * 3_600_000).toISOString();
  holds(
    fc.property(fc.array(step, { minLength: 6, maxLength: 20 }), (steps) => {
      const { add, run, all } = newOwner();
      for (const { action, which, start, hours } of steps) {
        const id = all('timeEntries')[which % all('timeEntries').length]?.id;
        const open = all('timeEntries').find(({ clockOut }) => !clockOut);
        const [clockIn, clockOut] = [atHour(start), atHour(start + hours)];
        if (action === 'clock') run(open ? 'clockOut' : 'clockIn', { id: open?.id, at: clockIn });
        else if (action === 'add' || !id) add(clockIn, clockOut);
        else if (action === 'move') run('updateTimeEntry', { id, clockIn, clockOut, editReason: 'Moved' });
        else run('removeTimeEntry', { id, editReason: 'Twice' });

        const worked = all('timeEntries').filter((entry) => entry.clockIn < endOf(entry));
        for (const entry of all('timeEntries')) {
          const overlaps = (other) =>
            other !== entry && other.clockIn < endOf(entry) && entry.clockIn < endOf(other);
          assert.equal(entry.flags.includes('overlap'), worked.includes(entry) && worked.some(overlaps));
        }
      }
    }),
  );
});

test('however the queues of three devices with any clocks interleave, every shift is on record', () => {
  const tap = fc.record({
    device: fc.nat(2),
    hour: fc.oneof(fc.nat(48), fc.integer({ min: -500_000, max: 500_000 })),
    admin: fc.constantFrom(null, null, null, 'close', 'remove', 'decline', 'approve'),
  });
  holds(
    fc.property(fc.array(tap, { minLength: 6, maxLength: 24 }), (taps) => {
      const { run, all } = newOwner();
      const begun = [];
      for (const { device, hour, admin } of taps) {
        const at = atHour(hour);
        const shift = begun[device];
        begun[device] = shift ? undefined : { id: randomUUID(), at };
        const answer = shift ? run('clockOut', { id: shift.id, at }) : run('clockIn', begun[device]);
        assert.ok(!(answer instanceof Refusal) || answer.problem.kept);
        const [clockIn, clockOut] = shift ? [shift.at, at] : [at, null];
        const onRecord = [...all('timeEntries'), ...all('timeClaims')];
        assert.ok(onRecord.some((kept) => kept.clockIn === clockIn && kept.clockOut === clockOut));

        const open = all('timeEntries').find((entry) => !entry.clockOut);
        const claim = all('timeClaims').find(({ status }) => status === 'waiting');
        const closed = ({ id, clockIn }) => ({
          id,
          clockOut: new Date(Date.parse(clockIn) + 600_000).toISOString(),
        });
        if (open && admin === 'close') run('updateTimeEntry', { ...closed(open), editReason: 'Forgot' });
        if (open && admin === 'remove') run('removeTimeEntry', { id: open.id, editReason: 'A slip' });
        if (claim && admin === 'decline') run('declineTimeClaim', { id: claim.id });
        if (claim && admin === 'approve') run('approveTimeClaim', closed(claim));
      }
    }),
  );
});
