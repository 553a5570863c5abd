import { dayOf } from '../calendar/days';
import type { Context } from '../records/operation';
import { find, type Steps } from '../records/steps';
import { ending } from './edits';
import { carryOut, planRevisions } from './plan';

/** Makes the visits that have come within reach, follows a new time zone, and ends a deleted customer's series. */
export function* keepUp(ids: string[], context: Context): Steps<void> {
  const today = dayOf(context.now, context.business.timeZone);
  const series = yield* find('series', { id: { in: ids } });
  const customers = yield* find('customers', { id: { in: series.map(({ customerId }) => customerId) } });
  const revisions = series.map((before) =>
    customers.some(({ id }) => id === before.customerId) ? { before, after: before } : ending(before, today),
  );
  yield* carryOut(yield* planRevisions(revisions, context));
}
