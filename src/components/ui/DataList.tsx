import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useDesk } from '@/hooks/useDesk';
import { Rule } from './Card';
import { type Loading, LoadNotice } from './LoadNotice';
import { LongList } from './LongList';
import { View } from './plain';
import { Text } from './Text';

export interface Column<Item> {
  title: string;
  /** Its share of the width. By default 1. */
  share?: number;
  alignEnd?: boolean;
  cell(item: Item): ReactNode;
}

interface DataListProps<Item> {
  items: Item[];
  /** An item on a phone: usually a `Row` without `onPress`. */
  row(item: Item): ReactNode;
  /** The same on a desk. */
  columns: Column<Item>[];
  onOpen(item: Item): void;
  /** A control of its own before each item, such as a tick box. */
  lead?(item: Item): ReactNode;
  /** Scrolls away above the items. */
  header?: ReactNode;
  empty: ReactElement;
  loading?: Loading;
  onEndReached?(): void;
}

function Cells<Item>({
  columns,
  draw,
}: {
  columns: Column<Item>[];
  draw(column: Column<Item>, index: number): ReactNode;
}): ReactNode {
  return (
    <View className="min-h-13 flex-row items-center gap-4 py-2">
      {columns.map((column, index) => (
        <View
          key={column.title}
          style={{ flex: column.share ?? 1 }}
          className={column.alignEnd ? 'items-end' : 'items-start'}
        >
          {draw(column, index)}
        </View>
      ))}
    </View>
  );
}

/** A long list, of which only what is in view is drawn: one card of rows on a phone, a table on a desk. */
export function DataList<Item extends { id: string }>({
  items,
  row,
  columns,
  onOpen,
  lead,
  header,
  empty,
  loading,
  onEndReached,
}: DataListProps<Item>): ReactNode {
  const desk = useDesk();
  const sides = 'border-x border-line bg-white';
  const inset = lead ? 'pr-[17px] pl-15' : 'px-[17px]';

  function drawCell(item: Item, { cell }: Column<Item>, index: number): ReactNode {
    const content = cell(item);
    if (typeof content !== 'string') return content;
    return (
      <Text variant={index === 0 ? 'strong' : 'body'} className="max-w-full">
        {content}
      </Text>
    );
  }

  return (
    <LongList
      items={items}
      itemHeight={desk ? 53 : 60}
      above={header ? 240 : 120}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <>
          {header ? <View className="gap-2.5 pb-2.5">{header}</View> : null}
          {desk && items.length > 0 && (
            <View aria-hidden className={clsx(sides, inset, 'rounded-t-card border-y')}>
              <Cells
                columns={columns}
                draw={({ title }) => (
                  <Text variant="overline" ink="muted">
                    {title}
                  </Text>
                )}
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={!loading || loading.state === 'ready' ? empty : null}
      ListFooterComponent={<View className="pt-2.5 pb-4">{loading && <LoadNotice of={loading} />}</View>}
      draw={(item, index) => (
        <View className="justify-center">
          {lead && <View className="absolute left-[17px] z-10">{lead(item)}</View>}
          <Pressable
            role="button"
            onPress={() => onOpen(item)}
            className={clsx(
              sides,
              inset,
              'hover:bg-soft active:bg-blue-fill',
              index === 0 && !desk && 'rounded-t-card border-t',
              index === items.length - 1 && 'rounded-b-card border-b',
            )}
          >
            {index > 0 && <Rule />}
            {desk ? (
              <Cells columns={columns} draw={(column, place) => drawCell(item, column, place)} />
            ) : (
              row(item)
            )}
          </Pressable>
        </View>
      )}
    />
  );
}
