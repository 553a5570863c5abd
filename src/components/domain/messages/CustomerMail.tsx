import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, RowCard } from '@/components/ui';
import { unpaidOf } from '@/domain/chasing/statement';
import { isWanted } from '@/domain/messages/topics';
import { plural } from '@/domain/text/words';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness } from '@/hooks/useSession';
import type { Customer } from '@contracts/customers';
import { topicsInUse } from './words';

/** On a customer's screen. A business that uses no mail sees none of this for a customer who owes nothing. */
export function CustomerMail({ customer }: { customer: Customer }): ReactNode {
  const { id, email } = customer;
  const business = useBusiness();
  const unpaid = useRecords('invoices', unpaidOf(id)).length;
  const offered = topicsInUse(business);
  const wanted = offered.filter((topic) => isWanted(business, customer, topic));
  if (unpaid + offered.length === 0) return null;
  return (
    <RowCard>
      {unpaid > 0 && (
        <Row
          icon="document-text-outline"
          title="Statement"
          detail={`${plural(unpaid, 'invoice')} to pay`}
          onPress={() => router.push(`/owed/${id}`)}
        />
      )}
      {offered.length > 0 && (
        <Row
          icon="paper-plane-outline"
          title="Messages"
          detail={email ? `${wanted.length} of ${offered.length} on` : 'None, without an email address'}
          onPress={() => router.push(`/customers/${id}/messages`)}
        />
      )}
    </RowCard>
  );
}
