import type { Job, JobStatus } from '@contracts/jobs';
import type { Member } from '@contracts/members';
import { refusal } from '@contracts/refusal';
import { adminsOnly, may } from '../access/roles';

const FORWARD: Record<JobStatus, JobStatus[]> = {
  scheduled: ['in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

/** Where an admin can take a job back to, after a mistaken Complete or Cancel. */
export const UNDO: Partial<Record<JobStatus, JobStatus>> = {
  completed: 'in_progress',
  cancelled: 'scheduled',
};

const SET_BY_CREW: JobStatus[] = ['in_progress', 'completed'];

/** Still to be done. */
export const isOpen = ({ status }: Pick<Job, 'status'>): boolean => FORWARD[status].length > 0;

export const needsCleaner = (job: Job): boolean => isOpen(job) && job.assigneeIds.length === 0;

export const whyNoUndo = ({ invoiceId }: Job): string | false =>
  Boolean(invoiceId) && 'This job has been invoiced. Void the invoice first.';

/**
 * The status that someone means by asking for `wanted`, having last seen the job as `seen`.
 * Cleaners work in pairs, so a Start that arrives after a partner's Complete changes nothing.
 */
export function meantStatus(job: Job, wanted: JobStatus, actor: Member, seen?: unknown): JobStatus {
  const manages = may(actor, 'jobs:manage');
  if (!manages && wanted !== job.status && !SET_BY_CREW.includes(wanted)) throw adminsOnly();
  const lateStart =
    job.status === 'completed' && wanted === 'in_progress' && (!manages || seen === 'scheduled');
  return lateStart ? job.status : wanted;
}

const inWords = (status: JobStatus): string => status.replace('_', ' ');

export function checkMove(job: Job, status: JobStatus): void {
  if (status === job.status || FORWARD[job.status].includes(status)) return;
  if (UNDO[job.status] !== status) {
    throw refusal(
      'wrong_status',
      `This job is ${inWords(job.status)}, so it cannot be marked ${inWords(status)}.`,
    );
  }
  const whyNot = whyNoUndo(job);
  if (whyNot) throw refusal('already_invoiced', whyNot);
}
