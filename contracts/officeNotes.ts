import * as z from 'zod';
import { type Endpoints, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

/** What a cleaner tells the office about a visit. It is a record of its own, so that it outlives its job. */
export const officeNoteSchema = baseRecord.extend({
  memberId: stored.id,
  jobId: stored.id.nullable().describe('Null if the job was gone when the note arrived.'),
  about: z.string().describe('The visit in words, as the writer saw it.'),
  text: z.string(),
  readAt: stored.instant.nullable(),
});
export type OfficeNote = z.infer<typeof officeNoteSchema>;

export const officeNoteFilters = z.object({ jobId: field.id }).partial();

export const officeNoteEndpoints = {
  create: {
    route: 'POST /office-notes',
    summary: 'Leave a note for the office about a job, whatever has become of that job',
    input: z.object({
      id: field.id.optional(),
      jobId: field.idOf('a job'),
      about: field.address.optional(),
      text: field.notes.min(1, 'Write your note.'),
    }),
    answer: officeNoteSchema,
    status: 201,
  },
  markRead: {
    route: 'POST /office-notes/:id/read',
    summary: "Mark a cleaner's note as read",
    input: noInput,
    answer: officeNoteSchema,
  },
} as const satisfies Endpoints;
