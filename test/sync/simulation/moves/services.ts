import { randomUUID as newId } from 'node:crypto';

export function moves({ dice: { between, chance }, word, edit, any, idOf }) {
  return {
    createService: [1, () => ({ id: newId(), name: word('Service'), checklist: [word('Task')] })],
    updateService: [
      1,
      () =>
        edit(any('services'), chance(0.5) ? { name: word('Service') } : { priceMinor: between(1, 90) * 100 }),
    ],
    deleteService: [1, () => idOf('services')],
  };
}
