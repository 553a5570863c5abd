import type { ReactNode } from 'react';
import { Button, confirm, toast } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { tasksLeft } from '@/domain/jobs/checklist';
import { plural } from '@/domain/text/words';
import { runningBreak } from '@/domain/time/breaks';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { outlastDoubleTap, useJustTapped } from '../time/doubleTap';
import { useForgottenClock } from '../time/useForgottenClock';
import { useOpenEntry } from '../time/useOpenEntry';
import { useWorkSteps } from './useWorkSteps';

/** Start, Complete, and what goes with them on the clock. With `quiet`, none is the screen's main button. */
export function WorkButtons({ job, quiet }: { job: Job; quiet?: boolean }): ReactNode {
  const format = useFormat();
  const day = dayOf(job.start, useBusiness().timeZone);
  const early = useToday() < day && job.status === 'scheduled';
  const left = tasksLeft(job);
  const running = useOpenEntry();
  const forgotten = useForgottenClock();
  const justTapped = useJustTapped();
  const movesClock = job.assigneeIds.includes(useWorkspace().memberId) || running?.jobId === job.id;
  // On a break, the main thing to do is to end it.
  const leads = !quiet && !(running && runningBreak(running));

  const startEarly = {
    title: 'Start this job early?',
    message: `It is scheduled for ${format.day(day)}.`,
    action: 'Start now',
  };
  const leaveTasks = {
    title: `${plural(left.length, 'task is', 'tasks are')} not ticked`,
    message: left.join('\n'),
    action: 'Complete anyway',
  };

  const take = useAction(async (run: () => Promise<unknown>, outcome: string, completes?: boolean) => {
    if (movesClock && forgotten && !(await forgotten.workedThrough())) return;
    const question = early ? startEarly : completes && left.length > 0 && leaveTasks;
    if (question && !(await confirm({ ...question, harmless: true }))) return;
    await outlastDoubleTap(run().then(() => toast.done(outcome)));
  });

  return useWorkSteps(job).map(([label, icon, run, outcome, completes], index) => (
    <Button
      key={index}
      kind={index > 0 ? 'plain' : leads ? 'primary' : 'secondary'}
      label={label}
      icon={index > 0 ? undefined : icon}
      busy={take.busy || (justTapped && !quiet)}
      onPress={() => take.run(run, outcome, completes)}
    />
  ));
}
