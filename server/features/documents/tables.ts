import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { byAge, link, recordColumns, recordKeys } from '../../db/columns';
import { customers } from '../customers/tables';
import { jobs } from '../jobs/tables';
import { members } from '../members/tables';

export const documents = pgTable(
  'documents',
  {
    ...recordColumns,
    title: text().notNull(),
    fileKey: uuid().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    jobId: uuid(),
    customerId: uuid(),
    showToCrew: boolean().notNull(),
    shownOnJobIds: uuid().array().notNull(),
    uploadedBy: uuid().notNull(),
  },
  (t) => [
    ...recordKeys('documents', t),
    link('documents_job', [t.businessId, t.jobId], jobs),
    link('documents_customer', [t.businessId, t.customerId], customers),
    link('documents_member', [t.businessId, t.uploadedBy], members),
    byAge('documents', t),
    index('documents_by_job').on(t.businessId, t.jobId),
    index('documents_by_customer').on(t.businessId, t.customerId),
  ],
);
