/** The headings of the crew's week: days along the top, people down the side. */
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Avatar, IconTile, Text, View } from '@/components/ui';
import type { CrewRow } from '@/domain/schedule/crewRows';
import { dayNumber } from '@/domain/schedule/periods';
import { plural } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useFormat } from '@/hooks/useSession';
import type { Day } from '@contracts/stored';

/** The width of the first column, in days. */
export const HEAD_SHARE = 1.3;

export const DayHeads = memo(function DayHeads({
  days,
  roomy,
  onOpenDay,
}: {
  days: Day[];
  roomy: boolean;
  onOpenDay(day: Day): void;
}): ReactNode {
  const format = useFormat();
  const today = useToday();
  return (
    <View role="row" className="flex-row items-center border-b border-line">
      <View role="columnheader" style={{ flex: HEAD_SHARE }}>
        <Text variant="overline" ink="muted" className="px-3">
          Cleaner
        </Text>
      </View>
      {days.map((day) => (
        <View key={day} role="columnheader" className="flex-1">
          <Pressable
            role="button"
            aria-label={format.day(day)}
            onPress={() => onOpenDay(day)}
            className="min-h-13 items-center justify-center hover:bg-soft active:opacity-60"
          >
            <View className={clsx('max-w-full rounded-full px-2.5 py-1', day === today && 'bg-blue')}>
              <Text variant="label" ink={day === today ? 'white' : 'ink'} numberOfLines={1}>
                {format.weekday(day)} {dayNumber(day)}
                {roomy && day === today && ' · Today'}
              </Text>
            </View>
          </Pressable>
        </View>
      ))}
    </View>
  );
});

function RowHead({ lead, children }: { lead: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View role="rowheader" style={{ flex: HEAD_SHARE }}>
      <View className="flex-row items-start gap-2 py-3 pr-1 pl-3">
        {lead}
        <View className="flex-1">{children}</View>
      </View>
    </View>
  );
}

export const CleanerHead = memo(function CleanerHead({
  member,
  bookedMinutes,
  roomy,
}: CrewRow & { roomy: boolean }): ReactNode {
  const format = useFormat();
  return (
    <RowHead lead={roomy && <Avatar name={member.name} />}>
      <Text variant="label" numberOfLines={2}>
        {member.name}
      </Text>
      {member.active ? (
        <Text variant="small" ink="muted">
          <Text variant="smallFigure" ink="muted">
            {format.hours(bookedMinutes)}
          </Text>{' '}
          h booked
        </Text>
      ) : (
        <Text variant="small" ink="red">
          Left the team
        </Text>
      )}
    </RowHead>
  );
});

export function UnassignedHead({ count, roomy }: { count: number; roomy: boolean }): ReactNode {
  return (
    <RowHead lead={roomy && <IconTile name="person-add" tone="amber" />}>
      <Text variant="label" ink="amber">
        Unassigned
      </Text>
      <Text variant="small" ink="grey">
        {plural(count, 'job')}
      </Text>
    </RowHead>
  );
}
