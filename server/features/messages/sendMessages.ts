import { sql } from 'drizzle-orm';
import { noteOutcome, type Taken, takeNext } from '@/domain/messages/sending';
import { later } from '@/domain/records/steps';
import type { Business } from '@contracts/business';
import type { Message } from '@contracts/messages';
import { verdictOf } from '../../adapters/mail';
import { prepared } from '../../db/database';
import type { Services } from '../../services';
import { viewAsPdf } from '../invoices/pdfFile';
import { messages } from './tables';

/** After this many, a business goes to the back of the queue, so that others' work has its turn. */
const MAILS_A_TURN = 25;
const CAUSE = { action: 'sendMessages' };

async function send(
  services: Services,
  business: Business,
  { id, mail, enclosed }: Taken,
): Promise<Message['problem']> {
  const { to, subject, text } = mail!;
  try {
    const attachments = enclosed && [
      {
        filename: enclosed.fileName,
        content: await viewAsPdf(services, business, enclosed),
        contentType: 'application/pdf',
      },
    ];
    const sender = { onBehalfOf: business.name, replyTo: business.replyToEmail };
    await services.mail.send({ ...sender, id, to, subject, text, attachments });
    return null;
  } catch (error) {
    services.log.warn(`A mail was not delivered: ${(error as Error).message}`);
    return verdictOf(error as Error);
  }
}

export async function sendMessages(
  services: Services,
  { businessId }: { businessId: string },
): Promise<void> {
  const { writer, publicUrl } = services;

  for (let count = 0; count < MAILS_A_TURN; count++) {
    const { business, taken } = await writer.inBusiness(businessId, CAUSE, async (tx, context) => ({
      business: context.business,
      taken: await tx.run(takeNext({ ...context, publicUrl })),
    }));
    if (!taken) return;
    if (!taken.mail) continue;
    const problem = await send(services, business, taken);
    await writer.inBusiness(businessId, CAUSE, (tx, context) =>
      tx.run(noteOutcome(taken.id, problem, context)),
    );
    // Each of the rest would only hold a worker until it timed out. The next round tries again.
    if (problem === 'unreachable') return;
  }
  await writer.inBusiness(businessId, CAUSE, (tx) => tx.run(later('sendMessages', {})));
}

/** Starts the sending for every business that has mail due. */
export async function sendDueMessages({ database, clock }: Services): Promise<void> {
  await prepared(
    database.db,
    sql`select from (select distinct business_id from ${messages}
        where state in ('queued', 'sending') and deleted_at is null and send_at <= ${clock()}) as due,
      graphile_worker.add_job(
        'sendMessages', json_build_object('businessId', business_id), job_key => 'sendMessages ' || business_id)`,
  );
}
