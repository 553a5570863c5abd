import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { backOfficeScreen } from '@/components/domain/frame/later';

const Statement = backOfficeScreen('Statement');

export default function Route(): ReactNode {
  return <Statement customerId={useLocalSearchParams<{ id: string }>().id} />;
}
