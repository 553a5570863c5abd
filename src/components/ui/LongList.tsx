import { memo, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, type FlatListProps, useWindowDimensions } from 'react-native';

interface LongListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  items: Item[];
  draw(item: Item, index: number): ReactNode;
  /** Roughly. With `above`, it tells how many items are in sight before anything has been measured. */
  itemHeight: number;
  /** Roughly how much of the window's height is not the items'. */
  above?: number;
}

/** FlatList draws every row again as it scrolls. */
const Drawn = memo(function Drawn({
  item,
  index,
  draw,
}: Pick<LongListProps<unknown>, 'draw'> & { item: unknown; index: number }): ReactNode {
  return draw(item, index);
});

/** Draws the items in sight first, those near them a few at a time, and the others not at all. */
export function LongList<Item extends { id: string }>({
  items,
  draw,
  itemHeight,
  above = 120,
  onEndReached,
  ...rest
}: LongListProps<Item>): ReactNode {
  const inSight = Math.max(1, Math.ceil((useWindowDimensions().height - above) / itemHeight));
  const [scrolled, setScrolled] = useState(false);
  const before = useDeferredValue(useMemo(() => ({ items, draw }), [items, draw]));
  // Other items, as after a search or on another week, also begin with those in sight.
  const partial = !scrolled && (before.items[0]?.id !== items[0]?.id || before.items.length !== items.length);
  const canWait = (item: Item, index: number): boolean =>
    !scrolled && index >= inSight && before.items[index] === item;
  return (
    <FlatList
      data={partial ? items.slice(0, inSight) : items}
      renderItem={({ item, index }) => (
        <Drawn item={item} index={index} draw={canWait(item, index) ? before.draw : draw} />
      )}
      initialNumToRender={inSight}
      maxToRenderPerBatch={Math.ceil(inSight / 2)}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      onEndReached={partial ? undefined : onEndReached}
      {...rest}
    />
  );
}
