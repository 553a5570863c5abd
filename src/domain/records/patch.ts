/** Two people, one record: changes to different fields merge, and the same field is a conflict. */
import equal from 'fast-deep-equal';
import { instant } from '@contracts/fields';
import { type Kind, KINDS, type RecordOf } from '@contracts/kinds';
import { refusal } from '@contracts/refusal';
import { present } from '../access/present';
import type { Viewer } from './operation';

type Values = Record<string, unknown>;

/** A blank is a blank, and an instant is the same however the caller spells it. */
const same = (stored: unknown, other: unknown): boolean =>
  equal(stored ?? '', other ?? '') ||
  (typeof stored === 'string' && stored === instant.safeParse(other).data);

/**
 * Refuses a patch if a field that it sets now holds a third value: neither the one last seen nor the one
 * wanted. Fields named in `together` count as one.
 */
export function refuseConflict<K extends Kind>(
  kind: K,
  record: RecordOf<K>,
  { was, ...wanted }: Values & { was?: Values },
  viewer: Viewer,
  together: string[] = [],
): void {
  if (!was) return;
  const current: Values = present(kind, record, viewer);
  const clashes = Object.keys(wanted).filter((name) => {
    if (wanted[name] === undefined) return false;
    const seen = (together.includes(name) ? together : [name]).filter((field) => field in was);
    const intended = (field: string): unknown => (wanted[field] === undefined ? was[field] : wanted[field]);
    return (
      seen.some((field) => !same(current[field], was[field])) &&
      seen.some((field) => !same(current[field], intended(field)))
    );
  });
  if (clashes.length === 0) return;
  throw refusal('conflict', `Someone else has changed this ${KINDS[kind].noun} meanwhile.`, {
    current,
    fields: Object.fromEntries(clashes.map((name) => [name, 'Someone else has changed this meanwhile.'])),
  });
}

/** The patch that takes a form from the values it opened with to the ones it holds now. */
export function patchBetween<T extends object>(
  before: { [F in keyof T]?: unknown },
  after: T,
  together: (keyof T)[] = [],
): Partial<T> & { was: Values } {
  const changed = (Object.keys(after) as (keyof T)[]).filter((field) => !same(before[field], after[field]));
  const fields = changed.some((field) => together.includes(field)) ? [...changed, ...together] : changed;
  return {
    ...(Object.fromEntries(fields.map((field) => [field, after[field]])) as Partial<T>),
    was: Object.fromEntries(fields.map((field) => [field, before[field]])),
  };
}
