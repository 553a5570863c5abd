import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { sightOf } from '@/domain/access/roles';
import { isPhoto } from '@/domain/media/files';
import type { Viewer } from '@/domain/records/operation';
import type { Kind } from '@contracts/kinds';
import type { MediaSize } from '@contracts/media';
import { type Refusal, refusal } from '@contracts/refusal';
import type { MediaStore } from '../../adapters/media';
import { type Db, prepared } from '../../db/database';
import { toConditions } from '../../records/select';
import type { Scope } from '../../records/storage';
import { readVisible } from '../../records/visible';
import type { Services } from '../../services';
import { storedName } from './storedFiles';
import { attachments, media } from './tables';

type Upload = Omit<typeof media.$inferSelect, 'createdAt'>;

const noSuchFile = (): Refusal => refusal('not_found', 'That file does not exist, or has been deleted.');

export async function needUpload({ db, businessId }: Scope, key: string): Promise<Upload> {
  const [upload] = await prepared<Upload>(
    db,
    sql`select business_id as "businessId", id, mime_type as "mimeType", size_bytes as "sizeBytes", digest,
        stored_as as "storedAs", uploaded_by as "uploadedBy", released_at as "releasedAt"
      from ${media} where business_id = ${businessId} and id = ${key}`,
  );
  if (!upload) throw noSuchFile();
  return upload;
}

/** An upload is for whoever sees a record that holds it, and for its uploader until a record lets go of it. */
export async function needVisibleUpload(db: Db, viewer: Viewer, key: string): Promise<Upload> {
  const businessId = viewer.business.id;
  const upload = await needUpload({ db, businessId }, key);
  if (upload.uploadedBy === viewer.actor.id && !upload.releasedAt) return upload;

  const holders = await prepared<{ kind: Kind; ids: string[] }>(
    db,
    sql`select kind, array_agg(record_id) as ids from ${attachments}
      where business_id = ${businessId} and media_id = ${key} group by kind`,
  );
  for (const { kind, ids } of holders.filter((holder) => sightOf(holder.kind, viewer.actor.role))) {
    const conditions = toConditions(kind, { id: { in: ids } });
    if ((await readVisible(db, viewer, kind, { conditions, limit: 1 })).length > 0) return upload;
  }
  throw noSuchFile();
}

export function openUpload(store: MediaStore, upload: Upload, size: MediaSize): Promise<Readable> {
  if (size === 'thumb' && !isPhoto(upload.mimeType))
    throw refusal('not_found', 'Only a photo has a thumbnail.');
  return store.open(storedName(upload, size));
}

/** For the server's own use, such as a logo on a page or in a PDF. It does not ask who may see the file. */
export async function readMedia(
  services: Pick<Services, 'database' | 'media'>,
  businessId: string,
  key: string,
  size: MediaSize,
): Promise<{ bytes: Buffer; mimeType: string }> {
  const upload = await needUpload({ db: services.database.db, businessId }, key);
  return { bytes: await buffer(await openUpload(services.media, upload, size)), mimeType: upload.mimeType };
}
