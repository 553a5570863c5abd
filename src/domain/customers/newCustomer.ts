import type { Customer } from '@contracts/customers';
import type { Fields } from '../records/steps';
import { phoneKeyOf } from './matching';

type Typed = Pick<Customer, 'name'> &
  Partial<Pick<Customer, 'email' | 'phone' | 'phoneKey' | 'address' | 'notes'>>;

/** Every field of a customer who is about to be added. It checks nothing. */
export const newCustomer = (
  { name, email = null, phone = null, phoneKey, address = null, notes = '' }: Typed,
  country: string,
): Required<Fields<'customers'>> => ({
  name,
  email,
  phone,
  phoneKey: phoneKey ?? phoneKeyOf(phone, country),
  address,
  notes,
  billing: null,
  mutedMessages: [],
  mergedIds: [],
});
