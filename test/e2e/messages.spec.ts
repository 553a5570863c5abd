import { readFile } from 'node:fs/promises';
import { addDays } from '@/domain/calendar/days';
import { newEmail } from '../support/callers';
import { pdfPages, sentInvoice } from '../support/invoices';
import { middayBusiness } from '../support/midday';
import { button, expect, row, test, text } from './fixtures';

const toggle = (page, name) => page.getByRole('switch', { name });

test('the first-run list shrinks as steps are done or skipped, and then goes away', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const page = await open('/app', { as: owner });
  await expect(text(page, 'No activity yet')).toBeVisible();
  await expect(text(page, '6 of 6 left')).toBeVisible();
  await row(page, 'Bring your customers').click();
  await expect(page.getByRole('heading', { level: 1, name: /Import/ })).toBeVisible();
  await page.goBack();

  await owner.post('/customers', { name: 'Helen Marsh' });
  await owner.patch('/business', { phone: '(361) 555-0100', paymentInstructions: 'By cheque' });
  await owner.patch(`/services/${(await owner.get('/services')).items[0].id}`, { priceMinor: 9000 });
  await owner.patch('/business/messaging', { on: { visitReminder: true } });
  await expect(text(page, '1 of 6 left')).toBeVisible();
  await button(page, 'Skip team').click();
  await expect(text(page, 'Finish setting up')).toBeHidden();
});

test('an owner previews a mail, turns it on, and turns it off for one customer', async ({ server, open }) => {
  const owner = await server.newOwner();
  const helen = await owner.post('/customers', { name: 'Helen Marsh', email: newEmail('helen') });
  const page = await open('/app/settings/messages', { as: owner });
  await button(page, 'Preview: Request received').click();
  await expect(text(page, 'Harbor Shine Cleaning has your booking request')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(0);
  await toggle(page, 'Request received').click();
  await expect(toggle(page, 'Request received')).toBeChecked();

  await page.goto(`/app/customers/${helen.id}`);
  await row(page, 'Messages 1 of 1 on').click();
  await toggle(page, 'Request received').click();
  await expect
    .poll(async () => (await owner.get(`/customers/${helen.id}`)).mutedMessages)
    .toEqual(['requestReceived']);

  const nora = { name: 'Nora Ellison', email: newEmail('nora') };
  for (const { name, email } of [helen, nora]) await owner.post('/requests', { name, email });
  await expect.poll(() => server.mailsTo(nora.email).length).toBe(1);
  expect(server.mailsTo(helen.email)).toEqual([]);
});

test('a debt is chased with a statement, whose refused mail is tried again from Home', async ({
  server,
  open,
}) => {
  const { owner, today } = await middayBusiness(server);
  const helen = await owner.post('/customers', { name: 'Helen Marsh', email: 'helen@example.invalid' });
  await sentInvoice(owner, { customerId: helen.id, dueDate: addDays(today, -45) });
  await sentInvoice(owner, { customerId: helen.id });

  const page = await open('/app/owed', { as: owner });
  await expect(text(page, '31–60 days late')).toBeVisible();
  await row(page, /Helen Marsh.*45 days late.*\$206.76/).click();
  const download = page.waitForEvent('download');
  await button(page, 'PDF').click();
  expect((await pdfPages(await readFile(await (await download).path())))[0]).toContain('$206.76');
  await button(page, 'Mail statement').click();
  await button(page, 'Send').click();
  await expect(text(page, 'Failed')).toBeVisible();

  await page.goto('/app');
  await row(page, '1 mail was not delivered').click();
  await expect(text(page, 'The mail server refused it.')).toBeVisible();
  const { email } = await owner.patch(`/customers/${helen.id}`, { email: newEmail('helen') });
  await button(page, 'Try again').click();
  await expect.poll(() => server.mailsTo(email).length).toBe(1);
  await expect(row(page, '1 overdue invoice')).toBeVisible();
  await expect(row(page, '1 mail was not delivered')).toBeHidden();
});
