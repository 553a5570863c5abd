import { type ReactNode, useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps, SelectBox, useField } from '@/components/ui';
import { customerName } from '@/domain/customers/names';
import { useTable } from '@/hooks/useRecords';
import type { Customer } from '@contracts/customers';
import { useCustomerOptions } from './directory';
import { NewCustomerSheet } from './NewCustomerSheet';

interface CustomerFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  /** After the value has been set. */
  onChosen?(customer: Customer): void;
  /** Offers an empty value too, under `emptyLabel`. */
  optional?: boolean;
  emptyLabel?: string;
}

/** Its value is a customer's id. One who is not in the list can be added on the spot. */
export function CustomerField<Values extends FieldValues>(props: CustomerFieldProps<Values>): ReactNode {
  const { optional, emptyLabel = 'No customer', onChosen } = props;
  const frame = { ...props, label: 'Customer' };
  const { value, error, set, register } = useField<string, Values>(frame);
  const customers = useTable('customers');
  const [newName, setNewName] = useState<string>();
  const known = useCustomerOptions();
  const options = useMemo(
    () => (optional ? [{ value: '', label: emptyLabel }, ...known] : known),
    [known, optional, emptyLabel],
  );

  function choose(customer: Customer | undefined): void {
    set(customer?.id ?? '');
    if (customer) onChosen?.(customer);
  }

  return (
    <FieldFrame {...frame} error={error} ref={register}>
      <SelectBox
        label={frame.label}
        options={options}
        value={value}
        placeholder={value ? customerName(undefined) : 'Choose or add'}
        invalid={Boolean(error)}
        onChange={(id) => choose(customers.get(id))}
        create={{ label: (typed) => (typed ? `Add “${typed}”` : 'New customer'), onPress: setNewName }}
      />
      {newName !== undefined && (
        <NewCustomerSheet name={newName} onSaved={choose} onClose={() => setNewName(undefined)} />
      )}
    </FieldFrame>
  );
}
