import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedByBusiness } from '../../db/tables';

/** The businesses that have been through a restore, so that Stripe may know of checkouts which we do not. */
export const restores = pgTable(
  'restores',
  {
    businessId: uuid().primaryKey(),
    /** Names the copy of the database that was last put in order. A later restore makes another. */
    copy: text().notNull(),
  },
  (t) => [ownedByBusiness('restores', t.businessId)],
);
