import { fieldRefusal } from '@contracts/refusal';
import type { seriesEndpoints } from '@contracts/series';
import { addDays, clockTimeOf, instantAt, startOfDay } from '../calendar/days';
import { handSetAfter } from '../jobs/handSet';
import type { Occasion } from '../records/operation';
import { find, need, type Steps } from '../records/steps';
import { startingAt } from '../schedule/moves';
import type { Asked } from './edits';
import type { Plan } from './plan';

/** The same as moving or skipping each job by hand, so no later edit of a series undoes it. */
export function* planWholeDay(
  { day, moveTo, assigneeId }: Asked<typeof seriesEndpoints.wholeDay>,
  { business: { timeZone } }: Occasion,
): Steps<Plan[]> {
  if (moveTo === day) throw fieldRefusal('moveTo', 'Choose another day.');
  if (assigneeId) yield* need('members', assigneeId, 'assigneeId');
  const jobs = yield* find('jobs', {
    status: 'scheduled',
    start: { gte: startOfDay(day, timeZone), lt: startOfDay(addDays(day, 1), timeZone) },
    assigneeIds: { has: assigneeId },
  });
  const edits = jobs.map((visit) => {
    const fields = moveTo
      ? startingAt(visit, instantAt(moveTo, clockTimeOf(visit.start, timeZone), timeZone))
      : { status: 'cancelled' as const };
    return { visit, fields: { ...fields, handSet: handSetAfter(visit, fields) } };
  });
  return [{ edits, added: [], removed: [] }];
}
