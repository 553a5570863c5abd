import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { backOfficeScreen } from '@/components/domain/frame/later';
import type { TimesheetsParams } from '@/components/domain/time/Timesheets';

const Timesheets = backOfficeScreen('Timesheets');

export default function TimesheetsRoute(): ReactNode {
  const { day, to, memberId } = useLocalSearchParams<TimesheetsParams>();
  return <Timesheets key={`${day} ${to} ${memberId}`} day={day} to={to} memberId={memberId} />;
}
