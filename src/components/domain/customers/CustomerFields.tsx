import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, EmailField, Notice, PhoneField, TextField } from '@/components/ui';
import { duplicateFinder } from '@/domain/customers/duplicates';
import { contactLine } from '@/domain/customers/names';
import { useTable } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import type { CustomerEditor } from './useCustomerEditor';

export function CustomerFields({ form }: { form: CustomerEditor }): ReactNode {
  return (
    <>
      <TextField form={form} name="name" label="Name" aside="Required" autoCapitalize="words" />
      <PhoneField form={form} name="phone" label="Phone" />
      <EmailField form={form} name="email" label="Email" />
      <TextField form={form} name="address" label="Address" autoCapitalize="words" />
      <TextField form={form} name="notes" label="Notes" hint="Only admins see these." multiline />
    </>
  );
}

interface DuplicateNoticeProps {
  form: CustomerEditor;
  /** The customer being edited, who is no duplicate of themselves. */
  ownId?: string;
  action: string;
  onPress(existing: Customer): void;
}

/** Only a warning: two people may share a name, and a household a phone. */
export function DuplicateNotice({ form, ownId, action, onPress }: DuplicateNoticeProps): ReactNode {
  const customers = useTable('customers');
  const { country } = useBusiness();
  const typed = useDeferredValue(useWatch({ control: form.control }));
  const findDuplicate = useMemo(
    () =>
      duplicateFinder(
        [...customers.values()].filter(({ id }) => id !== ownId),
        country,
      ),
    [customers, ownId, country],
  );
  // While it saves, the new customer is among the others already.
  const duplicate = form.busy ? undefined : findDuplicate(typed);
  if (!duplicate) return null;
  const { customer, shared } = duplicate;
  return (
    <Notice tone="amber" title={`${customer.name} has the same ${shared}`} detail={contactLine(customer)}>
      <Button kind="secondary" label={action} onPress={() => onPress(customer)} />
    </Notice>
  );
}
