import type { Member } from '@contracts/members';
import type { Instant } from '@contracts/stored';
import type { Context } from '../records/operation';
import { exists, find, insert, type Steps } from '../records/steps';
import { applyFirstWage } from '../time/entries';

/** Notes that the member's wage, if it differs from `previous`, is in force from now. */
export function* recordWage(
  { id, hourlyWageMinor = 0 }: Member,
  previous: number,
  context: Context,
): Steps<void> {
  if (hourlyWageMinor === previous) return;
  if (!(yield* exists('wageRates', { memberId: id }))) yield* applyFirstWage(id, hourlyWageMinor, context);
  yield* insert('wageRates', context.newId(), { memberId: id, startsAt: context.now, hourlyWageMinor });
}

/** The rate in force at an instant. A member's first wage also covers the time before it was set. */
export function* wageRateAt(memberId: string, at: Instant): Steps<number> {
  const rates = yield* find('wageRates', { memberId }, { order: { by: 'createdAt', descending: true } });
  return (rates.find(({ startsAt }) => startsAt <= at) ?? rates.at(-1))?.hourlyWageMinor ?? 0;
}
