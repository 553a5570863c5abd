import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { LIMITS } from './limits';
import { baseRecord, stored } from './stored';

export const jobStatusSchema = z.enum(
  ['scheduled', 'in_progress', 'completed', 'cancelled'],
  'Choose scheduled, in_progress, completed or cancelled.',
);
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const jobSchema = baseRecord.extend({
  customerId: stored.id,
  title: z.string(),
  serviceType: z.string(),
  start: stored.instant,
  end: stored.instant,
  address: z.string(),
  assigneeIds: z.array(stored.id),
  status: jobStatusSchema,
  notes: z.string(),
  attachmentKeys: z.array(stored.id),
  attachedBy: z.record(stored.id, stored.id).describe('The member who added each photo to the saved job.'),
  priceMinor: z.int().optional(),
  serviceId: stored.id.nullable().optional(),
  placeId: stored.id.nullable().optional(),
  requestId: stored.id.nullable().optional(),
  invoiceId: stored.id.nullable().optional().describe('The invoice that bills it, unless that one is void.'),
});
export type Job = z.infer<typeof jobSchema>;

export const jobFilters = z
  .object({
    from: field.day,
    to: field.day,
    status: jobStatusSchema,
    customerId: field.id,
    assigneeId: field.id,
  })
  .partial();

const photoKeys = field.idList(LIMITS.jobPhotos, 'photos');

export const jobFields = z.object({
  customerId: field.idOf('a customer'),
  title: field.requiredText,
  start: field.instant,
  end: field.instant,
  serviceType: field.shortText.optional(),
  address: field.address.optional(),
  assigneeIds: field.idList(LIMITS.assignees, 'people').optional(),
  priceMinor: field.amount.optional(),
  notes: field.notes.optional(),
  attachmentKeys: photoKeys.optional(),
});

export type JobFields = z.output<typeof jobFields>;

export const jobEndpoints = {
  create: {
    route: 'POST /jobs',
    summary: 'Schedule a job',
    input: jobFields.extend({ id: field.id.optional() }),
    answer: jobSchema,
    status: 201,
  },
  update: {
    route: 'PATCH /jobs/:id',
    summary: 'Change a job. Staff can change only the status of their own',
    input: field.patchOf(jobFields.extend({ status: jobStatusSchema })),
    answer: jobSchema,
  },
  remove: {
    route: 'DELETE /jobs/:id',
    summary: 'Delete a job, keeping its hours and its invoice',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
  addPhotos: {
    route: 'POST /jobs/:id/photos',
    summary: "Add photos to a job's. If the job is gone, they are kept as documents and the 404 says so",
    input: z.object({ keys: photoKeys.min(1, 'Add a photo.') }),
    answer: jobSchema,
  },
  removePhoto: {
    route: 'DELETE /jobs/:id/photos/:key',
    summary: 'Take a photo off a job. Staff can take off only their own',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
} as const satisfies Endpoints;
