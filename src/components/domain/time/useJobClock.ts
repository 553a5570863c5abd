import { runningBreak } from '@/domain/time/breaks';
import { useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import type { Job, JobStatus } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import type { TimeEntry } from '@contracts/time';
import type { Task } from './tasks';
import { useOpenEntry } from './useOpenEntry';

/** Each action rejects with a refusal that is fit to show, so run it through `useAction`. */
interface JobClock {
  running: TimeEntry | undefined;
  clockIn(task: Partial<Task>): Promise<void>;
  clockOut(): Promise<void>;
  startBreak(): Promise<void>;
  endBreak(): Promise<void>;
  /** Ends the running entry, if there is one, and begins the next at the same instant, as one change. */
  switchTo(task: Partial<Task>): Promise<void>;
  /** Puts the clock on the job, and marks the job started unless a partner has. */
  start(job: Job): Promise<void>;
  /** Completes the job. A clock that runs on it goes on as paid travel, or stops. */
  complete(job: Job, then: 'travel' | 'clockOut'): Promise<void>;
}

const deviceTime = (): Instant => new Date().toISOString();

/** The clock is always saved before the job's status, which can be refused without costing anyone a minute. */
export function useJobClock(): JobClock {
  const { change } = useWorkspace();
  const running = useOpenEntry();

  async function clockIn(task: Partial<Task>, previousId?: string): Promise<void> {
    await change('clockIn', { id: newId(), at: deviceTime(), previousId, ...task });
  }
  async function tap(action: 'clockOut' | 'startBreak' | 'endBreak'): Promise<void> {
    if (running) await change(action, { id: running.id, at: deviceTime() });
  }
  const switchTo = (task: Partial<Task>): Promise<void> => clockIn(task, running?.id);
  const mark = (job: Job, status: JobStatus): Promise<Job> =>
    change('updateJob', { id: job.id, status, was: { status: job.status } });

  return {
    running,
    clockIn,
    clockOut: () => tap('clockOut'),
    startBreak: () => tap('startBreak'),
    endBreak: () => tap('endBreak'),
    switchTo,
    async start(job) {
      if (running?.jobId !== job.id) await switchTo({ jobId: job.id });
      else if (runningBreak(running)) await tap('endBreak');
      if (job.status === 'scheduled') await mark(job, 'in_progress');
    },
    async complete(job, then) {
      if (running?.jobId === job.id) await (then === 'travel' ? switchTo({ travel: true }) : tap('clockOut'));
      if (job.status !== 'completed') await mark(job, 'completed');
    },
  };
}
