import * as z from 'zod';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const documentSchema = baseRecord.extend({
  title: z.string(),
  fileKey: stored.id,
  mimeType: z.string(),
  sizeBytes: z.int(),
  jobId: stored.id.nullable(),
  customerId: stored.id.nullable(),
  showToCrew: z.boolean(),
  uploadedBy: stored.id,
});
export type StoredDocument = z.infer<typeof documentSchema>;

export const documentFilters = z.object({ jobId: field.id, customerId: field.id }).partial();
