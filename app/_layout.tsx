import '../global.css';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AppFrame } from '@/components/domain/frame/AppFrame';
import { useSession } from '@/hooks/useSession';
import { crewlark } from '@/services/crewlark';
import { watchConnection } from '@/services/device/watchConnection';
import { fontFiles } from '@/theme/fontFiles';

export { CrashScreen as ErrorBoundary } from '@/components/domain/frame/Mishaps';

void SplashScreen.preventAutoHideAsync();
void crewlark.start();

export default function RootLayout(): ReactNode {
  const { status } = useSession();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = status !== 'starting' && (fontsLoaded || fontError !== null);

  useEffect(() => watchConnection(crewlark.connection), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  const signedIn = status === 'member';
  return (
    <AppFrame signedIn={signedIn}>
      <Stack screenOptions={{ headerShown: false }}>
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
  );
}
