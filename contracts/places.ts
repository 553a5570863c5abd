import * as z from 'zod';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const placeSchema = baseRecord.extend({ customerId: stored.id, address: z.string() });
export type Place = z.infer<typeof placeSchema>;

export const placeFilters = z.object({ customerId: field.id }).partial();
