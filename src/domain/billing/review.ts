import type { Review } from '@contracts/billing';
import type { Day } from '@contracts/stored';
import { dayOf, monthOf } from '../calendar/days';
import type { Occasion } from '../records/operation';
import { find, type Steps, updateMany } from '../records/steps';
import { hoursOn, proposalsFor } from './proposals';
import { CHARGEABLE, unbilledVisits } from './unbilled';

const REVIEWABLE_VISITS = 5_000;

/** Years of work that was billed elsewhere are reviewed some whole months at a time, oldest first. */
function* lastDayToReview({ business }: Occasion): Steps<Day | undefined> {
  const oldest = yield* find('jobs', CHARGEABLE[0], { order: { by: 'start' }, limit: REVIEWABLE_VISITS });
  const last = oldest[REVIEWABLE_VISITS - 1];
  return last && monthOf(dayOf(last.start, business.timeZone)).to;
}

export function* reviewUnbilled(occasion: Occasion, wanted?: Day): Steps<Review> {
  const [to] = [wanted, yield* lastDayToReview(occasion)].sort();
  const { jobs, customers, waiting } = yield* unbilledVisits(occasion, to);
  const proposals = proposalsFor(jobs, { ...occasion, customers, hours: yield* hoursOn(jobs) });
  return { proposals, waiting, to: to ?? null };
}

export function* leaveUnbilled(jobIds: string[]): Steps<number> {
  const jobs = yield* find('jobs', { id: { in: jobIds }, invoiceId: null });
  yield* updateMany(
    'jobs',
    jobs.map((job) => [job, { unbillable: true }]),
  );
  return jobs.length;
}
