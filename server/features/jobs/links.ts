/** Mirrors a job's assignees and its invoice in the tables that hold their history and their constraints. */
import { sql } from 'drizzle-orm';
import equal from 'fast-deep-equal';
import type { Job } from '@contracts/jobs';
import { prepared } from '../../db/database';
import type { Reassigned, WriteScope } from '../../records/storage';
import { invoicedJobs } from '../invoices/tables';
import { jobAssignments } from './tables';

const crewOf = (job?: Job): string[] => job?.assigneeIds.map((id) => `${id} ${job.customerId}`).sort() ?? [];

async function saveAssignments(
  { db, businessId, stamp }: WriteScope,
  { id, customerId }: Job,
  memberIds: string[],
): Promise<void> {
  const crew = sql`${sql.param(memberIds)}::uuid[]`;
  await prepared(
    db,
    sql`with ended as (
        update ${jobAssignments} set ended_at = ${stamp}
        where business_id = ${businessId} and job_id = ${id} and ended_at is null
          and not (customer_id = ${customerId} and member_id = any(${crew})))
      insert into ${jobAssignments} (business_id, job_id, customer_id, member_id)
      select ${businessId}, ${id}, ${customerId}, unnest(${crew})
      on conflict on constraint job_assignments_pk do update set ended_at = null`,
  );
}

async function saveInvoiceLink({ db, businessId }: WriteScope, { id, invoiceId }: Job): Promise<void> {
  await prepared(
    db,
    invoiceId
      ? sql`insert into ${invoicedJobs} (business_id, invoice_id, job_id) values (${businessId}, ${invoiceId}, ${id})
          on conflict on constraint invoiced_jobs_pk do update set released = false`
      : sql`update ${invoicedJobs} set released = true where business_id = ${businessId} and job_id = ${id} and not released`,
  );
}

export async function saveJobLinks(scope: WriteScope, before?: Job, after?: Job): Promise<Reassigned | void> {
  if (after && after.invoiceId !== (before?.invoiceId ?? null)) await saveInvoiceLink(scope, after);
  if (equal(crewOf(before), crewOf(after))) return;
  const job = (after ?? before)!;
  await saveAssignments(scope, job, after?.assigneeIds ?? []);
  return { jobId: [job.id], customerId: [job.customerId, (before ?? job).customerId] };
}
