/** The first-run list. A step is done once its result is there, however it came about, or once it is skipped. */
import type { Business } from '@contracts/business';
import type { Tables } from '../records/memory';

export type SetupStep = NonNullable<Business['skippedSetup']>[number];

export function stepsLeft(
  business: Business,
  { services, members, customers }: Pick<Tables, 'services' | 'members' | 'customers'>,
): SetupStep[] {
  const done: Record<SetupStep, unknown> = {
    profile: business.address || business.phone || business.replyToEmail,
    // A business begins with the usual services, so only a later edit counts.
    services: [...services.values()].some(({ updatedAt }) => updatedAt > business.createdAt),
    team: members.size > 1,
    customers: customers.size > 0,
    payments: business.paymentMode || business.paymentInstructions,
    messages: Object.values(business.messaging?.on ?? {}).includes(true),
  };
  return (Object.keys(done) as SetupStep[]).filter(
    (step) => !done[step] && !business.skippedSetup?.includes(step),
  );
}
