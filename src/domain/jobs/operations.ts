import type { InputOf } from '@contracts/endpoint';
import { type Job, jobEndpoints } from '@contracts/jobs';
import { LIMITS } from '@contracts/limits';
import type { Member } from '@contracts/members';
import { fieldRefusal } from '@contracts/refusal';
import { may, requirePermission } from '../access/roles';
import { addMs, DAY_MS } from '../calendar/days';
import { type Context, operation } from '../records/operation';
import { refuseConflict } from '../records/patch';
import { find, get, given, insert, need, notFound, remove, type Steps, update } from '../records/steps';
import { keepSlotEmpty } from '../series/slots';
import { ticksAfter } from './checklist';
import { handSetAfter } from './handSet';
import { linksOf } from './links';
import { newJob } from './newJob';
import { addPhotos, keepAsDocuments, removePhoto } from './photos';
import { checkMove, meantStatus } from './status';

export const mayWorkOn = (job: Job, actor: Member): boolean =>
  may(actor, 'jobs:manage') || job.assigneeIds.includes(actor.id);

/** To staff, a job that is not theirs does not exist. */
export function* needOwnJob(id: string, actor: Member): Steps<Job> {
  const job = yield* need('jobs', id);
  if (!mayWorkOn(job, actor)) throw notFound('jobs');
  return job;
}

export function checkTimes({ start, end }: Pick<Job, 'start' | 'end'>): void {
  if (end <= start) throw fieldRefusal('end', 'The end must be after the start.');
  if (end > addMs(start, LIMITS.jobDays * DAY_MS)) {
    throw fieldRefusal('end', `A job lasts at most ${LIMITS.jobDays} days.`);
  }
}

export function* checkAssignees(ids: string[]): Steps<void> {
  if (ids.length === 0) return;
  const members = yield* find('members', { id: { in: ids }, active: true });
  if (members.length < ids.length) throw notFound('members', 'assigneeIds');
}

export function* scheduleJob(
  { id, ...input }: InputOf<typeof jobEndpoints.create> & { requestId?: string },
  { newId }: Context,
): Steps<Job> {
  checkTimes(input);
  const customer = yield* need('customers', input.customerId, 'customerId');
  const fields = newJob({ ...input, address: input.address ?? customer.address ?? '' });
  yield* checkAssignees(fields.assigneeIds);
  return yield* insert('jobs', id ?? newId(), { ...fields, ...(yield* linksOf(fields)) });
}

export const jobOperations = {
  createJob: operation(jobEndpoints.create, {
    kind: 'jobs',
    permission: 'jobs:manage',
    label: 'New job',
    run: scheduleJob,
  }),

  updateJob: operation(jobEndpoints.update, {
    kind: 'jobs',
    permission: 'jobs:work',
    label: 'Job changed',
    *run({ id, was, status: wanted, ...input }, context) {
      const job = yield* needOwnJob(id, context.actor);
      const fields = given(input);
      const edits = Object.keys(fields).length > 0;
      if (edits) requirePermission(context.actor, 'jobs:manage');

      const status = wanted ? meantStatus(job, wanted, context.actor, was?.status) : job.status;
      if (!edits && status === job.status) return job;
      refuseConflict('jobs', job, { was, ...fields, status }, context, ['start', 'end']);
      checkMove(job, status);

      const edited = { ...job, ...fields };
      checkTimes(edited);
      yield* checkAssignees(edited.assigneeIds.filter((memberId) => !job.assigneeIds.includes(memberId)));
      if (edited.customerId !== job.customerId) {
        yield* need('customers', edited.customerId, 'customerId');
        if (job.invoiceId) {
          throw fieldRefusal(
            'customerId',
            'This job has been invoiced, so its customer stays.',
            'already_invoiced',
          );
        }
      }
      const links = yield* linksOf(edited, job);
      const handSet = handSetAfter(job, { ...fields, status });
      return yield* update('jobs', job, { ...fields, ...links, status, handSet });
    },
  }),

  deleteJob: operation(jobEndpoints.remove, {
    kind: 'jobs',
    permission: 'jobs:manage',
    label: 'Job deleted',
    *run({ id }) {
      const job = yield* need('jobs', id);
      yield* keepSlotEmpty(job);
      return yield* remove('jobs', job);
    },
  }),

  tickTask: operation(jobEndpoints.tick, {
    kind: 'jobs',
    permission: 'jobs:work',
    label: 'Checklist ticked',
    *run({ id, task, done }, { actor }) {
      const job = yield* needOwnJob(id, actor);
      return yield* update('jobs', job, { ticks: ticksAfter(job, task, done, actor.id) });
    },
  }),

  addJobPhotos: operation(jobEndpoints.addPhotos, {
    kind: 'jobs',
    permission: 'jobs:work',
    label: 'Photos added',
    *run({ id, keys, stage }, context) {
      const job = yield* get('jobs', id);
      if (job && mayWorkOn(job, context.actor)) return yield* addPhotos(job, keys, context.actor, stage);
      return yield* keepAsDocuments(keys, job, context);
    },
  }),

  removeJobPhoto: operation(jobEndpoints.removePhoto, {
    kind: 'jobs',
    permission: 'jobs:work',
    label: 'Photo removed',
    *run({ id, key }, { actor }) {
      return yield* removePhoto(yield* needOwnJob(id, actor), key, actor);
    },
  }),
};
