import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Timesheets } from '@/components/domain/time/Timesheets';

export default function TimesheetsRoute(): ReactNode {
  const { day, memberId } = useLocalSearchParams<{ day?: string; memberId?: string }>();
  return <Timesheets key={`${day} ${memberId}`} day={day} memberId={memberId} />;
}
