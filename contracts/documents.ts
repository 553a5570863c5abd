import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const documentSchema = baseRecord.extend({
  title: z.string(),
  fileKey: stored.id,
  mimeType: z.string().nullable().describe('Null only on a device, until the server has read the file.'),
  sizeBytes: z.int().nullable().describe('Null only on a device, like the type.'),
  jobId: stored.id.nullable(),
  customerId: stored.id.nullable(),
  showToCrew: z.boolean(),
  shownOnJobIds: z
    .array(stored.id)
    .describe('Each job whose crew was ever shown it, and so must hear when it is withdrawn.'),
  uploadedBy: stored.id,
});
export type StoredDocument = z.infer<typeof documentSchema>;

export const documentFilters = z.object({ jobId: field.id, customerId: field.id }).partial();

const documentFields = z.object({
  title: field.requiredText,
  jobId: field.orBlank(field.idOf('a job')).optional(),
  customerId: field.orBlank(field.idOf('a customer')).optional(),
  showToCrew: z.boolean('Give true or false.').optional(),
});

export const documentEndpoints = {
  create: {
    route: 'POST /documents',
    summary: 'Keep an upload as a document',
    input: documentFields.extend({ id: field.id.optional(), fileKey: field.idOf('a file') }),
    answer: documentSchema,
    status: 201,
  },
  update: {
    route: 'PATCH /documents/:id',
    summary: 'Change a document’s title, links or who sees it',
    input: field.patchOf(documentFields),
    answer: documentSchema,
  },
  remove: {
    route: 'DELETE /documents/:id',
    summary: 'Delete a document',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
} as const satisfies Endpoints;
