/** What the navigators do with a screen that another one covers. */
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { useWorkspace } from '@/hooks/useSession';
import { ScreenRecords } from '@/hooks/useShown';

export const STACK_OPTIONS = {
  headerShown: false,
  // Under a card, a browser drops the layout of what is covered, and Back has to work it all out again.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function Resting({ children }: { children: ReactNode }): ReactNode {
  const { shown } = useWorkspace();
  const onTop = useIsFocused();
  const own = useMemo(() => createStore(shown.getState), [shown]);
  useLayoutEffect(() => {
    if (!onTop) return;
    const catchUp = (): void => own.setState(shown.getState(), true);
    catchUp();
    return shown.subscribe(catchUp);
  }, [onTop, own, shown]);
  return <ScreenRecords value={own}>{children}</ScreenRecords>;
}

/** A `screenLayout`: a change draws only the screen on top, and the others catch up as they are uncovered. */
export const restWhenCovered = ({ children }: { children: ReactNode }): ReactElement => (
  <Resting>{children}</Resting>
);
