import type { Kind, RecordOf } from '@contracts/kinds';
import { asOf } from '../kinds';
import type { Viewer } from '../records/operation';
import { adminsOnly, sightOf } from './roles';

/** A record as it leaves the server: brought up to the present, and without what the viewer may not see. */
export function present<K extends Kind>(kind: K, stored: RecordOf<K>, viewer: Viewer): RecordOf<K> {
  const sight = sightOf(kind, viewer.actor.role);
  if (!sight) throw adminsOnly();
  const record = asOf(kind, stored, viewer);
  if (!sight.fields || (kind === 'members' && record.id === viewer.actor.id)) return record;
  const { id, businessId, createdAt, updatedAt } = record;
  const shown = { id, businessId, createdAt, updatedAt } as RecordOf<K>;
  for (const field of sight.fields) shown[field] = record[field];
  return shown;
}
