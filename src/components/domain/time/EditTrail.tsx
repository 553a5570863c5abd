import equal from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { Icon, Text, View } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat } from '@/hooks/useSession';
import type { Instant } from '@contracts/stored';
import type { Paid, TimeEntry } from '@contracts/time';
import { taskValue, useTaskName } from './tasks';
import { timesOf } from './wording';

/** Who added or changed an entry, why, and what it said before. */
export function EditTrail({ entry }: { entry: TimeEntry }): ReactNode {
  const format = useFormat();
  const { timeZone } = useBusiness();
  const members = useTable('members');
  const nameOf = useTaskName();
  const dateOf = (instant: Instant): string => format.shortDate(dayOf(instant, timeZone));

  const oldValues = (before: Paid, after: Paid): string =>
    [
      (before.clockIn !== after.clockIn ||
        before.clockOut !== after.clockOut ||
        !equal(before.breaks, after.breaks)) &&
        `${dateOf(before.clockIn)} · ${timesOf(before, format)}`,
      before.wageRateMinor !== after.wageRateMinor && `${format.money(before.wageRateMinor)}/h`,
      taskValue(before) !== taskValue(after) && nameOf(before),
    ]
      .filter(Boolean)
      .join(' · ');

  return entry.edits.map(({ at, by, reason, before }, index) => {
    const was = before && oldValues(before, entry.edits[index + 1]?.before ?? entry);
    return (
      <View key={index} className="flex-row gap-1.5">
        <View className="pt-0.5">
          <Icon name={before ? 'pencil' : 'add-circle'} ink="muted" size="small" />
        </View>
        <View className="flex-1">
          <Text variant="small">
            {before ? 'Edited' : 'Added'} by {members.get(by)?.name} on {dateOf(at)}: {reason}
          </Text>
          {was ? (
            <Text variant="small" ink="muted">
              Was {was}
            </Text>
          ) : null}
        </View>
      </View>
    );
  });
}
