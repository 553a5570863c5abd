import type { ReactNode } from 'react';
import { FormSheet, MoneyField } from '@/components/ui';
import { patchBetween } from '@/domain/records/patch';
import { useEditor } from '@/hooks/useEditor';
import { useWorkspace } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';

export function FeeSheet({ job, onClose }: { job: Job; onClose(): void }): ReactNode {
  const { change } = useWorkspace();
  const form = useEditor({
    initial: { cancellationFeeMinor: job.cancellationFeeMinor || null },
    guarded: false,
    save: ({ cancellationFeeMinor: fee }) =>
      change('updateJob', { id: job.id, ...patchBetween(job, { cancellationFeeMinor: fee ?? 0 }) }),
    done: onClose,
  });
  return (
    <FormSheet form={form} title="Cancellation fee" label="Save fee" onClose={onClose}>
      <MoneyField
        form={form}
        name="cancellationFeeMinor"
        label="Fee"
        hint="Billed in place of the price. Leave it empty for no fee."
        autoFocus
      />
    </FormSheet>
  );
}
