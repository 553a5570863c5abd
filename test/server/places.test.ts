import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, addMs, dayOf, instantAt } from '@/domain/calendar/days';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';

const server = serverForTests();

const CODE = 'Lockbox SESAME';
const timeZone = 'Asia/Kathmandu';
const today = dayOf(new Date().toISOString(), timeZone);
const at = (days, time) => instantAt(addDays(today, days), time, timeZone);

/** Ana visits a home with notes in five days, and Ben in twelve. */
async function home() {
  const owner = await server.newOwner({ timeZone });
  const [ana, ben] = [await server.newMember(owner), await server.newMember(owner)];
  const { id } = await owner.post('/customers', {
    name: 'Walter Kim',
    address: '27 Lighthouse Rd',
    notes: 'Pays LATE',
  });
  await owner.patch(`/places/${id}`, { crewNotes: CODE });
  const visit = (cleaner, days) =>
    addJob(owner, { customerId: id, start: at(days, '09:00'), assigneeIds: [cleaner.member.id] });
  await visit(ben, 12);
  return { owner, ana, ben, id, job: await visit(ana, 5) };
}

/** Each call syncs, and answers with the notes that the device then holds. */
function deviceOf(cleaner) {
  const held = new Map();
  let cursor;
  return async () => {
    const page = await cleaner.get(cursor ? `/sync?cursor=${cursor}` : '/sync');
    cursor = page.cursor;
    for (const { id, crewNotes } of page.rows.places ?? []) held.set(id, crewNotes);
    return [...held.values()].filter(Boolean);
  };
}

test("a cleaner can read a place's notes from the day before their own visit to the end of its day", async () => {
  const { ana, ben, id } = await home();
  for (const [now, open] of [
    [addMs(at(4, '00:00'), -1), false],
    [at(4, '00:00'), true],
    [addMs(at(6, '00:00'), -1), true],
    [at(6, '00:00'), false],
  ]) {
    server.setTime(now);
    for (const path of ['/sync', '/places', `/places/${id}`, '/places?updatedSince=2000-01-01T00:00:00Z']) {
      const seenBy = async (cleaner) => JSON.stringify((await cleaner.send('GET', path)).body);
      assert.equal((await seenBy(ana)).includes(CODE), open, `${path} at ${now}`);
      assert.doesNotMatch(await seenBy(ana), /LATE/);
      assert.doesNotMatch(await seenBy(ben), /SESAME/);
    }
  }
});

test('a device gets the notes at midnight and loses them again, though nothing else has changed', async () => {
  const { ana, ben } = await home();
  const [hers, his] = [deviceOf(ana), deviceOf(ben)];
  // The server sleeps through the midnight at which Ben's notes end.
  for (const [days, ...expected] of [
    [3, [], []],
    [4, [CODE], []],
    [5, [CODE], []],
    [6, [], []],
    [11, [], [CODE]],
    [20, [], []],
  ]) {
    server.setTime(at(days, '00:00'));
    await server.runTask('turnCrewNotes');
    assert.deepEqual([await hers(), await his()], expected, `on day ${days}`);
  }
  const { cursor } = await ana.get('/sync');
  await server.runTask('turnCrewNotes');
  assert.equal((await ana.get('/sync')).cursor, cursor);
});

test('the notes come and go as the visit is moved, cancelled, relocated, reassigned and deleted', async () => {
  const { owner, ana, ben, id, job } = await home();
  const hers = deviceOf(ana);
  server.setTime(at(2, '12:00'));
  const on = (days) => ({ start: at(days, '09:00'), end: at(days, '11:00') });
  assert.deepEqual(await hers(), []);
  for (const [away, back] of [
    [on(9), on(3)],
    [on(9), on(2)],
    [{ status: 'cancelled' }, { status: 'scheduled' }],
    [{ address: 'Elsewhere' }, { address: '27, lighthouse rd.' }],
    [{ assigneeIds: [ben.member.id] }, { assigneeIds: [ana.member.id] }],
  ]) {
    await owner.patch(`/jobs/${job.id}`, away);
    assert.deepEqual(await hers(), [], JSON.stringify(away));
    await owner.patch(`/jobs/${job.id}`, back);
    assert.deepEqual(await hers(), [CODE], JSON.stringify(back));
  }
  for (const crewNotes of ['', 'New code']) {
    await owner.patch(`/places/${id}`, { crewNotes });
    assert.equal((await hers()).join(), crewNotes);
  }
  await owner.delete(`/jobs/${job.id}`);
  assert.deepEqual(await hers(), []);
});

test("no job, stored answer, mail or question to the assistant holds a place's notes", async () => {
  const { owner, ana, id, job } = await home();
  server.setTime(at(5, '08:00'));
  const seen = [
    await ana.patch(`/jobs/${job.id}`, { status: 'in_progress' }, { 'Idempotency-Key': 'start' }),
    await ana.get('/jobs'),
    await owner.post('/assistant', { prompt: 'How do we get in?', customerId: id }),
    server.standIns.assistant.received,
    server.standIns.mailbox.mails,
  ];
  assert.doesNotMatch(JSON.stringify(seen), /SESAME/);
});

test("the customer's address is the first place, whichever of the two is changed", async () => {
  const owner = await server.newOwner();
  const { id } = await owner.post('/customers', { name: 'Walter Kim' });
  const addresses = async () => [
    (await owner.get(`/customers/${id}`)).address,
    ...(await owner.get(`/places?customerId=${id}`)).items.map(({ address }) => address),
  ];
  await owner.post('/places', { customerId: id, address: 'One', crewNotes: CODE });
  await owner.post('/places', { customerId: id, address: 'Two' });
  assert.deepEqual(await addresses(), ['One', 'One', 'Two']);
  await owner.patch(`/places/${id}`, { address: 'Uno' });
  assert.deepEqual(await addresses(), ['Uno', 'Uno', 'Two']);
  await owner.patch(`/customers/${id}`, { address: null });
  assert.equal((await owner.post('/places', { customerId: id, address: 'Eins' })).crewNotes, CODE);
  assert.deepEqual(await addresses(), ['Eins', 'Eins', 'Two']);
});

test('work booked at an address joins its new place and follows a correction, unless it is completed', async () => {
  const owner = await server.newOwner();
  const coming = await addJob(owner, { address: '3 dune ln' });
  const { customerId } = coming;
  const { id } = await owner.post('/places', { customerId, address: '3 Dune Ln' });
  const done = await addJob(owner, { customerId, address: '3 Dune Ln' });
  for (const status of ['in_progress', 'completed']) await owner.patch(`/jobs/${done.id}`, { status });
  const whereIs = (job) => owner.get(`/jobs/${job.id}`).then(({ address, placeId }) => [address, placeId]);

  await owner.patch(`/places/${id}`, { address: '31 Dune Ln' });
  assert.deepEqual(
    [await whereIs(coming), await whereIs(done)],
    [
      ['31 Dune Ln', id],
      ['3 Dune Ln', id],
    ],
  );
  await owner.delete(`/places/${id}`);
  assert.deepEqual(await whereIs(coming), ['31 Dune Ln', null]);
});

test('a series and its visits follow a corrected address', async () => {
  const owner = await server.newOwner({ timeZone });
  const { id } = await owner.post('/customers', { name: 'Walter Kim' });
  const series = await owner.post('/series', {
    customerId: id,
    title: 'Clean',
    address: '3 Dune Ln',
    firstDate: addDays(today, 1),
    startTime: '09:00',
    durationMinutes: 60,
    repeat: { every: 4, unit: 'week' },
  });
  await owner.patch(`/customers/${id}`, { address: '3 Dune Ln' });
  await owner.patch(`/places/${id}`, { crewNotes: CODE });
  await owner.patch(`/places/${id}`, { address: '31 Dune Ln' });
  const work = [await owner.get(`/series/${series.id}`), ...(await owner.get('/jobs')).items];
  assert.deepEqual(
    new Set(work.flatMap(({ address, placeId }) => [address, placeId])),
    new Set(['31 Dune Ln', id]),
  );
});

test("a blank or repeated address, a stale edit, another business's customer and deleting the first place are refused", async () => {
  const { owner, id } = await home();
  const add = (caller, address) => caller.send('POST', '/places', { customerId: id, address });
  assertRefused(await add(owner, ' '), 400);
  assertRefused(await add(owner, '27 LIGHTHOUSE RD.'), 409, 'already_exists');
  assertRefused(await add(await server.newOwner(), '3 Dune Ln'), 404);
  assertRefused(
    await owner.send('PATCH', `/places/${id}`, { crewNotes: 'B', was: { crewNotes: 'A' } }),
    409,
    'conflict',
  );
  assertRefused(await owner.send('DELETE', `/places/${id}`), 409);
  assert.equal((await owner.get('/places')).items.length, 1);
});
