/** The two read routes that every kind of record has. */
import * as z from 'zod';
import { type Endpoint, noInput } from './endpoint';
import * as field from './fields';
import { type FiltersOf, type Kind, KINDS, type RecordOf, type RowOf } from './kinds';
import { LIMITS } from './limits';
import { tombstoneSchema } from './stored';

const PAGE_SIZE = `Ask for 1 to ${LIMITS.largestPage.toLocaleString('en-US')} records.`;

export const paging = z
  .object({
    limit: z.coerce.number(PAGE_SIZE).int(PAGE_SIZE).min(1, PAGE_SIZE).max(LIMITS.largestPage, PAGE_SIZE),
    id: field.id,
    after: field.text(2_000),
    updatedSince: field.instant,
  })
  .partial();

export type ListQuery<K extends Kind> = FiltersOf<K> & z.output<typeof paging>;

export interface Page<K extends Kind> {
  items: RowOf<K>[];
  next: string | null;
}

interface ListEndpoint<K extends Kind> extends Endpoint {
  input: z.ZodType<ListQuery<K>, ListQuery<K>>;
  answer: z.ZodType<Page<K>>;
}

interface RecordEndpoint<K extends Kind> extends Endpoint {
  route: `GET ${(typeof KINDS)[Kind]['path']}/:id`;
  answer: z.ZodType<RecordOf<K>>;
}

export function listEndpoint<K extends Kind>(kind: K): ListEndpoint<K> {
  const { path, noun, schema, filters } = KINDS[kind];
  const endpoint: Endpoint = {
    route: `GET ${path}`,
    summary: `List each ${noun} that the caller may see`,
    input: paging.extend((filters as z.ZodObject).shape),
    answer: z.object({ items: z.array(z.union([schema, tombstoneSchema])), next: z.string().nullable() }),
  };
  return endpoint as ListEndpoint<K>;
}

export function recordEndpoint<K extends Kind>(kind: K): RecordEndpoint<K> {
  const { path, noun, schema } = KINDS[kind];
  const endpoint: Endpoint = {
    route: `GET ${path}/:id`,
    summary: `One ${noun}`,
    input: noInput,
    answer: schema,
  };
  return endpoint as RecordEndpoint<K>;
}
