import type { Job } from '@contracts/jobs';
import type { Place } from '@contracts/places';
import { find, type Steps, updateMany } from '../records/steps';
import { sameAddress } from './addresses';

type Whereabouts = Pick<Job, 'placeId' | 'address'>;

/** Changes where a customer's jobs and series take place. Completed jobs stay as they were. */
export function* relocateWork(
  customerId: string,
  concerned: (work: Whereabouts) => boolean,
  fields: Partial<Whereabouts>,
): Steps<void> {
  const jobs = yield* find('jobs', { customerId, status: { not: 'completed' } });
  yield* updateMany(
    'jobs',
    jobs.filter(concerned).map((job) => [job, fields]),
  );
  const series = yield* find('series', { customerId });
  yield* updateMany(
    'series',
    series.filter(concerned).map((one) => [one, fields]),
  );
}

/** Work that was booked at an address before that became this place's gets its notes from now on. */
export const adoptWork = ({ id, customerId, address }: Place): Steps<void> =>
  relocateWork(customerId, (work) => !work.placeId && sameAddress(work.address, address), { placeId: id });
