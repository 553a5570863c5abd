import type { Customer } from '@contracts/customers';
import { find, remove, type Steps, update } from '../records/steps';
import { placeAt } from './addresses';
import { isFirstPlace } from './firstPlace';
import { relocateWork } from './work';

/** Gives one customer's places to another. An address that both have becomes one place, with the notes of both. */
export function* movePlaces(from: Pick<Customer, 'id'>, into: Pick<Customer, 'id'>): Steps<void> {
  for (const place of yield* find('places', { customerId: from.id })) {
    const theirs = yield* find('places', { customerId: into.id });
    const twin = place.address ? placeAt(theirs, place.address) : theirs.find(isFirstPlace);
    if (!twin) {
      yield* update('places', place, { customerId: into.id });
      continue;
    }
    if (place.crewNotes && !twin.crewNotes?.includes(place.crewNotes)) {
      yield* update('places', twin, {
        crewNotes: [twin.crewNotes, place.crewNotes].filter(Boolean).join('\n\n'),
      });
    }
    // The work may have changed hands already, or be about to.
    for (const { id } of [from, into]) {
      yield* relocateWork(id, ({ placeId }) => placeId === place.id, { placeId: twin.id });
    }
    yield* remove('places', place);
  }
}
