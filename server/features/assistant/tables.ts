import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { link, recordColumns, recordKeys } from '../../db/columns';
import { members } from '../members/tables';

export const assistantMessages = pgTable(
  'assistant_messages',
  {
    ...recordColumns,
    memberId: uuid().notNull(),
    customerId: uuid(),
    prompt: text().notNull(),
    response: text().notNull(),
  },
  (t) => [
    ...recordKeys('assistant_messages', t),
    link('assistant_messages_member', [t.businessId, t.memberId], members),
    index('assistant_messages_by_member').on(t.businessId, t.memberId, t.createdAt, t.id),
  ],
);
