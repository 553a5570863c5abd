import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobHistory } from '@/components/domain/history/histories';

export default function JobHistoryRoute(): ReactNode {
  return <JobHistory id={useLocalSearchParams<{ id: string }>().id} />;
}
