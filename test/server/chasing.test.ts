import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJob, assertRefused } from '../support/callers';
import { addInvoice, pdfPages, sentInvoice } from '../support/invoices';
import { mailingServer } from '../support/mail';

const { server, business, subjects, failing } = mailingServer();
const DAY = 24 * 60;

test('an invoice is chased on the chosen days only, in one mail a customer, until it is paid', async () => {
  const { owner, customer, wait } = await business();
  const [helen, longAgo] = [await customer(), await customer()];
  const bill = { customerId: helen.id, dueDate: '2027-03-08' };
  const [first, second] = [await sentInvoice(owner, bill), await sentInvoice(owner, bill)];
  await addInvoice(owner, bill);
  await sentInvoice(owner, { customerId: longAgo.id, dueDate: '2027-01-04' });
  await owner.patch('/business/messaging', { reminderDays: [1, 2, 4, 5] });
  await wait(DAY);
  assert.deepEqual(subjects(helen), []);

  await wait(DAY);
  await owner.patch('/business/messaging', { on: { overdueReminder: true } });
  for (const minutes of [15, 15, DAY]) await wait(minutes);
  await owner.post(`/invoices/${first.id}/payments`);
  await owner.post(`/invoices/${second.id}/payments`, { amountMinor: 338 });
  await wait(DAY);
  await owner.post(`/invoices/${second.id}/payments`);
  await wait(DAY);

  assert.deepEqual(subjects(helen), [
    'Reminder: 2 invoices are overdue',
    'Reminder: invoice INV-0002 is overdue',
  ]);
  assert.ok(server.mailsTo(helen.email)[1].text.includes(`$100.00, due on Mar 8, 2027\n${second.url}`));
  assert.deepEqual(subjects(longAgo), []);
});

test('a reminder that was held up does not go once the invoice is paid', async () => {
  const { owner, customer, wait } = await business('overdueReminder');
  const helen = await customer();
  const { id } = await sentInvoice(owner, { customerId: helen.id, dueDate: '2027-03-08' });
  failing.set(helen.email, { permanent: false });
  await wait(7 * DAY);
  assert.equal((await owner.get('/messages')).items[0].problem, 'deferred');
  await owner.post(`/invoices/${id}/payments`);
  failing.clear();
  await wait(5);
  assert.deepEqual(subjects(helen), []);
});

test('nobody is chased for an undelivered invoice, or while reported money is unrecorded', async () => {
  const { owner, customer, wait } = await business('overdueReminder');
  const [helen, walter] = [await customer(), await customer()];
  const refused = await addInvoice(owner, { customerId: helen.id, dueDate: '2027-03-08' });
  failing.set(helen.email, { permanent: true });
  await owner.post(`/invoices/${refused.id}/email`);
  await server.tasksDone();
  failing.clear();
  const job = await addJob(owner, { customerId: walter.id, start: '2027-03-08T12:00:00Z' });
  await sentInvoice(owner, { customerId: walter.id, jobId: job.id, dueDate: '2027-03-08' });
  const report = await owner.post('/cash-reports', { jobId: job.id, amountMinor: 1000, kind: 'cash' });

  await wait(7 * DAY);
  assert.deepEqual([subjects(helen), subjects(walter)], [[], []]);
  assertRefused(await owner.send('POST', `/customers/${walter.id}/statement/email`), 409);
  await owner.post(`/cash-reports/${report.id}/dismiss`, { reason: 'A tip' });
  await wait(15);
  assert.deepEqual([subjects(helen).length, subjects(walter).length], [0, 1]);
});

test('a statement is mailed with a PDF of the unpaid invoices by age', async () => {
  const { owner, customer } = await business();
  const helen = await customer({ name: 'Łukasz Żółć' });
  const old = await sentInvoice(owner, { customerId: helen.id, dueDate: '2027-02-01' });
  await owner.post(`/invoices/${old.id}/payments`, { amountMinor: 338 });
  await sentInvoice(owner, { customerId: helen.id });
  await addInvoice(owner, { customerId: helen.id });
  await owner.post(`/customers/${helen.id}/statement/email`);
  await server.tasksDone();

  const [{ text, attachments }] = server.mailsTo(helen.email);
  assert.ok(text.includes('is $203.38') && text.includes(old.url));
  const [page] = await pdfPages(attachments[0].content);
  for (const words of [
    'Statement',
    'Łukasz Żółć',
    '$103.38 $3.38 $100.00',
    'Not yet due $103.38',
    '31–60 days late $100.00',
    '$203.38',
  ]) {
    assert.ok(page.includes(words), `${words} in ${page}`);
  }
  assert.doesNotMatch(page, /INV-0003/);
});

test('a statement is refused for a customer without an email, or one who owes nothing', async () => {
  const { owner, customer } = await business();
  const mail = ({ id }) => owner.send('POST', `/customers/${id}/statement/email`);
  assertRefused(await mail(await customer({ email: null })), 409, 'no_email');
  assertRefused(await mail(await customer()), 409, 'wrong_status');
});
