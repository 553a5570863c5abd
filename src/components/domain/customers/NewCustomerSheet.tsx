import type { ReactNode } from 'react';
import { FormSheet } from '@/components/ui';
import type { Customer } from '@contracts/customers';
import { CustomerFields } from './CustomerFields';
import { useCustomerEditor } from './useCustomerEditor';

interface NewCustomerSheetProps {
  name: string;
  /** Gets the new customer, or the existing one who turned out to be meant. `onClose` follows. */
  onSaved(customer: Customer): void;
  onClose(): void;
}

/** Adds a customer without leaving the form that needs one. */
export function NewCustomerSheet({ name, onSaved, onClose }: NewCustomerSheetProps): ReactNode {
  function done(customer: Customer): void {
    onSaved(customer);
    onClose();
  }
  const form = useCustomerEditor({ name, guarded: false, done });

  return (
    <FormSheet form={form} title="New customer" label="Save customer" onClose={onClose}>
      <CustomerFields form={form} forDuplicate={{ label: 'Choose', onPress: done }} />
    </FormSheet>
  );
}
