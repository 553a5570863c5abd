import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { addJob } from '../support/callers';
import { samplePhoto, upload } from '../support/files';
import { serverForTests } from '../support/server';

const server = serverForTests();

/** Each file holds an area's rules, and may add the records that its routes need. */
const areas = readdirSync(`${__dirname}/routeRules`).map((file) => module.require(`./routeRules/${file}`));
const rules = areas.flatMap((area) => Object.entries(area.default));

const routes = rules.flatMap(([rule, entries]) =>
  Object.entries(entries).flatMap(([entry, body]) => {
    const [methods, path] = entry.split(' ');
    return methods.split(',').map((method) => ({ rule, method, path, body, name: `${method} ${path}` }));
  }),
);

/** A business with a record of every kind. All that one cleaner should not see says HIDDEN, or costs 7,777.77. */
async function fullBusiness() {
  const owner = await server.newOwner();
  const colleague = await server.newMember(owner, { hourlyWageMinor: 777777 });
  const key = await upload(owner, samplePhoto());
  const { id: customerId } = await owner.post('/customers', { name: 'HIDDEN', address: 'HIDDEN' });
  const job = await addJob(owner, {
    customerId,
    title: 'HIDDEN',
    assigneeIds: [colleague.member.id],
    attachmentKeys: [key],
  });
  await owner.post('/requests', { name: 'HIDDEN', phone: '202 555 0143' });
  await owner.post('/documents', { title: 'HIDDEN', fileKey: key, jobId: job.id, showToCrew: true });
  await colleague.post('/time-entries/clock-in', { jobId: job.id });
  await colleague.post('/time-claims', {
    clockIn: '2027-01-04T14:00:00Z',
    clockOut: '2027-01-04T15:00:00Z',
    reason: 'HIDDEN',
  });
  const invoice = await owner.post('/invoices', {
    customerId,
    dueDate: '2027-01-04',
    lines: [{ description: 'HIDDEN', qty: 1, unitPriceMinor: 777777 }],
  });
  await owner.post(`/invoices/${invoice.id}/payment-link`);
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 100, note: 'HIDDEN' });
  await owner.post('/assistant', { prompt: 'HIDDEN' });
  for (const { addRecords } of areas)
    await addRecords?.({ server, owner, colleague, customerId, job, invoice });

  /** Calls a route with this business's records in its path. */
  async function call(caller, { method, path, body }) {
    const [list, rest] = path.split('/{id}');
    const id =
      rest === undefined || list.startsWith('/public')
        ? owner.business.id
        : (await owner.get(list)).items[0].id;
    const values = { id, key, slug: owner.business.slug, token: invoice.publicToken };
    const filled = (text) => text.replace(/\{(\w+)\}/g, (_, name) => values[name]);
    const answer = await (method === 'GET'
      ? caller.send(method, `${filled(path)}?from=2027-01-01&to=2027-12-31`)
      : caller.send(method, filled(path), filled(JSON.stringify(body))));
    return {
      status: answer.status,
      text: Buffer.isBuffer(answer.body) ? String(answer.body) : JSON.stringify(answer.body),
    };
  }
  const writes = () =>
    server.query('select action from activity where business_id = $1 order by at', [owner.business.id]);
  return { owner, call, writes };
}

const letIn = (status) => status < 500 && ![401, 403].includes(status);

test('every route in the OpenAPI description has a rule, and every rule a route', async () => {
  const { paths } = await server.stranger().get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  assert.deepEqual(described.sort(), routes.map(({ name }) => name).sort());
});

test('without a token only the public routes answer', async () => {
  const { call, writes } = await fullBusiness();
  const before = await writes();
  for (const route of routes) {
    const { status } = await call(server.stranger(), route);
    assert.ok(route.rule === 'anyone' ? letIn(status) : status === 401, `${route.name} answered ${status}`);
  }
  assert.deepEqual(await writes(), before);
});

test("staff are refused the office's routes, and find nothing of a colleague's", async () => {
  const { owner, call, writes } = await fullBusiness();
  let cleaner = await server.newMember(owner, { hourlyWageMinor: 0 });
  const before = await writes();
  for (const route of routes.filter(({ rule }) => rule !== 'anyone')) {
    const { status, text } = await call(cleaner, route);
    assert.ok(
      route.rule === 'team' ? letIn(status) : status === { own: 404, admin: 403 }[route.rule],
      `${route.name} answered ${status}`,
    );
    assert.doesNotMatch(text, new RegExp(`HIDDEN|:777777|${owner.business.inviteCode}`), route.name);
    if (route.path === '/auth/sign-out') cleaner = await server.signIn(cleaner.email);
  }
  assert.deepEqual(await writes(), before);
});

test("another business's admin finds none of this one's records, and changes none", async () => {
  const { owner, call, writes } = await fullBusiness();
  let outsider = await server.newOwner();
  const before = await writes();
  for (const route of routes.filter(({ rule }) => rule !== 'anyone')) {
    const { status, text } = await call(outsider, route);
    assert.ok(route.path.includes('{') ? status === 404 : letIn(status), `${route.name} answered ${status}`);
    assert.doesNotMatch(text, new RegExp(`HIDDEN|7,?777\\.77|${owner.business.id}`), route.name);
    if (['POST /auth/sign-out', 'DELETE /business'].includes(route.name)) outsider = await server.newOwner();
  }
  assert.deepEqual(await writes(), before);
});
