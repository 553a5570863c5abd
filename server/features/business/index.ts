import { present } from '@/domain/access/present';
import { inviteCodeFrom } from '@/domain/business/codes';
import { namesBusiness } from '@/domain/business/deletion';
import { update } from '@/domain/records/steps';
import { businessEndpoints } from '@contracts/business';
import { fieldRefusal } from '@contracts/refusal';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { closeBusiness, purgeBusiness } from './deletion';
import { claimSlug } from './slugs';

export const businessFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { writer } = services;

    serve(businessEndpoints.read, 'business:use', (_input, call) =>
      present('businesses', call.business, call),
    );

    serve(businessEndpoints.remove, 'business:manage', async ({ name }, call) => {
      await writer.asMember(call, (tx, { business }) => {
        if (!namesBusiness(name, business))
          throw fieldRefusal('name', `Type “${business.name}” to delete it.`);
        return closeBusiness(tx);
      });
      services.changes.announce(call.business.id);
      return null;
    });

    serve(businessEndpoints.newSlug, 'business:manage', (_input, call) =>
      writer.asMember(call, async (tx, { business }) =>
        tx.run(update('businesses', business, { slug: await claimSlug(tx.db, business.name) })),
      ),
    );

    serve(businessEndpoints.newInviteCode, 'team:manage', (_input, call) =>
      writer.asMember(call, (tx, { business, newId }) =>
        tx.run(update('businesses', business, { inviteCode: inviteCodeFrom(newId()) })),
      ),
    );
  },
  tasks: (services) => ({ purgeBusiness: (remains) => purgeBusiness(services, remains) }),
};
