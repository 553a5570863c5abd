import * as field from '@contracts/fields';
import { nameKeyOf } from '../../customers/duplicates';
import { kindsWith } from '../../customers/history';
import { newCustomer } from '../../customers/newCustomer';
import { addressKeyOf } from '../../places/addresses';
import { firstPlaceOf } from '../../places/firstPlace';
import { type Fields, find, insertMany, removeMany } from '../../records/steps';
import type { Person } from '../directory';
import { checked, type Importer, RowFault } from '../importer';
import { type CustomerUse, recogniseCustomerColumn, refineCustomerColumns } from './columns';
import { customerReader, type ListedCustomer } from './rows';

type CustomerFields = Required<Fields<'customers'>>;
type ListedPlace = ListedCustomer['places'][number];

interface NewCustomer {
  fields: CustomerFields;
  places: (ListedPlace & { key: string })[];
}

const MOST_PLACES = 500;

const withNotes = (notes: string, more: string): string =>
  notes.includes(more)
    ? notes
    : checked('The notes', field.notes, [...new Set(`${notes}\n${more}`.split('\n'))].join('\n'));

/** A customer can have a row for each of their homes. */
function takeIn({ fields, places }: NewCustomer, more: CustomerFields, morePlaces: ListedPlace[]): void {
  if (places.length >= MOST_PLACES)
    throw new RowFault(`${fields.name} has ${MOST_PLACES} addresses already.`);
  fields.notes = withNotes(fields.notes, more.notes);
  for (const place of morePlaces) {
    const key = addressKeyOf(place.address);
    // Notes that came without an address are for the first one.
    const same = places.find((known) => known.key === key || !known.key || !key);
    if (!same) places.push({ ...place, key });
    else {
      same.crewNotes = withNotes(same.crewNotes, place.crewNotes);
      same.address ||= place.address;
      same.key ||= key;
    }
  }
  fields.address = places[0]?.address || null;
  fields.email ??= more.email;
  fields.phone ??= more.phone;
  fields.phoneKey ??= more.phoneKey;
}

export const customerImporter: Importer<CustomerUse, NewCustomer> = {
  recognise: recogniseCustomerColumn,
  refine: refineCustomerColumns,
  needs: [['name', 'contact', 'firstName', 'lastName', 'company']],
  dates: [],

  *reader({ columns }, { business: { country }, directory }) {
    const customerIn = customerReader(columns, country);
    const byReference = new Map<string, Person>();
    const added = new Map<Person, NewCustomer>();

    return {
      read(cells, mention) {
        const { reference, places, ...typed } = customerIn(cells, mention);
        const fields = newCustomer({ ...typed, address: places[0]?.address || null }, country);
        const { name, email, phone, phoneKey, address } = fields;
        const person = { name, email, phoneKey, address, reference };
        const each = (part: 'address' | 'crewNotes'): string =>
          places
            .map((place) => place[part])
            .join('\n')
            .trim();
        const shown = (): string[] => [
          name,
          phone ?? '',
          email ?? '',
          each('address'),
          typed.notes,
          each('crewNotes'),
        ];

        const sameClient = reference && `${reference} ${name}`;
        const earlier = byReference.get(sameClient);
        const match: Person | undefined = earlier ?? directory.find(person)[0];
        if (sameClient) byReference.set(sameClient, match ?? person);
        if (!match) {
          directory.add(person);
          added.set(person, { fields, places: [] });
        } else if (nameKeyOf(match.name) !== nameKeyOf(name)) {
          mention.remark(`${name} has the email or phone of ${match.name}, and counts as that customer.`);
        }
        const item = added.get(match ?? person);
        if (item) takeIn(item, fields, places);
        return { item: match ? undefined : item, continues: Boolean(earlier), shown };
      },
    };
  },

  batchSize: 200,
  *add(items, _importId, { newId }) {
    yield* insertMany(
      'customers',
      items.map(({ id, item }) => ({ id, ...item.fields })),
    );
    yield* insertMany(
      'places',
      items.flatMap(({ id, item }) =>
        item.places.map(({ address, crewNotes }, index) => ({
          ...firstPlaceOf({ id, address }, crewNotes),
          ...(index > 0 && { id: newId() }),
        })),
      ),
    );
  },

  *undo(ids, touched) {
    const used = new Set(ids.filter((id) => touched.has(id)));
    for (const kind of kindsWith('customerId')) {
      for (const record of yield* find(kind, { customerId: { in: ids } })) {
        const leftByImports = kind === 'places' || ('importId' in record && record.status === 'void');
        if (!leftByImports || touched.has(record.id)) used.add(record.customerId!);
      }
    }
    const unused = { in: ids.filter((id) => !used.has(id)) };
    yield* removeMany('places', yield* find('places', { customerId: unused }));
    yield* removeMany('customers', yield* find('customers', { id: unused }));
    return (yield* find('customers', { id: { in: ids } })).length;
  },
};
