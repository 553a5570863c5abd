/** Erasing the personal details of a customer, or of someone who only sent a booking request. */
import { COUNTED, countsOf } from '@/domain/erasure/subject';
import { erasureEndpoints } from '@contracts/erasure';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { erasePerson, eraseTraces } from './erase';
import { needPerson, nobodyHere, recordsOf, searchPeople } from './people';

export const erasureFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const {
      database: { db },
      writer,
      changes,
    } = services;

    serve(erasureEndpoints.search, 'customers:manage', async ({ q = '' }, { business }) => ({
      items: await searchPeople({ db, businessId: business.id }, q),
      next: null,
    }));

    serve(erasureEndpoints.preview, 'customers:manage', async ({ id }, { business, now }) => {
      const scope = { db, businessId: business.id };
      const { person, subject } = await needPerson(scope, business, id);
      if (!person.name) throw nobodyHere();
      return { ...person, counts: countsOf(await recordsOf(scope, subject, 'live', COUNTED), now) };
    });

    serve(erasureEndpoints.erase, 'customers:manage', async ({ id }, call) => {
      await writer.asMember(call, (tx, context) => erasePerson(tx, context, id));
      // For a customer who was deleted before, the writer may have seen no step that it would announce.
      changes.announce(call.business.id);
      return null;
    });
  },
  tasks: (services) => ({ eraseTraces: (payload) => eraseTraces(services, payload) }),
};
