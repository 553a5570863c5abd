import type { Place } from '@contracts/places';
import { fold } from '../text/search';

const spelling = (address = ''): string =>
  fold(address)
    .replace(/[\s.,]+/g, ' ')
    .trim();

/** Letter case, accents, commas and points make no other address. */
export const sameAddress = (one?: string, other?: string): boolean => spelling(one) === spelling(other);

export const placeAt = (places: Place[], address?: string): Place | undefined =>
  places.find((place) => sameAddress(place.address, address));
