import { useState } from 'react';
import { inCalls } from '@/domain/billing/proposals';
import { useWorkspace } from '@/hooks/useSession';
import { billingEndpoints, type Order, type Outcome } from '@contracts/billing';

export interface BatchRun {
  total: number;
  outcomes: Outcome[];
  /** Why it stopped early. What it had not reached is still unbilled. */
  problem?: string;
}

export const isRunning = ({ total, outcomes, problem }: BatchRun): boolean =>
  !problem && outcomes.length < total;

export function useBatchRun(): { run?: BatchRun; start(orders: Order[]): Promise<void>; clear(): void } {
  const { ask } = useWorkspace();
  const [run, setRun] = useState<BatchRun>();

  async function start(orders: Order[]): Promise<void> {
    let reached: BatchRun = { total: orders.length, outcomes: [] };
    setRun(reached);
    try {
      for (const invoices of inCalls(orders)) {
        const { outcomes } = await ask(billingEndpoints.batch, { invoices });
        reached = { ...reached, outcomes: [...reached.outcomes, ...outcomes] };
        setRun(reached);
      }
    } catch (error) {
      setRun({ ...reached, problem: (error as Error).message });
    }
  }

  return { run, start, clear: () => setRun(undefined) };
}
