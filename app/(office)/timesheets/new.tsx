import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewEntryForm } from '@/components/domain/time/NewEntryForm';

export default function NewEntryRoute(): ReactNode {
  return <NewEntryForm {...useLocalSearchParams<{ day?: string; memberId?: string }>()} />;
}
