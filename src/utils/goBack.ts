import { type Href, router } from 'expo-router';

/** Leaves a screen, also one that was opened by its address and has nothing under it. */
export function goBack(otherwise: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}
