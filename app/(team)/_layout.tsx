import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { restWhenCovered, STACK_OPTIONS } from '@/components/domain/frame/covering';

/** Screens on the stack that any member can open. */
export default function TeamLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} screenLayout={restWhenCovered} />;
}
