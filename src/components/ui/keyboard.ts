/** A phone moves the focus and works the keys by itself. In a browser, the twin of this file does. */
import type { RefObject } from 'react';
import type { View } from 'react-native';

export function useScreenFocus(_title: string): RefObject<View | null> | undefined {
  return undefined;
}

export function useFocusReturn(_open?: boolean): void {}
