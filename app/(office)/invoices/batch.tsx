import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { backOfficeScreen } from '@/components/domain/frame/later';
import { day } from '@contracts/fields';

const BatchScreen = backOfficeScreen('BatchScreen');

export default function BatchRoute(): ReactNode {
  return <BatchScreen to={day.safeParse(useLocalSearchParams().to).data} />;
}
