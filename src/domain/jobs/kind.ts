import { LIMITS } from '@contracts/limits';
import { addDays, type DayRange, startOfDay } from '../calendar/days';
import { looseEnds } from '../dashboard/looseEnds';
import type { KindRules } from '../records/kindRules';
import type { Where } from '../records/query';

/** Jobs of which any part lies on those days. The longest that a job lasts bounds how far back to look. */
export const jobsDuring = ({ from, to }: Partial<DayRange>, timeZone: string): Where<'jobs'> => ({
  start: {
    gte: from && startOfDay(addDays(from, -LIMITS.jobDays - 1), timeZone),
    lt: to && startOfDay(addDays(to, 1), timeZone),
  },
  end: { gt: from && startOfDay(from, timeZone) },
});

export const jobRules: KindRules<'jobs'> = {
  order: { by: 'start' },
  filter: ({ from, to, assigneeId, ...fields }, { business }) => ({
    ...fields,
    ...jobsDuring({ from, to }, business.timeZone),
    assigneeIds: { has: assigneeId },
  }),
  workingSet: (days) => [jobsDuring(days, days.timeZone), { status: 'in_progress' }, ...looseEnds(days)],
  files: { keys: ({ attachmentKeys }) => attachmentKeys, photosOnly: true },
};
