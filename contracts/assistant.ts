import * as z from 'zod';
import { baseRecord, stored } from './stored';

export const assistantMessageSchema = baseRecord.extend({
  memberId: stored.id,
  prompt: z.string(),
  response: z.string(),
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;
