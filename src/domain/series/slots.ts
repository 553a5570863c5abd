/** A visit is its series and its slot: which week or month, and which visit in it. Its day may change. */
import type { Job } from '@contracts/jobs';
import type { Rule, Series } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { addDays, type DayRange, dayOf } from '../calendar/days';
import type { Occasion } from '../records/operation';
import { get, type Steps, update } from '../records/steps';
import { daysOf, weekdayOf } from './repeat';

export const DAYS_AHEAD = 26 * 7;

type Rules = Rule & Pick<Series, 'earlierRules' | 'weekStartsOn'>;

export interface Slot {
  name: string;
  day: Day;
  rule: Rule;
}

/** From the series' first slot, up to and including the first that passes `isLast`. Ends and pauses play no part. */
export function slotsUntil(series: Rules, isLast: (slot: Slot, count: number) => boolean): Slot[] {
  const slots = new Map<string, Slot>();
  for (const rule of [...series.earlierRules, { ...series, before: undefined }]) {
    const { repeat, firstDate, numbering, before } = rule;
    for (const { day, period } of daysOf({ repeat, firstDate, weekStartsOn: series.weekStartsOn })) {
      if (before && day >= before) break;
      const position =
        repeat.unit === 'week' ? numbering.positions[repeat.weekdays!.indexOf(weekdayOf(day))] : 0;
      const slot = { name: `${repeat.unit} ${period + numbering.shift}.${position}`, day, rule };
      // A rule that begins in mid-week can name a slot that the one before it has used.
      while (slots.has(slot.name)) slot.name += '+';
      slots.set(slot.name, slot);
      if (isLast(slot, slots.size)) return [...slots.values()];
    }
  }
  return [...slots.values()];
}

export const slotsThrough = (series: Rules, last: Day): Slot[] =>
  slotsUntil(series, ({ day }) => day > last).slice(0, -1);

export const openingDay = (series: Rules): Day => (series.earlierRules[0] ?? series).firstDate;

/** The last day for which visits are made. A series that begins after that has its first all the same. */
export const horizonOf = (series: Rules, { business, now }: Occasion): Day =>
  [addDays(dayOf(now, business.timeZone), DAYS_AHEAD), openingDay(series)].sort()[1];

/** What follows from a series' rules, once its visits have been made up to the horizon. */
export function standingOf(
  series: Rules,
  occasion: Occasion,
): Pick<Series, 'lastDate' | 'unplannedFrom' | 'timeZone'> {
  const { until = null, count } = series.repeat;
  const lastDate = count ? slotsUntil(series, (_, reached) => reached === count).pop()!.day : until;
  const horizon = horizonOf(series, occasion);
  const { day } = slotsUntil(series, (slot) => slot.day > horizon).pop()!;
  return {
    lastDate,
    unplannedFrom: lastDate && day > lastDate ? null : day,
    timeZone: occasion.business.timeZone,
  };
}

export const pauseOn = ({ pauses }: Pick<Series, 'pauses'>, day: Day): DayRange | undefined =>
  pauses.find(({ from, to }) => from <= day && day <= to);

export const isOver = ({ lastDate }: Pick<Series, 'lastDate'>, day: Day): boolean =>
  lastDate !== null && day > lastDate;

/** One that was ended before its first visit is over already. */
export const hasEnded = (series: Series, today: Day): boolean =>
  isOver(series, today) || isOver(series, openingDay(series));

/** Paused or ended by that day. */
export const isOff = (series: Pick<Series, 'pauses' | 'lastDate'>, day: Day): boolean =>
  isOver(series, day) || pauseOn(series, day) !== undefined;

/** Goes with deleting a job, so that its series never makes that visit again. */
export function* keepSlotEmpty({ seriesId, slot }: Job): Steps<void> {
  const series = seriesId ? yield* get('series', seriesId) : undefined;
  if (series && slot) yield* update('series', series, { deletedSlots: [...series.deletedSlots, slot] });
}

/** None for a visit that the rule no longer names. */
export const slotOf = (series: Series, { slot }: Job, occasion: Occasion): Slot | undefined =>
  slotsThrough(series, addDays(horizonOf(series, occasion), DAYS_AHEAD)).find(({ name }) => name === slot);
