import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AbsenceForm } from '@/components/domain/crew/AbsenceForm';

export default function NewTimeOffRoute(): ReactNode {
  const { memberId, day } = useLocalSearchParams<{ memberId?: string; day?: string }>();
  return <AbsenceForm memberId={memberId} day={day} />;
}
