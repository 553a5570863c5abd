import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { simpleParser } from 'mailparser';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { newSurroundings, spawnServer } from '@dev/surroundings';
import { callersOf, eventually, newEmail } from '../support/callers';
import { fileForm, samplePdf } from '../support/files';
import { sentInvoice } from '../support/invoices';

const KEYS = {
  mail: 'mail-password',
  assistant: 'assistant-key',
  bucketId: 'AKIABUCKETKEYID',
  bucket: 'bucket-secret',
  stripe: 'rk_test_short',
  webhook: 'whsec_short',
  door: 'Door 4417#',
};

/** Outside services at their worst: they refuse, and quote all that they were sent. */
async function indiscreetServices() {
  const mailbox = { mails: [], refusing: false };
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ password }, _session, done) => done(null, { user: password }),
    async onData(stream, { envelope, user }, done) {
      const { subject, text } = await simpleParser(stream);
      mailbox.mails.push({ subject, recipients: envelope.rcptTo.map(({ address }) => address) });
      const quoting = Object.assign(new Error(`${user}, we will not take "${subject}": ${text}`), {
        responseCode: 451,
      });
      done(mailbox.refusing ? quoting : null);
    },
  });
  const web = createServer(({ url, headers }, response) =>
    response.writeHead(400).end(JSON.stringify({ error: { message: `${url} ${headers.authorization}` } })),
  );
  await Promise.all([smtp, web].map((listener) => once(listener.listen(0, '127.0.0.1'), 'listening')));
  const url = `http://127.0.0.1:${web.address().port}`;
  return {
    mailbox,
    url,
    settings: {
      SMTP_URL: `smtp://crewlark:${KEYS.mail}@127.0.0.1:${smtp.server.address().port}`,
      ASSISTANT_URL: url,
      ASSISTANT_KEY: KEYS.assistant,
      S3_URL: `${url}/bucket`,
      S3_ACCESS_KEY_ID: KEYS.bucketId,
      S3_SECRET_ACCESS_KEY: KEYS.bucket,
    },
    close: () => [smtp, web].forEach((listener) => listener.close()),
  };
}

test('no token, code or key gets into the log, even when the services and the queries that fail quote them', async () => {
  const [{ environment, remove }, outside] = await Promise.all([newSurroundings(), indiscreetServices()]);
  const start = (settings) =>
    spawnServer({ ...environment, ...outside.settings, ...settings }, undefined, { showsErrors: false });
  const database = new pg.Client({ connectionString: environment.DATABASE_URL });
  await database.connect();
  const processes = [await start()];
  const log = () => processes.map((running) => running.log()).join('');

  try {
    const server = callersOf(processes[0].url, outside.mailbox);
    const owner = await server.newOwner();
    await owner.put('/business/payments', { secretKey: KEYS.stripe, webhookSecret: KEYS.webhook });
    const { id: customerId } = await owner.post('/customers', { name: 'Helen', email: newEmail() });
    const { id, publicToken } = await sentInvoice(owner, { customerId });
    const archive = await owner.post('/exports/archive');
    for (const path of [`/pay/${publicToken}`, `/pay/${publicToken}/%E0%A4%A`, archive.path])
      await server.stranger().send('GET', path);

    await processes[0].stop();
    processes.push(await start({ STRIPE_API_URL: outside.url }));
    outside.mailbox.refusing = true;
    async function fail(caller, method, path, body) {
      const before = log().length;
      expect((await caller.send(method, path, body)).status, path).toBeGreaterThanOrEqual(400);
      await eventually(() => log().length > before, `a line about ${path}`);
    }
    await fail(server.stranger(), 'POST', '/auth/sign-in', { email: newEmail() });
    await fail(server.stranger(), 'POST', `/public/invoices/${publicToken}/checkout`);
    await fail(owner, 'POST', '/assistant', { prompt: KEYS.door });
    await fail(owner, 'POST', '/media', fileForm(samplePdf()));
    await owner.post(`/invoices/${id}/email`);
    await eventually(() => /answered 451[^]*answered 451/.test(log()), 'a line about the mail');

    // PostgreSQL's error holds the whole row that failed, and Drizzle's the values of its query.
    for (const table of ['places', 'invoices', 'businesses', 'sign_in_codes'])
      await database.query(`alter table ${table} add constraint broken check (false) not valid`);
    await fail(owner, 'POST', '/places', { customerId, address: '16 Driftwood Ave', crewNotes: KEYS.door });
    await fail(owner, 'PATCH', `/invoices/${id}`, { notes: 'Thank you' });
    await fail(owner, 'PATCH', '/business', { name: 'Harbor' });
    await fail(server.stranger(), 'POST', '/auth/sign-in', { email: newEmail() });
    await database.query('alter table media rename to broken');
    await server
      .stranger()
      .send('GET', archive.path)
      .catch(() => 'The download breaks off.');
    await database.query(`select graphile_worker.add_job('sendMessages', $1)`, [{ businessId: KEYS.door }]);
    await eventually(() => /sendMessages.*invalid input/.test(log()), 'a line about the task');
    await processes[1].stop();

    const codes = outside.mailbox.mails.flatMap(({ subject }) => /^\d{6}/.exec(subject) ?? []);
    const secrets = [
      ...Object.values(KEYS),
      environment.APP_SECRET,
      owner.token,
      owner.business.inviteCode,
      publicToken,
      archive.path.split('.').at(-1),
      '@example.com',
    ];
    expect(log()).toContain('violates check constraint');
    expect(
      secrets.filter((secret) => log().includes(secret)),
      log(),
    ).toEqual([]);
    expect(codes.length).toBeGreaterThan(1);
    expect(log()).not.toMatch(new RegExp(`\\b(${codes.join('|')})\\b`));
  } finally {
    await Promise.all([...processes.map(({ stop }) => stop()), database.end()]);
    outside.close();
    await remove();
  }
});
