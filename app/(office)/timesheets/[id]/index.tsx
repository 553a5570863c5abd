import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryForm } from '@/components/domain/time/EntryForm';
import { WithRecord } from '@/components/domain/WithRecord';

export default function EntryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="timeEntries" id={id} title="Entry" back="/timesheets">
      {(entry) => <EntryForm key={id} entry={entry} />}
    </WithRecord>
  );
}
