import type { ReactNode } from 'react';
import { Fact, Notice, Pill, RowCard, SaveFooter, Sheet, TextField, toast } from '@/components/ui';
import { useEditor } from '@/hooks/useEditor';
import { useTable } from '@/hooks/useRecords';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import type { Payment } from '@contracts/payments';
import { paymentStatus } from './paymentWords';

/** All that is known of a payment and, for a manual one, the way to reverse it. */
export function PaymentSheet({ payment, onClose }: { payment: Payment; onClose(): void }): ReactNode {
  const { id, method, amountMinor, receivedOn, recordedBy, refundedMinor, reversalReason } = payment;
  const { change } = useWorkspace();
  const { money, date } = useFormat();
  const members = useTable('members');
  const form = useEditor({
    initial: { reason: '' },
    save: ({ reason }) => change('reversePayment', { id, reason }),
    done() {
      toast.done('Payment reversed');
      onClose();
    },
    guarded: false,
  });
  const reversible = method === 'manual' && !reversalReason;
  const facts = {
    'Entered by': recordedBy && members.get(recordedBy)?.name,
    'Stripe reference': payment.providerRef,
    Refunded: refundedMinor > 0 && money(refundedMinor),
    Note: payment.note,
    'Reversed because': reversalReason,
  };

  return (
    <Sheet
      title={`Payment of ${money(amountMinor)}`}
      dirty={form.dirty}
      onClose={onClose}
      footer={reversible && <SaveFooter form={form} kind="destructive" label="Reverse payment" />}
    >
      <RowCard>
        <Fact label="Date received" value={date(receivedOn)}>
          <Pill {...paymentStatus(payment)} />
        </Fact>
        {Object.entries(facts).map(([label, value]) =>
          value ? <Fact key={label} label={label} value={value} /> : null,
        )}
      </RowCard>
      {method === 'online' && (
        <Notice
          tone="blue"
          title="Refunds and disputes are handled in Stripe"
          detail="They show here, and do not reopen the invoice."
        />
      )}
      {reversible && payment.spreadId && (
        <Notice
          tone="blue"
          title="Part of one payment for several invoices"
          detail="Reversing it reverses every part."
        />
      )}
      {reversible && (
        <TextField
          form={form}
          name="reason"
          label="Reason to reverse it"
          hint="For a mistake or a payment that bounced. The amount is then owed again."
        />
      )}
    </Sheet>
  );
}
