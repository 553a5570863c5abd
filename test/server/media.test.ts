import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { addJob, assertRefused } from '../support/callers';
import { drawRoom, fileForm, sampleHeic, samplePdf, samplePhoto, upload } from '../support/files';
import { serverForTests } from '../support/server';

const server = serverForTests();

const send = (caller, bytes, query = '', headers = {}) =>
  caller.send('POST', `/media${query}`, fileForm(bytes), headers);
const filesOf = ({ business }) => readdir(path.join(server.surroundings.environment.MEDIA_DIR, business.id));

/** Whether the room's blue window is at this fraction of the width and height. */
async function hasWindowAt(bytes, x, y) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  const [red, , blue] = data.subarray(
    (Math.round(y * info.height) * info.width + Math.round(x * info.width)) * info.channels,
  );
  return blue - red > 150;
}

test('a photo is stored upright and without its location, with a thumbnail', async () => {
  const owner = await server.newOwner();
  const sideways = await drawRoom({ width: 1200, height: 900 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
  const created = await send(owner, sideways);
  assert.equal(created.status, 201);

  const photo = await owner.get(`/media/${created.body.key}`);
  const { width, height, exif, xmp, orientation } = await sharp(photo).metadata();
  assert.deepEqual([width, height, exif, xmp, orientation], [900, 1200, undefined, undefined, undefined]);
  assert.ok(await hasWindowAt(photo, 0.75, 0.2));
  const thumb = await sharp(await owner.get(`/media/${created.body.key}?size=thumb`)).metadata();
  assert.deepEqual([thumb.width, thumb.height], [360, 480]);
});

test('a HEIC becomes a JPEG of the same picture', async () => {
  const owner = await server.newOwner();
  const { headers, body } = await owner.send('GET', `/media/${await upload(owner, sampleHeic())}`);
  const { format, width, height } = await sharp(body).metadata();
  assert.deepEqual([headers.get('content-type'), format, width, height], ['image/jpeg', 'jpeg', 128, 96]);
  assert.ok(await hasWindowAt(body, 0.2, 0.25));
});

test('a PNG that calls itself a JPEG stays a PNG, with its transparency', async () => {
  const owner = await server.newOwner();
  const logo = sharp({ create: { width: 20, height: 20, channels: 4, background: '#00000000' } }).png();
  const { headers, body } = await owner.send(
    'GET',
    `/media/${await upload(owner, logo.toBuffer())}?size=thumb`,
  );
  assert.equal(headers.get('content-type'), 'image/png');
  assert.equal((await sharp(body).stats()).isOpaque, false);
});

test('a PDF comes back as it was sent, as a download that cannot run', async () => {
  const owner = await server.newOwner();
  const key = await upload(owner, samplePdf());
  const { headers, body } = await owner.send('GET', `/media/${key}`);
  assert.deepEqual(body, samplePdf());
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.match(headers.get('content-disposition'), /^attachment/);
  assert.match(headers.get('content-security-policy'), /sandbox/);
  assertRefused(await owner.send('GET', `/media/${key}?size=thumb`), 404);
});

test('other kinds of file, and damaged photos, are refused', async () => {
  const owner = await server.newOwner();
  const [photo, heic] = [await samplePhoto(), await sampleHeic()];
  const files = [
    '',
    '<html>Hello</html>',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    await drawRoom().webp().toBuffer(),
    photo.subarray(0, 20),
    photo.subarray(0, photo.length / 2),
    heic.subarray(0, 40),
    heic.subarray(0, -150),
  ];
  for (const file of files) assertRefused(await send(owner, file), 415, 'wrong_file_kind');
});

test('a request without one file in the field "file" is refused', async () => {
  const owner = await server.newOwner();
  const two = fileForm(samplePdf());
  two.append('file', new Blob([samplePdf()]));
  for (const body of [
    undefined,
    { file: 'x' },
    new FormData(),
    two,
    fileForm(await samplePhoto(), 'photo'),
  ]) {
    assertRefused(await owner.send('POST', '/media', body), 400, 'invalid');
  }
  const cutShort = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1';
  for (const type of ['application/pdf', 'multipart/form-data', 'multipart/form-data; boundary=b']) {
    assertRefused(await owner.send('POST', '/media', cutShort, { 'Content-Type': type }), 400, 'invalid');
  }
});

test('only an admin uploads a PDF, and only a member or a booking link a photo', async () => {
  const owner = await server.newOwner();
  const [cleaner, customer, photo] = [await server.newMember(owner), server.stranger(), await samplePhoto()];
  assertRefused(await send(cleaner, samplePdf()), 415);
  assertRefused(await send(customer, samplePdf(), `?slug=${owner.business.slug}`), 415);
  assertRefused(await send(customer, photo), 401);
  assertRefused(await send(customer, photo, '?slug=no-such-link'), 404);
  assertRefused(await send(await server.signIn(), photo), 403);
});

test('an upload that is repeated under its key is stored once, and never replaced', async () => {
  const owner = await server.newOwner();
  const key = randomUUID();
  const keys = await Promise.all([1, 2, 3].map(() => upload(owner, samplePdf('first'), { key })));
  assert.deepEqual(keys, [key, key, key]);
  assertRefused(await send(owner, samplePdf('second'), `?key=${key}`), 409, 'already_exists');
  assert.deepEqual(await owner.get(`/media/${key}`), samplePdf('first'));
  assert.equal((await filesOf(owner)).length, 1);
});

test('an Idempotency-Key gives the same key again, and refuses another file', async () => {
  const owner = await server.newOwner();
  const once = { 'Idempotency-Key': 'upload-1' };
  const [first, second] = await Promise.all([1, 2].map(() => send(owner, samplePdf(), '', once)));
  assert.deepEqual([second.status, second.body], [201, first.body]);
  assertRefused(await send(owner, samplePdf('another'), '', once), 409, 'key_reused');
  assert.equal((await filesOf(owner)).length, 1);
});

test('a photo is for those who see its record, for as long as they do', async () => {
  const [owner, rival] = [await server.newOwner(), await server.newOwner()];
  const [ana, ben] = [await server.newMember(owner), await server.newMember(owner)];
  const key = await upload(owner, samplePhoto());
  const statuses = (callers) =>
    Promise.all(callers.map(async (caller) => (await caller.send('GET', `/media/${key}`)).status));
  assert.deepEqual(await statuses([owner, ana]), [200, 404]);

  const job = await addJob(owner, { attachmentKeys: [key], assigneeIds: [ana.member.id] });
  assert.deepEqual(await statuses([owner, ana, ben, rival, server.stranger()]), [200, 200, 404, 404, 401]);
  await owner.patch(`/jobs/${job.id}`, { assigneeIds: [ben.member.id] });
  assert.deepEqual(await statuses([ana, ben]), [404, 200]);
  await owner.patch(`/jobs/${job.id}`, { attachmentKeys: [] });
  assert.deepEqual(await statuses([owner, ben]), [404, 404]);
});

test('a job takes neither a PDF nor another business’s photo', async () => {
  const [owner, rival] = [await server.newOwner(), await server.newOwner()];
  const job = await addJob(owner);
  const attach = (key) => owner.send('PATCH', `/jobs/${job.id}`, { attachmentKeys: [key] });
  assertRefused(await attach(await upload(owner, samplePdf())), 415);
  assertRefused(await attach(await upload(rival, samplePhoto())), 404);
});

test('files that no record has held for 30 days are deleted', async () => {
  server.setTime('2027-01-01T12:00Z');
  const owner = await server.newOwner();
  const addDocument = async () =>
    owner.post('/documents', { title: 'Terms', fileKey: await upload(owner, samplePdf()) });
  const [kept, deleted] = [await addDocument(), await addDocument()];
  await upload(owner, samplePhoto());
  server.setTime('2027-01-20T12:00Z');
  await owner.delete(`/documents/${deleted.id}`);

  for (const [day, files] of [
    ['2027-01-30', 4],
    ['2027-02-05', 2],
    ['2027-02-25', 1],
  ]) {
    server.setTime(day);
    await server.runTask('sweepUploads');
    assert.equal((await filesOf(owner)).length, files, day);
    await owner.get(`/media/${kept.fileKey}`);
  }
});
