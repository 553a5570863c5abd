import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { byAge, link, minorUnits, recordColumns, recordKeys } from '../../db/columns';
import { customers } from '../customers/tables';
import { places } from '../places/tables';
import { services } from '../services/tables';

export const series = pgTable(
  'series',
  {
    ...recordColumns,
    customerId: uuid().notNull(),
    title: text().notNull(),
    serviceType: text().notNull(),
    serviceId: uuid(),
    address: text().notNull(),
    placeId: uuid(),
    assigneeIds: uuid().array().notNull(),
    priceMinor: minorUnits().notNull(),
    hourly: boolean().notNull(),
    notes: text().notNull(),
    checklist: text().array().notNull(),
    startTime: text().notNull(),
    durationMinutes: integer().notNull(),
    firstDate: date().notNull(),
    repeat: jsonb().notNull(),
    numbering: jsonb().notNull(),
    earlierTerms: jsonb().notNull(),
    earlierRules: jsonb().notNull(),
    pauses: jsonb().notNull(),
    lastDate: date(),
    deletedSlots: text().array().notNull(),
    unplannedFrom: date(),
    weekStartsOn: integer().notNull(),
    timeZone: text().notNull(),
  },
  (t) => [
    ...recordKeys('series', t),
    link('series_customer', [t.businessId, t.customerId], customers),
    link('series_service', [t.businessId, t.serviceId], services),
    link('series_place', [t.businessId, t.placeId], places),
    index('series_by_customer').on(t.businessId, t.customerId),
    byAge('series', t),
    index('series_by_end').on(t.businessId, t.lastDate),
    index('series_unplanned')
      .on(t.unplannedFrom)
      .where(sql`deleted_at is null`),
  ],
);
