import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ServiceForm } from '@/components/domain/services/ServiceForm';
import { WithRecord } from '@/components/domain/WithRecord';

export default function ServiceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="services" id={id} title="Edit service" back="/settings/services">
      {(service) => <ServiceForm service={service} />}
    </WithRecord>
  );
}
