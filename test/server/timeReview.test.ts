import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';
import { at, newCrew, WEEK } from '../support/time';

const server = serverForTests();

test('16 hours are not flagged, and a minute more is', async () => {
  const { work, edit } = await newCrew(server);
  const entry = await work(at('05:00'), at('21:00:59'));
  assert.deepEqual(entry.flags, []);
  assert.deepEqual((await edit(entry, { clockOut: at('21:01') })).flags, ['long']);
});

test('a running entry is flagged as it passes 16 hours, and a poller hears of it', async () => {
  const { owner, clockIn, flagsOf } = await newCrew(server);
  const entry = (await clockIn(at('05:00', 14))).body;
  const changed = async () => (await owner.get(`/time-entries?updatedSince=${entry.updatedAt}`)).items;
  server.setTime(at('21:00', 14));
  assert.deepEqual(await flagsOf(entry), []);
  server.setTime(at('21:01', 14));
  assert.deepEqual([await flagsOf(entry), await changed()], [['long'], []]);
  await server.runTask('flagLongEntries');
  assert.equal((await changed()).length, 1);
});

test('both of two overlapping entries are flagged, until one is moved or removed', async () => {
  const { owner, work, add, edit, flagsOf } = await newCrew(server);
  const first = await work(at('09:00'), at('11:00:40'));
  const second = await add(at('10:00'), at('12:00'));
  const flags = async () => [...(await flagsOf(first)), ...(await flagsOf(second))];
  assert.deepEqual(await flags(), ['overlap', 'overlap']);
  await edit(second, { clockIn: at('11:00') });
  assert.deepEqual(await flags(), []);
  const third = await add(at('08:00'), at('13:00'));
  assert.deepEqual(await flags(), ['overlap', 'overlap']);
  await owner.delete(`/time-entries/${third.id}`, { editReason: 'Entered twice' });
  assert.deepEqual(await flags(), []);
});

test('a cleared flag stays cleared until the times change', async () => {
  const { owner, work, edit } = await newCrew(server);
  const entry = await work(at('05:00'), at('22:00'));
  assert.deepEqual((await owner.post(`/time-entries/${entry.id}/clear-flag`, { flag: 'long' })).flags, []);
  assert.deepEqual((await edit(entry, { wageRateMinor: 2200 })).flags, []);
  assert.deepEqual((await edit(entry, { clockOut: at('23:00') })).flags, ['long']);
});

test('the member sees the old values, the editor and the reason of an edit and of a removal', async () => {
  const { owner, ana, work, edit, paid } = await newCrew(server);
  const { id } = await edit(await work(at('09:00'), at('12:00')), { clockOut: at('11:00') });
  const { editedBy, editReason, edits } = await ana.get(`/time-entries/${id}`);
  assert.deepEqual(
    [editedBy, editReason, edits[0].before.clockOut],
    [owner.member.id, 'Asked Ana', at('12:00')],
  );

  await owner.delete(`/time-entries/${id}`, { editReason: 'A day off' });
  const [left] = (await ana.get(`/time-claims?${WEEK}`)).items;
  assert.deepEqual(
    [left.source, left.clockOut, left.decidedBy, left.declineReason],
    ['removed', at('11:00'), owner.member.id, 'A day off'],
  );
  assert.equal(await paid(), 0);
});

test('adding, editing and removing each need a reason', async () => {
  const { owner, work, missing } = await newCrew(server);
  const { id } = await work(at('09:00'), at('10:00'));
  for (const [method, path] of [
    ['POST', ''],
    ['PATCH', `/${id}`],
    ['DELETE', `/${id}`],
  ]) {
    for (const editReason of [undefined, '  ']) {
      const answer = await owner.send(
        method,
        `/time-entries${path}`,
        missing(at('13:00'), at('14:00'), { editReason }),
      );
      assertRefused(answer, 400, 'invalid');
      assert.deepEqual(Object.keys(answer.body.fields), ['editReason']);
    }
  }
});

test('typed times that run backwards or for over a month, and ids of another business, are refused', async () => {
  const { owner, work, missing } = await newCrew(server);
  const rival = await server.newOwner();
  const { id } = await work(at('09:00'), at('10:00'));
  for (const [status, fields] of [
    [400, { clockOut: at('09:00') }],
    [400, { clockOut: '2027-03-01T00:00:00Z' }],
    [404, { memberId: rival.member.id }],
    [404, { jobId: (await addJob(rival)).id }],
  ]) {
    const body = missing(at('09:00'), at('11:00'), fields);
    assertRefused(await owner.send('POST', '/time-entries', body), status);
    assertRefused(await owner.send('PATCH', `/time-entries/${id}`, body), status);
  }
});

test('an entry cannot be given to another member', async () => {
  const { owner, work } = await newCrew(server);
  const { id } = await work(at('09:00'), at('10:00'));
  const body = { memberId: owner.member.id, editReason: 'Mine' };
  assertRefused(await owner.send('PATCH', `/time-entries/${id}`, body), 400, 'invalid');
});

test('closing an entry that its member has clocked out of meanwhile is a conflict', async () => {
  const { owner, work } = await newCrew(server);
  const { id } = await work(at('09:00'), at('17:00'));
  const body = { clockOut: at('12:00'), was: { clockOut: null }, editReason: 'Looked forgotten' };
  assertRefused(await owner.send('PATCH', `/time-entries/${id}`, body), 409, 'conflict');
});

test('proposed times count only once they are approved', async () => {
  const { owner, ana, work, paid } = await newCrew(server);
  const entry = await work(at('09:00'), at('10:00'));
  const earlier = await ana.post('/time-claims', {
    entryId: entry.id,
    clockIn: at('08:00'),
    reason: 'Forgot at the door',
  });
  const extra = await ana.post('/time-claims', {
    clockIn: at('13:00'),
    clockOut: at('14:00'),
    reason: 'No phone',
  });
  assertRefused(await ana.send('POST', `/time-claims/${extra.id}/approve`), 403);
  assert.equal(await paid(), 2000);

  await owner.post(`/time-claims/${earlier.id}/approve`);
  await owner.post(`/time-claims/${extra.id}/decline`, { reason: 'That was lunch' });
  assert.equal(await paid(), 4000);
  assert.equal((await ana.get(`/time-entries/${entry.id}`)).editReason, 'Forgot at the door');
  assert.equal((await ana.get(`/time-claims/${extra.id}`)).declineReason, 'That was lunch');
});

test('approving an earlier start for a running entry keeps the clock-out that came meanwhile', async () => {
  const { owner, ana, clockIn, clockOut, paid } = await newCrew(server);
  const { id } = (await clockIn(at('09:00'))).body;
  const claim = await ana.post('/time-claims', { entryId: id, clockIn: at('08:00'), reason: 'Forgot' });
  await clockOut(id, at('11:00'));
  await owner.post(`/time-claims/${claim.id}/approve`);
  assert.equal(await paid(), 6000);
});

test("a proposal needs sound times, and cannot name someone else's entry or job", async () => {
  const { owner, ana } = await newCrew(server);
  for (const [status, fields] of [
    [400, { clockOut: undefined }],
    [400, { clockOut: at('08:00') }],
    [404, { entryId: (await owner.post('/time-entries/clock-in')).id }],
    [404, { jobId: (await addJob(owner)).id }],
  ]) {
    const body = { clockIn: at('09:00'), clockOut: at('10:00'), reason: 'Forgot', ...fields };
    assertRefused(await ana.send('POST', '/time-claims', body), status);
  }
});
