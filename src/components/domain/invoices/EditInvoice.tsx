import type { ReactNode } from 'react';
import { Button, Notice, Screen, toast } from '@/components/ui';
import { editRefusal } from '@/domain/invoices/status';
import { goBack } from '@/utils/goBack';
import type { Invoice } from '@contracts/invoices';
import { InvoiceFields, LiveTotals } from './InvoiceFields';
import { useInvoiceForm, valuesOf } from './useInvoiceForm';

export function EditInvoice({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, number, parties } = invoice;
  const form = useInvoiceForm(valuesOf(invoice), invoice);

  async function save(): Promise<void> {
    if (!(await form.saved())) return;
    toast.done('Invoice saved');
    goBack(`/invoices/${id}`);
  }

  return (
    <Screen
      title={`Edit ${number ?? 'invoice'}`}
      back={`/invoices/${id}`}
      footer={
        <>
          <LiveTotals form={form} />
          <Button
            label="Save changes"
            busy={form.busy}
            whyNot={editRefusal(invoice)?.message}
            onPress={save}
          />
        </>
      }
    >
      {parties && (
        <Notice
          tone="blue"
          title={`Sent to ${parties.to.name}`}
          detail="Their link shows your changes as soon as you save."
        />
      )}
      <InvoiceFields form={form} invoice={invoice} />
    </Screen>
  );
}
