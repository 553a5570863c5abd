import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { KindRules } from '../records/kindRules';
import { fold } from '../text/search';

/** As it is dialled at home, so that `07700…` finds `+44 7700…`. */
function localDigits(phone: string): string {
  const local = phone.startsWith('+') ? parsePhoneNumberFromString(phone)?.formatNational() : undefined;
  return (local ?? phone).replace(/\D/g, '');
}

export const customerRules: KindRules<'customers'> = {
  order: { by: 'name' },
  searchText: ({ name, email, phone, phoneKey, address }) =>
    fold([name, email, phone, phone && localDigits(phone), phoneKey, address].filter(Boolean).join(' ')),
};
