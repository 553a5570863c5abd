import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Business } from '@contracts/business';
import { percentage, recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const businesses = pgTable(
  'businesses',
  {
    ...recordColumns,
    name: text().notNull(),
    slug: text().notNull().unique(),
    currency: text().notNull(),
    timeZone: text().notNull(),
    country: text().notNull(),
    weekStartsOn: integer().notNull(),
    logoKey: uuid(),
    serviceTypes: text().array().notNull(),
    address: text().notNull(),
    phone: text(),
    replyToEmail: text(),
    defaultTaxRate: percentage().notNull(),
    taxName: text().notNull(),
    taxNumber: text().notNull(),
    paymentTermsDays: integer().notNull(),
    paymentInstructions: text().notNull(),
    paymentMode: text({ enum: ['test', 'live'] }),
    paymentKeyRefused: boolean().notNull().default(false),
    messaging: jsonb().$type<Business['messaging']>(),
    payroll: jsonb().$type<Business['payroll']>(),
    exporting: jsonb().$type<Business['exporting']>(),
    skippedSetup: jsonb().$type<Business['skippedSetup']>().notNull(),
    inviteCode: text().notNull().unique('businesses_invite_code_unique'),
  },
  (t) => [...recordKeys('businesses', t), ownedByBusiness('businesses', t.businessId)],
);

/** Every slug ever given out. It outlives its business, so that an old link never leads to a stranger. */
export const slugs = pgTable('slugs', { slug: text().primaryKey() });
