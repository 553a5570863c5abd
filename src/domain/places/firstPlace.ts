/** A customer's `address` is their first place, which shares their id. */
import type { Customer } from '@contracts/customers';
import type { Place } from '@contracts/places';
import { type Fields, get, insert, type Steps, update } from '../records/steps';
import { adoptWork } from './work';

export const isFirstPlace = ({ id, customerId }: Place): boolean => id === customerId;

export const firstPlaceOf = (
  { id, address }: Pick<Customer, 'id' | 'address'>,
  crewNotes = '',
): Required<Fields<'places'>> & { id: string } => ({
  id,
  customerId: id,
  address: address ?? '',
  crewNotes: crewNotes || null,
  mergedIds: [],
});

export function* keepFirstPlace(customer: Customer): Steps<void> {
  const { id, ...fields } = firstPlaceOf(customer);
  const place = yield* get('places', id);
  if (place) yield* adoptWork(yield* update('places', place, { address: fields.address }));
  else if (fields.address) yield* insert('places', id, fields);
}
