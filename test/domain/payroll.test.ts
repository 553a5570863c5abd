import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMs, MINUTE_MS } from '@/domain/calendar/days';
import { sum } from '@/domain/money/amounts';
import { OPERATIONS } from '@/domain/operations';
import { gustoHours } from '@/domain/payroll/gusto';
import { firstOpenDay, payPeriodOf, payrollOf } from '@/domain/payroll/periods';
import { approvePeriod, reopenPeriod } from '@/domain/payroll/runs';
import { emptyTables, runInMemory } from '@/domain/records/memory';
import { perform } from '@/domain/records/operation';
import { isRefusal } from '@contracts/refusal';
import { WEEKLY } from '../support/payroll';
import { holds } from '../support/property';

const SUNDAY = WEEKLY.startsOn;
const at = (day, minute) => addMs(addDays(SUNDAY, day), minute * MINUTE_MS);

/** An owner who cleans too, long after the work, with the records in memory. */
function newOwner(settings = {}) {
  const actor = { id: randomUUID(), role: 'admin' };
  const founded = { id: randomUUID(), timeZone: 'UTC', currency: 'USD', country: 'US', weekStartsOn: 0 };
  let tables = { ...emptyTables(), businesses: new Map([[founded.id, founded]]) };
  const all = (kind) => [...tables[kind].values()];
  function inContext(steps) {
    const context = { actor, business: all('businesses')[0], now: at(2_000, 0), newId: randomUUID };
    const outcome = runInMemory(steps(context), tables, context);
    tables = outcome.tables;
    return outcome.answer;
  }
  const run = (name, input) => inContext((context) => perform(OPERATIONS[name], input, context));
  const set = (changed) => run('setPayroll', { ...WEEKLY, ...settings, ...changed });
  run('createMember', { ...actor, name: 'Dana Whitfield', hourlyWageMinor: 2000 });
  set({});

  return {
    all,
    run,
    set,
    add: (day, minutes, wageRateMinor = 2000) =>
      run('createTimeEntry', {
        memberId: actor.id,
        clockIn: at(day, 0),
        clockOut: at(day, minutes),
        wageRateMinor,
        editReason: 'Forgot',
      }),
    clock: (day, minutes) =>
      run('clockOut', { id: run('clockIn', { at: at(day, 0) }).id, at: at(day, minutes) }),
    approve: () =>
      inContext((context) => {
        const payroll = payrollOf(context.business);
        return approvePeriod(payPeriodOf(payroll, firstOpenDay(payroll)), context);
      }),
    approved: () => all('payRuns').filter(({ reopenedAt }) => !reopenedAt),
    reopen: ({ id }) => inContext((context) => reopenPeriod({ id, reason: 'A mistake' }, context)),
    paid: (type) => all('payslips').flatMap(({ lines }) => lines.filter((line) => line.type === type)),
  };
}

const workDays = (owner, first, hours, rate = 2000) =>
  hours.forEach((length, day) => owner.add(first + day, length * 60, rate));

test('weeks of 46 h and 34 h at 20.00, with time and a half past 40 h, are 1,660.00', () => {
  const owner = newOwner({ frequency: 'fortnightly' });
  workDays(owner, 1, [10, 10, 10, 8, 8]);
  workDays(owner, 8, [10, 8, 8, 8]);
  assert.equal(owner.approve().wageMinor, 166000);
});

test('an hour that is past both the daily and the weekly limit is overtime once', () => {
  const owner = newOwner({ dailyOvertimeMinutes: 480 });
  workDays(owner, 1, [10, 10, 10, 10, 10, 3]);
  owner.approve();
  assert.deepEqual(
    owner.paid('overtime').map(({ minutes }) => minutes),
    [13 * 60],
  );
});

test('with two rates in a week, the premium is on their average by the hours', () => {
  const owner = newOwner();
  workDays(owner, 1, [10, 10, 10], 2000);
  workDays(owner, 4, [10, 10], 2500);
  assert.equal(owner.approve().wageMinor, 60000 + 50000 + 11000);
});

test('a week that runs over the end of a period has its overtime paid in the next', () => {
  const owner = newOwner({ frequency: 'twice_monthly' });
  workDays(owner, 7, [11, 11, 11, 11]);
  const runs = [owner.approve(), owner.approve(), owner.approve(), owner.approve()];
  assert.deepEqual(
    runs.map(({ from, to, wageMinor }) => [from, to, wageMinor]),
    [
      ['2027-01-03', '2027-01-15', 88000],
      ['2027-01-16', '2027-01-31', 4000],
      ['2027-02-01', '2027-02-15', 0],
      ['2027-02-16', '2027-02-28', 0],
    ],
  );
});

test('a week cut short by a new first day still counts seven days towards the limit', () => {
  const owner = newOwner();
  workDays(owner, 3, [11, 11, 11, 11, 8]);
  owner.approve();
  owner.run('updateBusiness', { weekStartsOn: 3 });
  assert.equal(owner.approve().to, '2027-01-12');
  assert.deepEqual(
    owner.paid('overtime').map(({ minutes }) => minutes / 60),
    [4, 8],
  );
});

test('a week that a new first day ends inside a locked period has its overtime paid as an adjustment', () => {
  const owner = newOwner({ frequency: 'twice_monthly' });
  workDays(owner, 7, [11, 11, 11, 11]);
  assert.equal(owner.approve().wageMinor, 88000);
  owner.run('updateBusiness', { weekStartsOn: 4 });
  assert.deepEqual([owner.approve().wageMinor, owner.approve().wageMinor], [4000, 0]);
});

test('a reopened period keeps its terms until the settings are saved again', () => {
  const owner = newOwner();
  workDays(owner, 1, [11, 11, 11, 11]);
  const first = owner.approve();
  owner.set({ frequency: 'monthly', overtimePercent: 200 });
  owner.reopen(first);
  const second = owner.approve();
  assert.deepEqual([second.to, second.wageMinor], [first.to, 92000]);
  owner.reopen(second);
  owner.set({ overtimePercent: 200 });
  assert.equal(owner.approve().wageMinor, 96000);
});

const step = fc.record({
  action: fc.constantFrom(
    ...'clock clock clock add add add move remove claim approve approve reopen change'.split(' '),
  ),
  day: fc.nat(20),
  minutes: fc.integer({ min: 1, max: 900 }),
  rate: fc.integer({ min: 0, max: 4_000 }),
  which: fc.nat(),
  frequency: fc.constantFrom('weekly', 'weekly', 'fortnightly', 'twice_monthly', 'monthly'),
});
const steps = fc.array(step, { minLength: 25, maxLength: 45 });

/** Plays the steps, approves what is left, and checks all that holds whatever the rule of overtime. */
function play(owner, played, change) {
  const { all, run, approved } = owner;
  for (const { action, day, minutes, rate, which, frequency } of played) {
    const before = structuredClone(all('payslips'));
    const entry = all('timeEntries')[which % all('timeEntries').length];
    const times = { clockIn: at(day, 0), clockOut: at(day, minutes) };
    const sameDay = entry && { clockIn: entry.clockIn, clockOut: addMs(entry.clockIn, minutes * MINUTE_MS) };
    try {
      if (action === 'clock') owner.clock(day, minutes);
      if (action === 'add') owner.add(day, minutes, rate);
      if (action === 'move' && entry) run('updateTimeEntry', { id: entry.id, ...times, editReason: 'Moved' });
      if (action === 'remove' && entry) run('removeTimeEntry', { id: entry.id, editReason: 'Twice' });
      if (action === 'claim' && entry) {
        const { id } = run('proposeTimes', {
          entryId: entry.id,
          ...(rate % 3 ? sameDay : times),
          reason: 'Wrong',
        });
        run('approveTimeClaim', { id });
      }
      if (action === 'approve') owner.approve();
      if (action === 'reopen' && approved().length > 0) owner.reopen(approved().at(-1));
      if (action === 'change') change({ frequency, weekStartsOn: which % 7, rate });
    } catch (error) {
      if (action === 'clock' || !isRefusal(error, 'period_locked')) throw error;
    }
    if (action !== 'reopen') assert.deepEqual(all('payslips').slice(0, before.length), before);
  }
  while (owner.approve().to < addDays(SUNDAY, 27));

  approved().forEach(({ from }, index, runs) =>
    assert.equal(from, index ? addDays(runs[index - 1].to, 1) : SUNDAY),
  );
  const hours = owner.paid('hours');
  assert.equal(sum(hours.map((line) => line.minutes)), sum(all('timeEntries').map((entry) => entry.minutes)));
  for (const { id, minutes, wageRateMinor } of all('timeEntries')) {
    assertPaid(
      hours.filter(({ entryId }) => entryId === id),
      minutes,
      BigInt(minutes * wageRateMinor),
      60n,
    );
  }
}

/** The lines come to these minutes, and to the exact fraction with a half rounded up. */
function assertPaid(lines, minutes, numerator, denominator) {
  assert.equal(sum(lines.map((line) => line.minutes)), minutes);
  assert.equal(
    BigInt(sum(lines.map((line) => line.wageMinor))),
    minutes ? (2n * numerator + denominator) / (2n * denominator) : 0n,
  );
}

/** Walks through the entries a minute at a time. */
function countOvertime(entries, daily, weekly) {
  const soFar = {};
  let [regular, overtime] = [0, 0];
  for (const { day, minutes } of entries.toSorted((a, b) => a.day.localeCompare(b.day))) {
    for (let minute = 0; minute < minutes; minute++) {
      soFar[day] = (soFar[day] ?? 0) + 1;
      if ((daily && soFar[day] > daily) || regular === weekly) overtime++;
      else regular++;
    }
  }
  return overtime;
}

test('through any late hours, edits, approvals, reopenings and new periods, each minute is paid once', () => {
  const rule = fc.record({
    dailyOvertimeMinutes: fc.constantFrom(null, 300, 480),
    weeklyOvertimeMinutes: fc.constantFrom(null, 600, 1_200),
    overtimePercent: fc.constantFrom(125, 150, 200),
  });
  holds(
    fc.property(rule, steps, (settings, played) => {
      const owner = newOwner(settings);
      play(owner, played, ({ frequency }) => owner.set({ frequency }));
      for (const first of [0, 7, 14, 21]) {
        const [from, to] = [addDays(SUNDAY, first), addDays(SUNDAY, first + 6)];
        const week = owner.all('timeEntries').filter(({ day }) => from <= day && day <= to);
        const overtime = countOvertime(week, settings.dailyOvertimeMinutes, settings.weeklyOvertimeMinutes);
        assertPaid(
          owner.paid('overtime').filter(({ day }) => day === to),
          overtime,
          BigInt(sum(week.map((entry) => entry.minutes * entry.wageRateMinor))) *
            BigInt(overtime * (settings.overtimePercent - 100)),
          BigInt(sum(week.map((entry) => entry.minutes))) * 6_000n,
        );
      }
    }),
    150,
  );
});

test('however often the first day of the week moves, no day is in two weeks or in none', () => {
  holds(
    fc.property(steps, (played) => {
      const owner = newOwner({ dailyOvertimeMinutes: 60, weeklyOvertimeMinutes: null });
      play(owner, played, ({ frequency, weekStartsOn, rate }) =>
        rate % 2 ? owner.set({ frequency, weekStartsOn }) : owner.run('updateBusiness', { weekStartsOn }),
      );
      assert.equal(
        sum(owner.paid('overtime').map(({ minutes }) => minutes)),
        countOvertime(owner.all('timeEntries'), 60, null),
      );
    }),
    150,
  );
});

test('whatever breaks two phones send, only the minutes of long ones go unpaid', () => {
  const taken = fc.array(fc.tuple(fc.integer({ min: -30, max: 300 }), fc.nat(45)), { maxLength: 5 });
  holds(
    fc.property(taken, fc.nat(30), (breaks, paidBreakMinutes) => {
      fc.pre(new Set(breaks.map(([start]) => start)).size === breaks.length);
      const { run } = newOwner({ paidBreakMinutes });
      const { id } = run('clockIn', { at: at(1, 0) });
      for (const [start, minutes] of breaks) {
        run('startBreak', { id, at: at(1, start) });
        run('endBreak', { id, at: at(1, start + minutes) });
      }
      const entry = run('clockOut', { id, at: at(1, 280) });
      const onBreak = (minute) =>
        breaks.some(([start, minutes]) => start <= minute && minute < start + minutes);
      const runs = Array.from({ length: 280 }, (_, minute) => (onBreak(minute) ? 'b' : ' '))
        .join('')
        .split(' ');
      assert.equal(
        entry.minutes,
        280 - runs.filter(({ length }) => length > paidBreakMinutes).join('').length,
      );
      assert.equal(entry.breaks.length, breaks.length);
    }),
  );
});

function gustoOf(owner) {
  const run = owner.approve();
  const slips = owner.all('payslips').filter(({ payRunId }) => payRunId === run.id);
  const { file, checks } = gustoHours(run, slips, owner.all('members'), owner.all('businesses')[0]);
  return { rows: file.content.trim().split('\r\n').slice(1), checks: checks.join() };
}

test("Gusto's file has double time in its own column, and a row for each rate", () => {
  const owner = newOwner({ frequency: 'fortnightly', overtimePercent: 200 });
  workDays(owner, 1, [11, 11, 11, 11]);
  workDays(owner, 8, [7.5], 2200);
  const { rows, checks } = gustoOf(owner);
  assert.deepEqual(rows, [
    'Whitfield,Dana,$20.00 an hour,,40.00,0.00,4.00,,',
    'Whitfield,Dana,$22.00 an hour,,7.50,0.00,0.00,,',
  ]);
  assert.match(checks, /each rate has a row/);
});

test("a premium on hours that the period before has paid never makes Gusto's hours negative", () => {
  const owner = newOwner({ frequency: 'twice_monthly' });
  workDays(owner, 9, [11, 11, 11, 11, 1]);
  owner.approve();
  const { rows, checks } = gustoOf(owner);
  assert.deepEqual(rows, ['Whitfield,Dana,,,0.00,1.00,0.00,40.00,Overtime premium']);
  assert.match(checks, /\$40\.00 of overtime/);
});
