/** Gathers rows into customers. One can have a row for each of their homes, or simply be listed twice. */
import * as field from '@contracts/fields';
import { nameKeyOf } from '../../customers/duplicates';
import { addressKeyOf } from '../../places/addresses';
import type { Person } from '../directory';
import { checked, type Reader, type Reading, RowFault } from '../importer';
import type { Table } from '../table';
import type { CustomerUse } from './columns';
import { type ListedCustomer, type ListedPlace, rowReader } from './rows';

const MOST_PLACES = 500;

const withNotes = (notes: string, more: string): string =>
  notes.includes(more)
    ? notes
    : checked('The notes', field.notes, [...new Set(`${notes}\n${more}`.split('\n'))].join('\n'));

const keyOf = (place: ListedPlace & { key?: string }): string => (place.key ||= addressKeyOf(place.address));

function addPlaces(places: ListedPlace[], more: ListedPlace[]): void {
  if (places.length >= MOST_PLACES) throw new RowFault(`The customer has ${MOST_PLACES} addresses already.`);
  for (const place of more) {
    // Notes that came without an address are for the first one.
    const same = places.find((known) => !known.address || !place.address || keyOf(known) === keyOf(place));
    if (!same) places.push(place);
    else {
      same.crewNotes = withNotes(same.crewNotes, place.crewNotes);
      same.address ||= place.address;
    }
  }
}

function takeIn(customer: ListedCustomer, more: ListedCustomer): void {
  addPlaces(customer.places, more.places);
  customer.address ??= more.address;
  customer.email ??= more.email;
  customer.phone ??= more.phone;
  customer.phoneKey ??= more.phoneKey;
  customer.notes = withNotes(customer.notes, more.notes);
}

const cellsOf = ({ name, phone, email, notes, places }: ListedCustomer): string[] => [
  name,
  phone ?? '',
  email ?? '',
  places.map(({ address }) => address).join('\n'),
  notes,
  places.flatMap(({ crewNotes }) => crewNotes || []).join('\n'),
];

const isListed = (person: Person): person is ListedCustomer => 'places' in person;

export function customerReader(
  { columns }: Table<CustomerUse>,
  { business, directory }: Reading,
): Reader<ListedCustomer> {
  const customerIn = rowReader(columns, business.country);
  const byReference = new Map<string, Person>();

  return {
    read(cells, mention) {
      const listed = customerIn(cells, mention);
      const { name, reference, places } = listed;
      // One row can give the same address twice, as home and as work.
      addPlaces(places, places.splice(1));
      const shown = (): string[] => cellsOf(listed);

      const sameClient = reference && `${reference} ${name}`;
      const earlier = byReference.get(sameClient);
      const match: Person | undefined = earlier ?? directory.find(listed)[0];
      if (sameClient) byReference.set(sameClient, match ?? listed);
      if (!match) {
        directory.add(listed);
        return { item: listed, shown };
      }
      if (isListed(match)) takeIn(match, listed);
      if (match.name !== name && nameKeyOf(match.name) !== nameKeyOf(name)) {
        mention.remark(`${name} has the email or phone of ${match.name}, and counts as that customer.`);
      }
      return { continues: Boolean(earlier), shown };
    },
  };
}
