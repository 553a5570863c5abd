import { LAST, type Repeat } from '@contracts/series';
import { listed } from '../text/words';

export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const NTH: Record<number, string> = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [LAST]: 'last' };

const ordinal = (day: number): string =>
  `${day}${(Math.floor(day / 10) !== 1 && ['th', 'st', 'nd', 'rd'][day % 10]) || 'th'}`;

/** "Tuesday", "Mon, Wed and Fri", "the 14th" or "the last Friday", for a completed repeat. */
export function daysInWords({ weekdays = [], dayOfMonth, nth }: Repeat): string {
  if (dayOfMonth) return dayOfMonth === 31 ? 'the last day' : `the ${ordinal(dayOfMonth)}`;
  if (nth) return `the ${NTH[nth]} ${WEEKDAYS[weekdays[0]]}`;
  if (weekdays.length === 1) return WEEKDAYS[weekdays[0]];
  return listed(weekdays.map((weekday) => WEEKDAYS[weekday].slice(0, 3)));
}

/** "Every 2 weeks on Tuesday" */
export function repeatInWords(repeat: Repeat): string {
  const { every, unit } = repeat;
  return `Every ${every === 1 ? unit : `${every} ${unit}s`} on ${daysInWords(repeat)}`;
}

const FIELD_WORDS: Record<string, string> = {
  start: 'time',
  startTime: 'time',
  durationMinutes: 'length',
  priceMinor: 'price',
  hourly: 'price',
  assigneeIds: 'crew',
  title: 'title',
  serviceType: 'service',
  address: 'address',
  notes: 'notes',
  checklist: 'checklist',
};

/** "time, price and crew". Fields that no series sets are left out. */
export const fieldsInWords = (names: string[]): string =>
  listed([...new Set(names.flatMap((name) => FIELD_WORDS[name] ?? []))]);
