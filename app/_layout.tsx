import '../global.css';
import { SplashScreen, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AppFrame } from '@/components/domain/frame/AppFrame';
import { STACK_OPTIONS } from '@/components/domain/frame/covering';
import { SignedInProvider } from '@/components/domain/frame/SignedInProvider';
import { useSession } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { watchConnection } from '@/services/device/watchConnection';
import { useTypefaces } from '@/theme/useTypefaces';

export { CrashScreen as ErrorBoundary } from '@/components/domain/frame/Mishaps';

void SplashScreen.preventAutoHideAsync();
void crewlark.start();

export default function RootLayout(): ReactNode {
  const { status } = useSession();
  const ready = useTypefaces() && status !== 'starting';

  useEffect(() => watchConnection(crewlark.connection), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  const signedIn = status === 'member';
  return (
    <SignedInProvider>
      <AppFrame signedIn={signedIn}>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="(team)" />
            <Stack.Screen name="(office)" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </AppFrame>
    </SignedInProvider>
  );
}
