/** A day's work is lost with its server. The commands are the manual's own, run as they stand. */
import { execFile } from 'node:child_process';
import { randomUUID as newId } from 'node:crypto';
import { readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { httpApi } from '@/services/api/httpApi';
import { accountEndpoints } from '@contracts/accounts';
import { scratchDatabase } from '@dev/postgres';
import { newSurroundings, spawnServer } from '@dev/surroundings';
import { addJob, assertRefused, callersOf, eventually } from '../support/callers';
import { samplePdf, upload } from '../support/files';
import { addInvoice, sentInvoice } from '../support/invoices';
import { connectStripe } from '../support/stripe';
import { newDevice } from '../sync/device';

const BEGAN = Date.now();
const hoursAgo = (hours) => new Date(BEGAN - hours * 3_600_000).toISOString();
const pricedAt = (unitPriceMinor) => ({ lines: [{ description: 'Deep clean', qty: 1, unitPriceMinor }] });

const undo = [];
test.afterEach(async () => {
  for (const step of undo.splice(0).reverse()) await step();
});

/** A server, and a shell in its folder with its settings. */
async function newSite() {
  const { environment, folder, standIns, remove } = await newSurroundings();
  undo.push(remove);
  for (const name of ['package.json', 'dist']) await symlink(path.resolve(name), path.join(folder, name));
  const empty = await scratchDatabase();
  undo.push(empty.drop);
  let running = await spawnServer(environment);
  undo.push(() => running.stop('SIGKILL'));

  async function shell(script) {
    const env = { PATH: process.env.PATH, HOME: folder, npm_config_update_notifier: 'false', ...environment };
    const { stdout, stderr } = await promisify(execFile)('sh', ['-ec', script], { cwd: folder, env });
    return stdout + stderr;
  }

  return {
    ...callersOf(running.url, standIns.mailbox),
    standIns,
    shell,
    /** Runs the block of the manual that begins with this command. */
    async asTheManualSays(command) {
      const blocks = (await readFile('docs/production.md', 'utf8')).split(/```(?:sh\n)?/);
      return shell(blocks.find((block) => block.startsWith(command)));
    },
    everyRow: async () =>
      (await shell('pg_dump --data-only --inserts "$DATABASE_URL"'))
        .match(/^INSERT INTO public\..*/gm)
        .sort(),
    async loseEverything() {
      await running.stop('SIGKILL');
      Object.assign(environment, { DATABASE_URL: empty.url, MEDIA_DIR: path.join(folder, 'new media') });
    },
    start: async () => (running = await spawnServer(environment)),
  };
}

async function phoneOf(site, { email, token, member, business }) {
  const device = newDevice(httpApi(site.url));
  undo.push(device.kill);
  const app = await device.launch({ email, token, member, business });
  const settled = () => eventually(async () => (await app.workspace.sync()) && app.queue().length === 0);
  await settled();
  return {
    email,
    device,
    app,
    settled,
    clockIn: (at) => app.workspace.change('clockIn', { id: newId(), at: hoursAgo(at) }),
    clockOut: ({ id }, at) => app.workspace.change('clockOut', { id, at: hoursAgo(at) }),
  };
}

/** What the books say of each card payment and its invoice. */
async function cardMoney(owner) {
  const books = {};
  for (const payment of (await owner.get('/payments')).items.filter(({ method }) => method === 'online')) {
    const { amountMinor, refundedMinor, status, disputed, needsRefund } = payment;
    const { number, publicToken, taxMinor, totalMinor } = await owner.get(`/invoices/${payment.invoiceId}`);
    const invoice = { number, publicToken, taxMinor, totalMinor };
    books[payment.providerRef] = { amountMinor, refundedMinor, status, disputed, needsRefund, invoice };
  }
  return books;
}

test('a backup comes back whole, and with it the hours and card payments that followed it', async () => {
  const site = await newSite();
  const ledger = site.standIns.stripe;
  const [owner, neighbour] = [await site.newOwner(), await site.newOwner({ name: 'Next Door' })];
  const [ana, ben] = [await site.newMember(owner), await site.newMember(owner, { name: 'Ben Okafor' })];
  const [stripe, neighboursOldStripe] = [
    await connectStripe(site, owner),
    await connectStripe(site, neighbour),
  ];
  async function payByCard(invoice, account = stripe) {
    const session = await account.checkout(invoice);
    await account.enterCard(session);
    return ledger.find(session.id);
  }

  const { id: customerId } = await owner.post('/customers', { name: 'Monthly Morgan' });
  // So many that the invoice's outline takes more than one of Stripe's metadata values.
  const visits = await Promise.all(Array.from({ length: 6 }, () => addJob(owner, { customerId })));
  const fileKey = await upload(owner, samplePdf());
  await owner.post('/documents', { title: 'Agreement', fileKey });
  const paidEarly = await payByCard(await sentInvoice(owner));
  const doomedRefund = await ledger.refund(paidEarly, 2000);
  const openPage = await stripe.checkout(await sentInvoice(owner));
  const [sent, leftUnpaid, draft] = [
    await sentInvoice(owner),
    await sentInvoice(owner),
    await addInvoice(owner),
  ];
  const [office, anas] = [await phoneOf(site, owner), await phoneOf(site, ana)];
  await anas.clockOut(await anas.clockIn(12), 11);
  const morning = await anas.clockIn(10);
  await anas.settled();

  await site.asTheManualSays('pg_dump');
  const backedUp = await site.everyRow();

  const lost = await test.step('work goes on after the backup', async () => {
    await anas.clockOut(morning, 8);
    const afternoon = await anas.clockIn(7);
    const bens = await phoneOf(site, await site.signIn(ben.email));
    await bens.clockOut(await bens.clockIn(6), 1);
    const newcomers = await phoneOf(site, await site.newMember(owner, { name: 'Cleo Park' }));
    await newcomers.clockOut(await newcomers.clockIn(5), 1);

    await ledger.failRefund(stripe.account, doomedRefund);
    await stripe.enterCard(openPage);
    await ledger.dispute(await payByCard(sent));
    await owner.patch(`/invoices/${draft.id}`, pricedAt(20000));
    await owner.post(`/invoices/${draft.id}/payment-link`);
    await owner.post(`/invoices/${draft.id}/payments`, { amountMinor: 5000 });
    await payByCard(draft);
    const lines = visits.map(({ id }) => ({ description: 'Visit', qty: 1, unitPriceMinor: 7500, jobId: id }));
    const monthly = await sentInvoice(owner, { customerId, lines });
    await ledger.refund(await payByCard(monthly), 1550);
    const ofNewCustomer = await sentInvoice(owner, pricedAt(7000));
    await payByCard(ofNewCustomer);
    const forgottenPage = await stripe.checkout(leftUnpaid);
    const { number: lastNumber } = await sentInvoice(owner);
    // The account's other sales push ours off the first page of its list.
    for (let sale = 0; sale < 100; sale++)
      ledger.open(stripe.account, { ...forgottenPage, metadata: {} }, '');

    const neighboursStripe = await connectStripe(site, neighbour);
    neighboursOldStripe.account.revoked = true;
    await payByCard(await sentInvoice(neighbour), neighboursStripe);

    for (const phone of [anas, bens, newcomers, office]) {
      await phone.settled();
      phone.device.setConnected(false);
    }
    await anas.clockOut(afternoon, 4);
    await anas.clockOut(await anas.clockIn(3), 2.5);
    await office.app.workspace.change('createCustomer', { id: newId(), name: 'Queued Quinn' });
    const money = await cardMoney(owner);
    return { bens, newcomers, monthly, ofNewCustomer, forgottenPage, lastNumber, neighboursStripe, money };
  });

  await test.step('an empty database takes every row of the backup', async () => {
    await site.loseEverything();
    await site.asTheManualSays('pg_restore');
    expect(await site.everyRow()).toEqual(backedUp);
  });

  await test.step('the command finds the payments, and a second run changes only the epoch', async () => {
    const report = await site.asTheManualSays('npm run restored');
    expect(report).toContain(`${owner.business.slug}: 5 payments found`);
    expect(report).toContain('next-door: A call to Stripe failed (bad_key)');
    const records = async () => (await site.everyRow()).filter((row) => !row.includes('public.stamps'));
    const once = await records();
    expect(await site.shell('npm run restored')).toContain('0 payments found');
    expect(await records()).toEqual(once);
    await site.start();
  });

  await test.step('files, payments, refunds and disputes are as they were', async () => {
    expect(await owner.get(`/media/${fileKey}`)).toEqual(samplePdf());
    expect(await cardMoney(owner)).toEqual(lost.money);
    const toReview = (await owner.get('/payments')).items.filter(
      (payment) => payment.toReview === 'restored',
    );
    expect(Object.fromEntries(toReview.map(({ invoiceId, note }) => [invoiceId, note]))).toEqual({
      [draft.id]: expect.stringContaining('The other $50.00 had been paid'),
      [lost.monthly.id]: expect.stringContaining('rebuilt'),
      [lost.ofNewCustomer.id]: expect.stringContaining('rebuilt'),
    });
  });

  await test.step('nobody pays or is billed twice, and no invoice number comes again', async () => {
    assertRefused(await stripe.pay(lost.monthly), 409, 'wrong_status');
    expect((await owner.get('/jobs')).items).toMatchObject(
      visits.map(() => ({ invoiceId: lost.monthly.id })),
    );
    expect([lost.forgottenPage.status, stripe.sessions().at(-1).status]).toEqual(['expired', 'open']);
    const { number } = await addInvoice(owner);
    expect([lost.lastNumber, number]).toEqual(['INV-0008', 'INV-0201']);
    const notice = await eventually(() =>
      site.mailsTo(owner.email).find(({ subject }) => /restored/.test(subject)),
    );
    expect(notice.text).toContain(number);
  });

  await test.step('devices start over, keep their queues, and send their hours again', async () => {
    const { bens, newcomers } = lost;
    const phones = [anas, bens, newcomers, office];
    for (const { device } of phones) device.setConnected(true);
    for (const { app, email } of [bens, newcomers]) {
      await eventually(() => app.status() === 'signedOut');
      await app.mailCode(email);
      await app.signIn(email, site.lastCodeFor(email));
    }
    const { inviteCode } = await owner.get('/business');
    expect(inviteCode).not.toBe(owner.business.inviteCode);
    await newcomers.app.enter(accountEndpoints.join, { inviteCode, name: 'Cleo Park' });
    for (const phone of phones) await phone.settled();

    const minutesOn = ({ app }) =>
      app
        .shown('timeEntries')
        .map(({ minutes }) => minutes)
        .sort((a, b) => a - b);
    expect(phones.map(minutesOn)).toEqual([[30, 60, 120, 180], [300], [240], [30, 60, 120, 180, 240, 300]]);
    expect(office.app.shown('timeClaims')).toEqual([]);
    for (const kind of ['customers', 'invoices']) {
      expect(new Set(office.app.shown(kind))).toEqual(new Set((await owner.get(`/${kind}`)).items));
    }
    expect((await owner.get('/customers?q=Quinn')).items).toHaveLength(1);
  });

  await test.step('a key that was lost too finds its payments once it is pasted again', async () => {
    expect((await neighbour.get('/business')).paymentKeyRefused).toBe(true);
    await neighbour.put('/business/payments', { secretKey: lost.neighboursStripe.secretKey });
    await eventually(async () => (await neighbour.get('/invoices?status=paid')).items.length === 1);
  });
});
