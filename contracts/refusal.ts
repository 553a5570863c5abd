/** Every way in which Crewlark says no, on the server and on a device alike. */
import * as z from 'zod';

const STATUS_BY_CODE = {
  invalid: 400,
  bad_signature: 400,
  signed_out: 401,
  wrong_code: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  already_exists: 409,
  key_reused: 409,
  already_member: 409,
  last_admin: 409,
  currency_locked: 409,
  unpaid_invoices: 409,
  wrong_status: 409,
  already_invoiced: 409,
  already_clocked_in: 409,
  already_clocked_out: 409,
  holds_money: 409,
  over_balance: 409,
  payment_pending: 409,
  not_payable_online: 409,
  period_locked: 409,
  no_email: 409,
  stale_cursor: 410,
  too_large: 413,
  wrong_file_kind: 415,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof STATUS_BY_CODE;

/** `code` is any text here, since an older app may meet a newer server. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  current: z.record(z.string(), z.unknown()).optional().describe('With `conflict`: the record as it is now.'),
  kept: z.boolean().optional().describe('The action was refused, but kept for an admin to settle.'),
  retryAfter: z.int().optional().describe('Seconds to wait, as in the Retry-After header.'),
});
export type Problem = z.infer<typeof problemSchema>;

export class Refusal extends Error {
  readonly status: number;
  readonly problem: Problem;

  constructor(status: number, problem: Problem) {
    super(problem.message);
    this.status = status;
    this.problem = problem;
  }
}

export const refusal = (
  code: RefusalCode,
  message: string,
  details?: Omit<Problem, 'code' | 'message'>,
): Refusal => new Refusal(STATUS_BY_CODE[code], { code, message, ...details });

/** A refusal that a form shows under one field. */
export const fieldRefusal = (field: string, message: string, code: RefusalCode = 'invalid'): Refusal =>
  refusal(code, message, { fields: { [field]: message } });

export const isRefusal = (error: unknown, code?: RefusalCode): error is Refusal =>
  error instanceof Refusal && (code === undefined || error.problem.code === code);

/** The input as its schema tidies it, or a refusal with the first fault of each field. */
export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues.slice(0, 50).map(({ path, message }) => [path.join('.'), message]);
  const [field, message] = faults[0];
  throw refusal('invalid', field ? `${inWords(field)}: ${message}` : message, {
    fields: Object.fromEntries(faults.filter(([name]) => name).reverse()),
  });
}

/** `lines.0.unitPriceMinor` reads "Lines 1 unit price". */
export function inWords(field: string): string {
  const words = field
    .replace(/(Minor|Id|Key)(s?)\b/g, '$2')
    .replace(/\d+/g, (index) => String(Number(index) + 1))
    .replace(/\.|(?=[A-Z])/g, ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
