import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SaveFooter, Screen, toast } from '@/components/ui';
import { goBack } from '@/utils/goBack';
import type { Customer } from '@contracts/customers';
import { CustomerFields } from './CustomerFields';
import { useCustomerEditor } from './useCustomerEditor';

export function CustomerForm({ customer }: { customer?: Customer }): ReactNode {
  const back = customer ? (`/customers/${customer.id}` as const) : '/customers';
  const form = useCustomerEditor({
    customer,
    done({ id }) {
      toast.done('Customer saved');
      if (customer) goBack(back);
      else router.replace(`/customers/${id}`);
    },
  });

  return (
    <Screen
      title={customer ? 'Edit customer' : 'New customer'}
      back={back}
      footer={<SaveFooter form={form} label="Save customer" />}
    >
      <CustomerFields
        form={form}
        ownId={customer?.id}
        forDuplicate={{ label: 'View', onPress: ({ id }) => router.push(`/customers/${id}`) }}
      />
    </Screen>
  );
}
