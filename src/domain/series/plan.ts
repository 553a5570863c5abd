/** Works out all that a change does before anything is written. Its preview and its confirmation both start here. */
import type { Job } from '@contracts/jobs';
import type { Series } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { addDays, dayOf, startOfDay } from '../calendar/days';
import { groupBy } from '../lists';
import type { Context } from '../records/operation';
import { find, insertMany, removeMany, type Steps, updateMany } from '../records/steps';
import { cycleDays } from './repeat';
import { horizonOf, isOff, slotsThrough, standingOf } from './slots';
import {
  isSettled,
  isSkipped,
  type NewVisit,
  newVisit,
  reviseVisit,
  type Revision,
  type VisitEdit,
} from './visits';

export interface Plan {
  /** Left out by a plan that only changes visits. */
  series?: [before: Series, after: Series];
  added: NewVisit[];
  edits: VisitEdit[];
  removed: Job[];
}

export function* departedIds(): Steps<string[]> {
  return (yield* find('members', { active: false })).map(({ id }) => id);
}

/** Nothing hangs on it, so it can leave the calendar instead of staying there as cancelled. */
const isBlank = (visit: Job): boolean =>
  !isSkipped(visit) && !visit.invoiceId && !visit.requestId && visit.attachmentKeys.length === 0;

function planOne(revision: Revision, visits: Job[], since: Day, departed: string[], context: Context): Plan {
  const { before, after, edited } = revision;
  const today = dayOf(context.now, after.timeZone);
  const horizon = horizonOf(after, context);
  const dayOfVisit = ({ start }: Job): Day => dayOf(start, before.timeZone);

  // A visit that a change pushes past the horizon keeps its slot, so slots are looked for further ahead.
  const unmoved = visits.filter(({ handSet }) => !handSet!.includes('start'));
  const margin =
    2 * Math.max(...[before, after, ...before.earlierRules].map((rule) => cycleDays(rule.repeat)));
  const reach = addDays([horizon, ...unmoved.map(dayOfVisit)].sort().pop()!, margin);
  const slots = slotsThrough(after, addDays(reach, margin));
  const [dueBefore, dueAfter] = [slotsThrough(before, reach), slots].map(
    (list) => new Map<Job['slot'], Day>(list.map(({ name, day }) => [name, day])),
  );

  const taken = new Set([...after.deletedSlots, ...visits.map(({ slot }) => slot)]);
  const empty = new Map(
    slots
      .filter(({ name, day }) => day >= since && day <= horizon && !taken.has(name))
      .map((s) => [s.day, s]),
  );
  const plan: Plan = { series: [before, after], added: [], edits: [], removed: [] };

  for (const visit of visits) {
    // From weekly to monthly every slot is new. A visit that lies on the day of one carries on in it.
    const redated = edited?.id === visit.id && edited.fields.includes('firstDate');
    const heir = dueAfter.has(visit.slot)
      ? undefined
      : empty.get(redated ? after.firstDate : dayOfVisit(visit));
    if (heir) empty.delete(heir.day);
    const slot = heir?.name ?? visit.slot;
    const due = { before: dueBefore.get(visit.slot), after: dueAfter.get(slot) };

    if (isSettled(visit)) plan.edits.push({ visit, fields: { slot } });
    else if (due.before && !due.after && isBlank(visit) && visit.id !== edited?.id) plan.removed.push(visit);
    else {
      const edit = reviseVisit(visit, due, revision, departed);
      plan.edits.push({ ...edit, fields: { ...edit.fields, slot } });
    }
  }

  plan.added = [...empty.values()]
    .filter(({ name, day }) => !isOff(after, day) && (day >= today || !dueBefore.has(name)))
    .map((slot) => newVisit(context.newId(), after, slot, departed));
  return plan;
}

export function* planRevisions(asked: Revision[], context: Context): Steps<Plan[]> {
  if (asked.length === 0) return [];
  const { timeZone } = context.business;
  const revisions = asked.map((revision) => ({
    ...revision,
    after: { ...revision.after, ...standingOf(revision.after, context) },
  }));
  const [since] = [dayOf(context.now, timeZone), ...asked.flatMap(({ from }) => from ?? [])].sort();
  const start = startOfDay(since, timeZone);

  const seriesId = { in: asked.map(({ before }) => before.id) };
  const comingSlots = revisions
    .flatMap(({ before, after }) => [before, after])
    .flatMap((series) => slotsThrough(series, horizonOf(series, context)))
    .flatMap(({ name, day }) => (day >= since ? name : []));
  const movedBack = yield* find('jobs', {
    seriesId,
    start: { lt: start },
    slot: { in: [...new Set(comingSlots)] },
  });
  const coming = yield* find('jobs', { seriesId, start: { gte: start } }, { order: { by: 'start' } });
  const visits = groupBy([...movedBack, ...coming], (visit) => visit.seriesId);

  const departed = yield* departedIds();
  return revisions.map((revision) =>
    planOne(revision, visits.get(revision.before.id) ?? [], since, departed, context),
  );
}

export function* carryOut(plans: Plan[]): Steps<void> {
  yield* updateMany(
    'series',
    plans.flatMap(({ series }) => (series ? [series] : [])),
  );
  // Unlike a deleted visit, one that its series takes back gives up its slot: a later rule may want it again.
  const freed = yield* updateMany(
    'jobs',
    plans.flatMap(({ removed }) => removed).map((visit) => [visit, { slot: null }]),
  );
  yield* removeMany('jobs', freed);
  yield* updateMany(
    'jobs',
    plans.flatMap(({ edits }) => edits).map(({ visit, fields }) => [visit, fields]),
  );
  yield* insertMany(
    'jobs',
    plans.flatMap(({ added }) => added),
  );
}
