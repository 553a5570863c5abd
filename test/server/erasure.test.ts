import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { httpApi } from '@/services/api/httpApi';
import { addJob, assertRefused, eventually } from '../support/callers';
import { samplePdf, samplePhoto, upload } from '../support/files';
import { importForm } from '../support/imports';
import { addInvoice, sentInvoice } from '../support/invoices';
import { mailingServer } from '../support/mail';
import { storedFiles, tracesOf } from '../support/traces';
import { newDevice } from '../sync/device';

const { server, business, failing } = mailingServer();

/** All that must go begins with zq. */
const MARKER = '\\mzq[a-z]+\\M';
const PHONE = '(202) 555-0143';
const photo = samplePhoto({ width: 64, height: 48 });

/** As the app does it: every write with an Idempotency-Key, so that each leaves a receipt. */
const keyed = (caller) => ({
  ...caller,
  post: (path, body) => caller.post(path, body, { 'Idempotency-Key': randomUUID() }),
  patch: (path, body) => caller.patch(path, body, { 'Idempotency-Key': randomUUID() }),
});

async function book({ business: { slug } }, fields) {
  const photoKeys = [await upload(server.stranger(), photo, { slug })];
  return keyed(server.stranger()).post(`/public/${slug}/requests`, { photoKeys, ...fields });
}

test('erasing a customer leaves them only on their issued invoice, on the server and on devices', async (t) => {
  const made = await business('requestReceived', 'visitConfirmed', 'paymentReceived', 'scheduleChange');
  const [owner, cleaner] = [keyed(made.owner), keyed(await server.newMember(made.owner))];
  const crewed = (start, fields) => addJob(owner, { start, assigneeIds: [cleaner.member.id], ...fields });
  const neighbour = await crewed('2027-03-09T19:00:00Z', { attachmentKeys: [await upload(owner, photo)] });

  const early = await book(owner, { name: 'Zqearly', phone: '+1 202 555 0143' });
  await owner.post(`/requests/${early.id}/decline`, { reason: 'zqreason' });
  const asked = { name: 'Zqmaiden', email: 'zqmail@example.com', phone: PHONE, address: '1 Zqformer Rd' };
  const request = await book(owner, {
    ...asked,
    serviceType: 'zqservice',
    timeWindow: 'zqwindow',
    notes: 'zqwish',
  });
  const {
    customer: { id: customerId },
    job,
  } = await owner.post(`/requests/${request.id}/accept`, {
    start: '2027-03-08T16:00:00Z',
    end: '2027-03-08T18:00:00Z',
    assigneeIds: [cleaner.member.id],
    checklist: ['zqtask'],
  });
  await made.wait(11);
  await owner.patch(`/customers/${customerId}`, {
    name: 'Zqname',
    address: '2 Zqstreet\nZqtown',
    notes: 'zqnote',
  });
  await owner.patch(`/places/${customerId}`, { crewNotes: 'zqdoorcode' });
  const cottage = await owner.post('/places', { customerId, address: 'Zqcottage', crewNotes: 'zqalarm' });
  await owner.delete(`/places/${cottage.id}`);

  const dropped = await upload(cleaner, photo);
  await cleaner.post(`/jobs/${job.id}/photos`, { keys: [dropped] });
  await cleaner.delete(`/jobs/${job.id}/photos/${dropped}`);
  await cleaner.post(`/jobs/${job.id}/ticks`, { task: 'zqtask', done: true });
  await cleaner.post('/office-notes', { jobId: job.id, about: 'Zqname · Mon', text: 'zqleak' });
  await cleaner.send('POST', '/office-notes', {
    jobId: randomUUID(),
    about: 'Zqname · Tue',
    text: 'zqorphan',
  });
  const cash = await cleaner.post('/cash-reports', {
    jobId: job.id,
    amountMinor: 500,
    kind: 'cash',
    note: 'zqcash',
  });
  await owner.post(`/cash-reports/${cash.id}/dismiss`, { reason: 'zqtip' });
  const entry = await owner.post('/time-entries', {
    memberId: cleaner.member.id,
    jobId: job.id,
    clockIn: '2027-03-08T12:00:00Z',
    clockOut: '2027-03-08T14:00:00Z',
    editReason: 'No signal at Zqname’s',
  });
  for (const link of [{ customerId }, { jobId: job.id, showToCrew: true }]) {
    await owner.post('/documents', { title: 'zqdeed', fileKey: await upload(owner, samplePdf()), ...link });
  }
  await owner.delete(
    `/jobs/${(await crewed('2027-03-10T15:00:00Z', { customerId, notes: 'zqdeleted' })).id}`,
  );
  const moved = await crewed('2027-03-11T15:00:00Z', { customerId, address: 'Zqmistake' });
  await owner.patch(`/jobs/${moved.id}`, { customerId: neighbour.customerId, address: neighbour.address });
  const series = await owner.post('/series', {
    ...{ customerId, title: 'zqweekly', notes: 'zqdog', firstDate: '2027-03-12', startTime: '09:00' },
    ...{ durationMinutes: 60, repeat: { every: 4, unit: 'week' } },
  });
  await owner.post(`/series/${series.id}/edit`, { from: '2027-04-01', notes: 'zqcat' });

  await owner.post('/imports/customers', importForm('Name,Email\nZqtwin,zqtypo', 'Zqtwin.csv'));
  const [twin] = (await owner.get('/customers?q=zqtwin')).items;
  await owner.post(`/customers/${customerId}/merge`, { otherId: twin.id });
  await owner.post('/assistant', { prompt: 'zqprompt', customerId });
  await owner.post('/assistant', { prompt: 'Has Zqname paid?' });

  const lines = [{ description: 'zqline', qty: 1, unitPriceMinor: 100 }];
  const draft = await addInvoice(owner, { customerId, jobId: job.id, lines, notes: 'zqdraft' });
  const { id: invoiceId } = await sentInvoice(owner, { customerId });
  assertRefused(await owner.send('POST', `/people/${customerId}/erase`), 409, 'unpaid_invoices');
  await owner.patch(`/customers/${customerId}`, { email: 'zqaway@example.com' });
  failing.set('zqaway@example.com', { responseCode: 451 });
  await owner.post(`/invoices/${invoiceId}/email`);
  await owner.post(`/invoices/${invoiceId}/payments`, { note: 'zqcheque' });
  await server.tasksDone();
  const issued = await owner.get(`/invoices/${invoiceId}`);

  const devices = [newDevice(httpApi(server.url)), newDevice(httpApi(server.url))];
  const holding = () =>
    devices.filter(({ stored }) =>
      /\bzq[a-z]+\b/i.test([...stored.values()].join().replaceAll(JSON.stringify(issued.parties), '')),
    );
  t.after(() => devices.forEach(({ kill }) => kill()));
  await Promise.all([devices[0].launch(owner), devices[1].launch(cleaner)]);
  await eventually(() => holding().length === 2, 'both devices to hold them');

  const preview = await owner.get(`/people/${twin.id}`);
  assert.deepEqual(
    [preview.id, preview.counts],
    [
      customerId,
      {
        requests: 2,
        jobs: 8,
        files: 4,
        comingJobs: 8,
        unbilledJobs: 0,
        draftInvoices: 1,
        issuedInvoices: 1,
        unpaidInvoices: 0,
      },
    ],
  );
  await owner.post(`/people/${customerId}/erase`);
  await made.wait(11);

  assert.deepEqual(await tracesOf(server, `${MARKER}|555[- ]0143`), {
    invoices: ['555-0143', 'zqmail', 'zqname', 'zqstreet'],
    receipts: ['555-0143', 'zqmail', 'zqname', 'zqstreet'],
  });
  const answers = await server.query(`select outcome from receipts where outcome::text ~* $1`, [MARKER]);
  assert.deepEqual(
    answers.map(({ outcome }) => outcome.answer.id),
    [invoiceId],
  );
  assert.equal(storedFiles(server, owner.business).length, 2, "The neighbour's photo and its thumbnail");
  await eventually(() => holding().length === 0, 'both devices to drop them');

  const unstamped = (record) => ({ ...record, updatedAt: undefined });
  assert.deepEqual(
    unstamped(await owner.get(`/invoices/${invoiceId}`)),
    unstamped({ ...issued, mail: null }),
  );
  assert.deepEqual(await owner.get(`/jobs/${neighbour.id}`), neighbour);
  assert.equal((await owner.get(`/invoices/${draft.id}`)).status, 'void');
  const { wageMinor, editReason } = await cleaner.get(`/time-entries/${entry.id}`);
  assert.deepEqual([wageMinor, editReason], [4000, 'No signal at [erased]’s']);
  await server.runTask('keepSeriesAhead');
  assert.deepEqual((await owner.get(`/jobs?customerId=${customerId}&status=scheduled`)).items, []);
});

test('a deleted customer, and someone who only sent requests, can be found and erased', async () => {
  const { owner } = await business('requestReceived');
  const create = () =>
    owner.post('/customers', { name: 'Yq Gone', address: 'Yq Lane' }, { 'Idempotency-Key': 'first' });
  const { id } = await create();
  await addJob(owner, { customerId: id });
  await owner.delete(`/customers/${id}`);
  await book(owner, { name: 'Yq Émile', email: 'yq@example.com' });
  await book(owner, { name: 'The same', email: 'yq@example.com' });
  const other = await book(owner, { name: 'Someone else', email: 'else@example.com' });
  await server.tasksDone();

  const found = async (q) => (await owner.get(`/people?q=${q}`)).items;
  const people = [...(await found('gone')), ...(await found('emile'))];
  assert.deepEqual(
    people.map(({ standing }) => standing),
    ['deleted', 'requester'],
  );
  for (const person of people) await owner.post(`/people/${person.id}/erase`);
  await server.tasksDone();

  assert.deepEqual(await tracesOf(server, '\\myq[ @]'), {});
  assert.equal(storedFiles(server, owner.business).length, 2);
  assert.deepEqual(
    (await found('')).map((person) => person.id),
    [other.id],
  );
  assertRefused(await owner.send('GET', `/people/${id}`), 404);
  const repeat = await create();
  assert.deepEqual([repeat.id, repeat.name, (await owner.get('/customers')).items], [id, '', []]);
});
