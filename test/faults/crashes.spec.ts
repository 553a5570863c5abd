import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { eventually, newEmail } from '../support/callers';
import { sentInvoice, USUAL_LINES } from '../support/invoices';
import { payableInvoice } from '../support/stripe';
import { expect, expectUnavailable, test, waitForChange } from './site';

/** Devices that create invoices without a pause. As the app does, each repeats a write until it is answered. */
async function busyOffice(owner) {
  const { id: customerId } = await owner.post('/customers', { name: 'Helen Marsh' });
  const acknowledged = [];
  let open = true;

  async function device() {
    while (open) {
      const key = randomUUID();
      const fields = { customerId, lines: USUAL_LINES, dueDate: '2099-01-28', notes: key };
      const { status, body } = await eventually(async () => {
        const answer = await owner
          .send('POST', '/invoices', fields, { 'Idempotency-Key': key })
          .catch(() => null);
        return answer?.status !== 503 && answer;
      });
      expect(status, body.message).toBe(201);
      acknowledged.push(`${body.number} ${key}`);
    }
  }
  const devices = Promise.all(Array.from({ length: 6 }, device));

  return {
    makesHeadway() {
      const goal = acknowledged.length + 10;
      return Promise.race([devices, eventually(() => acknowledged.length >= goal, 'more invoices')]);
    },
    /** Every acknowledged invoice is there once, no other is, and no number is missing. */
    async audit(site) {
      open = false;
      await devices;
      const stored = await site.query('select number, notes from invoices where customer_id = $1', [
        customerId,
      ]);
      expect(stored.map(({ number, notes }) => `${number} ${notes}`).sort()).toEqual(acknowledged.sort());
      const places = stored.map(({ number }) => Number(number.replace('INV-', '')));
      expect(places.sort((a, b) => a - b)).toEqual(stored.map((_, index) => index + 1));
    },
  };
}

/** Leaves a background task in the middle of closing a voided invoice's checkout, on a line that has gone silent. */
async function taskHalfWay(site, server, stripeLine) {
  const { owner, stripe, invoice } = await payableInvoice(server);
  await stripe.checkout(invoice);
  stripeLine.silence();
  await owner.post(`/invoices/${invoice.id}/void`);
  await site.until(
    `select from graphile_worker.jobs where task_identifier = 'closeCheckout' and attempts > 0`,
  );
  return {
    finished: () => eventually(() => stripe.sessions()[0].status === 'expired', 'the task to finish'),
  };
}

test('a killed server loses no write and repeats none, and its successor takes up its background work', async ({
  site,
}) => {
  const stripeLine = await site.relayTo(site.environment.STRIPE_API_URL);
  const first = await site.start({ STRIPE_API_URL: stripeLine.url });
  const task = await taskHalfWay(site, first, stripeLine);
  const office = await busyOffice(await first.newOwner());
  await office.makesHeadway();

  // One write has taken its number, and no more.
  const invoices = await site.holdUp('invoices');
  await invoices.reached();
  await first.stop('SIGKILL');
  await invoices.release();
  const second = await site.start();
  await office.makesHeadway();

  // One write commits after its server has died, so its device never hears of that.
  await site.query(`create table gate ();
    create function pass_gate() returns trigger language plpgsql as 'begin delete from gate; return null; end';
    create constraint trigger at_commit after insert on invoices initially deferred
      for each row execute function pass_gate()`);
  const commits = await site.holdUp('gate');
  await commits.reached();
  await second.stop('SIGKILL');
  await commits.release();
  await site.start();
  await office.makesHeadway();

  await office.audit(site);
  await task.finished();
});

test('a server whose database connections are cut says so, loses nothing, and recovers unaided', async ({
  site,
}) => {
  const line = await site.relayTo(site.environment.DATABASE_URL);
  const stripeLine = await site.relayTo(site.environment.STRIPE_API_URL);
  const server = await site.start({ DATABASE_URL: line.url, STRIPE_API_URL: stripeLine.url });
  const owner = await server.newOwner();
  const helen = await owner.post('/customers', { name: 'Helen Marsh', email: newEmail() });
  const invoice = await sentInvoice(owner, { customerId: helen.id });
  const office = await busyOffice(await server.newOwner());

  for (let cuts = 0; cuts < 3; cuts++) {
    await office.makesHeadway();
    await site.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and application_name <> 'test'`);
  }
  await office.audit(site);

  // The database goes away under a task, which then cannot even be marked as failed.
  const task = await taskHalfWay(site, server, stripeLine);
  line.down();
  stripeLine.down();
  await eventually(() => server.log().includes('Failed task'), 'the task to fail');

  for (const call of [
    ['GET', '/health'],
    ['GET', '/jobs'],
    ['POST', '/customers', { name: 'Felix Grant' }],
  ]) {
    await expectUnavailable(owner.send(...call), 'Crewlark is unavailable just now');
  }
  for (const path of [`/book/${owner.business.slug}`, `/pay/${invoice.publicToken}`]) {
    const { status, headers, body } = await server.stranger().send('GET', path);
    expect([status, headers.get('content-type')]).toEqual([503, 'text/html; charset=utf-8']);
    expect(String(body)).toMatch(/Back in a moment.*Try again/);
  }
  await eventually(() => server.log().includes('The database cannot be reached'), 'a line in the log');

  line.mend();
  stripeLine.mend();
  await owner.post(`/invoices/${invoice.id}/email`);
  await eventually(
    async () => (await owner.get(`/invoices/${invoice.id}`)).mail.state === 'sent',
    'the mail',
  );
  await task.finished();
  const { answer } = await waitForChange(owner);
  await owner.post('/customers', { name: 'Felix Grant' });
  expect(await answer).toEqual({ changed: true });
});

test('SIGTERM lets a request finish, ends the waits of devices, and exits though connections stay open', async ({
  site,
}) => {
  const server = await site.start();
  const owner = await server.newOwner();
  const { answer } = await waitForChange(owner);
  const unused = connect(site.environment.PORT, '127.0.0.1').on('error', () => {});
  await once(unused, 'connect');
  const customers = await site.holdUp('customers');
  const writing = owner.post('/customers', { name: 'Helen Marsh' });
  await customers.reached();

  const exit = server.stop('SIGTERM');
  await answer;
  await customers.release();

  expect(await site.query('select id from customers where id = $1', [(await writing).id])).toHaveLength(1);
  // A server that has to give up waiting exits with 1.
  expect(await exit).toBe(0);
});
