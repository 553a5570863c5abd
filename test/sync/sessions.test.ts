import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';
import { unsentShifts } from '@/stores/unsentShifts';
import { accountEndpoints } from '@contracts/accounts';
import { eventually } from '../support/callers';
import { cachedKeys, drained, PHOTO, scene } from './scene';

async function workOffline(app, job) {
  const { id } = await app.workspace.change('clockIn', { id: newId(), jobId: job.id, at: job.start });
  await app.workspace.change('clockOut', { id, at: job.end });
}

test('an ended session clears the cache and keeps the queue, which nobody else sees or sends', async (t) => {
  const { owner, cleaner, job, deviceOf, signIn } = await scene(t);
  const { device, app } = await deviceOf(cleaner, { offline: true });
  await workOffline(app, job);
  await cleaner.call(accountEndpoints.signOut);
  device.setConnected(true);
  await eventually(() => app.status() === 'signedOut' && cachedKeys(device).length === 0);

  await signIn(app, owner);
  await app.workspace.sync();
  assert.deepEqual([app.queue(), await app.leftBehind(), await owner.list('timeEntries')], [[], [], []]);
  await app.signOut();
  assert.deepEqual(cachedKeys(device), []);

  await signIn(app, cleaner);
  await drained(app);
  assert.equal((await owner.list('timeEntries'))[0].minutes, 120);
});

test('someone removed from the team can still read their unsent hours', async (t) => {
  const { owner, cleaner, job, deviceOf, signIn } = await scene(t);
  const { device, app } = await deviceOf(cleaner, { offline: true });
  await workOffline(app, job);
  await owner.change('removeMember', cleaner.member);
  device.setConnected(true);
  await eventually(() => app.status() === 'signedOut');

  await signIn(app, cleaner);
  const [{ changes }] = await app.leftBehind();
  assert.deepEqual(unsentShifts(changes), [
    { clockIn: job.start, clockOut: job.end, minutes: 120, subject: 'Helen Marsh' },
  ]);
});

test('a change of role starts the records over, and outlasts the loss of the cache', async (t) => {
  const { owner, cleaner, deviceOf } = await scene(t);
  const { device, app } = await deviceOf(cleaner);
  await owner.change('updateMember', { id: cleaner.member.id, role: 'admin' });
  await eventually(() => app.shown('jobs')[0]?.priceMinor === 8000);

  device.kill();
  device.setConnected(false);
  for (const key of cachedKeys(device)) device.stored.delete(key);
  assert.equal((await device.launch()).shown('members')[0].role, 'admin');
});

test('two tabs upload and send each thing once, and one takes over when the other closes', async (t) => {
  const { api, owner, cleaner, job, deviceOf } = await scene(t);
  const writes = [];
  const through = ({ route }, send) => (route.startsWith('GET') || writes.push(route), send());
  const { device, app: first } = await deviceOf(cleaner, { offline: true, through });
  const [second, third] = [await device.launch(), await device.launch()];
  await workOffline(first, job);
  await third.workspace.change('addJobPhotos', { id: job.id, keys: [device.pick(PHOTO)] });
  third.kill();

  api.switches.latencyMs = 10;
  device.setConnected(true);
  await eventually(async () => (await owner.read('jobs', job.id)).attachmentKeys.length === 1);
  await Promise.all([first, second].map(drained));
  assert.equal(writes.length, 4);
  assert.equal(second.shown('timeEntries')[0].minutes, 120);
});
