import { and, eq, lt, notExists, type SQL, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '@/domain/calendar/days';
import { inChunks } from '@/domain/lists';
import { later } from '@/domain/records/steps';
import type { Services } from '../../services';
import { removeFiles } from './storedFiles';
import { attachments, media } from './tables';

/** Long enough for a half-filled booking form or a refused change to be taken up again. */
const GRACE_MS = 30 * DAY_MS;
const UPLOADS_A_TASK = 100;

const unheld = notExists(
  sql`(select from ${attachments} where ${attachments.businessId} = ${media.businessId} and ${attachments.mediaId} = ${media.id})`,
);

/** Their files follow in tasks, so that neither a crash nor a store that is away leaves one behind. */
export function deleteUnheldUploads({ writer }: Services, businessId: string, which: SQL): Promise<void> {
  return writer.inBusiness(businessId, { action: 'sweepUploads' }, async (tx) => {
    const deleted = await tx.db
      .delete(media)
      .where(and(eq(media.businessId, businessId), which, unheld))
      .returning({ storedAs: media.storedAs });
    for (const uploads of inChunks(deleted, UPLOADS_A_TASK))
      await tx.run(later('removeUploads', { uploads }));
  });
}

export async function removeUploads(
  services: Services,
  { businessId, uploads }: { businessId: string; uploads: { storedAs: string }[] },
): Promise<void> {
  for (const { storedAs } of uploads) await removeFiles(services.media, { businessId, storedAs });
}

/** Deletes uploads that no record holds: those never used, and those of deleted records. */
export async function sweepUploads(services: Services): Promise<void> {
  const old = lt(sql`coalesce(${media.releasedAt}, ${media.createdAt})`, addMs(services.clock(), -GRACE_MS));
  const owners = await services.database.db
    .selectDistinct({ businessId: media.businessId })
    .from(media)
    .where(and(old, unheld));
  for (const { businessId } of owners) await deleteUnheldUploads(services, businessId, old);
}
