import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';

const server = serverForTests();

test('the last admin can be neither demoted nor removed, and one who never joined does not count', async () => {
  const owner = await server.newOwner();
  await owner.post('/members', { name: 'Sleeping partner', role: 'admin' });
  assertRefused(
    await owner.send('PATCH', `/members/${owner.member.id}`, { role: 'staff' }),
    409,
    'last_admin',
  );
  assertRefused(await owner.send('DELETE', `/members/${owner.member.id}`), 409, 'last_admin');
});

test('two admins who demote each other at once leave one admin', async () => {
  const owner = await server.newOwner();
  const partner = await server.newMember(owner, { role: 'admin' });
  const demote = (actor, { member }) => actor.send('PATCH', `/members/${member.id}`, { role: 'staff' });
  const answers = await Promise.all([demote(owner, partner), demote(partner, owner)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 403]);
});

test('removing a member ends their sessions and the invite code, and keeps their hours and jobs', async () => {
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  const job = await addJob(owner, { assigneeIds: [ana.member.id] });
  const entry = await ana.post('/time-entries/clock-in');
  await owner.delete(`/members/${ana.member.id}`);

  assertRefused(await ana.send('GET', '/me'), 401);
  assert.equal((await owner.get(`/time-entries/${entry.id}`)).clockOut, null);
  assert.deepEqual((await owner.get(`/jobs?assigneeId=${ana.member.id}`)).items, [job]);

  const again = await server.signIn(ana.email);
  assert.equal(again.member, null);
  assertRefused(
    await again.send('POST', '/auth/join', { inviteCode: owner.business.inviteCode, name: 'Ana' }),
    404,
  );
});

test('an admin who was removed and joins again returns as staff, to the same record', async () => {
  const owner = await server.newOwner();
  const partner = await server.newMember(owner, { role: 'admin' });
  await owner.delete(`/members/${partner.member.id}`);
  const { inviteCode } = await owner.get('/business');
  const { member } = await (
    await server.signIn(partner.email)
  ).post('/auth/join', { inviteCode, name: 'Ana' });
  assert.deepEqual([member.id, member.role], [partner.member.id, 'staff']);
});

test("an email belongs to one member, and a joined member's cannot be changed", async () => {
  const owner = await server.newOwner();
  assertRefused(
    await owner.send('POST', '/members', { name: 'Twin', email: owner.email }),
    409,
    'already_exists',
  );
  assertRefused(await owner.send('PATCH', `/members/${owner.member.id}`, { email: 'new@example.com' }), 409);
});

test('the currency can change until an amount is stored', async () => {
  const owner = await server.newOwner();
  await addJob(owner, { priceMinor: 0 });
  assert.equal((await owner.patch('/business', { currency: 'cad' })).currency, 'CAD');
  await addJob(owner);
  assertRefused(await owner.send('PATCH', '/business', { currency: 'JPY' }), 409, 'currency_locked');
});

test('services keep their order and their ids, without repeats', async () => {
  const owner = await server.newOwner({ serviceTypes: ['Windows', 'Oven'] });
  const { serviceId } = await addJob(owner, { serviceType: 'Windows' });
  const { serviceTypes } = await owner.patch('/business', {
    serviceTypes: ['WINDOWS', 'Carpets', 'carpets'],
  });
  assert.deepEqual(serviceTypes, ['WINDOWS', 'Carpets']);
  assert.equal((await owner.get(`/services/${serviceId}`)).name, 'WINDOWS');
  assert.equal((await owner.get('/services')).items.length, 2);
});
