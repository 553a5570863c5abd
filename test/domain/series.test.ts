import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMs, DAY_MS, dayOf, instantAt } from '@/domain/calendar/days';
import { jobOperations } from '@/domain/jobs/operations';
import { emptyTables, runInMemory } from '@/domain/records/memory';
import { perform } from '@/domain/records/operation';
import { addSeries, createSeries } from '@/domain/series/create';
import { planEdit, planEnd, planPause, planResume } from '@/domain/series/edits';
import { carryOut } from '@/domain/series/plan';
import { raisedPrice } from '@/domain/series/raise';
import { slotsThrough } from '@/domain/series/slots';
import { keepUp } from '@/domain/series/upkeep';
import { repeatInWords } from '@/domain/series/words';
import { holds } from '../support/property';

const ZONES = [
  'America/New_York',
  'Europe/London',
  'Asia/Kolkata',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];
/** Intl's zone data, which the code under test never uses. */
const CLOCKS = Object.fromEntries(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

const between = (min, max) => fc.integer({ min, max });
const weekly = { unit: fc.constant('week'), every: between(1, 4) };
const monthly = { unit: fc.constant('month'), every: between(1, 3) };
const repeats = fc
  .oneof(
    fc.record({ ...weekly, weekdays: fc.tuple(between(0, 6)) }),
    fc.record({ ...weekly, weekdays: fc.uniqueArray(between(0, 6), { minLength: 1, maxLength: 4 }) }),
    fc.record({ ...monthly, dayOfMonth: between(1, 31) }),
    fc.record({ ...monthly, nth: fc.constantFrom(1, 2, 3, 4, -1), weekdays: fc.tuple(between(0, 6)) }),
  )
  .map((repeat) => ({ ...repeat }));
const settings = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  weekStartsOn: fc.constantFrom(0, 1, 6),
  today: between(0, 500).map((days) => addDays('2027-01-01', days)),
});

/** Looks at every day in turn, as someone with a wall calendar would. */
function walk({ unit, every, weekdays, dayOfMonth, nth }, from, to, weekStartsOn) {
  const found = [];
  let periods;
  for (let day = from; day <= to; day = addDays(day, 1)) {
    const [weekday, date] = [new Date(day).getUTCDay(), new Date(day).getUTCDate()];
    const monthEndsWithin = (days) => addDays(day, days).slice(0, 7) !== day.slice(0, 7);
    if (periods !== undefined && (unit === 'week' ? weekday === weekStartsOn : date === 1)) periods++;
    const fits = dayOfMonth
      ? date === dayOfMonth || (date < dayOfMonth && monthEndsWithin(1))
      : weekdays.includes(weekday) && (!nth || (nth < 0 ? monthEndsWithin(7) : Math.ceil(date / 7) === nth));
    if (fits && (periods ??= 0) % every === 0) found.push(day);
  }
  return found;
}

function newBusiness({ today, ...business }) {
  let tables = { ...emptyTables(), customers: new Map([['helen', { id: 'helen' }]]) };
  const office = {
    today,
    run(stepsFor) {
      const now = instantAt(office.today, '12:00', business.timeZone);
      const context = { business, now, actor: { role: 'admin' }, newId: randomUUID };
      const outcome = runInMemory(stepsFor(context), tables, context);
      tables = outcome.tables;
      return outcome.answer;
    },
    series: () => [...tables.series.values()][0],
    visits: () => [...tables.jobs.values()].sort((a, b) => (a.start + a.slot < b.start + b.slot ? -1 : 1)),
    plan(planner, input) {
      const plans = office.run((context) => planner({ id: office.series().id, ...input }, context));
      office.run(() => carryOut(plans));
    },
    change: (name, input) => office.run((context) => perform(jobOperations[name], input, context)),
    wait(days) {
      office.today = addDays(office.today, days);
      office.run((context) => keepUp([office.series().id], context));
    },
  };
  return office;
}

const WORK = {
  customerId: 'helen',
  title: 'Clean',
  startTime: '09:00',
  durationMinutes: 120,
  priceMinor: 8000,
};

test('visits fall on the days that a walk through the calendar finds, at the same local time', () => {
  const ends = fc.oneof(
    fc.constant({}),
    fc.record({ count: between(1, 40) }),
    fc.record({ days: between(70, 400) }),
  );
  const times = fc.constantFrom('04:00', '09:30', '22:45');
  holds(
    fc.property(settings, repeats, ends, times, (setting, repeat, { count, days }, startTime) => {
      const { today, timeZone, weekStartsOn } = setting;
      const until = days && addDays(today, days);
      const office = newBusiness(setting);
      const input = { ...WORK, firstDate: today, startTime, repeat: { ...repeat, count, until } };
      office.run((context) => createSeries(input, context));
      for (const days of [1, 40, 150]) office.wait(days);

      const last = [addDays(office.today, 26 * 7), until].sort()[0];
      assert.deepEqual(
        office.visits().map(({ start }) => CLOCKS[timeZone].format(Date.parse(start))),
        walk(repeat, today, last, weekStartsOn)
          .slice(0, count)
          .map((day) => `${day} ${startTime}`),
      );
    }),
    200,
  );
});

test('a schedule brought from elsewhere keeps its rhythm, and has no visit before the chosen day', () => {
  holds(
    fc.property(settings, repeats, between(0, 2_000), (setting, repeat, age) => {
      const { today, timeZone, weekStartsOn } = setting;
      const [firstDate, from] = [addDays(today, -age), addDays(today, 10)];
      const office = newBusiness(setting);
      office.run((context) =>
        addSeries([{ ...WORK, id: 'one', address: '', firstDate, repeat }], from, context),
      );
      assert.deepEqual(
        office.visits().map(({ start }) => dayOf(start, timeZone)),
        walk(repeat, firstDate, addDays(today, 26 * 7), weekStartsOn).filter((day) => day >= from),
      );
    }),
    60,
  );
});

/** Keeps its own account of what was agreed with the customer, to hold the visits against. */
function playEdits(setting, firstRepeat, edits) {
  const { timeZone, weekStartsOn } = setting;
  const office = newBusiness(setting);
  office.run((context) => createSeries({ ...WORK, firstDate: office.today, repeat: firstRepeat }, context));
  const dayOfVisit = ({ start }) => dayOf(start, timeZone);
  const farAhead = addDays(office.today, 600);
  const [skipped, deletedSlots, movedTo, started, ownPrices] = [
    new Set(),
    new Set(),
    new Map(),
    new Map(),
    new Map(),
  ];
  const paused = new Set();
  let due = walk(firstRepeat, office.today, farAhead, weekStartsOn);
  let prices = [['', WORK.priceMinor]];
  let endsOn = farAhead;

  const moves = {
    skip({ id }) {
      office.change('updateJob', { id, status: 'cancelled' });
      skipped.add(id);
    },
    delete({ id, slot }) {
      office.change('deleteJob', { id });
      deletedSlots.add(slot);
    },
    start: ({ id }) => started.set(id, office.change('updateJob', { id, status: 'in_progress' })),
    move({ id, start, end }, { days }) {
      const [newStart, newEnd] = [start, end].map((instant) => addMs(instant, (days - 9.9) * DAY_MS));
      movedTo.set(id, office.change('updateJob', { id, start: newStart, end: newEnd }).start);
    },
    priceOne: ({ id }) => ownPrices.set(id, office.change('updateJob', { id, priceMinor: 1 }).priceMinor),
    raise(visit, { days }) {
      const [from, priceMinor] = [dayOfVisit(visit), 9000 + prices.length * 100 + days];
      office.plan(planEdit, { from, priceMinor });
      prices = [...prices, [from, priceMinor]];
      for (const { id, start, status, ...later } of office.visits()) {
        if (status === 'scheduled' && start >= visit.start)
          assert.equal(later.priceMinor, ownPrices.get(id) ?? priceMinor);
      }
    },
    rule(visit, { days, repeat }) {
      if (movedTo.has(visit.id)) return;
      const from = dayOfVisit(visit);
      due = due.filter((day) => day < from);
      const firstDate = [addDays(from, days - 7), addDays(due.at(-1) ?? from, 1)].sort()[1];
      office.plan(planEdit, { from, visitId: visit.id, firstDate, repeat });
      due = [...due, ...walk(repeat, firstDate, farAhead, weekStartsOn)];
      endsOn = farAhead;
    },
    pause(visit, { days }) {
      const from = dayOfVisit(visit);
      office.plan(planPause, { from, to: addDays(from, days) });
      for (let index = 0; index <= days; index++) paused.add(addDays(from, index));
    },
    resume() {
      const [from] = [...paused].filter((day) => day >= office.today).sort();
      if (from) office.plan(planResume, { from });
      for (let day = from; paused.delete(day);) day = addDays(day, 1);
    },
    end(visit) {
      office.plan(planEnd, { from: dayOfVisit(visit) });
      endsOn = [endsOn, dayOfVisit(visit)].sort()[0];
      assert.ok(office.visits().every(({ start, status }) => start < visit.start || status !== 'scheduled'));
    },
    wait: (_visit, { days }) => office.wait(days),
  };

  function check() {
    const visits = office.visits();
    const bySlot = new Map(visits.map((visit) => [visit.slot, visit]));
    assert.equal(bySlot.size, visits.length, 'A slot is doubled.');
    const slots = slotsThrough(office.series(), farAhead);
    assert.deepEqual(
      slots.map(({ day }) => day),
      due,
    );
    for (const { name, day } of slots) {
      const visit = bySlot.get(name);
      bySlot.delete(name);
      if (deletedSlots.has(name)) assert.equal(visit, undefined, 'A deleted visit is back.');
      const byHand = deletedSlots.has(name) || [skipped, movedTo, started].some((ids) => ids.has(visit?.id));
      if (byHand || day < office.today || day > addDays(office.today, 26 * 7)) continue;
      if (paused.has(day) || day >= endsOn) assert.notEqual(visit?.status, 'scheduled', `${day} is off.`);
      else {
        assert.deepEqual(
          [visit?.status, visit?.start, visit?.priceMinor],
          [
            'scheduled',
            instantAt(day, WORK.startTime, timeZone),
            ownPrices.get(visit?.id) ?? prices.findLast(([from]) => from <= day)[1],
          ],
        );
      }
    }
    assert.ok(
      [...bySlot.values()].every(({ status }) => status !== 'scheduled'),
      'A visit is one too many.',
    );
    const byId = new Map(visits.map((visit) => [visit.id, visit]));
    for (const id of skipped) assert.equal(byId.get(id).status, 'cancelled');
    for (const [id, start] of movedTo) assert.equal(byId.get(id)?.start ?? start, start);
    for (const [id, { start, priceMinor, status }] of started)
      assert.deepEqual(byId.get(id), { ...byId.get(id), start, priceMinor, status });
  }

  for (const { move, which, ...values } of edits) {
    const open = office
      .visits()
      .filter((visit) => visit.status === 'scheduled' && dayOfVisit(visit) >= office.today);
    if (open.length > 0) moves[move](open[which % open.length], values);
    check();
  }
}

test('random edits never lose or double a visit, and never undo what was set by hand', () => {
  const moves = 'rule rule rule skip delete start move move priceOne raise pause resume end wait wait';
  const edit = fc.record({
    move: fc.constantFrom(...moves.split(' ')),
    which: between(0, 30),
    days: between(0, 20),
    repeat: repeats,
  });
  holds(fc.property(settings, repeats, fc.array(edit, { maxLength: 16, size: 'max' }), playEdits), 150);
});

test('a raise is rounded to the cent, or up to a whole amount of the currency', () => {
  assert.equal(raisedPrice(8_330, { by: 'percent', percent: 5, roundUp: false }, 'USD'), 8_747);
  assert.equal(raisedPrice(8_330, { by: 'percent', percent: 5, roundUp: true }, 'USD'), 8_800);
  assert.equal(raisedPrice(8_000, { by: 'amount', amountMinor: 500, roundUp: true }, 'USD'), 8_500);
  assert.equal(raisedPrice(12_345, { by: 'percent', percent: 10, roundUp: true }, 'JPY'), 13_580);
});

test('a repeat is read back in words', () => {
  const words = [
    { every: 2, unit: 'week', weekdays: [2] },
    { every: 1, unit: 'week', weekdays: [1, 3, 5] },
    { every: 1, unit: 'month', dayOfMonth: 12 },
    { every: 1, unit: 'month', dayOfMonth: 22 },
    { every: 3, unit: 'month', weekdays: [5], nth: -1 },
  ].map(repeatInWords);
  assert.deepEqual(words, [
    'Every 2 weeks on Tuesday',
    'Every week on Mon, Wed and Fri',
    'Every month on the 12th',
    'Every month on the 22nd',
    'Every 3 months on the last Friday',
  ]);
});
