import { pgTable } from 'drizzle-orm/pg-core';
import { recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const messages = pgTable('messages', { ...recordColumns }, (t) => [
  ...recordKeys('messages', t),
  ownedByBusiness('messages', t.businessId),
]);
