import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { byAge, link, recordColumns, recordKeys } from '../../db/columns';
import { customers } from '../customers/tables';

export const places = pgTable(
  'places',
  {
    ...recordColumns,
    customerId: uuid().notNull(),
    address: text().notNull(),
    crewNotes: text(),
    mergedIds: uuid().array().notNull().default([]),
  },
  (t) => [
    ...recordKeys('places', t),
    link('places_customer', [t.businessId, t.customerId], customers),
    index('places_by_customer').on(t.businessId, t.customerId),
    byAge('places', t),
  ],
);
