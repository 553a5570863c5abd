import * as z from 'zod';
import * as field from './fields';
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
