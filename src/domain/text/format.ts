/** Dates, times and money, written as the business's country writes them in English. */
import type { Business } from '@contracts/business';
import type { Day, Instant } from '@contracts/stored';
import { type ClockTime, clockTimeOf, type DayRange, dayOf, daysBetween } from '../calendar/days';
import type { DatePattern } from '../calendar/typed';
import { decimalText, minorDigits, scaleAmount } from '../money/amounts';

export type Region = Pick<Business, 'country' | 'currency' | 'timeZone'>;

export interface Format {
  /** $1,060.85 */
  money(minor: number): string;
  /** 150 minutes is 2.50. */
  hours(minutes: number): string;
  /** A count, quantity or rate: 1,175 or 8.25. */
  number(value: number): string;
  /** Thu, Jan 14 */
  day(day: Day): string;
  /** Jan 14, 2027 */
  date(day: Day): string;
  /** Jan 14 */
  shortDate(day: Day): string;
  /** Thu */
  weekday(day: Day): string;
  /** January 2027 */
  month(day: Day): string;
  /** Jan 11 – Jan 17, 2027 */
  dayRange(range: DayRange): string;
  /** Today, Tomorrow, Yesterday, or the day; with its year if that is another. */
  relativeDay(day: Day, today: Day): string;
  /** 11:00 AM */
  time(instant: Instant): string;
  clockTime(time: ClockTime): string;
  /** 11:00 AM – 2:00 PM, or 2:00 – 4:00 PM. An end on another day names it. */
  timeRange(start: Instant, end: Instant): string;
  /** Today at 9:18 AM */
  moment(instant: Instant, today: Day): string;
  datePattern: DatePattern;
}

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Intl falls back to American habits for a country without an English locale; most of those put the day first. */
export function localeOf(country: string): string {
  const { locale } = new Intl.DateTimeFormat(`en-${country}`).resolvedOptions();
  return locale === 'en' && country !== 'US' ? 'en-GB' : locale;
}

function createFormat({ country, currency, timeZone }: Region): Format {
  const locale = localeOf(country);

  // Intl only lays out wall-clock values. Its narrow spaces are missing from our fonts.
  const dates = (options: Intl.DateTimeFormatOptions): ((wall: string) => string) => {
    const layout = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (wall) => layout.format(Date.parse(wall)).replace(/\s/g, ' ');
  };
  const decimals = (digits: number, options?: Intl.NumberFormatOptions): ((scaled: number) => string) => {
    const layout = new Intl.NumberFormat(locale, {
      ...options,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    return (scaled) => layout.format(decimalText(scaled, digits) as `${number}`).replace(/\s/g, '\u00A0');
  };

  const day = dates({ weekday: 'short', day: 'numeric', month: 'short' });
  const date = dates({ day: 'numeric', month: 'short', year: 'numeric' });
  const shortDate = dates({ day: 'numeric', month: 'short' });
  const timeOfDay = dates({ hour: 'numeric', minute: '2-digit' });
  const clockTime: Format['clockTime'] = (value) => timeOfDay(`2000-01-01T${value}:00Z`);
  const time: Format['time'] = (instant) => clockTime(clockTimeOf(instant, timeZone));
  const relativeDay: Format['relativeDay'] = (value, today) =>
    NEARBY_DAYS[daysBetween(today, value)] ?? (value.slice(0, 4) === today.slice(0, 4) ? day : date)(value);
  const hundredths = decimals(2);
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const inFigures = dates({ day: '2-digit', month: '2-digit', year: 'numeric' })('2000-12-31');

  return {
    money: decimals(minorDigits(currency), { style: 'currency', currency }),
    hours: (minutes) => hundredths(scaleAmount(minutes, 100, 60)),
    number: (value) => numbers.format(value),
    day,
    date,
    shortDate,
    weekday: dates({ weekday: 'short' }),
    month: dates({ month: 'long', year: 'numeric' }),
    dayRange: ({ from, to }) => (from === to ? date(to) : `${shortDate(from)} – ${date(to)}`),
    relativeDay,
    time,
    clockTime,
    timeRange(start, end) {
      const [from, to] = [time(start), time(end)];
      const lastDay = dayOf(end, timeZone);
      if (lastDay !== dayOf(start, timeZone)) return `${from} – ${shortDate(lastDay)}, ${to}`;
      const [figures, half] = from.split(' ');
      return `${half && to.endsWith(half) ? figures : from} – ${to}`;
    },
    moment: (instant, today) => `${relativeDay(dayOf(instant, timeZone), today)} at ${time(instant)}`,
    datePattern: inFigures.startsWith('12')
      ? 'MM/DD/YYYY'
      : inFigures.startsWith('31')
        ? 'DD/MM/YYYY'
        : 'YYYY/MM/DD',
  };
}

const formats = new Map<string, Format>();

/** Building Intl's formatters is slow, so each region's are kept. */
export function formatFor(region: Region): Format {
  const key = `${region.country} ${region.currency} ${region.timeZone}`;
  if (!formats.has(key)) formats.set(key, createFormat(region));
  return formats.get(key)!;
}
