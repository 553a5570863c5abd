import { addCustomer, MONTHLY, pastVisit } from '../support/billing';
import { newEmail } from '../support/callers';
import { addInvoice, sentInvoice } from '../support/invoices';
import { button, choose, expect, field, row, test, text } from './fixtures';

test('a cleaner reports cash offline, and the admin bills the month and delivers what has no email', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const cleaner = await server.newMember(owner);
  const email = newEmail();
  const { id: customerId } = await addCustomer(owner, { name: 'Pier 9 Dental', email, billing: MONTHLY });
  for (const title of ['Office clean', 'Windows', 'Free re-clean'])
    await pastVisit(owner, { customerId, title });
  await pastVisit(owner, { customerId: (await addCustomer(owner, { name: 'Omar Haddad' })).id });
  const visit = await pastVisit(owner, { assigneeIds: [cleaner.member.id] });

  const phone = await open(`/app/jobs/${visit.id}`, { as: cleaner });
  await row(phone, 'Report money left here').click();
  await phone.context().setOffline(true);
  await field(phone, 'Amount').fill('50');
  await button(phone, 'Tell the office').click();
  await expect(text(phone, '$50.00 cash')).toBeVisible();
  await expect(text(phone, /80\.00|86\.60/)).toHaveCount(0);
  await phone.context().setOffline(false);

  const page = await open('/app/invoices', { as: owner });
  await button(page, 'Invoice visits').click();
  await row(page, 'Pier 9 Dental').click();
  await button(page.getByRole('group', { name: 'Free re-clean' }), 'Don’t bill').click();
  await expect(text(page, 'Free re-clean')).toHaveCount(0);
  await button(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Invoice Omar Haddad' }).uncheck();
  await page.getByRole('checkbox', { name: 'Record the $50.00' }).check();
  await button(page, 'Create and send').click();
  await button(page, 'Send invoices').click();
  await expect(text(page, 'INV-0001 to INV-0002')).toBeVisible();
  await expect.poll(() => server.mailsTo(email)[0]?.text).toContain('$173.20');

  await row(page, '1 not delivered').click();
  await button(page, 'Print').click();
  await expect(page.frameLocator('iframe').locator('body')).toContainText(/Balance due.*\$36\.60/);
  await button(page, 'Mark delivered').click();
  await expect(text(page, 'Nothing to deliver')).toBeVisible();
});

test('old visits are left unbilled, and a batch without email is printed and delivered all at once', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const { customerId } = await pastVisit(owner, { start: '2025-02-03T14:00:00Z' });
  await Promise.all(Array.from({ length: 5 }, () => pastVisit(owner, { customerId })));
  const numbers = [1, 2, 3, 4, 5].map((serial) => `INV-000${serial}`);
  const page = await open('/app/invoices/batch?to=2025-02-01', { as: owner });
  async function fromMenu(label) {
    await button(page, 'More actions').click();
    await button(page, label).click();
  }

  await fromMenu('Only up to a date');
  await button(page, 'Feb 28, 2025').click();
  await expect(text(page, '1 visit · Feb 3, 2025')).toBeVisible();
  await fromMenu('Don’t bill any of these');
  await button(page, 'Don’t bill').click();
  await expect(text(page, 'Nothing to invoice')).toBeVisible();
  await fromMenu('Show later visits too');
  await button(page, 'Create and send').click();
  await button(page, 'Send invoices').click();

  await row(page, '5 not delivered').click();
  await fromMenu('Print all');
  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    new RegExp(numbers.join('.*'), 's'),
  );
  await fromMenu('Mark all as delivered');
  await button(page, 'Mark all delivered').click();
  await expect(text(page, 'Nothing to deliver')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '5 dealt with since')).toBeVisible();
  expect((await owner.get('/invoices')).items.map(({ number }) => number)).toEqual(numbers.toReversed());
});

test("the editor takes a customer's terms and the clocked hours, and reported money is recorded before sending", async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const { id: jobId, customerId } = await pastVisit(owner, { priceMinor: 4000 }, { hourly: true });
  const worked = {
    clockIn: '2025-03-10T14:00:00Z',
    clockOut: '2025-03-10T16:30:00Z',
    editReason: 'No phone',
  };
  await owner.post('/time-entries', { memberId: owner.member.id, jobId, ...worked });
  await owner.post('/cash-reports', { jobId, amountMinor: 11000, kind: 'cash' });
  await Promise.all([sentInvoice(owner, { customerId }), sentInvoice(owner, { customerId })]);

  const page = await open(`/app/customers/${customerId}`, { as: owner });
  await row(page, 'One invoice a visit').click();
  await field(page, 'Tax rate (%)').fill('101');
  await button(page, 'Save billing').click();
  await expect(text(page, 'Enter a tax rate from 0 to 100.')).toBeVisible();
  await field(page, 'Tax rate (%)').fill('0');
  await button(page, 'Save billing').click();
  await row(page, 'Receive a payment').click();
  await field(page, 'Amount').fill('150');
  await expect(text(page, '$56.76 left')).toBeVisible();
  await button(page, 'Record payment').click();
  await expect.poll(async () => (await owner.get('/payments')).items.length).toBe(2);

  await page.goto(`/app/invoices/new?jobId=${jobId}`);
  await expect(field(page, 'Qty')).toHaveValue('2.5');
  await expect(text(page, '$110.00 cash was left at the visit')).toBeVisible();
  await button(page, 'Record money').click();
  await button(page, 'Record payment').click();
  const balances = async () => (await owner.get('/invoices')).items.map(({ balanceMinor }) => balanceMinor);
  await expect.poll(balances).toEqual([0, 4676, 0]);

  await page.goto('/app/invoices/new');
  await choose(page, 'Customer', 'Helen Marsh');
  await expect(field(page, 'Tax rate')).toHaveValue('0');
});

test('a long invoice opens with its lines folded, and an edited line still bills its visit', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const { id: jobId, customerId } = await pastVisit(owner);
  const lines = Array.from({ length: 200 }, (_, n) => ({
    description: `Flat ${n}.`,
    qty: 1,
    unitPriceMinor: 100,
  }));
  const { id } = await addInvoice(owner, { customerId, lines: lines.with(1, { ...lines[1], jobId }) });

  const page = await open(`/app/invoices/${id}`, { as: owner });
  await text(page, 'Flat 1.').click();
  await field(page, 'Qty').fill('3');
  await text(page, 'Flat 0.').click();
  await button(page, 'Remove line 1').click();
  await button(page, 'Save draft').click();
  await expect
    .poll(async () => (await owner.get(`/invoices/${id}`)).lines)
    .toEqual([{ ...lines[1], qty: 3, jobId }, ...lines.slice(2)]);
});
