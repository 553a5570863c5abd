/** What customers read about their visits. A visit's title and all notes are the team's own, and stay out. */
import type { Business } from '@contracts/business';
import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import { dayOf } from '../calendar/days';
import { formatFor } from '../text/format';
import { type Letter, lines } from './letter';

export type Visit = Pick<Job, 'start' | 'serviceType' | 'address'>;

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

/** `next` is the customer's next visit, which is named after a cancellation. */
export function visitChangeWords(
  { confirmed, moved, cancelled }: NetChange,
  next: Instant | undefined,
  business: Business,
): Letter {
  function part<V extends { start: Instant }>(
    visits: V[],
    [one, many]: string[],
    describe: (visit: V) => string,
  ): { subject: string; text: string }[] {
    if (visits.length === 0) return [];
    const heading = visits.length === 1 ? `Your visit ${one}` : `Your visits ${many}`;
    const listed = visits.length > MOST_LISTED + 1 ? visits.slice(0, MOST_LISTED) : visits;
    const lastDay = formatFor(business).date(dayOf(visits[visits.length - 1].start, business.timeZone));
    const text = lines(
      `${heading}:`,
      ...listed.map((visit) => `- ${describe(visit)}`),
      listed !== visits && `- and ${visits.length - listed.length} more, up to ${lastDay}`,
    );
    return [
      {
        subject: `${heading}${visits.length === 1 ? ':' : ', from'} ${when(visits[0].start, business)}`,
        text,
      },
    ];
  }

  const parts = [
    ...part(cancelled, ['is cancelled', 'are cancelled'], ({ start }) => when(start, business)),
    ...part(
      moved,
      ['has moved', 'have moved'],
      ({ start, from }) => `${when(start, business)} (was ${when(from, business)})`,
    ),
    ...part(confirmed, ['is confirmed', 'are confirmed'], (visit) => described(visit, business)),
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
      ...visits.map((visit) => `- ${described(visit, business)}`),
    ),
    IF_UNSUITABLE,
  ],
});
