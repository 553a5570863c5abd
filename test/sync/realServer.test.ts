import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { OPERATIONS } from '@/domain/operations';
import { Unreachable } from '@/services/api/api';
import { httpApi } from '@/services/api/httpApi';
import { eventually } from '../support/callers';
import { samplePhoto } from '../support/files';
import { serverForTests, startServer } from '../support/server';
import { scene } from './scene';

const server = serverForTests();
const realScene = (t) => scene(t, { api: httpApi(server.url), lastCodeFor: server.lastCodeFor });

for (const [fate, operation, fields] of [
  ['cancelled', 'updateJob', { status: 'cancelled' }],
  ['reassigned', 'updateJob', { assigneeIds: [] }],
  ['deleted', 'deleteJob', {}],
]) {
  test(`hours and photos reach the admin though the job was ${fate} meanwhile`, async (t) => {
    const { owner, cleaner, job, deviceOf } = await realScene(t);
    const { device, app } = await deviceOf(cleaner, { offline: true });
    const { change } = app.workspace;
    const key = device.pick(await samplePhoto());
    await change('updateJob', { id: job.id, status: 'in_progress', was: { status: 'scheduled' } });
    const entry = await change('clockIn', { id: newId(), jobId: job.id, at: job.start });
    await change('addJobPhotos', { id: job.id, keys: [key] });
    await change('updateJob', { id: job.id, status: 'completed', was: { status: 'in_progress' } });
    await change('clockOut', { id: entry.id, at: job.end });
    await owner.change(operation, { id: job.id, ...fields });

    device.setConnected(true);
    await eventually(() => app.queue().length === 2);
    assert.deepEqual(
      app.queue().map(({ input, refused }) => [input.status, Boolean(refused)]),
      [
        ['in_progress', true],
        ['completed', false],
      ],
    );
    assert.equal((await owner.read('timeEntries', entry.id)).minutes, 120);
    assert.ok(JSON.stringify([await owner.list('jobs'), await owner.list('documents')]).includes(key));

    await app.workspace.discard(app.queue()[0]);
    assert.deepEqual(app.queue(), []);
  });
}

test('a change through one server shows on a device that waits on another', async (t) => {
  const { owner, cleaner, job, deviceOf } = await realScene(t);
  const other = await startServer({
    ...server.surroundings,
    environment: { ...server.surroundings.environment, PORT: '0' },
  });
  const routes = [];
  const through = ({ route }, send) => (routes.push(route), send());
  const { app } = await deviceOf(cleaner, { api: httpApi(other.url), through });
  t.after(other.stop);
  await eventually(() => routes.includes('GET /sync/wait'));
  await owner.list('jobs');

  routes.length = 0;
  await owner.change('updateJob', { id: job.id, title: 'Deep clean' });
  await eventually(() => app.shown('jobs')[0].title === 'Deep clean');
  assert.deepEqual(routes, ['GET /sync', 'GET /sync/wait']);
});

test('a Wi-Fi login page, a proxy’s error and a time-out all count as no answer', async (t) => {
  let answer;
  const inBetween = createServer(
    (_request, response) => answer && response.writeHead(answer[0]).end(answer[1]),
  );
  await once(inBetween.listen(0, '127.0.0.1'), 'listening');
  t.after(() => inBetween.close());
  const api = httpApi(`http://127.0.0.1:${inBetween.address().port}`);
  const { createCustomer, deleteJob } = OPERATIONS;

  await assert.rejects(api.call(createCustomer.endpoint, {}, { timeoutMs: 20 }), Unreachable);
  for (answer of [
    [200, '<h1>Log in</h1>'],
    [200, '{"captive":true}'],
    [200, 'null'],
    [403, 'Forbidden'],
    [502, ''],
  ]) {
    await assert.rejects(api.call(createCustomer.endpoint, {}), Unreachable);
    await assert.rejects(api.call(deleteJob.endpoint, { id: newId() }), Unreachable);
    await assert.rejects(api.upload(newId(), new Blob(['x']), {}), Unreachable);
  }
});
