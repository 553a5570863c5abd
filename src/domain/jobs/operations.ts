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
import { addPhotos, keepAsDocuments, removePhoto } from './photos';
import { checkMove, meantStatus } from './status';

const mayWorkOn = (job: Job, actor: Member): boolean =>
  may(actor, 'jobs:manage') || job.assigneeIds.includes(actor.id);

/** To staff, a job that is not theirs does not exist. */
export function* needOwnJob(id: string, actor: Member): Steps<Job> {
  const job = yield* need('jobs', id);
  if (!mayWorkOn(job, actor)) throw notFound('jobs');
  return job;
}

function checkTimes({ start, end }: Pick<Job, 'start' | 'end'>): void {
  if (end <= start) throw fieldRefusal('end', 'The end must be after the start.');
  if (end > addMs(start, LIMITS.jobDays * DAY_MS)) {
    throw fieldRefusal('end', `A job lasts at most ${LIMITS.jobDays} days.`);
  }
}

function* checkAssignees(ids: string[]): Steps<void> {
  if (ids.length === 0) return;
  const members = yield* find('members', { id: { in: ids }, active: true });
  if (members.length < ids.length) throw notFound('members', 'assigneeIds');
}

/** A job keeps its own copy of the service's name and the place's address, and links to them where they match. */
function* linksOf({
  customerId,
  serviceType,
  address,
}: Pick<Job, 'customerId' | 'serviceType' | 'address'>): Steps<{
  serviceId: string | null;
  placeId: string | null;
}> {
  const [service] = serviceType ? yield* find('services', { name: serviceType }) : [];
  const [place] = address ? yield* find('places', { customerId, address }) : [];
  return { serviceId: service?.id ?? null, placeId: place?.id ?? null };
}

export function* scheduleJob(
  { id, ...input }: InputOf<typeof jobEndpoints.create> & { requestId?: string },
  { newId }: Context,
): Steps<Job> {
  checkTimes(input);
  const customer = yield* need('customers', input.customerId, 'customerId');
  const fields = {
    serviceType: '',
    address: customer.address ?? '',
    assigneeIds: [],
    priceMinor: 0,
    notes: '',
    attachmentKeys: [],
    attachedBy: {},
    requestId: null,
    ...given(input),
  };
  yield* checkAssignees(fields.assigneeIds);
  const links = yield* linksOf(fields);
  return yield* insert('jobs', id ?? newId(), { ...fields, ...links, status: 'scheduled', invoiceId: null });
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
      const relinks = 'customerId' in fields || 'serviceType' in fields || 'address' in fields;
      return yield* update('jobs', job, { ...fields, ...(relinks ? yield* linksOf(edited) : {}), status });
    },
  }),

  deleteJob: operation(jobEndpoints.remove, {
    kind: 'jobs',
    permission: 'jobs:manage',
    label: 'Job deleted',
    *run({ id }) {
      return yield* remove('jobs', yield* need('jobs', id));
    },
  }),

  addJobPhotos: operation(jobEndpoints.addPhotos, {
    kind: 'jobs',
    permission: 'jobs:work',
    label: 'Photos added',
    *run({ id, keys }, context) {
      const job = yield* get('jobs', id);
      if (job && mayWorkOn(job, context.actor)) return yield* addPhotos(job, keys, context.actor);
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
