import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { restWhenCovered, STACK_OPTIONS } from '@/components/domain/frame/covering';
import { useMay } from '@/hooks/useSession';

/** Screens on the stack that only admins can open. */
export default function OfficeLayout(): ReactNode {
  return useMay('business:manage') ? (
    <Stack screenOptions={STACK_OPTIONS} screenLayout={restWhenCovered} />
  ) : (
    <Redirect href="/my-jobs" />
  );
}
