import type { ReactNode } from 'react';
import { Button, confirm, toast } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { useWorkSteps } from './useWorkSteps';

/** Complete takes Start's place at once, and must not catch the second half of a double tap. */
const DOUBLE_TAP_MS = 500;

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
    await run();
    toast.done(outcome);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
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
