import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';
import { at, newCrew } from '../support/time';

const server = serverForTests();

test('9:00 to 11:30 at 20.00 an hour is 150 minutes and 50.00', async () => {
  const { owner, ana, clockIn, clockOut } = await newCrew(server);
  const job = await addJob(owner, { assigneeIds: [ana.member.id] });
  const begun = await clockIn(at('09:00:59'), { jobId: job.id });
  assert.deepEqual([begun.status, begun.body.clockOut, begun.body.jobId], [201, null, job.id]);
  const { status, body } = await clockOut(begun.body.id, at('11:30:01'));
  assert.deepEqual([status, body.minutes, body.wageMinor, body.flags], [200, 150, 5000, []]);
});

test("without a device time, the server's is taken", async () => {
  const { owner } = await newCrew(server);
  const { id } = await owner.post('/time-entries/clock-in');
  server.setTime(at('12:45', 14));
  assert.equal((await owner.post(`/time-entries/${id}/clock-out`)).minutes, 45);
});

test('of five clock-ins at once one runs, and the others are refused and kept', async () => {
  const { clockIn, waiting } = await newCrew(server);
  const answers = await Promise.all([1, 2, 3, 4, 5].map((minute) => clockIn(at(`09:0${minute}`))));
  const refused = answers.filter(({ status }) => status !== 201);
  for (const answer of refused) assertRefused(answer, 409, 'already_clocked_in');
  assert.deepEqual(
    refused.map(({ body }) => body.kept),
    [true, true, true, true],
  );
  assert.equal((await waiting()).length, 4);
});

test('a repeated clock action leaves nothing more for the admin', async () => {
  const { clockIn, clockOut, waiting } = await newCrew(server);
  const [first, second] = [randomUUID(), randomUUID()];
  for (const id of [first, first, second, second]) await clockIn(at('09:00'), { id });
  await clockOut(first, at('10:00'));
  assertRefused(await clockOut(first, at('10:00')), 409, 'already_clocked_out');
  assert.deepEqual(
    (await waiting()).map(({ id }) => id),
    [second],
  );
});

test('an offline shift that arrives while a newer entry runs is kept whole, and paid once approved', async () => {
  const { owner, ana, clockIn, clockOut, waiting, paid } = await newCrew(server);
  const newer = (await clockIn(at('09:00', 14))).body;
  const id = randomUUID();
  assertRefused(await clockIn(at('09:00'), { id }), 409, 'already_clocked_in');
  assertRefused(await clockOut(id, at('12:00')), 409, 'already_clocked_out');
  assert.deepEqual(
    (await waiting()).map((claim) => [claim.clockIn, claim.clockOut]),
    [[at('09:00'), at('12:00')]],
  );

  await owner.post(`/time-claims/${id}/approve`);
  assertRefused(await owner.send('POST', `/time-claims/${id}/approve`), 409, 'wrong_status');
  assert.equal(await paid(), 6000);
  assert.deepEqual(await ana.get(`/time-entries/${newer.id}`), newer);
});

test('a kept clock-in with no clock-out is approved only with one', async () => {
  const { owner, clockIn, paid } = await newCrew(server);
  const id = randomUUID();
  await clockIn(at('09:00', 14));
  await clockIn(at('09:00'), { id });
  assertRefused(await owner.send('POST', `/time-claims/${id}/approve`), 400, 'invalid');
  await owner.post(`/time-claims/${id}/approve`, { clockOut: at('10:00') });
  assert.equal(await paid(), 2000);
});

for (const [done, method, body] of [
  ['closed', 'patch', { clockOut: at('10:00') }],
  ['removed', 'delete', {}],
]) {
  test(`a clock-out of an entry that an admin has ${done} is refused and kept`, async () => {
    const { owner, clockIn, clockOut, waiting, paid } = await newCrew(server);
    const { id } = (await clockIn(at('09:00'))).body;
    await owner[method](`/time-entries/${id}`, { ...body, editReason: 'Looked forgotten' });
    const answer = await clockOut(id, at('13:00'));
    assertRefused(answer, 409, 'already_clocked_out');
    assert.ok(answer.body.kept);
    await owner.post(`/time-claims/${(await waiting())[0].id}/approve`);
    assert.equal(await paid(), 8000);
  });
}

test("another member's or business's entry cannot be clocked out, and nothing is kept", async () => {
  const { owner, clockIn, waiting } = await newCrew(server);
  const ids = [randomUUID(), randomUUID()];
  for (const id of ids) await clockIn(at('09:00'), { id });
  for (const other of [owner, await server.newMember(owner), await server.newOwner()]) {
    for (const id of ids) assertRefused(await other.send('POST', `/time-entries/${id}/clock-out`), 404);
  }
  assert.deepEqual(
    (await waiting()).map(({ clockOut }) => clockOut),
    [null],
  );
});

test("a job that is deleted, someone else's or another business's gives a flagged entry without it", async () => {
  const { owner, ana, work, edit } = await newCrew(server);
  const deleted = await addJob(owner, { assigneeIds: [ana.member.id] });
  await owner.delete(`/jobs/${deleted.id}`);
  const jobs = [deleted, await addJob(owner), await addJob(await server.newOwner())];
  for (const [index, { id: jobId }] of jobs.entries()) {
    const entry = await work(at('09:00', 10 + index), at('10:00', 10 + index), { jobId });
    assert.deepEqual([entry.jobId, entry.wageMinor, entry.flags], [null, 2000, ['job_missing']]);
    assert.deepEqual((await edit(entry, { jobId: jobs[1].id })).flags, []);
  }
});

test('a wrong device clock is flagged and loses nothing, and a few seconds of drift are let be', async () => {
  const { work, edit } = await newCrew(server);
  const ahead = await work(at('09:00', 20), at('11:00', 20));
  const reset = await work('1970-01-01T09:00:00Z', '1970-01-01T11:00:00Z');
  const backwards = await work(at('09:00'), at('08:00'));
  const drifting = await work(at('11:00', 14), at('12:00:20', 14));
  assert.deepEqual(
    [ahead, reset, backwards, drifting].map(({ minutes, flags }) => [minutes, ...flags]),
    [[120, 'future'], [120, 'past'], [0, 'backwards'], [60]],
  );
  assert.equal(backwards.clockOut, at('08:00'));
  assert.deepEqual((await edit(ahead, { clockIn: at('09:00', 13), clockOut: at('11:00', 13) })).flags, []);
  assert.ok((await work('1900-01-01T00:00:00Z', '2999-12-31T23:59:00Z')).flags.includes('long'));
});
