import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useMay } from '@/hooks/useSession';

/** Screens on the stack that only admins can open. */
export default function OfficeLayout(): ReactNode {
  return useMay('business:manage') ? (
    <Stack screenOptions={{ headerShown: false }} />
  ) : (
    <Redirect href="/my-jobs" />
  );
}
