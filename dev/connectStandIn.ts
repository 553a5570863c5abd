import { businesses } from '@server/features/business/tables';
import { connectStripe } from '@server/features/payments/connection';
import { createWriter } from '@server/records/writer';
import type { AppOptions } from '@server/services';

/** Connects the demo business to the Stripe stand-in, and any other that was connected: it forgets them when it stops. */
export async function connectStandIn(options: AppOptions, demoId: string): Promise<void> {
  const writer = createWriter(options.database, options.clock, { announce() {} });
  for (const { id, paymentMode } of await options.database.db.select().from(businesses)) {
    if (!paymentMode && id !== demoId) continue;
    await connectStripe(
      { ...options, writer },
      id,
      { secretKey: `rk_test_${id.replaceAll('-', '')}` },
      { action: 'dev' },
    );
  }
}
