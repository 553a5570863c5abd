import { jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { Detail } from '@/domain/history/details';
import { instant } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

/** What a line of the activity log did to one job, invoice or time entry. */
export const activityDetails = pgTable(
  'activity_details',
  {
    businessId: uuid().notNull(),
    subjectId: uuid().notNull(),
    at: instant().notNull(),
    details: jsonb().$type<Detail[]>().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.subjectId, t.at] }),
    ownedByBusiness('activity_details', t.businessId),
  ],
);
