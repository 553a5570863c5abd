/** When a row's visits are. */
import { type Repeat, repeatSchema, seriesEndpoints } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { addMonths, type ClockTime } from '../../calendar/days';
import { daysOf } from '../../series/repeat';
import { newRule } from '../../series/rules';
import { formatFor } from '../../text/format';
import { needDay, timeIn } from '../dates';
import { checked, type Reading, RowFault } from '../importer';
import type { Cells, Column } from '../table';
import type { UseOf } from '../uses';
import { minutesBetween, needMinutes, needRhythm, needTime, needWeekdays } from './cells';

type Row = Cells<UseOf<'schedules'>>;

export interface Timing {
  /** Of the first visit that is made. */
  firstDate: Day;
  startTime: ClockTime;
  durationMinutes: number;
  /** Null for a single visit. */
  repeat: Repeat | null;
}

/** A first date further off than this is a slip. */
const YEARS = { back: 30, ahead: 2 };

export function timingReader(
  columns: Column<UseOf<'schedules'>>[],
  from: Day,
  { business, options: { dateOrder } }: Reading,
): (row: Row, usualMinutes?: number | null) => Timing {
  const { date } = formatFor(business);
  const { weekStartsOn } = business;
  const [earliest, latest] = [addMonths(from, -12 * YEARS.back), addMonths(from, 12 * YEARS.ahead)];
  const durationHeader = columns.find(({ use }) => use === 'duration')?.header ?? '';

  function minutesIn({ first }: Row, startTime: ClockTime, usualMinutes?: number | null): number {
    if (first('duration')) return needMinutes(first('duration'), durationHeader);
    if (first('endTime')) return minutesBetween(startTime, needTime('end time', first('endTime')));
    if (usualMinutes) return usualMinutes;
    throw new RowFault('There is no duration or end time.');
  }

  function daysIn({ first }: Row): Pick<Timing, 'firstDate' | 'repeat'> {
    const began = needDay('first date', first('firstDate'), dateOrder);
    if (began < earliest || began > latest) throw new RowFault(`Check the year of ${date(began)}.`);
    const rhythm = needRhythm(first('repeats'));
    if (!rhythm) return { firstDate: began, repeat: null };

    const typed = checked('The repeat', repeatSchema, {
      ...rhythm,
      ...(first('weekdays') && { weekdays: needWeekdays(first('weekdays')) }),
      ...(first('lastDate') && { until: needDay('last date', first('lastDate'), dateOrder) }),
    });
    const rule = newRule(typed, began, weekStartsOn);
    const days = daysOf({ ...rule, weekStartsOn });
    let { day } = days.next().value;
    while (day < from) day = days.next().value.day;
    return { firstDate: day, repeat: rule.repeat };
  }

  return (row, usualMinutes) => {
    const { firstDate, repeat } = daysIn(row);
    if (firstDate < from || firstDate > (repeat?.until ?? firstDate)) {
      throw new RowFault(`It has no visit from ${date(from)} on.`);
    }
    const startTime = needTime('start time', row.first('startTime') || timeIn(row.first('firstDate')));
    const length = seriesEndpoints.create.input.shape.durationMinutes;
    const durationMinutes = checked('The duration', length, minutesIn(row, startTime, usualMinutes));
    return { firstDate, repeat, startTime, durationMinutes };
  };
}
