import { type ReactNode, useMemo, useState } from 'react';
import { Avatar, Card, Icon, Row, Section, SelectBox, Text, View } from '@/components/ui';
import { owedByCustomer } from '@/domain/customers/balances';
import { matchCustomer, phoneKeyOf } from '@/domain/customers/matching';
import { emptyTables, runInMemory } from '@/domain/records/memory';
import { plural } from '@/domain/text/words';
import { useList } from '@/hooks/useFetched';
import { useOccasion, useRecords, useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import type { BookingRequest } from '@contracts/requests';
import { useCustomerOptions } from '../customers/directory';

const NEW_CUSTOMER = 'new';

interface CustomerChoice {
  /** As the job form's address takes it. */
  value: string;
  customer?: Customer;
  choose(value: string): void;
}

/** Whose job the request becomes: the match, until the admin chooses otherwise. */
export function useCustomerChoice(request: BookingRequest): CustomerChoice {
  const customers = useTable('customers');
  const occasion = useOccasion();
  const [chosen, choose] = useState<string>();
  const match = useMemo(
    () =>
      runInMemory(
        matchCustomer(request, occasion.business.country),
        { ...emptyTables(), customers },
        occasion,
      ).answer,
    [request, customers, occasion],
  );
  const customer = chosen ? customers.get(chosen) : match;
  return { value: customer?.id ?? NEW_CUSTOMER, customer, choose };
}

function KnownCustomer({
  request,
  customer,
  picker,
}: {
  request: BookingRequest;
  customer: Customer;
  picker: ReactNode;
}): ReactNode {
  const format = useFormat();
  const { country } = useBusiness();
  const pastJobs = useList('jobs', { customerId: customer.id, status: 'completed' });
  const owed = owedByCustomer(useRecords('invoices', { customerId: customer.id })).get(customer.id);
  const history = [
    pastJobs.state === 'ready' && plural(pastJobs.records.length, 'past job'),
    `${owed ? format.money(owed) : 'Nothing'} owed`,
  ];
  const shared = [
    request.email && request.email === customer.email && 'email',
    request.phone && phoneKeyOf(request.phone, country) === customer.phoneKey && 'phone',
  ]
    .filter(Boolean)
    .join(' and ');
  const ink = shared ? 'green' : 'grey';

  return (
    <>
      <Row
        lead={<Avatar name={customer.name} />}
        title={customer.name}
        detail={history.filter(Boolean).join(' · ')}
        end={picker}
      />
      <View className="flex-row items-center gap-1.5 pb-2">
        <Icon name={shared ? 'checkmark-circle' : 'information-circle'} ink={ink} size="medium" />
        <Text variant="label" ink={ink} className="flex-1">
          {shared ? `Same ${shared} as this request` : 'Their contact details differ, and stay as they are'}
        </Text>
      </View>
    </>
  );
}

export function MatchedCustomer({
  request,
  choice: { value, customer, choose },
}: {
  request: BookingRequest;
  choice: CustomerChoice;
}): ReactNode {
  const known = useCustomerOptions();
  const options = useMemo(
    () => [
      { value: NEW_CUSTOMER, label: 'New customer', detail: `${request.name}, from this request` },
      ...known,
    ],
    [known, request.name],
  );
  const picker = known.length > 0 && (
    <SelectBox compact="Change" label="Customer" options={options} value={value} onChange={choose} />
  );

  return (
    <Section title={customer ? 'Matched customer' : 'New customer'}>
      <Card>
        <View className="-my-2">
          {customer ? (
            <KnownCustomer request={request} customer={customer} picker={picker} />
          ) : (
            <Row icon="person-add-outline" title={request.name} detail="Added when you accept" end={picker} />
          )}
        </View>
      </Card>
    </Section>
  );
}
