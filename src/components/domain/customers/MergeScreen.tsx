import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  confirm,
  Fact,
  RowCard,
  SaveFooter,
  Screen,
  Section,
  SelectField,
  Text,
  toast,
  useWhyOffline,
} from '@/components/ui';
import { duplicateFinder } from '@/domain/customers/duplicates';
import { mergedFields } from '@/domain/customers/merge';
import { sameAddress } from '@/domain/places/addresses';
import { useEditor } from '@/hooks/useEditor';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import { type Customer, customerEndpoints } from '@contracts/customers';
import { useCustomerOptions } from './directory';

function Outcome({ kept, other }: Record<'kept' | 'other', Customer>): ReactNode {
  const { name, phone, email, address, notes } = mergedFields(kept, other);
  const second = other.address && address && !sameAddress(address, other.address) && other.address;
  const facts = {
    Name: name,
    Phone: phone,
    Email: email,
    Address: address,
    'Another address': second,
    Notes: notes,
  };
  return (
    <Section title="After merging">
      <RowCard>
        {Object.entries(facts).map(([label, value]) =>
          value ? <Fact key={label} label={label} value={value} /> : null,
        )}
      </RowCard>
      <Text variant="small" ink="grey" className="px-0.5">
        The addresses, requests, jobs, schedules, invoices, payments and documents of both come together. Sent
        invoices keep the name that they were sent with.
      </Text>
    </Section>
  );
}

export function MergeScreen({ customer }: { customer: Customer }): ReactNode {
  const { ask } = useWorkspace();
  const offline = useWhyOffline();
  const { country } = useBusiness();
  const others = useRecords('customers', { id: { not: customer.id } });
  const everyone = useCustomerOptions();
  const options = useMemo(
    () => everyone.filter(({ value }) => value !== customer.id),
    [everyone, customer.id],
  );
  const [likely] = useState(() => duplicateFinder(others, country)(customer));

  const form = useEditor({
    initial: { otherId: likely?.customer.id ?? '', keep: 'this' },
    guarded: false,
    save: ({ otherId, keep }) =>
      ask(
        customerEndpoints.merge,
        keep === 'this' ? { id: customer.id, otherId } : { id: otherId, otherId: customer.id },
      ),
    done({ id }) {
      toast.done('Customers merged');
      router.dismissTo(`/customers/${id}`);
    },
  });
  const { otherId, keep } = useWatch({ control: form.control });
  const other = others.find(({ id }) => id === otherId);

  async function merge(): Promise<void> {
    const message = `${customer.name} and ${other?.name} become one customer. This cannot be undone.`;
    if (await confirm({ title: 'Merge these two?', message, action: 'Merge', cancel: 'Keep both' }))
      await form.submit();
  }

  return (
    <Screen
      title="Merge customers"
      subtitle={customer.name}
      back={`/customers/${customer.id}`}
      footer={
        <SaveFooter
          form={{ ...form, submit: merge }}
          label="Merge customers"
          whyNot={offline || (!other && 'Choose the other customer.')}
        />
      }
    >
      <SelectField
        form={form}
        name="otherId"
        label="Merge with"
        options={options}
        hint={
          likely && likely.customer.id === otherId
            ? `Suggested, for having the same ${likely.shared}.`
            : undefined
        }
      />
      {other && (
        <>
          <ChoiceField
            form={form}
            name="keep"
            label="Keep the details of"
            options={[
              { value: 'this', label: customer.name },
              { value: 'other', label: other.name === customer.name ? 'The other one' : other.name },
            ]}
          />
          {keep === 'this' ? (
            <Outcome kept={customer} other={other} />
          ) : (
            <Outcome kept={other} other={customer} />
          )}
        </>
      )}
    </Screen>
  );
}
