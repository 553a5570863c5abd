import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CloseMonth } from '@/components/domain/reports/CloseMonth';
import { day } from '@contracts/fields';

export default function CloseMonthRoute(): ReactNode {
  return <CloseMonth day={day.safeParse(useLocalSearchParams().day).data} />;
}
