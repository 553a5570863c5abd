/** Invoice numbers count up, and step over any that an imported invoice brought with it. */
import { fieldRefusal } from '@contracts/refusal';
import { exists, find, nextNumber, type Steps } from '../records/steps';

export const INVOICE_COUNTER = 'invoices';

const IMPORTED = { importId: { not: null } };

export const writtenNumber = (place: number): string => `INV-${String(place).padStart(4, '0')}`;

/** The first `howMany` places past `used` that no invoice holds. */
export function* freePlaces(used: number, howMany: number): Steps<number[]> {
  const run = Array.from({ length: howMany }, (_, index) => used + index + 1);
  if (!(yield* exists('invoices', { ...IMPORTED, number: { in: run.map(writtenNumber) } }))) return run;

  const imported = yield* find('invoices', IMPORTED);
  const taken = new Set(imported.map(({ number }) => number));
  const places = [];
  for (let place = used + 1; places.length < howMany; place++) {
    if (!taken.has(writtenNumber(place))) places.push(place);
  }
  return places;
}

/** Nulls on a device, which cannot know them. */
export function* takeNumbers(howMany: number): Steps<(string | null)[]> {
  const last = yield* nextNumber(INVOICE_COUNTER, howMany);
  if (last === null) return Array<null>(howMany).fill(null);
  const places = yield* freePlaces(last - howMany, howMany);
  const steppedOver = places[howMany - 1] - last;
  if (steppedOver > 0) yield* nextNumber(INVOICE_COUNTER, steppedOver);
  return places.map(writtenNumber);
}

/** Only for the server. Answers with the place that the next invoice will really get. */
export function* numberFrom(next: number): Steps<number> {
  const used = (yield* nextNumber(INVOICE_COUNTER, 0))!;
  if (next <= used) {
    const message = `Numbers only go up, so that none is used twice. Enter ${used + 1} or more.`;
    throw fieldRefusal('next', message, 'already_exists');
  }
  yield* nextNumber(INVOICE_COUNTER, next - 1 - used);
  const [place] = yield* freePlaces(next - 1, 1);
  return place;
}
