import { sql } from 'drizzle-orm';
import { billBatch } from '@/domain/billing/batch';
import { leaveUnbilled, reviewUnbilled } from '@/domain/billing/review';
import { freePlaces, INVOICE_COUNTER, numberFrom } from '@/domain/invoices/numbers';
import { billingEndpoints } from '@contracts/billing';
import { prepared } from '../../db/database';
import { counters } from '../../db/tables';
import { router } from '../../http/serve';
import { readSteps } from '../../records/runSteps';
import type { Feature } from '../../services';

export const billingFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { database, writer } = services;

    serve(billingEndpoints.unbilled, 'invoices:manage', ({ to }, { business, now }) =>
      readSteps(database, { business, now }, reviewUnbilled({ business, now }, to)),
    );

    serve(billingEndpoints.batch, 'invoices:manage', ({ invoices: orders }, call) =>
      writer.asMember(call, async (tx, context) => ({ outcomes: await tx.run(billBatch(orders, context)) })),
    );

    serve(billingEndpoints.leaveUnbilled, 'invoices:manage', ({ jobIds }, call) =>
      writer.asMember(call, async (tx) => ({ marked: await tx.run(leaveUnbilled(jobIds)) })),
    );

    serve(billingEndpoints.numbering, 'invoices:manage', async (_input, call) => {
      const [used] = await prepared<{ value: number }>(
        database.db,
        sql`select value from ${counters} where business_id = ${call.business.id} and name = ${INVOICE_COUNTER}`,
      );
      const [next] = await readSteps(database, call, freePlaces(used?.value ?? 0, 1));
      return { next };
    });

    serve(billingEndpoints.setNumbering, 'invoices:manage', ({ next }, call) =>
      writer.asMember(call, async (tx) => ({ next: await tx.run(numberFrom(next)) })),
    );
  },
};
