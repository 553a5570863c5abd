import { hash, randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import type { FastifyRequest } from 'fastify';
import { tooLargeToImport } from '@/domain/imports/files';
import { safeFileName } from '@/domain/media/files';
import {
  fileImportEndpoints,
  type ImportOptions,
  type ImportReport,
  type ImportSubject,
} from '@contracts/imports';
import { LIMITS } from '@contracts/limits';
import { fieldRefusal } from '@contracts/refusal';
import { receiptOf } from '../../http/serve';
import { earlierAnswer } from '../../records/receipts';
import type { Scope } from '../../records/storage';
import type { MemberCause } from '../../records/writer';
import type { Services } from '../../services';
import { withSpooledFile } from '../media/receive';
import { saveImport } from './batches';
import { planImport } from './plan';
import { inImportTurn } from './turns';

const SIZE_LIMIT = { bytes: LIMITS.importBytes, refusal: tooLargeToImport };

/** Previews the request's file, or imports it. */
export function takeFile(
  services: Services,
  subject: ImportSubject,
  request: FastifyRequest,
): Promise<ImportReport> {
  const { database, writer, clock } = services;
  const { userId, member, business } = request.caller!;
  const options = request.query as ImportOptions;
  const action = fileImportEndpoints[subject].route;
  const cause: MemberCause = { action, actor: member!, permission: 'imports:run' };

  async function take(scope: Scope, bytes: Buffer, fileName: string): Promise<ImportReport> {
    const previewing = options.preview === 'true';
    const receipt = receiptOf(request, action, { ...options, file: hash('sha256', bytes) }, userId);
    const earlier = !previewing && (await earlierAnswer<ImportReport>(scope, receipt));
    if (earlier) return earlier;

    const occasion = { business: business!, now: clock() };
    const { items, report, preview } = await planImport(database, occasion, subject, bytes, options);
    if (previewing) return { ...report, preview };
    if (preview.question) throw fieldRefusal(preview.question.option, preview.question.message);
    if (items.length > 0) {
      await saveImport(services, cause, { id: options.id ?? randomUUID(), subject, fileName }, items);
    }
    return receipt ? writer.asMember({ ...cause, receipt }, async () => report) : report;
  }

  return withSpooledFile(request, SIZE_LIMIT, async (file, name) =>
    inImportTurn(database, { businessId: business!.id, fileBytes: (await stat(file)).size }, async (scope) =>
      take(scope, await readFile(file), safeFileName(name)),
    ),
  );
}
