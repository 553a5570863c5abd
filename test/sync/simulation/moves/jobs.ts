import { randomUUID as newId } from 'node:crypto';

const NEXT_STATUS = {
  scheduled: 'in_progress',
  in_progress: 'completed',
  completed: 'in_progress',
  cancelled: 'scheduled',
};

export function moves({
  member,
  dice: { chance, pick },
  word,
  edit,
  photos,
  any,
  idOf,
  withAny,
  crew,
  span,
}) {
  function jobEdit(job) {
    const onward = { status: NEXT_STATUS[job.status] };
    if (member.role === 'staff') return onward;
    return pick([
      onward,
      { status: 'cancelled' },
      span('start', 'end', -24, 240),
      { assigneeIds: crew() },
      { title: word('Job'), notes: word('Note') },
      { notes: word('Note') },
    ]);
  }

  return {
    createJob: [
      8,
      () => ({
        id: newId(),
        customerId: any('customers').id,
        title: word('Job'),
        ...span('start', 'end', -24, 240),
        assigneeIds: crew(),
        checklist: ['Oven', 'Floors', 'Bins'],
        attachmentKeys: chance(0.1) ? photos(2) : [],
      }),
    ],
    updateJob: [
      12,
      withAny(
        'jobs',
        member.role === 'staff' ? { status: { in: ['scheduled', 'in_progress'] } } : {},
        (job) => edit(job, jobEdit(job)),
      ),
    ],
    deleteJob: [2, () => idOf('jobs')],
    addJobPhotos: [1, () => ({ ...idOf('jobs'), keys: photos(2) })],
    removeJobPhoto: [
      1,
      withAny('jobs', { attachmentKeys: { not: [] } }, ({ id, attachmentKeys }) => ({
        id,
        key: pick(attachmentKeys),
      })),
    ],
    tickTask: [
      5,
      withAny('jobs', { checklist: { not: [] } }, ({ id, checklist }) => ({
        id,
        task: pick(checklist),
        done: chance(0.8),
      })),
    ],
  };
}
