import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PayrollScreen } from '@/components/domain/payroll/PayrollScreen';

export default function PayrollRoute(): ReactNode {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return <PayrollScreen key={day} day={day} />;
}
