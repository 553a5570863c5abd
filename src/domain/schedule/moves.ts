/** What dragging a job makes of it. A move never changes how long it lasts. */
import type { Job } from '@contracts/jobs';
import type { Day, Instant } from '@contracts/stored';
import { addDays, addMs, clockTimeOf, dayOf, daysBetween, instantAt, MINUTE_MS } from '../calendar/days';
import type { Span } from './periods';

export const STEP_MINUTES = 15;
const STEP_MS = STEP_MINUTES * MINUTE_MS;

/** When a job is done, and by whom. */
export type Slot = Pick<Job, 'start' | 'end' | 'assigneeIds'>;

export const slotOf = ({ start, end, assigneeIds }: Slot): Slot => ({ start, end, assigneeIds });

/** Once work has begun its times are a record, which a slip of the hand must not change. */
export const isMovable = ({ status }: Job): boolean => status === 'scheduled';

export const startingAt = (job: Slot, start: Instant): Slot => ({
  start,
  end: addMs(start, Date.parse(job.end) - Date.parse(job.start)),
  assigneeIds: job.assigneeIds,
});

/** In the day view: the start snaps to the quarter hour, and the job stays on the day. */
export function slidBy(job: Slot, minutes: number, day: Span): Slot {
  if (Math.abs(minutes) < STEP_MINUTES / 2) return slotOf(job);
  const start = Date.parse(job.start);
  // One that began the night before may go back until only its end is left.
  const stepsBefore = job.start < day.start ? Math.ceil((Date.parse(job.end) - start) / STEP_MS) - 1 : 0;
  const earliest = Date.parse(day.start) - stepsBefore * STEP_MS;
  const latest = Date.parse(day.end) - STEP_MS;
  const wanted = Math.round((start + minutes * MINUTE_MS) / STEP_MS) * STEP_MS;
  return startingAt(job, new Date(Math.min(latest, Math.max(earliest, wanted))).toISOString());
}

/** A place in the crew's week. The Unassigned row has no member. */
export interface Cell {
  day: Day;
  memberId: string | null;
}

/** Only the cleaner from whose row a job is taken comes off it: partners stay, unless it goes to Unassigned. */
function crewAfter(crew: string[], from: Cell['memberId'], to: Cell['memberId']): string[] {
  if (!to) return [];
  return from ? [...new Set(crew.map((id) => (id === from ? to : id)))] : [to];
}

/** In the crew's week: the job keeps its time on the wall, even if the clocks change in between. */
export function carried(job: Slot, from: Cell, to: Cell, timeZone: string): Slot {
  const day = addDays(dayOf(job.start, timeZone), daysBetween(from.day, to.day));
  const start = from.day === to.day ? job.start : instantAt(day, clockTimeOf(job.start, timeZone), timeZone);
  return { ...startingAt(job, start), assigneeIds: crewAfter(job.assigneeIds, from.memberId, to.memberId) };
}
