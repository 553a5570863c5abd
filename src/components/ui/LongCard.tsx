import { type ReactNode, useState } from 'react';
import { Button } from './Button';
import { RowCard } from './Card';

const AT_A_TIME = 30;

interface LongCardProps<Item> {
  items: Item[];
  /** It gives each row its key. */
  row(item: Item, index: number): ReactNode;
  atFirst: number;
  /** Follows the last item, once that is in sight. */
  children?: ReactNode;
}

/** A card of rows that may be hundreds, inside something else that scrolls. They are drawn a few at a time. */
export function LongCard<Item>({ items, row, atFirst, children }: LongCardProps<Item>): ReactNode {
  const [asked, setAsked] = useState(atFirst);
  // The button would take the room of one last row.
  const drawn = items.length > asked + 1 ? asked : items.length;
  const more = Math.min(AT_A_TIME, items.length - drawn);
  return (
    <RowCard>
      {items.slice(0, drawn).map(row)}
      {more > 0 ? (
        <Button kind="plain" label={`Show ${more} more`} onPress={() => setAsked(drawn + AT_A_TIME)} />
      ) : (
        children
      )}
    </RowCard>
  );
}
