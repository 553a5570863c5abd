import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Kind } from '@contracts/kinds';
import { instant, link } from '../../db/columns';
import { ownedByBusiness } from '../../db/tables';

/** An upload. Its id is the `key` of the API. */
export const media = pgTable(
  'media',
  {
    businessId: uuid().notNull(),
    id: uuid().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    /** SHA-256 of the file as it was sent, by which a repeat is known. */
    digest: text().notNull(),
    /** Names its files in the media store. */
    storedAs: uuid().notNull(),
    /** Null for a customer, on the booking form. */
    uploadedBy: uuid(),
    createdAt: instant().notNull(),
    /** When a record last let go of it. */
    releasedAt: instant(),
  },
  (t) => [
    primaryKey({ name: 'media_pk', columns: [t.businessId, t.id] }),
    ownedByBusiness('media', t.businessId),
  ],
);

/** Which records hold an upload. Whoever sees one of them may fetch it. */
export const attachments = pgTable(
  'attachments',
  {
    businessId: uuid().notNull(),
    mediaId: uuid().notNull(),
    kind: text().$type<Kind>().notNull(),
    recordId: uuid().notNull(),
  },
  (t) => [
    primaryKey({ name: 'attachments_pk', columns: [t.businessId, t.mediaId, t.kind, t.recordId] }),
    link('attachments_media', [t.businessId, t.mediaId], media),
  ],
);
