import { randomUUID as newId } from 'node:crypto';

export function moves({ dice: { chance }, word, edit, any, idOf }) {
  return {
    createPlace: [
      1,
      () => ({
        id: newId(),
        customerId: any('customers').id,
        address: word('Lane'),
        crewNotes: word('Code'),
      }),
    ],
    updatePlace: [
      4,
      () => edit(any('places'), chance(0.8) ? { crewNotes: word('Code') } : { address: word('Lane') }),
    ],
    deletePlace: [1, () => idOf('places', { address: { gte: 'Lane', lt: 'M' } })],
  };
}
