import * as z from 'zod';
import { baseRecord } from './stored';

export const serviceSchema = baseRecord.extend({ name: z.string() });
export type Service = z.infer<typeof serviceSchema>;
