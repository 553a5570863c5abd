/** What is on the calendar already, so that a row for it adds nothing. */
import type { Business } from '@contracts/business';
import type { Series } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { clockTimeOf, dayOf, startOfDay } from '../../calendar/days';
import { addressKeyOf } from '../../places/addresses';
import { find, type Steps } from '../../records/steps';
import { periodOf } from '../../series/repeat';
import type { Timing } from './timing';

type Booking = Omit<Timing, 'durationMinutes'> & { customerId: string };

/** The same for two bookings of a customer that fall on the same days at the same time, whenever each began. */
export function bookingKey(
  { customerId, firstDate, startTime, repeat }: Booking,
  address: string,
  { weekStartsOn }: Business,
): string {
  const days = repeat
    ? [
        repeat.unit,
        repeat.every,
        periodOf(firstDate, { repeat, weekStartsOn }) % repeat.every,
        repeat.weekdays,
        repeat.dayOfMonth,
        repeat.nth,
      ]
    : [firstDate];
  return [customerId, startTime, ...days, addressKeyOf(address)].join('|');
}

/** As it is, and as it has been: a file that is imported again knows nothing of later edits. */
const versionsOf = (series: Series): Series[] =>
  [series, ...series.earlierRules].flatMap((rule) =>
    [{}, ...series.earlierTerms].map((terms) => ({ ...series, ...rule, ...terms })),
  );

/** Each is there with its address, and without one for rows that give none. */
export function* bookedKeys(series: Series[], from: Day, business: Business): Steps<Set<string>> {
  const { timeZone } = business;
  const jobs = yield* find('jobs', { seriesId: null, start: { gte: startOfDay(from, timeZone) } });
  const single = jobs.map(({ customerId, address, start }) => ({
    customerId,
    address,
    firstDate: dayOf(start, timeZone),
    startTime: clockTimeOf(start, timeZone),
    repeat: null,
  }));
  return new Set(
    [...series.flatMap(versionsOf), ...single].flatMap((booking) =>
      ['', booking.address].map((address) => bookingKey(booking, address, business)),
    ),
  );
}
