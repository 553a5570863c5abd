import type { ReactNode } from 'react';
import { Button, confirm, toast } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { outlastDoubleTap } from '../time/doubleTap';
import { useWorkSteps } from './useWorkSteps';

/** Start, Complete, and what goes with them on the clock. With `quiet`, none is the screen's main button. */
export function WorkButtons({ job, quiet }: { job: Job; quiet?: boolean }): ReactNode {
  const format = useFormat();
  const day = dayOf(job.start, useBusiness().timeZone);
  const early = useToday() < day && job.status === 'scheduled';

  const take = useAction(async (run: () => Promise<unknown>, outcome: string) => {
    const question = {
      title: 'Start this job early?',
      message: `It is scheduled for ${format.day(day)}.`,
      action: 'Start now',
      cancel: 'Not yet',
      harmless: true,
    };
    if (early && !(await confirm(question))) return;
    await outlastDoubleTap(run().then(() => toast.done(outcome)));
  });

  return useWorkSteps(job).map(([label, icon, run, outcome], index) => (
    <Button
      key={index}
      kind={index > 0 ? 'plain' : quiet ? 'secondary' : 'primary'}
      label={label}
      icon={index > 0 ? undefined : icon}
      busy={take.busy}
      onPress={() => take.run(run, outcome)}
    />
  ));
}
