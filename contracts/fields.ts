/** The fields that inputs are made of. Their messages are shown under the field as they stand. */
import * as z from 'zod';
import { LIMITS } from './limits';

const count = (value: number): string => value.toLocaleString('en-US');

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const text = (most: number): z.ZodString =>
  z
    .string({ error: (issue) => (issue.input == null ? 'Fill this in.' : 'Enter text.') })
    .trim()
    .max(most, `Use at most ${count(most)} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unreadable character.');

export const shortText = text(LIMITS.nameLength);
export const requiredText = shortText.min(1, 'Fill this in.');
export const address = text(LIMITS.addressLength);
export const notes = text(LIMITS.notesLength);

/** A field that may be left empty: null and blank text both become null. */
export const orBlank = <S extends z.ZodType<string, string>>(
  schema: S,
): z.ZodType<string | null, string | null> =>
  z.preprocess(
    (value: string | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
    schema.nullable(),
  );

export const id = z.guid('Choose one, by its id.').toLowerCase();

export const idOf = (what: string): z.ZodGUID => z.guid(`Choose ${what}.`).toLowerCase();

export const idList = (most: number, what: string): z.ZodArray<z.ZodGUID> =>
  z
    .array(id, `Give a list of ${what}.`)
    .max(most, `You can add up to ${most} ${what}.`)
    .overwrite((ids) => [...new Set(ids)]);

export const email = text(254)
  .toLowerCase()
  .regex(z.regexes.email, 'Enter an email address like name@example.com.');

export const phone = text(40).regex(/(\d\D*){5}/, 'Enter a phone number with its area code.');

const withinReason = (value: string): boolean => value >= '1900' && value < '3000';
const OUT_OF_RANGE = 'Enter a year from 1900 to 2999.';

export const day = z.iso.date('Enter a real date.').refine(withinReason, OUT_OF_RANGE);

/** Always in UTC with milliseconds once parsed, so instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a real date and time.' })
  .refine(withinReason, OUT_OF_RANGE)
  .transform((value) => new Date(value).toISOString());

const TOO_LARGE = `An amount is at most ${count(LIMITS.amountMinor)} minor units.`;

export const signedAmount = z
  .number('Enter an amount, like 12.50.')
  .min(-LIMITS.amountMinor, TOO_LARGE)
  .max(LIMITS.amountMinor, TOO_LARGE)
  .int('Give the amount in whole minor units.');

export const amount = signedAmount.min(0, 'The amount cannot be negative.');

export const threeDecimals = z
  .number('Enter a number with at most 3 decimals.')
  .refine((value) => Number(value.toFixed(3)) === value, 'Use at most 3 decimals.');

const RATE_RANGE = 'Enter a tax rate from 0 to 100.';
export const taxRate = threeDecimals.min(0, RATE_RANGE).max(100, RATE_RANGE);

const TERMS_RANGE = 'Enter a number of days from 0 to 365.';
export const termsDays = z.int(TERMS_RANGE).min(0, TERMS_RANGE).max(365, TERMS_RANGE);

const isShallow = (value: unknown, levels: number): boolean =>
  typeof value !== 'object' ||
  (levels > 0 && Object.values(value ?? {}).every((part) => isShallow(part, levels - 1)));

/** The one input of any shape. Nested without end, it would overflow the stack of whatever reads it. */
const lastSeen = z
  .record(z.string(), z.unknown())
  .refine((values) => isShallow(values, 10), 'Give each value as the record held it.')
  .optional();

type Patch<Shape extends z.ZodRawShape> = { [F in keyof Shape]: z.ZodOptional<Shape[F]> } & {
  was: typeof lastSeen;
};

/** The body of a PATCH: any of the fields, and the values that the caller last saw. */
export const patchOf = <Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>): z.ZodObject<Patch<Shape>> =>
  z.object({ ...fields.partial().shape, was: lastSeen }) as z.ZodObject<Patch<Shape>>;
