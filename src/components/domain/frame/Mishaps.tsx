import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyPanel, Screen, View } from '@/components/ui';

export function NoSuchScreen(): ReactNode {
  return (
    <Screen title="Crewlark">
      <EmptyPanel title="There is nothing at this address" detail="The link may be old, or mistyped.">
        <Button label="Go to the start" onPress={() => router.replace('/')} />
      </EmptyPanel>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View role="main" className="flex-1">
      <Screen title="Crewlark">
        <EmptyPanel
          icon="alert-circle-outline"
          title="This screen could not be shown"
          detail="Everything that you saved is still on this device."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyPanel>
      </Screen>
    </View>
  );
}
