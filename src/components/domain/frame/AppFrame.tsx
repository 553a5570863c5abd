import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ConfirmHost } from '@/components/ui/confirm';
import { View } from '@/components/ui';
import { latestToast } from '@/components/ui/toast';
import { useDesk } from '@/hooks/useDesk';
import { Reminders } from '../crew/Reminders';
import { DirectoryAhead } from '../customers/directory';
import { FilesAhead } from '../media/FilesAhead';
import { ConnectionStrip } from '../outbox/ConnectionStrip';
import { ToastHost } from './later';
import { Sidebar } from './Sidebar';

/** What surrounds every screen. */
export function AppFrame({ signedIn, children }: { signedIn: boolean; children: ReactNode }): ReactNode {
  const desk = useDesk();
  const toasted = useStore(latestToast, ({ message }) => message !== undefined);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="flex-1 flex-row bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style="dark" />
      {signedIn && desk && <Sidebar />}
      <View role="main" className="flex-1">
        {signedIn && <ConnectionStrip />}
        {children}
      </View>
      {signedIn && <FilesAhead />}
      {signedIn && <DirectoryAhead />}
      <Reminders signedIn={signedIn} />
      <ConfirmHost />
      {(signedIn || toasted) && <ToastHost />}
    </KeyboardAvoidingView>
  );
}
