/** Turns unbilled visits into the invoices that would bill them. The review and the batch both work from here. */
import { BATCH_VISITS, type Order, type Proposal, type Snag } from '@contracts/billing';
import type { Customer } from '@contracts/customers';
import type { Job } from '@contracts/jobs';
import { LIMITS } from '@contracts/limits';
import type { TimeEntry } from '@contracts/time';
import { dayOf } from '../calendar/days';
import { totalsOf } from '../invoices/totals';
import { billableLine } from '../jobs/billable';
import { groupBy, inChunks } from '../lists';
import { sum } from '../money/amounts';
import type { Occasion } from '../records/operation';
import { runQuery } from '../records/query';
import { find, type Steps } from '../records/steps';
import { formatFor } from '../text/format';
import { dueDateFor, isMonthly, taxRateFor } from './terms';

export interface Sources extends Occasion {
  customers: Map<string, Customer>;
  /** By job. */
  hours: Map<string | null, TimeEntry[]>;
}

/** What was clocked on those of the jobs that are priced by the hour. */
export function* hoursOn(jobs: Job[]): Steps<Sources['hours']> {
  const ids = jobs.filter(({ hourly, status }) => hourly && status === 'completed').map(({ id }) => id);
  return groupBy(yield* find('timeEntries', { jobId: { in: ids } }), ({ jobId }) => jobId);
}

/** Why an hourly job's clocked time cannot be trusted yet, if it cannot. */
export function hoursSnag(entries: TimeEntry[]): Snag | null {
  if (entries.some(({ clockOut }) => !clockOut)) return 'still_clocked_in';
  return entries.some(({ flags }) => flags.includes('long')) ? 'long_hours' : null;
}

/** Cut to what a line can hold, and never through the middle of an emoji. */
const fitted = (text: string): string => text.slice(0, LIMITS.nameLength).replace(/[\uD800-\uDBFF]$/, '');

function proposalFor(jobs: Job[], sources: Sources): Proposal {
  const { business, customers, hours } = sources;
  const customer = customers.get(jobs[0].customerId)!;
  const taxRate = taxRateFor(customer, business);
  const severalPlaces = jobs.some(({ address }) => address !== jobs[0].address);

  const lines = jobs.map((job): Proposal['lines'][number] => {
    const entries = hours.get(job.id) ?? [];
    const line = billableLine(job, entries);
    const day = dayOf(job.start, business.timeZone);
    const words = isMonthly(customer)
      ? [formatFor(business).shortDate(day), line.description, severalPlaces && job.address.split('\n')[0]]
      : [line.description];
    return {
      ...line,
      description: fitted(words.filter(Boolean).join(' · ')),
      jobId: job.id,
      day,
      snag: line.unitPriceMinor === 0 ? 'no_price' : hoursSnag(entries),
    };
  });
  const { totalMinor } = totalsOf(lines, taxRate);
  if (totalMinor > LIMITS.amountMinor) lines[0].snag = 'too_large';

  return {
    customerId: customer.id,
    month: isMonthly(customer) ? `${lines[0].day.slice(0, 8)}01` : null,
    lines,
    taxRate,
    totalMinor,
    dueDate: dueDateFor(customer, sources),
  };
}

/** Each customer's are together, oldest first. A month with more visits than an invoice has lines takes several. */
export function proposalsFor(jobs: Job[], sources: Sources): Proposal[] {
  const { business, customers } = sources;
  const sharedBy = ({ id, customerId, start }: Job): string =>
    isMonthly(customers.get(customerId)) ? dayOf(start, business.timeZone).slice(0, 7) : id;
  const inOrder = runQuery<'jobs'>(jobs, { where: {}, order: { by: 'start' } });
  return [...groupBy(inOrder, ({ customerId }) => customerId).values()]
    .flatMap((ofCustomer) => [...groupBy(ofCustomer, sharedBy).values()])
    .flatMap((together) => inChunks(together, LIMITS.invoiceLines))
    .map((billed) => proposalFor(billed, sources));
}

export const isReady = ({ lines }: Proposal): boolean => lines.every(({ snag }) => !snag);

export const visitsOn = (proposals: Proposal[]): string[] =>
  proposals.flatMap(({ lines }) => lines.map(({ jobId }) => jobId));

export const totalOf = (invoices: { totalMinor: number }[]): number =>
  sum(invoices.map(({ totalMinor }) => totalMinor));

/** Deals the orders, in their order, into calls that are each as full as the server allows. */
export function inCalls(orders: Order[]): Order[][] {
  const calls: Order[][] = [];
  let room = 0;
  for (const order of orders) {
    if (order.jobIds.length > room) {
      calls.push([]);
      room = BATCH_VISITS;
    }
    calls[calls.length - 1].push(order);
    room -= order.jobIds.length;
  }
  return calls;
}
