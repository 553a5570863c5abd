import { type Absence, crewEndpoints } from '@contracts/crew';
import { fieldRefusal } from '@contracts/refusal';
import { dayOf, daysBetween } from '../calendar/days';
import { handSetAfter } from '../jobs/handSet';
import { type Occasion, operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import {
  find,
  given,
  insert,
  need,
  notFound,
  remove,
  type Steps,
  update,
  updateMany,
} from '../records/steps';
import { formatFor } from '../text/format';
import { daysAway, needsCover } from './absences';
import { crewWithStandIn } from './cover';
import { queueCoverMails } from './mails';

const LONGEST_DAYS = 366;

function* checkDays(
  { id, memberId, from, to }: Pick<Absence, 'id' | 'memberId' | 'from' | 'to'>,
  { business }: Occasion,
): Steps<void> {
  if (to < from) throw fieldRefusal('to', 'The last day cannot be before the first.');
  if (daysBetween(from, to) >= LONGEST_DAYS) {
    throw fieldRefusal('to', `Time off lasts at most ${LONGEST_DAYS} days.`);
  }
  const [other] = yield* find('absences', {
    id: { not: id },
    memberId,
    from: { lte: to },
    to: { gte: from },
  });
  if (other) {
    const days = daysAway(other, formatFor(business));
    throw fieldRefusal('from', `They are already away ${days}.`, 'already_exists');
  }
}

export const crewOperations = {
  markAway: operation(crewEndpoints.markAway, {
    kind: 'absences',
    permission: 'team:manage',
    label: 'Time off added',
    *run({ id: givenId, ...input }, context) {
      const id = givenId ?? context.newId();
      const member = yield* need('members', input.memberId, 'memberId');
      if (!member.active) throw notFound('members', 'memberId');
      yield* checkDays({ id, ...input }, context);
      return yield* insert('absences', id, { note: '', ...given(input) });
    },
  }),

  updateAbsence: operation(crewEndpoints.updateAbsence, {
    kind: 'absences',
    permission: 'team:manage',
    label: 'Time off changed',
    *run({ id, was, ...fields }, context) {
      const absence = yield* need('absences', id);
      refuseConflict('absences', absence, { was, ...fields }, context, ['from', 'to']);
      yield* checkDays({ ...absence, ...given(fields) }, context);
      return yield* update('absences', absence, fields);
    },
  }),

  deleteAbsence: operation(crewEndpoints.removeAbsence, {
    kind: 'absences',
    permission: 'team:manage',
    label: 'Time off deleted',
    *run({ id }) {
      return yield* remove('absences', yield* need('absences', id));
    },
  }),

  coverAbsence: operation(crewEndpoints.cover, {
    kind: 'absences',
    permission: 'jobs:manage',
    label: 'Visits covered',
    *run({ id, visits }, context) {
      const absence = yield* need('absences', id);
      const standIns = new Map(visits.map(({ jobId, standInId }) => [jobId, standInId]));
      const jobs = yield* find('jobs', { id: { in: [...standIns.keys()] } }, { order: { by: 'start' } });
      if (jobs.length < standIns.size) throw notFound('jobs');
      const ids = [...new Set(standIns.values())].filter((memberId) => memberId !== null);
      const members = yield* find('members', { id: { in: ids }, active: true });
      if (members.length < ids.length) throw notFound('members');
      if (ids.includes(absence.memberId)) throw fieldRefusal('visits', 'Nobody can stand in for themselves.');

      const { timeZone } = context.business;
      // A confirmation that waited offline must not undo what has happened to a visit since.
      const covered = yield* updateMany(
        'jobs',
        jobs
          .filter((job) => needsCover(job, absence, dayOf(context.now, timeZone), timeZone))
          .map((job) => {
            const crew = {
              assigneeIds: crewWithStandIn(job, absence.memberId, standIns.get(job.id) ?? null),
            };
            return [job, { ...crew, handSet: handSetAfter(job, crew) }];
          }),
      );
      yield* queueCoverMails(
        covered.map((job) => [job, [absence.memberId, standIns.get(job.id) ?? null]]),
        context,
      );
      return { jobIds: covered.map((job) => job.id) };
    },
  }),
};
