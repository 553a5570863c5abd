/** A job's photos are added and removed one by one, never as a whole list, so that two people's merge. */
import type { Job, PhotoStage } from '@contracts/jobs';
import { LIMITS } from '@contracts/limits';
import type { Member } from '@contracts/members';
import { fieldRefusal, type Refusal, refusal } from '@contracts/refusal';
import { may } from '../access/roles';
import { addDocument } from '../documents/operations';
import type { MemberContext } from '../records/operation';
import { type Steps, update } from '../records/steps';
import { firstName } from '../text/words';

export const mayRemovePhoto = (job: Job, key: string, actor: Member): boolean =>
  may(actor, 'jobs:manage') || job.attachedBy[key] === actor.id;

export function* addPhotos(job: Job, keys: string[], actor: Member, stage?: PhotoStage): Steps<Job> {
  const added = keys.filter((key) => !job.attachmentKeys.includes(key));
  const attachmentKeys = [...job.attachmentKeys, ...added];
  if (attachmentKeys.length > LIMITS.jobPhotos) {
    throw fieldRefusal('keys', `A job holds up to ${LIMITS.jobPhotos} photos.`);
  }
  const attachedBy = { ...job.attachedBy, ...Object.fromEntries(added.map((key) => [key, actor.id])) };
  const photoStages = stage && {
    ...job.photoStages,
    ...Object.fromEntries(added.map((key) => [key, stage])),
  };
  return yield* update('jobs', job, { attachmentKeys, attachedBy, photoStages });
}

export function* removePhoto(job: Job, key: string, actor: Member): Steps<null> {
  if (!job.attachmentKeys.includes(key)) return null;
  if (!mayRemovePhoto(job, key, actor)) {
    throw refusal('forbidden', "Only an admin can remove someone else's photo.");
  }
  const attachmentKeys = job.attachmentKeys.filter((other) => other !== key);
  const { [key]: _removed, ...attachedBy } = job.attachedBy;
  const { [key]: _stage, ...photoStages } = job.photoStages;
  yield* update('jobs', job, { attachmentKeys, attachedBy, photoStages });
  return null;
}

/**
 * Photos taken offline can arrive after their job was reassigned or deleted. They go to the admin's documents.
 * The answer is the same whatever became of the job, or if there never was one, so it gives nothing away.
 */
export function* keepAsDocuments(
  keys: string[],
  job: Job | undefined,
  context: MemberContext,
): Steps<Refusal> {
  const title = `Photo for a ${job ? 'reassigned' : 'deleted'} job, by ${firstName(context.actor.name)}`;
  for (const fileKey of keys) yield* addDocument({ title, fileKey, jobId: job?.id }, context);
  return refusal(
    'not_found',
    'That job is not here any more. The office will find your photos in Documents.',
    { kept: true },
  );
}
