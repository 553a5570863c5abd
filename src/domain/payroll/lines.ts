/** What a pay period pays, the same on the server and on a device. */
import type { MemberPay, PayLine, PayPeriod, Payslip, PayTotals } from '@contracts/payroll';
import type { Day } from '@contracts/stored';
import type { TimeEntry } from '@contracts/time';
import { addDays, type DayRange } from '../calendar/days';
import type { Where } from '../records/query';
import { find, type Steps } from '../records/steps';
import { totalsOf } from '../time/wages';
import { overtimeLines } from './overtime';
import { type Payroll, type PayWeek, payWeekOf, payWeeksEndingIn, payWeeksWith } from './periods';

export function payTotalsOf(lines: PayLine[]): PayTotals {
  const { minutes, wageMinor } = totalsOf(lines);
  const overtime = totalsOf(lines.filter(({ type }) => type === 'overtime'));
  return {
    minutes: minutes - overtime.minutes,
    overtimeMinutes: overtime.minutes,
    overtimeMinor: overtime.wageMinor,
    wageMinor,
  };
}

export const hoursLines = (entries: TimeEntry[]): PayLine[] =>
  entries
    .filter(({ minutes }) => minutes > 0)
    .sort((a, b) => a.clockIn.localeCompare(b.clockIn))
    .map(({ id, day, minutes, wageRateMinor, wageMinor }) => ({
      type: 'hours',
      adjustment: false,
      day,
      entryId: id,
      minutes,
      wageRateMinor,
      percent: 100,
      wageMinor,
    }));

/** Adds up the lines that have the same key, and leaves out those that come to nothing. */
export function combined(lines: PayLine[], keyOf: (line: PayLine) => unknown): PayLine[] {
  const sums = new Map<unknown, PayLine>();
  for (const line of lines) {
    const soFar = sums.get(keyOf(line));
    sums.set(keyOf(line), soFar ? { ...soFar, ...totalsOf([soFar, line]) } : line);
  }
  return [...sums.values()].filter(({ minutes, wageMinor }) => minutes !== 0 || wageMinor !== 0);
}

const difference = (owed: PayLine[], paid: PayLine[]): PayLine[] =>
  combined(
    [...paid.map((line) => ({ ...line, minutes: 0 - line.minutes, wageMinor: 0 - line.wageMinor })), ...owed],
    ({ entryId, day, wageRateMinor, percent }) => [entryId, day, wageRateMinor, percent].join(),
  )
    .map((line) => ({ ...line, adjustment: true }))
    .sort((a, b) => a.day.localeCompare(b.day) || a.type.localeCompare(b.type));

/** The entries of locked days that have changed since the period before this one was approved. */
export const lateFor = ({ from }: PayPeriod): Where<'timeEntries'> => ({
  day: { lt: from },
  adjustedOn: { gte: from },
});

/** The locked weeks to work out again: those with late entries, and one that a new first day has cut short. */
function weeksToSettle(payroll: Payroll, period: PayPeriod, late: TimeEntry[]): PayWeek[] {
  if (period.status !== 'next') return [];
  const lastDays = { from: addDays(period.from, -6), to: addDays(period.from, -1) };
  const cutShort = payWeeksEndingIn(payroll, lastDays).filter(({ from, ownFrom }) => ownFrom > from);
  return payWeeksWith(payroll, [...late, ...cutShort.map(({ to }) => ({ day: to }))]);
}

interface PayRule {
  /** The days whose entries and payslips `pay` must be given. */
  reach: DayRange;
  pay(entries: TimeEntry[], payslips: Payslip[]): MemberPay[];
}

/**
 * An approved period pays its stored lines. Any other pays its entries and the overtime of the weeks that end in
 * it. The next to be approved also pays what locked days are owed now, less all that has been paid for them.
 */
export function payRule(payroll: Payroll, period: PayPeriod, late: TimeEntry[]): PayRule {
  const { from, to } = period;
  if (period.status === 'approved') {
    return {
      reach: { from, to },
      pay: (_entries, payslips) =>
        payslips.filter((slip) => slip.from === from).map(({ memberId, lines }) => ({ memberId, lines })),
    };
  }

  const weeks = payWeeksEndingIn(payroll, period);
  const unsettled = weeksToSettle(payroll, period, late);
  const toSettle = ({ day }: { day: Day }): boolean =>
    payroll.startsOn <= day && day < from && unsettled.some((week) => week.ownFrom <= day && day <= week.to);

  const linesOf = (entries: TimeEntry[], payslips: Payslip[]): PayLine[] => [
    ...hoursLines(entries.filter(({ day }) => from <= day && day <= to)),
    ...overtimeLines(entries, weeks),
    ...difference(
      [...hoursLines(entries), ...overtimeLines(entries, unsettled)].filter(toSettle),
      payslips.flatMap(({ lines }) => lines).filter(toSettle),
    ),
  ];

  return {
    reach: { from: (unsettled[0] ?? payWeekOf(payroll, from)).from, to },
    pay: (entries, payslips) =>
      [...new Set(entries.map(({ memberId }) => memberId))]
        .map((memberId) => {
          const theirs = (record: { memberId: string }): boolean => record.memberId === memberId;
          return { memberId, lines: linesOf(entries.filter(theirs), payslips.filter(theirs)) };
        })
        .filter(({ lines }) => lines.length > 0),
  };
}

export function* readPay(payroll: Payroll, period: PayPeriod): Steps<MemberPay[]> {
  const { reach, pay } = payRule(payroll, period, yield* find('timeEntries', lateFor(period)));
  return pay(
    yield* find('timeEntries', { day: { gte: reach.from, lte: reach.to } }),
    yield* find('payslips', { to: { gte: reach.from, lte: reach.to } }),
  ).sort((a, b) => a.memberId.localeCompare(b.memberId));
}
