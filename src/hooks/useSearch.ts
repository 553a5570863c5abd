import { useMemo } from 'react';
import { searchFor } from '@/domain/text/search';

/** The items that match what is typed. `textOf` gives folded text, and runs only once somebody searches. */
export function useSearch<Item>(items: Item[], textOf: (item: Item) => string, typed: string): Item[] {
  const searching = typed !== '';
  const texts = useMemo(() => (searching ? items.map(textOf) : undefined), [searching, items, textOf]);
  return useMemo(() => {
    const matches = searchFor(typed);
    return texts ? items.filter((_, index) => matches(texts[index])) : items;
  }, [items, texts, typed]);
}
