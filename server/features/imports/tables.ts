import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const imports = pgTable(
  'imports',
  {
    ...recordColumns,
    subject: text().notNull(),
    fileName: text().notNull(),
    status: text().notNull(),
    planned: integer().notNull(),
    created: integer().notNull(),
    spared: integer().notNull(),
  },
  (t) => [...recordKeys('imports', t), ownedByBusiness('imports', t.businessId)],
);

/** The row of a file that each imported series or single visit came from. */
export const importedRows = pgTable(
  'imported_rows',
  { businessId: uuid().notNull(), recordId: uuid().notNull(), signHash: text().notNull() },
  (t) => [
    primaryKey({ columns: [t.businessId, t.recordId] }),
    ownedByBusiness('imported_rows', t.businessId),
  ],
);
