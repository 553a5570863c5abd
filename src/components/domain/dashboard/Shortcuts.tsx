import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { IconTile, Section, Text, View } from '@/components/ui';
import { type Destination, DESTINATIONS } from '../frame/destinations';

/** The tabs are in sight anyway, so their shortcuts begin the work that is done there. */
const SHORTCUTS: Destination[] = [
  { href: '/jobs/new', label: 'Schedule a job', icon: 'calendar' },
  { href: '/invoices/new', label: 'Write an invoice', icon: 'receipt' },
  { href: '/booking-link', label: 'Booking link', icon: 'qr-code' },
  { href: '/owed', label: 'Who owes what', icon: 'wallet' },
  { href: '/close-month', label: 'Close the month', icon: 'checkmark-done' },
  ...DESTINATIONS.admin.groups[0],
];

export function Shortcuts(): ReactNode {
  return (
    <Section title="Shortcuts">
      <View className="flex-row flex-wrap rounded-card border border-line bg-white p-1.5">
        {SHORTCUTS.map(({ href, label, icon }) => (
          <Pressable
            key={href}
            role="button"
            aria-label={label}
            onPress={() => router.navigate(href)}
            className="min-w-20 grow basis-[33%] items-center gap-1.5 rounded-metric py-2.5 hover:bg-soft active:opacity-60"
          >
            <IconTile name={`${icon}-outline`} />
            <Text variant="fine" className="text-center">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}
