import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Entrance } from '@/components/domain/account/Entrance';

export default function JoinRoute(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return <Entrance inviteCode={code} />;
}
