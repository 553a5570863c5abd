import type { ReactNode } from 'react';
import { Notice, SaveFooter, Sheet, toast } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import type { Invoice } from '@contracts/invoices';
import { sendNow } from '../invoices/sendNow';
import { ReceiptFields, type ReceiptValues } from './ReceiptFields';

export function MarkPaidSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }): ReactNode {
  const { id, status, balanceMinor } = invoice;
  const workspace = useWorkspace();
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
      if (status === 'draft') await sendNow(workspace, id, 'send');
      return workspace.change('recordPayment', { id, paymentId: newId(), ...values });
    },
    done({ amountMinor }) {
      toast.done(`${money(amountMinor)} recorded`);
      onClose();
    },
    guarded: false,
  });

  return (
    <Sheet
      title="Mark paid"
      dirty={form.dirty}
      onClose={onClose}
      footer={<SaveFooter form={form} label="Record payment" />}
    >
      {status === 'draft' && (
        <Notice
          tone="blue"
          title="The draft is issued with today’s date"
          detail="Nothing goes to the customer."
        />
      )}
      <ReceiptFields form={form} invoices={[invoice]} />
    </Sheet>
  );
}
