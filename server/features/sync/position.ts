/** How far a device has synced: what its cursor holds. */
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import * as field from '@contracts/fields';
import { KIND_NAMES } from '@contracts/kinds';
import { refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import { type Db, prepared } from '../../db/database';
import { stamps } from '../../db/tables';
import { decodeCursor } from '../../http/cursor';
import type { MemberCall } from '../../http/serve';

const positionSchema = z.object({
  /** The epoch, member and role that the device's records were read under. */
  view: z.string(),
  /** The device has every change up to this stamp. Without it, it is still taking the working set. */
  since: field.instant.optional(),
  /** A pass through the kinds that needs more than one page. */
  pass: z
    .object({
      began: field.instant,
      upTo: field.instant,
      kind: z.enum(KIND_NAMES),
      after: z.tuple([field.instant, field.id]).optional(),
    })
    .optional(),
});
export type Position = z.output<typeof positionSchema>;

export function positionOf(cursor: string | undefined, { caller, actor }: MemberCall): Position {
  const view = `${caller.epoch} ${actor.id} ${actor.role}`;
  if (!cursor) return { view };
  const position = decodeCursor(positionSchema, cursor, 'cursor');
  if (position.view !== view) {
    throw refusal('stale_cursor', 'What you may see has changed. Sync again from the start.');
  }
  return position;
}

export const isCurrent = ({ since, pass }: Position, stamp: Instant): boolean => !pass && since === stamp;

export async function latestStamp(db: Db, businessId: string): Promise<Instant> {
  const [{ stamp }] = await prepared<{ stamp: Instant }>(
    db,
    sql`select stamp from ${stamps} where business_id = ${businessId}`,
  );
  return stamp;
}
