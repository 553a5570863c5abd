import type { ReactNode } from 'react';
import { NumberField, SaveFooter, Screen, Section, TextField } from '@/components/ui';
import { useBusiness } from '@/hooks/useSession';
import { PaymentsConnection } from './PaymentsConnection';
import { useBusinessEditor } from './useBusinessEditor';

export function PaymentsScreen(): ReactNode {
  const { paymentTermsDays, paymentInstructions } = useBusiness();
  const form = useBusinessEditor({ paymentTermsDays, paymentInstructions }, (values) => values);

  return (
    <Screen
      title="Payments"
      back="/settings"
      footer={form.dirty && <SaveFooter form={form} label="Save settings" />}
    >
      <Section title="Card payments">
        <PaymentsConnection />
      </Section>
      <Section title="On your invoices">
        <NumberField
          form={form}
          name="paymentTermsDays"
          label="Days to pay"
          hint="Sets the due date of a new invoice."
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
    </Screen>
  );
}
