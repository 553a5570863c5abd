import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NeedList } from '@/components/domain/dashboard/NeedList';
import { NEED_KINDS } from '@/components/domain/dashboard/needs';
import { NoSuchScreen } from '@/components/domain/frame/Mishaps';

export default function Route(): ReactNode {
  const params = useLocalSearchParams();
  const kind = NEED_KINDS.find((known) => known === params.kind);
  return kind ? <NeedList kind={kind} /> : <NoSuchScreen />;
}
