import type { Customer } from '@contracts/customers';
import type { InputOf } from '@contracts/endpoint';
import type { Place, placeEndpoints } from '@contracts/places';
import { find, get, notFound, remove, type Steps, update } from '../records/steps';
import { placeAt, sameAddress } from './addresses';
import { isFirstPlace } from './firstPlace';
import { relocateWork } from './work';

type Edit = Omit<InputOf<typeof placeEndpoints.update>, 'id'>;

const GAP = '\n\n';

const withNotes = (notes: string | null, more: string | null): string | null =>
  !more || notes?.includes(more) ? notes : [notes, more].filter(Boolean).join(GAP);

/** Gives one customer's places to another. An address that both have becomes one place, with the notes of both. */
export function* movePlaces(from: Pick<Customer, 'id'>, into: Pick<Customer, 'id'>): Steps<void> {
  for (const place of yield* find('places', { customerId: from.id })) {
    const theirs = yield* find('places', { customerId: into.id });
    const twin = place.address ? placeAt(theirs, place.address) : theirs.find(isFirstPlace);
    if (!twin) {
      yield* update('places', place, { customerId: into.id });
      continue;
    }
    yield* update('places', twin, {
      crewNotes: withNotes(twin.crewNotes, place.crewNotes),
      mergedIds: [place.id, ...[twin, place].flatMap(({ mergedIds = [] }) => mergedIds)],
    });
    // The work may have changed hands already, or be about to.
    for (const { id } of [from, into]) {
      yield* relocateWork(id, ({ placeId }) => placeId === place.id, { placeId: twin.id });
    }
    yield* remove('places', place);
  }
}

/** The place with this id, or the one that it has been folded into. */
export function* placeNow(id: string): Steps<Place> {
  const place = (yield* get('places', id)) ?? (yield* find('places', { mergedIds: { has: id } }))[0];
  if (!place) throw notFound('places');
  return place;
}

/** Changes only the part of the joined notes that came from the folded place. Undefined if that part is gone. */
function withPartChanged(joined: string | null, part: string, wanted: string): string | undefined {
  if (!part) return withNotes(joined, wanted) ?? '';
  const padded = GAP + (joined ?? '') + GAP;
  if (!padded.includes(GAP + part + GAP)) return undefined;
  return padded.replace(GAP + part + GAP, () => (wanted ? GAP + wanted + GAP : GAP)).trim();
}

/** An edit that was made to a place before it was folded into `twin`, as if it had been made to that. */
export function editOfTwin(edit: Edit, twin: Place): Edit {
  const was = { ...edit.was };
  if (typeof was.address === 'string' && sameAddress(was.address, twin.address)) was.address = twin.address;
  if (edit.crewNotes === undefined) return { ...edit, was };
  const crewNotes = withPartChanged(twin.crewNotes, String(was.crewNotes ?? ''), edit.crewNotes);
  return crewNotes === undefined
    ? { ...edit, was }
    : { ...edit, crewNotes, was: { ...was, crewNotes: twin.crewNotes } };
}
