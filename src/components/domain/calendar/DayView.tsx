import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { View } from '@/components/ui';
import { useSize } from '@/components/ui/useSize';
import { layOutDay } from '@/domain/schedule/dayLayout';
import { isMovable } from '@/domain/schedule/moves';
import { spanOfDay } from '@/domain/schedule/periods';
import { useDesk } from '@/hooks/useDesk';
import { useBusiness, useMay } from '@/hooks/useSession';
import { lengths } from '@/theme/tokens';
import type { Job } from '@contracts/jobs';
import type { Day } from '@contracts/stored';
import { AwayTags } from '../crew/AwayTags';
import { DayGrid } from './DayGrid';
import { type DayScale, overflows } from './dayScale';
import { Hint } from './Hint';
import { MoveSheet } from './MoveSheet';
import type { MoveJob } from './useMoves';

interface DayViewProps {
  day: Day;
  jobs: Job[];
  /** None of the day's jobs is still to be fetched. */
  whole: boolean;
  /** Whose day it is, if it is not everyone's. */
  assigneeId?: string;
  line: DayScale['line'];
  onMove: MoveJob;
}

export function DayView({ day, jobs, whole, assigneeId, line, onMove }: DayViewProps): ReactNode {
  const { timeZone } = useBusiness();
  const manages = useMay('jobs:manage');
  // Less the gutters and the card's edges. Knowing it saves drawing the day twice.
  const onPhone = useWindowDimensions().width - 2 * (lengths.gutter + 1);
  const [{ width }, measureView] = useSize(useDesk() ? 0 : onPhone);
  const [asked, setAsked] = useState<Job>();
  const scale = useMemo(() => ({ line, width }), [line, width]);
  const span = useMemo(() => spanOfDay(day, timeZone), [day, timeZone]);
  const blocks = useMemo(() => layOutDay(span, jobs), [span, jobs]);

  const measured = width > 0;
  const movable = blocks.some(({ job }) => isMovable(job));
  const hint = [
    whole && blocks.length === 0 && 'No jobs on this day.',
    measured && blocks.some(({ lanes }) => overflows(lanes, scale)) && 'Scroll sideways for more.',
    manages && (movable ? 'Move a job by its handle.' : 'Tap a free hour to add a job.'),
  ].filter(Boolean);

  return (
    <>
      <AwayTags day={day} />
      <View className="flex-1 overflow-hidden rounded-card border border-line bg-white">
        <View onLayout={measureView} className="flex-1">
          {measured && (
            <DayGrid
              key={day}
              day={span}
              blocks={blocks}
              scale={scale}
              assigneeId={assigneeId}
              onMove={onMove}
              onAskMove={setAsked}
            />
          )}
        </View>
      </View>
      {hint.length > 0 && <Hint>{hint.join(' ')}</Hint>}
      {asked && <MoveSheet job={asked} onMove={onMove} onClose={() => setAsked(undefined)} />}
    </>
  );
}
