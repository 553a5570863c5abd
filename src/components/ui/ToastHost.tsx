import { type ReactNode, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { useStore } from 'zustand';
import { lengths } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';
import { Notice } from './Notice';
import { View } from './plain';
import { latestToast } from './toast';

const SHOWN_MS = { success: 3_000, error: 6_000 };

const drawAs = (tone: Tone) =>
  function ToastBody({ text1 }: { text1?: string }): ReactNode {
    return (
      <View role="alert" className="w-full max-w-sheet px-gutter">
        <Notice tone={tone} title={text1} />
      </View>
    );
  };

const config = { success: drawAs('green'), error: drawAs('red') };

/** Toasts lie over the screen, and let every tap through. */
export function ToastHost(): ReactNode {
  const { message } = useStore(latestToast);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (message)
      Toast.show({
        type: message.type,
        text1: message.text,
        visibilityTime: SHOWN_MS[message.type],
        useModal: false,
      });
  }, [message]);
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <ToastManager
        useModal={false}
        config={config}
        position="bottom"
        bottomOffset={bottom + 3.2 * lengths.primary}
      />
    </View>
  );
}
