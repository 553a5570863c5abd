import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { Job } from '@contracts/jobs';
import { useWorkSteps, type WorkStep } from './useWorkSteps';

/** Complete takes Start's place at once, and must not catch the second half of a double tap. */
const DOUBLE_TAP_MS = 500;

/** Start, Complete, and what goes with them on the clock. With `quiet`, none is the screen's main button. */
export function WorkButtons({ job, quiet }: { job: Job; quiet?: boolean }): ReactNode {
  const take = useAction((step: WorkStep) =>
    Promise.all([step.run(), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]),
  );
  return useWorkSteps(job).map((step, index) => (
    <Button
      key={index}
      kind={index > 0 ? 'plain' : quiet ? 'secondary' : 'primary'}
      label={step.label}
      icon={index > 0 ? undefined : step.icon}
      busy={take.busy}
      onPress={() => take.run(step)}
    />
  ));
}
