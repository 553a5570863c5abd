import type { IconName } from '@/components/ui';
import { isOpen } from '@/domain/jobs/status';
import { useMay, useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { useJobClock } from '../time/useJobClock';
import { useJobStatus } from './useJobStatus';
import { useMyJobsToday } from './useMyJobsToday';

type WorkStep = [
  label: string,
  icon: IconName,
  run: () => Promise<unknown>,
  outcome: string,
  completes?: boolean,
];

const TRAVELLING = 'Your travel is on the clock';

const completing = (label: string, run: () => Promise<unknown>, outcome: string): WorkStep => [
  label,
  'checkmark',
  run,
  outcome,
  true,
];

/**
 * What this member can do to take the job forward, the likeliest first. For its crew each step moves their
 * clock as well; an admin can also change the status alone.
 */
export function useWorkSteps(job: Job): WorkStep[] {
  const inCrew = job.assigneeIds.includes(useWorkspace().memberId);
  const manages = useMay('jobs:manage');
  const todays = useMyJobsToday();
  const anotherToday = todays.some((other) => other.id !== job.id && isOpen(other));
  const { running, start, complete, switchTo, clockOut } = useJobClock();
  const mark = useJobStatus(job);
  const steps: WorkStep[] = [];

  if (job.status === 'scheduled') {
    const withClock = running ? 'Start job' : 'Start job and clock in';
    const without = inCrew ? 'Start without the clock' : 'Start job';
    if (inCrew) steps.push([withClock, 'play-outline', () => start(job), 'Job started']);
    if (manages) steps.push([without, 'play-outline', () => mark('in_progress'), 'Job started']);
  } else if (running?.jobId !== job.id) {
    if (!isOpen(job)) return [];
    if (inCrew) steps.push(['Clock in to this job', 'stopwatch-outline', () => start(job), 'Clocked in']);
    steps.push(completing('Complete job', () => mark('completed'), 'Job completed'));
    // One that was left open on an earlier day is most likely finished.
    if (!todays.some(({ id }) => id === job.id)) steps.reverse();
  } else if (isOpen(job)) {
    if (anotherToday)
      steps.push(completing('Complete job and move on', () => complete(job, 'travel'), TRAVELLING));
    steps.push(completing('Complete job and clock out', () => complete(job, 'clockOut'), 'Clocked out'));
  } else {
    // A partner's Complete, or a cancellation, has left this member's clock running.
    if (anotherToday) steps.push(['Move on', 'arrow-forward', () => switchTo({ travel: true }), TRAVELLING]);
    steps.push(['Clock out', 'stop-circle-outline', () => clockOut(), 'Clocked out']);
  }
  return steps;
}
