import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '@/domain/calendar/days';
import { invoiceMessage } from '@/domain/invoices/message';
import { asOf } from '@/domain/kinds';
import { need, type Steps, update } from '@/domain/records/steps';
import type { Invoice } from '@contracts/invoices';
import { prepared } from '../../db/database';
import { getRecord } from '../../records/select';
import type { Scope } from '../../records/storage';
import type { Services } from '../../services';
import { pdfFile } from './pdfFile';

type InvoiceMail = NonNullable<Invoice['mail']>;

function* noteOutcome(invoiceId: string, mail: InvoiceMail): Steps<void> {
  const invoice = yield* need('invoices', invoiceId);
  if (invoice.mail?.id !== mail.id) return;
  yield* update('invoices', invoice, { mail, undelivered: mail.state === 'failed' ? 'refused' : null });
}

/** Tasks run in rising order of priority, and all others have 0. */
const LAST_IN_LINE = 10;

export async function queueBatchMails({ db, businessId }: Scope, invoices: Invoice[]): Promise<void> {
  const payloads = invoices.flatMap(({ id, mail }) => (mail ? { businessId, invoiceId: id, mail } : []));
  await prepared(
    db,
    sql`select from json_array_elements(${JSON.stringify(payloads)}) as payload,
      graphile_worker.add_job('mailInvoice', payload, priority => ${LAST_IN_LINE})`,
  );
}

const drawing = new Mutex();

/** Drawing a PDF holds up the whole process, so mails draw one at a time and then leave it free for twice as long. */
const paced = <T>(draw: () => Promise<T>): Promise<T> =>
  drawing.runExclusive(async () => {
    const began = performance.now();
    const drawn = await draw();
    await sleep(2 * (performance.now() - began));
    return drawn;
  });

/** A mail server that is away is tried again for a day. After that, or a refusal for good, the invoice is undelivered. */
export async function mailInvoice(
  services: Services,
  { businessId, invoiceId, mail }: { businessId: string; invoiceId: string; mail: InvoiceMail },
): Promise<void> {
  const scope = { db: services.database.db, businessId };
  const business = await getRecord(scope, 'businesses', businessId);
  const stored = await getRecord(scope, 'invoices', invoiceId);
  if (!business || !stored || stored.status === 'void') return;
  if (stored.mail?.id === mail.id && stored.mail.state !== 'queued') return;

  const invoice = asOf('invoices', stored, { business, now: services.clock() });
  const { view, content } = await paced(() => pdfFile(services, invoice, business));
  const paragraphs = [
    `Hello ${view.to.name},`,
    invoiceMessage(invoice, business, services.publicUrl),
    view.link && view.paymentInstructions,
    'A PDF of the invoice is attached.',
    [business.name, business.phone].filter(Boolean).join('\n'),
  ];
  const lastTry = services.clock() > addMs(mail.at, DAY_MS);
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
      (error: { permanent?: boolean }) =>
        error.permanent || lastTry ? ('failed' as const) : Promise.reject(error),
    );
  await services.writer.inBusiness(businessId, { action: 'mailInvoice' }, (tx, { now }) =>
    tx.run(noteOutcome(invoiceId, { ...mail, state, at: now })),
  );
}
