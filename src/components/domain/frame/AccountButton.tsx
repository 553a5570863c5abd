import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Avatar } from '@/components/ui';
import { useMe } from '@/hooks/useSession';

/** The member's initials, in the header of their first tab. */
export function AccountButton(): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Your account"
      onPress={() => router.navigate('/more')}
      className="rounded-full active:opacity-60"
    >
      <Avatar name={useMe().name} size="target" />
    </Pressable>
  );
}
