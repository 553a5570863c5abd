import { kindsWith } from '../../customers/history';
import { newCustomer } from '../../customers/newCustomer';
import { firstPlaceOf } from '../../places/firstPlace';
import { find, insertMany, removeMany } from '../../records/steps';
import type { Importer } from '../importer';
import { type CustomerUse, recogniseCustomerColumn, refineCustomerColumns } from './columns';
import { customerReader } from './gather';
import type { ListedCustomer } from './rows';

export const customerImporter: Importer<CustomerUse, ListedCustomer> = {
  recognise: recogniseCustomerColumn,
  refine: refineCustomerColumns,
  needs: [['name', 'contact', 'firstName', 'lastName', 'company']],
  dates: [],

  *reader(table, reading) {
    return customerReader(table, reading);
  },

  kinds: ['customers', 'places'],
  batchSize: 200,
  *add(items, _importId, { business, newId }) {
    yield* insertMany(
      'customers',
      items.map(({ id, item }) => ({ id, ...newCustomer(item, business.country) })),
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
