import * as z from 'zod';
import { customerSchema } from './customers';
import { type Endpoints, noInput } from './endpoint';
import * as field from './fields';
import { jobFields, jobSchema } from './jobs';
import { LIMITS } from './limits';
import { repeatSchema } from './series';
import { baseRecord, stored } from './stored';

export const requestStatusSchema = z.enum(['new', 'accepted', 'declined']);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const requestSchema = baseRecord.extend({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string(),
  serviceType: z.string(),
  preferredDate: stored.day.nullable(),
  timeWindow: z.string(),
  notes: z.string(),
  photoKeys: z.array(stored.id),
  status: requestStatusSchema,
  declineReason: z.string().nullable(),
  jobId: stored.id.nullable(),
  customerId: stored.id.nullable(),
});
export type BookingRequest = z.infer<typeof requestSchema>;

export const requestFilters = z.object({ status: requestStatusSchema, customerId: field.id }).partial();

const requestFields = z
  .object({
    id: field.id.optional(),
    name: field.requiredText,
    email: field.orBlank(field.email).optional(),
    phone: field.orBlank(field.phone).optional(),
    address: field.address.optional(),
    serviceType: field.shortText.optional(),
    preferredDate: field.orBlank(field.day).optional(),
    timeWindow: field.shortText.optional(),
    notes: field.notes.optional(),
    photoKeys: field.idList(LIMITS.requestPhotos, 'photos').optional(),
  })
  .refine(({ email, phone }) => Boolean(email ?? phone), {
    path: ['email'],
    error: 'Give an email address or a phone number.',
  });
export type RequestInput = z.output<typeof requestFields>;

export const requestEndpoints = {
  create: {
    route: 'POST /requests',
    summary: 'Enter a request that was phoned in',
    input: requestFields,
    answer: requestSchema,
    status: 201,
  },
  accept: {
    route: 'POST /requests/:id/accept',
    summary: 'Turn a request into a job. Unless a customer is named, one is matched or created',
    input: jobFields.partial({ customerId: true, title: true }).extend({
      jobId: field.id.optional(),
      repeat: repeatSchema.optional().describe('Makes the job the first visit of a series.'),
      newCustomerId: field.id.optional().describe('Creates the customer with this id, without matching.'),
    }),
    answer: z.object({ request: requestSchema, job: jobSchema, customer: customerSchema }),
    status: 201,
  },
  decline: {
    route: 'POST /requests/:id/decline',
    summary: 'Decline a request',
    input: z.object({ reason: field.orBlank(field.notes).optional() }),
    answer: requestSchema,
  },
  reopen: {
    route: 'POST /requests/:id/reopen',
    summary: 'Make a declined request new again',
    input: noInput,
    answer: requestSchema,
  },
} as const satisfies Endpoints;

export const bookingEndpoints = {
  read: {
    route: 'GET /public/:slug',
    summary: 'The business behind a booking link',
    input: noInput,
    answer: z.object({ name: z.string(), serviceTypes: z.array(z.string()) }),
  },
  submit: {
    route: 'POST /public/:slug/requests',
    summary: 'Send a booking request',
    input: requestFields,
    answer: z.object({ id: stored.id }),
    status: 201,
  },
} as const satisfies Endpoints;
