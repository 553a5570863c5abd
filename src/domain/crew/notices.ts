/** What has changed for a cleaner: since they last looked, or since they were last mailed. */
import type { Booking, ScheduleNotice } from '@contracts/crew';
import type { Instant } from '@contracts/stored';
import { addMs, DAY_MS, dayOf } from '../calendar/days';
import type { Occasion } from '../records/operation';
import { type Span, spanOfDay } from '../schedule/periods';

/** How far My Jobs looks ahead. */
export const LISTED_DAYS = 30;

export type ChangeKind = 'new' | 'moved' | 'relocated' | 'off';

export function changeBetween(before: Booking, after: Booking): ChangeKind | undefined {
  if (!before || !after) return after ? 'new' : before ? 'off' : undefined;
  if (before.start !== after.start || before.end !== after.end) return 'moved';
  return before.site === after.site ? undefined : 'relocated';
}

const daysFrom = (now: Instant, days: number): Span => ({ start: now, end: addMs(now, days * DAY_MS) });

/** A change to these is mailed. */
export const nextTwoDays = (now: Instant): Span => daysFrom(now, 2);

/** A change to these is marked. It reaches to the end of the last day that is listed. */
export const listedDays = (now: Instant): Span => daysFrom(now, LISTED_DAYS + 1);

export const touches = ({ start, end }: Span, ...bookings: Booking[]): boolean =>
  bookings.some((booking) => booking && booking.start < end && booking.end > start);

/** The changes to what is left of today that their cleaners have not seen. */
export function unopenedToday(notices: ScheduleNotice[], { business, now }: Occasion): ScheduleNotice[] {
  const { end } = spanOfDay(dayOf(now, business.timeZone), business.timeZone);
  return notices.filter(({ opened, seen, latest }) => !opened && touches({ start: now, end }, seen, latest));
}
