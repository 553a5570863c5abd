/** Where the history of other records than their own can hold a customer. */
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Redactor } from '@/domain/erasure/mentions';
import type { Subject } from '@/domain/erasure/subject';
import { chronicleOf } from '@/domain/history/details';
import type { Kind, RecordOf } from '@contracts/kinds';
import { prepared } from '../../db/database';
import type { Scope } from '../../records/storage';
import { activityDetails } from '../history/tables';

/** Jobs and invoices that have passed to another customer. */
export async function onceTheirs({ db, businessId }: Scope, { customerIds }: Subject): Promise<string[]> {
  const moves = customerIds.map((customerId) => JSON.stringify([{ was: { customerId } }]));
  const rows = await prepared<{ id: string }>(
    db,
    sql`select subject_id as id from ${activityDetails}
      where business_id = ${businessId} and details @> any(${sql.param(moves)}::jsonb[])`,
  );
  return rows.map(({ id }) => id);
}

/** The reasons given for a change of hours stay, since pay rests on them, but without the customer's name. */
export async function redactReasons(
  { db, businessId }: Scope,
  kind: Kind,
  records: RecordOf<Kind>[],
  { words }: Redactor,
): Promise<void> {
  const chronicle = chronicleOf(kind);
  if (!chronicle) return;
  const ofBusiness = eq(activityDetails.businessId, businessId);
  const lines = await db
    .select()
    .from(activityDetails)
    .where(and(ofBusiness, inArray(activityDetails.subjectId, records.map(chronicle.subjectOf))));
  for (const { subjectId, at, details } of lines) {
    const redacted = JSON.stringify(details, (name, value) =>
      /reason$/i.test(name) && value ? words(value) : value,
    );
    await db
      .update(activityDetails)
      .set({ details: JSON.parse(redacted) })
      .where(and(ofBusiness, eq(activityDetails.subjectId, subjectId), eq(activityDetails.at, at)));
  }
}
