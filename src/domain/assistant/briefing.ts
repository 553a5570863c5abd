/**
 * All that the assistant is told: totals and counts, and one chosen customer's name and history. Each value is
 * worked out here and written as it should be quoted. No other text that a person typed is among them.
 */
import type { Invoice } from '@contracts/invoices';
import type { Job } from '@contracts/jobs';
import type { Payment } from '@contracts/payments';
import type { Day } from '@contracts/stored';
import { hoursOn } from '../billing/proposals';
import { addDays, type DayRange, dayOf, daysBetween, monthOf, startOfDay, weekOf } from '../calendar/days';
import { isUnpaid, UNPAID } from '../invoices/status';
import { lineAmount } from '../invoices/totals';
import { billableLine } from '../jobs/billable';
import { asOf } from '../kinds';
import { sum } from '../money/amounts';
import type { Occasion } from '../records/operation';
import { find, need, type Steps } from '../records/steps';
import { formatFor } from '../text/format';
import { begunDuring } from '../time/kind';
import { timesheetReach, timesheetsOf } from '../time/timesheets';
import { totalsOf } from '../time/wages';

const HISTORY_ITEMS = 15;

export interface PeriodFigures {
  dates: string;
  jobs: Record<'scheduled' | 'inProgress' | 'completed' | 'cancelled' | 'unassigned', number>;
  valueOfCompletedJobs: string;
  hoursWorked: string;
  wages: string;
  paymentsReceived: string;
}

interface Owed {
  count: number;
  balance: string;
}

export interface HistoryItem {
  kind: string;
  date: string;
  state: string;
  amount?: string;
}

export interface Briefing {
  today: string;
  newRequests: number;
  periods: Record<'thisWeek' | 'lastWeek' | 'nextWeek' | 'thisMonth', PeriodFigures>;
  invoices: Record<'unpaid' | 'notYetDue' | 'overdue' | 'overdueMoreThan30Days' | 'drafts', Owed>;
  customer?: { name: string; owes: string } & Record<
    'requests' | 'comingJobs' | 'pastJobs' | 'invoices' | 'payments',
    HistoryItem[]
  >;
}

const kept = ({ status, amountMinor, refundedMinor }: Payment): number =>
  status === 'succeeded' ? amountMinor - refundedMinor : 0;

function* pricer(jobs: Job[]): Steps<(job: Job) => number> {
  const hours = yield* hoursOn(jobs);
  return (job) => (job.unbillable ? 0 : lineAmount(billableLine(job, hours.get(job.id) ?? [])));
}

function* periodFigures(
  periods: Record<keyof Briefing['periods'], DayRange>,
  { business }: Occasion,
): Steps<Briefing['periods']> {
  const { timeZone } = business;
  const format = formatFor(business);
  const days = Object.values(periods)
    .flatMap(({ from, to }) => [from, to])
    .sort();
  const [first, last] = [days[0], days[days.length - 1]];
  const allJobs = yield* find('jobs', {
    start: { gte: startOfDay(first, timeZone), lt: startOfDay(addDays(last, 1), timeZone) },
  });
  const allEntries = yield* find(
    'timeEntries',
    begunDuring(timesheetReach({ from: first, to: last }, business)),
  );
  const members = new Map((yield* find('members', {})).map((member) => [member.id, member]));
  const priceOf = yield* pricer(allJobs);
  const allPayments = yield* find('payments', { receivedOn: { gte: first, lte: last } });

  function figuresOf(range: DayRange): PeriodFigures {
    const within = (day: Day): boolean => day >= range.from && day <= range.to;
    const jobs = allJobs.filter(({ start }) => within(dayOf(start, timeZone)));
    const worked = totalsOf(
      timesheetsOf(
        allEntries.filter(({ day }) => day <= range.to),
        range,
        members,
        business,
      ),
    );
    const [scheduled, inProgress, completed, cancelled] = [
      'scheduled',
      'in_progress',
      'completed',
      'cancelled',
    ].map((wanted) => jobs.filter(({ status }) => status === wanted));
    return {
      dates: format.dayRange(range),
      jobs: {
        scheduled: scheduled.length,
        inProgress: inProgress.length,
        completed: completed.length,
        cancelled: cancelled.length,
        unassigned: scheduled.filter(({ assigneeIds }) => assigneeIds.length === 0).length,
      },
      valueOfCompletedJobs: format.money(sum(completed.map(priceOf))),
      hoursWorked: format.hours(worked.minutes),
      wages: format.money(worked.wageMinor),
      paymentsReceived: format.money(
        sum(allPayments.filter(({ receivedOn }) => within(receivedOn)).map(kept)),
      ),
    };
  }
  return Object.fromEntries(
    Object.entries(periods).map(([name, range]) => [name, figuresOf(range)]),
  ) as Briefing['periods'];
}

function* customerHistory(customerId: string, occasion: Occasion): Steps<Briefing['customer']> {
  const { business, now } = occasion;
  const format = formatFor(business);
  const { name } = yield* need('customers', customerId, 'customerId');
  const latest = { order: { by: 'createdAt', descending: true }, limit: HISTORY_ITEMS } as const;
  const dateOf = (instant: string): string => format.date(dayOf(instant, business.timeZone));
  // A service that is not on the business's list is free text, and could hold anything.
  const serviceOf = (text: string): string => (business.serviceTypes.includes(text) ? text : 'Visit');

  const requests = yield* find('requests', { customerId }, latest);
  const jobLists = [
    yield* find('jobs', { customerId, start: { gte: now } }, { ...latest, order: { by: 'start' } }),
    yield* find(
      'jobs',
      { customerId, start: { lt: now } },
      { ...latest, order: { by: 'start', descending: true } },
    ),
  ];
  const unpaid = yield* find(
    'invoices',
    { customerId, status: { in: UNPAID } },
    { order: { by: 'dueDate' } },
  );
  const paid = yield* find('invoices', { customerId, status: 'paid' }, latest);
  const payments = yield* find('payments', { customerId }, latest);

  const priceOf = yield* pricer(jobLists.flat());
  const [comingJobs, pastJobs] = jobLists.map((jobs) =>
    jobs.map((job) => ({
      kind: serviceOf(job.serviceType),
      date: dateOf(job.start),
      state: job.status,
      amount: format.money(priceOf(job)),
    })),
  );
  return {
    name,
    owes: format.money(sum(unpaid.map(({ balanceMinor }) => balanceMinor))),
    requests: requests.map(({ serviceType, createdAt, status }) => ({
      kind: serviceOf(serviceType),
      date: dateOf(createdAt),
      state: status,
    })),
    comingJobs,
    pastJobs,
    invoices: [...unpaid.slice(0, HISTORY_ITEMS), ...paid].map((invoice) => ({
      kind: isUnpaid(invoice) ? 'Balance due on this date' : 'Invoice that was due on this date',
      date: format.date(invoice.dueDate),
      state: asOf('invoices', invoice, occasion).status,
      amount: format.money(isUnpaid(invoice) ? invoice.balanceMinor : invoice.totalMinor),
    })),
    payments: payments.map(({ kind, receivedOn, status, amountMinor }) => ({
      kind,
      date: format.date(receivedOn),
      state: status,
      amount: format.money(amountMinor),
    })),
  };
}

export function* brief(customerId: string | null | undefined, occasion: Occasion): Steps<Briefing> {
  const { business, now } = occasion;
  const format = formatFor(business);
  const today = dayOf(now, business.timeZone);
  const weekFrom = (days: number): DayRange => weekOf(addDays(today, days), business.weekStartsOn);

  const customer = customerId ? yield* customerHistory(customerId, occasion) : undefined;
  const open = yield* find('invoices', { status: { in: ['draft', ...UNPAID] } });
  const owed = (invoices: Invoice[]): Owed => ({
    count: invoices.length,
    balance: format.money(sum(invoices.map(({ balanceMinor }) => balanceMinor))),
  });
  const unpaid = open.filter(isUnpaid);

  return {
    today: `${format.weekday(today)}, ${format.date(today)}`,
    newRequests: (yield* find('requests', { status: 'new' })).length,
    periods: yield* periodFigures(
      { thisWeek: weekFrom(0), lastWeek: weekFrom(-7), nextWeek: weekFrom(7), thisMonth: monthOf(today) },
      occasion,
    ),
    invoices: {
      unpaid: owed(unpaid),
      notYetDue: owed(unpaid.filter(({ dueDate }) => dueDate >= today)),
      overdue: owed(unpaid.filter(({ dueDate }) => dueDate < today)),
      overdueMoreThan30Days: owed(unpaid.filter(({ dueDate }) => daysBetween(dueDate, today) > 30)),
      drafts: owed(open.filter(({ status }) => status === 'draft')),
    },
    customer,
  };
}
