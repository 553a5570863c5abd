/** Each change to series that an admin can preview. These only plan: they read, and write nothing. */
import type { Endpoint, InputOf } from '@contracts/endpoint';
import { fieldRefusal } from '@contracts/refusal';
import type { Series, seriesEndpoints, Terms } from '@contracts/series';
import type { Day } from '@contracts/stored';
import { addDays, type DayRange } from '../calendar/days';
import { linksOf } from '../jobs/links';
import { checkAssignees } from '../jobs/operations';
import type { Context } from '../records/operation';
import { exists, find, given, need, notFound, type Steps } from '../records/steps';
import { type Plan, planRevisions } from './plan';
import { checkNear, withoutEnd, withRule } from './rules';
import { isOver, pauseOn, slotOf } from './slots';
import { termsFrom, termsOn, withTerms } from './terms';
import { mainField, type Revision } from './visits';

type Endpoints = typeof seriesEndpoints;
export type Asked<E extends Endpoint> = Omit<InputOf<E>, 'preview' | 'seen'>;

export function* planEdit(
  { id, from, visitId, repeat, firstDate, ...input }: Asked<Endpoints['edit']>,
  context: Context,
): Steps<Plan[]> {
  const before = yield* need('series', id);
  const { id: customerId } = yield* need('customers', before.customerId);
  const visit = visitId ? yield* need('jobs', visitId, 'visitId') : undefined;
  if (visit && visit.seriesId !== id) throw notFound('jobs', 'visitId');
  checkNear('from', from, context);
  if (firstDate) checkNear('firstDate', firstDate, context);

  const fields = given(input);
  const current = termsOn(before, from);
  yield* checkAssignees(fields.assigneeIds?.filter((member) => !current.assigneeIds.includes(member)) ?? []);
  const links = Object.entries(yield* linksOf({ customerId, ...current, ...fields }));
  const terms = { ...fields, ...Object.fromEntries(links.filter(([link]) => mainField(link) in fields)) };

  const due = (visit && slotOf(before, visit, context)?.day) ?? from;
  const ruled = (repeat ?? firstDate) ? withRule(before, due, { repeat, firstDate }, context) : before;
  const [first] = [from, firstDate ?? from].sort();
  const revision = {
    before,
    after: withTerms(ruled, first, () => terms),
    from: [first, due].sort()[0],
    edited: visit && { id: visit.id, fields: Object.keys(given({ ...fields, firstDate })) },
  };
  return yield* planRevisions([revision], context);
}

/** Pauses that touch become one. */
function joined(pauses: DayRange[], added: DayRange): DayRange[] {
  const apart = pauses.filter(({ from, to }) => to < addDays(added.from, -1) || from > addDays(added.to, 1));
  const days = [added, ...pauses.filter((pause) => !apart.includes(pause))]
    .flatMap(({ from, to }) => [from, to])
    .sort();
  return [...apart, { from: days[0], to: days[days.length - 1] }].sort((a, b) => (a.from < b.from ? -1 : 1));
}

export function* planPause({ id, from, to }: Asked<Endpoints['pause']>, context: Context): Steps<Plan[]> {
  const before = yield* need('series', id);
  if (to < from) throw fieldRefusal('to', 'The last day is before the first.');
  const after = { ...before, pauses: joined(before.pauses, { from, to }) };
  return yield* planRevisions([{ before, after, from, clears: (day) => from <= day && day <= to }], context);
}

export function* planResume({ id, from }: Asked<Endpoints['resume']>, context: Context): Steps<Plan[]> {
  const before = yield* need('series', id);
  const lifted = pauseOn(before, from);
  if (!lifted) throw fieldRefusal('from', 'This series is not paused on that day.', 'wrong_status');
  const pauses = before.pauses
    .map((pause) => (pause === lifted ? { ...pause, to: addDays(from, -1) } : pause))
    .filter((pause) => pause.from <= pause.to);
  return yield* planRevisions([{ before, after: { ...before, pauses }, from }], context);
}

export function ending(before: Series, from: Day): Revision {
  const repeat = isOver(before, from)
    ? before.repeat
    : { ...withoutEnd(before.repeat), until: addDays(from, -1) };
  return { before, after: { ...before, repeat }, from, clears: (day) => day >= from };
}

export function* planEnd({ id, from }: Asked<Endpoints['end']>, context: Context): Steps<Plan[]> {
  return yield* planRevisions([ending(yield* need('series', id), from)], context);
}

/** Whether the member is on its crew on that day or later. */
export const worksOn = (series: Series, memberId: string, from: Day): boolean =>
  !isOver(series, from) && termsFrom(series, from).some(({ assigneeIds }) => assigneeIds.includes(memberId));

/** Here and below, `only` narrows the plan to one batch of series. */
export function* planHandOver(
  { memberId, toMemberId, from }: Asked<Endpoints['handOver']>,
  context: Context,
  only?: string[],
): Steps<Plan[]> {
  yield* need('members', memberId, 'memberId');
  if (!(yield* exists('members', { id: toMemberId, active: true }))) throw notFound('members', 'toMemberId');
  if (memberId === toMemberId) throw fieldRefusal('toMemberId', 'Choose someone else.');
  const swap = ({ assigneeIds }: Terms): Partial<Terms> => ({
    assigneeIds: [...new Set(assigneeIds.map((id) => (id === memberId ? toMemberId : id)))],
  });
  const running = [
    ...(yield* find('series', { id: { in: only }, lastDate: null })),
    ...(yield* find('series', { id: { in: only }, lastDate: { gte: from } })),
  ];
  const theirs = running.filter((one) => worksOn(one, memberId, from));
  return yield* planRevisions(
    theirs.map((before) => ({ before, after: withTerms(before, from, swap), from })),
    context,
  );
}

/** A higher price that is already planned for a later day stays. */
function withPrice(series: Series, from: Day, priceMinor: number): Series {
  const current = termsOn(series, from).priceMinor;
  return withTerms(series, from, (terms) =>
    terms.priceMinor > Math.max(current, priceMinor) ? {} : { priceMinor },
  );
}

/** Takes the new prices and not the rise, so that running it twice raises nothing twice. */
export function* planPrices(
  { from, prices }: Asked<Endpoints['setPrices']>,
  context: Context,
  only?: string[],
): Steps<Plan[]> {
  const priceOf = new Map(prices.map(({ seriesId, priceMinor }) => [seriesId, priceMinor]));
  const chosen = yield* find('series', { id: { in: only ?? [...priceOf.keys()] } });
  if (!only && chosen.length < priceOf.size) throw notFound('series', 'prices');
  return yield* planRevisions(
    chosen.map((before) => ({
      before,
      after: withPrice(before, from, priceOf.get(before.id)!),
      from,
    })),
    context,
  );
}
