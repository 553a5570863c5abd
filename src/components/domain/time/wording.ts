/** How worked time is named on screen. */
import type { Status } from '@/components/ui';
import type { Format } from '@/domain/text/format';
import { FLAG_WORDS } from '@/domain/time/flags';
import { breaksTaken, type Timed } from '@/domain/time/wages';
import type { Day } from '@contracts/stored';
import type { TimeClaim, TimeFlag } from '@contracts/time';

export const RUNNING: Status = { label: 'Running', icon: 'stopwatch', tone: 'amber' };

export const flagStatus = (flag: TimeFlag): Status => ({
  label: FLAG_WORDS[flag].label,
  icon: 'flag',
  tone: 'red',
});

const CLAIM_STATUS: Record<TimeClaim['status'] | 'removed', Status> = {
  waiting: { label: 'To approve', icon: 'hourglass', tone: 'amber' },
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'green' },
  declined: { label: 'Declined', icon: 'close-circle', tone: 'grey' },
  removed: { label: 'Removed', icon: 'trash', tone: 'grey' },
};

export const claimStatus = ({ source, status }: TimeClaim): Status =>
  CLAIM_STATUS[source === 'removed' ? source : status];

/** 8:00 AM – 2:30 PM · 30 min break */
export function timesOf(worked: Timed, format: Format): string {
  const { clockIn, clockOut } = worked;
  if (!clockOut) return `From ${format.time(clockIn)}`;
  const breaks = breaksTaken(worked, clockOut)
    .map(({ minutes, paid }) => `${minutes} min ${paid && worked.paidBreakMinutes ? 'paid break' : 'break'}`)
    .map((words) => words.replaceAll(' ', '\u00A0'));
  return [format.timeRange(clockIn, clockOut), ...breaks].join(' · ');
}

/** Thu 14 */
export const shortDay = (day: Day, format: Format): string =>
  `${format.weekday(day)} ${Number(day.slice(8))}`;
