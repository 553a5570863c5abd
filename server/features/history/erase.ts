import { sql } from 'drizzle-orm';
import { type Detail, withoutPersonal } from '@/domain/history/details';
import { prepared } from '../../db/database';
import type { Scope } from '../../records/storage';
import { activityDetails } from './tables';

/** Takes all that was typed about a customer out of the history of these jobs and invoices. */
export async function eraseFromHistory({ db, businessId }: Scope, subjectIds: string[]): Promise<void> {
  const rows = await prepared<{ details: Detail[] }>(
    db,
    sql`select subject_id, at, details from ${activityDetails}
      where business_id = ${businessId} and subject_id = any(${sql.param(subjectIds)})`,
  );
  const erased = rows.map((row) => ({ ...row, details: row.details.map(withoutPersonal) }));
  await prepared(
    db,
    sql`update ${activityDetails} kept set details = erased.details
      from json_to_recordset(${JSON.stringify(erased)}) as erased(subject_id uuid, at timestamptz, details jsonb)
      where (kept.business_id, kept.subject_id, kept.at) = (${businessId}, erased.subject_id, erased.at)`,
  );
}
