import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';
import { Unreachable } from '@/services/api/api';
import { afterChoosing, clashesOf, withoutRefusedFile } from '@/stores/revisions';
import { invoiceEndpoints } from '@contracts/invoices';
import { refusal } from '@contracts/refusal';
import { eventually } from '../support/callers';
import { drained, firstRefused, PHOTO, scene } from './scene';

const bill = { lines: [{ description: 'Clean', qty: 1, unitPriceMinor: 8000 }], dueDate: '2099-01-01' };
const now = () => new Date().toISOString();

test('a customer, their job, its photo and its invoice survive a restart offline and arrive in order', async (t) => {
  const { owner, visit, deviceOf } = await scene(t);
  const { device, app } = await deviceOf(owner, { offline: true });
  const customer = await app.workspace.change('createCustomer', { id: newId(), name: 'Ben Ortiz' });
  const job = await app.workspace.change('createJob', { ...visit, id: newId(), customerId: customer.id });
  const keys = [device.pick(PHOTO)];
  await app.workspace.change('addJobPhotos', { id: job.id, keys });
  const invoice = { ...bill, id: newId(), customerId: customer.id, jobId: job.id };
  await app.workspace.change('createInvoice', invoice);

  device.kill();
  const again = await device.launch();
  assert.equal(again.shown('jobs').length, 2);
  assert.equal(again.shown('invoices')[0].number, null);
  device.setConnected(true);
  await drained(again);
  assert.deepEqual((await owner.read('jobs', job.id)).attachmentKeys, keys);
  assert.equal(again.shown('invoices')[0].number, 'INV-0001');
  assert.equal(device.files.size, 0);
});

for (const status of [429, 503]) {
  test(`a ${status} is retried without anyone asking`, async (t) => {
    const { api, owner, deviceOf } = await scene(t);
    const { app } = await deviceOf(owner);
    api.switches.status = status;
    await app.workspace.change('createCustomer', { id: newId(), name: 'Ben Ortiz' });
    assert.equal(await app.workspace.sync(), false);
    assert.equal(app.queue()[0].refused, undefined);
    assert.equal(app.connection.getState().ailing, true);
    api.switches.status = undefined;
    await drained(app);
    assert.equal((await owner.list('customers')).length, 2);
  });
}

test('an upload that never ends holds up neither the clock nor the job', async (t) => {
  const { owner, cleaner, job, deviceOf } = await scene(t);
  const through = ({ route }, send) => (route === 'POST /media' ? new Promise(() => {}) : send());
  const { device, app } = await deviceOf(cleaner, { through });
  await app.workspace.change('addJobPhotos', { id: job.id, keys: [device.pick(PHOTO)] });
  await app.workspace.change('updateJob', { id: job.id, status: 'in_progress' });
  await app.workspace.change('clockIn', { id: newId(), jobId: job.id, at: now() });
  await app.workspace.sync();
  assert.equal((await owner.list('timeEntries')).length, 1);
  assert.equal((await owner.read('jobs', job.id)).status, 'in_progress');
});

test('a change that cannot get through holds up no clock action, and does not set off a storm', async (t) => {
  const { owner, cleaner, job, deviceOf } = await scene(t);
  let tries = 0;
  const through = ({ route }, send) =>
    route === 'PATCH /jobs/:id' && ++tries ? Promise.reject(new Unreachable()) : send();
  const { app } = await deviceOf(cleaner, { through });
  await app.workspace.change('updateJob', { id: job.id, status: 'in_progress' });
  await app.workspace.change('clockIn', { id: newId(), jobId: job.id, at: now() });
  await eventually(() => app.queue().length === 1);
  assert.equal((await owner.list('timeEntries')).length, 1);
  assert.equal(app.connection.getState().online, true);
  assert.ok(tries < 6);
});

test('a change that the server chokes on holds up only what depends on it', async (t) => {
  const { owner, customer, visit, deviceOf } = await scene(t);
  const through = ({ args }, send) =>
    args.name === 'Poison' ? Promise.reject(refusal('server_error', 'Oops.')) : send();
  const { app } = await deviceOf(owner, { through });
  const { id } = await app.workspace.change('createCustomer', { id: newId(), name: 'Poison' });
  await app.workspace.change('createJob', { ...visit, id: newId(), customerId: id });
  await app.workspace.change('updateCustomer', { id: customer.id, notes: 'Has a cat' });
  await app.workspace.sync();
  assert.equal((await owner.read('customers', customer.id)).notes, 'Has a cat');
  assert.ok(!app.queue().some(({ refused }) => refused));
});

async function jobForDeletedCustomer(t) {
  const { owner, customer, visit, deviceOf } = await scene(t);
  const { device, app } = await deviceOf(owner, { offline: true });
  const job = await app.workspace.change('createJob', { ...visit, id: newId() });
  await app.workspace.change('addJobPhotos', { id: job.id, keys: [device.pick(PHOTO)] });
  await app.workspace.change('clockIn', { id: newId(), jobId: job.id, at: now() });
  const other = await app.workspace.change('createCustomer', { id: newId(), name: 'Ben Ortiz' });
  await owner.change('deleteCustomer', customer);
  device.setConnected(true);
  await eventually(() => app.queue().length === 2);
  return { owner, device, app, job, other, refused: await firstRefused(app) };
}

test('a refused job stays in sight, and once it is fixed what waited for it follows', async (t) => {
  const { owner, app, job, other, refused } = await jobForDeletedCustomer(t);
  assert.ok(app.shown('jobs').some(({ id }) => id === job.id));
  assert.equal(app.workspace.shown.getState().unsent.get(job.id), refused.id);

  await app.workspace.revise(refused, { ...refused.input, id: newId(), customerId: other.id });
  await drained(app);
  const saved = await owner.read('jobs', job.id);
  assert.deepEqual([saved.customerId, saved.attachmentKeys.length], [other.id, 1]);
});

test('a refused job can be fixed offline, with a customer who is added for it', async (t) => {
  const { owner, device, app, job, refused } = await jobForDeletedCustomer(t);
  device.setConnected(false);
  const { id } = await app.workspace.change('createCustomer', { id: newId(), name: 'Helen Marsh' });
  await app.workspace.revise(refused, { ...refused.input, customerId: id });
  device.kill();
  const again = await device.launch();
  device.setConnected(true);
  await drained(again);
  const saved = await owner.read('jobs', job.id);
  assert.deepEqual([saved.customerId, saved.attachmentKeys.length], [id, 1]);
});

test('discarding a refused job takes its photos along, and never the hours', async (t) => {
  const { owner, device, app, refused } = await jobForDeletedCustomer(t);
  await app.workspace.discard(refused);
  assert.deepEqual([app.queue().length, device.files.size, app.shown('jobs').length], [0, 0, 1]);
  assert.ok((await owner.list('timeEntries'))[0].flags.includes('job_missing'));
});

test('a refused clock action cannot be discarded, and is offered again with what follows it', async (t) => {
  const { owner, cleaner, deviceOf } = await scene(t);
  let refusing = true;
  const through = ({ route }, send) =>
    refusing && route.endsWith('clock-in') ? Promise.reject(refusal('invalid', 'No.')) : send();
  const { app } = await deviceOf(cleaner, { through });
  const { id } = await app.workspace.change('clockIn', { id: newId(), at: now() });
  const { clockOut } = await app.workspace.change('clockOut', { id, at: now() });
  await assert.rejects(app.workspace.discard(await firstRefused(app)), /cannot be discarded/);
  refusing = false;
  await app.workspace.sync();
  assert.equal((await owner.read('timeEntries', id)).clockOut, clockOut);
});

test('one file that the server refuses can be left out, and the others arrive', async (t) => {
  const { owner, cleaner, job, deviceOf } = await scene(t);
  const { device, app } = await deviceOf(cleaner);
  const keys = [device.pick(PHOTO), device.pick('not a photo'), device.pick(PHOTO)];
  await app.workspace.change('addJobPhotos', { id: job.id, keys });
  const refused = await firstRefused(app);
  await app.workspace.revise(refused, withoutRefusedFile(refused));
  await drained(app);
  assert.deepEqual((await owner.read('jobs', job.id)).attachmentKeys, [keys[0], keys[2]]);
});

test("in a conflict a job's start and end are one choice, and the rest of the edit is kept", async (t) => {
  const { owner, job, deviceOf } = await scene(t);
  const { device, app } = await deviceOf(owner, { offline: true });
  const { id, start, end, notes } = job;
  const later = (hours) => new Date(Date.parse(end) + hours * 3_600_000).toISOString();
  await app.workspace.change('updateJob', {
    id,
    start: end,
    end: later(1),
    notes: 'Ring',
    was: { start, end, notes },
  });
  await owner.change('updateJob', { id, end: later(2) });
  device.setConnected(true);

  const refused = await firstRefused(app);
  assert.deepEqual(clashesOf(refused), [['start', 'end']]);
  await app.workspace.revise(refused, afterChoosing(refused, ['start', 'end']));
  await drained(app);
  const saved = await owner.read('jobs', id);
  assert.deepEqual([saved.start, saved.end, saved.notes], [start, later(2), 'Ring']);
});

test('an invoice is not sent while an edit of it stands refused', async (t) => {
  const { owner, customer, deviceOf } = await scene(t);
  const { id } = await owner.change('createInvoice', { ...bill, customerId: customer.id });
  const { device, app } = await deviceOf(owner, { offline: true });
  await app.workspace.change('updateInvoice', { id, notes: 'Mine', was: { notes: '' } });
  await owner.change('updateInvoice', { id, notes: 'Theirs' });
  device.setConnected(true);
  await assert.rejects(app.workspace.ask(invoiceEndpoints.send, { id }), /has not been sent/);
  assert.equal((await owner.read('invoices', id)).status, 'draft');
});

test('a photo taken while its job left the device still reaches the admin', async (t) => {
  const { owner, cleaner, job, deviceOf } = await scene(t);
  const { device, app } = await deviceOf(cleaner);
  await owner.change('deleteJob', job);
  await eventually(() => app.shown('jobs').length === 0);
  await assert.rejects(
    app.workspace.change('addJobPhotos', { id: job.id, keys: [device.pick(PHOTO)] }),
    /Documents/,
  );
  await drained(app);
  assert.equal((await owner.list('documents')).length, 1);
});
