import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addJob, assertRefused, newEmail } from '../support/callers';
import { serverForTests } from '../support/server';

const server = serverForTests();

test('a write that the database refuses half-way says why, stores nothing and leaves its key unspent', async () => {
  const owner = await server.newOwner();
  const { id: jobId, start, end } = await addJob(owner);
  const { id } = await owner.post('/requests', { name: 'Omar', email: newEmail() });
  const key = { 'Idempotency-Key': randomUUID() };

  const refused = await owner.send('POST', `/requests/${id}/accept`, { jobId, start, end }, key);
  assertRefused(refused, 409, 'already_exists');
  assert.equal(refused.body.message, 'That job has been added already.');
  assert.deepEqual((await owner.get('/customers?q=omar')).items, []);
  assert.equal((await owner.get(`/requests/${id}`)).status, 'new');

  const { customer } = await owner.post(`/requests/${id}/accept`, { start, end }, key);
  assert.equal((await owner.get('/customers?q=omar')).items[0].id, customer.id);
});

test('creating a business several times at once, with one key, makes one and answers each time', async () => {
  const person = await server.signIn(newEmail());
  const key = { 'Idempotency-Key': randomUUID() };
  const input = { name: 'Spotless', ownerName: 'Ida', currency: 'USD', defaultTaxRate: 0, timeZone: 'UTC' };
  const answers = await Promise.all([1, 2, 3, 4].map(() => person.post('/businesses', input, key)));
  assert.equal(new Set(answers.map(({ business }) => business.id)).size, 1);
});
