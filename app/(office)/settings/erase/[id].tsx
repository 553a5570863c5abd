import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { backOfficeScreen } from '@/components/domain/frame/later';

const ErasePerson = backOfficeScreen('ErasePerson');

export default function EraseRoute(): ReactNode {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  return (
    <ErasePerson
      id={id}
      list={from === 'customers' || from === 'requests' ? `/${from}` : '/settings/erase'}
    />
  );
}
