import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { useForgottenClock } from './useForgottenClock';

export function ForgottenClockNotice(): ReactNode {
  const forgotten = useForgottenClock();
  if (!forgotten) return null;
  return (
    <Notice tone="amber" title="Forgot to clock out?" detail={forgotten.since}>
      <Button kind="secondary" label="Say when you finished" onPress={forgotten.correct} className="grow" />
    </Notice>
  );
}
