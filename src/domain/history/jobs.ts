import type { Job, JobStatus } from '@contracts/jobs';
import { listed, plural } from '../text/words';
import {
  type Chronicle,
  customerChange,
  quoted,
  type Sentences,
  textChange,
  without,
  type Words,
} from './chronicle';

type Times = Pick<Job, 'start' | 'end'>;
type Price = Pick<Job, 'priceMinor' | 'hourly'>;

interface JobFacts
  extends
    Pick<Job, 'status' | 'assigneeIds' | 'customerId' | 'unbillable' | 'invoiceId' | 'seriesId'>,
    Record<'title' | 'service' | 'address' | 'notes', string | null>,
    Record<'checklist' | 'ticked', string[] | null> {
  times: Times;
  price: Price;
  feeMinor: number;
  photos: string[];
}

const timesIn = ({ start, end }: Times, { dayAt, timeRange }: Words): string =>
  `${dayAt(start)}, ${timeRange(start, end)}`;

const priceIn = ({ priceMinor = 0, hourly }: Price, { money }: Words): string =>
  `${money(priceMinor)}${hourly ? ' an hour' : ''}`;

function statusChange(was: JobStatus, now: JobStatus): string {
  if (now === 'cancelled') return 'Cancelled it';
  if (now === 'completed') return 'Completed it';
  if (was === 'cancelled') return 'Put it back on the schedule';
  return was === 'completed' ? 'Reopened it' : 'Started it';
}

function tasksChange(was: string[] | null, now: string[] | null, gained: string, lost: string): Sentences {
  const told = (verb: string, tasks: string[]): string[] =>
    tasks.length > 0 ? [`${verb} ${listed(tasks.map(quoted))}`] : [];
  const sentences = was && now ? [...told(gained, without(now, was)), ...told(lost, without(was, now))] : [];
  return sentences.length > 0 ? sentences : ['Changed the checklist'];
}

export const jobChronicle: Chronicle<'jobs', JobFacts> = {
  subjectOf: ({ id }) => id,
  factsOf: (job) => ({
    status: job.status,
    times: { start: job.start, end: job.end },
    assigneeIds: job.assigneeIds,
    price: { priceMinor: job.priceMinor, hourly: job.hourly },
    feeMinor: job.cancellationFeeMinor ?? 0,
    customerId: job.customerId,
    title: job.title,
    service: job.serviceType,
    address: job.address,
    notes: job.notes,
    checklist: job.checklist,
    ticked: job.ticks.map(({ task }) => task),
    photos: job.attachmentKeys,
    unbillable: job.unbillable,
    invoiceId: job.invoiceId,
    seriesId: job.seriesId,
  }),
  atFirst: ['times', 'assigneeIds', 'price'],
  // Customers type door codes into a request's notes, which become the job's.
  withheld: ['notes'],
  personal: ['title', 'address', 'checklist', 'ticked'],
  added: ({ times, assigneeIds, price }, words) => [
    `Scheduled it for ${timesIn(times, words)}${price.priceMinor ? `, at ${priceIn(price, words)}` : ''}`,
    assigneeIds.length > 0 && `Assigned ${listed(assigneeIds.map(words.nameOf))}`,
  ],
  changed: {
    status: (was, now) => [statusChange(was, now)],
    times: (was, now, words) => [
      was.start === now.start
        ? `Changed its hours from ${words.timeRange(was.start, was.end)} to ${words.timeRange(now.start, now.end)}`
        : `Moved it from ${timesIn(was, words)} to ${timesIn(now, words)}`,
    ],
    assigneeIds(was, now, { nameOf }) {
      const [joined, left] = [without(now, was), without(was, now)].map((ids) => listed(ids.map(nameOf)));
      if (joined && left) return [`Assigned ${joined} in place of ${left}`];
      return [joined && `Assigned ${joined}`, left && `Took ${left} off it`];
    },
    price: (was, now, words) => [`Changed the price from ${priceIn(was, words)} to ${priceIn(now, words)}`],
    feeMinor: (was, now, { money }) => [
      now > 0 ? `Set a cancellation fee of ${money(now)}` : `Dropped the cancellation fee of ${money(was)}`,
    ],
    customerId: customerChange,
    title: textChange('title'),
    service: textChange('service'),
    address: textChange('address'),
    notes: textChange('notes'),
    checklist: (was, now) => tasksChange(was, now, 'Added to the checklist', 'Took off the checklist'),
    ticked: (was, now) => tasksChange(was, now, 'Ticked', 'Unticked'),
    photos(was, now) {
      const [added, removed] = [without(now, was).length, without(was, now).length];
      return [
        added > 0 && `Added ${plural(added, 'photo')}`,
        removed > 0 && `Removed ${plural(removed, 'photo')}`,
      ];
    },
    unbillable: (_, now) => [now ? 'Marked it “Don’t bill”' : 'Made it billable again'],
    invoiceId: (was, now, { nameOf }) => [
      was && `Took it off invoice ${nameOf(was)}`,
      now && `Billed it on invoice ${nameOf(now)}`,
    ],
    seriesId: (_, now) => [now ? 'Made it a visit of a recurring job' : 'Took it out of its recurring job'],
  },
  deleted: 'Deleted it',
};
