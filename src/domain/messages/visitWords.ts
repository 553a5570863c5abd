/** What customers read about their visits. A visit's title and all notes are the team's own, and stay out. */
import type { Business } from '@contracts/business';
import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import { dayOf } from '../calendar/days';
import { formatFor } from '../text/format';
import { type Letter, lines } from './letter';

export type Visit = Pick<Job, 'start' | 'serviceType' | 'address' | 'seriesId'>;

/** Each list is in order of time. */
export interface NetChange {
  confirmed: Visit[];
  moved: (Visit & { from: Instant })[];
  cancelled: Pick<Visit, 'start'>[];
}

const MOST_LISTED = 4;
const IF_UNSUITABLE = 'If that does not suit you, please let us know.';

/** Never "tomorrow", since a mail can be read on any day. */
function when(start: Instant, business: Business): string {
  const { day, time } = formatFor(business);
  return `${day(dayOf(start, business.timeZone))} at ${time(start)}`;
}

const described = ({ start, serviceType, address }: Visit, business: Business): string =>
  [when(start, business), serviceType, address].filter(Boolean).join(' · ');

/** Given a `rest` to stand for what is left out, a long list is cut short. */
function listed(items: string[], rest?: string): string[] {
  const shown = rest && items.length > MOST_LISTED ? [...items.slice(0, MOST_LISTED), rest] : items;
  return shown.length > 1 ? shown.map((item) => `- ${item}`) : shown;
}

/** A count would suggest that an endless series ends. */
const restOfSeries = (visits: Visit[]): string | undefined =>
  visits.every(({ seriesId }) => seriesId) ? 'and your later regular visits likewise' : undefined;

/** `next` is the customer's next visit, which is named after a cancellation. */
export function visitChangeWords(
  { confirmed, moved, cancelled }: NetChange,
  next: Instant | undefined,
  business: Business,
): Letter {
  const at = (start: Instant): string => when(start, business);

  function part(
    visits: { start: Instant }[],
    [one, many]: string[],
    items: string[],
  ): { subject: string; text: string }[] {
    if (visits.length === 0) return [];
    const [heading, joint] =
      visits.length === 1 ? [`Your visit ${one}`, ':'] : [`Your visits ${many}`, ', from'];
    return [{ subject: `${heading}${joint} ${at(visits[0].start)}`, text: lines(`${heading}:`, ...items) }];
  }

  const calledOff = cancelled.map(({ start }) => at(start));
  const moves = moved.map(({ start, from }) => `${at(start)} (was ${at(from)})`);
  const bookings = confirmed.map((visit) => described(visit, business));
  const parts = [
    ...part(
      cancelled,
      ['is cancelled', 'are cancelled'],
      listed(calledOff, `and ${cancelled.length - MOST_LISTED} more`),
    ),
    ...part(moved, ['has moved', 'have moved'], listed(moves, restOfSeries(moved))),
    ...part(confirmed, ['is confirmed', 'are confirmed'], listed(bookings, restOfSeries(confirmed))),
  ];
  const outlook = next ? `Your next visit is on ${when(next, business)}.` : 'You have no other visit booked.';
  return {
    subject: parts.length === 1 ? parts[0].subject : 'Your visits have changed',
    paragraphs: [
      ...parts.map(({ text }) => text),
      confirmed.length + moved.length > 0 ? IF_UNSUITABLE : outlook,
    ],
  };
}

export const visitReminderWords = (visits: Visit[], business: Business): Letter => ({
  subject: `Reminder: we are coming on ${when(visits[0].start, business)}`,
  paragraphs: [
    lines(
      `A reminder of your ${visits.length === 1 ? 'visit' : 'visits'}:`,
      ...listed(visits.map((visit) => described(visit, business))),
    ),
    IF_UNSUITABLE,
  ],
});
