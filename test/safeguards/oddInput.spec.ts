import { randomUUID } from 'node:crypto';
import { Semaphore } from 'async-mutex';
import { deliver } from '@dev/standIns/stripe/webhooks';
import { expect, test } from '../e2e/fixtures';
import { assertRefused } from '../support/callers';
import { eventsOf, payableInvoice } from '../support/stripe';
import { describedRoutes, validCalls } from '../support/validCalls';

const WEBHOOK = 'POST /webhooks/payments';
const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** What a field refuses, and then what it takes only just, which gets past validation. */
function oddValues(schema, name) {
  const { type, format, minimum = 0, maximum = 2 ** 31, maxLength = 300 } = schema;
  if (name === 'after' || name === 'cursor')
    return ['a\0', ...[['a\0', randomUUID()], ['2027-02-30', randomUUID()], '\ud800', 1e308].map(cursorOf)];
  if (name === 'was') return [[], { constructor: 1, title: 'a\0', name: '\ud800', lines: {}, start: 1e308 }];
  if (schema.enum) return [[1, 2], 'constructor', schema.enum.at(-1)];
  if (format === 'uuid') return [[1, 2], 'a\0', randomUUID()];
  if (format === 'date') return [1e308, '2027-02-30', '0000-01-01', '1900-01-01', '2999-12-31'];
  if (format === 'date-time')
    return [1e308, '2027-02-30T25:61:00Z', '1900-01-01T00:00:00+14:00', '2999-12-31T23:59:59.999-12:00'];
  if (type === 'string') return [[1, 2], 'a\0', '\ud800', "'; -- %_\\ 𝕏\n\u202e".padEnd(maxLength, '語')];
  if (type === 'integer' || type === 'number') return ['NaN', 1e308, 1e-7, minimum, maximum];
  return type === 'array' ? ['a', [], [null]] : [null, {}];
}

/** Each field, however deep, with each of its odd values. */
function* spoilings(described, path = []) {
  const schema = described.anyOf?.[0] ?? described;
  if (described.anyOf) yield { path, value: null };
  if (path.length > 0) for (const value of oddValues(schema, path.at(-1))) yield { path, value };
  if (schema.items) yield* spoilings(schema.items, [...path, 0]);
  for (const [name, part] of Object.entries(schema.properties ?? {})) yield* spoilings(part, [...path, name]);
}

const withValue = (whole, [first, ...rest], value) =>
  Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [first]: rest.length > 0 ? withValue(whole?.[first], rest, value) : value,
  });

test('a good call to any route, with any one field spoiled, is answered or refused and never breaks', async ({
  server,
}) => {
  const routes = await describedRoutes(server);
  const broken = [];

  async function spoil({ name, method, input }, calls) {
    // Only because this succeeds do the calls below get past the checks of their other fields.
    await calls.succeed(name);
    let call;
    for (const { path, value } of spoilings(input)) {
      call ??= await calls.prepare(name);
      const { status, body } = await call.send(withValue(call.input, path, value));
      if (status >= 500 || (status >= 400 && !body.message))
        broken.push(
          `${name} answered ${status} to ${path.join('.')} = ${JSON.stringify(value).slice(0, 60)}`,
        );
      // A write that succeeds has used up what was made for it.
      if (status < 300 && method !== 'GET') call = undefined;
    }
  }

  const forReading = await validCalls(server, routes, 'Clean');
  const turns = new Semaphore(8);
  const taking = routes.filter(({ name, input }) => input && name !== WEBHOOK);
  await Promise.all(
    taking.map((route) =>
      turns
        .runExclusive(async () =>
          spoil(route, route.method === 'GET' ? forReading : await validCalls(server, routes, 'Clean')),
        )
        .catch((error) => broken.push(`${route.name}: ${error.message}`)),
    ),
  );
  expect(broken).toEqual([]);
});

test('nonsense in any address, header or whole body is refused', async ({ server }) => {
  const owner = await server.newOwner();
  for (const { name, method, path, input, inQuery } of await describedRoutes(server)) {
    const calls = [];
    const at = (part) => path.replace(/\{\w+\}/g, part);
    if (path.includes('{')) {
      for (const part of ['%00', '%ED%A0%80', "'", 'x'.repeat(300), randomUUID()])
        calls.push(owner.send(method, at(part)));
    }
    if (input && !inQuery) {
      for (const body of ['{"name": ', '[]', '1e999', '{"__proto__": {"name": "x"}}', '['.repeat(9_999)])
        calls.push(owner.send(method, at(randomUUID()), body));
      calls.push(owner.send(method, at(randomUUID()), 'a', { 'Content-Type': 'text/plain' }));
    }
    const answers = await Promise.all(calls);
    expect(
      answers.map(({ status }) => status).filter((status) => status < 400 || status >= 500),
      name,
    ).toEqual([]);
  }

  const { id } = await owner.post('/customers', { name: 'Helen' });
  const nested = `{"name": "Nell", "was": {"name": ${'['.repeat(99_999)}${']'.repeat(99_999)}}}`;
  for (const [headers, body] of [
    [{ 'Idempotency-Key': 'k'.repeat(256) }, { name: 'Nell' }],
    [{ 'Idempotency-Key': 'nested' }, nested],
    [{ Authorization: 'Bearer \xff%00' }, { name: 'Nell' }],
  ]) {
    const answer = await owner.send('PATCH', `/customers/${id}`, body, headers);
    assertRefused(answer, headers.Authorization ? 401 : 400);
  }
  for (const address of ['nonsense', '::ffff:999.1.1.1', 'fe80::1%\xff', 'x'.repeat(999)])
    await server
      .stranger()
      .post('/auth/sign-in', { email: `${randomUUID()}@example.com` }, { 'X-Forwarded-For': address });
});

test("a signed event of Stripe's with any one field spoiled never breaks the webhook", async ({ server }) => {
  const { stripe, invoice } = await payableInvoice(server);
  const events = eventsOf(await stripe.checkout(invoice));
  const broken = [];
  for (const event of [
    events.paid(),
    events.refunded(100),
    events.refundFailed(100, 1, 2),
    events.disputed(),
  ]) {
    const paths = [
      ...Object.keys(event),
      ...Object.keys(event.data.object).map((name) => `data.object.${name}`),
    ];
    for (const path of paths) {
      for (const value of [null, 'a\0', '\ud800', -1, 2 ** 53 - 1, 1e308]) {
        const { status } = await deliver(stripe.endpoint, withValue(event, path.split('.'), value));
        if (status >= 500) broken.push(`${event.type} with ${path} = ${JSON.stringify(value)}`);
      }
    }
  }
  expect(broken).toEqual([]);
});
