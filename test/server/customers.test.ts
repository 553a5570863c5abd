import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';

const server = serverForTests();

const search = async (caller, q) =>
  (await caller.get(`/customers?${new URLSearchParams({ q })}`)).items.map(({ name }) => name);

test('search finds any part of a name, email or address, whatever its case and accents', async () => {
  const owner = await server.newOwner();
  await owner.post('/customers', {
    name: 'Łukasz Żółć',
    email: 'LZ@Example.com',
    address: '4 Rue de l’Église',
  });
  await owner.post('/customers', { name: 'Nguyễn Thị Hồng', notes: 'Friend of Lukasz' });
  for (const q of ['lukasz', 'ZOLC', 'żÓł', 'zolc luk', 'lz@exa', "l'eglise"]) {
    assert.deepEqual(await search(owner, q), ['Łukasz Żółć'], q);
  }
  assert.deepEqual(await search(owner, 'uyen thi'), ['Nguyễn Thị Hồng']);
  for (const q of ['%', '_', '\\', 'lukasz hong']) assert.deepEqual(await search(owner, q), [], q);
});

test('search finds a phone number however either is spelled', async () => {
  for (const [timeZone, spellings] of [
    ['America/New_York', ['(202) 555-0143', '+1 202 555 0143', '2025550143', '+12025550143', '202.555.0143']],
    ['Europe/London', ['020 7946 0958', '+44 20 7946 0958', '02079460958']],
  ]) {
    const owner = await server.newOwner({ timeZone });
    for (const phone of [...spellings, '555 867 5309'])
      await owner.post('/customers', { name: 'Someone', phone });
    for (const q of spellings) assert.equal((await search(owner, q)).length, spellings.length, q);
  }
});

test('an edit changes only what it names, a blank clears a field, and search follows', async () => {
  const owner = await server.newOwner();
  const { id } = await owner.post('/customers', {
    name: 'Helen Marsh',
    email: 'hm@example.com',
    phone: '361 555 0117',
    notes: 'Cat',
  });
  const { name, email, phone, notes } = await owner.patch(`/customers/${id}`, {
    name: ' Helen Reed ',
    email: '',
  });
  assert.deepEqual([name, email, phone, notes], ['Helen Reed', null, '361 555 0117', 'Cat']);
  assert.deepEqual([await search(owner, 'marsh'), await search(owner, 'reed')], [[], ['Helen Reed']]);
});

test('each bad field of a customer gets its own message', async () => {
  const owner = await server.newOwner();
  const refused = await owner.send('POST', '/customers', {
    name: ' ',
    email: 'helen@',
    phone: 'ask',
    notes: 'n'.repeat(5_001),
  });
  assertRefused(refused, 400, 'invalid');
  assert.deepEqual(Object.keys(refused.body.fields).sort(), ['email', 'name', 'notes', 'phone']);
});

test('staff cannot learn a customer’s email by searching for it', async () => {
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  const customer = await owner.post('/customers', { name: 'Helen Marsh', email: 'private@example.com' });
  await addJob(owner, { customerId: customer.id, assigneeIds: [ana.member.id] });
  const { body } = await ana.send('GET', '/customers?q=private');
  assert.deepEqual(body.items ?? [], []);
});

test('a customer cannot be deleted while an invoice is draft, sent or overdue', async () => {
  server.setTime('2027-01-14T15:00Z');
  const owner = await server.newOwner();
  const { id } = await owner.post('/customers', { name: 'Helen Marsh' });
  const refusesDelete = async () =>
    assertRefused(await owner.send('DELETE', `/customers/${id}`), 409, 'unpaid_invoices');
  const addInvoice = () =>
    owner.post('/invoices', {
      customerId: id,
      dueDate: '2027-01-20',
      lines: [{ description: 'Clean', qty: 1, unitPriceMinor: 8000 }],
    });

  await owner.post(`/invoices/${(await addInvoice()).id}/void`);
  const invoice = await addInvoice();
  await refusesDelete();
  await owner.post(`/invoices/${invoice.id}/payment-link`);
  await refusesDelete();
  assert.equal((await owner.patch(`/invoices/${invoice.id}`, { dueDate: '2027-01-01' })).status, 'overdue');
  await refusesDelete();
  await owner.post(`/invoices/${invoice.id}/payments`, {});
  assert.equal((await owner.send('DELETE', `/customers/${id}`)).status, 204);
});

test('deleting a customer keeps their jobs', async () => {
  const owner = await server.newOwner();
  const job = await addJob(owner);
  await owner.delete(`/customers/${job.customerId}`);
  assertRefused(await owner.send('GET', `/customers/${job.customerId}`), 404);
  assert.deepEqual(await search(owner, 'helen'), []);
  assert.equal((await owner.patch(`/jobs/${job.id}`, { notes: 'Still on' })).customerId, job.customerId);
});
