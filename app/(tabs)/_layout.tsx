import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useEffect } from 'react';
import { restWhenCovered } from '@/components/domain/frame/covering';
import { loadAhead } from '@/components/domain/frame/later';
import { TabRow } from '@/components/domain/frame/TabRow';
import { useDesk } from '@/hooks/useDesk';
import { useMay } from '@/hooks/useSession';

export default function TabsLayout(): ReactNode {
  const desk = useDesk();
  const manages = useMay('business:manage');
  useEffect(() => loadAhead(manages), [manages]);
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={restWhenCovered}
      tabBar={({ state }) => !desk && <TabRow routeName={state.routes[state.index].name} />}
    >
      <Tabs.Protected guard={manages}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="jobs" />
        <Tabs.Screen name="invoices" />
      </Tabs.Protected>
      <Tabs.Screen name="my-jobs" />
    </Tabs>
  );
}
