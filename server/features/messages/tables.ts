import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns, recordKeys } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

export const messages = pgTable(
  'messages',
  {
    ...recordColumns,
    kind: text().notNull(),
    recipientId: uuid().notNull(),
    key: text(),
    about: jsonb().notNull(),
    state: text().notNull(),
    sendAt: instant().notNull(),
    attempts: integer().notNull(),
    mail: jsonb(),
    problem: text(),
  },
  (t) => [
    ...recordKeys('messages', t),
    ownedByBusiness('messages', t.businessId),
    index('messages_by_age').on(t.businessId, t.createdAt, t.id),
    index('messages_by_recipient').on(t.businessId, t.recipientId, t.kind, t.key),
    index('messages_by_key')
      .on(t.businessId, t.key)
      .where(sql`key is not null`),
    index('messages_by_state').on(t.businessId, t.state, t.sendAt),
    index('messages_falling_due')
      .on(t.sendAt, t.businessId)
      .where(sql`state in ('queued', 'sending') and deleted_at is null`),
  ],
);
