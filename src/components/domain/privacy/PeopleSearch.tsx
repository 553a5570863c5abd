import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Avatar, EmptyPanel, Row, RowCard, Screen, SearchBox } from '@/components/ui';
import { useAsked } from '@/hooks/useAsked';
import { erasureEndpoints } from '@contracts/erasure';
import { AskedNotice } from '../AskedNotice';
import { whoTheyAre } from './wording';

function Matches({ q }: { q: string }): ReactNode {
  const asked = useAsked(erasureEndpoints.search, { q });
  if (asked.state !== 'ready') return <AskedNotice of={asked} />;
  const people = asked.answer!.items;
  if (people.length === 0) {
    return (
      <EmptyPanel
        icon="search-outline"
        title="Nobody matches"
        detail="Try another part of the name, email, phone or address."
      />
    );
  }
  return (
    <RowCard>
      {people.map((person) => (
        <Row
          key={person.id}
          lead={<Avatar name={person.name} />}
          title={person.name}
          detail={whoTheyAre(person)}
          onPress={() => router.push(`/settings/erase/${person.id}`)}
        />
      ))}
    </RowCard>
  );
}

export function PeopleSearch(): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <Screen title="Erase someone’s details" back="/settings">
      <SearchBox placeholder="Name, email, phone or address" value={typed} onChangeText={setTyped} />
      {typed.trim() ? (
        <Matches q={typed.trim()} />
      ) : (
        <EmptyPanel
          icon="shield-checkmark-outline"
          title="Who has asked to be forgotten?"
          detail="Search your customers, deleted ones too, and people who only sent a booking request. You see what would go before anything does."
        />
      )}
    </Screen>
  );
}
