import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, DateField, MoneyField, TextField } from '@/components/ui';
import { owedOn } from '@/domain/payments/spread';
import type { Editor } from '@/hooks/useEditor';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Invoice } from '@contracts/invoices';
import type { Payment } from '@contracts/payments';
import { paymentKinds } from './paymentWords';
import { ShareLines } from './ShareLines';

export type ReceiptValues = Pick<Payment, 'amountMinor' | 'receivedOn' | 'kind' | 'note'>;

/** Money received for these invoices, which it pays in their order. */
export function ReceiptFields({
  form,
  invoices,
}: {
  form: Editor<ReceiptValues>;
  invoices: Invoice[];
}): ReactNode {
  const { money } = useFormat();
  const kinds = Object.entries(paymentKinds(useBusiness().country)).map(([value, label]) => ({
    value,
    label,
  }));
  const amountMinor = useWatch({ control: form.control, name: 'amountMinor' });
  const left = owedOn(invoices) - amountMinor;
  return (
    <>
      <MoneyField
        form={form}
        name="amountMinor"
        label="Amount"
        hint={left > 0 ? `${money(left)} will still be owed.` : 'Enter less for a part payment.'}
        selectTextOnFocus
      />
      {invoices.length > 1 && <ShareLines amountMinor={amountMinor} invoices={invoices} />}
      <DateField form={form} name="receivedOn" label="Date received" />
      <ChoiceField form={form} name="kind" label="Paid by" options={kinds} />
      <TextField form={form} name="note" label="Note" aside="Optional" hint="Only admins see it." />
    </>
  );
}
