import { present } from '@/domain/access/present';
import { inviteCodeFrom } from '@/domain/business/codes';
import { update } from '@/domain/records/steps';
import { businessEndpoints } from '@contracts/business';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { claimSlug } from './slugs';

export const businessFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { writer } = services;

    serve(businessEndpoints.read, 'business:use', (_input, call) =>
      present('businesses', call.business, call),
    );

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
};
