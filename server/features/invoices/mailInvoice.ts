import { invoiceMessage } from '@/domain/invoices/message';
import { asOf } from '@/domain/kinds';
import { need, type Steps, update } from '@/domain/records/steps';
import type { Invoice } from '@contracts/invoices';
import { getRecord } from '../../records/select';
import type { Services } from '../../services';
import { pdfFile } from './pdfFile';

type InvoiceMail = NonNullable<Invoice['mail']>;

function* noteOutcome(invoiceId: string, mail: InvoiceMail): Steps<void> {
  const invoice = yield* need('invoices', invoiceId);
  if (invoice.mail?.id === mail.id) yield* update('invoices', invoice, { mail });
}

/** A mail server that is away is tried again. One that refuses for good is shown on the invoice. */
export async function mailInvoice(
  services: Services,
  { businessId, invoiceId, mail }: { businessId: string; invoiceId: string; mail: InvoiceMail },
): Promise<void> {
  const scope = { db: services.database.db, businessId };
  const business = await getRecord(scope, 'businesses', businessId);
  const stored = await getRecord(scope, 'invoices', invoiceId);
  if (!business || !stored || stored.status === 'void') return;

  const invoice = asOf('invoices', stored, { business, now: services.clock() });
  const { view, content } = await pdfFile(services, invoice, business);
  const paragraphs = [
    `Hello ${view.to.name},`,
    invoiceMessage(invoice, business, services.publicUrl),
    view.link && view.paymentInstructions,
    'A PDF of the invoice is attached.',
    [business.name, business.phone].filter(Boolean).join('\n'),
  ];
  const state = await services.mail
    .send({
      id: mail.id,
      to: mail.to,
      onBehalfOf: business.name,
      replyTo: business.replyToEmail,
      subject: `Invoice ${view.number} from ${view.from.name}`,
      text: paragraphs.filter(Boolean).join('\n\n'),
      attachments: [{ filename: view.fileName, content, contentType: 'application/pdf' }],
    })
    .then(
      () => 'sent' as const,
      (error: { permanent?: boolean }) => (error.permanent ? ('failed' as const) : Promise.reject(error)),
    );
  await services.writer.inBusiness(businessId, { action: 'mailInvoice' }, (tx, { now }) =>
    tx.run(noteOutcome(invoiceId, { ...mail, state, at: now })),
  );
}
