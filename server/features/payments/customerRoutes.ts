/** What a customer can do with an invoice's link. */
import type { FastifyInstance } from 'fastify';
import { payStage } from '@/domain/payments/checkouts';
import { checkoutEndpoints, type CheckoutReturn, returnSchema } from '@contracts/checkout';
import { InvoicePage, type InvoicePageProps, UnknownInvoicePage } from '@web/invoice/InvoicePage';
import { hourlyLimit } from '../../http/hourlyLimit';
import { orElsePage, sendPage } from '../../http/page';
import { routeOptions, router } from '../../http/serve';
import { earlierAnswer } from '../../records/receipts';
import type { Services } from '../../services';
import { needInvoiceAt } from '../invoices/atToken';
import { latestCheckout } from './checkouts';
import { hostedPageFor } from './pay';

/** Each try calls Stripe with the business's key, and one link must not use up that account's allowance. */
const limitPerInvoice = hourlyLimit(200, 'tries to pay');

export function serveCustomers(app: FastifyInstance, services: Services): void {
  const serve = router(app, services);
  const {
    database: { db },
    writer,
    clock,
    publicUrl,
  } = services;

  async function standingOf(token: string, returned: CheckoutReturn): Promise<InvoicePageProps> {
    const { invoice, business } = await needInvoiceAt(db, token, clock());
    const latest = await latestCheckout({ db, businessId: business.id }, invoice.id);
    return { invoice, business, publicUrl, stage: payStage(invoice, latest, returned) };
  }

  app.route<{ Params: { token: string }; Querystring: { checkout: CheckoutReturn } }>({
    ...routeOptions(
      { route: 'GET /pay/:token', summary: "An invoice's page", input: returnSchema },
      'anyone',
    ),
    errorHandler: orElsePage(UnknownInvoicePage),
    handler: async ({ params, query }, reply) =>
      sendPage(
        reply.header('X-Robots-Tag', 'noindex'),
        InvoicePage(await standingOf(params.token, query.checkout)),
      ),
  });

  serve(checkoutEndpoints.stage, 'anyone', async ({ token, checkout }) => ({
    stage: (await standingOf(token, checkout)).stage,
  }));

  serve(checkoutEndpoints.pay, 'anyone', async ({ token }, call) => {
    const { invoice, business } = await needInvoiceAt(db, token, call.now);
    const earlier = await earlierAnswer<{ url: string }>({ db, businessId: business.id }, call.receipt);
    if (earlier) return earlier;
    await limitPerInvoice(db, token);
    const answer = { url: await hostedPageFor(services, invoice) };
    return call.receipt ? writer.inBusiness(business.id, call, async () => answer) : answer;
  });
}
