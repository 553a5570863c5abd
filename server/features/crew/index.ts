import { sql } from 'drizzle-orm';
import { noteLooks } from '@/domain/crew/notices';
import { jobsDuring } from '@/domain/jobs/kind';
import { crewEndpoints, type PastVisits } from '@contracts/crew';
import { prepared } from '../../db/database';
import { router } from '../../http/serve';
import { allOf, notDeleted, toConditions } from '../../records/select';
import { needVisible } from '../../records/visible';
import type { Feature } from '../../services';
import { jobs } from '../jobs/tables';

export const crewFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { db } = services.database;

    serve(crewEndpoints.see, 'jobs:work', ({ notices }, call) =>
      services.writer.asMember(call, (tx, { actor }) => tx.run(noteLooks(notices, actor.id))),
    );

    serve(crewEndpoints.pastVisits, 'jobs:manage', async ({ memberId, ...days }, call) => {
      const { id: businessId, timeZone } = call.business;
      await needVisible(db, call, 'members', memberId);
      const theirs = toConditions('jobs', { ...jobsDuring(days, timeZone), assigneeIds: { has: memberId } });
      const items = await prepared<PastVisits>(
        db,
        sql`select customer_id as "customerId", member_id as "memberId", count(*)::int
          from ${jobs} as past, unnest(assignee_ids) as member_id
          where business_id = ${businessId} and status = 'completed' and deleted_at is null
            and customer_id = any(array(select customer_id from ${jobs}
              where business_id = ${businessId} and ${allOf([notDeleted('jobs'), ...theirs])}))
          group by customer_id, member_id`,
      );
      return { items };
    });
  },
};
