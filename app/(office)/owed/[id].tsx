import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Statement } from '@/components/domain/chasing/Statement';

export default function Route(): ReactNode {
  return <Statement customerId={useLocalSearchParams<{ id: string }>().id} />;
}
