/** Like `Map.groupBy`, which Hermes lacks. Groups and their items keep their order. */
export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key)!.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A copy of `ids`, with those of the records put in or taken out. */
export function toggled(ids: ReadonlySet<string>, records: { id: string }[], on: boolean): Set<string> {
  const next = new Set(ids);
  for (const { id } of records) next[on ? 'add' : 'delete'](id);
  return next;
}

export const inChunks = <T>(items: T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
