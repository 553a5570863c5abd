import { integer, pgTable, text } from 'drizzle-orm/pg-core';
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
