import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { runningBreak } from '@/domain/time/breaks';
import { useAction } from '@/hooks/useAction';
import { outlastDoubleTap } from './doubleTap';
import { useJobClock } from './useJobClock';

/** A break that nobody ends costs pay, so it can be ended wherever the work is taken up again. */
export function EndBreakButton(): ReactNode {
  const { running, endBreak } = useJobClock();
  const { run, busy } = useAction(() => outlastDoubleTap(endBreak()));
  if (!busy && !(running && runningBreak(running))) return null;
  return <Button icon="play-circle-outline" label="End break" busy={busy} onPress={run} />;
}
