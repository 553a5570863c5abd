import type { Customer } from '@contracts/customers';
import { fold } from '../text/search';
import { type Contact, phoneKeyOf } from './matching';

export interface Duplicate {
  customer: Customer;
  shared: 'email' | 'phone number' | 'name';
}

/** "Marsh, Helen" and "helen  marsh" are one name. */
export const nameKeyOf = (name: string): string =>
  fold(name)
    .split(/[\s,.-]+/)
    .filter(Boolean)
    .sort()
    .join(' ');

const KEYS: Record<Duplicate['shared'], (customer: Customer) => string | null | undefined> = {
  email: ({ email }) => email,
  'phone number': ({ phoneKey }) => phoneKey,
  name: ({ name }) => nameKeyOf(name),
};

/** Finds who among the customers is likely the same person, by the surest sign first. Blanks never match. */
export function duplicateFinder(
  customers: Customer[],
  country: string,
): (typed: Contact & { name?: string }) => Duplicate | undefined {
  const known: Partial<Record<Duplicate['shared'], (string | null | undefined)[]>> = {};

  function sharing(shared: Duplicate['shared'], key?: string | null): Duplicate | undefined {
    const index = key ? (known[shared] ??= customers.map(KEYS[shared])).indexOf(key) : -1;
    return index < 0 ? undefined : { customer: customers[index], shared };
  }
  return ({ email, phone, name = '' }) =>
    sharing('email', email?.trim().toLowerCase()) ??
    sharing('phone number', phoneKeyOf(phone, country)) ??
    sharing('name', nameKeyOf(name));
}
