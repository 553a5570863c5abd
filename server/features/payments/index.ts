import { isOutdated } from '@/domain/payments/checkouts';
import { checkoutEndpoints } from '@contracts/checkout';
import { router } from '../../http/serve';
import { getRecord } from '../../records/select';
import type { Feature } from '../../services';
import { checkStripeKeys, withAccount } from './account';
import { expireCheckout, latestCheckout } from './checkouts';
import { connectStripe, disconnectStripe } from './connection';
import { serveCustomers } from './customerRoutes';
import { findLostPayments } from './findLost';
import { clearUnclaimedAdjustments, serveWebhook } from './webhook';

export const paymentsFeature: Feature = {
  async routes(app, services) {
    const serve = router(app, services);
    serve(checkoutEndpoints.connect, 'payments:manage', (keys, call) =>
      connectStripe(services, call.business.id, keys, call),
    );
    serve(checkoutEndpoints.disconnect, 'payments:manage', (_input, call) =>
      disconnectStripe(services, call.business.id, call),
    );
    serveCustomers(app, services);
    await app.register(async (scope) => serveWebhook(scope, services));
  },

  cron: ['41 3 * * * clearUnclaimedAdjustments', '23 4 * * * checkStripeKeys'],
  tasks: (services) => ({
    clearUnclaimedAdjustments: () => clearUnclaimedAdjustments(services),
    checkStripeKeys: () => checkStripeKeys(services),

    async findLostPayments({ businessId }: { businessId: string }) {
      const business = await getRecord({ db: services.database.db, businessId }, 'businesses', businessId);
      if (business) await findLostPayments(services, business);
    },

    async closeCheckout({ businessId, invoiceId }: { businessId: string; invoiceId: string }) {
      const scope = { db: services.database.db, businessId };
      const checkout = await latestCheckout(scope, invoiceId);
      if (checkout?.status !== 'open') return;
      const invoice = await getRecord(scope, 'invoices', invoiceId);
      const business = await getRecord(scope, 'businesses', businessId);
      if (business?.paymentMode && isOutdated(checkout, invoice!)) {
        await withAccount(services, businessId, (account) =>
          expireCheckout(services.writer, account, checkout),
        );
      }
    },
  }),
};
