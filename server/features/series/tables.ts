import { pgTable } from 'drizzle-orm/pg-core';
import { recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const series = pgTable('series', { ...recordColumns }, (t) => [
  ...recordKeys('series', t),
  ownedByBusiness('series', t.businessId),
]);
