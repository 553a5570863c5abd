import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { UnfinishedVisits } from '@/components/domain/reports/UnfinishedVisits';
import { day } from '@contracts/fields';

export default function UnfinishedVisitsRoute(): ReactNode {
  return <UnfinishedVisits to={day.safeParse(useLocalSearchParams().to).data} />;
}
