import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, newEmail } from '../support/callers';
import { serverForTests } from '../support/server';

const server = serverForTests();
const business = {
  name: 'Tidy Co',
  ownerName: 'Dana',
  currency: 'usd',
  defaultTaxRate: 0,
  timeZone: 'Europe/Zurich',
};

async function mailedCode(email = newEmail()) {
  const { status } = await server.stranger().send('POST', '/auth/sign-in', { email });
  assert.equal(status, 202);
  return { email, code: server.lastCodeFor(email) };
}
const tryCode = (attempt) => server.stranger().send('POST', '/auth/sign-in', attempt);

test('a code works once, whatever the case and spaces of the email', async () => {
  const { email, code } = await mailedCode();
  const { status, body } = await tryCode({ email: `  ${email.toUpperCase()} `, code });
  assert.deepEqual([status, body.member, body.business], [200, null, null]);
  assertRefused(await tryCode({ email, code }), 401, 'wrong_code');
});

test('a code survives four wrong tries and dies at the fifth, also when they come at once', async () => {
  for (const [wrongTries, expected] of [
    [4, 200],
    [5, 401],
  ]) {
    const { email, code } = await mailedCode();
    await Promise.all(Array.from({ length: wrongTries }, () => tryCode({ email, code: 'wrong' })));
    assert.equal((await tryCode({ email, code })).status, expected);
  }
});

test('a code lasts ten minutes', async () => {
  server.setTime('2027-01-14T10:00:00Z');
  const [early, late] = [await mailedCode(), await mailedCode()];
  server.setTime('2027-01-14T10:09:59Z');
  assert.equal((await tryCode(early)).status, 200);
  server.setTime('2027-01-14T10:10:00Z');
  assertRefused(await tryCode(late), 401);
});

test('neither codes nor tokens are stored as they were given out', async () => {
  const { token } = await server.signIn();
  const { code } = await mailedCode();
  const stored = JSON.stringify(
    await server.query('select code_hash from sign_in_codes union all select token_hash from sessions'),
  );
  assert.ok(!stored.includes(token) && !stored.includes(code));
});

test('a token ends after 30 days unused, and use keeps it going', async () => {
  server.setTime('2027-01-01T00:00:00Z');
  const [busy, idle] = [await server.signIn(), await server.signIn()];
  server.setTime('2027-01-30T00:00:00Z');
  await busy.get('/me');
  server.setTime('2027-02-01T00:00:00Z');
  assert.equal((await busy.send('GET', '/me')).status, 200);
  assertRefused(await idle.send('GET', '/me'), 401, 'signed_out');
});

test('signing out ends that session only', async () => {
  const phone = await server.signIn();
  const desk = await server.signIn(phone.email);
  assert.equal((await phone.send('POST', '/auth/sign-out')).status, 204);
  assertRefused(await phone.send('GET', '/me'), 401);
  assert.equal((await desk.send('GET', '/me')).status, 200);
});

test('a business takes its country from its time zone, and a person has one business at a time', async () => {
  const person = await server.signIn();
  assertRefused(await person.send('GET', '/jobs'), 403);
  const key = { 'Idempotency-Key': 'founding' };
  const [first, repeat] = await Promise.all([1, 2].map(() => person.post('/businesses', business, key)));
  assert.deepEqual(
    [first.business.country, first.business.currency, first.member.role],
    ['CH', 'USD', 'admin'],
  );
  assert.deepEqual(repeat, first);
  assertRefused(await person.send('POST', '/businesses', business), 409, 'already_member');
});

test('an unknown currency, zone or country is refused under its field', async () => {
  const person = await server.signIn();
  for (const field of ['currency', 'timeZone', 'country']) {
    const answer = await person.send('POST', '/businesses', { ...business, [field]: 'Atlantis' });
    assertRefused(answer, 400);
    assert.deepEqual(Object.keys(answer.body.fields), [field]);
  }
});

test('joining takes over the record that an admin made, and never shows staff the invite code', async () => {
  const owner = await server.newOwner();
  const person = await server.signIn();
  const added = await owner.post('/members', {
    name: 'Ana',
    email: person.email.toUpperCase(),
    hourlyWageMinor: 2100,
  });
  assertRefused(await person.send('POST', '/auth/join', { inviteCode: 'NOTACODE', name: 'Ana' }), 404);

  const joined = await person.post('/auth/join', {
    inviteCode: ` ${owner.business.inviteCode.toLowerCase()} `,
    name: 'Ana Reyes',
  });
  assert.deepEqual([joined.member.id, joined.member.hourlyWageMinor], [added.id, 2100]);
  const seen = [
    joined,
    await server.signIn(person.email),
    ...(await Promise.all(['/me', '/business', '/sync'].map((path) => person.get(path)))),
  ];
  assert.ok(!JSON.stringify(seen).includes(owner.business.inviteCode));
});
