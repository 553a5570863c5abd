import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Role } from '@contracts/members';
import { instant, link, minorUnits, recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';
import { users } from '../accounts/tables';

export const members = pgTable(
  'members',
  {
    ...recordColumns,
    userId: uuid().references(() => users.id),
    name: text().notNull(),
    email: text(),
    role: text().$type<Role>().notNull(),
    hourlyWageMinor: minorUnits().notNull(),
    active: boolean().notNull(),
  },
  (t) => [
    ...recordKeys('members', t),
    ownedByBusiness('members', t.businessId),
    uniqueIndex('members_one_business_at_a_time')
      .on(t.userId)
      .where(sql`active`),
  ],
);

export const wageRates = pgTable(
  'wage_rates',
  {
    ...recordColumns,
    memberId: uuid().notNull(),
    startsAt: instant().notNull(),
    hourlyWageMinor: minorUnits().notNull(),
  },
  (t) => [
    ...recordKeys('wage_rates', t),
    link('wage_rates_member', [t.businessId, t.memberId], members),
    index('wage_rates_by_member').on(t.businessId, t.memberId),
  ],
);
