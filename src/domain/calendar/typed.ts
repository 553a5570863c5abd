/** Dates and times as people type them. */
import moment from 'moment-timezone';
import * as field from '@contracts/fields';
import { fieldRefusal } from '@contracts/refusal';
import type { Day, Instant } from '@contracts/stored';
import { type ClockTime, instantAt } from './days';

/** The order in which a country writes a date in figures. */
export type DatePattern = 'MM/DD/YYYY' | 'DD/MM/YYYY' | 'YYYY/MM/DD';

export const typedDay = (day: Day, pattern: DatePattern): string => moment.utc(day).format(pattern);

/** Figures are read in the country's order, unless the year comes first. Any separator will do. */
export function parseDay(typed: string, pattern: DatePattern): Day | null {
  const parts = typed.match(/\d+|[a-z]+/gi) ?? [];
  const tidy = parts.map((part) => (/^\d/.test(part) ? Number(part) : part.slice(0, 3))).join('/');
  const figures = pattern.replace('MM', 'M').replace('DD', 'D');
  const parsed = moment.utc(tidy, [figures, 'YYYY/M/D', 'D/MMM/YYYY', 'MMM/D/YYYY'], true);
  return parsed.isValid() ? parsed.format('YYYY-MM-DD') : null;
}

/** Takes `9`, `930`, `9.30`, `9:30 pm`, `21h30` and the like. */
export function parseClockTime(typed: string): ClockTime | null {
  const match = /^(\d{1,2}?)[:.h]?(\d{2})?(?:([ap])\.?m?\.?)?$/.exec(typed.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, hourText, minutes = '00', half] = match;
  const typedHour = Number(hourText);
  if (Number(minutes) > 59 || typedHour > (half ? 12 : 23)) return null;
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** The instant that a form's date and time fields name together, or a refusal under the one at fault. */
export function instantFrom<Name extends string>(
  values: Record<NoInfer<Name>, string>,
  dayField: Name,
  timeField: Name,
  timeZone: string,
): Instant {
  const day = field.day.safeParse(values[dayField]);
  if (!day.success) throw fieldRefusal(dayField, day.error.issues[0].message);
  const time = parseClockTime(values[timeField]);
  if (!time) throw fieldRefusal(timeField, 'Enter a time, like 9:30 am or 14:00.');
  return instantAt(day.data, time, timeZone);
}
