import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bySearchText, recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const customers = pgTable(
  'customers',
  {
    ...recordColumns,
    name: text().notNull(),
    email: text(),
    phone: text(),
    phoneKey: text(),
    address: text(),
    notes: text().notNull(),
    billing: jsonb(),
    mutedMessages: text().array().notNull(),
    mergedIds: uuid().array().notNull(),
    searchText: text().notNull(),
  },
  (t) => [
    ...recordKeys('customers', t),
    ownedByBusiness('customers', t.businessId),
    index('customers_by_name').on(t.businessId, t.name, t.id),
    index('customers_by_email').on(t.businessId, t.email),
    index('customers_by_phone').on(t.businessId, t.phoneKey),
    bySearchText('customers', t),
  ],
);
