import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/callers';
import { samplePhoto, upload } from '../support/files';
import { serverForTests } from '../support/server';

const server = serverForTests();

const NORA = { name: 'Nora Ellison', phone: '(361) 555-0142' };

const book = ({ slug }, fields = NORA, { as = server.stranger(), key = '' } = {}) =>
  as.send('POST', `/public/${slug}/requests`, fields, { 'Idempotency-Key': key });

test('a booking link tells anyone the name and the services, and nothing else', async () => {
  const { business } = await server.newOwner({ serviceTypes: ['Deep clean', 'Windows'] });
  assert.deepEqual(await server.stranger().get(`/public/${business.slug.toUpperCase()}`), {
    name: 'Harbor Shine Cleaning',
    serviceTypes: ['Deep clean', 'Windows'],
  });
});

test('a request needs a name, a way to answer, a real date and at most six photos', async () => {
  const { business } = await server.newOwner();
  const faults = [
    ['name', { ...NORA, name: ' ' }],
    ['email', { name: 'Nora', email: '', phone: ' ' }],
    ['email', { ...NORA, email: 'nora@' }],
    ['phone', { name: 'Nora', phone: 'call me' }],
    ['preferredDate', { ...NORA, preferredDate: '2027-02-30' }],
    ['photoKeys', { ...NORA, photoKeys: Array.from({ length: 7 }, () => randomUUID()) }],
  ];
  for (const [field, fields] of faults) {
    const answer = await book(business, fields);
    assertRefused(answer, 400, 'invalid');
    assert.deepEqual(Object.keys(answer.body.fields), [field]);
  }
});

test("a request cannot hold the office's photo, or one sent to another business", async () => {
  const [owner, rival] = [await server.newOwner(), await server.newOwner()];
  const keys = [
    await upload(owner, samplePhoto()),
    await upload(server.stranger(), samplePhoto(), { slug: rival.business.slug }),
  ];
  for (const key of keys) assertRefused(await book(owner.business, { ...NORA, photoKeys: [key] }), 404);
});

test('of eight requests at once five are stored, and other networks and links are not held back', async () => {
  const [owner, rival] = [await server.newOwner(), await server.newOwner()];
  const as = server.stranger();

  const answers = await Promise.all(Array.from({ length: 8 }, () => book(owner.business, NORA, { as })));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 201, 201, 201, 201, 429, 429, 429]);
  assert.equal((await owner.get('/requests?status=new')).items.length, 5);

  const respelled = await book({ slug: owner.business.slug.toUpperCase() }, NORA, { as });
  assertRefused(respelled, 429, 'rate_limited');
  assert.ok(Number(respelled.headers.get('Retry-After')) > 0);
  assert.equal((await book(owner.business)).status, 201);
  assert.equal((await book(rival.business, NORA, { as })).status, 201);
});

test('a typo, a missing photo and a retry spend none of the five', async () => {
  const { business } = await server.newOwner();
  const as = server.stranger();
  for (const key of ['a', 'b', 'c', 'd', 'e']) {
    assertRefused(await book(business, { name: 'Nora' }, { as, key }), 400);
    assertRefused(await book(business, { ...NORA, photoKeys: [randomUUID()] }, { as, key }), 404);
    const first = await book(business, NORA, { as, key });
    const retry = await book(business, NORA, { as, key });
    assert.deepEqual([first.status, retry.status, retry.body], [201, 201, first.body]);
  }
});

test('each admin gets one mail for a request, unless they entered it, and staff get none', async () => {
  const owner = await server.newOwner();
  const [partner, cleaner] = [
    await server.newMember(owner, { role: 'admin' }),
    await server.newMember(owner),
  ];
  const fields = {
    name: 'Nora\r\nEllison',
    email: 'nora@example.com',
    preferredDate: '2027-01-15',
    timeWindow: 'Morning',
  };
  const { body } = await book(owner.business, fields);
  await owner.post('/requests', NORA);
  await server.tasksDone();

  const mails = [owner, partner, cleaner].map(({ email }) =>
    server.mailsTo(email).filter(({ subject }) => subject.includes('booking request')),
  );
  assert.deepEqual(
    mails.map(({ length }) => length),
    [1, 2, 0],
  );
  const [[mail]] = mails;
  assert.equal(mail.subject, 'New booking request from Nora Ellison');
  assert.equal(mail.replyTo.text, 'nora@example.com');
  assert.ok(mail.text.includes(`${server.url}/app/requests/${body.id}`));
  assert.ok(mail.text.includes('Preferred date: Fri, Jan 15 · Morning'));
});

test('a replaced link stops working, and is never given out again', async () => {
  const owner = await server.newOwner({ name: 'Tide Tidy' });
  assert.equal(owner.business.slug, 'tide-tidy');
  const renewed = await owner.post('/business/slug');
  const namesake = await server.newOwner({ name: 'Tide Tidy' });

  assert.notEqual(namesake.business.slug, 'tide-tidy');
  assert.equal((await book(renewed)).status, 201);
  assertRefused(await book(owner.business), 404);
  assertRefused(await server.stranger().send('GET', '/public/tide-tidy'), 404);
  const page = await server.stranger().send('GET', '/book/tide-tidy');
  assert.equal(page.status, 404);
  assert.match(String(page.body), /<h1[^>]*>This booking link is not active</);
});

test("the form shows the business's words as text, and offers dates from the business's today", async () => {
  const { business } = await server.newOwner({ name: '<b>Mop</b> & Co', serviceTypes: ['"><i>Deep'] });
  server.setTime('2027-01-15T03:00:00Z');
  const page = String(await server.stranger().get(`/book/${business.slug}`));
  assert.match(page, /&lt;b>Mop&lt;\/b> &amp; Co/);
  assert.doesNotMatch(page, /<[bi]>/);
  assert.match(page, /min="2027-01-14"/);
});

test('anyone can fetch the current logo, and no other upload', async () => {
  const owner = await server.newOwner();
  const [logoKey, otherKey] = [await upload(owner, samplePhoto()), await upload(owner, samplePhoto())];
  await owner.patch('/business', { logoKey });

  const page = String(await server.stranger().get(`/book/${owner.business.slug}`));
  const [, address] = /class="logo" src="([^"]+)"/.exec(page);
  assert.equal((await server.stranger().send('GET', address)).headers.get('Content-Type'), 'image/webp');
  assertRefused(await server.stranger().send('GET', address.replace(logoKey, otherKey)), 404);
});
