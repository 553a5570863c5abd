import type { Place } from '@contracts/places';
import { addDays, dayOf } from '../calendar/days';
import { jobsDuring } from '../jobs/kind';
import type { Tables } from '../records/memory';
import type { Viewer } from '../records/operation';
import { runQuery, type Where } from '../records/query';

/** The visits whose place's notes a cleaner has now: their own, from the day before to the end of the last day. */
export const visitsAtHand = ({ actor, business: { timeZone }, now }: Viewer): Where<'jobs'> => {
  const today = dayOf(now, timeZone);
  return {
    ...jobsDuring({ from: today, to: addDays(today, 1) }, timeZone),
    assigneeIds: { has: actor.id },
    status: { not: 'cancelled' },
  };
};

/** The places whose notes a cleaner's device holds without a visit that calls for them. */
export function expiredNotes({ jobs, places }: Tables, viewer: Viewer): Place[] {
  const visited = runQuery(jobs.values(), { where: visitsAtHand(viewer) }).map(({ placeId }) => placeId);
  return [...places.values()].filter(({ id, crewNotes }) => crewNotes && !visited.includes(id));
}
