/** A business with an account of its own at the Stripe stand-in. */
import assert from 'node:assert/strict';
import { newId } from '@dev/standIns/stripe/objects';
import { deliver, eventOf } from '@dev/standIns/stripe/webhooks';
import { sentInvoice } from './invoices';

export async function connectStripe(server, owner) {
  const { stripe } = server.standIns;
  const secretKey = newId('rk_test');
  await owner.put('/business/payments', { secretKey });
  const account = stripe.accountOf(secretKey);
  const [endpoint] = account.endpoints;
  const sessions = () => stripe.sessionsOf(account);

  /** The customer presses Pay. */
  const pay = (invoice, headers = {}) =>
    server.stranger().send('POST', `/public/invoices/${invoice.publicToken}/checkout`, undefined, headers);

  /** The same, expecting a page. Answers with Stripe's session for it. */
  async function checkout(invoice) {
    const { status, body } = await pay(invoice);
    assert.equal(status, 200, body.message);
    return sessions().find(({ url }) => url === body.url);
  }

  return {
    secretKey,
    account,
    endpoint,
    sessions,
    pay,
    checkout,

    /** The customer enters a good card on the hosted page. The webhook has been called when this resolves. */
    async enterCard(session) {
      const body = new URLSearchParams({ card: '4242 4242 4242 4242' });
      assert.equal((await fetch(session.url, { method: 'POST', body, redirect: 'manual' })).status, 303);
    },

    /** From now on the stand-in sends no event by itself. */
    holdEvents: () => (endpoint.enabled_events = []),

    /** Delivers one signed event. */
    async tell(event) {
      assert.equal((await deliver(endpoint, event)).status, 200);
    },
  };
}

/** A sent invoice of a new business that has connected Stripe. */
export async function payableInvoice(server, business = {}, fields = {}) {
  const owner = await server.newOwner(business);
  return { owner, stripe: await connectStripe(server, owner), invoice: await sentInvoice(owner, fields) };
}

/** What Stripe could say about one checkout and its money. Refunds take a time, in seconds. */
export function eventsOf(session) {
  const payment_intent = session.payment_intent ?? newId('pi');
  const { currency } = session;
  const about = (type, fields) =>
    eventOf(`checkout.session.${type}`, {
      ...session,
      url: null,
      status: 'complete',
      payment_intent,
      ...fields,
    });
  return {
    paid: (fields = {}) => about('completed', { payment_status: 'paid', ...fields }),
    delayed: () => about('completed', { payment_status: 'unpaid' }),
    succeeded: () => about('async_payment_succeeded', { payment_status: 'paid' }),
    failed: () => about('async_payment_failed', { payment_status: 'unpaid' }),
    expired: () => about('expired', { status: 'expired', payment_status: 'unpaid', payment_intent: null }),
    refunded: (amount_refunded, at = 1) => ({
      ...eventOf('charge.refunded', { id: 'ch_1', payment_intent, currency, amount_refunded }),
      created: at,
    }),
    refundFailed: (amount, madeAt, at) => ({
      ...eventOf('refund.failed', { id: `re_${madeAt}`, payment_intent, currency, amount, created: madeAt }),
      created: at,
    }),
    disputed: () => eventOf('charge.dispute.created', { id: 'du_1', payment_intent, currency }),
  };
}
