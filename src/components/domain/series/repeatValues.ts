/** What the job form holds about repeating, and how that becomes a repeat and back. */
import { addDays, monthOf } from '@/domain/calendar/days';
import { dayOfMonthOf, nthOf, weekdayOf } from '@/domain/series/repeat';
import { LAST, type Repeat } from '@contracts/series';
import type { Day } from '@contracts/stored';

export const USUAL_REPEATS = {
  weekly: { label: 'Every week', every: 1, unit: 'week' },
  fortnightly: { label: 'Every 2 weeks', every: 2, unit: 'week' },
  fourWeekly: { label: 'Every 4 weeks', every: 4, unit: 'week' },
  monthly: { label: 'Every month', every: 1, unit: 'month' },
} as const;
export type UsualRepeat = keyof typeof USUAL_REPEATS;

/** As `nth`: on a date, not on a weekday. */
export const BY_DATE = 0;

export interface RepeatValues {
  /** What saving changes: a job that is in no series, one visit, or that visit and the later ones. */
  reach: 'job' | 'visit' | 'later';
  often: 'never' | UsualRepeat | 'custom';
  every: number;
  unit: Repeat['unit'];
  weekdays: number[];
  dayOfMonth: number;
  nth: NonNullable<Repeat['nth']> | typeof BY_DATE;
  ends: 'never' | 'until' | 'count';
  until: string;
  count: number | null;
}

export const NO_REPEAT: RepeatValues = {
  reach: 'job',
  often: 'never',
  every: 3,
  unit: 'week',
  weekdays: [],
  dayOfMonth: 1,
  nth: BY_DATE,
  ends: 'never',
  until: '',
  count: null,
};

export function repeatValuesOf(repeat: Repeat, day: Day): RepeatValues {
  const usual = (Object.keys(USUAL_REPEATS) as UsualRepeat[]).find(
    (name) => USUAL_REPEATS[name].every === repeat.every && USUAL_REPEATS[name].unit === repeat.unit,
  );
  return {
    ...onDay(NO_REPEAT, day),
    ...repeat,
    often: usual ?? 'custom',
    ends: repeat.until ? 'until' : repeat.count ? 'count' : 'never',
  };
}

export function repeatOf(values: RepeatValues): Repeat | undefined {
  const { often, every, unit, weekdays, dayOfMonth, nth, ends, until, count } = values;
  if (often === 'never') return undefined;
  return {
    every,
    unit,
    ...(unit === 'week' ? { weekdays } : nth === BY_DATE ? { dayOfMonth } : { weekdays, nth }),
    ...(ends === 'until' && { until }),
    ...(ends === 'count' && { count: count ?? 0 }),
  };
}

export const isLastOfItsMonth = (day: Day): boolean => addDays(day, 7) > monthOf(day).to;

/** Bends a repeat so that it falls on the job's date. */
export function onDay(values: RepeatValues, day: Day): RepeatValues {
  const { unit, weekdays, nth } = values;
  const others = unit === 'week' && weekdays.length > 1 ? weekdays : [];
  return {
    ...values,
    weekdays: [...new Set([...others, weekdayOf(day)])],
    dayOfMonth: dayOfMonthOf(day),
    nth: nth === BY_DATE || (nth === LAST && isLastOfItsMonth(day)) ? nth : nthOf(day),
  };
}

/** The nearest date on one of the weekdays, without going back into the past. */
export const nearestOn = (weekdays: number[], day: Day, today: Day): Day =>
  [0, 1, -1, 2, -2, 3, -3, 4, 5, 6]
    .map((days) => addDays(day, days))
    .find((other) => weekdays.includes(weekdayOf(other)) && (other >= day || other >= today)) ?? day;
