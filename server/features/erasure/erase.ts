/** Their own records are erased in one write. What must be searched for follows at once, in a task. */
import { isNotNull, sql } from 'drizzle-orm';
import { type Redactor, redactorOf, termsIn } from '@/domain/erasure/mentions';
import { ERASURE } from '@/domain/erasure/rules';
import { closeAffairs, eraserOf, type Subject } from '@/domain/erasure/subject';
import { isUnpaid } from '@/domain/invoices/status';
import type { Context } from '@/domain/records/operation';
import { later } from '@/domain/records/steps';
import { type Kind, KIND_NAMES } from '@contracts/kinds';
import { refusal } from '@contracts/refusal';
import { select, toConditions } from '../../records/select';
import type { Scope } from '../../records/storage';
import type { Transaction } from '../../records/writer';
import type { Services } from '../../services';
import { eraseFromHistory } from '../history/erase';
import { deleteUnheldUploads } from '../media/sweep';
import { media } from '../media/tables';
import { onceTheirs, redactReasons } from './history';
import { overwrite } from './overwrite';
import { needPerson, recordsOf } from './people';
import { eraseFromReceipts, formerTerms } from './receipts';

export async function erasePerson(tx: Transaction, context: Context, id: string): Promise<null> {
  const { person, subject } = await needPerson(tx, context.business, id);
  const records = await recordsOf(tx, subject, 'deletedToo');
  if (records.invoices.some(isUnpaid)) {
    throw refusal(
      'unpaid_invoices',
      `${person.name} has unpaid invoices. Mark them paid, write them off or void them first.`,
    );
  }
  const terms = [...new Set(Object.values(records).flat().flatMap(termsIn))];
  const redactor = redactorOf(terms);
  for (const kind of KIND_NAMES)
    await overwrite<Kind>(tx, kind, records[kind], eraserOf(kind, subject, redactor));
  await eraseFromHistory(tx, [...subject.jobIds, ...records.invoices.map((invoice) => invoice.id)]);
  await tx.run(closeAffairs(subject, context));
  await tx.run(later('eraseTraces', { subject, terms }));
  return null;
}

const ERASING_TRACES = { action: 'eraseTraces' };

/** The long search is done before the write, which then reads only what it found. */
async function eraseMentions(
  { writer }: Services,
  scope: Scope,
  subject: Subject,
  redactor: Redactor,
): Promise<void> {
  for (const kind of KIND_NAMES) {
    const { mentions } = ERASURE[kind];
    if (!mentions) continue;
    const erase = eraserOf<Kind>(kind, subject, redactor);
    const candidates = await select<Kind>(scope, kind, {
      conditions: toConditions<Kind>(kind, mentions.where),
    });
    const ids = candidates.filter((record) => erase(record) !== record).map(({ id }) => id);
    if (ids.length === 0) continue;
    const conditions = [sql`id = any(${sql.param(ids)})`];
    await writer.inBusiness(scope.businessId, ERASING_TRACES, async (tx) => {
      const records = await select(tx, kind, { conditions });
      await overwrite(tx, kind, records, erase);
      await redactReasons(tx, kind, records, redactor);
    });
  }
}

export async function eraseTraces(
  services: Services,
  { businessId, subject, ...known }: { businessId: string; subject: Subject; terms: string[] },
): Promise<void> {
  const scope = { db: services.database.db, businessId };
  // Nothing says whose a photo was once it has been taken off its job, so all such files go now.
  await deleteUnheldUploads(services, businessId, isNotNull(media.releasedAt));
  await eraseFromHistory(scope, await onceTheirs(scope, subject));
  const terms = [...known.terms, ...(await formerTerms(scope, subject))];
  await eraseMentions(services, scope, subject, redactorOf(terms));
  services.changes.announce(businessId);
  // Last, since another try would need the former names in them.
  await eraseFromReceipts(scope, subject, terms);
}
