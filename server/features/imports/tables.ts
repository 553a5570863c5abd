import { pgTable } from 'drizzle-orm/pg-core';
import { recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const imports = pgTable('imports', { ...recordColumns }, (t) => [
  ...recordKeys('imports', t),
  ownedByBusiness('imports', t.businessId),
]);
