import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import { stored } from './stored';

const signedInDeviceSchema = z.object({
  id: stored.id,
  device: z.string().nullable().describe('As named at sign-in, or else the browser and its system.'),
  createdAt: stored.instant,
  usedAt: stored.instant.describe('To within ten minutes.'),
  current: z.boolean().describe('It is the session that asks.'),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;

export const sessionEndpoints = {
  list: {
    route: 'GET /me/sessions',
    summary: 'Where the caller is signed in: this session first, then the last used',
    input: noInput,
    answer: z.object({ items: z.array(signedInDeviceSchema), next: z.null() }),
  },
  end: {
    route: 'DELETE /me/sessions/:id',
    summary: "End one of the caller's sessions",
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
  endOthers: {
    route: 'DELETE /me/sessions',
    summary: "End all of the caller's sessions but this one",
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
} as const satisfies Endpoints;
