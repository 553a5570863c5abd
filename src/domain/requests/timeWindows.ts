import type { BookingRequest } from '@contracts/requests';
import type { Day } from '@contracts/stored';
import type { ClockTime } from '../calendar/days';

/** What the forms offer. The API takes any text. */
export const TIME_WINDOWS = ['Morning', 'Afternoon', 'Any time'] as const;

/** When to propose that the job begins. */
export const usualStart = (timeWindow: string): ClockTime =>
  /afternoon/i.test(timeWindow) ? '13:00' : '09:00';

/** "Fri, Jan 15 · Morning", or as much of it as the customer gave. */
export const preferredTime = (
  { preferredDate, timeWindow }: Pick<BookingRequest, 'preferredDate' | 'timeWindow'>,
  writeDay: (day: Day) => string,
): string => [preferredDate && writeDay(preferredDate), timeWindow].filter(Boolean).join(' · ');
