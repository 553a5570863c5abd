import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, Notice, View } from '@/components/ui';
import { adminsBeside } from '@/domain/members/leaving';
import { plural } from '@/domain/text/words';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useMe, useWorkspace } from '@/hooks/useSession';
import { operationOf, unsentIn } from '@/stores/outbox';
import { DeleteAccount } from './DeleteAccount';
import { TeamHours } from './UnsentHours';

interface Obstacle {
  title: string;
  detail: string;
  ways: [label: string, href: string][];
}

const ONLY_ADMIN: Obstacle = {
  title: 'You are the only admin',
  detail: 'A business needs one. First make someone else an admin, or delete the business.',
  ways: [
    ['Choose another admin', '/settings/team'],
    ['Delete the business', '/settings/delete'],
  ],
};

const CLOCKED_IN: Obstacle = {
  title: 'You are clocked in',
  detail: 'Clock out first, so that those hours are paid.',
  ways: [['Go to the clock', '/clock']],
};

const unsentChanges = (count: number): Obstacle => ({
  title: `${plural(count, 'change has', 'changes have')} not been sent`,
  detail: 'Once your account is gone, nothing more from this device reaches the office.',
  ways: [['See what is waiting', '/unsent']],
});

/** A member leaves only once that costs nobody their hours, and the business no admin. */
export function DeleteMemberAccount(): ReactNode {
  const me = useMe();
  const business = useBusiness();
  const unsent = unsentIn(useStore(useWorkspace().outbox));
  // Hours that the server refuses cannot be discarded, so they are shown for sharing and hold nothing up.
  const refusedHours = unsent.filter((change) => change.refused && operationOf(change).clock);
  const waiting = unsent.length - refusedHours.length;
  const onlyAdmin = useRecords('members', adminsBeside(me)).length === 0 && me.role === 'admin';
  const clockedIn = useRecords('timeEntries', { memberId: me.id, clockOut: null }).length > 0;
  const obstacle = onlyAdmin
    ? ONLY_ADMIN
    : clockedIn
      ? CLOCKED_IN
      : waiting > 0
        ? unsentChanges(waiting)
        : undefined;

  return (
    <DeleteAccount back="/account" whyNot={obstacle && `${obstacle.title}.`}>
      {obstacle && (
        <>
          <Notice tone="amber" title={obstacle.title} detail={obstacle.detail} />
          <View className="gap-2.5 desk:flex-row">
            {obstacle.ways.map(([label, href]) => (
              <Button
                key={href}
                kind="secondary"
                label={label}
                onPress={() => router.navigate(href)}
                className="desk:flex-1"
              />
            ))}
          </View>
        </>
      )}
      <TeamHours team={{ business, memberName: me.name, changes: refusedHours }} />
    </DeleteAccount>
  );
}
