/** Tells what the history has kept, in an owner's words. */
import { billingEndpoints } from '@contracts/billing';
import { crewEndpoints } from '@contracts/crew';
import { customerEndpoints } from '@contracts/customers';
import { erasureEndpoints } from '@contracts/erasure';
import type { HistoryItem } from '@contracts/history';
import { fileImportEndpoints, importEndpoints } from '@contracts/imports';
import { invoiceEndpoints } from '@contracts/invoices';
import { memberEndpoints } from '@contracts/members';
import { paymentEndpoints } from '@contracts/payments';
import { placeEndpoints } from '@contracts/places';
import { requestEndpoints } from '@contracts/requests';
import { seriesEndpoints } from '@contracts/series';
import type { Instant } from '@contracts/stored';
import { dayOf } from '../calendar/days';
import type { Occasion } from '../records/operation';
import { formatFor } from '../text/format';
import type { Sentences, Words } from './chronicle';
import { chronicleOf, type Detail } from './details';

/** What one write did to one job, invoice or entry. */
export interface Happening {
  at: Instant;
  memberId: string | null;
  /** A route, or a task's name. */
  action: string;
  details: Detail[];
}

/** For the writes that reach a record from another screen than its own. */
const HOW: Record<string, string | undefined> = {
  [requestEndpoints.accept.route]: 'From a booking request',
  [seriesEndpoints.create.route]: 'As a visit of a recurring job',
  keepSeriesAhead: 'As a visit of a recurring job',
  [seriesEndpoints.repeatJob.route]: 'By making a job repeat',
  [seriesEndpoints.edit.route]: 'By changing the recurring job',
  [seriesEndpoints.pause.route]: 'By pausing the recurring job',
  [seriesEndpoints.resume.route]: 'By resuming the recurring job',
  [seriesEndpoints.end.route]: 'By ending the recurring job',
  [seriesEndpoints.handOver.route]: 'By handing over recurring jobs',
  [seriesEndpoints.setPrices.route]: 'By raising prices',
  [seriesEndpoints.wholeDay.route]: 'With the other jobs of its day',
  [crewEndpoints.cover.route]: 'As cover for time off',
  [customerEndpoints.update.route]: 'By changing the customer',
  [customerEndpoints.merge.route]: 'By merging two customers',
  [customerEndpoints.remove.route]: 'By deleting the customer',
  [erasureEndpoints.erase.route]: 'By erasing the customer’s details',
  [placeEndpoints.update.route]: 'By changing the customer’s place',
  [memberEndpoints.update.route]: 'By setting a first wage',
  [billingEndpoints.batch.route]: 'In a batch of invoices',
  [billingEndpoints.recordCash.route]: 'From money that the crew reported',
  [invoiceEndpoints.duplicate.route]: 'As a copy of another invoice',
  [paymentEndpoints.spread.route]: 'From one sum for all that the customer owed',
  findLostPayments: 'Found at Stripe after a restore',
  [fileImportEndpoints.schedules.route]: 'From an imported file',
  [fileImportEndpoints.invoices.route]: 'From an imported file',
  [importEndpoints.undo.route]: 'By undoing an import',
};

/** The members, customers, jobs and invoices whose names `tell` needs. */
export function idsIn(happenings: Happening[]): string[] {
  const facts = happenings.flatMap(({ memberId, details }) => [
    { memberId },
    ...details.flatMap(({ was = {}, now = {} }) => [was, now]),
  ]);
  const ids = facts
    .flatMap(Object.entries)
    .flatMap(([name, value]) => (/Ids?$/.test(name) ? (value ?? []) : []));
  return [...new Set<string>(ids)];
}

function sentencesOf({ kind, was, now }: Detail, words: Words): Sentences {
  const { added, changed, deleted } = chronicleOf(kind)!;
  if (!now) return [deleted];
  if (!was) return added(now, words);
  return Object.entries(changed).flatMap(([name, word]) =>
    name in now ? word!(was[name], now[name], words, now) : [],
  );
}

/** A payment is told before what it did to its invoice. */
const paymentsFirst = (a: Detail, b: Detail): number =>
  Number(b.kind === 'payments') - Number(a.kind === 'payments');

function whoDid({ memberId, details }: Happening, { nameOf }: Words): string {
  if (memberId) return nameOf(memberId);
  const payment = details.find(({ kind }) => kind === 'payments');
  if (!payment) return 'Crewlark';
  return payment.was ? 'Stripe' : nameOf(payment.now!.customerId as string);
}

/** Leaves out what an owner would see nothing in, like the same crew in another order. */
export function tell(
  happenings: Happening[],
  names: Map<string, string>,
  { business, now }: Occasion,
): HistoryItem[] {
  const format = formatFor(business);
  const thisYear = dayOf(now, business.timeZone).slice(0, 4);
  const words: Words = {
    ...format,
    country: business.country,
    nameOf: (id) => names.get(id) ?? 'a deleted record',
    dayAt(instant) {
      const day = dayOf(instant, business.timeZone);
      return day.startsWith(thisYear) ? format.day(day) : format.date(day);
    },
  };
  return happenings.flatMap((happening) => {
    const { at, memberId, action, details } = happening;
    const changes = [...details]
      .sort(paymentsFirst)
      .flatMap((detail) => sentencesOf(detail, words))
      .filter(Boolean) as string[];
    if (changes.length === 0) return [];
    return { at, memberId, by: whoDid(happening, words), how: HOW[action] ?? null, changes };
  });
}
