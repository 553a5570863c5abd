import { toast } from '@/components/ui';
import { inChunks } from '@/domain/lists';
import { plural } from '@/domain/text/words';
import { type Action, useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useSession';
import { BATCH_VISITS, billingEndpoints } from '@contracts/billing';

/** Through the server, since the device may not hold visits this old. */
export function useDontBill(): Action<[jobIds: string[]]> {
  const { ask } = useWorkspace();
  return useAction(async (all: string[]) => {
    for (const jobIds of inChunks(all, BATCH_VISITS)) await ask(billingEndpoints.leaveUnbilled, { jobIds });
    toast.done(`${plural(all.length, 'visit')} will not be billed`);
  });
}
