import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyPanel, Row, RowCard, Screen } from '@/components/ui';
import { lengthInWords } from '@/domain/jobs/times';
import { plural } from '@/domain/text/words';
import { useRecords, useUnsentChange } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Service } from '@contracts/services';
import { UnsentPill } from '../outbox/Unsent';
import { priceInWords } from './wording';

function ServiceRow({ service }: { service: Service }): ReactNode {
  const { id, name, durationMinutes, checklist } = service;
  const defaults = [
    priceInWords(service, useFormat()),
    durationMinutes && lengthInWords(durationMinutes),
    checklist.length > 0 && plural(checklist.length, 'task'),
  ];
  return (
    <Row
      title={name}
      detail={defaults.filter(Boolean).join(' · ') || 'Add a price, length or checklist'}
      end={useUnsentChange(id) && <UnsentPill id={id} />}
      onPress={() => router.push(`/settings/services/${id}`)}
    />
  );
}

export function ServiceList(): ReactNode {
  const { serviceTypes } = useBusiness();
  const services = [...useRecords('services')].sort(
    (a, b) => serviceTypes.indexOf(a.name) - serviceTypes.indexOf(b.name),
  );
  return (
    <Screen
      title="Services"
      subtitle="Offered on your booking form and on jobs"
      back="/settings"
      footer={
        <Button icon="add" label="Add a service" onPress={() => router.push('/settings/services/new')} />
      }
    >
      {services.length > 0 && (
        <RowCard>
          {services.map((service) => (
            <ServiceRow key={service.id} service={service} />
          ))}
        </RowCard>
      )}
      {serviceTypes.length === 0 && (
        <EmptyPanel
          icon="sparkles-outline"
          title="No services yet"
          detail="Add what you offer. Customers choose from it, and it fills in each job's price and checklist."
        />
      )}
    </Screen>
  );
}
