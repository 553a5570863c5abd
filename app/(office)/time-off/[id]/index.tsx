import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CoverScreen } from '@/components/domain/crew/CoverScreen';
import { WithRecord } from '@/components/domain/WithRecord';

export default function CoverRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="absences" id={id} title="Time off" back="/time-off">
      {(absence) => <CoverScreen absence={absence} />}
    </WithRecord>
  );
}
