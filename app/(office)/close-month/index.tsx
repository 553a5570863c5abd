import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { backOfficeScreen } from '@/components/domain/frame/later';
import { day } from '@contracts/fields';

const CloseMonth = backOfficeScreen('CloseMonth');

export default function CloseMonthRoute(): ReactNode {
  return <CloseMonth day={day.safeParse(useLocalSearchParams().day).data} />;
}
