import type { Job } from '@contracts/jobs';
import type { Member } from '@contracts/members';
import { minutesFrom, type Span } from './periods';

export interface CrewRow {
  member: Member;
  jobs: Job[];
  /** Of work that is not cancelled and lies within the week. */
  bookedMinutes: number;
}

const minutesWithin = (week: Span, { start, end }: Job): number =>
  minutesFrom(start > week.start ? start : week.start, end < week.end ? end : week.end);

/** A row for each cleaner, then for each admin. Someone who was removed keeps theirs while it holds a job. */
export function crewRows(week: Span, weeksJobs: Job[], members: Member[]): CrewRow[] {
  return members
    .map((member) => {
      const jobs = weeksJobs.filter(({ assigneeIds }) => assigneeIds.includes(member.id));
      const minutes = jobs
        .filter(({ status }) => status !== 'cancelled')
        .reduce((sum, job) => sum + minutesWithin(week, job), 0);
      return { member, jobs, bookedMinutes: Math.round(minutes) };
    })
    .filter(({ member, jobs }) => member.active || jobs.length > 0)
    .sort((a, b) => Number(a.member.role === 'admin') - Number(b.member.role === 'admin'));
}
