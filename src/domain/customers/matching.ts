import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Customer } from '@contracts/customers';
import { find, type Steps } from '../records/steps';

export interface Contact {
  email?: string | null;
  phone?: string | null;
}

/** One spelling for a phone number, however it was typed. A blank has none. */
export function phoneKeyOf(phone: string | null | undefined, country: string): string | null {
  if (!phone) return null;
  return (
    parsePhoneNumberFromString(phone, country as CountryCode)?.number ?? (phone.replace(/\D/g, '') || null)
  );
}

/** The longest-standing customer with this email, else with this phone number. Blanks never match. */
export function* matchCustomer({ email, phone }: Contact, country: string): Steps<Customer | undefined> {
  const oldest = { order: { by: 'createdAt' }, limit: 1 } as const;
  const [byEmail] = email ? yield* find('customers', { email }, oldest) : [];
  if (byEmail) return byEmail;
  const phoneKey = phoneKeyOf(phone, country);
  const [byPhone] = phoneKey ? yield* find('customers', { phoneKey }, oldest) : [];
  return byPhone;
}
