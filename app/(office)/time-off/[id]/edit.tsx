import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AbsenceForm } from '@/components/domain/crew/AbsenceForm';
import { WithRecord } from '@/components/domain/WithRecord';

export default function EditTimeOffRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="absences" id={id} title="Time off" back="/time-off">
      {(absence) => <AbsenceForm absence={absence} />}
    </WithRecord>
  );
}
