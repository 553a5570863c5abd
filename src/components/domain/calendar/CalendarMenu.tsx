import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { MoreMenu } from '@/components/ui';
import { given } from '@/domain/records/steps';
import type { Day } from '@contracts/stored';
import { WholeDaySheet } from '../series/WholeDaySheet';

/** What an admin can do about a whole day, or a whole person. */
export function CalendarMenu({ day, memberId }: { day: Day; memberId?: string }): ReactNode {
  const [movingDay, setMovingDay] = useState(false);
  return (
    <>
      <MoreMenu
        title="Calendar"
        items={[
          { label: 'Move or skip this day', icon: 'swap-horizontal', onPress: () => setMovingDay(true) },
          {
            label: 'Mark someone away',
            icon: 'airplane-outline',
            onPress: () => router.push({ pathname: '/time-off/new', params: given({ day, memberId }) }),
          },
          { label: 'All time off', icon: 'list-outline', onPress: () => router.push('/time-off') },
        ]}
      />
      {movingDay && <WholeDaySheet day={day} memberId={memberId} onClose={() => setMovingDay(false)} />}
    </>
  );
}
