/** What the app relies on, asked of the fake API and of the real server alike. */
import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { httpApi } from '@/services/api/httpApi';
import { accountEndpoints } from '@contracts/accounts';
import { assistantEndpoints } from '@contracts/assistant';
import { businessEndpoints } from '@contracts/business';
import { invoiceEndpoints } from '@contracts/invoices';
import { bookingEndpoints } from '@contracts/requests';
import { syncEndpoints } from '@contracts/sync';
import { callerOf } from '../support/callers';
import { samplePdf } from '../support/files';
import { serverForTests } from '../support/server';
import { connectStripe, eventsOf } from '../support/stripe';
import { fakeApi } from '.';
import { hire, seed, signedIn } from './seed';

const server = serverForTests();

/** `checkOut` answers with how to have the payment service report that the invoice was paid. */
const BACKENDS = {
  'the fake API'(api = fakeApi()) {
    const checkOut =
      (_owner, { id, totalMinor }) =>
      () =>
        api.paymentWebhook({ invoiceId: id, amountMinor: totalMinor, providerRef: 'pi_1' });
    return { api, lastCodeFor: api.lastCodeFor, checkOut };
  },
  'the real server': () => ({
    api: httpApi(server.url),
    lastCodeFor: server.lastCodeFor,
    async checkOut({ token }, invoice) {
      const stripe = await connectStripe(server, callerOf(server.url, token));
      const events = eventsOf(await stripe.checkout(invoice));
      return () => stripe.tell(events.paid());
    },
  }),
};

async function refused(request, status, code) {
  const error = await request.then(
    () => assert.fail('It was not refused.'),
    (refusal) => refusal,
  );
  assert.deepEqual([error.status, error.problem?.code], [status, code], error.stack);
  return error.problem;
}

for (const [name, open] of Object.entries(BACKENDS)) {
  describe(name, () => {
    let backend, api, owner, cleaner, customer, job, visit;
    before(async () => {
      backend = open();
      api = backend.api;
      ({ owner, cleaner, customer, job, visit } = await seed(backend));
    });

    test('a wrong code, a newcomer and an ended session are each turned away', async () => {
      await refused(
        api.call(accountEndpoints.signIn, { email: owner.email, code: '000000' }),
        401,
        'wrong_code',
      );
      const newcomer = await signedIn(backend);
      assert.deepEqual(await newcomer.call(accountEndpoints.me), { member: null, business: null });
      await refused(newcomer.list('jobs'), 403, 'forbidden');
      await refused(
        newcomer.call(accountEndpoints.join, { inviteCode: 'WRONG', name: 'Tom' }),
        404,
        'not_found',
      );
      assert.equal(await newcomer.call(accountEndpoints.signOut), null);
      await refused(newcomer.call(accountEndpoints.me), 401, 'signed_out');
    });

    test('removing a member ends their session', async () => {
      const leaver = await hire(backend, owner, 'Tom Reed');
      await owner.change('removeMember', { id: leaver.member.id });
      await refused(leaver.list('jobs'), 401, 'signed_out');
    });

    test('staff get their own jobs without prices, and no invoices', async () => {
      const other = await owner.change('createJob', visit);
      assert.deepEqual(
        (await cleaner.list('jobs')).map(({ id, priceMinor }) => [id, priceMinor]),
        [[job.id, undefined]],
      );
      await refused(cleaner.read('jobs', other.id), 404, 'not_found');
      await refused(cleaner.list('invoices'), 403, 'forbidden');
      await refused(cleaner.change('createCustomer', { name: 'Ben' }), 403, 'forbidden');
    });

    test('lists are paged and searched, and tell what changed or went since an instant', async () => {
      const ben = await owner.change('createCustomer', { name: 'Ben Ortiz' });
      const zoe = await owner.change('createCustomer', { name: 'Zoë Ortiz' });
      assert.deepEqual(await owner.list('customers', { q: 'ortiz', limit: 1 }), [ben, zoe]);
      await owner.change('deleteCustomer', { id: ben.id });
      const changed = await owner.list('customers', { updatedSince: ben.updatedAt });
      assert.deepEqual(
        changed.map(({ id, deleted }) => [id, deleted]),
        [
          [zoe.id, undefined],
          [ben.id, true],
        ],
      );
    });

    test('a repeat with its key does nothing, and a refusal leaves the key free', async () => {
      const add = (customerName) =>
        owner.change('createCustomer', { name: customerName }, { idempotencyKey: 'key' });
      assert.deepEqual((await refused(add(''), 400, 'invalid')).fields, { name: 'Fill this in.' });
      assert.deepEqual(await add('Cy Young'), await add('Cy Young'));
      await refused(add('Someone else'), 409, 'key_reused');
    });

    test('different fields merge, and the same field is a conflict', async () => {
      const { id } = customer;
      await owner.change('updateCustomer', { id, notes: 'Cat', was: { notes: '' } });
      const merged = await owner.change('updateCustomer', { id, address: 'Pier 9', was: { address: null } });
      const clash = owner.change('updateCustomer', { id, notes: 'Dog', was: { notes: '' } });
      assert.deepEqual((await refused(clash, 409, 'conflict')).current, { ...merged, notes: 'Cat' });
    });

    test('sync wakes for a change, brings a lost job as deleted, and is one member’s own', async () => {
      const { id } = await owner.change('createJob', { ...visit, assigneeIds: [cleaner.member.id] });
      const { cursor, rows, days } = syncEndpoints.pull.answer.parse(await cleaner.call(syncEndpoints.pull));
      assert.deepEqual([rows.jobs.length, rows.customers.length, days.from < days.to], [2, 1, true]);
      const woken = cleaner.call(syncEndpoints.wait, { cursor });
      const { updatedAt } = await owner.change('updateJob', { id, assigneeIds: [] });
      assert.deepEqual(await woken, { changed: true });
      assert.deepEqual((await cleaner.call(syncEndpoints.pull, { cursor })).rows.jobs, [
        { id, deleted: true, updatedAt },
      ]);
      await refused(owner.call(syncEndpoints.pull, { cursor }), 410, 'stale_cursor');
    });

    test('a second clock-in is refused but kept, and the first is paid', async () => {
      const { id } = await cleaner.change('clockIn', { at: job.start });
      assert.ok((await refused(cleaner.change('clockIn', { at: job.end }), 409, 'already_clocked_in')).kept);
      assert.equal((await cleaner.change('clockOut', { id, at: job.end })).wageMinor, 4000);
    });

    test('an invoice is numbered, sent, and paid once by a webhook that comes twice', async () => {
      const lines = [{ description: 'Clean', qty: 1, unitPriceMinor: 9550 }];
      const invoice = await owner.change('createInvoice', {
        customerId: customer.id,
        lines,
        dueDate: '2099-01-01',
      });
      assert.deepEqual([invoice.number, invoice.totalMinor], ['INV-0001', 10338]);
      const summary = () => api.call(invoiceEndpoints.summary, { token: invoice.publicToken });
      await refused(summary(), 404, 'not_found');
      const { url } = await owner.call(invoiceEndpoints.send, { id: invoice.id });
      assert.ok(url.endsWith(`/pay/${invoice.publicToken}`));

      const reportPaid = await backend.checkOut(owner, invoice);
      assert.equal((await summary()).status, 'sent');
      await reportPaid();
      await reportPaid();
      assert.deepEqual([(await summary()).status, (await owner.list('payments')).length], ['paid', 1]);
    });

    test('a document needs its upload, whose kind is read from its bytes', async () => {
      const fileKey = newId();
      const upload = (content) => api.upload(fileKey, new Blob([content]), { token: owner.token });
      const keep = () => owner.change('createDocument', { title: 'Agreement', fileKey });
      await refused(upload('Only text'), 415, 'wrong_file_kind');
      await refused(keep(), 404, 'not_found');
      await upload(samplePdf());
      await upload(samplePdf());
      assert.equal((await keep()).mimeType, 'application/pdf');
    });

    test('a booking link takes five requests an hour, until it is replaced', async () => {
      const { slug, serviceTypes } = owner.business;
      assert.deepEqual((await api.call(bookingEndpoints.read, { slug })).serviceTypes, serviceTypes);
      const book = () =>
        api.call(bookingEndpoints.submit, { slug, name: 'Nora Hale', phone: '361 555 0199' });
      for (let count = 0; count < 5; count++) await book();
      assert.ok((await refused(book(), 429, 'rate_limited')).retryAfter > 0);
      assert.equal((await owner.list('requests', { status: 'new' })).length, 5);
      await owner.call(businessEndpoints.newSlug);
      await refused(api.call(bookingEndpoints.read, { slug }), 404, 'not_found');
    });

    test('the assistant answers admins only', async () => {
      const question = { prompt: 'Summarise this week' };
      assert.ok((await owner.call(assistantEndpoints.ask, question)).response);
      await refused(cleaner.call(assistantEndpoints.ask, question), 403, 'forbidden');
    });
  });
}
