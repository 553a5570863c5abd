import type { ReactNode } from 'react';
import { NumberField, SaveFooter, Screen, Section, TextField, toast } from '@/components/ui';
import { patchBetween } from '@/domain/records/patch';
import { useEditor } from '@/hooks/useEditor';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { RefusedNotice } from '../outbox/Unsent';
import { PaymentsConnection } from './PaymentsConnection';

export function PaymentsScreen(): ReactNode {
  const { change } = useWorkspace();
  const { id, paymentTermsDays, paymentInstructions } = useBusiness();
  const form = useEditor({
    initial: { paymentTermsDays, paymentInstructions },
    save: (values, initial) => change('updateBusiness', patchBetween(initial, values)),
    done: () => toast.done('Payment terms saved'),
  });

  return (
    <Screen
      title="Payments"
      back="/settings"
      footer={form.dirty && <SaveFooter form={form} label="Save terms" />}
    >
      <RefusedNotice id={id} />
      <Section title="On your invoices">
        <NumberField
          form={form}
          name="paymentTermsDays"
          label="Days to pay"
          hint="Sets the due date of a new invoice. 0 means the same day."
          keyboardType="number-pad"
        />
        <TextField
          form={form}
          name="paymentInstructions"
          label="Payment instructions"
          hint="Your bank details, or how else you take payment. Every invoice and its page shows them."
          multiline
        />
      </Section>
      <Section title="Card payments">
        <PaymentsConnection />
      </Section>
    </Screen>
  );
}
