import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, Text, View } from '@/components/ui';
import { awayOn } from '@/domain/crew/absences';
import { firstName } from '@/domain/text/words';
import { useRecords, useTable } from '@/hooks/useRecords';
import { useMay, useWorkspace } from '@/hooks/useSession';
import type { Absence } from '@contracts/crew';
import type { Day } from '@contracts/stored';

/** Time off in the calendar. For an admin it leads to the cover. */
export function AwayTag({
  absence: { id, memberId },
  brief,
}: {
  absence: Absence;
  brief?: boolean;
}): ReactNode {
  const manages = useMay('team:manage');
  const name = firstName(useTable('members').get(memberId)?.name ?? '');
  const words = useWorkspace().memberId === memberId ? 'You are away' : `${name} is away`;
  const tag = (
    <View className="min-h-target flex-row items-center justify-center gap-1 rounded-tile border border-dashed border-outline bg-grey-fill px-2.5">
      <Icon name="airplane" ink="grey" size="small" />
      <Text variant="tag" ink="grey" numberOfLines={1} className="shrink">
        {brief ? 'Away' : words}
      </Text>
    </View>
  );
  if (!manages) return tag;
  return (
    <Pressable
      role="button"
      aria-label={words}
      onPress={() => router.push(`/time-off/${id}`)}
      className="max-w-full active:opacity-70"
    >
      {tag}
    </Pressable>
  );
}

/** Everyone who is away on a day. */
export function AwayTags({ day }: { day: Day }): ReactNode {
  const absences = awayOn({ from: day, to: day }, useRecords('absences', {}, { by: 'from' }));
  if (absences.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {absences.map((absence) => (
        <AwayTag key={absence.id} absence={absence} />
      ))}
    </View>
  );
}
