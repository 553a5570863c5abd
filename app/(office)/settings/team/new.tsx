import type { ReactNode } from 'react';
import { MemberForm } from '@/components/domain/team/MemberForm';

export default function NewMemberRoute(): ReactNode {
  return <MemberForm />;
}
