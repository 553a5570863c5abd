import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BatchScreen } from '@/components/domain/billing/BatchScreen';
import { day } from '@contracts/fields';

export default function BatchRoute(): ReactNode {
  return <BatchScreen to={day.safeParse(useLocalSearchParams().to).data} />;
}
