import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, useWindowDimensions } from 'react-native';
import { View } from '@/components/ui';

const MOST_ZOOM = 5;
const DOUBLE_TAP = { zoom: 2.5, withinMs: 300, slack: 8 };
const SWIPE_DISTANCE = 60;

interface Point {
  x: number;
  y: number;
}
type Pose = Point & { scale: number };
/** The middle of the fingers, from the middle of the screen, and how far apart they are. */
type Grip = Point & { spread: number };

const WHOLE: Pose = { x: 0, y: 0, scale: 1 };

const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** Zooms so that what was under `from` ends up under `to`. */
const moved = (pose: Pose, from: Point, to: Point, scale: number): Pose => ({
  scale,
  x: to.x - ((from.x - pose.x) * scale) / pose.scale,
  y: to.y - ((from.y - pose.y) * scale) / pose.scale,
});

/** Fills the screen. Pinch or double-tap to zoom, drag to look around, and swipe while it is whole. */
export function Zoomable({
  onSwipe,
  children,
}: {
  onSwipe(step: number): void;
  children: ReactNode;
}): ReactNode {
  const { width, height } = useWindowDimensions();
  const [pose, setPose] = useState(WHOLE);
  const start = useRef({ pose, grip: { x: 0, y: 0, spread: 0 }, tap: false });
  const lastTapMs = useRef(0);

  function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
    const [a = nativeEvent, b = a] = nativeEvent.touches;
    return {
      x: (a.pageX + b.pageX - width) / 2,
      y: (a.pageY + b.pageY - height) / 2,
      spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
    };
  }

  function move(event: GestureResponderEvent): void {
    const grip = gripOf(event);
    // A finger has joined or left, so the gesture goes on from here.
    if (!grip.spread !== !start.current.grip.spread) start.current = { pose, grip, tap: false };
    const from = start.current;
    if (Math.hypot(grip.x - from.grip.x, grip.y - from.grip.y) > DOUBLE_TAP.slack) from.tap = false;
    const scale = within(from.pose.scale * (grip.spread / from.grip.spread || 1), 1, MOST_ZOOM);
    const next = moved(from.pose, from.grip, grip, scale);
    setPose(scale > 1 ? next : { ...WHOLE, x: grip.spread ? 0 : next.x });
  }

  function release({ nativeEvent: { timestamp } }: GestureResponderEvent): void {
    const { grip, tap } = start.current;
    const twice = tap && timestamp - lastTapMs.current < DOUBLE_TAP.withinMs;
    lastTapMs.current = tap && !twice ? timestamp : 0;
    if (pose.scale === 1 && Math.abs(pose.x) > SWIPE_DISTANCE) onSwipe(-Math.sign(pose.x));
    const { x, y, scale } = twice ? moved(pose, grip, grip, pose.scale > 1 ? 1 : DOUBLE_TAP.zoom) : pose;
    const [reachX, reachY] = [width, height].map((side) => (side * (scale - 1)) / 2);
    setPose({ scale, x: within(x, -reachX, reachX), y: within(y, -reachY, reachY) });
  }

  return (
    <View
      className="absolute inset-0 touch-none overflow-hidden select-none"
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        start.current = { pose, grip: gripOf(event), tap: true };
      }}
      onResponderMove={move}
      onResponderRelease={release}
    >
      <View
        className="flex-1"
        style={{ transform: [{ translateX: pose.x }, { translateY: pose.y }, { scale: pose.scale }] }}
      >
        {children}
      </View>
    </View>
  );
}
