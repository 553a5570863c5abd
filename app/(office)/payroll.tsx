import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { backOfficeScreen } from '@/components/domain/frame/later';

const PayrollScreen = backOfficeScreen('PayrollScreen');

export default function PayrollRoute(): ReactNode {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return <PayrollScreen key={day} day={day} />;
}
