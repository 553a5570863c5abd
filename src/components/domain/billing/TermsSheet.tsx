import type { ReactNode } from 'react';
import { ChoiceField, FieldRow, FormSheet, NumberField, toast } from '@/components/ui';
import { patchBetween } from '@/domain/records/patch';
import { useEditor } from '@/hooks/useEditor';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import type { CustomerBilling } from '@contracts/billing';
import type { Customer } from '@contracts/customers';

const USUAL: CustomerBilling = { invoicePer: 'visit', taxRate: null, termsDays: null };

/** `customer` is as it was when the sheet opened. */
export function TermsSheet({ customer, onClose }: { customer: Customer; onClose(): void }): ReactNode {
  const { change } = useWorkspace();
  const { defaultTaxRate, paymentTermsDays } = useBusiness();
  const { number } = useFormat();
  const form = useEditor({
    initial: { billing: customer.billing ?? USUAL },
    save: (values) => change('updateCustomer', { id: customer.id, ...patchBetween(customer, values) }),
    done() {
      toast.done('Billing saved');
      onClose();
    },
    guarded: false,
  });
  return (
    <FormSheet form={form} title="How they are billed" label="Save billing" onClose={onClose}>
      <ChoiceField
        form={form}
        name="billing.invoicePer"
        label="One invoice for"
        hint="A month’s visits are billed together once it is over."
        options={[
          { value: 'visit', label: 'Each visit' },
          { value: 'month', label: 'Each month' },
        ]}
      />
      <FieldRow>
        <NumberField
          form={form}
          name="billing.taxRate"
          label="Tax rate (%)"
          hint={`Empty for your usual ${number(defaultTaxRate!)}%.`}
          className="min-w-36 flex-1"
        />
        <NumberField
          form={form}
          name="billing.termsDays"
          label="Days to pay"
          keyboardType="number-pad"
          hint={`Empty for your usual ${paymentTermsDays}.`}
          className="min-w-36 flex-1"
        />
      </FieldRow>
    </FormSheet>
  );
}
