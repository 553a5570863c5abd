import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, zero or as guessed until it is known, and the `onLayout` that reads it. */
export function useSize(
  likelyWidth = 0,
): [{ width: number; height: number }, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: likelyWidth, height: 0 });
  // In a browser, a screen that lies under another measures as nothing.
  return [size, ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)];
}
