import { randomUUID } from 'node:crypto';
import { foundBusiness } from '@/domain/business/founding';
import type { Business } from '@contracts/business';
import type { Adapters } from '@server/adapters';
import type { Database } from '@server/db/database';
import { callerFinder, startSession } from '@server/features/accounts/sessions';
import { claimSlug } from '@server/features/business/slugs';
import { createWriter } from '@server/records/writer';
import type { Settings } from '@server/settings';
import { DEMO_OWNER } from './people';

export async function seedDemo(
  database: Database,
  _settings: Settings,
  { clock }: Adapters,
): Promise<Business> {
  const owner = (await callerFinder(database.db)(
    await startSession(database.db, DEMO_OWNER.email, clock()),
    clock(),
  ))!;
  if (owner.business) return owner.business;
  const input = {
    name: 'Harbor Shine Cleaning',
    ownerName: DEMO_OWNER.name,
    currency: 'USD',
    defaultTaxRate: 8.25,
    timeZone: 'America/Chicago',
  };
  const { business } = await createWriter(database, clock, { announce() {} }).founding(
    { action: 'demo' },
    async (tx) =>
      tx.run(
        foundBusiness(input, {
          id: tx.businessId,
          slug: await claimSlug(tx.db, input.name, 'harbor-shine'),
          owner,
          newId: randomUUID,
        }),
      ),
  );
  return business;
}
