import { useEffect } from 'react';
import { toast } from '@/components/ui';
import { useWorkspace } from '@/hooks/useSession';
import { operationOf } from '@/stores/outbox';

const TIME_KEPT = 'Your time clashes with what the office has, so it is kept for your admin to settle.';

/** Says so when work arrives, but goes to the admin instead of where it was meant to. */
export function useKeptToast(): void {
  const { outbox } = useWorkspace();
  useEffect(
    () =>
      outbox.subscribe(({ kept }, before) => {
        if (!kept || kept === before.kept) return;
        toast.failed(operationOf(kept).clock ? TIME_KEPT : kept.refused!.message);
      }),
    [outbox],
  );
}
