/** Mirrors a job's assignees and its invoice in the tables that hold their history and their constraints. */
import { type SQL, sql } from 'drizzle-orm';
import equal from 'fast-deep-equal';
import type { Job } from '@contracts/jobs';
import { isAmong } from '../../db/statements';
import { sendAhead } from '../../db/transaction';
import type { Reassigned, Versions, WriteScope } from '../../records/storage';
import { invoicedJobs } from '../invoices/tables';
import { restampVisited } from '../places/crewNotes';
import { jobAssignments } from './tables';

const crewOf = (job?: Job): string[] => job?.assigneeIds.map((id) => `${id} ${job.customerId}`).sort() ?? [];

const asRows = (jobs: Job[]): SQL => {
  const links = jobs.map(({ id, customerId, assigneeIds, invoiceId }) => ({
    id,
    customerId,
    assigneeIds,
    invoiceId,
  }));
  return sql`json_to_recordset(${JSON.stringify(links)})
    as job(id uuid, "customerId" uuid, "assigneeIds" uuid[], "invoiceId" uuid)`;
};

const idsOf = (jobs: Job[]): string[] => jobs.map(({ id }) => id);

function saveAssignments({ db, businessId, stamp }: WriteScope, jobs: Job[]): void {
  sendAhead(
    db,
    sql`with wanted as (select id, "customerId", unnest("assigneeIds") from ${asRows(jobs)}),
      ended as (
        update ${jobAssignments} set ended_at = ${stamp}
        where business_id = ${businessId} and job_id ${isAmong(idsOf(jobs))} and ended_at is null
          and (job_id, customer_id, member_id) not in (table wanted))
      insert into ${jobAssignments} (business_id, job_id, customer_id, member_id)
      select ${businessId}, * from wanted
      on conflict on constraint job_assignments_pk do update set ended_at = null`,
  );
}

function saveInvoiceLinks({ db, businessId }: WriteScope, jobs: Job[]): void {
  const billed = jobs.filter(({ invoiceId }) => invoiceId);
  const freed = idsOf(jobs.filter(({ invoiceId }) => !invoiceId));
  if (freed.length > 0) {
    sendAhead(
      db,
      sql`update ${invoicedJobs} set released = true
        where business_id = ${businessId} and job_id ${isAmong(freed)} and not released`,
    );
  }
  if (billed.length === 0) return;
  sendAhead(
    db,
    sql`insert into ${invoicedJobs} (business_id, invoice_id, job_id)
      select ${businessId}, "invoiceId", id from ${asRows(billed)}
      on conflict on constraint invoiced_jobs_pk do update set released = false`,
  );
}

export function saveJobLinks(scope: WriteScope, versions: Versions<Job>[]): Reassigned | void {
  const rebilled = versions.flatMap(({ before, after }) =>
    after && after.invoiceId !== (before?.invoiceId ?? null) ? after : [],
  );
  if (rebilled.length > 0) saveInvoiceLinks(scope, rebilled);
  restampVisited(scope, versions);

  const recrewed = versions.filter(({ before, after }) => !equal(crewOf(before), crewOf(after)));
  if (recrewed.length === 0) return;
  const jobs = recrewed.map(({ before, after }) => after ?? { ...before!, assigneeIds: [] });
  saveAssignments(scope, jobs);
  const formerly = recrewed.flatMap(({ before }) => before ?? []);
  // Nothing is seen through a new job yet.
  return { jobId: idsOf(formerly), customerId: [...jobs, ...formerly].map(({ customerId }) => customerId) };
}
