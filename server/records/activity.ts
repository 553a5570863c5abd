/** The activity log: one line a write, and the details of what it did to each job, invoice and time entry. */
import { sql } from 'drizzle-orm';
import { type Detail, detailOf, withoutPersonal } from '@/domain/history/details';
import { erasureEndpoints } from '@contracts/erasure';
import { activity, type LoggedChange } from '../db/tables';
import { sendAhead } from '../db/transaction';
import { activityDetails } from '../features/history/tables';
import type { WriteScope, Written } from './storage';

const toLogged = ({ kind, before, after }: Written): LoggedChange => ({
  type: !before ? 'insert' : after ? 'update' : 'remove',
  kind,
  id: (after ?? before)!.id,
});

function detailsBySubject(action: string, written: Written[]): Record<string, Detail[]> {
  // What a write erases must not come back as its old values.
  const erasing = action === erasureEndpoints.erase.route;
  const details: Record<string, Detail[]> = {};
  for (const { kind, before, after } of written) {
    const kept = detailOf(kind, before, after);
    if (kept) (details[kept.subjectId] ??= []).push(erasing ? withoutPersonal(kept.detail) : kept.detail);
  }
  return details;
}

export function logActivity(
  { db, businessId, stamp, actor }: WriteScope,
  action: string,
  written: Written[],
): void {
  sendAhead(
    db,
    sql`with detailed as (
        insert into ${activityDetails} (business_id, subject_id, at, details)
        select ${businessId}, key::uuid, ${stamp}, value
        from jsonb_each(${JSON.stringify(detailsBySubject(action, written))})
      )
      insert into ${activity} (business_id, at, member_id, action, changes)
      values (${businessId}, ${stamp}, ${actor?.id ?? null}, ${action}, ${JSON.stringify(written.map(toLogged))})`,
  );
}
