/** What is on the calendar already, so that a row for it adds nothing. */
import type { Business } from '@contracts/business';
import type { Series } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { clockTimeOf, dayOf, startOfDay } from '../../calendar/days';
import { addressKeyOf } from '../../places/addresses';
import { find, type Steps } from '../../records/steps';
import { periodOf } from '../../series/repeat';
import { streetOf } from '../directory';
import type { Timing } from './timing';

type Booking = Omit<Timing, 'durationMinutes'> & { customerId: string; address: string };

/** The same for two bookings that fall on the same days at the same time and address, whenever each began. */
export function bookingSign(
  { firstDate, startTime, repeat, address }: Booking,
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
  return [startTime, ...days, addressKeyOf(address)].join('|');
}

export const bookingKey = (booking: Booking, business: Business): string =>
  booking.customerId + bookingSign(booking, business);

/** As it is, and as it has been: a file that is imported again knows nothing of later edits. */
const versionsOf = (series: Series): Series[] =>
  [series, ...series.earlierRules].flatMap((rule) =>
    [{}, ...series.earlierTerms].map((terms) => ({ ...series, ...rule, ...terms })),
  );

/** Each is there three times, since a row may give the whole address, only the street, or neither. */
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
      ['', streetOf(booking), booking.address].map((address) =>
        bookingKey({ ...booking, address }, business),
      ),
    ),
  );
}
