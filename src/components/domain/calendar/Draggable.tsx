import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Hand } from './useDrag';

/** Less than a scroll view's own threshold, so that the drag wins. */
const LIFT_DISTANCE = 5;
const HOLD_MS = 250;

interface DraggableProps<Item> {
  hand: Hand<Item>;
  item: Item;
  /** It is a whole tile, not a handle, so a finger that swipes up or down over it still scrolls. */
  whole?: boolean;
  children: ReactElement;
}

/** The part that is taken hold of. */
export function Draggable<Item>({ hand, item, whole, children }: DraggableProps<Item>): ReactNode {
  const pan = useMemo(() => {
    const { grip, scrolled, release } = hand;
    const lift = (): void => hand.lift(item);
    const holdFirst = whole && Platform.OS !== 'web';
    const gesture = Gesture.Pan()
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY, x, y }) => {
        grip.set({
          x: absoluteX,
          y: absoluteY,
          fromY: absoluteY,
          fromScroll: scrolled.get(),
          insideX: x,
          insideY: y,
        });
      })
      .onStart(() => scheduleOnRN(lift))
      .onUpdate(({ absoluteX, absoluteY }) => grip.set({ ...grip.get(), x: absoluteX, y: absoluteY }))
      .onEnd((_, success) => scheduleOnRN(release, success ? 'dropped' : 'cancelled'));
    return holdFirst ? gesture.activateAfterLongPress(HOLD_MS) : gesture.minDistance(LIFT_DISTANCE);
  }, [hand, item, whole]);
  return (
    <GestureDetector gesture={pan} touchAction={whole ? 'pan-y' : 'none'}>
      {children}
    </GestureDetector>
  );
}
