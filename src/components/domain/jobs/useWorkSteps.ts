import { confirm, type IconName, toast } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { isOpen } from '@/domain/jobs/status';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { useJobClock } from '../time/useJobClock';
import { useJobStatus } from './useJobStatus';
import { useMyJobsToday } from './useMyJobsToday';

export interface WorkStep {
  label: string;
  icon: IconName;
  run(): Promise<void>;
}

/**
 * What this member can do to take the job forward, the likeliest first. For its crew each step moves their
 * clock as well; an admin who is not on it changes the status alone.
 */
export function useWorkSteps(job: Job): WorkStep[] {
  const { memberId } = useWorkspace();
  const format = useFormat();
  const today = useToday();
  const day = dayOf(job.start, useBusiness().timeZone);
  const clock = useJobClock();
  const mark = useJobStatus(job);
  const clockedOnIt = clock.running?.jobId === job.id;
  const inCrew = job.assigneeIds.includes(memberId);
  const anotherToday = useMyJobsToday().some((other) => other.id !== job.id && isOpen(other));

  const step = (label: string, icon: IconName, work: () => Promise<unknown>, done: string): WorkStep => ({
    label,
    icon,
    run: () => work().then(() => toast.done(done)),
  });

  if (job.status === 'scheduled') {
    const label = inCrew && !clock.running ? 'Start job and clock in' : 'Start job';
    const start = step(
      label,
      'play-outline',
      () => (inCrew ? clock.start(job) : mark('in_progress')),
      'Job started',
    );
    const early = {
      title: 'Start this job early?',
      message: `It is scheduled for ${format.day(day)}. A started job cannot go back to Scheduled.`,
      action: 'Start now',
      cancel: 'Not yet',
      harmless: true,
    };
    async function run(): Promise<void> {
      if (day <= today || (await confirm(early))) await start.run();
    }
    return [{ ...start, run }];
  }

  if (!clockedOnIt) {
    if (job.status !== 'in_progress') return [];
    const join = step('Clock in to this job', 'stopwatch-outline', () => clock.start(job), 'Clocked in');
    const complete = step('Complete job', 'checkmark', () => mark('completed'), 'Job completed');
    return inCrew ? [join, complete] : [complete];
  }

  // A partner's Complete, or a cancellation, leaves this member's clock running.
  const [moveOn, stop] =
    job.status === 'in_progress'
      ? [
          step(
            'Complete and move on',
            'checkmark',
            () => clock.complete(job, 'travel'),
            'Job completed. Your travel is on the clock',
          ),
          step(
            'Complete and clock out',
            'checkmark',
            () => clock.complete(job, 'clockOut'),
            'Job completed. You are clocked out',
          ),
        ]
      : [
          step(
            'Move on to the next job',
            'arrow-forward',
            () => clock.switchTo({ travel: true }),
            'Your travel is on the clock',
          ),
          step('Clock out', 'stop-circle-outline', () => clock.clockOut(), 'Clocked out'),
        ];
  return anotherToday ? [moveOn, stop] : [stop];
}
