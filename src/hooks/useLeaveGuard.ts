import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/components/ui/confirm';

/** Asks before a screen with typed work is left. Returns a way to lift the guard, for just after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigationContainerRef();
  const lifted = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      action: 'Discard',
      cancel: 'Keep editing',
    };
    if (lifted.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved) return;
    lifted.current = false;
    if (Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return () => {
    lifted.current = true;
  };
}
