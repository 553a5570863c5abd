/** Column types that read as the API writes them, and the parts that every record's table shares. */
import {
  type AnyPgColumn,
  customType,
  type ExtraConfigColumn,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  type IndexBuilder,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Instant } from '@contracts/stored';

/** Connections are in UTC, so `2027-01-14 15:00:00.5+00` only needs respelling. */
export const toInstant = (timestamp: string): Instant =>
  `${timestamp.slice(0, 10)}T${timestamp.slice(11, 19)}.${timestamp.slice(20, -3).padEnd(3, '0')}Z`;

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toInstant,
});

export const minorUnits = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});

export const percentage = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric(6, 3)',
  fromDriver: Number,
});

/** Deletes are soft, so that devices can be told of them. */
export const recordColumns = {
  businessId: uuid().notNull(),
  id: uuid().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  deletedAt: instant(),
};

export const recordKeys = (
  name: string,
  table: Record<'businessId' | 'id' | 'updatedAt', ExtraConfigColumn>,
): PgTableExtraConfigValue[] => [
  primaryKey({ name: `${name}_pk`, columns: [table.businessId, table.id] }),
  index(`${name}_changes`).on(table.businessId, table.updatedAt, table.id),
];

/** For a list in the usual order. */
export const byAge = (
  name: string,
  table: Record<'businessId' | 'id' | 'createdAt', ExtraConfigColumn>,
): IndexBuilder => index(`${name}_by_age`).on(table.businessId, table.createdAt, table.id);

/** Finds any three letters of a record's text. Each search reads the pending list whole, so that is kept short. */
export const bySearchText = (
  name: string,
  table: Record<'businessId' | 'searchText', ExtraConfigColumn>,
): IndexBuilder =>
  index(`${name}_by_search_text`)
    .using('gin', table.businessId, table.searchText.op('gin_trgm_ops'))
    .with({ gin_pending_list_limit: 64 });

/** A foreign key that includes the business, so that it cannot point into another one. */
export const link = (
  name: string,
  from: [businessId: AnyPgColumn, id: AnyPgColumn],
  to: Record<'businessId' | 'id', AnyPgColumn>,
): ForeignKeyBuilder =>
  foreignKey({ name, columns: from, foreignColumns: [to.businessId, to.id] }).onDelete('cascade');
