import clsx from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountDot, Icon, Text, View } from '@/components/ui';
import { useMe } from '@/hooks/useSession';
import { DESTINATIONS, MORE } from './destinations';
import { useNewRequestCount } from './useNewRequests';

export function TabRow({ routeName }: { routeName: string }): ReactNode {
  const { tabs } = DESTINATIONS[useMe().role];
  const { bottom } = useSafeAreaInsets();
  const newRequests = useNewRequestCount();
  const current = tabs.find(({ href }) => (href.slice(1) || 'index') === routeName) ?? MORE;

  return (
    <View role="tablist" className="flex-row border-t border-line bg-white" style={{ paddingBottom: bottom }}>
      {[...tabs, MORE].map((tab) => {
        const selected = tab === current;
        return (
          <Pressable
            key={tab.href}
            role="tab"
            aria-label={tab.label}
            aria-selected={selected}
            onPress={() => router.navigate(tab.href)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
          >
            <View
              className={clsx(
                'h-[30px] w-[52px] items-center justify-center rounded-full',
                selected && 'bg-blue-fill',
              )}
            >
              <Icon
                name={selected ? tab.icon : `${tab.icon}-outline`}
                ink={selected ? 'blue' : 'muted'}
                size="large"
              />
              {tab === MORE && (
                <View className="absolute -top-1 right-0">
                  <CountDot count={newRequests} />
                </View>
              )}
            </View>
            <Text
              variant={selected ? 'currentTab' : 'tab'}
              ink={selected ? 'blue' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {tab.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
