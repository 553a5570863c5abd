import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { scratchDatabase } from '@dev/postgres';
import { openDatabase, prepared } from '@server/db/database';
import { readSettings } from '@server/settings';

const required = {
  DATABASE_URL: 'postgres://crewlark@db/crewlark',
  PUBLIC_URL: 'https://crewlark.example/',
  APP_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://mail.example:587',
  MAIL_FROM: 'Crewlark <mail@crewlark.example>',
  MEDIA_DIR: 'media',
};

test('the optional settings have safe defaults', () => {
  const { HOST, TRUST_PROXY, PUBLIC_URL, STRIPE_API_URL } = readSettings(required);
  assert.deepEqual(
    [HOST, TRUST_PROXY, PUBLIC_URL, STRIPE_API_URL],
    ['127.0.0.1', 0, 'https://crewlark.example', 'https://api.stripe.com'],
  );
});

test('a missing setting is named', () => {
  for (const name of Object.keys(required)) {
    assert.throws(() => readSettings({ ...required, [name]: '' }), {
      message: new RegExp(`^${name} is missing`),
    });
  }
  assert.throws(
    () => readSettings({ ...required, ASSISTANT_URL: 'http://model.example/v1' }),
    /ASSISTANT_MODEL is missing/,
  );
});

test('every missing setting is named at once', () => {
  assert.throws(
    () => readSettings({}),
    ({ message }) => String(message.match(/^\w+/gm)) === String(Object.keys(required)),
  );
});

test('a malformed setting is named, and its value is not repeated', () => {
  const malformed = [
    ['DATABASE_URL', 'mysql://root:hunter2@db'],
    ['DATABASE_CONNECTIONS', '3'],
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'http://crewlark.example'],
    ['PUBLIC_URL', 'crewlark.example'],
    ['APP_SECRET', 'hunter2'],
    ['SMTP_URL', 'mail.example'],
    ['MAIL_FROM', 'Nobody'],
    ['TRUST_PROXY', 'true'],
    ['STRIPE_API_URL', 'http://stripe.example'],
  ];
  for (const [name, value] of malformed) {
    assert.throws(
      () => readSettings({ ...required, [name]: value }),
      ({ message }) => message.startsWith(`${name} must`) && !message.includes(value),
    );
  }
});

test("instants are read in UTC, whatever zone the database's address asks for", async (t) => {
  const { url, drop } = await scratchDatabase();
  const inTokyo = new URL(url);
  inTokyo.searchParams.set('options', '-c TimeZone=Asia/Tokyo');
  const database = openDatabase(inTokyo.href, 2);
  t.after(() => database.close().then(drop));
  for (const at of ['2027-01-14T15:00:00.000Z', '2027-01-14T15:00:00.500Z', '1900-01-01T00:00:00.007Z']) {
    assert.deepEqual(await prepared(database.db, sql`select ${at}::timestamptz as at`), [{ at }]);
  }
});
