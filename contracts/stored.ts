/** What every stored record has, and the plain types that records are described with. */
import * as z from 'zod';

/** A date in the business's time zone: `2027-01-14`. */
export type Day = string;
/** A moment in UTC, with milliseconds: `2027-01-14T15:00:00.000Z`. */
export type Instant = string;

export const stored = {
  id: z.guid(),
  day: z.iso.date(),
  instant: z.iso.datetime(),
};

export const baseRecord = z.object({
  id: stored.id,
  businessId: stored.id,
  createdAt: stored.instant,
  updatedAt: stored.instant,
});
export type BaseRecord = z.infer<typeof baseRecord>;

/** Stands for a record that was deleted, or that the caller may no longer see. */
export const tombstoneSchema = z.object({
  id: stored.id,
  deleted: z.literal(true),
  updatedAt: stored.instant,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const isTombstone = (row: object): row is Tombstone => 'deleted' in row;
