import { patchBetween } from '@/domain/records/patch';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import type { Customer } from '@contracts/customers';

export type CustomerEditor = Editor<Record<'name' | 'phone' | 'email' | 'address' | 'notes', string>>;

interface Options {
  /** Without one, saving adds a customer. */
  customer?: Customer;
  name?: string;
  guarded?: boolean;
  done(saved: Customer): void;
}

export function useCustomerEditor({ customer, name = '', ...options }: Options): CustomerEditor {
  const { change } = useWorkspace();
  return useEditor({
    ...options,
    initial: {
      name: customer?.name ?? name,
      phone: customer?.phone ?? '',
      email: customer?.email ?? '',
      address: customer?.address ?? '',
      notes: customer?.notes ?? '',
    },
    save: (values, initial) =>
      customer
        ? change('updateCustomer', { id: customer.id, ...patchBetween(initial, values) })
        : change('createCustomer', { id: newId(), ...values }),
  });
}
