import { rename, rm, writeFile } from 'node:fs/promises';
import { freePort } from '@dev/surroundings';
import { addJob, callerOf, eventually, newEmail } from '../support/callers';
import { fileForm, samplePdf, samplePhoto, upload } from '../support/files';
import { addInvoice, sentInvoice } from '../support/invoices';
import { connectStripe } from '../support/stripe';
import { expect, expectUnavailable, test, waitForChange } from './site';

const NO_MAIL = 'We could not send the email';
const NO_CARDS = 'Card payments are unavailable just now, so nothing has changed';
const NO_ASSISTANT = 'Assistant unavailable, try again';
const NO_FILES = 'Files cannot be reached just now';

/** A business with a logo and an invoice, on a server that reaches every outside service through a relay. */
async function relayedBusiness(site) {
  const { settings } = await site.bucket();
  const lines = {};
  for (const [line, name] of Object.entries({
    mail: 'SMTP_URL',
    stripe: 'STRIPE_API_URL',
    assistant: 'ASSISTANT_URL',
    bucket: 'S3_URL',
  })) {
    lines[line] = await site.relayTo(settings[name] ?? site.environment[name]);
    settings[name] = lines[line].url;
  }
  const server = await site.start(settings);
  const owner = await server.newOwner();
  const { logoKey } = await owner.patch('/business', { logoKey: await upload(owner, samplePhoto()) });
  const helen = await owner.post('/customers', { name: 'Helen Marsh', email: newEmail() });
  const invoice = await sentInvoice(owner, { customerId: helen.id });
  return { lines, server, owner, logoKey, helen, invoice, stripe: await connectStripe(server, owner) };
}

async function outsideServicesFail(site) {
  const { lines, server, owner, logoKey, helen, invoice, stripe } = await relayedBusiness(site);
  const { assistant, ...others } = lines;
  const setOthers = (state) => Object.values(others).forEach((line) => line[state]());
  const ask = () => owner.send('POST', '/assistant', { prompt: 'Summarise this week' });
  const askForCode = () => server.stranger().send('POST', '/auth/sign-in', { email: owner.email });
  const eachSaysSo = () =>
    Promise.all([
      expectUnavailable(askForCode(), NO_MAIL),
      expectUnavailable(stripe.pay(invoice), NO_CARDS),
      expectUnavailable(owner.send('POST', '/media', fileForm(samplePdf())), NO_FILES),
      expectUnavailable(owner.send('GET', `/media/${logoKey}`), NO_FILES),
      owner.get(`/invoices/${invoice.id}/pdf`),
    ]);

  assistant.down();
  await expectUnavailable(ask(), NO_ASSISTANT);
  assistant.silence();
  const assistantGivenUp = expectUnavailable(ask(), NO_ASSISTANT);

  await test.step('down', async () => {
    setOthers('down');
    await eachSaysSo();
    for (let tries = 0; tries < 5; tries++) await expectUnavailable(askForCode(), NO_MAIL);
  });

  const MAILS = 8;
  const mails = async (state) => (await owner.get(`/messages?state=${state}`)).items;
  await test.step('hanging', async () => {
    setOthers('silence');
    // Between them, these outnumber both the database connections and the workers.
    const refusals = Promise.all([eachSaysSo(), eachSaysSo(), eachSaysSo()]);
    await owner.post(`/invoices/${invoice.id}/email`);
    for (let count = 1; count < MAILS; count++) {
      await server
        .stranger()
        .post(`/public/${owner.business.slug}/requests`, { name: 'Nora', email: newEmail() });
    }
    await eventually(async () => (await mails('sending')).length >= 4, 'every mail worker to be stuck');

    await addJob(owner);
    await server.stranger().get(`/pay/${invoice.publicToken}`);
    await site.query(`update invoices set due_date = '2020-01-01'`);
    await site.addTask('markOverdue');
    await site.until(`select from invoices where status = 'overdue'`);
    expect(
      await site.query('select from messages where problem is not null'),
      'none had to time out first',
    ).toEqual([]);
    await refusals;
    await site.until(`select from messages where problem = 'unreachable'`);
  });

  await test.step('back', async () => {
    setOthers('down');
    setOthers('mend');
    await server.signIn(owner.email);
    await upload(owner, samplePdf());
    await stripe.checkout(invoice);
    await eventually(async () => (await mails('sent')).length === MAILS, 'the mail to go out');
    const notices = server.mailsTo(owner.email).filter(({ subject }) => subject.includes('booking request'));
    expect([notices.length, server.mailsTo(helen.email).length]).toEqual([MAILS - 1, 1]);
  });

  await assistantGivenUp;
  assistant.down();
  assistant.mend();
  expect((await ask()).status).toBe(200);
}

async function databaseFallsSilent(site) {
  const line = await site.relayTo(site.environment.DATABASE_URL);
  const [cutOff, other] = await Promise.all([
    site.start({ DATABASE_URL: line.url }),
    site.start({ PORT: await freePort() }),
  ]);
  const owner = await cutOff.newOwner();
  const { customerId, lines, dueDate } = await addInvoice(owner);

  // One write is left holding the business's lock, with others queued behind it.
  const numbering = await site.holdUp('counters');
  const writes = [1, 2, 3].map(() => owner.send('POST', '/invoices', { customerId, lines, dueDate }));
  await numbering.reached();
  line.silence();
  await numbering.release();
  const elsewhere = addInvoice(callerOf(other.url, owner.token), { customerId });
  for (const answer of [...writes, owner.send('GET', '/health')])
    await expectUnavailable(answer, 'Crewlark is unavailable');

  line.mend();
  expect((await elsewhere).number).toBe('INV-0002');
  await eventually(async () => (await owner.send('GET', '/health')).status === 200, 'the server to recover');
  const { answer } = await waitForChange(owner);
  expect((await addInvoice(owner, { customerId })).number).toBe('INV-0003');
  expect(await answer).toEqual({ changed: true });
  await other.stop();
  await site.addTask('markOverdue');
  await site.tasksDone();
}

async function mediaFolderFails(site) {
  const server = await site.start();
  const owner = await server.newOwner();
  const key = await upload(owner, samplePdf());
  const folder = site.environment.MEDIA_DIR;

  await rename(folder, `${folder}.away`);
  await writeFile(folder, 'No folder');
  await expectUnavailable(owner.send('POST', '/media', fileForm(samplePdf())), NO_FILES);
  await expectUnavailable(owner.send('GET', `/media/${key}`), NO_FILES);
  await addJob(owner);

  await rm(folder);
  await rename(`${folder}.away`, folder);
  expect(await owner.get(`/media/${key}`)).toEqual(samplePdf());
  expect(await site.query('select id from media')).toEqual([{ id: key }]);
}

// These mostly wait for deadlines, so they do it side by side.
test('whatever is down or hangs, the server says so, keeps the rest working, and catches up later', async ({
  newSite,
}) => {
  const stories = [
    test.step('mail, Stripe, the assistant and the bucket', () => newSite().then(outsideServicesFail)),
    test.step('a silent database', () => newSite().then(databaseFallsSilent)),
    test.step('the media folder', () => newSite().then(mediaFolderFails)),
  ];
  // If one fails, the others must end before their surroundings are removed.
  await Promise.allSettled(stories);
  await Promise.all(stories);
});
