import type { ReactNode } from 'react';
import { ChoiceField, FormSheet, MoneyField, TextField, toast } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { type CashReport, cashReportSchema } from '@contracts/billing';
import type { Job } from '@contracts/jobs';
import { paymentKinds } from '../payments/paymentWords';

export function ReportCashSheet({ job, onClose }: { job: Job; onClose(): void }): ReactNode {
  const { change } = useWorkspace();
  const kinds = paymentKinds(useBusiness().country);
  const receivedOn = useToday();
  const form = useEditor({
    initial: { amountMinor: NaN, kind: 'cash' as CashReport['kind'], note: '' },
    save: (values) =>
      change('reportCash', { id: newId(), jobId: job.id, customerId: job.customerId, receivedOn, ...values }),
    done() {
      toast.done('Money reported');
      onClose();
    },
    guarded: false,
  });
  return (
    <FormSheet form={form} title="Money left here" label="Tell the office" onClose={onClose}>
      <MoneyField
        form={form}
        name="amountMinor"
        label="Amount"
        hint={job.assigneeIds.length > 1 ? 'Only the one who takes it along reports it.' : undefined}
      />
      <ChoiceField
        form={form}
        name="kind"
        label="Left as"
        options={cashReportSchema.shape.kind.options.map((value) => ({ value, label: kinds[value] }))}
      />
      <TextField form={form} name="note" label="Note" aside="Optional" />
    </FormSheet>
  );
}
