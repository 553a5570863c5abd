import type { ReactNode } from 'react';
import { SaveFooter, Sheet } from '@/components/ui';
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
    <Sheet
      title="New customer"
      dirty={form.dirty}
      onClose={onClose}
      footer={<SaveFooter form={form} label="Save customer" />}
    >
      <CustomerFields form={form} forDuplicate={{ label: 'Choose', onPress: done }} />
    </Sheet>
  );
}
