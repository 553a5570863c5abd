import { eq } from 'drizzle-orm';
import { present } from '@/domain/access/present';
import { inviteCodeFrom } from '@/domain/business/codes';
import { requireUnused } from '@/domain/business/founding';
import { update } from '@/domain/records/steps';
import { businessEndpoints } from '@contracts/business';
import { stamps } from '../../db/tables';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { endSessionsOnRemoval } from '../members/removal';
import { claimSlug } from './slugs';

export const businessFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { writer } = services;

    serve(businessEndpoints.read, 'business:use', (_input, call) =>
      present('businesses', call.business, call),
    );

    serve(businessEndpoints.remove, 'business:manage', async (_input, call) => {
      await writer.asMember(call, async (tx, { actor }) => {
        await tx.run(requireUnused(actor));
        await endSessionsOnRemoval(tx, [{ before: actor }]);
        await tx.db.delete(stamps).where(eq(stamps.businessId, tx.businessId));
      });
      await services.media.remove(call.business.id);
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
};
