/** What the screens for devices and for erasing read. Only the real server erases. */
import { countsOf, theirs } from '@/domain/erasure/subject';
import { matcher } from '@/domain/records/query';
import { erasureEndpoints } from '@contracts/erasure';
import { byKind } from '@contracts/kinds';
import { sessionEndpoints } from '@contracts/sessions';

function preview({ id }, { now }, store) {
  const subject = { customerIds: [id], requestIds: [], jobIds: [] };
  const records = byKind((kind) =>
    theirs(kind, subject).flatMap((where) => store.all(kind).filter(matcher(where))),
  );
  const held = {
    ...records.customers[0],
    standing: 'customer',
    customerId: null,
    counts: countsOf(records, now),
  };
  return erasureEndpoints.preview.answer.parse(held);
}

export function privacyRoutes({ sessions }) {
  const listSessions = (_input, person) => ({
    items: [...sessions.values()]
      .filter(({ userId }) => userId === person.userId)
      .map(({ id, device, createdAt }) => ({
        id,
        device,
        createdAt,
        usedAt: createdAt,
        current: id === person.id,
      })),
    next: null,
  });
  return [
    [sessionEndpoints.list, 'person', listSessions],
    [erasureEndpoints.preview, 'customers:manage', preview],
  ];
}
