import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { addMs, DAY_MS } from '@/domain/calendar/days';
import { fakeApi } from '../fakeApi';
import { eventually } from '../support/callers';
import { cachedKeys, drained, fakeBackend, scene } from './scene';

const addCustomer = (app, name) => app.workspace.change('createCustomer', { id: newId(), name });
const names = (customers) => customers.map(({ name }) => name).sort();

async function restartedOffline(device) {
  await settle();
  device.kill();
  device.setConnected(false);
  return device.launch();
}

test('full storage gives up the cache for a change', async (t) => {
  const { owner, deviceOf } = await scene(t);
  const { device, app } = await deviceOf(owner, { offline: true });
  device.room = [...device.stored.values()].join('').length;
  await addCustomer(app, 'Ben Ortiz');

  const again = await restartedOffline(device);
  assert.deepEqual(names(again.shown('customers')), ['Ben Ortiz']);
  device.setConnected(true);
  await drained(again);
  assert.deepEqual(names(again.shown('customers')), ['Ben Ortiz', 'Helen Marsh']);
});

test('a change that cannot be saved at all is refused, and is neither shown nor sent', async (t) => {
  const { owner, deviceOf } = await scene(t);
  const { device, app } = await deviceOf(owner);
  device.room = 0;
  await assert.rejects(addCustomer(app, 'Ben Ortiz'), /could not be saved on your device/);
  await app.workspace.sync();
  assert.deepEqual(names(app.shown('customers')), ['Helen Marsh']);
});

test('any part of the cache can be missing or damaged, and the device still ends up whole', async (t) => {
  const { owner, deviceOf } = await scene(t);
  const { device } = await deviceOf(owner);
  for (const part of cachedKeys(device).keys()) {
    for (const damage of [undefined, '{"format":1,"val', '{"format":1,"value":7}']) {
      await settle();
      device.kill();
      device.stored[damage ? 'set' : 'delete'](cachedKeys(device).sort()[part], damage);
      const app = await device.launch();
      await app.workspace.sync();
      assert.deepEqual(
        ['members', 'customers', 'jobs'].map((kind) => app.shown(kind).length),
        [2, 1, 1],
      );
    }
  }
});

test('a device killed at any write of a sync starts offline with its records', async (t) => {
  const { owner, customer, deviceOf } = await scene(t);
  for (let writes = 0; writes < 3; writes++) {
    const { device, app } = await deviceOf(owner);
    device.writesLeft = writes;
    await owner.change('updateCustomer', { id: customer.id, notes: `Visit ${writes}` });
    await app.killed;
    const again = await restartedOffline(device);
    assert.equal(again.shown('customers').length, 1);
    device.setConnected(true);
    await eventually(() => again.shown('customers')[0].notes === `Visit ${writes}`);
    device.kill();
  }
});

test('one damaged change is reported, and costs no other', async (t) => {
  const { owner, deviceOf } = await scene(t);
  const { device, app } = await deviceOf(owner, { offline: true });
  await addCustomer(app, 'Ben Ortiz');
  await addCustomer(app, 'Cy Young');
  device.stored.set(
    [...device.stored.keys()].find((key) => key.endsWith(app.queue()[0].id)),
    '{"form',
  );

  const again = await restartedOffline(device);
  device.setConnected(true);
  await drained(again);
  assert.equal(again.workspace.outbox.getState().unreadable.length, 1);
  assert.deepEqual(names(await owner.list('customers')), ['Cy Young', 'Helen Marsh']);
});

test('no stored value reaches the 2 MB that Android can read', async (t) => {
  const { owner, deviceOf } = await scene(t);
  const notes = '語'.repeat(5_000);
  await Promise.all(
    Array.from({ length: 150 }, () => owner.change('createCustomer', { name: 'Sato', notes })),
  );
  const { device } = await deviceOf(owner);
  assert.ok([...device.stored.values()].every((value) => Buffer.byteLength(value) < 2e6));
  assert.equal((await restartedOffline(device)).shown('customers').length, 151);
});

test('as weeks pass, a device takes the coming jobs by itself and lets go of old ones', async (t) => {
  let passedMs = 0;
  const api = fakeApi({ clock: () => new Date(Date.now() + passedMs).toISOString() });
  const { owner, job, visit, deviceOf } = await scene(t, fakeBackend(api));
  await owner.change('updateJob', { id: job.id, status: 'cancelled' });
  const inDays = (days) => ({
    ...visit,
    title: `Day ${days}`,
    start: addMs(visit.start, days * DAY_MS),
    end: addMs(visit.end, days * DAY_MS),
  });
  await owner.change('createJob', inDays(60));
  const { device, app } = await deviceOf(owner);
  assert.equal(app.shown('jobs').length, 1);

  device.clockErrorMs = passedMs = 40 * DAY_MS;
  await owner.change('createJob', inDays(41));
  await eventually(() => app.shown('jobs').length === 3);
  const again = await restartedOffline(device);
  assert.deepEqual(
    again
      .shown('jobs')
      .map(({ title }) => title)
      .sort(),
    ['Day 41', 'Day 60'],
  );
});
