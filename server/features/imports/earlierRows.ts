/** A file that is imported again adds no visit twice, however that has been moved or edited since. */
import { hash } from 'node:crypto';
import { type SQL, sql } from 'drizzle-orm';
import type { Reading } from '@/domain/imports/importer';
import { prepared } from '../../db/database';
import type { Scope } from '../../records/storage';
import { jobs } from '../jobs/tables';
import { series } from '../series/tables';
import { importedRows } from './tables';

/** A sign holds an address, which must not outlast the customer's details. */
const hashOf = (sign: string): string => hash('sha256', sign, 'base64');

export async function rememberRows(
  { db, businessId }: Scope,
  rows: { id: string; sign: string }[],
): Promise<void> {
  await db
    .insert(importedRows)
    .values(rows.map(({ id, sign }) => ({ businessId, recordId: id, signHash: hashOf(sign) })));
}

export async function earlierRows({ db, businessId }: Scope): Promise<Reading['wasImported']> {
  const stillIn = (table: typeof jobs | typeof series): SQL =>
    sql`select ${table.customerId} || ${importedRows.signHash} as key from ${importedRows}
      join ${table} on ${table.businessId} = ${importedRows.businessId} and ${table.id} = ${importedRows.recordId}
      where ${importedRows.businessId} = ${businessId} and ${table.deletedAt} is null`;
  const rows = await prepared<{ key: string }>(db, sql`${stillIn(jobs)} union all ${stillIn(series)}`);
  const keys = new Set(rows.map(({ key }) => key));
  return (customerId, sign) => keys.has(customerId + hashOf(sign));
}
