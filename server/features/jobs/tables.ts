import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { JobStatus } from '@contracts/jobs';
import { byAge, instant, link, minorUnits, recordColumns, recordKeys } from '../../db/columns';
import { customers } from '../customers/tables';
import { members } from '../members/tables';
import { places } from '../places/tables';
import { requests } from '../requests/tables';
import { series } from '../series/tables';
import { services } from '../services/tables';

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
    hourly: boolean().notNull().default(false),
    unbillable: boolean().notNull().default(false),
    cancellationFeeMinor: minorUnits().notNull().default(0),
    status: text().$type<JobStatus>().notNull(),
    notes: text().notNull(),
    checklist: text().array().notNull().default([]),
    ticks: jsonb().notNull().default([]),
    attachmentKeys: uuid().array().notNull(),
    attachedBy: jsonb().notNull().default({}),
    photoStages: jsonb().notNull().default({}),
    requestId: uuid(),
    invoiceId: uuid(),
    seriesId: uuid(),
    slot: text(),
    handSet: text().array().notNull().default([]),
  },
  (t) => [
    ...recordKeys('jobs', t),
    link('jobs_customer', [t.businessId, t.customerId], customers),
    link('jobs_service', [t.businessId, t.serviceId], services),
    link('jobs_place', [t.businessId, t.placeId], places),
    link('jobs_request', [t.businessId, t.requestId], requests),
    link('jobs_series', [t.businessId, t.seriesId], series),
    // Deleted rows count, so that a deleted visit never returns.
    uniqueIndex('jobs_one_per_slot')
      .on(t.businessId, t.seriesId, t.slot)
      .where(sql`series_id is not null`),
    uniqueIndex('jobs_one_per_request')
      .on(t.businessId, t.requestId)
      .where(sql`request_id is not null`),
    index('jobs_by_start').on(t.businessId, t.start, t.id, t.end),
    index('jobs_by_status').on(t.businessId, t.status, t.start),
    index('jobs_by_series')
      .on(t.businessId, t.seriesId, t.start)
      .where(sql`series_id is not null`),
    index('jobs_by_customer').on(t.businessId, t.customerId, t.start),
    index('jobs_on_no_invoice')
      .on(t.businessId, t.status, t.unbillable, t.start, t.cancellationFeeMinor)
      .where(sql`invoice_id is null`),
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
    // With the member first, PostgreSQL reads all of a cleaner's years to find one week.
    index('job_assignments_by_customer').on(t.businessId, t.customerId, t.memberId),
  ],
);

export const officeNotes = pgTable(
  'office_notes',
  {
    ...recordColumns,
    memberId: uuid().notNull(),
    jobId: uuid(),
    about: text().notNull(),
    text: text().notNull(),
    readAt: instant(),
  },
  (t) => [
    ...recordKeys('office_notes', t),
    link('office_notes_member', [t.businessId, t.memberId], members),
    link('office_notes_job', [t.businessId, t.jobId], jobs),
    index('office_notes_by_job').on(t.businessId, t.jobId),
    byAge('office_notes', t),
  ],
);
