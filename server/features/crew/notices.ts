/** Keeps the crew's notices in step with their jobs, in one statement however many jobs a write saves. */
import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { changeBetween, listedDays, nextTwoDays, touches } from '@/domain/crew/notices';
import type { Booking } from '@contracts/crew';
import type { Job } from '@contracts/jobs';
import { prepared } from '../../db/database';
import type { WriteScope } from '../../records/storage';
import { scheduleNotices } from './tables';

/** A mail waits until a cleaner's jobs have been left alone this long, so that a replanned day is one message. */
const QUIET_MINUTES = 5;

function bookingOf(memberId: string, job?: Job): Booking {
  if (!job?.assigneeIds.includes(memberId) || job.status === 'cancelled') return null;
  return { start: job.start, end: job.end, site: hash('sha256', job.customerId + job.address).slice(0, 12) };
}

export async function noteScheduleChanges(
  { db, businessId, stamp, actor }: WriteScope,
  changes: { before?: Job; after?: Job }[],
): Promise<void> {
  const [listed, soon] = [listedDays(stamp), nextTwoDays(stamp)];
  const rows = changes.flatMap(({ before, after }) =>
    [...new Set([before, after].flatMap((job) => job?.assigneeIds ?? []))].flatMap((memberId) => {
      const [was, latest] = [bookingOf(memberId, before), bookingOf(memberId, after)];
      const news = memberId !== actor?.id && touches(listed, was, latest);
      // An edit that is no news still brings an earlier notice up to date.
      if (!changeBetween(was, latest) || !(news || before)) return [];
      const urgent = news && touches(soon, was, latest);
      const known = { seen: news ? was : latest, mailed: urgent ? was : latest };
      return { member_id: memberId, job_id: (after ?? before)!.id, latest, ...known, news, urgent };
    }),
  );
  if (rows.length === 0) return;

  await prepared(
    db,
    sql`with changed as (
        select * from jsonb_to_recordset(${JSON.stringify(rows)}) as changed(
          member_id uuid, job_id uuid, latest jsonb, seen jsonb, mailed jsonb, news boolean, urgent boolean)),
      noted as (
        insert into ${scheduleNotices} as notice
          (business_id, id, created_at, updated_at, member_id, job_id, latest, seen, mailed, opened)
        select ${businessId}, gen_random_uuid(), ${stamp}, ${stamp}, member_id, job_id, latest, seen, mailed, not news
        from changed
        where news or (select true from ${scheduleNotices}
          where business_id = ${businessId} and job_id = changed.job_id and member_id = changed.member_id)
        on conflict (business_id, job_id, member_id) do update set
          updated_at = excluded.updated_at,
          latest = excluded.latest,
          seen = case when notice.opened then excluded.seen else notice.seen end,
          opened = case when notice.opened then excluded.opened
            else notice.seen is not distinct from excluded.latest end,
          mailed = case when notice.mailed is distinct from notice.latest then notice.mailed
            else excluded.mailed end)
      select from (select distinct member_id from changed where urgent) as told,
        graphile_worker.add_job(
          'mailScheduleChanges',
          json_build_object('businessId', ${businessId}::uuid, 'memberId', member_id),
          run_at => now() + make_interval(mins => ${QUIET_MINUTES}),
          job_key => 'schedule ' || ${businessId}::uuid || member_id)`,
  );
}
