import type { Customer, customerEndpoints } from '@contracts/customers';
import type { InputOf } from '@contracts/endpoint';
import { fieldRefusal } from '@contracts/refusal';
import { keepFirstPlace } from '../places/firstPlace';
import { movePlaces } from '../places/merging';
import { type Fields, find, need, remove, type Steps, update, updateMany } from '../records/steps';
import { nameKeyOf } from './duplicates';
import { kindsWith } from './history';

/** The kept customer's details win. The other's fill the blanks, and what is left over goes into the notes. */
export function mergedFields(kept: Customer, other: Customer): Fields<'customers'> {
  const leftOver = [
    nameKeyOf(other.name) !== nameKeyOf(kept.name) && other.name,
    kept.phone && other.phoneKey !== kept.phoneKey && other.phone,
    kept.email && other.email !== kept.email && other.email,
  ].filter(Boolean);
  const notes = [kept.notes, other.notes, leftOver.length > 0 && `Also: ${leftOver.join(', ')}`];
  const { phone, phoneKey } = kept.phone ? kept : other;
  return {
    name: kept.name,
    phone,
    phoneKey,
    email: kept.email ?? other.email,
    address: kept.address ?? other.address,
    notes: [...new Set(notes)].filter(Boolean).join('\n'),
    billing: kept.billing ?? other.billing,
    mutedMessages: [...new Set([kept, other].flatMap(({ mutedMessages = [] }) => mutedMessages))],
    mergedIds: [other.id, ...[kept, other].flatMap(({ mergedIds = [] }) => mergedIds)],
  };
}

/** Only for the server, which holds the whole history. A sent invoice holds its own copy of the name, and keeps it. */
export function* mergeCustomers({ id, otherId }: InputOf<typeof customerEndpoints.merge>): Steps<Customer> {
  const before = yield* need('customers', id);
  const other = yield* need('customers', otherId, 'otherId');
  if (otherId === id) throw fieldRefusal('otherId', 'Choose another customer to merge with.');

  const kept = yield* update('customers', before, mergedFields(before, other));
  yield* keepFirstPlace(kept);
  yield* movePlaces(other, kept);
  for (const kind of kindsWith('customerId')) {
    const records = yield* find(kind, { customerId: otherId });
    yield* updateMany(
      kind,
      records.map((record) => [record, { customerId: id }]),
    );
  }
  const mails = yield* find('messages', { recipientId: otherId });
  yield* updateMany(
    'messages',
    mails.map((mail) => [mail, { recipientId: id }]),
  );
  yield* remove('customers', other);
  return kept;
}
