import clsx from 'clsx';
import { memo, type ReactNode, useMemo } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { View } from '@/components/ui';
import { awayOn } from '@/domain/crew/absences';
import { type Cell, isMovable } from '@/domain/schedule/moves';
import { jobsIn, type Span } from '@/domain/schedule/periods';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Member } from '@contracts/members';
import type { Day } from '@contracts/stored';
import { AwayTag } from '../crew/AwayTags';
import { HEAD_SHARE } from './CrewHeads';
import { Draggable } from './Draggable';
import { JobTile, LIFTED, TileWords } from './JobTile';
import { openNewJob } from './newJob';
import type { Hand, Held } from './useDrag';

/** A job, and the cell that it is taken from. */
export interface Carried extends Cell {
  job: Job;
  span: Span;
}

const CellTile = memo(function CellTile({
  job,
  day,
  memberId,
  span,
  hand,
  vacated,
}: Carried & { hand?: Hand<Carried>; vacated: boolean }): ReactNode {
  const item = useMemo(() => ({ job, day, memberId, span }), [job, day, memberId, span]);
  const tile = (
    <JobTile job={job} vacated={vacated}>
      <TileWords job={job} day={span} />
    </JobTile>
  );
  if (!hand || !isMovable(job)) return tile;
  return (
    <Draggable hand={hand} item={item} whole>
      <View collapsable={false}>{tile}</View>
    </Draggable>
  );
});

interface CrewCellsProps {
  /** Without one, the row is Unassigned. */
  member?: Member;
  days: { day: Day; span: Span }[];
  jobs: Job[];
  /** Without one, nothing can be moved or added. */
  hand?: Hand<Carried>;
  heldId?: string;
  targetDay?: Day;
}

/** The seven days of one row of the crew's week. */
export const CrewCells = memo(function CrewCells({
  member,
  days,
  jobs,
  hand,
  heldId,
  targetDay,
}: CrewCellsProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const absences = useRecords('absences').filter(({ memberId }) => memberId === member?.id);
  return days.map(({ day, span }) => (
    <View
      key={day}
      role="cell"
      className={clsx('flex-1', day === targetDay ? 'bg-track' : member && day === today && 'bg-page')}
    >
      {hand && member?.active !== false && (
        <Pressable
          role="button"
          aria-label={`New job on ${format.day(day)}, ${member?.name ?? 'Unassigned'}`}
          tabIndex={-1}
          onPress={() => openNewJob({ day, assigneeId: member?.id })}
          className="absolute inset-0 hover:bg-track/40 active:bg-track"
        />
      )}
      <View pointerEvents="box-none" className="grow gap-1 border-l border-line px-1 pt-1 pb-4">
        {awayOn({ from: day, to: day }, absences).map((absence) => (
          <AwayTag key={absence.id} absence={absence} brief />
        ))}
        {jobsIn(span, jobs).map((job) => (
          <CellTile
            key={job.id}
            job={job}
            day={day}
            memberId={member?.id ?? null}
            span={span}
            hand={hand}
            vacated={job.id === heldId}
          />
        ))}
      </View>
    </View>
  ));
});

/** The copy that follows the pointer. */
export function LiftedTile({
  hand: { grip },
  item,
  frame,
}: Held<Carried> & { hand: Hand<Carried> }): ReactNode {
  const following = useAnimatedStyle(() => {
    const { x, y, insideX, insideY } = grip.get();
    return { transform: [{ translateX: x - insideX - frame.x }, { translateY: y - insideY - frame.y }] };
  });
  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: 'absolute', width: frame.width / (HEAD_SHARE + 7) }, following]}
    >
      <View className={clsx(LIFTED, 'mr-2')}>
        <TileWords job={item.job} day={item.span} />
      </View>
    </Animated.View>
  );
}
