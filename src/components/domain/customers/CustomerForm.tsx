import type { ReactNode } from 'react';
import { Button, EmailField, Notice, PhoneField, Screen, TextField, toast } from '@/components/ui';
import { patchBetween } from '@/domain/records/patch';
import { useEditor } from '@/hooks/useEditor';
import { useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import type { Customer } from '@contracts/customers';

export function CustomerForm({ customer }: { customer?: Customer }): ReactNode {
  const { change } = useWorkspace();
  const form = useEditor({
    initial: {
      name: customer?.name ?? '',
      phone: customer?.phone ?? '',
      email: customer?.email ?? '',
      address: customer?.address ?? '',
      notes: customer?.notes ?? '',
    },
    save: (values, initial) =>
      customer
        ? change('updateCustomer', { id: customer.id, ...patchBetween(initial, values) })
        : change('createCustomer', { id: newId(), ...values }),
    done() {
      toast.done('Customer saved');
      goBack('/customers');
    },
  });

  return (
    <Screen
      title={customer ? 'Edit customer' : 'New customer'}
      back="/customers"
      footer={
        <>
          <Notice tone="red" title={form.problem} />
          <Button label="Save customer" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <TextField form={form} name="name" label="Name" aside="Required" autoCapitalize="words" />
      <PhoneField form={form} name="phone" label="Phone" />
      <EmailField form={form} name="email" label="Email" />
      <TextField form={form} name="address" label="Address" />
      <TextField form={form} name="notes" label="Notes" hint="Only admins see these." multiline />
    </Screen>
  );
}
