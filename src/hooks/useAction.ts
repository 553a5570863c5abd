import { useRef, useState } from 'react';
import { toast } from '@/components/ui/toast';

export interface Action<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  busy: boolean;
}

/** What a button does outside a form. A second tap is ignored while it runs, and a failure is shown as a toast. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      toast.failed((error as Error).message);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, busy };
}
