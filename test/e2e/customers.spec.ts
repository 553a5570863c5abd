import { addJob } from '../support/callers';
import { button, expect, field, tab, test, text } from './fixtures';

test('an owner is warned of a duplicate, adds a customer, finds them and edits them', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  await owner.post('/customers', { name: 'Helen Marsh', phone: '+1 202 555 0143' });
  const page = await open('/app/customers', { as: owner });

  await button(page, 'New customer').click();
  await field(page, 'Name').fill('Łukasz Żółć');
  await field(page, 'Phone').fill('2025550143');
  await expect(text(page, 'Helen Marsh has the same phone number')).toBeVisible();
  await field(page, 'Email').fill('lukasz@');
  await button(page, 'Save customer').click();
  await expect(text(page, 'Enter an email address like')).toBeVisible();
  await field(page, 'Email').fill('lukasz@example.com');
  await button(page, 'Save customer').click();
  await expect(text(page, 'No jobs yet')).toBeVisible();

  await button(page, 'Edit customer').click();
  await field(page, 'Address').fill('4 Église Street');
  await button(page, 'Save customer').click();
  await expect(button(page, 'Copy the address')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('ZOLC eglise');
  await expect(text(page, 'Łukasz Żółć')).toBeVisible();
  await expect(text(page, 'Helen Marsh')).toBeHidden();
});

test('a customer’s screen has their whole history and balance, and deletes them once they owe nothing', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const request = await server
    .stranger()
    .post(`/public/${owner.business.slug}/requests`, { name: 'Helen Marsh', phone: '361 555 0117' });
  const { customer } = await owner.post(`/requests/${request.id}/accept`, {
    title: 'First ever clean',
    start: '2021-03-02T15:00:00Z',
    end: '2021-03-02T17:00:00Z',
  });
  const job = await addJob(owner, { customerId: customer.id });
  await addJob(owner, { customerId: customer.id, title: 'Far-off clean', start: '2099-03-02T15:00:00Z' });
  await addJob(owner, { customerId: customer.id, title: 'Second clean', start: '2021-03-09T15:00:00Z' });
  const lines = [{ description: 'Clean', qty: 1, unitPriceMinor: 10_000 }];
  const invoice = await owner.post('/invoices', {
    customerId: customer.id,
    dueDate: '2021-04-01',
    taxRate: 0,
    lines,
  });
  await owner.post(`/invoices/${invoice.id}/payment-link`);
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 3_000 });

  const page = await open(`/app/customers/${customer.id}`, { as: owner });
  await expect(text(page, / clean$/)).toHaveText([/^Standard/, /^Far-off/, /^Second/, /^First ever/]);
  await expect(text(page, /^Paid to date\$30\.00$/)).toBeVisible();
  await expect(text(page, '$70.00')).toBeVisible();
  for (const [name, row] of [
    ['Requests', /Accepted/],
    ['Invoices', /INV-0001.*Overdue/],
    ['Payments', /INV-0001 \$30\.00/],
  ]) {
    await tab(page, name).click();
    await expect(page.getByRole('button', { name: row })).toBeVisible();
  }

  await button(page, 'More actions').click();
  await expect(text(page, 'First settle or void')).toBeVisible();
  await owner.post(`/invoices/${invoice.id}/payments`, {});
  await button(page, 'Delete customer').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No customers yet')).toBeVisible();
  await page.goto(`/app/jobs/${job.id}`);
  await expect(text(page, 'Deleted customer').first()).toBeVisible();
});
