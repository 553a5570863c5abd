import { sql } from 'drizzle-orm';
import { may } from '@/domain/access/roles';
import { KIND_RULES } from '@/domain/kinds';
import { isPhoto } from '@/domain/media/files';
import type { Kind, RecordOf } from '@contracts/kinds';
import { refusal } from '@contracts/refusal';
import { isAmong, prepared } from '../../db/statements';
import { sendAhead } from '../../db/transaction';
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
    sendAhead(
      db,
      sql`with detached as (delete from ${attachments}
          where business_id = ${businessId} and media_id ${isAmong(dropped)} and kind = ${kind} and record_id = ${recordId})
        update ${media} set released_at = ${stamp} where business_id = ${businessId} and id ${isAmong(dropped)}`,
    );
  }

  const added = has.filter((key) => !had.includes(key));
  if (added.length === 0) return;
  const uploads = await prepared<{ mimeType: string; uploadedBy: string | null }>(
    db,
    sql`select mime_type as "mimeType", uploaded_by as "uploadedBy" from ${media}
      where business_id = ${businessId} and id ${isAmong(added)}`,
  );
  const usable =
    actor && may(actor, 'documents:manage')
      ? uploads
      : uploads.filter(({ uploadedBy }) => uploadedBy === (actor?.id ?? null));
  if (usable.length < added.length) throw refusal('not_found', 'A file is missing. Add it again.');
  if (files.photosOnly && usable.some(({ mimeType }) => !isPhoto(mimeType))) {
    throw refusal('wrong_file_kind', 'Only photos can be added here: JPEG, PNG or HEIC.');
  }
  sendAhead(
    db,
    sql`insert into ${attachments} (business_id, media_id, kind, record_id)
      select ${businessId}, unnest(${sql.param(added)}::uuid[]), ${kind}, ${recordId}`,
  );
}
