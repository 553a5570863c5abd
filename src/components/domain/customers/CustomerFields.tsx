import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, EmailField, Notice, PhoneField, TextField } from '@/components/ui';
import { type Duplicate, duplicateFinder } from '@/domain/customers/duplicates';
import { contactLine } from '@/domain/customers/names';
import { useTable } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import type { CustomerEditor } from './useCustomerEditor';

interface CustomerFieldsProps {
  form: CustomerEditor;
  /** The customer being edited, who is no duplicate of themselves. */
  ownId?: string;
  /** The button beside a likely duplicate. */
  forDuplicate: { label: string; onPress(existing: Customer): void };
}

export function CustomerFields({ form, ownId, forDuplicate }: CustomerFieldsProps): ReactNode {
  const customers = useTable('customers');
  const { country } = useBusiness();
  // The first look through thousands of names holds up neither the form nor a key.
  const typed = useDeferredValue(useWatch({ control: form.control }), {});
  const findDuplicate = useMemo(() => {
    const others = [...customers.values()].filter(({ id }) => id !== ownId);
    return duplicateFinder(others, country);
  }, [customers, ownId, country]);
  // While it saves, the new customer is among the others already.
  const duplicate = form.busy ? undefined : findDuplicate(typed);

  // Only a warning: two people may share a name, and a household a phone.
  const warning = (about: Duplicate['shared']): ReactNode =>
    duplicate?.shared === about && (
      <Notice
        tone="amber"
        title={`${duplicate.customer.name} has the same ${about}`}
        detail={contactLine(duplicate.customer)}
      >
        <Button
          kind="secondary"
          label={forDuplicate.label}
          onPress={() => forDuplicate.onPress(duplicate.customer)}
        />
      </Notice>
    );

  return (
    <>
      <TextField form={form} name="name" label="Name" aside="Required" autoCapitalize="words" />
      {warning('name')}
      <PhoneField form={form} name="phone" label="Phone" />
      {warning('phone number')}
      <EmailField form={form} name="email" label="Email" />
      {warning('email')}
      <TextField form={form} name="address" label="Address" autoCapitalize="words" />
      <TextField form={form} name="notes" label="Notes" hint="Only admins see these." multiline />
    </>
  );
}
