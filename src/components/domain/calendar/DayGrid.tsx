import clsx from 'clsx';
import { type ReactNode, useRef } from 'react';
import { Pressable, ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { Text, View } from '@/components/ui';
import { clockTimeOf, dayOf } from '@/domain/calendar/days';
import { briefTime } from '@/domain/schedule/briefTimes';
import { type Block, hoursOf, openingMinute } from '@/domain/schedule/dayLayout';
import { slidBy, type Slot } from '@/domain/schedule/moves';
import { minutesFrom, type Span } from '@/domain/schedule/periods';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useBusiness, useFormat, useMay } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import type { Instant } from '@contracts/stored';
import { DayBlock, LiftedBlock } from './DayBlock';
import { type DayScale, heightAt, lanesWidth, minuteHeight, rulerWidth } from './dayScale';
import { openNewJob } from './newJob';
import { useDrag } from './useDrag';
import type { MoveJob } from './useMoves';

interface DayGridProps {
  day: Span;
  blocks: Block[];
  scale: DayScale;
  assigneeId?: string;
  onMove: MoveJob;
  onAskMove(job: Job): void;
}

/** The hours of a day, with its jobs laid over them. */
export function DayGrid({ day, blocks, scale, assigneeId, onMove, onAskMove }: DayGridProps): ReactNode {
  const { timeZone } = useBusiness();
  const format = useFormat();
  const now = useNow();
  const manages = useMay('jobs:manage');
  const opened = useRef(false);
  const { hand, held, target, scrollRef, frameRef } = useDrag<Block, Slot>({
    targetOf: ({ job }, { travelled }) => slidBy(job, travelled / minuteHeight(scale), day),
    drop: useAction(({ job }: Block, to: Slot) => onMove(job, to)).run,
  });

  const hours = hoursOf(day);
  const topOf = (instant: Instant): number => heightAt(minutesFrom(day.start, instant), scale);
  /** A strip whose middle is at that time. */
  const across = (instant: Instant): { top: number; height: number } => ({
    top: topOf(instant) - scale.line,
    height: 2 * scale.line,
  });
  const size = {
    height: Math.max(topOf(day.end), ...blocks.map(({ bottom }) => heightAt(bottom, scale))),
    width: lanesWidth(Math.max(1, ...blocks.map(({ lanes }) => lanes)), scale),
  };

  function scrollToWork(): void {
    if (opened.current) return;
    opened.current = true;
    scrollRef.current?.scrollTo({
      y: openingMinute(day, blocks, now) * minuteHeight(scale),
      animated: false,
    });
  }

  return (
    <View ref={frameRef} collapsable={false} className="flex-1">
      <Animated.ScrollView
        role="region"
        aria-label="Hours of the day"
        tabIndex={0}
        ref={scrollRef}
        onContentSizeChange={scrollToWork}
      >
        <View className="flex-row">
          <View aria-hidden style={{ width: rulerWidth(scale) }}>
            {hours.map((hour) => (
              <View key={hour} className="absolute right-1.5 justify-center" style={across(hour)}>
                <Text variant="fine" ink="muted" numberOfLines={1}>
                  {briefTime(hour, format)}
                </Text>
              </View>
            ))}
          </View>
          <ScrollView horizontal bounces={false}>
            <View style={size}>
              {hours.map((hour) => (
                <Pressable
                  key={hour}
                  role="button"
                  aria-label={`New job at ${format.time(hour)}`}
                  aria-hidden={!manages}
                  disabled={!manages}
                  tabIndex={-1}
                  onPress={() =>
                    openNewJob({ day: dayOf(hour, timeZone), time: clockTimeOf(hour, timeZone), assigneeId })
                  }
                  className={clsx(
                    'absolute inset-x-0 border-t border-line',
                    manages && 'hover:bg-soft active:bg-blue-fill',
                  )}
                  style={{ top: topOf(hour), height: 60 * minuteHeight(scale) }}
                />
              ))}
              {blocks.map((block) => (
                <DayBlock
                  key={block.job.id}
                  block={block}
                  day={day}
                  scale={scale}
                  hand={hand}
                  vacated={block.job.id === held?.item.job.id}
                  onAskMove={onAskMove}
                />
              ))}
              {held && (
                <LiftedBlock
                  block={held.item}
                  to={target ?? held.item.job}
                  day={day}
                  scale={scale}
                  hand={hand}
                />
              )}
            </View>
          </ScrollView>
          {now >= day.start && now < day.end && (
            <View
              role="img"
              aria-label={`Now, ${format.time(now)}`}
              pointerEvents="none"
              className="absolute right-0 flex-row items-center"
              style={[across(now), { left: rulerWidth(scale) }]}
            >
              <View className="-ml-1 size-2.5 rounded-full bg-red" />
              <View className="h-0.5 flex-1 bg-red" />
            </View>
          )}
          {target && (
            <View
              pointerEvents="none"
              className="absolute inset-x-0 flex-row items-center"
              style={across(target.start)}
            >
              <View className="items-center rounded-full bg-blue py-0.5" style={{ width: rulerWidth(scale) }}>
                <Text variant="tag" ink="white">
                  {format.time(target.start).split(' ')[0]}
                </Text>
              </View>
              <View className="flex-1 border border-dashed border-blue" />
            </View>
          )}
        </View>
      </Animated.ScrollView>
    </View>
  );
}
