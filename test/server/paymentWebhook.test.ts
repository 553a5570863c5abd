import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { seconds } from '@dev/standIns/stripe/objects';
import { eventOf, signatureOf } from '@dev/standIns/stripe/webhooks';
import { assertRefused } from '../support/callers';
import { sentInvoice } from '../support/invoices';
import { serverForTests } from '../support/server';
import { eventsOf, payableInvoice } from '../support/stripe';

const server = serverForTests();

/** Asserts the invoice's status, and that it has one payment with these fields, or none. */
async function assertEnds(owner, { id }, status, fields = undefined, message = undefined) {
  const [invoice, { items }] = await Promise.all([
    owner.get(`/invoices/${id}`),
    owner.get(`/payments?invoiceId=${id}`),
  ]);
  assert.deepEqual([invoice.status, items], [status, fields ? [{ ...items[0], ...fields }] : []], message);
}

const ordersOf = (items) =>
  items.length === 0
    ? [[]]
    : items.flatMap((item, index) => ordersOf(items.toSpliced(index, 1)).map((rest) => [item, ...rest]));

const STORIES = [
  [[['delayed'], ['succeeded'], ['failed'], ['expired']], { status: 'succeeded', refundedMinor: 0 }],
  [
    [['paid'], ['refunded', 2000, 1], ['refunded', 10338, 2], ['disputed']],
    { status: 'refunded', refundedMinor: 10338, disputed: true },
  ],
  [
    [['paid'], ['refunded', 10338, 1], ['refundFailed', 10338, 1, 2]],
    { status: 'succeeded', refundedMinor: 0 },
  ],
];

test('every order and repetition of a payment’s events, some at once, ends with one payment and the right status', async () => {
  async function play([story, ending]) {
    const {
      owner,
      stripe,
      invoice: { customerId },
    } = await payableInvoice(server);
    for (const order of [...ordersOf(story), []]) {
      const invoice = await sentInvoice(owner, { customerId });
      const events = eventsOf(await stripe.checkout(invoice));
      const make = ([name, ...details]) => events[name](...details);
      const payment = { ...ending, method: 'online', amountMinor: 10338, needsRefund: false };
      const check = () => assertEnds(owner, invoice, 'paid', payment, order.join(' → '));

      const sent = order.map(make);
      for (const event of sent) await Promise.all([stripe.tell(event), stripe.tell(event)]);
      if (sent.length > 0) await check();
      // Then all together, under new ids. For the empty order, that is the first that the server hears.
      await Promise.all(story.map(make).map(stripe.tell));
      await check();
    }
  }
  await Promise.all(STORIES.map(play));
});

test('a delayed payment is not counted until it has succeeded', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  await stripe.tell(eventsOf(await stripe.checkout(invoice)).delayed());
  await assertEnds(owner, invoice, 'sent');
});

test('an event is believed only with a fresh signature of its exact bytes, by its business’s secret', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const other = await payableInvoice(server);
  const { secret } = stripe.endpoint;
  const body = JSON.stringify(eventsOf(await stripe.checkout(invoice)).paid({ name: 'Żółć' }));
  const post = (signature, text = body, business = owner.business.id) =>
    server
      .stranger()
      .send(
        'POST',
        `/webhooks/payments?business=${business}`,
        text,
        signature ? { 'Stripe-Signature': signature } : {},
      );

  for (const answer of [
    await post(undefined),
    await post(`t=${seconds()},v1`),
    await post(signatureOf(body, secret), `${body} `),
    await post(signatureOf(body, secret, seconds() - 301)),
    await post(signatureOf(body, secret, 'never')),
    await post(signatureOf(body, secret).replace('v1', 'v0')),
    await post(signatureOf(body, other.stripe.endpoint.secret)),
    await post(signatureOf(body, ''), body, randomUUID()),
  ]) {
    assertRefused(answer, 400, 'bad_signature');
  }
  assertRefused(await post(signatureOf('{', secret), '{'), 400, 'invalid');
  assertRefused(await post(signatureOf(body, secret), body, 'nobody'), 400, 'invalid');
  await assertEnds(owner, invoice, 'sent');

  assert.equal(
    (await post(`v1=${'0'.repeat(64)},${signatureOf(body, secret)},destination=we_1`)).status,
    200,
  );
  await assertEnds(owner, invoice, 'paid', { status: 'succeeded' });
});

test('signed events about what is not ours are accepted and change nothing', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const events = eventsOf(await stripe.checkout(invoice));
  await stripe.tell(eventOf('customer.created', {}));
  await stripe.tell(events.paid({ id: 'cs_with_our_reference' }));
  await stripe.tell(
    events.paid({ id: 'cs_shop', client_reference_id: 'order 7', amount_total: null, currency: null }),
  );
  await stripe.tell(eventOf('charge.refunded', { id: 'ch_shop', payment_intent: null }));
  await (await payableInvoice(server)).stripe.tell(events.paid());
  await assertEnds(owner, invoice, 'sent');
});

for (const [what, fields] of [
  ['amount', { amount_total: 20000 }],
  ['currency', { currency: 'eur' }],
]) {
  test(`money in another ${what} than the checkout’s is flagged, and pays nothing`, async () => {
    const { owner, stripe, invoice } = await payableInvoice(server);
    const events = eventsOf(await stripe.checkout(invoice));
    await stripe.tell(events.paid(fields));
    await assertEnds(owner, invoice, 'sent', { status: 'pending', needsRefund: true });
    await stripe.tell(events.paid());
    await stripe.tell(events.paid(fields));
    await assertEnds(owner, invoice, 'paid', { status: 'succeeded', amountMinor: 10338, needsRefund: false });
  });
}

test('money for an invoice that was voided meanwhile is recorded and flagged', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const events = eventsOf(await stripe.checkout(invoice));
  await owner.post(`/invoices/${invoice.id}/void`);
  await server.tasksDone();
  await stripe.tell(events.paid());
  await assertEnds(owner, invoice, 'void', { status: 'succeeded', amountMinor: 10338, needsRefund: true });
});

test('money for an invoice that was marked paid meanwhile is flagged, and its refund leaves the invoice paid', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const events = eventsOf(await stripe.checkout(invoice));
  await owner.post(`/invoices/${invoice.id}/payments`);
  await stripe.tell(events.paid());
  const [online] = (await owner.get('/payments')).items;
  assert.ok(online.needsRefund);
  assert.match(online.note, /already paid/);

  await stripe.tell(events.refunded(10338));
  const { status, paidMinor, balanceMinor } = await owner.get(`/invoices/${invoice.id}`);
  assert.deepEqual([status, paidMinor, balanceMinor], ['paid', 10338, 0]);
});

test('a flagged or disputed payment asks for review until it is refunded or dealt with, and a repeat does not ask again', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const events = eventsOf(await stripe.checkout(invoice));
  await owner.post(`/invoices/${invoice.id}/payments`);
  async function after(event) {
    await stripe.tell(event);
    return (await owner.get('/payments')).items[0];
  }
  const { id, toReview } = await after(events.paid());
  assert.equal(toReview, 'unwanted');
  assert.equal((await after(events.refunded(2000, 1))).toReview, null);
  assert.equal((await after(events.refundFailed(2000, 1, 2))).toReview, 'unwanted');
  assert.equal((await owner.post(`/payments/${id}/dealt-with`)).toReview, null);

  assert.equal((await after(events.disputed())).toReview, 'disputed');
  await owner.post(`/payments/${id}/dealt-with`);
  assert.equal((await after(events.disputed())).toReview, null);
});

test('a refund leaves an invoice paid, also where the money had come after an edit', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const events = eventsOf(await stripe.checkout(invoice));
  await owner.patch(`/invoices/${invoice.id}`, { taxRate: 0 });
  await stripe.tell(events.paid());
  await stripe.tell(events.refunded(invoice.totalMinor));
  assert.equal((await owner.get(`/invoices/${invoice.id}`)).status, 'paid');
});

test('a failed refund is noted on its payment until another makes up for it', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const events = eventsOf(await stripe.checkout(invoice));
  const note = async () => (await owner.get('/payments')).items[0].note;
  await Promise.all(
    [events.paid(), events.refunded(2000, 1), events.refundFailed(2000, 1, 2)].map(stripe.tell),
  );
  assert.match(await note(), /A refund failed/);
  await stripe.tell(events.refunded(2000, 3));
  assert.doesNotMatch(await note(), /A refund failed/);
});

test('old refunds that no payment of ours has claimed are forgotten', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const events = eventsOf(await stripe.checkout(invoice));
  await Promise.all(
    [events.paid(), events.refunded(100), eventsOf({ currency: 'usd' }).refunded(200)].map(stripe.tell),
  );
  async function keptAfter(days) {
    server.setTime(Date.now() + days * 86_400_000);
    await server.runTask('clearUnclaimedAdjustments');
    const rows = await server.query('select adjustment from payment_adjustments where business_id = $1', [
      owner.business.id,
    ]);
    return rows.map(({ adjustment }) => adjustment.totalMinor).sort();
  }
  assert.deepEqual([await keptAfter(4), await keptAfter(46)], [[100, 200], [100]]);
});
