import { type Place, placeEndpoints } from '@contracts/places';
import { fieldRefusal, refusal } from '@contracts/refusal';
import { operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { find, get, insert, need, remove, type Steps, update } from '../records/steps';
import { placeAt } from './addresses';
import { isFirstPlace } from './firstPlace';
import { editOfTwin, placeNow } from './merging';
import { adoptWork, relocateWork } from './work';

/** What follows from a place's new address: the customer's own if it is their first, and work already booked there. */
function* settleAddress(place: Place): Steps<void> {
  const { id, customerId, address } = place;
  if (placeAt(yield* find('places', { customerId, id: { not: id } }), address)) {
    throw fieldRefusal('address', 'This customer has that address already.', 'already_exists');
  }
  if (isFirstPlace(place)) yield* update('customers', yield* need('customers', id), { address });
  yield* relocateWork(customerId, ({ placeId }) => placeId === id, { address });
}

export const placeOperations = {
  createPlace: operation(placeEndpoints.create, {
    kind: 'places',
    permission: 'customers:manage',
    label: 'New address',
    *run({ id, customerId, address, crewNotes }, { newId }) {
      const customer = yield* need('customers', customerId, 'customerId');
      // For a customer without an address this is the first place, which stays when its address is cleared.
      const blank = customer.address ? undefined : yield* get('places', customerId);
      const fields = { customerId, address, crewNotes: crewNotes || (blank?.crewNotes ?? null) };
      const place = blank
        ? yield* update('places', blank, fields)
        : yield* insert('places', customer.address ? (id ?? newId()) : customerId, {
            ...fields,
            mergedIds: [],
          });
      yield* settleAddress(place);
      yield* adoptWork(place);
      return place;
    },
  }),

  updatePlace: operation(placeEndpoints.update, {
    kind: 'places',
    permission: 'customers:manage',
    label: 'Address changed',
    *run({ id, ...edit }, context) {
      const before = yield* placeNow(id);
      const { was, ...fields } = before.id === id ? edit : editOfTwin(edit, before);
      refuseConflict('places', before, { was, ...fields }, context);
      const place = yield* update('places', before, fields);
      if (place.address !== before.address) yield* settleAddress(place);
      yield* adoptWork(place);
      return place;
    },
  }),

  deletePlace: operation(placeEndpoints.remove, {
    kind: 'places',
    permission: 'customers:manage',
    label: 'Address removed',
    *run({ id }) {
      const place = yield* need('places', id);
      if (isFirstPlace(place)) {
        throw refusal(
          'wrong_status',
          "This is the customer's main address. Change or clear it on the customer.",
        );
      }
      yield* relocateWork(place.customerId, ({ placeId }) => placeId === id, { placeId: null });
      return yield* remove('places', place);
    },
  }),
};
