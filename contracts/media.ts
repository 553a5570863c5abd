import * as z from 'zod';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { stored } from './stored';

const mediaSize = z.enum(['full', 'thumb'], 'Ask for full or thumb.');
export type MediaSize = z.infer<typeof mediaSize>;

export const uploadQuery = z
  .object({
    key: field.id.describe('Names the upload. Sending the same file under it again changes nothing.'),
    slug: field.shortText.describe('A booking link, for a customer’s photo. No token is needed with it.'),
  })
  .partial();

export const mediaEndpoints = {
  upload: {
    route: 'POST /media',
    summary: 'Upload a photo, or as an admin a PDF',
    // The file is streamed past validation, so only the description can require it.
    input: z
      .object({ file: z.file('Send it as multipart/form-data.').optional() })
      .meta({ required: ['file'] }),
    answer: z.object({ key: stored.id }),
    status: 201,
  },
  download: {
    route: 'GET /media/:key',
    summary: 'An upload, for whoever sees a record that holds it',
    input: z.object({ size: mediaSize.optional() }),
    answer: z.unknown(),
  },
} as const satisfies Endpoints;
