import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '@/domain/calendar/days';
import type { Services } from '../../services';
import { removeFiles } from './storedFiles';
import { attachments, media } from './tables';

/** Long enough for a half-filled booking form or a refused change to be taken up again. */
const GRACE_MS = 30 * DAY_MS;

/** Deletes uploads that no record holds: those never used, and those of deleted records. */
export async function sweepUploads({ database, writer, clock, media: store }: Services): Promise<void> {
  const holders = database.db
    .select()
    .from(attachments)
    .where(and(eq(attachments.businessId, media.businessId), eq(attachments.mediaId, media.id)));
  const unused = and(
    lt(sql`coalesce(${media.releasedAt}, ${media.createdAt})`, addMs(clock(), -GRACE_MS)),
    notExists(holders),
  );
  const owners = await database.db.selectDistinct({ businessId: media.businessId }).from(media).where(unused);
  for (const { businessId } of owners) {
    const deleted = await writer.inBusiness(businessId, { action: 'sweepUploads' }, async ({ db }) =>
      db
        .delete(media)
        .where(and(eq(media.businessId, businessId), unused))
        .returning(),
    );
    for (const upload of deleted) await removeFiles(store, upload);
  }
}
