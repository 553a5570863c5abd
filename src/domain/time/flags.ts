/** Why an admin should look at an entry. A flag never holds back its pay. */
import type { Instant } from '@contracts/stored';
import { type TimeEntry, type TimeFlag, timeFlagSchema } from '@contracts/time';
import { DAY_MS, MINUTE_MS } from '../calendar/days';
import { minutesBetween } from './wages';

export const LONG_MINUTES = 16 * 60;
export const LONG_BREAK_MINUTES = 2 * 60;

/** No two clocks agree exactly. */
const DRIFT_MS = 2 * MINUTE_MS;
/** Just short of a year, which catches a device that is set to the wrong one. */
const FAR_PAST_MS = 360 * DAY_MS;

export const FLAG_WORDS: Record<TimeFlag, { label: string; hint: string }> = {
  long: { label: 'Over 16 h', hint: 'Missed clock-out?' },
  overlap: { label: 'Overlap', hint: 'Another entry covers the same time.' },
  no_wage: { label: 'No wage', hint: 'Its hourly rate is zero.' },
  future: { label: 'Clock ahead', hint: "The device's time lay in the future." },
  past: { label: 'Clock behind', hint: "The device's date was a year or more ago." },
  backwards: { label: 'Ends before start', hint: "The device's clock went back." },
  job_missing: { label: 'Job missing', hint: 'Its job was deleted or given to someone else.' },
  long_break: { label: 'Break over 2 h', hint: 'Forgot to end it?' },
};

type Flagged = Pick<TimeEntry, 'flags' | 'clearedFlags'>;

/** What a check has found. A flag that is left out was not checked, and stays as it is. */
export type Findings = Partial<Record<TimeFlag, boolean>>;

export const needsReview = ({ flags }: Pick<TimeEntry, 'flags'>): boolean => flags.length > 0;

/** An admin clears a flag for the facts as they stood, so one that is found afresh is raised again. */
export const withFindings = ({ flags, clearedFlags }: Flagged, findings: Findings): Flagged => ({
  flags: timeFlagSchema.options.filter((flag) => findings[flag] ?? flags.includes(flag)),
  clearedFlags: clearedFlags.filter((flag) => findings[flag] === undefined),
});

export function checkDeviceTime(at: Instant, now: Instant): Findings {
  const ahead = Date.parse(at) - Date.parse(now);
  if (ahead > DRIFT_MS) return { future: true };
  return ahead < -FAR_PAST_MS ? { past: true } : {};
}

/** A running entry passes 16 hours without anything being written. */
export function flagsAt(entry: TimeEntry, now: Instant): TimeFlag[] {
  const turned =
    !entry.clockOut && minutesBetween(entry.clockIn, now) > LONG_MINUTES && !wasFound(entry, 'long');
  return turned ? withFindings(entry, { long: true }).flags : entry.flags;
}

export const wasFound = ({ flags, clearedFlags }: Flagged, flag: TimeFlag): boolean =>
  flags.includes(flag) || clearedFlags.includes(flag);
