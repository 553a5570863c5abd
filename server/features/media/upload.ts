import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { may } from '@/domain/access/roles';
import { mediaEndpoints, type uploadQuery } from '@contracts/media';
import type { Member } from '@contracts/members';
import { refusal } from '@contracts/refusal';
import type { Db } from '../../db/database';
import { hourlyLimit, networkOf } from '../../http/hourlyLimit';
import { receiptOf } from '../../http/serve';
import type { Transaction } from '../../records/writer';
import type { Services } from '../../services';
import { signedOut } from '../accounts/sessions';
import { needBusinessAt } from '../business/slugs';
import { needUpload } from './read';
import { receiveFile } from './receive';
import { putFiles, removeFiles } from './storedFiles';
import { media } from './tables';

const spendPublicUpload = hourlyLimit(60, 'photos');

/** A member, or with a booking link's slug a customer. */
async function uploaderOf(
  db: Db,
  { caller, ip }: FastifyRequest,
  slug?: string,
): Promise<{ businessId: string; actor?: Member; userId?: string }> {
  if (slug !== undefined) {
    const business = await needBusinessAt(db, slug);
    await spendPublicUpload(db, networkOf({ ip }));
    return { businessId: business.id };
  }
  if (!caller) throw signedOut();
  if (!caller.member) throw refusal('forbidden', 'Create a business or join one first.');
  return { businessId: caller.member.businessId, actor: caller.member, userId: caller.userId };
}

/** Files are stored before their row and under a name of their own, so that no repeat can overwrite one. */
export async function takeUpload(
  { database, writer, media: store }: Services,
  request: FastifyRequest,
): Promise<{ key: string }> {
  const query = request.query as z.infer<typeof uploadQuery>;
  const { businessId, actor, userId } = await uploaderOf(database.db, request, query.slug);
  const key = query.key ?? randomUUID();
  const use = actor && may(actor, 'documents:manage') ? 'document' : 'photo';

  const upload = await receiveFile(request, use, async (file) => {
    const place = { businessId, storedAs: randomUUID() };
    await putFiles(store, place, file);
    const { mimeType, digest, full } = file;
    return { ...place, id: key, mimeType, digest, sizeBytes: full.length, uploadedBy: actor?.id ?? null };
  });

  let inserted = false;
  async function record(tx: Transaction): Promise<{ key: string }> {
    const row = { ...upload, createdAt: tx.stamp };
    inserted = Boolean((await tx.db.insert(media).values(row).onConflictDoNothing()).rowCount);
    const first = inserted ? upload : await needUpload(tx, key);
    if (first.digest !== upload.digest || first.uploadedBy !== upload.uploadedBy) {
      throw refusal('already_exists', 'Another file has this key already.');
    }
    return { key };
  }

  try {
    const action = mediaEndpoints.upload.route;
    const cause = { action, receipt: receiptOf(request, action, { ...query, file: upload.digest }, userId) };
    return await (actor
      ? writer.asMember({ ...cause, actor, permission: 'business:use' }, record)
      : writer.inBusiness(businessId, cause, record));
  } finally {
    if (!inserted) await removeFiles(store, upload);
  }
}
