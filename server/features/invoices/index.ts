import { payUrl, sendInvoice } from '@/domain/invoices/sending';
import { invoiceEndpoints } from '@contracts/invoices';
import { router } from '../../http/serve';
import type { Feature } from '../../services';
import { needInvoiceAt } from './atToken';
import { closedTotals } from './closedTotals';
import { markOverdue } from './overdue';

export const invoicesFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { database, writer, publicUrl } = services;
    const { db } = database;

    serve(invoiceEndpoints.send, 'invoices:manage', ({ id }, call) =>
      writer.asMember(call, async (tx, context) => ({
        url: payUrl(publicUrl, await tx.run(sendInvoice(id, context))),
      })),
    );

    serve(invoiceEndpoints.closedTotals, 'invoices:manage', (_input, { business }) =>
      closedTotals({ db, businessId: business.id }),
    );

    serve(invoiceEndpoints.summary, 'anyone', async ({ token }, { now }) => {
      const { invoice, business } = await needInvoiceAt(db, token, now);
      // Parsing leaves out every field that the summary does not name.
      return invoiceEndpoints.summary.answer.parse({
        ...invoice,
        businessName: invoice.parties!.from.name,
        customerName: invoice.parties!.to.name,
        currency: business.currency,
        paymentInstructions: business.paymentInstructions,
      });
    });
  },

  tasks: (services) => ({
    markOverdue: () => markOverdue(services),
  }),

  // Somewhere it is midnight at each quarter of an hour.
  cron: ['*/15 * * * * markOverdue'],
};
