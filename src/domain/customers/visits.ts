import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';

/**
 * Jobs in order of time, parted at this moment, with the nearest first on both sides. A weekly customer has
 * half a year of visits ahead, which would otherwise bury both the next one and the last.
 */
export const aroundNow = (jobs: Job[], now: Instant): { coming: Job[]; earlier: Job[] } => ({
  coming: jobs.filter(({ end }) => end > now),
  earlier: jobs.filter(({ end }) => end <= now).reverse(),
});
