import { and, eq, inArray } from 'drizzle-orm';
import { may } from '@/domain/access/roles';
import { KIND_RULES } from '@/domain/kinds';
import { isPhoto } from '@/domain/media/files';
import type { Kind, RecordOf } from '@contracts/kinds';
import { refusal } from '@contracts/refusal';
import type { WriteScope } from '../../records/storage';
import { attachments, media } from './tables';

/** Notes which uploads a record holds. Attaching one shows it to the record's viewers, so only the office attaches another's. */
export async function saveAttachments<K extends Kind>(
  { db, businessId, actor, stamp }: WriteScope,
  kind: K,
  before?: RecordOf<K>,
  after?: RecordOf<K>,
): Promise<void> {
  const { files } = KIND_RULES[kind];
  if (!files) return;
  const recordId = (after ?? before)!.id;
  const [had, has] = [before, after].map((record) => (record ? files.keys(record) : []));

  const dropped = had.filter((key) => !has.includes(key));
  if (dropped.length > 0) {
    await db
      .delete(attachments)
      .where(
        and(
          eq(attachments.businessId, businessId),
          inArray(attachments.mediaId, dropped),
          eq(attachments.kind, kind),
          eq(attachments.recordId, recordId),
        ),
      );
    await db
      .update(media)
      .set({ releasedAt: stamp })
      .where(and(eq(media.businessId, businessId), inArray(media.id, dropped)));
  }

  const added = has.filter((key) => !had.includes(key));
  if (added.length === 0) return;
  const uploads = await db
    .select()
    .from(media)
    .where(and(eq(media.businessId, businessId), inArray(media.id, added)));
  const usable =
    actor && may(actor, 'documents:manage')
      ? uploads
      : uploads.filter(({ uploadedBy }) => uploadedBy === (actor?.id ?? null));
  if (usable.length < added.length) throw refusal('not_found', 'A file is missing. Add it again.');
  if (files.photosOnly && usable.some(({ mimeType }) => !isPhoto(mimeType))) {
    throw refusal('wrong_file_kind', 'Only photos can be added here: JPEG, PNG or HEIC.');
  }
  await db.insert(attachments).values(added.map((mediaId) => ({ businessId, mediaId, kind, recordId })));
}
