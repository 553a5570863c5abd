import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ClaimReview } from '@/components/domain/time/ClaimReview';
import { WithRecord } from '@/components/domain/WithRecord';

export default function ClaimRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="timeClaims" id={id} title="Times to approve" back="/timesheets">
      {(claim) => <ClaimReview key={id} claim={claim} />}
    </WithRecord>
  );
}
