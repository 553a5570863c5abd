import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  MoneyField,
  Notice,
  SaveFooter,
  Sheet,
  TextField,
  toast,
} from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import type { Invoice } from '@contracts/invoices';
import type { Payment } from '@contracts/payments';
import { sendNow } from '../invoices/sendNow';
import { paymentKinds } from './paymentWords';

export function MarkPaidSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }): ReactNode {
  const { id, status, balanceMinor } = invoice;
  const workspace = useWorkspace();
  const { money } = useFormat();
  const kinds = Object.entries(paymentKinds(useBusiness().country)).map(([value, label]) => ({
    value,
    label,
  }));
  const form = useEditor({
    initial: { amountMinor: balanceMinor, receivedOn: useToday(), kind: 'cash' as Payment['kind'], note: '' },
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
  const left = balanceMinor - useWatch({ control: form.control, name: 'amountMinor' });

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
      <MoneyField
        form={form}
        name="amountMinor"
        label="Amount"
        hint={left > 0 ? `${money(left)} will still be owed.` : 'Enter less for a part payment.'}
        selectTextOnFocus
      />
      <DateField form={form} name="receivedOn" label="Date received" />
      <ChoiceField form={form} name="kind" label="Paid by" options={kinds} />
      <TextField form={form} name="note" label="Note" aside="Optional" hint="Only admins see it." />
    </Sheet>
  );
}
