import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@/domain/calendar/days';
import { eventually } from '../support/callers';
import { scene } from './scene';

test('offline, a door code leaves storage after its visit, and comes back if the clock was wrong', async (t) => {
  const { owner, cleaner, job, deviceOf } = await scene(t);
  await owner.change('createPlace', {
    customerId: job.customerId,
    address: '1 Bay Rd',
    crewNotes: 'Gate 4471',
  });
  await owner.change('updateJob', { id: job.id, address: '1 Bay Rd' });
  const [{ device }, office] = [await deviceOf(cleaner, { offline: true }), await deviceOf(owner)];
  const holdsCode = ({ stored }) => [...stored.values()].join().includes('Gate 4471');
  assert.ok(holdsCode(device));

  for (const each of [device, office.device]) {
    each.kill();
    Object.assign(each, { connected: false, clockErrorMs: 3 * DAY_MS });
    await each.launch();
  }
  await eventually(() => !holdsCode(device), 'the code to go');

  device.clockErrorMs = 0;
  device.setConnected(true);
  await eventually(() => holdsCode(device), 'the code to come back');
  assert.ok(holdsCode(office.device));
});
