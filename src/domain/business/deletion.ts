import type { Business } from '@contracts/business';
import { fold } from '../text/search';

const plain = (name: string): string => fold(name).replace(/\s+/g, ' ').trim();

/** Typing the name confirms a deletion. What a phone's keyboard makes of case, accents and apostrophes does not count. */
export const namesBusiness = (typed: string, { name }: Business): boolean => plain(typed) === plain(name);
