import { isFirstPlace } from '@/domain/places/firstPlace';
import { useRecords } from '@/hooks/useRecords';
import type { Place } from '@contracts/places';

/** A customer's places, the first place first. One that has been emptied is left out. */
export const usePlaces = (customerId: string): Place[] =>
  useRecords('places', { customerId }, { by: 'createdAt' })
    .filter(({ address, crewNotes }) => address || crewNotes)
    .sort((a, b) => Number(isFirstPlace(b)) - Number(isFirstPlace(a)));
