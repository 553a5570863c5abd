/** Worked time as a form holds it: one date, two times on the wall, and whether midnight lies between them. */
import equal from 'fast-deep-equal';
import { addDays, clockTimeOf, dayOf, instantAt } from '@/domain/calendar/days';
import { instantFrom } from '@/domain/calendar/typed';
import type { Day, Instant } from '@contracts/stored';
import type { Worked } from '@contracts/time';
import { taskFrom, taskValue } from './tasks';

export interface WorkedValues {
  day: string;
  clockIn: string;
  clockOut: string;
  overnight: boolean;
  breaks: { start: string; end: string }[];
  jobId: string;
}

export const blankValues = (day: Day): WorkedValues => ({
  day,
  clockIn: '',
  clockOut: '',
  overnight: false,
  breaks: [],
  jobId: '',
});

export function valuesOf(worked: Worked, timeZone: string): WorkedValues {
  const { clockIn, clockOut } = worked;
  const day = dayOf(clockIn, timeZone);
  return {
    day,
    clockIn: clockTimeOf(clockIn, timeZone),
    clockOut: clockOut ? clockTimeOf(clockOut, timeZone) : '',
    overnight: clockOut !== null && dayOf(clockOut, timeZone) > day,
    breaks: worked.breaks.map(({ start, end }) => ({
      start: clockTimeOf(start, timeZone),
      end: end ? clockTimeOf(end, timeZone) : '',
    })),
    jobId: taskValue(worked),
  };
}

/** A time that was left alone keeps its instant, which the form cannot always spell: clocks repeat an hour. */
export function workedFrom(values: WorkedValues, original: Worked | undefined, timeZone: string): Worked {
  const initial = original && valuesOf(original, timeZone);
  const untouched = (...names: (keyof WorkedValues)[]): boolean =>
    names.every((name) => values[name] === initial?.[name]);

  function typedEnd(): string {
    const sameDay = instantFrom(values, 'day', 'clockOut', timeZone);
    return values.overnight ? instantAt(addDays(values.day, 1), values.clockOut, timeZone) : sameDay;
  }

  function typedBreak(index: number, part: 'start' | 'end'): Instant {
    const [name, time] = [`breaks.${index}.${part}`, values.breaks[index][part]];
    const day = time < values.clockIn ? addDays(values.day, 1) : values.day;
    return instantFrom({ day, [name]: time }, 'day', name, timeZone);
  }

  return {
    ...taskFrom(values.jobId),
    clockIn:
      original && untouched('day', 'clockIn')
        ? original.clockIn
        : instantFrom(values, 'day', 'clockIn', timeZone),
    clockOut:
      original && untouched('clockOut', 'overnight') && (!original.clockOut || untouched('day'))
        ? original.clockOut
        : typedEnd(),
    breaks: values.breaks.map(
      (typed, index) =>
        original?.breaks.find((_, known) => untouched('day') && equal(initial?.breaks[known], typed)) ?? {
          start: typedBreak(index, 'start'),
          end: typedBreak(index, 'end'),
        },
    ),
  };
}
