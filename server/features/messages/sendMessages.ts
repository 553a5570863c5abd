import { sql } from 'drizzle-orm';
import { noteOutcome, SEND_DEADLINE_MS, type Taken, takeNext } from '@/domain/messages/sending';
import type { Business } from '@contracts/business';
import type { Message } from '@contracts/messages';
import { verdictOf } from '../../adapters/mail';
import { prepared } from '../../db/database';
import type { Services } from '../../services';
import { asAttachment } from './attachment';
import { messages } from './tables';

/** After this many, a business goes to the back of the queue, so that others' mail has its turn. */
const MAILS_A_TURN = 25;
const UNREACHABLE_PAUSE_SECONDS = 3;
const CAUSE = { action: 'sendMessages' };
const WAITING = sql`state in ('queued', 'sending') and deleted_at is null`;

async function send(
  services: Services,
  business: Business,
  { id, mail, enclosed, replyTo = business.replyToEmail }: Taken,
): Promise<Message['problem']> {
  const { to, subject, text } = mail!;
  try {
    const attachments = enclosed && [await asAttachment(services, business, enclosed)];
    await services.mail.send(
      { onBehalfOf: business.name, replyTo, id, to, subject, text, attachments },
      SEND_DEADLINE_MS,
    );
    return null;
  } catch (error) {
    services.log.warn(`A mail was not delivered: ${(error as Error).message}`);
    return verdictOf(error as Error);
  }
}

/** Gives the business another turn when its next mail falls due, but not before the pause is over. */
async function comeBack({ database, clock }: Services, businessId: string, pauseSeconds = 0): Promise<void> {
  await prepared(
    database.db,
    sql`select from (select min(send_at) - ${clock()} as wait from ${messages}
        where business_id = ${businessId} and ${WAITING} having count(*) > 0) as next,
      graphile_worker.add_job('sendMessages', ${JSON.stringify({ businessId })},
        job_key => ${`sendMessages ${businessId}`},
        run_at => now() + greatest(wait, make_interval(secs => ${pauseSeconds})))`,
  );
}

export async function sendMessages(
  services: Services,
  { businessId }: { businessId: string },
  stopping: AbortSignal,
): Promise<void> {
  const { writer, publicUrl } = services;

  for (let count = 0; count < MAILS_A_TURN && !stopping.aborted; count++) {
    const { business, taken } = await writer.inBusiness(businessId, CAUSE, async (tx, context) => ({
      business: context.business,
      taken: await tx.run(takeNext({ ...context, publicUrl })),
    }));
    if (!taken) break;
    if (!taken.mail) continue;
    const problem = await send(services, business, taken);
    await writer.inBusiness(businessId, CAUSE, (tx, context) =>
      tx.run(noteOutcome(taken.id, problem, context)),
    );
    // Each of the rest would only hold a worker until it timed out.
    if (problem === 'unreachable') return comeBack(services, businessId, UNREACHABLE_PAUSE_SECONDS);
  }
  await comeBack(services, businessId);
}

/** Starts the sending for every business that has mail due. */
export async function sendDueMessages({ database, clock }: Services): Promise<void> {
  await prepared(
    database.db,
    sql`select from (select distinct business_id from ${messages} where ${WAITING} and send_at <= ${clock()}) as due,
      graphile_worker.add_job(
        'sendMessages', json_build_object('businessId', business_id), job_key => 'sendMessages ' || business_id)`,
  );
}
