import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/callers';
import { addInvoice } from '../support/invoices';
import { serverForTests } from '../support/server';
import { eventsOf, payableInvoice } from '../support/stripe';

const server = serverForTests();
const during = (trouble, work) => server.standIns.stripe.during(trouble, work);
const pricedAt = (unitPriceMinor) => ({
  taxRate: 0,
  lines: [{ description: 'Clean', qty: 1, unitPriceMinor }],
});
const statuses = (stripe) => stripe.sessions().map(({ status }) => status);
const stageOf = async ({ publicToken }, returned = '') =>
  (await server.stranger().get(`/public/invoices/${publicToken}/checkout?checkout=${returned}`)).stage;

test('ten presses of Pay at once lead to one page, for the balance', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 338 });
  const sessions = await Promise.all(Array.from({ length: 10 }, () => stripe.checkout(invoice)));
  await server.tasksDone();
  assert.deepEqual(
    [new Set(sessions).size, sessions[0].amount_total, statuses(stripe)],
    [1, 10000, ['open']],
  );
});

test('a repeated Pay gets its first answer, and a new one is refused once the invoice is paid', async () => {
  const { stripe, invoice } = await payableInvoice(server);
  const first = await stripe.pay(invoice, { 'Idempotency-Key': 'pay' });
  await stripe.enterCard(first.body);
  assert.deepEqual((await stripe.pay(invoice, { 'Idempotency-Key': 'pay' })).body, first.body);
  assertRefused(await stripe.pay(invoice), 409, 'wrong_status');
});

test('a draft and an unknown link have no page and no Pay, and a void invoice has no Pay', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  for (const hidden of [await addInvoice(owner), { publicToken: 'unknown' }, { publicToken: '%00' }]) {
    assertRefused(await stripe.pay(hidden), 404);
    const page = await server.stranger().send('GET', `/pay/${hidden.publicToken}`);
    assert.equal(page.status, 404);
    assert.match(String(page.body), /This invoice link is not active/);
  }
  await owner.post(`/invoices/${invoice.id}/void`);
  assertRefused(await stripe.pay(invoice), 409, 'wrong_status');
});

test('a customer who has paid gets no other page while the webhook is late, even after an edit', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const session = await stripe.checkout(invoice);
  stripe.holdEvents();
  await stripe.enterCard(session);
  assert.equal(await stageOf(invoice, 'submitted'), 'confirming');

  await owner.patch(`/invoices/${invoice.id}`, { notes: 'Thank you' });
  await server.tasksDone();
  assert.equal(await stageOf(invoice), 'confirming');
  assertRefused(await stripe.pay(invoice), 409, 'payment_pending');
  assert.deepEqual(
    [(await owner.get(`/invoices/${invoice.id}`)).status, statuses(stripe)],
    ['sent', ['complete']],
  );

  await stripe.tell(eventsOf(session).paid());
  assert.equal(await stageOf(invoice, 'left'), 'paid');
  assert.equal((await owner.get('/payments')).items[0].needsRefund, false);
});

for (const ending of ['expired', 'failed']) {
  test(`a checkout that has ${ending} shows Failed, and Pay makes a new one`, async () => {
    const { stripe, invoice } = await payableInvoice(server);
    const first = await stripe.checkout(invoice);
    await stripe.tell(eventsOf(first)[ending]());
    await stripe.tell(eventsOf(first).delayed());
    assert.equal(await stageOf(invoice, 'submitted'), 'failed');
    assert.notEqual(await stripe.checkout(invoice), first);
    assert.equal(await stageOf(invoice), 'due');
  });
}

test('a checkout that expired unheard, or that Stripe no longer knows, does not block paying', async () => {
  const { stripe, invoice } = await payableInvoice(server);
  Object.assign(await stripe.checkout(invoice), { status: 'expired', url: null });
  const second = await stripe.checkout(invoice);
  await server.query("update checkouts set session_id = 'cs_forgotten' where session_id = $1", [second.id]);
  await stripe.enterCard(await stripe.checkout(invoice));
  assert.deepEqual([await stageOf(invoice), stripe.sessions().length], ['paid', 3]);
});

for (const [what, method, path, body, balance] of [
  ['an edit', 'PATCH', '', pricedAt(5000), 5000],
  ['a manual payment', 'POST', '/payments', { amountMinor: 338 }, 10000],
  ['a write-off', 'POST', '/write-off', { amountMinor: 38 }, 10300],
  ['a void', 'POST', '/void', {}, 0],
]) {
  test(`${what} expires the open page`, async () => {
    const { owner, stripe, invoice } = await payableInvoice(server);
    await stripe.checkout(invoice);
    await owner.send(method, `/invoices/${invoice.id}${path}`, body);
    await server.tasksDone();
    assert.deepEqual(statuses(stripe), ['expired']);
    if (balance) assert.equal((await stripe.checkout(invoice)).amount_total, balance);
  });
}

test('a page that could not be expired after an edit is expired before the next is made', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  await stripe.checkout(invoice);
  await during('down', async () => {
    await owner.patch(`/invoices/${invoice.id}`, pricedAt(5000));
    await server.tasksDone();
    assertRefused(await stripe.pay(invoice), 503);
  });
  assert.equal((await stripe.checkout(invoice)).amount_total, 5000);
  assert.deepEqual(statuses(stripe), ['expired', 'open']);
});

test('when edits and presses of Pay race, one page is left open, for the last balance', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const repeatedly = async (act) => {
    for (let turn = 1; turn <= 8; turn++) await act(turn);
  };
  await Promise.all([
    repeatedly((turn) => owner.patch(`/invoices/${invoice.id}`, pricedAt(turn * 1000))),
    ...[1, 2, 3].map(() => repeatedly(() => stripe.pay(invoice))),
  ]);
  await stripe.checkout(invoice);
  await server.tasksDone();
  const open = stripe.sessions().filter(({ status }) => status === 'open');
  assert.deepEqual(
    open.map(({ amount_total }) => amount_total),
    [8000],
  );
});

for (const [what, trouble] of [
  ['is down', 'down'],
  ['makes the page but its answer is lost', 'mute'],
  ['fails, and keeps that failure for the key', 'broken'],
]) {
  test(`when Stripe ${what}, the customer is told, and the next Pay leads to one page`, async () => {
    const { owner, stripe, invoice } = await payableInvoice(server);
    const answer = await during(trouble, () => stripe.pay(invoice));
    assertRefused(answer, 503, 'unavailable');
    assert.match(answer.body.message, /nothing has changed/);
    assert.equal((await owner.get(`/invoices/${invoice.id}`)).updatedAt, invoice.updatedAt);
    await stripe.checkout(invoice);
    assert.deepEqual(statuses(stripe), ['open']);
  });
}

test('¥12,345 at 10% goes to Stripe as 13580, and other currencies in Stripe’s own units', async () => {
  for (const [currency, fields, sent] of [
    ['JPY', { ...pricedAt(12345), taxRate: 10 }, 13580],
    ['ISK', pricedAt(9500), 950000],
    ['MGA', pricedAt(1200000), 12000],
    ['KWD', pricedAt(12340), 12340],
  ]) {
    const { owner, stripe, invoice } = await payableInvoice(server, { currency }, fields);
    const session = await stripe.checkout(invoice);
    assert.deepEqual([session.amount_total, session.currency], [sent, currency.toLowerCase()]);
    await stripe.enterCard(session);
    await stripe.tell(eventsOf(session).refunded(sent / 2));
    const [{ amountMinor, refundedMinor }] = (await owner.get('/payments')).items;
    assert.deepEqual(
      [amountMinor, refundedMinor, await stageOf(invoice)],
      [invoice.totalMinor, invoice.totalMinor / 2, 'paid'],
    );
  }
});

test('an amount that Stripe cannot charge exactly is refused, and never rounded', async () => {
  for (const [currency, minor] of [
    ['USD', 49],
    ['USD', 100_000_000],
    ['KWD', 12345],
    ['MGA', 1200050],
    ['UGX', 50000],
  ]) {
    const { stripe, invoice } = await payableInvoice(server, { currency }, pricedAt(minor));
    const answer = await stripe.pay(invoice);
    assertRefused(answer, 409, 'not_payable_online');
    assert.match(answer.body.message, /^This amount/);
  }
});

test('one link cannot press Pay more than 200 times an hour', async () => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  await owner.delete('/business/payments');
  const answers = await Promise.all(Array.from({ length: 201 }, () => stripe.pay(invoice)));
  assert.equal(answers.filter(({ status }) => status === 429).length, 1);
});
