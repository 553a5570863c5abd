import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../support/server';
import { fullBusiness, routes } from './fullBusiness';

const server = serverForTests();

const letIn = (status) => status < 500 && ![401, 403].includes(status);

test('every route in the OpenAPI description has a rule, and every rule a route', async () => {
  const { paths } = await server.stranger().get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  assert.deepEqual(described.sort(), routes.map(({ name }) => name).sort());
});

test('without a token only the public routes answer', async () => {
  const { call, writes } = await fullBusiness(server);
  const before = await writes();
  for (const route of routes) {
    const { status } = await call(server.stranger(), route);
    assert.ok(route.rule === 'anyone' ? letIn(status) : status === 401, `${route.name} answered ${status}`);
  }
  assert.deepEqual(await writes(), before);
});

test("staff are refused the office's routes, and find nothing of a colleague's", async () => {
  const { owner, call, writes } = await fullBusiness(server);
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
  const { owner, call, writes } = await fullBusiness(server);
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
