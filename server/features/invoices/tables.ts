import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Invoice, InvoiceStatus } from '@contracts/invoices';
import {
  byAge,
  bySearchText,
  instant,
  link,
  minorUnits,
  percentage,
  recordColumns,
  recordKeys,
} from '../../db/columns';
import { customers } from '../customers/tables';
import { jobs } from '../jobs/tables';

export const invoices = pgTable(
  'invoices',
  {
    ...recordColumns,
    number: text().notNull(),
    publicToken: text().notNull().unique('invoices_public_token_unique'),
    customerId: uuid().notNull(),
    jobId: uuid(),
    visit: jsonb().$type<Invoice['visit']>(),
    lines: jsonb().$type<Invoice['lines']>().notNull(),
    taxRate: percentage().notNull(),
    subtotalMinor: minorUnits().notNull(),
    taxMinor: minorUnits().notNull(),
    totalMinor: minorUnits().notNull(),
    paidMinor: minorUnits().notNull(),
    writtenOffMinor: minorUnits().notNull(),
    balanceMinor: minorUnits().notNull(),
    dueDate: date().notNull(),
    issueDate: date(),
    parties: jsonb().$type<Invoice['parties']>(),
    status: text().$type<InvoiceStatus>().notNull(),
    notes: text().notNull(),
    paymentLinkId: text(),
    paidAt: instant(),
    voidedAt: instant(),
    mail: jsonb().$type<Invoice['mail']>(),
    undelivered: text().$type<Invoice['undelivered']>(),
    importId: uuid(),
    exportedAt: instant(),
    searchText: text().notNull(),
  },
  (t) => [
    ...recordKeys('invoices', t),
    link('invoices_customer', [t.businessId, t.customerId], customers),
    link('invoices_job', [t.businessId, t.jobId], jobs),
    // Undoing an import voids its invoices, and the corrected file brings the same numbers.
    uniqueIndex('invoices_number_once')
      .on(t.businessId, t.number)
      .where(sql`import_id is null or status <> 'void'`),
    index('invoices_imported')
      .on(t.businessId, t.number, t.importId)
      .where(sql`import_id is not null`),
    byAge('invoices', t),
    // With the total in it, the paid and void invoices are summed from the index alone.
    index('invoices_by_status').on(t.businessId, t.status, t.createdAt, t.id, t.totalMinor),
    index('invoices_falling_due')
      .on(t.dueDate, t.businessId)
      .where(sql`status = 'sent'`),
    index('invoices_by_issue').on(t.businessId, t.issueDate),
    index('invoices_by_customer').on(t.businessId, t.customerId, t.createdAt),
    bySearchText('invoices', t),
  ],
);

/** Which invoice bills which job, kept from each job's `invoiceId`. A void releases the job for another. */
export const invoicedJobs = pgTable(
  'invoiced_jobs',
  {
    businessId: uuid().notNull(),
    invoiceId: uuid().notNull(),
    jobId: uuid().notNull(),
    released: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ name: 'invoiced_jobs_pk', columns: [t.businessId, t.invoiceId, t.jobId] }),
    link('invoiced_jobs_invoice', [t.businessId, t.invoiceId], invoices),
    link('invoiced_jobs_job', [t.businessId, t.jobId], jobs),
    uniqueIndex('invoiced_jobs_billed_once')
      .on(t.businessId, t.jobId)
      .where(sql`not released`),
  ],
);
