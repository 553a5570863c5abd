/** Connecting a business to its Stripe account, and parting from it. */
import { hash, randomUUID } from 'node:crypto';
import { later, update } from '@/domain/records/steps';
import type { Business } from '@contracts/business';
import type { StripeKeys } from '@contracts/checkout';
import { fieldRefusal, type Refusal, refusal } from '@contracts/refusal';
import { faultOf, type StripeFault } from '../../adapters/paymentsHttp';
import { earlierAnswer } from '../../records/receipts';
import type { Cause, Transaction } from '../../records/writer';
import type { Services } from '../../services';
import { expireCheckout, openCheckouts } from './checkouts';
import { wasRestored } from './hear';
import { forgetSecretKey, readKeys, saveKeys } from './keys';

type Needs = Pick<Services, 'database' | 'writer' | 'payments' | 'publicUrl' | 'secret'>;

export const webhookUrl = (publicUrl: string, businessId: string): string =>
  `${publicUrl}/webhooks/payments?business=${businessId}`;

const badKey = (message: string): Refusal => fieldRefusal('secretKey', message);

const explained =
  (refusals: Partial<Record<StripeFault, Refusal>>) =>
  (error: unknown): never => {
    const fault = faultOf(error);
    if (!fault) throw error;
    if (fault === 'bad_key')
      throw badKey('Stripe does not accept this key. Copy it again, or make a new one.');
    throw (
      refusals[fault] ??
      refusal('unavailable', 'Stripe is not answering, so nothing has changed. Try again in a moment.')
    );
  };

/** Pages that the old key opened are closed with it, since their payments might no longer be heard. */
async function changeKeys(
  { writer, payments, secret }: Needs,
  businessId: string,
  cause: Cause,
  paymentMode: Business['paymentMode'],
  store: (tx: Transaction) => Promise<void>,
): Promise<Business> {
  let closeOldPages: (() => Promise<unknown>) | undefined;
  const changed = await writer.inBusiness(businessId, cause, async (tx, { business }) => {
    const { secretKey } = await readKeys(tx, secret);
    if (secretKey) {
      const open = await openCheckouts(tx);
      // The old key may have been revoked, which must not stand in the way of a new one.
      closeOldPages = () =>
        Promise.allSettled(open.map((checkout) => expireCheckout(writer, payments(secretKey), checkout)));
    }
    await store(tx);
    // The key that was in use at the time of a restore may have been lost with it.
    if (await wasRestored(tx)) await tx.run(later('findLostPayments', {}));
    return tx.run(update('businesses', business, { paymentMode, paymentKeyRefused: false }));
  });
  await closeOldPages?.();
  return changed;
}

export async function connectStripe(
  needs: Needs,
  businessId: string,
  keys: StripeKeys,
  cause: Cause,
): Promise<Business> {
  const earlier = await earlierAnswer<Business>({ db: needs.database.db, businessId }, cause.receipt);
  if (earlier) return earlier;

  const { secretKey } = keys;
  const account = needs.payments(secretKey);
  await account
    .checkKey()
    .catch(explained({ no_permission: badKey('This key needs Write for Checkout Sessions.') }));

  const url = webhookUrl(needs.publicUrl, businessId);
  const attempt = cause.receipt ? hash('sha256', JSON.stringify(cause.receipt)) : randomUUID();
  const webhookSecret =
    keys.webhookSecret ??
    (await account.registerWebhook(url, attempt).catch(
      explained({
        no_permission: badKey('This key needs Write for Webhook Endpoints.'),
        refused: refusal(
          'invalid',
          `Stripe would not add a webhook for ${needs.publicUrl}. It needs a public HTTPS address, and room among the account's webhooks.`,
        ),
      }),
    ));

  const mode = /^.k_live_/.test(secretKey) ? 'live' : 'test';
  return changeKeys(needs, businessId, cause, mode, (tx) =>
    saveKeys(tx, needs.secret, { secretKey, webhookSecret }),
  );
}

export async function disconnectStripe(needs: Needs, businessId: string, cause: Cause): Promise<null> {
  await changeKeys(needs, businessId, cause, null, forgetSecretKey);
  return null;
}
