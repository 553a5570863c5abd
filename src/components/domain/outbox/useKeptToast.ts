import { useEffect } from 'react';
import { toast } from '@/components/ui';
import { useWorkspace } from '@/hooks/useSession';
import { operationOf } from '@/stores/outbox';

/** Says so when work arrives, but goes to the admin instead of where it was meant to. */
export function useKeptToast(): void {
  const { outbox } = useWorkspace();
  useEffect(
    () =>
      outbox.subscribe(({ kept }, before) => {
        if (!kept || kept === before.kept) return;
        const sequel = operationOf(kept).clock ? ' Your time is kept for your admin to settle.' : '';
        toast.failed(kept.refused?.message + sequel);
      }),
    [outbox],
  );
}
