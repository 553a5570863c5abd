import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormerMember } from '@/components/domain/team/FormerMember';
import { MemberForm } from '@/components/domain/team/MemberForm';
import { WithRecord } from '@/components/domain/WithRecord';

export default function MemberRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord kind="members" id={id} title="Team member" back="/settings/team">
      {(member) => (member.active ? <MemberForm member={member} /> : <FormerMember member={member} />)}
    </WithRecord>
  );
}
