import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { type IconName, Row, RowCard, Section, Text, View } from '@/components/ui';
import { type SetupStep, stepsLeft } from '@/domain/dashboard/setup';
import { useAction } from '@/hooks/useAction';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useWorkspace } from '@/hooks/useSession';

const STEPS: Record<SetupStep, { icon: IconName; title: string; detail: string; href: string }> = {
  profile: {
    icon: 'storefront-outline',
    title: 'Fill in your profile',
    detail: 'How customers reach you',
    href: '/settings/profile',
  },
  services: {
    icon: 'list-outline',
    title: 'Check your services',
    detail: 'Names, prices, checklists',
    href: '/settings/services',
  },
  team: {
    icon: 'people-outline',
    title: 'Invite your team',
    detail: 'They join with a code',
    href: '/settings/team',
  },
  customers: {
    icon: 'cloud-upload-outline',
    title: 'Bring your customers',
    detail: 'From a sheet or another app',
    href: '/imports',
  },
  payments: {
    icon: 'card-outline',
    title: 'Set up payments',
    detail: 'Cards, or your own details',
    href: '/settings/payments',
  },
  messages: {
    icon: 'mail-outline',
    title: 'Turn on messages',
    detail: 'Reminders and receipts',
    href: '/settings/messages',
  },
};
const ALL = Object.keys(STEPS).length;

export function SettingUp(): ReactNode {
  const business = useBusiness();
  const { change } = useWorkspace();
  const left = stepsLeft(business, {
    services: useTable('services'),
    members: useTable('members'),
    customers: useTable('customers'),
  });
  const skip = useAction((step: SetupStep) =>
    change('updateBusiness', { skippedSetup: [...(business.skippedSetup ?? []), step] }),
  );
  if (left.length === 0) return null;
  return (
    <Section title="Finish setting up" aside={`${left.length} of ${ALL} left`}>
      <RowCard>
        {left.map((step) => {
          const { href, ...look } = STEPS[step];
          return (
            <View key={step} className="flex-row items-center">
              <View className="flex-1">
                <Row {...look} end={false} onPress={() => router.push(href)} />
              </View>
              <Pressable
                role="button"
                aria-label={`Skip ${step}`}
                onPress={() => skip.run(step)}
                className="min-h-target min-w-target items-end justify-center active:opacity-60"
              >
                <Text variant="label" ink="muted">
                  Skip
                </Text>
              </Pressable>
            </View>
          );
        })}
      </RowCard>
    </Section>
  );
}
