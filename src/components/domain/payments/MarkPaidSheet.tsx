import type { ReactNode } from 'react';
import { FormSheet, Notice, toast } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { type Invoice, invoiceEndpoints } from '@contracts/invoices';
import { ReceiptFields, type ReceiptValues } from './ReceiptFields';

export function MarkPaidSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }): ReactNode {
  const { id, status, balanceMinor } = invoice;
  const { ask, change } = useWorkspace();
  const { money } = useFormat();
  const initial: ReceiptValues = {
    amountMinor: balanceMinor,
    receivedOn: useToday(),
    kind: 'cash',
    note: '',
  };
  const form = useEditor({
    initial,
    async save(values) {
      if (status === 'draft') await ask(invoiceEndpoints.send, { id });
      return change('recordPayment', { id, paymentId: newId(), ...values });
    },
    done({ amountMinor }) {
      toast.done(`${money(amountMinor)} recorded`);
      onClose();
    },
    guarded: false,
  });

  return (
    <FormSheet form={form} title="Mark paid" label="Record payment" onClose={onClose}>
      {status === 'draft' && (
        <Notice
          tone="blue"
          title="The draft is issued with today’s date"
          detail="Nothing goes to the customer."
        />
      )}
      <ReceiptFields form={form} invoices={[invoice]} />
    </FormSheet>
  );
}
