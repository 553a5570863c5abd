import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Screens on the stack that any member can open. */
export default function TeamLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
