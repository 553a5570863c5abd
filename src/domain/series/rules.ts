/** Gives a series its rule, or another from some visit on, in such a way that visits keep their slots. */
import equal from 'fast-deep-equal';
import { fieldRefusal } from '@contracts/refusal';
import type { Repeat, Rule, Series } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { addMonths, dayOf, daysBetween } from '../calendar/days';
import type { Occasion } from '../records/operation';
import { given } from '../records/steps';
import { formatFor } from '../text/format';
import { completeRepeat, firstDayOf, periodOf } from './repeat';
import { openingDay, type Slot, slotsUntil } from './slots';

/** A slip in the year would otherwise make thousands of visits. */
export function checkNear(field: string, day: Day, { business, now }: Occasion): void {
  const today = dayOf(now, business.timeZone);
  if (day < addMonths(today, -12) || day > addMonths(today, 60)) {
    throw fieldRefusal(field, 'Choose a date at most 1 year back and 5 years ahead.');
  }
}

function checkEnd({ until }: Repeat, firstVisit: Day): void {
  if (until && until < firstVisit) throw fieldRefusal('repeat.until', 'The end is before the first visit.');
}

export function newRule(asked: Repeat, from: Day, weekStartsOn: number): Rule {
  const repeat = completeRepeat(asked, from, weekStartsOn);
  const firstDate = firstDayOf({ repeat, firstDate: from, weekStartsOn });
  checkEnd(repeat, firstDate);
  return { repeat, firstDate, numbering: { shift: 0, positions: repeat.weekdays ?? [] } };
}

/** A weekday that stays keeps its position, and a new one takes over that of one which goes. */
function positionsAfter(
  { repeat: { weekdays: before = [] }, numbering }: Rule,
  weekdays: number[],
): number[] {
  const positions: (number | undefined)[] = weekdays.map((day) => numbering.positions[before.indexOf(day)]);
  for (const [index, day] of weekdays.entries()) {
    positions[index] ??= [...numbering.positions, day, 0, 1, 2, 3, 4, 5, 6].find(
      (p) => !positions.includes(p),
    );
  }
  return positions as number[];
}

/** A visit that moves by less than the gap to the next is still that visit, even in another week or month. */
function numberingAfter(pivot: Slot, rule: Rule, weekStartsOn: number): Rule['numbering'] {
  const { repeat, firstDate } = rule;
  const before = pivot.rule.repeat;
  if (repeat.unit !== before.unit) return rule.numbering;
  const period = (day: Day): number => periodOf(day, { repeat, weekStartsOn });
  const gap = Math.min(repeat.every, before.every) * (repeat.unit === 'week' ? 7 : 28);
  const slides =
    [repeat, before].every(({ weekdays = [] }) => weekdays.length <= 1) &&
    Math.abs(daysBetween(pivot.day, firstDate)) < gap;
  return {
    shift: pivot.rule.numbering.shift + (slides ? period(pivot.day) - period(firstDate) : 0),
    positions: positionsAfter(pivot.rule, repeat.weekdays ?? []),
  };
}

export const withoutEnd = ({ until: _until, count: _count, ...repeat }: Repeat): Repeat => repeat;

/** The new rule replaces the visits from the first that is due on or after `from`. */
export function withRule(
  series: Series,
  from: Day,
  asked: { repeat?: Repeat; firstDate?: Day },
  { business }: Occasion,
): Series {
  const { weekStartsOn, repeat, firstDate, numbering } = series;
  const slots = slotsUntil(series, ({ day }) => day >= from).reverse();
  const [pivot, previous] = slots;
  const start = asked.firstDate ?? pivot.day;
  const wanted = completeRepeat(asked.repeat ?? repeat, start, weekStartsOn);
  if (wanted.count && wanted.count < slots.length) {
    throw fieldRefusal('repeat.count', `This is visit ${slots.length} of the series. Enter at least that.`);
  }
  // A new end alone leaves a rule that is planned for later in place.
  if (!asked.firstDate && equal(withoutEnd(wanted), withoutEnd(pivot.rule.repeat))) {
    checkEnd(wanted, openingDay(series));
    return { ...series, repeat: given({ ...repeat, until: wanted.until, count: wanted.count }) };
  }

  const rule = newRule(wanted, start, weekStartsOn);
  if (previous && rule.firstDate <= previous.day) {
    const day = formatFor(business).date(previous.day);
    throw fieldRefusal('firstDate', `Choose a date after ${day}, when the visit before this one is due.`);
  }
  const earlierRules = [...series.earlierRules, { repeat, firstDate, numbering, before: pivot.day }]
    .filter((earlier) => earlier.firstDate < pivot.day)
    .map((earlier) => ({ ...earlier, before: [earlier.before, pivot.day].sort()[0] }));
  return { ...series, ...rule, numbering: numberingAfter(pivot, rule, weekStartsOn), earlierRules };
}

/** The repeat by which the next visit is due on or after that day, with the series' end. */
export function repeatOn(series: Series, day: Day): Repeat {
  if (series.earlierRules.every(({ before }) => before <= day)) return series.repeat;
  const { until, count } = series.repeat;
  return given({ ...slotsUntil(series, (slot) => slot.day >= day).pop()!.rule.repeat, until, count });
}
