import type { Place } from '@contracts/places';
import { fold } from '../text/search';

/** Letter case, accents, commas and points make no other address. */
export const addressKeyOf = (address = ''): string =>
  fold(address)
    .replace(/[\s.,]+/g, ' ')
    .trim();

export const sameAddress = (one?: string, other?: string): boolean =>
  addressKeyOf(one) === addressKeyOf(other);

export const placeAt = (places: Place[], address?: string): Place | undefined =>
  places.find((place) => sameAddress(place.address, address));
