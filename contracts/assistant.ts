import * as z from 'zod';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

export const assistantMessageSchema = baseRecord.extend({
  memberId: stored.id,
  customerId: stored.id.nullable().describe('The customer whom it is about.'),
  prompt: z.string(),
  response: z.string(),
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

export const ASSISTANT_UNAVAILABLE = 'Assistant unavailable, try again';
export const ASSISTANT_SECONDS = 30;

export const assistantEndpoints = {
  ask: {
    route: 'POST /assistant',
    summary: "Ask about the business's figures, or for a draft to one customer",
    input: z.object({
      prompt: field.notes.min(1, 'Type a question.'),
      customerId: field.orBlank(field.id).optional(),
    }),
    answer: assistantMessageSchema,
  },
} as const satisfies Endpoints;
