import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryHistory } from '@/components/domain/history/histories';

export default function EntryHistoryRoute(): ReactNode {
  return <EntryHistory id={useLocalSearchParams<{ id: string }>().id} />;
}
