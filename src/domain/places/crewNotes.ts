import { addDays, dayOf } from '../calendar/days';
import { jobsDuring } from '../jobs/kind';
import type { Viewer } from '../records/operation';
import type { Where } from '../records/query';

/** The visits whose place's notes a cleaner has now: their own, from the day before to the end of the last day. */
export const visitsAtHand = ({ actor, business: { timeZone }, now }: Viewer): Where<'jobs'> => {
  const today = dayOf(now, timeZone);
  return {
    ...jobsDuring({ from: today, to: addDays(today, 1) }, timeZone),
    assigneeIds: { has: actor.id },
    status: { not: 'cancelled' },
  };
};
