import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProposalForm } from '@/components/domain/time/ProposalForm';
import { WithRecord } from '@/components/domain/WithRecord';
import { useMay, useWorkspace } from '@/hooks/useSession';

export default function ProposeTimesRoute(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const { memberId } = useWorkspace();
  // An admin needs nobody's approval.
  if (useMay('time:manage'))
    return <Redirect href={`/timesheets/${entryId ?? `new?memberId=${memberId}`}`} />;
  if (!entryId) return <ProposalForm />;
  return (
    <WithRecord kind="timeEntries" id={entryId} title="Correct your hours" back="/hours">
      {(entry) => <ProposalForm entry={entry} />}
    </WithRecord>
  );
}
