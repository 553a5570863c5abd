import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';

const server = serverForTests();

test('a write repeated with its key, at once or later, happens once and is answered the same', async () => {
  const owner = await server.newOwner();
  const create = () => owner.send('POST', '/customers', { name: 'Helen' }, { 'Idempotency-Key': 'one' });
  const answers = await Promise.all(Array.from({ length: 8 }, create));
  await owner.patch(`/customers/${answers[0].body.id}`, { name: 'Helen Marsh' });
  for (const { status, body } of [...answers, await create()])
    assert.deepEqual([status, body], [201, answers[0].body]);
  assert.deepEqual(
    (await owner.get('/customers')).items.map(({ name }) => name),
    ['Helen Marsh'],
  );
});

test('a key cannot be used for another body, but a refused write does not spend it', async () => {
  const owner = await server.newOwner();
  const job = await addJob(owner);
  const patch = (body) => owner.send('PATCH', `/jobs/${job.id}`, body, { 'Idempotency-Key': 'two' });
  assertRefused(await patch({ status: 'completed' }), 409, 'wrong_status');
  assert.equal((await patch({ title: 'Windows' })).status, 200);
  assertRefused(await patch({ title: 'Doors' }), 409, 'key_reused');
});

test('a repeated delete answers 204 again, also with a JSON content type and no body', async () => {
  const owner = await server.newOwner();
  const { id } = await addJob(owner);
  const headers = { 'Idempotency-Key': 'three', 'Content-Type': 'application/json' };
  for (let count = 0; count < 2; count++)
    assert.equal((await owner.send('DELETE', `/jobs/${id}`, undefined, headers)).status, 204);
  assertRefused(await owner.send('DELETE', `/jobs/${id}`), 404);
});

test('a create may bring its own id, and cannot overwrite a record with it', async () => {
  const owner = await server.newOwner();
  const id = randomUUID();
  assert.equal((await owner.post('/customers', { id, name: 'Helen' })).id, id);
  assertRefused(await owner.send('POST', '/customers', { id, name: 'Omar' }), 409, 'already_exists');
});

test('changes to different fields merge, and a third value in the same field is a conflict', async () => {
  const owner = await server.newOwner();
  const path = `/customers/${(await owner.post('/customers', { name: 'Helen', notes: 'Cat' })).id}`;
  await owner.patch(path, { name: 'Helen Marsh', was: { name: 'Helen' } });
  await owner.patch(path, { name: 'Helen Marsh', notes: 'Dog', was: { name: 'Helen', notes: 'Cat' } });

  const answer = await owner.send('PATCH', path, {
    name: 'H. Marsh',
    notes: 'Fish',
    was: { name: 'Helen', notes: 'Dog' },
  });
  assertRefused(answer, 409, 'conflict');
  assert.deepEqual(Object.keys(answer.body.fields), ['name']);
  assert.deepEqual(answer.body.current, await owner.get(path));
  assert.equal(answer.body.current.notes, 'Dog');
});

test("a job's start and end count as one field", async () => {
  const owner = await server.newOwner();
  const was = { start: '2027-03-01T09:00:00Z', end: '2027-03-01T12:00:00Z' };
  const { id } = await addJob(owner, was);
  await owner.patch(`/jobs/${id}`, { start: '2027-03-01T10:00:00Z', was });
  assertRefused(
    await owner.send('PATCH', `/jobs/${id}`, { end: '2027-03-01T11:00:00Z', was }),
    409,
    'conflict',
  );
});

test("another business's id is a 404 in a path and in a body", async () => {
  const [owner, other] = [await server.newOwner(), await server.newOwner()];
  const [mine, theirs] = [await addJob(owner), await addJob(other)];
  assertRefused(await owner.send('GET', `/jobs/${theirs.id}`), 404);
  for (const body of [
    { customerId: theirs.customerId },
    { assigneeIds: [other.member.id] },
    { attachmentKeys: [randomUUID()] },
  ]) {
    assertRefused(await owner.send('PATCH', `/jobs/${mine.id}`, body), 404);
  }
});

test('a malformed query or address is a 4xx with a message, never a 500', async () => {
  const owner = await server.newOwner();
  const cases = [
    [400, 'GET', '/jobs?from=2027-02-30'],
    [400, 'GET', '/jobs?limit=1001'],
    [400, 'GET', '/jobs?after=nonsense'],
    [
      400,
      'GET',
      `/jobs?after=${Buffer.from(JSON.stringify(['no date', randomUUID()])).toString('base64url')}`,
    ],
    [400, 'GET', '/sync?cursor=nonsense'],
    [400, 'GET', '/jobs/%E0%A4%A'],
    [404, 'GET', '/jobs/not-an-id'],
    [404, 'GET', '/nowhere'],
  ];
  for (const [status, ...request] of cases) assertRefused(await owner.send(...request), status);
});

test('each write leaves one line in the activity log, with who changed which records', async () => {
  const owner = await server.newOwner();
  const { id } = await owner.post('/customers', { name: 'Helen' });
  const { updatedAt } = await owner.patch(`/customers/${id}`, { name: 'Helen Marsh' });
  assert.deepEqual(
    await server.query('select member_id, changes from activity where business_id = $1 and at = $2', [
      owner.business.id,
      updatedAt,
    ]),
    [
      {
        member_id: owner.member.id,
        changes: [{ type: 'update', kind: 'customers', id }],
      },
    ],
  );
});
