import type { FastifyReply } from 'fastify';
import { present } from '@/domain/access/present';
import { emailInvoice, payUrl, sendInvoice } from '@/domain/invoices/sending';
import { invoiceEndpoints } from '@contracts/invoices';
import { routeOptions, router } from '../../http/serve';
import { needVisible } from '../../records/visible';
import type { Feature } from '../../services';
import { needInvoiceAt } from './atToken';
import { closedTotals } from './closedTotals';
import { markOverdue } from './overdue';
import { type PdfFile, pdfFile } from './pdfFile';

const sendPdf = (reply: FastifyReply, { view, content }: PdfFile): FastifyReply =>
  reply
    .type('application/pdf')
    .header('Cache-Control', 'no-store')
    .header('Content-Disposition', `attachment; filename="${view.fileName}"`)
    .send(content);

export const invoicesFeature: Feature = {
  routes(app, services) {
    const serve = router(app, services);
    const { database, writer, publicUrl, clock } = services;
    const { db } = database;

    serve(invoiceEndpoints.send, 'invoices:manage', ({ id }, call) =>
      writer.asMember(call, async (tx, context) => ({
        url: payUrl(publicUrl, await tx.run(sendInvoice(id, context))),
      })),
    );

    serve(invoiceEndpoints.email, 'invoices:manage', ({ id }, call) =>
      writer.asMember(call, async (tx, context) =>
        present('invoices', await tx.run(emailInvoice(id, context)), context),
      ),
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

    app.route<{ Params: { id: string } }>({
      ...routeOptions({ route: 'GET /invoices/:id/pdf', summary: 'The invoice as a PDF' }, 'invoices:manage'),
      async handler({ params, caller }, reply) {
        const viewer = { actor: caller!.member!, business: caller!.business!, now: clock() };
        const invoice = await needVisible(db, viewer, 'invoices', params.id);
        return sendPdf(reply, await pdfFile(services, invoice, viewer.business));
      },
    });

    app.route<{ Params: { token: string } }>({
      ...routeOptions(
        { route: 'GET /public/invoices/:token/pdf', summary: 'A sent invoice as a PDF' },
        'anyone',
      ),
      async handler({ params }, reply) {
        const { invoice, business } = await needInvoiceAt(db, params.token, clock());
        return sendPdf(reply, await pdfFile(services, invoice, business));
      },
    });
  },

  tasks: (services) => ({ markOverdue: () => markOverdue(services) }),

  // Somewhere it is midnight at each quarter of an hour.
  cron: ['*/15 * * * * markOverdue'],
};
