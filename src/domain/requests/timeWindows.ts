import type { ClockTime } from '../calendar/days';

/** What the forms offer. The API takes any text. */
export const TIME_WINDOWS = ['Morning', 'Afternoon', 'Any time'] as const;

/** When to propose that the job begins. */
export const usualStart = (timeWindow: string): ClockTime =>
  /afternoon/i.test(timeWindow) ? '13:00' : '09:00';
