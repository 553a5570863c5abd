import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { getDocumentProxy } from 'unpdf';
import { smtpMailer } from '@server/adapters/mail';
import { assertRefused, eventually, newEmail } from '../support/callers';
import { drawRoom, upload } from '../support/files';
import { addInvoice, pdfPages, sentInvoice } from '../support/invoices';
import { serverForTests } from '../support/server';

/** While this is set, mail goes there instead of to the mailbox. */
let otherSmtpUrl;
const server = serverForTests({
  mail: {
    send: (mail) =>
      smtpMailer(otherSmtpUrl ?? server.standIns.mailbox.smtpUrl, 'mail@example.com').send(mail),
  },
});

function assertHolds(page, ...phrases) {
  for (const phrase of phrases) assert.ok(page.includes(phrase), `"${phrase}" is not in: ${page}`);
}

async function paperOf(bytes) {
  const page = await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1);
  return page.view.slice(2).map(Math.round);
}

test('the PDF has the logo, both parties as they were at Send, the figures and the link', async () => {
  const owner = await server.newOwner();
  await owner.patch('/business', {
    logoKey: await upload(owner, await drawRoom().png().toBuffer()),
    address: '88 Quay St',
    taxName: 'Sales tax',
    taxNumber: '12-3456789',
    paymentInstructions: 'Checks are welcome.',
  });
  const invoice = await sentInvoice(owner, { notes: 'Thank you, <b>Helen</b>.' });
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 4000 });
  await owner.patch(`/customers/${invoice.customerId}`, { name: 'Helen Renamed' });
  await owner.patch('/business', { name: 'Renamed Cleaning', taxNumber: 'Renamed' });

  const { headers, body } = await owner.send('GET', `/invoices/${invoice.id}/pdf`);
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('content-disposition'), 'attachment; filename="INV-0001.pdf"');
  assert.ok(body.includes('/Subtype /Image'));
  assert.deepEqual(await paperOf(body), [612, 792]);
  const pages = await pdfPages(body);
  assert.equal(pages.length, 1);
  assertHolds(pages[0], 'Harbor Shine Cleaning 88 Quay St Sales tax number: 12-3456789', 'INV-0001');
  assertHolds(pages[0], 'Helen Marsh 16 Driftwood Ave', 'Due Jan 28, 2099', 'per floor 2 $40.00 $80.00');
  assertHolds(pages[0], 'Subtotal $95.50 Sales tax (8.25%) $7.88 Total $103.38 Paid -$40.00');
  assertHolds(
    pages[0],
    'Balance due (USD) $63.38',
    'Thank you, <b>Helen</b>.',
    'Checks are welcome.',
    invoice.url,
  );
  assert.doesNotMatch(pages[0], /Renamed/);
  assert.deepEqual(
    await pdfPages(await server.stranger().get(`/public/invoices/${invoice.publicToken}/pdf`)),
    pages,
  );
});

test('names in other alphabets and the rupee sign print as written, on A4', async () => {
  const owner = await server.newOwner({ name: 'Łukasz Żółć', currency: 'INR', timeZone: 'Asia/Kolkata' });
  const { id: customerId } = await owner.post('/customers', { name: 'Nguyễn Thị Hồng' });
  const lines = [{ description: 'Иванова', qty: 1, unitPriceMinor: 12_345_600 }];
  const pdf = await owner.get(`/invoices/${(await addInvoice(owner, { customerId, lines })).id}/pdf`);
  assertHolds((await pdfPages(pdf))[0], 'Łukasz Żółć', 'Nguyễn Thị Hồng', 'Иванова', '₹1,23,456.00');
  assert.deepEqual(await paperOf(pdf), [595, 842]);
});

test('200 lines flow over numbered pages, with none lost', async () => {
  const owner = await server.newOwner({ currency: 'JPY', timeZone: 'Asia/Tokyo', defaultTaxRate: 10 });
  const lines = Array.from({ length: 200 }, (_, at) => ({
    description: `Room ${at}`,
    qty: 1,
    unitPriceMinor: at ? 0 : 12345,
  }));
  const pages = await pdfPages(await owner.get(`/invoices/${(await addInvoice(owner, { lines })).id}/pdf`));
  assert.deepEqual(
    pages.join(' ').match(/Room \d+/g),
    lines.map(({ description }) => description),
  );
  pages.forEach((page, at) => assertHolds(page, `INV-0001 · Page ${at + 1} of ${pages.length}`));
  assertHolds(pages.at(-1), '¥13,580');
});

test('an invoice is mailed once, in the business’s name, with its link and its PDF', async () => {
  const owner = await server.newOwner();
  await owner.patch('/business', { replyToEmail: 'office@example.com' });
  const { id, customerId, publicToken } = await addInvoice(owner);
  assertRefused(await owner.send('POST', `/invoices/${id}/email`), 409, 'no_email');
  assert.equal((await owner.get(`/invoices/${id}`)).status, 'draft');

  const { email } = await owner.patch(`/customers/${customerId}`, { email: newEmail('helen') });
  await Promise.all([1, 2].map(() => owner.post(`/invoices/${id}/email`, {}, { 'Idempotency-Key': id })));
  await server.tasksDone();

  const [mail, ...others] = server.mailsTo(email);
  assert.deepEqual(
    [mail.subject, mail.from.value[0].name, mail.replyTo.text, others],
    ['Invoice INV-0001 from Harbor Shine Cleaning', 'Harbor Shine Cleaning', 'office@example.com', []],
  );
  assertHolds(mail.text, '$103.38 is due on Jan 28, 2099.', `${server.url}/pay/${publicToken}`);
  assertHolds((await pdfPages(mail.attachments[0].content))[0], '$103.38');
  const invoice = await owner.get(`/invoices/${id}`);
  assert.deepEqual([invoice.status, invoice.mail.state], ['sent', 'sent']);
});

test('a busy mail server is tried again, and an address that it refuses is shown on the invoice', async (t) => {
  const owner = await server.newOwner();
  const { id: customerId } = await owner.post('/customers', { name: 'Helen Marsh', email: newEmail() });
  const { id } = await addInvoice(owner, { customerId });
  const replies = [451, 550];
  const refusing = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_to, _session, done) =>
      done(Object.assign(new Error('No'), { responseCode: replies.shift() })),
  }).listen(0, '127.0.0.1');
  await once(refusing, 'listening');
  otherSmtpUrl = `smtp://127.0.0.1:${refusing.address().port}`;
  t.after(() => {
    otherSmtpUrl = undefined;
    refusing.close();
  });

  await owner.post(`/invoices/${id}/email`);
  await eventually(async () => (await owner.get(`/invoices/${id}`)).mail.state === 'failed');
  assert.deepEqual(replies, []);
  assert.equal((await owner.get(`/invoices/${id}`)).undelivered, 'refused');
});
