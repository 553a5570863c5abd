import { type ReactNode, useDeferredValue, useMemo, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { View } from '@/components/ui';
import { type DayRange, daysIn } from '@/domain/calendar/days';
import { crewRows } from '@/domain/schedule/crewRows';
import { carried, type Cell } from '@/domain/schedule/moves';
import { spanOf, spanOfDay } from '@/domain/schedule/periods';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useBusiness, useMay, useMe } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Member } from '@contracts/members';
import type { Day } from '@contracts/stored';
import { Hint } from './Hint';
import { useDrag, type Pointer } from './useDrag';
import type { MoveJob } from './useMoves';
import { type Carried, CrewCells, LiftedTile } from './CrewCells';
import { CleanerHead, DayHeads, HEAD_SHARE, UnassignedHead } from './CrewHeads';

const ROWS_AT_ONCE = 3;

/** A full week has hundreds of tiles, so the rows in sight are drawn first and the others just after. */
function Lagging({ unless, children }: { unless: boolean; children: ReactNode }): ReactNode {
  const deferred = useDeferredValue(children, null);
  return unless ? children : deferred;
}

interface CrewWeekProps {
  week: DayRange;
  /** The week's. */
  jobs: Job[];
  roomy: boolean;
  onMove: MoveJob;
  onOpenDay(day: Day): void;
}

/** The week on a desk: a row for each cleaner. Unassigned is pinned under them, so that it is always in reach. */
export function CrewWeek({ week, jobs, roomy, onMove, onOpenDay }: CrewWeekProps): ReactNode {
  const { timeZone } = useBusiness();
  const me = useMe();
  const manages = useMay('jobs:manage');
  const members = useRecords('members', manages ? {} : { id: me.id }, { by: 'name' });
  const dates = useMemo(() => daysIn(week), [week]);
  const days = useMemo(
    () => dates.map((day) => ({ day, span: spanOfDay(day, timeZone) })),
    [dates, timeZone],
  );
  const rows = useMemo(
    () => crewRows(spanOf(week, timeZone), jobs, members),
    [week, timeZone, jobs, members],
  );
  const unassigned = useMemo(() => jobs.filter(({ assigneeIds }) => assigneeIds.length === 0), [jobs]);
  // A scroll bar may take some of the rows' width, and what is pinned must line up with them.
  const [width, setWidth] = useState<number>();
  const [topRow, setTopRow] = useState(0);
  const heights = useRef(new Map<Cell['memberId'], number>());

  function rowAt(y: number): number {
    let bottom = 0;
    return rows.findIndex(({ member }) => (bottom += heights.current.get(member.id)!) > y);
  }

  function cellUnder(from: Carried, { x, y, frame, scrolled }: Pointer): Cell | undefined {
    const day = days[Math.floor((x / (width ?? frame.width)) * (HEAD_SHARE + 7) - HEAD_SHARE)]?.day;
    if (!day || y < 0) return undefined;
    if (y > frame.height)
      return y < frame.height + heights.current.get(null)! ? { day, memberId: null } : undefined;
    const member = rows[rowAt(y + scrolled)]?.member;
    return member && (member.active || member.id === from.memberId)
      ? { day, memberId: member.id }
      : undefined;
  }

  const { hand, held, target, scrollRef, frameRef } = useDrag<Carried, Cell>({
    targetOf: cellUnder,
    drop: useAction((from: Carried, to: Cell) => onMove(from.job, carried(from.job, from, to, timeZone))).run,
    targetsBelow: true,
  });

  function drawCells(rowJobs: Job[], member?: Member): ReactNode {
    const memberId = member?.id ?? null;
    return (
      <CrewCells
        member={member}
        days={days}
        jobs={rowJobs}
        hand={manages ? hand : undefined}
        heldId={held?.item.memberId === memberId ? held.item.job.id : undefined}
        targetDay={target?.memberId === memberId ? target.day : undefined}
      />
    );
  }

  return (
    <>
      <View
        role="table"
        aria-label="The week by cleaner"
        className="shrink overflow-hidden rounded-card border border-line bg-white"
      >
        <View style={{ width }}>
          <DayHeads days={dates} roomy={roomy} onOpenDay={onOpenDay} />
        </View>
        <View ref={frameRef} collapsable={false} className="z-10 shrink">
          <Animated.ScrollView
            ref={scrollRef}
            onScroll={({ nativeEvent }) => setTopRow(rowAt(nativeEvent.contentOffset.y))}
            onContentSizeChange={(measured) => setWidth(measured || undefined)}
          >
            {rows.map((row, index) => (
              <View
                key={row.member.id}
                role="row"
                onLayout={({ nativeEvent }) => heights.current.set(row.member.id, nativeEvent.layout.height)}
                className="flex-row border-b border-line"
              >
                <CleanerHead {...row} roomy={roomy} />
                <Lagging unless={index >= topRow && index < topRow + ROWS_AT_ONCE}>
                  {drawCells(row.jobs, row.member)}
                </Lagging>
              </View>
            ))}
          </Animated.ScrollView>
          {held && <LiftedTile hand={hand} {...held} />}
        </View>
        {manages && (
          <View
            onLayout={({ nativeEvent }) => heights.current.set(null, nativeEvent.layout.height)}
            className="max-h-40 border-t border-amber-edge bg-amber-fill/50"
          >
            <ScrollView>
              <View role="row" className="flex-row" style={{ width }}>
                <UnassignedHead roomy={roomy} count={unassigned.length} />
                {drawCells(unassigned)}
              </View>
            </ScrollView>
          </View>
        )}
      </View>
      {manages && (
        <Hint>
          Drag a scheduled job to another day to move it, or to another row to change its cleaner. Open a job
          to do the same without dragging.
        </Hint>
      )}
    </>
  );
}
