import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { JobStatus } from '@contracts/jobs';
import { instant, link, minorUnits, recordColumns, recordKeys } from '../../db/columns';
import { services } from '../business/tables';
import { customers, places } from '../customers/tables';
import { members } from '../members/tables';
import { requests } from '../requests/tables';

/** A row holds the job whole, so a list is one scan. Its lists of ids are mirrored in tables that have the foreign keys. */
export const jobs = pgTable(
  'jobs',
  {
    ...recordColumns,
    customerId: uuid().notNull(),
    title: text().notNull(),
    serviceType: text().notNull(),
    serviceId: uuid(),
    start: instant().notNull(),
    end: instant().notNull(),
    address: text().notNull(),
    placeId: uuid(),
    assigneeIds: uuid().array().notNull(),
    priceMinor: minorUnits().notNull(),
    status: text().$type<JobStatus>().notNull(),
    notes: text().notNull(),
    attachmentKeys: uuid().array().notNull(),
    attachedBy: jsonb().notNull().default({}),
    requestId: uuid(),
    invoiceId: uuid(),
  },
  (t) => [
    ...recordKeys('jobs', t),
    link('jobs_customer', [t.businessId, t.customerId], customers),
    link('jobs_service', [t.businessId, t.serviceId], services),
    link('jobs_place', [t.businessId, t.placeId], places),
    link('jobs_request', [t.businessId, t.requestId], requests),
    uniqueIndex('jobs_one_per_request')
      .on(t.businessId, t.requestId)
      .where(sql`request_id is not null`),
    index('jobs_by_start').on(t.businessId, t.start, t.id, t.end),
    index('jobs_by_status').on(t.businessId, t.status, t.start),
    index('jobs_by_customer').on(t.businessId, t.customerId, t.start),
  ],
);

/** Who is on a job, and who once was: staff see jobs and customers through these rows. */
export const jobAssignments = pgTable(
  'job_assignments',
  {
    businessId: uuid().notNull(),
    jobId: uuid().notNull(),
    memberId: uuid().notNull(),
    customerId: uuid().notNull(),
    endedAt: instant(),
  },
  (t) => [
    primaryKey({ name: 'job_assignments_pk', columns: [t.businessId, t.jobId, t.memberId, t.customerId] }),
    link('job_assignments_job', [t.businessId, t.jobId], jobs),
    link('job_assignments_member', [t.businessId, t.memberId], members),
    index('job_assignments_by_member').on(t.businessId, t.memberId, t.customerId),
  ],
);
