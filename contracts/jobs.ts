import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { LIMITS } from './limits';
import { checklistField } from './services';
import { baseRecord, stored } from './stored';

export const jobStatusSchema = z.enum(
  ['scheduled', 'in_progress', 'completed', 'cancelled'],
  'Choose scheduled, in_progress, completed or cancelled.',
);
export type JobStatus = z.infer<typeof jobStatusSchema>;

const photoStageSchema = z.enum(['before', 'after'], 'Choose before or after.');
export type PhotoStage = z.infer<typeof photoStageSchema>;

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
  checklist: z.array(z.string()),
  ticks: z.array(z.object({ task: z.string(), by: stored.id })).describe('The tasks that are done.'),
  attachmentKeys: z.array(stored.id),
  attachedBy: z.record(stored.id, stored.id).describe('The member who added each photo to the saved job.'),
  photoStages: z.record(stored.id, photoStageSchema).describe('The photos taken before or after the work.'),
  priceMinor: z.int().optional(),
  hourly: z.boolean().optional().describe('The price is for each hour that a cleaner clocks.'),
  unbillable: z.boolean().optional().describe('Marked "Don\'t bill", like a free re-clean.'),
  cancellationFeeMinor: z.int().optional().describe('Billed in place of the price while it is cancelled.'),
  serviceId: stored.id.nullable().optional(),
  placeId: stored.id.nullable().optional(),
  requestId: stored.id.nullable().optional(),
  invoiceId: stored.id.nullable().optional().describe('The invoice that bills it, unless that one is void.'),
  seriesId: stored.id.nullable().optional(),
  slot: z.string().nullable().optional().describe('Which visit of its series it is.'),
  handSet: z.array(z.string()).optional().describe('The fields that edits of its series leave alone.'),
});
export type Job = z.infer<typeof jobSchema>;

export const jobFilters = z
  .object({
    from: field.day,
    to: field.day,
    status: jobStatusSchema,
    customerId: field.id,
    assigneeId: field.id,
    seriesId: field.id,
  })
  .partial();

const yesOrNo = z.boolean('Choose true or false.');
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
  hourly: yesOrNo.optional(),
  notes: field.notes.optional(),
  checklist: checklistField.optional(),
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
    input: field.patchOf(
      jobFields.extend({ status: jobStatusSchema, unbillable: yesOrNo, cancellationFeeMinor: field.amount }),
    ),
    answer: jobSchema,
  },
  remove: {
    route: 'DELETE /jobs/:id',
    summary: 'Delete a job, keeping its hours and its invoice',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
  tick: {
    route: 'POST /jobs/:id/ticks',
    summary: "Tick one task of a job's checklist, or take the tick off",
    input: z.object({ task: field.requiredText, done: yesOrNo }),
    answer: jobSchema,
  },
  addPhotos: {
    route: 'POST /jobs/:id/photos',
    summary: "Add photos to a job's. If the job is gone, they are kept as documents and the 404 says so",
    input: z.object({ keys: photoKeys.min(1, 'Add a photo.'), stage: photoStageSchema.optional() }),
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
