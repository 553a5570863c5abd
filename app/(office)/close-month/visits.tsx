import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { backOfficeScreen } from '@/components/domain/frame/later';
import { day } from '@contracts/fields';

const UnfinishedVisits = backOfficeScreen('UnfinishedVisits');

export default function UnfinishedVisitsRoute(): ReactNode {
  return <UnfinishedVisits to={day.safeParse(useLocalSearchParams().to).data} />;
}
