import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, RowCard, Section } from '@/components/ui';
import { useUnsentChange } from '@/hooks/useRecords';
import type { Customer } from '@contracts/customers';
import type { Place } from '@contracts/places';
import { UnsentPill } from '../outbox/Unsent';
import { usePlaces } from './usePlaces';

function PlaceRow({ place: { id, address, crewNotes } }: { place: Place }): ReactNode {
  return (
    <Row
      icon={crewNotes ? 'key-outline' : 'home-outline'}
      title={address || 'No address yet'}
      detail={crewNotes || 'Add access notes for the crew'}
      end={useUnsentChange(id) && <UnsentPill id={id} />}
      onPress={() => router.push(`/places/${id}`)}
    />
  );
}

export function PlacesSection({ customer }: { customer: Customer }): ReactNode {
  const places = usePlaces(customer.id);
  return (
    <Section title="Addresses and access">
      <RowCard>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} />
        ))}
        <Row
          icon="add"
          title={customer.address ? 'Add another address' : 'Add an address'}
          onPress={() => router.push(`/places/new?customerId=${customer.id}`)}
        />
      </RowCard>
    </Section>
  );
}
