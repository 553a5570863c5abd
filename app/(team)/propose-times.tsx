import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProposalForm } from '@/components/domain/time/ProposalForm';
import { WithRecord } from '@/components/domain/WithRecord';

export default function ProposeTimesRoute(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  if (!entryId) return <ProposalForm />;
  return (
    <WithRecord kind="timeEntries" id={entryId} title="Propose times" back="/hours">
      {(entry) => <ProposalForm entry={entry} />}
    </WithRecord>
  );
}
