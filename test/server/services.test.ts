import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { samplePhoto, upload } from '../support/files';
import { serverForTests } from '../support/server';

const server = serverForTests();

async function pair() {
  const owner = await server.newOwner();
  const [ana, ben] = [await server.newMember(owner), await server.newMember(owner)];
  const book = () =>
    addJob(owner, { assigneeIds: [ana.member.id, ben.member.id], checklist: ['Oven', 'Floors', 'Bins'] });
  return { owner, ana, ben, book };
}

test('services and serviceTypes stay in step, and a service keeps its defaults when renamed or reordered', async () => {
  const owner = await server.newOwner({ serviceTypes: ['Standard'] });
  const defaults = { priceMinor: 3500, hourly: true, durationMinutes: 180, checklist: ['Oven'] };
  const { id } = await owner.post('/services', { name: 'Deep', ...defaults });
  const offered = async () => (await server.stranger().get(`/public/${owner.business.slug}`)).serviceTypes;
  assert.deepEqual(await offered(), ['Standard', 'Deep']);

  await owner.patch('/business', { serviceTypes: ['deep', 'Standard'] });
  const renamed = await owner.patch(`/services/${id}`, { name: 'Spring' });
  assert.deepEqual(renamed, { ...renamed, ...defaults });
  assert.deepEqual(await offered(), ['Spring', 'Standard']);

  const job = await addJob(owner, { serviceType: 'Spring', priceMinor: undefined });
  assert.deepEqual([job.serviceId, job.priceMinor, job.checklist], [id, 0, []]);
  await owner.delete(`/services/${id}`);
  assert.deepEqual(await offered(), ['Standard']);
});

test('a repeated name, a repeated task and an impossible length or price are refused under their fields', async () => {
  const owner = await server.newOwner({ serviceTypes: ['Standard'] });
  for (const fault of [
    { name: 'standard' },
    { checklist: ['Oven', 'Oven '] },
    { durationMinutes: 0 },
    { priceMinor: -1 },
  ]) {
    const answer = await owner.send('POST', '/services', { name: 'Deep', ...fault });
    assertRefused(answer, fault.name ? 409 : 400);
    assert.deepEqual(Object.keys(answer.body.fields), Object.keys(fault));
  }
});

test("two cleaners' ticks and photos merge, and outlast an edit of the checklist", async () => {
  const { owner, ana, ben, book } = await pair();
  const path = `/jobs/${(await book()).id}`;
  const tick = (cleaner, task, done = true) => cleaner.post(`${path}/ticks`, { task, done });
  const [before, after] = [await upload(ana, samplePhoto()), await upload(ben, samplePhoto())];
  await Promise.all([
    tick(ana, 'Oven'),
    tick(ben, 'Floors'),
    ana.post(`${path}/photos`, { keys: [before], stage: 'before' }),
    ben.post(`${path}/photos`, { keys: [after], stage: 'after' }),
  ]);
  await owner.patch(path, { checklist: ['Windows', 'Floors', 'Oven'] });
  for (const task of ['Oven', 'Bins', 'Windows']) await tick(ben, task);
  const { ticks, photoStages } = await tick(ana, 'Windows', false);

  assert.deepEqual(Object.fromEntries(ticks.map(({ task, by }) => [task, by])), {
    Oven: ana.member.id,
    Floors: ben.member.id,
  });
  assert.deepEqual(photoStages, { [before]: 'before', [after]: 'after' });
});

test('a note reaches the office once, though its job was cancelled, reassigned or deleted meanwhile', async () => {
  const { owner, ana, ben, book } = await pair();
  for (const [text, status, method, body] of [
    ['cancelled', 201, 'PATCH', { status: 'cancelled' }],
    ['reassigned', 404, 'PATCH', { assigneeIds: [] }],
    ['deleted', 404, 'DELETE'],
  ]) {
    const { id: jobId } = await book();
    await owner.send(method, `/jobs/${jobId}`, body);
    const leave = () => ana.send('POST', '/office-notes', { jobId, text }, { 'Idempotency-Key': text });
    for (const answer of [await leave(), await leave()]) {
      assert.deepEqual([answer.status, Boolean(answer.body.kept)], [status, status === 404]);
    }
  }
  const { items } = await owner.get('/office-notes');
  assert.deepEqual(
    items.map(({ text }) => text),
    ['deleted', 'reassigned', 'cancelled'],
  );
  await owner.post(`/office-notes/${items[0].id}/read`);
  assert.ok((await ana.get(`/office-notes/${items[0].id}`)).readAt);
  assert.deepEqual((await ben.get('/office-notes')).items, []);
});

test("staff neither see nor change a job's billing, and cannot rewrite its checklist", async () => {
  const { ana, book } = await pair();
  const path = `/jobs/${(await book()).id}`;
  for (const patch of [
    { hourly: true },
    { unbillable: true },
    { cancellationFeeMinor: 1 },
    { checklist: [] },
  ]) {
    assertRefused(await ana.send('PATCH', path, patch), 403);
  }
  assert.doesNotMatch(JSON.stringify(await ana.get(path)), /hourly|unbillable|Minor/);
});
