/** Stripe's webhook: but for a restore, the only way in which an invoice is paid online. */
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { addMs, DAY_MS } from '@/domain/calendar/days';
import { checkoutEndpoints, webhookQuery } from '@contracts/checkout';
import { refusal } from '@contracts/refusal';
import { isSigned, readEvent } from '../../adapters/paymentsEvents';
import { routeOptions } from '../../http/serve';
import type { Services } from '../../services';
import { hear } from './hear';
import { formerWebhooks, readKeys } from './keys';
import { paymentAdjustments as adjustments, payments } from './tables';

/** Stripe tries an event for 3 days, and an owner may send it again by hand for a while longer. */
const UNCLAIMED_DAYS = 45;

/** A webhook that has been replaced is believed only about a checkout that was unsettled at the time. */
async function isGenuine(
  { database, secret, clock }: Services,
  businessId: string,
  body: Buffer,
  signature: string,
): Promise<boolean> {
  const scope = { db: database.db, businessId };
  const hasSigned = ({ webhookSecret }: { webhookSecret?: string }): boolean =>
    Boolean(webhookSecret && isSigned(body, signature, webhookSecret, clock()));
  if (hasSigned(await readKeys(scope, secret))) return true;
  return (await formerWebhooks(scope, secret)).filter(hasSigned).some(({ sessionId }) => {
    const event = readEvent(body);
    return event && 'sessionId' in event && event.sessionId === sessionId;
  });
}

/** Give it a scope of its own: the signature covers the exact bytes, so no body is parsed here. */
export function serveWebhook(app: FastifyInstance, services: Services): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  const { webhook } = checkoutEndpoints;
  const options = routeOptions(webhook, 'anyone');
  app.route<{ Querystring: { business: string }; Body: Buffer | undefined }>({
    ...options,
    schema: { ...options.schema, querystring: webhookQuery },
    async handler({ query: { business: businessId }, headers, body = Buffer.alloc(0) }) {
      if (!(await isGenuine(services, businessId, body, String(headers['stripe-signature'])))) {
        throw refusal('bad_signature', 'The signature is missing, wrong or too old.');
      }
      const event = readEvent(body);
      if (event) {
        await services.writer.inBusiness(businessId, { action: webhook.route }, (tx, context) =>
          hear(tx, event, context),
        );
      }
      return { received: true };
    },
  });
}

/** The webhook also hears of refunds for whatever else the account sells. No payment of ours ever claims those. */
export async function clearUnclaimedAdjustments({ database: { db }, clock }: Services): Promise<void> {
  const itsPayment = db
    .select()
    .from(payments)
    .where(
      and(eq(payments.businessId, adjustments.businessId), eq(payments.providerRef, adjustments.providerRef)),
    );
  await db
    .delete(adjustments)
    .where(and(lt(adjustments.receivedAt, addMs(clock(), -UNCLAIMED_DAYS * DAY_MS)), notExists(itsPayment)));
}
