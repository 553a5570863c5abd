import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { RequestStatus } from '@contracts/requests';
import { byAge, bySearchText, link, recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';
import { customers } from '../customers/tables';

export const requests = pgTable(
  'requests',
  {
    ...recordColumns,
    name: text().notNull(),
    email: text(),
    phone: text(),
    address: text().notNull(),
    serviceType: text().notNull(),
    preferredDate: date(),
    timeWindow: text().notNull(),
    notes: text().notNull(),
    photoKeys: uuid().array().notNull(),
    status: text().$type<RequestStatus>().notNull(),
    declineReason: text(),
    jobId: uuid(),
    customerId: uuid(),
    searchText: text().notNull(),
  },
  (t) => [
    ...recordKeys('requests', t),
    ownedByBusiness('requests', t.businessId),
    link('requests_customer', [t.businessId, t.customerId], customers),
    byAge('requests', t),
    bySearchText('requests', t),
    index('requests_by_status').on(t.businessId, t.status, t.createdAt),
    index('requests_by_customer').on(t.businessId, t.customerId),
  ],
);
