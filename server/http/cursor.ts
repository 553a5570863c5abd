/** Positions that callers hand back without looking inside. They grant nothing, so they are not signed. */
import type * as z from 'zod';
import { fieldRefusal } from '@contracts/refusal';

export const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<S extends z.ZodType>(schema: S, cursor: string, field: string): z.output<S> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw fieldRefusal(field, `Send "${field}" exactly as the server gave it.`);
  }
}
