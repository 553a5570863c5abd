import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJob, assertRefused, newEmail } from '../support/callers';
import { sentInvoice } from '../support/invoices';
import { mailingServer } from '../support/mail';

const { server, business, subjects, failing, tried } = mailingServer();

const VISITS = ['visitConfirmed', 'visitMoved', 'visitCancelled'];
const slot = (day, hour = 14) => ({
  start: `2027-03-${day}T${hour}:00:00.000Z`,
  end: `2027-03-${day}T${hour + 2}:00:00.000Z`,
});

test('nothing is mailed until it is turned on, and turning it on sends no backlog', async () => {
  const { owner, customer, wait, turnOn } = await business();
  const helen = await customer();
  await addJob(owner, { customerId: helen.id, ...slot(11) });
  await owner.post('/requests', { name: 'Helen', email: helen.email });
  await owner.post(`/invoices/${(await sentInvoice(owner, { customerId: helen.id })).id}/payments`);
  await turnOn(...VISITS, 'requestReceived', 'paymentReceived');
  await wait(30);
  assert.deepEqual(subjects(helen), []);
  assert.deepEqual((await owner.get('/messages')).items, []);
});

test("a visit is told after ten quiet minutes, once, in the business's name and without any note", async () => {
  const { owner, customer, wait } = await business(...VISITS);
  await owner.patch('/business', { replyToEmail: 'office@harbor.example' });
  const helen = await customer({ notes: 'SECRET' });
  const { address } = await owner.post('/places', {
    customerId: helen.id,
    address: '2 Pier Rd',
    crewNotes: 'SECRET',
  });
  const job = await addJob(owner, {
    customerId: helen.id,
    address,
    title: 'SECRET',
    notes: 'SECRET',
    ...slot(10),
  });
  await wait(9);
  await owner.patch(`/jobs/${job.id}`, slot(11));
  await wait(9);
  assert.deepEqual(subjects(helen), []);
  await wait(1);
  await wait(20);
  assert.deepEqual(subjects(helen), ['Your visit is confirmed: Thu, Mar 11 at 9:00 AM']);

  const [mail] = server.mailsTo(helen.email);
  const [message] = (await owner.get('/messages')).items;
  assert.deepEqual(
    [mail.from.value[0].name, mail.replyTo.text, mail.messageId, message.state],
    ['Harbor Shine Cleaning', 'office@harbor.example', `<${message.id}@crewlark.example>`, 'sent'],
  );
  assert.match(mail.text, /2 Pier Rd/);
  assert.doesNotMatch(mail.text, /SECRET/);

  await owner.patch(`/jobs/${job.id}`, slot(12));
  await owner.patch(`/jobs/${job.id}`, slot(12, 18));
  await wait(10);
  assert.match(server.mailsTo(helen.email)[1].text, /Fri, Mar 12 at 1:00 PM \(was Thu, Mar 11 at 9:00 AM\)/);
  await owner.delete(`/jobs/${job.id}`);
  await wait(10);
  assert.deepEqual(subjects(helen).slice(2), ['Your visit is cancelled: Fri, Mar 12 at 1:00 PM']);
});

test('a queued mail is dropped if it is undone, muted or turned off before it goes', async () => {
  const { owner, customer, wait } = await business(...VISITS);
  for (const undo of [
    (job) => owner.patch(`/jobs/${job.id}`, { status: 'cancelled' }),
    (job) => owner.patch(`/customers/${job.customerId}`, { mutedMessages: ['visitConfirmed'] }),
    (job) => owner.delete(`/customers/${job.customerId}`),
    () => owner.patch('/business/messaging', { on: { visitConfirmed: false } }),
  ]) {
    const helen = await customer();
    await undo(await addJob(owner, { customerId: helen.id, ...slot(11) }));
    await wait(10);
    assert.deepEqual(subjects(helen), [], String(undo));
  }
});

test('a new series is one mail and so is its edit; a new price, its growing and a merge are none', async () => {
  const { owner, customer, wait } = await business(...VISITS);
  const [helen, twin] = [await customer(), await customer()];
  const { id } = await owner.post('/series', {
    customerId: helen.id,
    title: 'Weekly',
    firstDate: '2027-03-10',
    startTime: '09:00',
    durationMinutes: 120,
    repeat: { every: 1, unit: 'week' },
  });
  await wait(10);
  await owner.post(`/series/${id}/edit`, { from: '2027-03-15', startTime: '13:00' });
  await wait(10);
  await wait(9 * 24 * 60);
  await owner.post('/series/prices', { from: '2027-04-01', prices: [{ seriesId: id, priceMinor: 9000 }] });
  await wait(9 * 24 * 60);
  await server.runTask('keepSeriesAhead');
  await owner.post(`/customers/${twin.id}/merge`, { otherId: helen.id });
  await wait(10);
  assert.deepEqual(subjects(helen), [
    'Your visits are confirmed, from Wed, Mar 10 at 9:00 AM',
    'Your visits have moved, from Wed, Mar 17 at 1:00 PM',
  ]);
  assert.deepEqual(subjects(twin), []);
});

test('an import of schedules, and its Undo, mail nobody', async () => {
  const { owner, customer, wait } = await business(...VISITS);
  const helen = await customer();
  const form = new FormData();
  form.set(
    'file',
    new Blob([
      `Customer,Service,Repeats,First date,Start time,Duration\n${helen.name},Standard clean,weekly,2027-03-10,09:00,2 hours\n`,
    ]),
    'visits.csv',
  );
  await owner.post('/imports/schedules?from=2027-03-09', form);
  await wait(10);
  assert.ok((await owner.get('/jobs')).items.length > 20);
  await owner.post(`/imports/${(await owner.get('/imports')).items[0].id}/undo`);
  await wait(10);
  assert.deepEqual(subjects(helen), []);
});

test('a reminder goes once, by day, on the day before', async () => {
  const { owner, customer, wait } = await business('visitReminder');
  const [helen, walter] = [await customer(), await customer()];
  await addJob(owner, { customerId: helen.id, ...slot(10) });
  await addJob(owner, { customerId: helen.id, ...slot(10, 19) });
  const calledOff = await addJob(owner, { customerId: walter.id, ...slot(10) });
  await owner.patch(`/jobs/${calledOff.id}`, { status: 'cancelled' });
  await wait(60);
  await wait(21 * 60);
  assert.deepEqual(subjects(helen), []);
  await wait(60);
  await wait(60);
  assert.deepEqual(
    [subjects(helen), subjects(walter)],
    [['Reminder: we are coming on Wed, Mar 10 at 9:00 AM'], []],
  );
  assert.match(server.mailsTo(helen.email)[0].text, /2:00 PM/);
});

test("a request is acknowledged without a stranger's words, and declined without the reason", async () => {
  const { owner, wait } = await business('requestReceived', 'requestDeclined');
  const nora = {
    email: newEmail('nora'),
    name: 'SPAM',
    serviceType: 'SPAM',
    timeWindow: 'SPAM',
    notes: 'SPAM',
  };
  const { id } = await server.stranger().post(`/public/${owner.business.slug}/requests`, nora);
  await server.tasksDone();
  await owner.post(`/requests/${id}/decline`);
  await owner.post(`/requests/${id}/reopen`);
  await wait(10);
  assert.deepEqual(subjects(nora), ['Harbor Shine Cleaning has your booking request']);

  await owner.post(`/requests/${id}/decline`, { reason: 'SECRET' });
  await wait(10);
  assert.deepEqual(subjects(nora).slice(1), ['About your booking request to Harbor Shine Cleaning']);
  for (const { text } of server.mailsTo(nora.email)) assert.doesNotMatch(text, /SPAM|SECRET/);
});

test('one cheque for two invoices is one receipt, and a payment reversed at once is none', async () => {
  const { owner, customer, wait } = await business('paymentReceived');
  const helen = await customer();
  const first = await sentInvoice(owner, { customerId: helen.id, dueDate: '2027-03-20' });
  await sentInvoice(owner, { customerId: helen.id });
  const slip = await owner.post(`/invoices/${first.id}/payments`);
  await owner.post(`/payments/${slip.id}/reverse`, { reason: 'Wrong customer' });
  await wait(10);
  await owner.post(`/customers/${helen.id}/payments`, { amountMinor: 15000 });
  await wait(10);
  assert.deepEqual(subjects(helen), ['Payment received: $150.00']);
  assert.match(server.mailsTo(helen.email)[0].text, /INV-0001. Nothing is left[^]*INV-0002. \$56.76 is left/);
});

test('a mail is tried again under the same Message-ID, and fails after a day', async () => {
  const { owner, customer, wait } = await business(...VISITS);
  const helen = await customer();
  failing.set(helen.email, {});
  await addJob(owner, { customerId: helen.id, ...slot(11) });
  await wait(10);
  const read = async () => (await owner.get('/messages')).items[0];
  let message = await read();
  while (message.state === 'queued') {
    server.setTime(message.sendAt);
    await server.runTask('sendDueMessages');
    message = await read();
  }
  assert.deepEqual(
    [message.state, message.problem, message.sendAt],
    ['failed', 'unreachable', '2027-03-09T15:10:00.000Z'],
  );
  assert.deepEqual(
    tried.filter(({ to }) => to === helen.email).map(({ id }) => id),
    Array(message.attempts).fill(message.id),
  );
  assert.equal((await owner.post(`/messages/${message.id}/dismiss`)).state, 'dismissed');
});

test('a refused mail fails at once, and two retries send it once, to the corrected address', async () => {
  const { owner, customer, wait } = await business(...VISITS);
  const helen = await customer();
  failing.set(helen.email, { permanent: true });
  await addJob(owner, { customerId: helen.id, ...slot(11) });
  await wait(10);
  const [{ id }] = (await owner.get('/messages?state=failed')).items;
  const corrected = await owner.patch(`/customers/${helen.id}`, { email: newEmail() });
  for (let tries = 0; tries < 2; tries++) {
    await owner.post(`/messages/${id}/retry`);
    await server.tasksDone();
  }
  assert.equal(subjects(corrected).length, 1);
});

test('a refused mail about a booking request is shown, and a refused invoice waits as undelivered', async () => {
  const { owner, customer } = await business();
  const helen = await customer();
  const invoice = await sentInvoice(owner, { customerId: helen.id });
  for (const { email } of [owner, helen]) failing.set(email, { permanent: true });
  await server
    .stranger()
    .post(`/public/${owner.business.slug}/requests`, { name: 'Nora', email: newEmail() });
  await owner.post(`/invoices/${invoice.id}/email`);
  await server.tasksDone();
  const { items } = await owner.get('/messages?state=failed');
  assert.deepEqual(
    items.map(({ mail }) => mail.subject),
    ['New booking request from Nora'],
  );
  assert.equal((await owner.get(`/invoices/${invoice.id}`)).undelivered, 'refused');

  const { email } = await owner.patch(`/customers/${helen.id}`, { email: newEmail() });
  const [{ id }] = (await owner.get(`/messages?recipientId=${helen.id}`)).items;
  await owner.post(`/messages/${id}/retry`);
  await server.tasksDone();
  const { mail, undelivered } = await owner.get(`/invoices/${invoice.id}`);
  assert.deepEqual([mail.state, mail.to, undelivered], ['sent', email, null]);
});

test('an invoice that is voided, or whose customer loses their email, while its mail waits is not mailed', async () => {
  const { owner, customer, wait } = await business();
  const [helen, felix] = [await customer(), await customer()];
  const [voided, stranded] = await Promise.all(
    [helen, felix].map(async ({ id, email }) => {
      failing.set(email, { permanent: false });
      return owner.post(`/invoices/${(await sentInvoice(owner, { customerId: id })).id}/email`);
    }),
  );
  await server.tasksDone();
  await owner.post(`/invoices/${voided.id}/void`);
  await owner.patch(`/customers/${felix.id}`, { email: null });
  for (const { email } of [helen, felix]) failing.delete(email);
  await wait(1);
  const { mail, undelivered } = await owner.get(`/invoices/${stranded.id}`);
  assert.deepEqual([subjects(helen), subjects(felix), mail, undelivered], [[], [], null, 'no_email']);
});

test('several workers at once send each of many mails once', async () => {
  const { owner, customer, wait } = await business(...VISITS);
  const customers = await Promise.all(Array.from({ length: 30 }, () => customer()));
  await Promise.all(customers.map(({ id }) => addJob(owner, { customerId: id, ...slot(11) })));
  const rival = () => server.runTask('sendMessages', { businessId: owner.business.id });
  await Promise.all([wait(10), rival(), rival()]);
  assert.deepEqual(
    customers.map((one) => subjects(one).length),
    Array(30).fill(1),
  );
});

test('an unknown kind of mail, or an impossible reminder day, is refused', async () => {
  const { owner } = await business();
  for (const settings of [
    { on: { birthday: true } },
    { on: { visitMoved: 1 } },
    { reminderDays: [] },
    { reminderDays: [0] },
  ]) {
    assertRefused(await owner.send('PATCH', '/business/messaging', settings), 400);
  }
});
