import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { samplePdf, upload } from '../support/files';
import { serverForTests } from '../support/server';

const server = serverForTests();

const addDocument = async (owner, fields = {}) =>
  owner.post('/documents', { title: 'Floor plan', fileKey: await upload(owner, samplePdf()), ...fields });
const listed = async (caller, query = '') =>
  (await caller.get(`/documents${query}`)).items.map(({ id }) => id);

test('a document’s type and size are those of its upload, whatever the caller says', async () => {
  const owner = await server.newOwner();
  const { mimeType, sizeBytes, uploadedBy, showToCrew } = await addDocument(owner, {
    mimeType: 'text/html',
    sizeBytes: 1,
  });
  assert.deepEqual(
    [mimeType, sizeBytes, uploadedBy, showToCrew],
    ['application/pdf', samplePdf().length, owner.member.id, false],
  );
});

test('documents are listed by job and by customer, and a deleted one takes its file with it', async () => {
  const owner = await server.newOwner();
  const { id: jobId, customerId } = await addJob(owner);
  const [plan, contract] = [await addDocument(owner, { jobId }), await addDocument(owner, { customerId })];
  assert.deepEqual(await listed(owner, `?jobId=${jobId}`), [plan.id]);
  assert.deepEqual(await listed(owner, `?customerId=${customerId}`), [contract.id]);

  await owner.delete(`/documents/${plan.id}`);
  assert.deepEqual(await listed(owner), [contract.id]);
  assertRefused(await owner.send('GET', `/media/${plan.fileKey}`), 404);
});

test('a document and its file reach a job’s crew only while "Show to crew" is ticked', async () => {
  const owner = await server.newOwner();
  const [ana, ben] = [await server.newMember(owner), await server.newMember(owner)];
  const job = await addJob(owner, { assigneeIds: [ana.member.id] });
  const { id, fileKey } = await addDocument(owner, { jobId: job.id });
  const seenBy = async (caller) => [
    await listed(caller),
    (await caller.send('GET', `/media/${fileKey}`)).status,
  ];
  assert.deepEqual(await seenBy(ana), [[], 404]);

  const shown = await owner.patch(`/documents/${id}`, { showToCrew: true });
  assert.deepEqual(await seenBy(ana), [[id], 200]);
  assert.deepEqual(await seenBy(ben), [[], 404]);

  const { updatedAt } = await owner.patch(`/documents/${id}`, { showToCrew: false });
  assert.deepEqual(await seenBy(ana), [[], 404]);
  const changes = await ana.get(`/documents?updatedSince=${shown.updatedAt}`);
  assert.deepEqual(changes.items, [{ id, deleted: true, updatedAt }]);
});

test('a document that moves to another job leaves the first crew’s devices', async () => {
  const owner = await server.newOwner();
  const [ana, ben] = [await server.newMember(owner), await server.newMember(owner)];
  const job = await addJob(owner, { assigneeIds: [ana.member.id] });
  const { id, createdAt } = await addDocument(owner, { jobId: job.id, showToCrew: true });
  await addDocument(owner, { jobId: job.id, title: 'Never shown' });
  const { updatedAt } = await owner.patch(`/documents/${id}`, { jobId: (await addJob(owner)).id });

  const changesFor = async (caller) => (await caller.get(`/documents?updatedSince=${createdAt}`)).items;
  assert.deepEqual(await changesFor(ana), [{ id, deleted: true, updatedAt }]);
  assert.deepEqual(await changesFor(ben), []);
});

test('a document outlives its job and its customer, and can still be renamed', async () => {
  const owner = await server.newOwner();
  const { id: jobId, customerId } = await addJob(owner);
  const { id } = await addDocument(owner, { jobId, customerId });
  await owner.delete(`/jobs/${jobId}`);
  await owner.delete(`/customers/${customerId}`);
  assert.equal(
    (await owner.patch(`/documents/${id}`, { title: 'Old plan', jobId, customerId })).title,
    'Old plan',
  );
});

test('a document needs a title, and a file, job and customer of its own business', async () => {
  const [owner, rival] = [await server.newOwner(), await server.newOwner()];
  const good = { title: 'Terms', fileKey: await upload(owner, samplePdf()) };
  const { id: jobId, customerId } = await addJob(rival);
  assertRefused(await owner.send('POST', '/documents', { ...good, title: ' ' }), 400);
  for (const foreign of [{ fileKey: await upload(rival, samplePdf()) }, { jobId }, { customerId }]) {
    assertRefused(await owner.send('POST', '/documents', { ...good, ...foreign }), 404);
  }
  const { id } = await owner.post('/documents', good);
  assertRefused(await owner.send('PATCH', `/documents/${id}`, { jobId }), 404);
});
