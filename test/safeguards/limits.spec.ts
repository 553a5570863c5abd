/** Each limit, just under and far over. */
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, test } from '../e2e/fixtures';
import { newEmail } from '../support/callers';
import { fileForm, sampleHeic, samplePdf, samplePhoto, upload } from '../support/files';
import { importForm, workbook } from '../support/imports';

const MIB = 2 ** 20;
const padded = (bytes, length) => Buffer.concat([bytes], length);

function expectRefused({ status, body }, expectedStatus, limit) {
  expect([status, body.message]).toEqual([expectedStatus, expect.stringContaining(limit)]);
}

const FILE = {
  type: 'multipart/form-data; boundary=b',
  start: '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
};

/**
 * Two requests that never end, so only a server that stops reading answers at all. One announces a gigabyte and
 * sends nothing. The other announces nothing, and stops a little past the limit.
 */
async function expectRefusedUnread(url, { token }, mostMib, limit, { type, start } = FILE) {
  for (const length of [{ 'Content-Length': 2 ** 30 }, undefined]) {
    const headers = { 'Content-Type': type, ...length, ...(token && { Authorization: `Bearer ${token}` }) };
    const call = request(url, { method: 'POST', headers });
    call.write(length ? '' : padded(Buffer.from(start), mostMib * MIB + 1_000));
    const [response] = await once(call, 'response');
    expectRefused({ status: response.statusCode, body: await json(response) }, 413, limit);
    call.destroy();
  }
}

test('a photo of 10 MiB and a PDF of 25 MiB are taken, and a byte more is refused', async ({ server }) => {
  const owner = await server.newOwner();
  const photo = await samplePhoto();
  for (const [caller, path, file, most] of [
    [owner, '/media', photo, 10],
    [server.stranger(), `/media?slug=${owner.business.slug}`, photo, 10],
    [owner, '/media', samplePdf(), 25],
  ]) {
    await caller.post(path, fileForm(padded(file, most * MIB)));
    expectRefused(await caller.send('POST', path, fileForm(padded(file, most * MIB + 1))), 413, `${most} MB`);
    await expectRefusedUnread(server.url + path, caller, 25, `${most} MB`);
  }
});

test('a photo of 120 megapixels is taken, and a larger one is refused from its header alone', async ({
  server,
}) => {
  const owner = await server.newOwner();
  const create = { width: 12_000, height: 10_000, channels: 3, background: 'white' };
  await upload(owner, sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer());

  // These hold too few pixels for their size, so decoding them would end in "damaged".
  for (const side of [10_955, 30_000]) {
    const [jpeg, heic] = [await samplePhoto(), await sampleHeic()];
    const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    for (const offset of [5, 7]) jpeg.writeUInt16BE(side, frame + offset);
    for (const offset of [8, 12]) heic.writeUInt32BE(side, heic.indexOf('ispe') + offset);
    for (const file of [jpeg, heic])
      expectRefused(await owner.send('POST', '/media', fileForm(file)), 413, '120 megapixels');
  }
});

test('an import of 10 MiB and 50,000 rows is read, and one past either is refused', async ({ server }) => {
  const owner = await server.newOwner();
  const path = '/imports/customers?preview=true';
  const rows = Array.from({ length: 50_000 }, (_, index) =>
    `Ann ${index},`.padEnd(index < 35_700 ? 209 : 208, 'a'),
  );
  const fullest = ['Name,Notes', ...rows].join('\n').padEnd(10 * MIB, 'a');
  expect((await owner.post(path, importForm(fullest))).created).toBe(50_000);

  const unpacksHuge = workbook({ Sheet: [['Name'], ['a'.repeat(41 * MIB)]] });
  for (const content of [
    `${fullest}a`,
    `Name${'\nAnn'.repeat(50_001)}`,
    `Name${'\nA'.repeat(5_000_000)}`,
    unpacksHuge,
  ])
    expectRefused(await owner.send('POST', path, importForm(content)), 413, '10 MB and 50,000 rows');
  await expectRefusedUnread(server.url + path, owner, 10, '10 MB and 50,000 rows');
});

test('a body, a text, an amount and an invoice are taken at their limit, and past it the refusal names it', async ({
  server,
}) => {
  const owner = await server.newOwner();
  const { id: customerId } = await owner.post('/customers', '{"name": "Helen"}'.padEnd(MIB));
  expectRefused(await owner.send('POST', '/customers', '{"name": "Helen"}'.padEnd(MIB + 1)), 413, '1 MiB');
  await expectRefusedUnread(`${server.url}/customers`, owner, 1, '1 MiB', {
    type: 'application/json',
    start: '{',
  });

  const job = { customerId, title: 'Clean', start: '2027-01-04T14:00:00Z', end: '2027-01-04T15:00:00Z' };
  const line = { description: 'Clean', qty: 1, unitPriceMinor: 1 };
  const invoice = (lines) => ({ customerId, dueDate: '2027-01-04', taxRate: 0, lines });
  for (const [path, most, bodyOf] of [
    ['/customers', 200, (length) => ({ name: '語'.repeat(length) })],
    ['/jobs', 200, (length) => ({ ...job, title: 'x'.repeat(length) })],
    ['/jobs', 5_000, (length) => ({ ...job, notes: 'x'.repeat(length) })],
    ['/assistant', 5_000, (length) => ({ prompt: 'x'.repeat(length) })],
    ['/invoices', 200, (count) => invoice(Array(count).fill(line))],
    ['/jobs', 99_999_999_999, (priceMinor) => ({ ...job, priceMinor })],
    ['/invoices', 99_999_999_999, (total) => invoice([line, { ...line, unitPriceMinor: total - 1 }])],
  ]) {
    await owner.post(path, bodyOf(most));
    for (const size of [most + 1, most * 90])
      expectRefused(
        await owner.send('POST', path, bodyOf(size)),
        400,
        `at most ${most.toLocaleString('en-US')} `,
      );
  }
});

test('of far too many codes, public uploads or bookings at once, just the hourly limit get through', async ({
  server,
}) => {
  const { slug } = (await server.newOwner()).business;
  const photo = await samplePhoto({ width: 8, height: 8 });
  const askCode = (caller, email) => caller.send('POST', '/auth/sign-in', { email });

  for (const [most, what, newSubject, call] of [
    [5, 'sign-in codes', newEmail, (email) => askCode(server.stranger(), email)],
    [100, 'sign-in codes from one network', server.stranger, (caller) => askCode(caller, newEmail())],
    [
      5,
      'booking requests',
      server.stranger,
      (caller) => caller.send('POST', `/public/${slug}/requests`, { name: 'Nora', email: newEmail() }),
    ],
    [60, 'photos', server.stranger, (caller) => caller.send('POST', `/media?slug=${slug}`, fileForm(photo))],
  ]) {
    const subject = newSubject();
    const answers = await Promise.all(Array.from({ length: 2 * most }, () => call(subject)));
    const refused = answers.filter(({ status }) => status >= 300);
    expect(refused).toHaveLength(most);
    expectRefused(refused[0], 429, `${most} ${what} an hour`);
    expect(Number(refused[0].headers.get('Retry-After'))).toBeGreaterThan(3_000);
    expect((await call(newSubject())).status).toBeLessThan(300);
  }
});
