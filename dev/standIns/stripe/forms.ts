/** What Stripe accepts. It is written apart from the adapter, so that it can disagree with it. */
import * as z from 'zod';
import { ApiError, seconds, type SessionTerms } from './objects';

export const API_VERSION = '2026-12-16.endive';

export type Form = Record<string, string>;

const MINIMUMS: Record<string, number> = {
  usd: 50,
  eur: 50,
  cad: 50,
  aud: 50,
  nzd: 50,
  chf: 50,
  gbp: 30,
  jpy: 50,
  mxn: 1_000,
};
const STEPS: Record<string, number> = { isk: 100, ugx: 100, bhd: 10, jod: 10, kwd: 10, omr: 10, tnd: 10 };

const METADATA = /^(metadata|payment_intent_data\[metadata\])\[[^[\]]{1,40}\]$/;
const EVENT = /^enabled_events\[\d+\]$/;

const wholeNumber = z.string().regex(/^\d+$/).transform(Number);
const flag = z.enum(['true', 'false']).optional();

const sessionForm = z.strictObject({
  mode: z.literal('payment'),
  success_url: z.url(),
  cancel_url: z.url().optional(),
  'line_items[0][quantity]': wholeNumber,
  'line_items[0][price_data][currency]': z.string().regex(/^[a-z]{3}$/),
  'line_items[0][price_data][unit_amount]': wholeNumber,
  'line_items[0][price_data][product_data][name]': z.string().min(1),
  'allowed_payment_method_types[0]': z.literal('card').optional(),
  'managed_payments[enabled]': flag,
  'adaptive_pricing[enabled]': flag,
  expires_at: wholeNumber.refine((at) => at >= seconds() + 1_800 && at <= seconds() + 86_400).optional(),
  client_reference_id: z.string().max(200).optional(),
});

const endpointForm = z.strictObject({ url: z.url(), api_version: z.literal(API_VERSION) });

/** Fields whose names match `listed` come back as a list of values. Any other must be in the schema. */
function parse<S extends z.ZodType>(schema: S, form: Form, listed: RegExp): [z.output<S>, string[]] {
  const entries = Object.entries(form);
  const result = schema.safeParse(Object.fromEntries(entries.filter(([name]) => !listed.test(name))));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new ApiError(400, message, { param: path.join() });
  }
  return [result.data, entries.filter(([name]) => listed.test(name)).map(([, value]) => value)];
}

export type SessionOrder = SessionTerms & { productName: string };

export function readSessionForm(form: Form): SessionOrder {
  const [fields, metadata] = parse(sessionForm, form, METADATA);
  const currency = fields['line_items[0][price_data][currency]'];
  const amount = fields['line_items[0][quantity]'] * fields['line_items[0][price_data][unit_amount]'];
  if (metadata.length > 50 || metadata.some((value) => value.length > 500)) {
    throw new ApiError(400, 'There is too much metadata.', { param: 'metadata' });
  }
  if (amount < (MINIMUMS[currency] ?? 1)) throw new ApiError(400, 'Too small.', { code: 'amount_too_small' });
  if (amount > 99_999_999) throw new ApiError(400, 'Too large.', { code: 'amount_too_large' });
  if (amount % (STEPS[currency] ?? 1)) throw new ApiError(400, `Not an amount in ${currency}.`);
  return {
    productName: fields['line_items[0][price_data][product_data][name]'],
    amount_total: amount,
    currency,
    client_reference_id: fields.client_reference_id ?? null,
    success_url: fields.success_url,
    cancel_url: fields.cancel_url ?? null,
    expires_at: fields.expires_at ?? seconds() + 86_400,
    metadata: Object.fromEntries(
      Object.entries(form)
        .filter(([name]) => name.startsWith('metadata['))
        .map(([name, value]) => [name.slice('metadata['.length, -1), value]),
    ),
  };
}

const listForm = z.strictObject({
  limit: wholeNumber.refine((limit) => limit >= 1 && limit <= 100).default(10),
  starting_after: z.string().optional(),
  'created[gte]': wholeNumber.default(0),
  status: z.enum(['open', 'complete', 'expired']).optional(),
});

/** One page of a list, newest first. Each list takes only some filters. */
export function pageOf(
  oldestFirst: { id: string; created: number; status?: string }[],
  query: Form,
  filters: string[],
): object {
  const param = Object.keys(query).find((name) => !['limit', 'starting_after', ...filters].includes(name));
  if (param) throw new ApiError(400, `Received unknown parameter: ${param}`, { param });
  const [{ limit, starting_after, status, 'created[gte]': since }] = parse(listForm, query, METADATA);
  const end = starting_after ? oldestFirst.findIndex(({ id }) => id === starting_after) : oldestFirst.length;
  if (end < 0) throw new ApiError(400, 'No such object.', { param: 'starting_after' });
  const rest = oldestFirst
    .slice(0, end)
    .filter((item) => item.created >= since && (!status || item.status === status))
    .reverse();
  return { object: 'list', data: rest.slice(0, limit), has_more: rest.length > limit };
}

export function readEndpointForm(form: Form, livemode: boolean): { url: string; enabled_events: string[] } {
  const [{ url }, events] = parse(endpointForm, form, EVENT);
  if (events.length === 0) throw new ApiError(400, 'Name the events.', { param: 'enabled_events' });
  if (livemode && !url.startsWith('https:'))
    throw new ApiError(400, 'Live mode needs HTTPS.', { param: 'url' });
  return { url, enabled_events: events };
}
