import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { Icon, Text, View } from '@/components/ui';
import { briefTimes } from '@/domain/schedule/briefTimes';
import type { Block } from '@/domain/schedule/dayLayout';
import { isMovable, type Slot } from '@/domain/schedule/moves';
import type { Span } from '@/domain/schedule/periods';
import { useFormat, useMay } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { boxOf, type DayScale } from './dayScale';
import { Draggable } from './Draggable';
import { JobTile, LIFTED, TileWords } from './JobTile';
import type { Hand } from './useDrag';
import { useCustomerName } from './useCustomerName';

// All in lines of text.
const MOST_LINES = 4;
const PADDING_LINES = 0.5;
const KNOB_LINES = 1.25;
const WIDE_ENOUGH_FOR_KNOB = 7.5;

interface BlockProps {
  block: Block;
  day: Span;
  scale: DayScale;
  hand: Hand<Block>;
}

/** As many of a job's lines as its block has room for. */
function BlockWords({ block, day, scale }: Omit<BlockProps, 'hand'>): ReactNode {
  const { width, height } = boxOf(block, scale);
  const knobInTheWay =
    useMay('jobs:manage') && isMovable(block.job) && width < WIDE_ENOUGH_FOR_KNOB * scale.line;
  const lines = height / scale.line - PADDING_LINES - (knobInTheWay ? KNOB_LINES : 0);
  return (
    <TileWords job={block.job} day={day} namesCrew={lines >= MOST_LINES} short={lines < MOST_LINES - 1} />
  );
}

function Knob({ lifted }: { lifted?: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'absolute right-[3px] bottom-[3px] rounded-full border p-[2px]',
        lifted ? 'border-blue bg-blue' : 'border-blue-edge bg-white',
      )}
    >
      <Icon name="move" ink={lifted ? 'white' : 'blue'} size="medium" />
    </View>
  );
}

export const DayBlock = memo(function DayBlock({
  vacated,
  onAskMove,
  ...props
}: BlockProps & { vacated: boolean; onAskMove(job: Job): void }): ReactNode {
  const { block, day, scale, hand } = props;
  const { job } = block;
  const format = useFormat();
  const customer = useCustomerName(job);
  const movable = useMay('jobs:manage') && isMovable(job);
  const box = boxOf(block, scale);

  // A long job's words stay in sight after its start has scrolled away.
  const { scrolled } = hand;
  const slack = Math.max(0, box.height - (MOST_LINES + PADDING_LINES) * scale.line);
  const inSight = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(scrolled.get() - box.top, 0, slack) }],
  }));

  return (
    <View className="absolute" style={box}>
      <JobTile job={job} vacated={vacated} className="flex-1">
        <Animated.View style={inSight}>
          {vacated ? (
            <Text variant="fine" ink="grey" className="px-1.5 py-1">
              Was {briefTimes(job, day, format)}
            </Text>
          ) : (
            <BlockWords {...props} />
          )}
        </Animated.View>
      </JobTile>
      {movable && (
        <Draggable hand={hand} item={block}>
          <Pressable
            role="button"
            aria-label={`Move ${customer}`}
            onPress={vacated ? undefined : () => onAskMove(job)}
            className={clsx('absolute right-0 bottom-0 size-target cursor-grab', vacated && 'opacity-0')}
          >
            <Knob />
          </Pressable>
        </Draggable>
      )}
    </View>
  );
});

/** The copy that follows the pointer, showing the times that it would get. */
export function LiftedBlock({ to, hand, block, ...props }: BlockProps & { to: Slot }): ReactNode {
  const { grip, scrolled } = hand;
  const following = useAnimatedStyle(() => {
    const { y, fromY, fromScroll } = grip.get();
    return { transform: [{ translateY: y - fromY + scrolled.get() - fromScroll }] };
  });
  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: 'absolute' }, boxOf(block, props.scale), following]}
    >
      <View className={clsx(LIFTED, 'flex-1')}>
        <BlockWords {...props} block={{ ...block, job: { ...block.job, ...to } }} />
        <Knob lifted />
      </View>
    </Animated.View>
  );
}
