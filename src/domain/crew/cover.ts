/** Who could take over the visits of someone who is away, and who should. */
import type { Absence, PastVisits } from '@contracts/crew';
import type { Job } from '@contracts/jobs';
import type { Member } from '@contracts/members';
import { dayOf } from '../calendar/days';
import { sum } from '../money/amounts';
import { jobsIn, minutesFrom, spanOf } from '../schedule/periods';
import { awayDuring } from './absences';

/** Partners stay on the visit. */
export const crewWithStandIn = ({ assigneeIds }: Job, awayId: string, standInId: string | null): string[] => [
  ...new Set(assigneeIds.flatMap((id) => (id === awayId ? (standInId ?? []) : id))),
];

export interface Candidate {
  member: Member;
  /** How many of this customer's visits they have completed. */
  pastVisits: number;
  away: boolean;
  /** A job that they have at the same time. */
  busyWith?: Job;
  /** On the visit's day. */
  bookedMinutes: number;
}

export interface Gap {
  job: Job;
  /** Everyone who is not on the visit already, best first, free or not. */
  candidates: Candidate[];
}

interface Scene {
  team: Member[];
  /** Everyone's, on the days of the visits. */
  jobs: Job[];
  absences: Absence[];
  pastVisits: PastVisits[];
  timeZone: string;
}

/** What a device can tell from the jobs that it holds. */
export const pastVisitsIn = (jobs: Job[]): PastVisits[] =>
  jobs
    .filter(({ status }) => status === 'completed')
    .flatMap(({ customerId, assigneeIds }) =>
      assigneeIds.map((memberId) => ({ customerId, memberId, count: 1 })),
    );

const isAdmin = ({ member }: Candidate): number => Number(member.role === 'admin');

/** Those who know the customer best, then cleaners before the office, then whoever has the lightest day. */
const bestFirst = (a: Candidate, b: Candidate): number =>
  b.pastVisits - a.pastVisits || isAdmin(a) - isAdmin(b) || a.bookedMinutes - b.bookedMinutes;

export function gapsIn(visits: Job[], { team, jobs, absences, pastVisits, timeZone }: Scene): Gap[] {
  const counts: Record<string, number> = {};
  for (const { customerId, memberId, count } of pastVisits) {
    counts[customerId + memberId] = (counts[customerId + memberId] ?? 0) + count;
  }
  const booked = jobs.filter(({ status }) => status !== 'cancelled');

  return visits.map((job) => {
    const days = { from: dayOf(job.start, timeZone), to: dayOf(job.end, timeZone) };
    const thatDay = jobsIn(spanOf(days, timeZone), booked);
    const away = awayDuring(job, absences, timeZone);
    const candidates = team
      .filter(({ id }) => !job.assigneeIds.includes(id))
      .map((member) => {
        const theirs = thatDay.filter(({ assigneeIds }) => assigneeIds.includes(member.id));
        return {
          member,
          pastVisits: counts[job.customerId + member.id] ?? 0,
          away: away.some(({ memberId }) => memberId === member.id),
          busyWith: jobsIn(job, theirs)[0],
          bookedMinutes: sum(theirs.map(({ start, end }) => minutesFrom(start, end))),
        };
      });
    return { job, candidates: candidates.sort(bestFirst) };
  });
}

export const isFree = ({ away, busyWith }: Candidate): boolean => !away && !busyWith;

export interface Cover extends Gap {
  /** Null where the admin wants nobody, and missing where nobody is free. */
  standIn?: Candidate | null;
}

/** A stand-in's id, or null for nobody, by job id. */
export type Choices = Record<string, string | null>;

/**
 * Keeps the admin's choices, and suggests the best free candidate for every other visit. A visit
 * that someone is given makes them busy for those that it overlaps.
 */
export function planCover(gaps: Gap[], chosen: Choices): Cover[] {
  const picks = new Map<Job, string | null>();
  const given: Record<string, Job[]> = {};
  const asPlanned = (candidate: Candidate, job: Job): Candidate => ({
    ...candidate,
    busyWith:
      candidate.busyWith ?? jobsIn(job, given[candidate.member.id] ?? []).find((other) => other !== job),
  });

  function give(suits: (candidate: Candidate, job: Job) => boolean): void {
    for (const { job, candidates } of gaps.filter((gap) => !picks.has(gap.job))) {
      const member = candidates.find((candidate) => suits(asPlanned(candidate, job), job))?.member;
      if (!member) continue;
      picks.set(job, member.id);
      (given[member.id] ??= []).push(job);
    }
  }

  for (const { job } of gaps) if (chosen[job.id] === null) picks.set(job, null);
  give(({ member }, job) => member.id === chosen[job.id]);
  // Otherwise someone could be spent on a stranger's visit that overlaps one for a customer they know.
  give((candidate) => isFree(candidate) && candidate.pastVisits > 0);
  give(isFree);

  return gaps.map(({ job, candidates: unplanned }) => {
    const candidates = unplanned.map((candidate) => asPlanned(candidate, job));
    const pick = picks.get(job);
    return {
      job,
      candidates,
      standIn: pick === null ? null : candidates.find(({ member }) => member.id === pick),
    };
  });
}

/** What a confirmation sends. A visit for which nobody is free stays as it is. */
export const decided = (plan: Cover[]): { jobId: string; standInId: string | null }[] =>
  plan
    .filter(({ standIn }) => standIn !== undefined)
    .map(({ job, standIn }) => ({ jobId: job.id, standInId: standIn?.member.id ?? null }));
