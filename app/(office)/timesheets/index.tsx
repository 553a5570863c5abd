import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Timesheets, type TimesheetsParams } from '@/components/domain/time/Timesheets';

export default function TimesheetsRoute(): ReactNode {
  const { day, to, memberId } = useLocalSearchParams<TimesheetsParams>();
  return <Timesheets key={`${day} ${to} ${memberId}`} day={day} to={to} memberId={memberId} />;
}
