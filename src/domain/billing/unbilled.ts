import type { Customer } from '@contracts/customers';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { addDays, dayOf, startOfDay } from '../calendar/days';
import type { Occasion } from '../records/operation';
import { matcher, type Where } from '../records/query';
import { find, type Steps } from '../records/steps';
import { isMonthly } from './terms';

/** Visits that are owed for and on no invoice: those that pass either of these. */
export const CHARGEABLE: [completed: Where<'jobs'>, cancelledWithFee: Where<'jobs'>] = [
  { status: 'completed', invoiceId: null, unbillable: false },
  {
    status: 'cancelled',
    invoiceId: null,
    unbillable: false,
    cancellationFeeMinor: { gt: 0 },
  },
];

const TESTS = CHARGEABLE.map(matcher<'jobs'>);

const isChargeable = (job: Job): boolean => TESTS.some((passes) => passes(job));

/** Its invoice is due to be made. A deleted customer gets none, and a monthly one only once the month is over. */
export function isUnbilled(job: Job, customer: Customer | undefined, { business, now }: Occasion): boolean {
  if (!customer || !isChargeable(job)) return false;
  if (!isMonthly(customer)) return true;
  return dayOf(job.start, business.timeZone).slice(0, 7) < dayOf(now, business.timeZone).slice(0, 7);
}

export function* customersOf(jobs: Job[]): Steps<Map<string, Customer>> {
  const ids = [...new Set(jobs.map(({ customerId }) => customerId))];
  return new Map((yield* find('customers', { id: { in: ids } })).map((customer) => [customer.id, customer]));
}

interface Unbilled {
  jobs: Job[];
  customers: Map<string, Customer>;
  /** How many more wait for their month to end. */
  waiting: number;
}

/** Every unbilled visit, or those that began by the day `to`. For the server, since a device lacks the older ones. */
export function* unbilledVisits(occasion: Occasion, to?: Day): Steps<Unbilled> {
  const start = { lt: to && startOfDay(addDays(to, 1), occasion.business.timeZone) };
  const [completed, cancelled] = CHARGEABLE;
  const found = [
    ...(yield* find('jobs', { ...completed, start })),
    ...(yield* find('jobs', { ...cancelled, start })),
  ];
  const customers = yield* customersOf(found);
  const owed = found.filter(({ customerId }) => customers.has(customerId));
  const jobs = owed.filter((job) => isUnbilled(job, customers.get(job.customerId), occasion));
  return { jobs, customers, waiting: owed.length - jobs.length };
}
