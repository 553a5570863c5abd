/** A plan as the admin is shown it. */
import equal from 'fast-deep-equal';
import type { Job } from '@contracts/jobs';
import type { Effect, Preview, VisitChange } from '@contracts/series';
import { dayOf } from '../calendar/days';
import { awayDuring } from '../crew/absences';
import { jobsDuring } from '../jobs/kind';
import { overlapsOf } from '../jobs/overlaps';
import type { Occasion } from '../records/operation';
import { find, type Steps } from '../records/steps';
import type { Plan } from './plan';
import { pick } from './terms';
import { HANDED_ON, mainField, type VisitEdit } from './visits';

const MOST_LISTED = 200;
const SHOWN = ['start', 'end', ...HANDED_ON] as const;
const BOOKING = ['start', 'end', 'priceMinor', 'assigneeIds'] as const;

interface Outcome extends Pick<VisitChange, 'effect' | 'changed' | 'kept'> {
  was: Job;
  visit: Job;
}

const mainFields = (names: readonly string[]): string[] => [...new Set(names.map(mainField))];

const whole = (visit: Job, effect: Effect): Outcome => ({ was: visit, visit, effect, changed: [], kept: [] });

function outcomeOf({ visit: was, fields, kept = [] }: VisitEdit): Outcome | [] {
  const visit = { ...was, ...fields };
  if (visit.status === 'cancelled') return was.status === 'cancelled' ? [] : whole(was, 'cancelled');
  if (was.status === 'cancelled') return whole(visit, 'restored');
  const changed = mainFields(SHOWN.filter((name) => !equal(was[name], visit[name])));
  if (changed.length + kept.length === 0) return [];
  const effect = changed.includes('start') ? 'moved' : changed.length > 0 ? 'changed' : 'kept';
  return { was, visit, effect, changed, kept: mainFields(kept) };
}

const outcomesOf = ({ added, edits, removed }: Plan): Outcome[] => [
  ...added.map((visit) => whole(visit as Job, 'added')),
  ...removed.flatMap((visit) => (visit.status === 'cancelled' ? [] : whole(visit, 'removed'))),
  ...edits.flatMap(outcomeOf),
];

const isGone = ({ effect }: Outcome): boolean => effect === 'cancelled' || effect === 'removed';

/** Those who were not working on it at that time before. */
function newlyBooked({ was, visit, effect }: Outcome): string[] {
  const sameTime =
    effect !== 'added' && effect !== 'restored' && was.start === visit.start && was.end === visit.end;
  return visit.assigneeIds.filter((id) => !sameTime || !was.assigneeIds.includes(id));
}

/** The ids of the visits for which the plan books someone who is busy or away. `outcomes` are in order of time. */
function* clashesOf(outcomes: Outcome[], timeZone: string): Steps<Record<'overlaps' | 'away', Set<string>>> {
  const clashes = { overlaps: new Set<string>(), away: new Set<string>() };
  const planned = new Set(outcomes.map(({ visit }) => visit.id));
  for (const memberId of new Set(outcomes.flatMap(newlyBooked))) {
    const theirs = outcomes.filter(
      (outcome) => !isGone(outcome) && outcome.visit.assigneeIds.includes(memberId),
    );
    const from = dayOf(theirs[0].visit.start, timeZone);
    const to = dayOf(theirs[theirs.length - 1].visit.end, timeZone);
    const others = yield* find('jobs', {
      ...jobsDuring({ from, to }, timeZone),
      assigneeIds: { has: memberId },
    });
    const diary = [...others.filter(({ id }) => !planned.has(id)), ...theirs.map(({ visit }) => visit)];
    const absences = yield* find('absences', { memberId, to: { gte: from } });
    for (const { visit } of theirs.filter((outcome) => newlyBooked(outcome).includes(memberId))) {
      if (overlapsOf({ ...visit, assigneeIds: [memberId] }, diary).length > 0) clashes.overlaps.add(visit.id);
      if (awayDuring(visit, absences, timeZone).length > 0) clashes.away.add(visit.id);
    }
  }
  return clashes;
}

const orderOf = ({ visit }: Outcome): string => `${visit.start} ${visit.seriesId ?? visit.id} ${visit.slot}`;

/** `digest` shortens a text to a fingerprint. */
export function* previewOf(
  plans: Plan[],
  { business }: Occasion,
  digest: (text: string) => string,
): Steps<Preview> {
  const outcomes = plans.flatMap(outcomesOf).sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
  const { overlaps, away } = yield* clashesOf(outcomes, business.timeZone);
  const visits = outcomes.map(({ was, visit, ...change }) => ({
    ...pick(visit, ['customerId', ...BOOKING]),
    ...change,
    was: pick(was, BOOKING),
    overlaps: overlaps.has(visit.id),
    away: away.has(visit.id),
  }));
  const counts: Preview['counts'] = {};
  for (const { effect } of visits) counts[effect] = (counts[effect] ?? 0) + 1;
  return {
    counts,
    overlaps: overlaps.size,
    away: away.size,
    visits: visits.slice(0, MOST_LISTED),
    fingerprint: digest(JSON.stringify(visits)),
  };
}
