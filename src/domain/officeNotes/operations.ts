import { officeNoteEndpoints } from '@contracts/officeNotes';
import { refusal } from '@contracts/refusal';
import { mayWorkOn } from '../jobs/operations';
import { operation } from '../records/operation';
import { get, insert, need, update } from '../records/steps';

export const officeNoteOperations = {
  leaveOfficeNote: operation(officeNoteEndpoints.create, {
    kind: 'officeNotes',
    permission: 'jobs:work',
    label: 'Note for the office',
    *run({ id, jobId, about = '', text }, { actor, newId }) {
      const job = yield* get('jobs', jobId);
      const fields = { memberId: actor.id, jobId: job?.id ?? null, about, text, readAt: null };
      const note = yield* insert('officeNotes', id ?? newId(), fields);
      if (job && mayWorkOn(job, actor)) return note;
      // A note written offline can arrive after its job was reassigned or deleted.
      return refusal('not_found', 'That job is not here any more. The office gets your note all the same.', {
        kept: true,
      });
    },
  }),

  readOfficeNote: operation(officeNoteEndpoints.markRead, {
    kind: 'officeNotes',
    permission: 'jobs:manage',
    label: 'Note marked as read',
    *run({ id }, { now }) {
      const note = yield* need('officeNotes', id);
      return yield* update('officeNotes', note, { readAt: note.readAt ?? now });
    },
  }),
};
