/** Dragging a job in a scroll view. The pointer is followed on the UI thread; React hears only of a new target. */
import { useNavigation } from 'expo-router';
import equal from 'fast-deep-equal';
import { type RefObject, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import Animated, {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { isMovable, slotOf } from '@/domain/schedule/moves';
import { useTable } from '@/hooks/useRecords';
import { lengths } from '@/theme/tokens';
import type { Job } from '@contracts/jobs';

/** A pointer that only passes an edge does not scroll. */
const EDGE_WAIT_MS = 250;
const SCROLL_PER_MS = 0.35;

/** The pointer in the window, now and when it came down. */
interface Grip {
  x: number;
  y: number;
  fromY: number;
  fromScroll: number;
  /** Where it took hold, from the corner of what it holds. */
  insideX: number;
  insideY: number;
}

export interface Pointer {
  /** From the corner of the scroll view's frame. */
  x: number;
  y: number;
  frame: LayoutRectangle;
  scrolled: number;
  /** How far down the content it has come. */
  travelled: number;
}

export interface Held<Item> {
  item: Item;
  frame: LayoutRectangle;
}

/** The same object for the life of a view, so that rows need not be drawn again. */
export interface Hand<Item> {
  grip: SharedValue<Grip>;
  scrolled: SharedValue<number>;
  lift(item: Item): void;
  release(outcome: 'dropped' | 'cancelled'): void;
}

interface DragOptions<Item, Target> {
  targetOf(item: Item, pointer: Pointer): Target | undefined;
  drop(item: Item, target: Target): Promise<void>;
  /** There are targets under the scroll view too, so a pointer there does not scroll it. */
  targetsBelow?: boolean;
}

interface Drag<Item, Target> {
  hand: Hand<Item>;
  held?: Held<Item>;
  target?: Target;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** For a view of just the scroll view's size. */
  frameRef: RefObject<View | null>;
}

export function useDrag<Item extends { job: Job }, Target>({
  targetOf,
  drop,
  targetsBelow,
}: DragOptions<Item, Target>): Drag<Item, Target> {
  const navigation = useNavigation();
  const jobs = useTable('jobs');
  const frameRef = useRef<View>(null);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrolled = useScrollOffset(scrollRef);
  const grip = useSharedValue<Grip>({ x: 0, y: 0, fromY: 0, fromScroll: 0, insideX: 0, insideY: 0 });
  const [held, setHeld] = useState<Held<Item>>();
  const [target, setTarget] = useState<Target>();
  const [outcome, release] = useState<'dropped' | 'cancelled'>();

  const hand = useMemo(() => {
    function lift(item: Item): void {
      release(undefined);
      frameRef.current?.measureInWindow((x, y, width, height) =>
        setHeld({ item, frame: { x, y, width, height } }),
      );
    }
    return { grip, scrolled, lift, release };
  }, [grip, scrolled]);

  // A browser reports an offset of zero for a view that is covered while it scrolls. Left to disagree with
  // the view, that offset would drop a job on another cleaner than the one under the pointer.
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        scrollRef.current?.scrollTo({ y: scrolled.get(), animated: false }),
      ),
    [navigation, scrollRef, scrolled],
  );

  function aim({ item, frame }: Held<Item>): Target | undefined {
    const { x, y, fromY, fromScroll } = grip.get();
    const travelled = y - fromY + scrolled.get() - fromScroll;
    return targetOf(item, { x: x - frame.x, y: y - frame.y, frame, scrolled: scrolled.get(), travelled });
  }

  const follow = useEffectEvent((lifted: Held<Item>) => {
    // Someone else may start, move or delete the job while it is in the air.
    const job = jobs.get(lifted.item.job.id);
    if (!job || !isMovable(job) || !equal(slotOf(job), slotOf(lifted.item.job))) return release('cancelled');
    const next = aim(lifted);
    if (!equal(next, target)) setTarget(next);
  });

  const letGo = useEffectEvent(async (lifted: Held<Item>) => {
    const last = aim(lifted);
    if (outcome === 'dropped' && last) await drop(lifted.item, last);
    // A browser follows the release with a click, which must not open what was dragged.
    setTimeout(() => {
      setHeld(undefined);
      setTarget(undefined);
      release(undefined);
    });
  });

  useEffect(() => {
    if (!held) return;
    if (outcome) return void letGo(held);
    const { y: top, height } = held.frame;
    let [before, atEdgeMs] = [0, 0];
    let request = requestAnimationFrame(function tick(now) {
      const passed = now - (before || now);
      const y = grip.get().y - top;
      const atBottom = y > height - lengths.target && !(targetsBelow && y > height);
      const direction = y < lengths.target ? -1 : Number(atBottom);
      [before, atEdgeMs] = [now, direction ? atEdgeMs + passed : 0];
      if (atEdgeMs > EDGE_WAIT_MS) {
        scrollRef.current?.scrollTo({
          y: scrolled.get() + direction * passed * SCROLL_PER_MS,
          animated: false,
        });
      }
      follow(held);
      request = requestAnimationFrame(tick);
    });
    return () => cancelAnimationFrame(request);
  }, [held, outcome, grip, scrolled, scrollRef, targetsBelow]);

  return { hand, held, target, scrollRef, frameRef };
}
