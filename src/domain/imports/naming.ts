/** Schedules and invoices name their customer, who must be here already. */
import type { Customer } from '@contracts/customers';
import { refusal } from '@contracts/refusal';
import { phoneKeyOf } from '../customers/matching';
import { find, type Steps } from '../records/steps';
import type { Directory } from './directory';
import { quoted, RowFault } from './importer';
import type { Cells } from './table';

type NamingUse = 'customer' | 'email' | 'phone';

export const CUSTOMER_HEADERS: [NamingUse, RegExp][] = [
  ['customer', /(customer|client|contact)( full| display)?( ?name)?|(full |display )?name|bill to/],
  ['email', /(customer |client )?email( address)?/],
  ['phone', /(customer |client )?(phone|mobile)( number)?/],
];

export function customerNamed(
  { first }: Cells<NamingUse>,
  directory: Directory,
  country: string,
  address?: string,
): { id: string; name: string } {
  const name = first('customer');
  const contact = { email: first('email').toLowerCase(), phoneKey: phoneKeyOf(first('phone'), country) };
  const named = name || first('email') || first('phone');
  if (!named) throw new RowFault('There is no customer.');

  const byName = directory.find({ name });
  const byContact = directory.find({ name: '', ...contact });
  // The most telling first: a landlord's email may stand beside the names of many tenants.
  const guesses = [
    byName.filter((person) => byContact.includes(person)),
    byName,
    directory.find({ name, address }),
    byContact,
  ];
  const [found] = guesses.find((people) => new Set(people.map(({ id }) => id)).size === 1) ?? [];
  if (found) return { id: found.id!, name: found.name };
  throw new RowFault(
    guesses.flat().length > 0
      ? `More than one customer is ${quoted(named)}. Merge them, or add a column of emails or phones.`
      : `${quoted(named)} is not among your customers. Add or import them first.`,
  );
}

/** Each item with its customer as they are now, at the time of its batch. */
export function* withCustomers<Item extends { customerId: string }>(
  items: { id: string; item: Item }[],
): Steps<(Item & { id: string; customer: Customer })[]> {
  const customers = yield* find('customers', { id: { in: items.map(({ item }) => item.customerId) } });
  return items.map(({ id, item }) => {
    const customer = customers.find((one) => one.id === item.customerId);
    if (customer) return { ...item, id, customer };
    throw refusal(
      'conflict',
      'A customer was deleted or merged meanwhile. Import the file again for the rest.',
    );
  });
}
