import { daysBetween } from '@/domain/calendar/days';
import type { Format } from '@/domain/text/format';
import type { Member } from '@contracts/members';
import type { Day } from '@contracts/stored';

/** "Today, Thu, Jan 14", or for a day further off its date alone. */
export function dayInFull(day: Day, today: Day, format: Format): string {
  const name = format.relativeDay(day, today);
  return Math.abs(daysBetween(today, day)) <= 1 ? `${name}, ${format.day(day)}` : name;
}

export const nameOnTeam = ({ name, active }: Member): string => (active ? name : `${name} (removed)`);
