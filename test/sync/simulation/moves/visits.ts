import { randomUUID as newId } from 'node:crypto';

export function moves({ dice: { between, chance, pick }, word, edit, any, idOf, withAny }) {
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
    createService: [1, () => ({ id: newId(), name: word('Service'), checklist: [word('Task')] })],
    updateService: [
      1,
      () =>
        edit(any('services'), chance(0.5) ? { name: word('Service') } : { priceMinor: between(1, 90) * 100 }),
    ],
    deleteService: [1, () => idOf('services')],
    tickTask: [
      5,
      withAny('jobs', { checklist: { not: [] } }, ({ id, checklist }) => ({
        id,
        task: pick(checklist),
        done: chance(0.8),
      })),
    ],
    leaveOfficeNote: [2, () => ({ id: newId(), jobId: any('jobs').id, text: word('Note') })],
    readOfficeNote: [1, () => idOf('officeNotes', { readAt: null })],
  };
}
