/** Why a whole file cannot be imported. */
import { LIMITS } from '@contracts/limits';
import { type Refusal, refusal } from '@contracts/refusal';

export const IMPORT_LIMITS = `${LIMITS.importBytes / 2 ** 20} MB and ${LIMITS.importRows.toLocaleString('en-US')} rows`;

export const tooLargeToImport = (how = 'is too large'): Refusal =>
  refusal('too_large', `This file ${how}. The limit is ${IMPORT_LIMITS}. Split it, and import each part.`);

export const tooManyRows = (): Refusal => tooLargeToImport('has too many rows');
