/** A job's times as a person enters them: a date, a start and an end on the business's clocks. */
import * as field from '@contracts/fields';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import {
  addDays,
  addMs,
  type ClockTime,
  clockTimeOf,
  dayOf,
  HOUR_MS,
  instantAt,
  MINUTE_MS,
} from '../calendar/days';
import { instantFrom, parseClockTime } from '../calendar/typed';
import type { Occasion } from '../records/operation';

export type Span = Pick<Job, 'start' | 'end'>;

/** Each text may still be half typed. */
export interface JobTimes {
  day: string;
  startTime: string;
  endTime: string;
  /** Whether `endDay` counts. Otherwise the end's day follows from the two times. */
  severalDays: boolean;
  endDay: string;
}

const USUAL_START: ClockTime = '09:00';
export const USUAL_MINUTES = 120;

/** Mixing up AM and PM always makes a job at least this long, so that is never taken for a night shift. */
const HALF_DAY_MS = 12 * HOUR_MS;

/** A reading of the wall clock in milliseconds, or NaN while it cannot be read. */
const wallMs = (day: string, time: string): number =>
  field.day.safeParse(day).success ? Date.parse(`${day}T${parseClockTime(time)}:00Z`) : NaN;

/** 22:00 to 02:00 ends the next day. */
function impliedEndDay({ day, startTime, endTime }: Omit<JobTimes, 'severalDays' | 'endDay'>): string {
  return wallMs(day, startTime) - wallMs(day, endTime) > HALF_DAY_MS ? addDays(day, 1) : day;
}

export const endDayOf = (times: JobTimes): string =>
  times.severalDays ? times.endDay : impliedEndDay(times);

/** Throws a refusal under the field that cannot be read. */
export const spanOf = (times: JobTimes, timeZone: string): Span => ({
  start: instantFrom(times, 'day', 'startTime', timeZone),
  end: instantFrom({ ...times, endDay: endDayOf(times) }, 'endDay', 'endTime', timeZone),
});

export function timesOf({ start, end }: Span, timeZone: string): JobTimes {
  const times = {
    day: dayOf(start, timeZone),
    startTime: clockTimeOf(start, timeZone),
    endTime: clockTimeOf(end, timeZone),
    endDay: dayOf(end, timeZone),
  };
  return { ...times, severalDays: times.endDay !== impliedEndDay(times) };
}

/** By the wall clock, so that 22:00 to 06:00 stays so on a night when the clocks change. None unless it ends after it starts. */
export function wallLength(times: JobTimes): number | undefined {
  const length = wallMs(endDayOf(times), times.endTime) - wallMs(times.day, times.startTime);
  return length > 0 ? length : undefined;
}

/** The times of a job of that length from that start, once the start can be read. */
export function timesFrom(day: Day, startTime: ClockTime, lengthMs: number): JobTimes | undefined {
  const startMs = wallMs(day, startTime);
  if (Number.isNaN(startMs)) return undefined;
  const start = new Date(startMs).toISOString();
  return timesOf({ start, end: addMs(start, lengthMs) }, 'UTC');
}

/** What a new job's form opens with. The parts that are not asked for are chosen so that it lies ahead. */
export function proposedSpan(
  asked: { day?: Day | null; time?: ClockTime | null; minutes?: number },
  { business: { timeZone }, now }: Occasion,
): Span {
  const today = dayOf(now, timeZone);
  const nextHour = `${clockTimeOf(addMs(now, HOUR_MS), timeZone).slice(0, 2)}:00`;
  const time =
    asked.time ?? ((asked.day ?? today) === today && nextHour > USUAL_START ? nextHour : USUAL_START);
  const day = asked.day ?? (instantAt(today, time, timeZone) > now ? today : addDays(today, 1));
  const start = instantAt(day, time, timeZone);
  return { start, end: addMs(start, (asked.minutes ?? USUAL_MINUTES) * MINUTE_MS) };
}

/** 150 minutes is "2 h 30 min". */
export function lengthInWords(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
}
