import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ErasePerson } from '@/components/domain/privacy/ErasePerson';

export default function EraseRoute(): ReactNode {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  return (
    <ErasePerson
      id={id}
      list={from === 'customers' || from === 'requests' ? `/${from}` : '/settings/erase'}
    />
  );
}
