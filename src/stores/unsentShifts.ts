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

function timesIn({ operation, input, madeAt }: Change): Times | undefined {
  if (operation === 'clockIn' || operation === 'clockOut') return { [operation]: input.at ?? madeAt };
  if (operation === 'proposeTimes') return { clockIn: input.clockIn, clockOut: input.clockOut } as Times;
}

/** The worked time in these changes, each clock-in joined to its clock-out. */
export function unsentShifts(changes: Change[]): Shift[] {
  const shifts = new Map<string, Shift>();
  for (const change of changes.filter(timesIn)) {
    const id = change.input.id ?? change.id;
    const { clockIn, clockOut } = { ...shifts.get(id), ...timesIn(change) };
    const minutes = clockIn && clockOut ? minutesBetween(clockIn, clockOut) : 0;
    shifts.set(id, { clockIn, clockOut, minutes, subject: change.subject });
  }
  return [...shifts.values()];
}
