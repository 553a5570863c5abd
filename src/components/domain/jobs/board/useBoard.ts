import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import type { Loading } from '@/components/ui';
import { type DayRange, weekOf } from '@/domain/calendar/days';
import { nextToStart } from '@/domain/jobs/agenda';
import {
  boardDates,
  EVERYONE,
  isAssignedTo,
  jobsByStatus,
  jobSearchText,
  UNASSIGNED,
} from '@/domain/jobs/board';
import { needsCleaner } from '@/domain/jobs/status';
import { plural } from '@/domain/text/words';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useSearch } from '@/hooks/useSearch';
import { useBusiness } from '@/hooks/useSession';
import * as field from '@contracts/fields';
import { type Job, type JobStatus, jobStatusSchema } from '@contracts/jobs';

/** `from` and `to` count before `day`, which stands for its week. */
type Filters = Partial<Record<'status' | 'assignee' | 'day' | 'from' | 'to', string>>;

export interface Board {
  dates: DayRange;
  /** Today is one of the dates. */
  current: boolean;
  assignee: string;
  status?: JobStatus;
  search: string;
  /** Those that pass every filter but the status. */
  jobs: Job[];
  byStatus: Record<JobStatus, Job[]>;
  next?: Job;
  /** How many of the dates' jobs have nobody assigned. */
  unassigned: number;
  summary?: string;
  loading: Loading;
  filter(filters: Filters): void;
  setSearch(text: string): void;
  showThisWeek(): void;
  addJob(): void;
}

/** The filters live in the address, so that other screens can link to them and a reload keeps them. */
export function useBoard(): Board {
  const params = useLocalSearchParams<Filters>();
  const today = useToday();
  const { weekStartsOn, timeZone } = useBusiness();
  const dates =
    boardDates.safeParse(params).data ?? weekOf(field.day.safeParse(params.day).data ?? today, weekStartsOn);
  const current = dates.from <= today && today <= dates.to;
  const assignee = params.assignee ?? EVERYONE;

  const { records, ...loading } = useList('jobs', dates);
  const customers = useTable('customers');
  const [search, setSearch] = useState('');
  const textOf = useCallback((job: Job) => jobSearchText(job, customers.get(job.customerId)), [customers]);
  const found = useSearch(records, textOf, search);
  const jobs = useMemo(() => found.filter((job) => isAssignedTo(job, assignee)), [found, assignee]);
  const byStatus = useMemo(() => jobsByStatus(jobs), [jobs]);

  const lacking = records.filter(needsCleaner).length;
  const counts = [
    plural(records.length, 'job'),
    lacking > 0 && `${plural(lacking, 'needs', 'need')} a cleaner`,
  ];

  return {
    dates,
    current,
    assignee,
    status: jobStatusSchema.safeParse(params.status).data,
    search,
    jobs,
    byStatus,
    next: nextToStart(jobs, today, timeZone),
    unassigned: records.filter((job) => isAssignedTo(job, UNASSIGNED)).length,
    summary: loading.state === 'ready' ? counts.filter(Boolean).join(' · ') : undefined,
    loading,
    filter: (filters) => router.setParams(filters),
    setSearch,
    showThisWeek: () => router.setParams({ day: undefined, from: undefined, to: undefined }),
    addJob() {
      setSearch('');
      router.push({
        pathname: '/jobs/new',
        params: { back: 'board', day: current ? undefined : dates.from, assigneeId: params.assignee },
      });
    },
  };
}
