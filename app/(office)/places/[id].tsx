import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlaceForm } from '@/components/domain/places/PlaceForm';
import { WithRecord } from '@/components/domain/WithRecord';

export default function PlaceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="places" id={id} title="Edit address" back="/customers">
      {(place) => <PlaceForm customerId={place.customerId} place={place} />}
    </WithRecord>
  );
}
