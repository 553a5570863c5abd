/** Confirmed, moved and cancelled: what a customer last knew, held against their visits as they stand. */
import type { Job } from '@contracts/jobs';
import type { Topic } from '@contracts/messages';
import type { Instant } from '@contracts/stored';
import { addMs, DAY_MS } from '../calendar/days';
import type { Context } from '../records/operation';
import { find, type Steps } from '../records/steps';
import type { Compose } from './letter';
import { QUIET_MS, tellCustomers } from './queue';
import { isOn } from './topics';
import { type NetChange, visitChangeWords } from './visitWords';

const TOPICS: Topic[] = ['visitConfirmed', 'visitMoved', 'visitCancelled'];
const FAR_END_MS = 20 * 7 * DAY_MS;

type JobChange = { before?: Job; after?: Job };

/** When this customer can expect the crew, if at all. */
const startFor = (customerId: string, job?: Job): Instant | null =>
  job?.customerId === customerId && job.status !== 'cancelled' ? job.start : null;

/** Any edit of a series also tops it up at its far end. Alone, as after a change of price, that is no news. */
const isTopUp = ({ before, after }: JobChange, now: Instant): boolean =>
  !before && Boolean(after!.seriesId) && after!.start > addMs(now, FAR_END_MS);

export function* hearOfJobs(changes: JobChange[], context: Context): Steps<void> {
  if (!TOPICS.some((topic) => isOn(context.business, topic))) return;
  const news = changes.flatMap(({ before, after }) =>
    [...new Set([before, after].flatMap((job) => job?.customerId ?? []))].flatMap((customerId) => {
      const [known, latest] = [startFor(customerId, before), startFor(customerId, after)];
      const ahead = [known, latest].some((start) => start && start > context.now);
      if (!ahead || known === latest) return [];
      return { customerId, id: (after ?? before)!.id, known, topUp: isTopUp({ before, after }, context.now) };
    }),
  );
  const concerned = new Set(news.flatMap(({ customerId, topUp }) => (topUp ? [] : customerId)));
  yield* tellCustomers(
    { kind: 'visitChange', topics: TOPICS, when: 'whenQuiet' },
    news.filter(({ customerId }) => concerned.has(customerId)),
    context,
  );
}

/** `standing` are those of the known visits that are still on, in order of time. */
function netChange(known: Record<string, Instant | null>, standing: Job[], now: Instant): NetChange {
  const expected = new Map(Object.entries(known).flatMap(([id, start]) => (start ? [[id, start]] : [])));

  // A visit at a time when one was expected is no news, even if it is another job, as after a series is replanned.
  const unexpected = standing.filter((job) => {
    const same =
      expected.get(job.id) === job.start
        ? job.id
        : [...expected].find(([, start]) => start === job.start)?.[0];
    return !(same && expected.delete(same));
  });

  const change: NetChange = { confirmed: [], moved: [], cancelled: [] };
  for (const job of unexpected) {
    const from = expected.get(job.id);
    expected.delete(job.id);
    if (job.status !== 'scheduled' || job.start <= now) continue;
    if (from) change.moved.push({ ...job, from });
    else change.confirmed.push(job);
  }
  // Someone whose visit was called off at the last minute is still waiting for the crew.
  const stillAwaited = addMs(now, -2 * QUIET_MS);
  change.cancelled = [...expected.values()]
    .filter((start) => start > stillAwaited)
    .sort()
    .map((start) => ({ start }));
  return change;
}

export const visitChangeLetter: Compose = function* (
  { recipientId: customerId, about },
  { business, now, wants },
) {
  const order = { by: 'start' } as const;
  const standing = yield* find(
    'jobs',
    { id: { in: Object.keys(about) }, customerId, status: { not: 'cancelled' } },
    { order },
  );
  const { confirmed, moved, cancelled } = netChange(about, standing, now);
  const told: NetChange = {
    confirmed: wants('visitConfirmed') ? confirmed : [],
    moved: wants('visitMoved') ? moved : [],
    cancelled: wants('visitCancelled') ? cancelled : [],
  };
  if (Object.values(told).flat().length === 0) return null;
  const [next] = yield* find(
    'jobs',
    { customerId, status: 'scheduled', start: { gt: now } },
    { order, limit: 1 },
  );
  return visitChangeWords(told, next?.start, business);
};
