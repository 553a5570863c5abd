import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { samplePdf, samplePhoto, upload } from '../support/files';
import { addInvoice } from '../support/invoices';
import { serverForTests } from '../support/server';

const server = serverForTests();

/** An owner, and a job of theirs with two cleaners on it. */
async function crewOnAJob() {
  const owner = await server.newOwner();
  const [ana, tom] = await Promise.all(
    ['Ana Reyes', 'Tom Okafor'].map((name) => server.newMember(owner, { name })),
  );
  const job = await addJob(owner, { assigneeIds: [ana.member.id, tom.member.id] });
  return { owner, ana, tom, job, path: `/jobs/${job.id}` };
}

const invoiceFor = (owner, { id, customerId }) => addInvoice(owner, { jobId: id, customerId });

const photoBy = (person) => upload(person, samplePhoto());

test("a new job is scheduled at its customer's address, unless it names another", async () => {
  const owner = await server.newOwner();
  const job = await addJob(owner, { status: 'completed' });
  assert.deepEqual([job.status, job.address, job.assigneeIds], ['scheduled', '16 Driftwood Ave', []]);
  assert.equal((await addJob(owner, { address: '2 Quay St' })).address, '2 Quay St');
});

test('bad input is refused under its field, in a new job and in a changed one', async () => {
  const owner = await server.newOwner();
  const job = await addJob(owner, { start: '2027-03-01T14:00:00Z' });
  const gone = await owner.post('/members', { name: 'Marcus Bell' });
  await owner.delete(`/members/${gone.id}`);
  for (const [status, name, value] of [
    [400, 'end', job.start],
    [400, 'end', '2027-03-01T13:00:00Z'],
    [400, 'end', '2029-03-01T14:00:00Z'],
    [400, 'start', '2027-02-30T09:00:00Z'],
    [400, 'title', ' '],
    [400, 'priceMinor', -1],
    [400, 'priceMinor', 12.5],
    [404, 'customerId', randomUUID()],
    [404, 'assigneeIds', [gone.id]],
  ]) {
    for (const answer of [
      await owner.send('POST', '/jobs', { ...job, id: undefined, [name]: value }),
      await owner.send('PATCH', `/jobs/${job.id}`, { [name]: value }),
    ]) {
      assertRefused(answer, status);
      assert.deepEqual(Object.keys(answer.body.fields), [name]);
    }
  }
  assert.deepEqual((await owner.get('/jobs')).items, [job]);
});

test('each role can make exactly its own changes of status', async () => {
  const { owner, ana, job } = await crewOnAJob();
  const ways = {
    scheduled: [],
    in_progress: ['in_progress'],
    completed: ['in_progress', 'completed'],
    cancelled: ['cancelled'],
  };
  // From each status, the outcome of asking for scheduled, in_progress, completed and cancelled.
  const outcomes = [
    [owner, 'scheduled', ['scheduled', 'in_progress', 409, 'cancelled']],
    [owner, 'in_progress', [409, 'in_progress', 'completed', 'cancelled']],
    [owner, 'completed', [409, 'in_progress', 'completed', 409]],
    [owner, 'cancelled', ['scheduled', 409, 409, 'cancelled']],
    [ana, 'scheduled', ['scheduled', 'in_progress', 409, 403]],
    [ana, 'in_progress', [403, 'in_progress', 'completed', 403]],
    [ana, 'completed', [403, 'completed', 'completed', 403]],
    [ana, 'cancelled', [403, 409, 409, 'cancelled']],
  ];
  for (const [person, from, expected] of outcomes) {
    const found = [];
    for (const wanted of Object.keys(ways)) {
      const { id } = await addJob(owner, { customerId: job.customerId, assigneeIds: job.assigneeIds });
      for (const status of ways[from]) await owner.patch(`/jobs/${id}`, { status });
      const answer = await person.send('PATCH', `/jobs/${id}`, { status: wanted });
      found.push(answer.status === 200 ? answer.body.status : answer.status);
    }
    assert.deepEqual(found, expected, `${person.member.role}, from ${from}`);
  }
});

test("a partner's late Start and Complete succeed and change nothing, and Complete clocks nobody out", async () => {
  const { owner, ana, tom, job, path } = await crewOnAJob();
  const entry = await tom.post('/time-entries/clock-in', { jobId: job.id });
  async function work(person) {
    await person.patch(path, { status: 'in_progress', was: { status: 'scheduled' } });
    return (await person.patch(path, { status: 'completed', was: { status: 'in_progress' } })).updatedAt;
  }
  const completedAt = await work(ana);
  assert.deepEqual([await work(tom), await work(owner)], [completedAt, completedAt]);
  assert.equal((await tom.get(`/time-entries/${entry.id}`)).clockOut, null);
});

test('a Start for a job that was cancelled meanwhile is a conflict, which shows staff no price', async () => {
  const { owner, ana, path } = await crewOnAJob();
  await owner.patch(path, { status: 'cancelled' });
  const answer = await ana.send('PATCH', path, { status: 'in_progress', was: { status: 'scheduled' } });
  assertRefused(answer, 409, 'conflict');
  assert.deepEqual([answer.body.current.status, answer.body.current.priceMinor], ['cancelled', undefined]);
});

test('an invoiced job keeps its Complete and its customer, until the invoice is void', async () => {
  const { owner, job, path } = await crewOnAJob();
  for (const status of ['in_progress', 'completed']) await owner.patch(path, { status });
  const invoice = await invoiceFor(owner, job);
  const changes = [
    { status: 'in_progress' },
    { customerId: (await owner.post('/customers', { name: 'Omar' })).id },
  ];
  for (const change of changes)
    assertRefused(await owner.send('PATCH', path, change), 409, 'already_invoiced');
  await owner.post(`/invoices/${invoice.id}/void`);
  for (const change of changes) await owner.patch(path, change);
});

test("staff change only the status, see no price, and find nothing at another's job", async () => {
  const { owner, ana, job, path } = await crewOnAJob();
  assertRefused(await ana.send('PATCH', path, { status: 'in_progress', priceMinor: 1 }), 403);
  assertRefused(await ana.send('DELETE', path), 403);
  assertRefused(await ana.send('POST', '/jobs', { ...job, id: undefined }), 403);
  const started = await ana.patch(path, { status: 'in_progress' });
  assert.equal('priceMinor' in started, false);

  const other = await addJob(owner, { customerId: job.customerId });
  assertRefused(await ana.send('GET', `/jobs/${other.id}`), 404);
  assertRefused(await ana.send('PATCH', `/jobs/${other.id}`, { status: 'in_progress' }), 404);
  assert.deepEqual((await ana.get(`/jobs?customerId=${job.customerId}`)).items, [started]);
});

test('a job can still be edited after its customer was deleted and a cleaner removed', async () => {
  const { owner, ana, job, path } = await crewOnAJob();
  await owner.delete(`/customers/${job.customerId}`);
  await owner.delete(`/members/${ana.member.id}`);
  const edited = await owner.patch(path, { ...job, address: '2 Quay St' });
  assert.deepEqual([edited.address, edited.assigneeIds], ['2 Quay St', job.assigneeIds]);
});

test('deleting a job keeps its hours and its invoice', async () => {
  const { owner, ana, job, path } = await crewOnAJob();
  const entry = await ana.post('/time-entries/clock-in', { jobId: job.id });
  const invoice = await invoiceFor(owner, job);
  await owner.delete(path);
  assertRefused(await owner.send('GET', path), 404);
  assert.notEqual((await ana.post(`/time-entries/${entry.id}/clock-out`)).clockOut, null);
  assert.equal((await owner.get(`/invoices/${invoice.id}`)).totalMinor, invoice.totalMinor);
});

test("from and to are the business's days, across midnight and on the days that the clocks change", async () => {
  const owner = await server.newOwner();
  for (const [title, start, end] of [
    ['until midnight', '2027-03-13T22:00:00-05:00', '2027-03-14T00:00:00-05:00'],
    ['overnight', '2027-03-13T23:00:00-05:00', '2027-03-14T06:00:00-04:00'],
    ['after the short day', '2027-03-15T00:00:00-04:00', '2027-03-15T00:30:00-04:00'],
    ['end of the long day', '2027-11-07T23:15:00-05:00', '2027-11-07T23:45:00-05:00'],
    ['three days', '2027-11-08T09:00:00-05:00', '2027-11-10T17:00:00-05:00'],
  ]) {
    await addJob(owner, { title, start, end });
  }
  const on = async (day) => (await owner.get(`/jobs?from=${day}&to=${day}`)).items.map(({ title }) => title);
  assert.deepEqual(await on('2027-03-13'), ['until midnight', 'overnight']);
  assert.deepEqual(await on('2027-03-14'), ['overnight']);
  assert.deepEqual(await on('2027-03-15'), ['after the short day']);
  assert.deepEqual(await on('2027-11-07'), ['end of the long day']);
  assert.deepEqual(await on('2027-11-09'), ['three days']);
});

test('photos that several people add and remove at once merge, and the whole crew can open them', async () => {
  const { owner, ana, tom, path } = await crewOnAJob();
  const [old, anas, toms] = await Promise.all([owner, ana, tom].map(photoBy));
  await owner.post(`${path}/photos`, { keys: [old] });
  await Promise.all([
    ana.post(`${path}/photos`, { keys: [anas] }),
    ana.post(`${path}/photos`, { keys: [anas] }),
    tom.post(`${path}/photos`, { keys: [toms] }),
    owner.delete(`${path}/photos/${old}`),
    owner.delete(`${path}/photos/${old}`),
  ]);
  assert.deepEqual((await owner.get(path)).attachmentKeys.sort(), [anas, toms].sort());
  await ana.get(`/media/${toms}`);
});

test("a cleaner takes off only their own photos, and cannot make another's their own", async () => {
  const { ana, tom, path } = await crewOnAJob();
  const keys = [await photoBy(ana)];
  assertRefused(await tom.send('POST', `${path}/photos`, { keys }), 404);
  await ana.post(`${path}/photos`, { keys });
  await tom.post(`${path}/photos`, { keys });
  assertRefused(await tom.send('DELETE', `${path}/photos/${keys[0]}`), 403);
  assert.deepEqual((await ana.get(path)).attachedBy, { [keys[0]]: ana.member.id });
  await ana.delete(`${path}/photos/${keys[0]}`);
  assert.deepEqual((await ana.get(path)).attachmentKeys, []);
});

test('a job takes only photos, and no more than its limit', async () => {
  const owner = await server.newOwner();
  const { id } = await addJob(owner);
  const add = (keys) => owner.send('POST', `/jobs/${id}/photos`, { keys });
  assertRefused(await add([]), 400);
  assertRefused(await add([await upload(owner, samplePdf())]), 415);
  await server.query('update jobs set attachment_keys = $1 where id = $2', [
    Array.from({ length: 100 }, () => randomUUID()),
    id,
  ]);
  const answer = await add([await photoBy(owner)]);
  assertRefused(answer, 400);
  assert.match(answer.body.message, /100 photos/);
});

test("a cleaner's photos reach the admin when the job was cancelled, reassigned or deleted meanwhile", async () => {
  const { owner, ana, tom, job, path } = await crewOnAJob();
  const keys = await Promise.all([ana, ana, ana].map(photoBy));
  const send = (key) => ana.send('POST', `${path}/photos`, { keys: [key] }, { 'Idempotency-Key': key });

  await owner.patch(path, { status: 'cancelled' });
  await send(keys[0]);
  assert.deepEqual((await owner.get(path)).attachmentKeys, [keys[0]]);

  await owner.patch(path, { assigneeIds: [tom.member.id] });
  const reassigned = await send(keys[1]);
  await owner.delete(path);
  const [deleted, repeated] = [await send(keys[2]), await send(keys[2])];
  assertRefused(reassigned, 404);
  assert.equal(reassigned.body.kept, true);
  assert.deepEqual([deleted.body, repeated.body], [reassigned.body, reassigned.body]);

  const { items } = await owner.get('/documents');
  assert.deepEqual(
    items.map(({ fileKey, jobId, uploadedBy }) => [fileKey, jobId, uploadedBy]),
    [
      [keys[2], null, ana.member.id],
      [keys[1], job.id, ana.member.id],
    ],
  );
  assert.match(items[0].title, /Ana/);
  await owner.get(`/media/${keys[2]}`);
  assert.deepEqual((await ana.get('/documents')).items, []);
});

test("photos for another business's job get a 404, and that business gets nothing", async () => {
  const [owner, other] = [await server.newOwner(), await server.newOwner()];
  const job = await addJob(owner, { attachmentKeys: [await photoBy(owner)] });
  for (const keys of [job.attachmentKeys, [await photoBy(other)]]) {
    assertRefused(await other.send('POST', `/jobs/${job.id}/photos`, { keys }), 404);
  }
  assertRefused(await other.send('DELETE', `/jobs/${job.id}/photos/${job.attachmentKeys[0]}`), 404);
  assert.deepEqual([await owner.get(`/jobs/${job.id}`), (await owner.get('/documents')).items], [job, []]);
});
