/** A job keeps its own copy of the service's name and the place's address, and links to them where they match. */
import type { Job } from '@contracts/jobs';
import { placeAt } from '../places/addresses';
import { find, type Steps } from '../records/steps';

type Named = Pick<Job, 'customerId' | 'serviceType' | 'address'>;
type Links = Required<Pick<Job, 'serviceId' | 'placeId'>>;

function* serviceIdOf({ serviceType }: Named): Steps<string | undefined> {
  return serviceType ? (yield* find('services', { name: serviceType }))[0]?.id : undefined;
}

function* placeIdOf({ customerId, address }: Named): Steps<string | undefined> {
  return placeAt(yield* find('places', { customerId }), address)?.id;
}

/** After an edit, a link whose text is as it was `before` stays, even if the service or place has been renamed. */
export function* linksOf(job: Named, before?: Named & Partial<Links>): Steps<Links> {
  const sameService = before?.serviceType === job.serviceType;
  const samePlace = before?.customerId === job.customerId && before.address === job.address;
  return {
    serviceId: (sameService ? before.serviceId : yield* serviceIdOf(job)) ?? null,
    placeId: (samePlace ? before.placeId : yield* placeIdOf(job)) ?? null,
  };
}
