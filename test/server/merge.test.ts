import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';
import { httpApi } from '@/services/api/httpApi';
import { KINDS } from '@contracts/kinds';
import { addJob, assertRefused } from '../support/callers';
import { samplePdf, upload } from '../support/files';
import { importFile } from '../support/imports';
import { sentInvoice } from '../support/invoices';
import { serverForTests } from '../support/server';
import { drained, scene } from '../sync/scene';

const server = serverForTests();

const merge = (owner, kept, other) => owner.post(`/customers/${kept.id}/merge`, { otherId: other.id });

test('after a merge no record names the old customer, and a sent invoice keeps its name', async () => {
  const owner = await server.newOwner();
  const cleaner = await server.newMember(owner);
  const kept = await owner.post('/customers', {
    name: 'Helen Marsh',
    phone: '202 555 0143',
    notes: 'Pays late',
  });
  const other = await owner.post('/customers', {
    name: 'Nell Marsh',
    phone: '202 555 0199',
    email: 'nell@example.com',
    address: '16 Driftwood Ave',
  });
  const customerId = other.id;
  await owner.patch(`/customers/${customerId}`, { mutedMessages: ['visitReminder'] });
  await owner.patch(`/places/${customerId}`, { crewNotes: 'Code 4471' });
  const job = await addJob(owner, { customerId, assigneeIds: [cleaner.member.id] });
  const request = await owner.post('/requests', { name: 'Nell', email: 'nell@example.com' });
  await owner.post(`/requests/${request.id}/accept`, { start: job.start, end: job.end });
  const repeat = { every: 1, unit: 'month' };
  const times = { firstDate: job.start.slice(0, 10), startTime: '09:00', durationMinutes: 60 };
  await owner.post('/series', { customerId, title: 'Windows', repeat, ...times });
  await owner.post('/documents', {
    title: 'Agreement',
    fileKey: await upload(owner, samplePdf()),
    customerId,
  });
  const invoice = await sentInvoice(owner, { customerId });
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 100 });
  await owner.post(`/customers/${customerId}/statement/email`);

  const { name, phone, email, address, notes, mutedMessages } = await merge(owner, kept, other);
  assert.deepEqual(
    [name, phone, email, address, notes, mutedMessages],
    [
      'Helen Marsh',
      kept.phone,
      other.email,
      other.address,
      'Pays late\nAlso: Nell Marsh, 202 555 0199',
      ['visitReminder'],
    ],
  );
  for (const { path } of Object.values(KINDS)) {
    const records = JSON.stringify(await owner.get(path), (name, value) =>
      name === 'mergedIds' ? [] : value,
    );
    assert.ok(!records.includes(customerId), path);
  }
  assertRefused(await owner.send('GET', `/customers/${customerId}`), 404);
  assert.equal((await owner.get(`/places/${kept.id}`)).crewNotes, 'Code 4471');
  assert.match(JSON.stringify((await owner.get(`/invoices/${invoice.id}`)).parties), /Nell Marsh/);
  assert.deepEqual(
    (await cleaner.get('/customers')).items.map((one) => one.name),
    ['Helen Marsh'],
  );
  assert.equal((await importFile(owner, 'customers', 'Name,Phone\nNell Marsh,2025550199')).matched, 1);
});

test('queued changes that name the old customer follow, through two merges', async (t) => {
  const { owner, deviceOf } = await scene(t, { api: httpApi(server.url), lastCodeFor: server.lastCodeFor });
  const office = await server.signIn(owner.email);
  const [first, second, third, stranger] = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) => office.post('/customers', { name })),
  );
  const { id: movedId, start, end } = await addJob(office, { customerId: first.id });
  const { device, app } = await deviceOf(owner, { offline: true });
  const { change } = app.workspace;
  const job = await change('createJob', { id: newId(), customerId: first.id, title: 'Oven', start, end });
  await change('updateCustomer', { id: first.id, email: 'a@example.com', was: { email: null } });
  await change('updateJob', { id: movedId, customerId: stranger.id, was: { customerId: first.id } });

  await merge(office, second, first);
  await merge(office, third, second);
  device.setConnected(true);
  await drained(app);
  assert.equal((await office.get(`/jobs/${job.id}`)).customerId, third.id);
  assert.equal((await office.get(`/jobs/${movedId}`)).customerId, stranger.id);
  assert.equal((await office.get(`/customers/${third.id}`)).email, 'a@example.com');
});

test('queued edits of an address that a merge folded away reach the kept one, and spare its own notes', async (t) => {
  const { owner, deviceOf } = await scene(t, { api: httpApi(server.url), lastCodeFor: server.lastCodeFor });
  const office = await server.signIn(owner.email);
  const kept = await office.post('/customers', { name: 'A', address: '4 Gull Rd' });
  const { id } = await office.post('/customers', { name: 'B', address: '4 gull rd.' });
  await office.patch(`/places/${kept.id}`, { crewNotes: 'Mind the cat' });
  await office.patch(`/places/${id}`, { crewNotes: 'Code 4471' });
  const { device, app } = await deviceOf(owner, { offline: true });
  const { change } = app.workspace;
  await change('updatePlace', { id, crewNotes: 'Code $& 9000', was: { crewNotes: 'Code 4471' } });
  await change('updatePlace', { id, address: '4 Gull Road', was: { address: '4 gull rd.' } });

  await merge(office, kept, { id });
  device.setConnected(true);
  await drained(app);
  const { address, crewNotes } = await office.get(`/places/${kept.id}`);
  assert.deepEqual([address, crewNotes], ['4 Gull Road', 'Mind the cat\n\nCode $& 9000']);

  const stale = { crewNotes: 'Code 1234', was: { crewNotes: 'Code 4471' } };
  assertRefused(await office.send('PATCH', `/places/${id}`, stale), 409, 'conflict');
  assertRefused(await office.send('DELETE', `/places/${id}`), 404);
});

test('deleting the old customer does not delete the kept one', async () => {
  const owner = await server.newOwner();
  const [kept, other] = await Promise.all(['A', 'B'].map((name) => owner.post('/customers', { name })));
  await merge(owner, kept, other);
  assertRefused(await owner.send('DELETE', `/customers/${other.id}`), 404);
  await owner.get(`/customers/${kept.id}`);
});

test("a customer cannot be merged with themselves, or with another business's", async () => {
  const [owner, outsider] = await Promise.all([server.newOwner(), server.newOwner()]);
  const [own, foreign] = await Promise.all(
    [owner, outsider].map((one) => one.post('/customers', { name: 'A' })),
  );
  assertRefused(await owner.send('POST', `/customers/${own.id}/merge`, { otherId: own.id }), 400);
  assertRefused(await owner.send('POST', `/customers/${own.id}/merge`, { otherId: foreign.id }), 404);
});
