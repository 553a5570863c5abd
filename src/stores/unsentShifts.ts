import { minutesBetween } from '@/domain/time/wages';
import type { Instant } from '@contracts/stored';
import type { Change } from './outbox';

interface Times {
  clockIn?: Instant;
  clockOut?: Instant;
}

/** One of its times is missing if the server has that already, or the shift never ended. */
interface Shift extends Times {
  subject: string;
  minutes: number;
}

/** The times that a change gives, by entry. Moving on ends one entry and begins the next. */
function timesIn({ operation, input, madeAt, id: changeId }: Change): [entryId: string, Times][] {
  const {
    id = changeId,
    at = madeAt,
    previousId,
    clockIn,
    clockOut,
  } = input as Partial<Record<string, string>>;
  if (operation === 'proposeTimes') return [[id, { clockIn, clockOut }]];
  if (operation !== 'clockIn' && operation !== 'clockOut') return [];
  const own: [string, Times] = [id, { [operation]: at }];
  return previousId ? [[previousId, { clockOut: at }], own] : [own];
}

/** The worked time in these changes, each clock-in joined to its clock-out. */
export function unsentShifts(changes: Change[]): Shift[] {
  const shifts = new Map<string, Shift>();
  for (const change of changes) {
    for (const [id, times] of timesIn(change)) {
      const { clockIn, clockOut, subject = change.subject } = { ...shifts.get(id), ...times };
      const minutes = clockIn && clockOut ? minutesBetween(clockIn, clockOut) : 0;
      shifts.set(id, { clockIn, clockOut, minutes, subject });
    }
  }
  return [...shifts.values()];
}
