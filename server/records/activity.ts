/** The activity log: who changed what, one line a write. */
import { sql } from 'drizzle-orm';
import equal from 'fast-deep-equal';
import { prepared } from '../db/database';
import { activity, type LoggedChange } from '../db/tables';
import type { WriteScope, Written } from './storage';

/** An old door code has no business outliving its replacement. */
const WITHHELD = [null, null];

function toLogged({ kind, before, after }: Written): LoggedChange {
  if (!before || !after) return { type: after ? 'insert' : 'remove', kind, id: (after ?? before)!.id };
  const changed = Object.entries(after)
    .filter(([name, value]) => name !== 'updatedAt' && !equal(before[name as 'id'], value))
    .map(([name, value]) => [name, name === 'crewNotes' ? WITHHELD : [before[name as 'id'], value]]);
  return { type: 'update', kind, id: after.id, fields: Object.fromEntries(changed) };
}

export async function logActivity(
  { db, businessId, stamp, actor }: WriteScope,
  action: string,
  written: Written[],
): Promise<void> {
  await prepared(
    db,
    sql`insert into ${activity} (business_id, at, member_id, action, changes)
      values (${businessId}, ${stamp}, ${actor?.id ?? null}, ${action}, ${JSON.stringify(written.map(toLogged))})`,
  );
}
