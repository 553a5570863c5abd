/** Tells the crew of changes to their jobs: with marks in My Jobs, and by mail if the change is near. */
import { sql } from 'drizzle-orm';
import { queueScheduleMails } from '@/domain/crew/mails';
import { type ScheduleChange, scheduleChanges } from '@/domain/crew/notices';
import { crewEndpoints } from '@contracts/crew';
import type { Job } from '@contracts/jobs';
import { sendAhead } from '../../db/transaction';
import type { WriteScope } from '../../records/storage';
import type { Cause, Transaction } from '../../records/writer';
import { scheduleNotices } from './tables';

/** One statement for any number. A change that is no news only brings an earlier notice up to date. */
function saveNotices({ db, businessId, stamp }: WriteScope, changes: ScheduleChange[]): void {
  sendAhead(
    db,
    sql`insert into ${scheduleNotices} as notice
        (business_id, id, created_at, updated_at, member_id, job_id, latest, seen, opened)
      select ${businessId}, gen_random_uuid(), ${stamp}, ${stamp}, "memberId", "jobId", latest,
        case when news then was else latest end, not news
      from jsonb_to_recordset(${JSON.stringify(changes)})
        as changed("memberId" uuid, "jobId" uuid, was jsonb, latest jsonb, news boolean)
      where news or (select true from ${scheduleNotices}
        where business_id = ${businessId} and job_id = "jobId" and member_id = "memberId")
      on conflict (business_id, job_id, member_id) do update set
        updated_at = excluded.updated_at,
        latest = excluded.latest,
        seen = case when notice.opened then excluded.seen else notice.seen end,
        opened = case when notice.opened then excluded.opened
          else notice.seen is not distinct from excluded.latest end`,
  );
}

export async function noteScheduleChanges(
  tx: Transaction,
  jobs: { before?: Job; after?: Job }[],
  { action }: Cause,
): Promise<void> {
  const context = tx.context!;
  const changes = scheduleChanges(jobs, context.now, tx.actor?.id);
  if (changes.length === 0) return;
  saveNotices(tx, changes);
  // Cover sends mails of its own, at once.
  if (action !== crewEndpoints.cover.route) await tx.run(queueScheduleMails(changes, context));
}
