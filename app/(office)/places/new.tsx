import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlaceForm } from '@/components/domain/places/PlaceForm';
import { WithRecord } from '@/components/domain/WithRecord';

export default function NewPlaceRoute(): ReactNode {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <WithRecord kind="customers" id={customerId} title="New address" back="/customers">
      {({ id }) => <PlaceForm customerId={id} />}
    </WithRecord>
  );
}
