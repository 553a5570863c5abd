import { randomUUID as newId } from 'node:crypto';

export function moves({ dice: { between }, word, idOf, span }) {
  return {
    createRequest: [2, () => ({ id: newId(), name: word('Caller'), phone: `361555${between(1000, 1020)}` })],
    acceptRequest: [
      2,
      () => ({
        ...idOf('requests', { status: 'new' }),
        ...span('start', 'end', -24, 240),
        title: word('Job'),
        jobId: newId(),
        newCustomerId: newId(),
      }),
    ],
    declineRequest: [1, () => idOf('requests', { status: 'new' })],
    reopenRequest: [1, () => idOf('requests', { status: 'declined' })],
  };
}
