/** The tables of the write path, which belong to no one feature. */
import {
  type AnyPgColumn,
  bigint,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import type { Kind } from '@contracts/kinds';
import type { Problem } from '@contracts/refusal';
import { instant } from './columns';

/** One row a business. Every write locks it to advance the stamp, so stamps commit in order. */
export const stamps = pgTable('stamps', {
  businessId: uuid().primaryKey(),
  stamp: instant().notNull(),
  previous: instant(),
  /** Sync cursors carry it. A new one makes every device start over. */
  epoch: uuid().notNull().defaultRandom(),
});

/** Deleting a business's stamp deletes all that it owns. */
export const ownedByBusiness = (name: string, businessId: AnyPgColumn): ForeignKeyBuilder =>
  foreignKey({
    name: `${name}_business`,
    columns: [businessId],
    foreignColumns: [stamps.businessId],
  }).onDelete('cascade');

export const counters = pgTable(
  'counters',
  { businessId: uuid().notNull(), name: text().notNull(), value: integer().notNull() },
  (t) => [primaryKey({ columns: [t.businessId, t.name] }), ownedByBusiness('counters', t.businessId)],
);

export interface Outcome {
  answer?: unknown;
  refused?: { status: number; problem: Problem };
}

/** What each Idempotency-Key was answered with. */
export const receipts = pgTable(
  'receipts',
  {
    scope: uuid().notNull(),
    key: text().notNull(),
    businessId: uuid().notNull(),
    fingerprint: text().notNull(),
    outcome: json().$type<Outcome>().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.scope, t.key] }),
    index('receipts_by_business').on(t.businessId),
    ownedByBusiness('receipts', t.businessId),
  ],
);

export interface LoggedChange {
  type: 'insert' | 'update' | 'remove';
  kind: Kind;
  id: string;
}

/** Who changed what: one line a write. */
export const activity = pgTable(
  'activity',
  {
    businessId: uuid().notNull(),
    at: instant().notNull(),
    memberId: uuid(),
    action: text().notNull(),
    changes: jsonb().$type<LoggedChange[]>().notNull(),
  },
  (t) => [primaryKey({ columns: [t.businessId, t.at] }), ownedByBusiness('activity', t.businessId)],
);

/** In the layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
