import clsx from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { LongList, Rule, Text, View } from '@/components/ui';
import type { DayRange } from '@/domain/calendar/days';
import type { Timesheet } from '@/domain/time/timesheets';
import type { TimeClaim } from '@contracts/time';
import { OvertimeNote } from '../payroll/OvertimeNote';
import { EntryLine, MemberLine, SumLines, UnpaidLine } from './TimesheetLines';

interface TimesheetListProps {
  sheets: Timesheet[];
  range: DayRange;
  /** What was removed or declined in the period. */
  unpaid: TimeClaim[];
  /** The member whose entries show from the start. */
  openAtFirst?: string;
  onAdd(memberId: string): void;
  header: ReactElement;
}

interface Line {
  id: string;
  type: 'member' | 'entry' | 'claim' | 'sum';
  content: ReactNode;
  /** It closes its member's card. */
  last?: boolean;
}

/** A card for each member, which opens into their entries. All lines are one list, so a year's stay quick. */
export function TimesheetList({
  sheets,
  range,
  unpaid,
  openAtFirst,
  onAdd,
  header,
}: TimesheetListProps): ReactNode {
  const [toggled, setToggled] = useState<Record<string, boolean>>({});

  const lines = sheets.flatMap((sheet): Line[] => {
    const { id } = sheet.member;
    const open = toggled[id] ?? (id === openAtFirst || sheets.length === 1);
    const head: Line = {
      id,
      type: 'member',
      last: !open,
      content: (
        <MemberLine sheet={sheet} open={open} onPress={() => setToggled({ ...toggled, [id]: !open })} />
      ),
    };
    if (!open) return [head];
    return [
      head,
      ...sheet.entries.map((entry): Line => ({
        id: entry.id,
        type: 'entry',
        content: <EntryLine entry={entry} />,
      })),
      ...unpaid
        .filter(({ memberId }) => memberId === id)
        .map((claim): Line => ({
          id: `claim ${claim.id}`,
          type: 'claim',
          content: <UnpaidLine claim={claim} />,
        })),
      {
        id: `sum ${id}`,
        type: 'sum',
        last: true,
        content: <SumLines sheet={sheet} onAdd={() => onAdd(id)} />,
      },
    ];
  });

  return (
    <LongList
      items={lines}
      itemHeight={50}
      ListHeaderComponent={header}
      ListFooterComponent={
        lines.length > 0 ? (
          <View className="gap-1 pb-6">
            <OvertimeNote range={range} />
            <Text variant="small" ink="grey" className="px-0.5">
              Running entries count once they are clocked out. Each wage is rounded on its own.
            </Text>
          </View>
        ) : null
      }
      draw={({ type, content, last }) => (
        <View
          className={clsx(
            'border-x border-line bg-white px-[17px]',
            type === 'member' && 'rounded-t-card border-t',
            last && 'mb-2 rounded-b-card border-b',
          )}
        >
          {type !== 'member' && <Rule />}
          {content}
        </View>
      )}
    />
  );
}
