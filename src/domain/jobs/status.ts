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

const UNDO: Partial<Record<JobStatus, JobStatus>> = { completed: 'in_progress', cancelled: 'scheduled' };

/** Still to be done. */
export const isOpen = ({ status }: Pick<Job, 'status'>): boolean => FORWARD[status].length > 0;

export const needsCleaner = (job: Job): boolean => isOpen(job) && job.assigneeIds.length === 0;

const inWords = (status: JobStatus): string => status.replace('_', ' ');

/**
 * The status that a job takes when someone asks for `wanted`, having last seen it as `seen`.
 * Cleaners work in pairs, so a Start that arrives after a partner's Complete changes nothing.
 */
export function nextStatus(job: Job, wanted: JobStatus, actor: Member, seen?: unknown): JobStatus {
  const manages = may(actor, 'jobs:manage');
  if (wanted === job.status) return wanted;
  if (wanted === 'cancelled' && !manages) throw adminsOnly();
  if (FORWARD[job.status].includes(wanted)) return wanted;

  const lateStart =
    job.status === 'completed' && wanted === 'in_progress' && (!manages || seen === 'scheduled');
  if (lateStart) return job.status;

  if (!manages || UNDO[job.status] !== wanted) {
    throw refusal(
      'wrong_status',
      `This job is ${inWords(job.status)}, so it cannot be marked ${inWords(wanted)}.`,
    );
  }
  if (job.invoiceId) throw refusal('already_invoiced', 'This job has been invoiced. Void the invoice first.');
  return wanted;
}
