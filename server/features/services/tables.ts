import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { minorUnits, recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const services = pgTable(
  'services',
  {
    ...recordColumns,
    name: text().notNull(),
    priceMinor: minorUnits(),
    hourly: boolean().notNull().default(false),
    durationMinutes: integer(),
    checklist: text().array().notNull().default([]),
  },
  (t) => [...recordKeys('services', t), ownedByBusiness('services', t.businessId)],
);
