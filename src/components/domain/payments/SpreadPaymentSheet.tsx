import type { ReactNode } from 'react';
import { FormSheet, toast } from '@/components/ui';
import { oldestFirst, owedOn, sharesOf } from '@/domain/payments/spread';
import { plural } from '@/domain/text/words';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import type { Invoice } from '@contracts/invoices';
import { ReceiptFields, type ReceiptValues } from './ReceiptFields';

interface SpreadPaymentProps {
  customerId: string;
  unpaid: Invoice[];
  onClose(): void;
}

export function SpreadPaymentSheet({ customerId, unpaid, onClose }: SpreadPaymentProps): ReactNode {
  const { change } = useWorkspace();
  const invoices = oldestFirst(unpaid);
  const initial: ReceiptValues = {
    amountMinor: owedOn(unpaid),
    receivedOn: useToday(),
    kind: 'cheque',
    note: '',
  };
  const form = useEditor({
    initial,
    save(values) {
      const paymentIds = sharesOf(values.amountMinor, invoices).map(() => newId());
      return change('spreadPayment', { id: customerId, paymentIds, ...values });
    },
    done({ payments }) {
      toast.done(`Recorded on ${plural(payments.length, 'invoice')}`);
      onClose();
    },
    guarded: false,
  });
  return (
    <FormSheet form={form} title="Receive a payment" label="Record payment" onClose={onClose}>
      <ReceiptFields form={form} invoices={invoices} />
    </FormSheet>
  );
}
