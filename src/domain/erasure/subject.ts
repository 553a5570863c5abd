/** The person who is being erased, and what that makes of any one record. */
import equal from 'fast-deep-equal';
import type { Holdings } from '@contracts/erasure';
import { type Kind, KIND_NAMES, type RecordOf } from '@contracts/kinds';
import type { Instant } from '@contracts/stored';
import { CHARGEABLE } from '../billing/unbilled';
import { kindsWith } from '../customers/history';
import { voidInvoice } from '../invoices/operations';
import { UNPAID } from '../invoices/status';
import { filesOf } from '../media/held';
import type { Context } from '../records/operation';
import { matcher, type Where } from '../records/query';
import { find, removeMany, type Steps, updateMany } from '../records/steps';
import { keepUp } from '../series/upkeep';
import type { Redactor } from './mentions';
import { ERASURE, type ErasureRule } from './rules';

/** A requester has only requests. A customer comes with all who were merged into them. */
export type Subject = Record<'customerIds' | 'requestIds' | 'jobIds', string[]>;

export type RecordsByKind = { [K in Kind]: RecordOf<K>[] };

const WITH_CUSTOMER: Kind[] = kindsWith('customerId');
const WITH_JOB: Kind[] = kindsWith('jobId');

/** Their own records of a kind: those that pass any of these. */
export function theirs<K extends Kind>(kind: K, { customerIds, requestIds, jobIds }: Subject): Where<K>[] {
  const ways = [
    kind === 'customers' && { id: { in: customerIds } },
    kind === 'requests' && { id: { in: requestIds } },
    kind === 'messages' && { recipientId: { in: [...customerIds, ...requestIds] } },
    kind === 'messages' && { key: { in: requestIds } },
    WITH_CUSTOMER.includes(kind) && { customerId: { in: customerIds } },
    WITH_JOB.includes(kind) && {
      jobId: { in: jobIds },
      ...(WITH_CUSTOMER.includes(kind) && { customerId: null }),
    },
  ];
  const canMatch = (way: object | false): boolean =>
    way && Object.values(way).every((test) => test?.in.length !== 0);
  return ERASURE[kind].blank ? (ways.filter(canMatch) as Where<K>[]) : [];
}

/** Gives a way to take the person out of a record of this kind. It gives back the same record if they are not in it. */
export function eraserOf<K extends Kind>(
  kind: K,
  subject: Subject,
  redactor: Redactor,
): (record: RecordOf<K>) => RecordOf<K> {
  const { blank, mentions }: ErasureRule<K> = ERASURE[kind];
  const tests = theirs(kind, subject).map(matcher);
  // Anyone can send a request under any name, and one that was never accepted led to no visit.
  const searched = subject.customerIds.length > 0 || kind === 'assistantMessages' ? mentions : undefined;
  const isUnowned = matcher(searched?.where ?? {});
  const isOthersJob = (jobId: string | null): boolean => jobId !== null && !subject.jobIds.includes(jobId);

  return (record) => {
    // Not every kind has both, and a cleaner's copy may lack the customer.
    const whole = { customerId: null, jobId: null, ...record };
    const fields = tests.some((passes) => passes(whole))
      ? blank!(record)
      : isUnowned(whole) && !isOthersJob(whole.jobId) && searched?.redact(record, redactor);
    const held = Object.entries(fields || {}).filter(([name]) => name in record);
    const erased = { ...record, ...Object.fromEntries(held) };
    return equal(erased, record) ? record : erased;
  };
}

const comingJobs = (now: Instant): Where<'jobs'> => ({ status: 'scheduled', end: { gt: now } });

export const COUNTED: Kind[] = ['requests', 'jobs', 'invoices', 'documents'];

/** `records` are theirs, and not deleted. */
export function countsOf(records: RecordsByKind, now: Instant): Holdings['counts'] {
  const count = <K extends Kind>(kind: K, ...ways: Where<K>[]): number =>
    ways.flatMap((where) => records[kind].filter(matcher(where))).length;
  return {
    requests: records.requests.length,
    jobs: records.jobs.length,
    files: new Set(COUNTED.flatMap((kind) => filesOf<Kind>(kind, records[kind]))).size,
    comingJobs: count('jobs', comingJobs(now)),
    unbilledJobs: count('jobs', ...CHARGEABLE),
    draftInvoices: count('invoices', { status: 'draft' }),
    issuedInvoices: count('invoices', { issueDate: { not: null } }),
    unpaidInvoices: count('invoices', { status: { in: UNPAID } }),
  };
}

/** Deletes what has no use once it is blank, and stops the work that was still to come. */
export function* closeAffairs(subject: Subject, context: Context): Steps<void> {
  for (const kind of KIND_NAMES.filter((name) => ERASURE[name].deleted)) {
    for (const where of theirs(kind, subject)) yield* removeMany(kind, yield* find(kind, where));
  }
  const customerId = { in: subject.customerIds };
  for (const draft of yield* find('invoices', { customerId, status: 'draft' }))
    yield* voidInvoice(draft, context);
  const seriesIds = (yield* find('series', { customerId })).map(({ id }) => id);
  const coming = yield* find('jobs', { customerId, ...comingJobs(context.now) });
  // A series takes back its own visits as it ends.
  const single = coming.filter(({ seriesId }) => !seriesIds.includes(seriesId!));
  yield* updateMany(
    'jobs',
    single.map((job) => [job, { status: 'cancelled' }]),
  );
  yield* keepUp(seriesIds, context);
}
