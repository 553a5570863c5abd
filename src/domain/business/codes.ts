/** Codes that people read out or type, made from a random UUID. */
import slugify from 'slugify';

/** Without 0, O, 1 and I, which are mistaken for each other. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** The last 40 bits of a UUID, which are all random, as eight characters. */
export const inviteCodeFrom = (uuid: string): string =>
  [...parseInt(uuid.slice(-10), 16).toString(32).padStart(8, '0')]
    .map((digit) => ALPHABET[parseInt(digit, 32)])
    .join('');

export const plainSlug = (name: string): string =>
  slugify(name, { lower: true, strict: true }).slice(0, 40).replace(/-$/, '') || 'book';

export const uniqueSlug = (name: string, uuid: string): string =>
  `${plainSlug(name)}-${inviteCodeFrom(uuid).slice(0, 6).toLowerCase()}`;
