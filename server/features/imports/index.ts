import { hash, randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { Semaphore } from 'async-mutex';
import type { FastifyRequest } from 'fastify';
import { mergeCustomers } from '@/domain/customers/merge';
import { safeFileName } from '@/domain/media/files';
import { update } from '@/domain/records/steps';
import { customerEndpoints } from '@contracts/customers';
import {
  fileImportEndpoints,
  type Import,
  IMPORT_SUBJECTS,
  importEndpoints,
  type ImportOptions,
  type ImportReport,
  type ImportSubject,
} from '@contracts/imports';
import { mediaEndpoints } from '@contracts/media';
import { fieldRefusal } from '@contracts/refusal';
import { type Database, prepared } from '../../db/database';
import { receiptOf, routeOptions, router } from '../../http/serve';
import { earlierAnswer } from '../../records/receipts';
import type { Scope } from '../../records/storage';
import { needVisible } from '../../records/visible';
import type { MemberCause } from '../../records/writer';
import type { Feature, Services } from '../../services';
import { acceptFiles, withSpooledFile } from '../media/receive';
import { saveImport, undoImport } from './batches';
import { planImport } from './plan';
import { tooLargeToImport } from '@/domain/imports/files';
import { LIMITS } from '@contracts/limits';

const LARGE_BYTES = 250_000;

/** A process has the memory for one large file and a small one, or for three small ones. */
const room = new Semaphore(3);

/** A business's imports run one after another, in every process, or two of the same file would both add it. */
const alone = <T>(
  database: Database,
  businessId: string,
  work: (scope: Scope) => Promise<T>,
  weight = 1,
): Promise<T> =>
  room.runExclusive(
    () =>
      database.transaction(async (db) => {
        await prepared(db, sql`select pg_advisory_xact_lock(hashtext('imports'), hashtext(${businessId}))`);
        return work({ db, businessId });
      }),
    weight,
    -weight,
  );

async function importFile(
  { database, writer, clock }: Services,
  subject: ImportSubject,
  request: FastifyRequest,
  file: string,
  fileName: string,
): Promise<ImportReport> {
  const { userId, member, business } = request.caller!;
  const options = request.query as ImportOptions;
  const action = fileImportEndpoints[subject].route;
  const cause: MemberCause = { action, actor: member!, permission: 'imports:run' };

  async function work(scope: Scope): Promise<ImportReport> {
    const bytes = await readFile(file);
    const previewing = options.preview === 'true';
    const receipt = receiptOf(request, action, { ...options, file: hash('sha256', bytes) }, userId);
    const earlier = !previewing && (await earlierAnswer<ImportReport>(scope, receipt));
    if (earlier) return earlier;

    const occasion = { business: business!, now: clock() };
    const { items, report, preview } = await planImport(database, occasion, subject, bytes, options);
    if (previewing) return { ...report, preview };
    if (preview.question) throw fieldRefusal(preview.question.option, preview.question.message);
    if (items.length > 0) {
      await saveImport(writer, cause, { id: options.id ?? randomUUID(), subject, fileName }, items);
    }
    return receipt ? writer.asMember({ ...cause, receipt }, async () => report) : report;
  }
  return alone(database, business!.id, work, (await stat(file)).size > LARGE_BYTES ? 2 : 1);
}

export const importsFeature: Feature = {
  async routes(app, services) {
    const { database, writer } = services;
    const serve = router(app, services);
    await acceptFiles(app);

    for (const subject of IMPORT_SUBJECTS) {
      const endpoint = fileImportEndpoints[subject];
      const route = routeOptions({ ...endpoint, input: mediaEndpoints.upload.input }, 'imports:run');
      app.route({
        ...route,
        schema: { ...route.schema, querystring: endpoint.input, consumes: ['multipart/form-data'] },
        handler: (request) =>
          withSpooledFile(request, { bytes: LIMITS.importBytes, refusal: tooLargeToImport }, (file, name) =>
            importFile(services, subject, request, file, safeFileName(name)),
          ),
      });
    }

    serve(importEndpoints.undo, 'imports:run', ({ id }, call) =>
      alone(database, call.business.id, async (scope) => {
        const earlier = await earlierAnswer<Import>(scope, call.receipt);
        if (earlier) return earlier;
        const record = await needVisible(scope.db, call, 'imports', id);
        const spared = await undoImport(writer, { ...call, receipt: undefined }, scope, record);
        return writer.asMember(call, (tx) => tx.run(update('imports', record, { status: 'undone', spared })));
      }),
    );

    serve(customerEndpoints.merge, 'customers:manage', (input, call) =>
      writer.asMember(call, (tx) => tx.run(mergeCustomers(input))),
    );
  },
};
