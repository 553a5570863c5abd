import { addJob } from '../support/callers';
import { sentInvoice } from '../support/invoices';
import { button, DESK, expect, field, row, test, text } from './fixtures';

const confirm = (page, action) => button(page.getByRole('dialog'), action).click();

async function deleteAccount(page, { email }) {
  await button(page, 'Delete account').click();
  await field(page, 'Your email').fill(email);
  await confirm(page, 'Delete for good');
}

test('a cleaner signs out a lost phone, then deletes her account', async ({ server, open }) => {
  const owner = await server.newOwner();
  const cleaner = await server.newMember(owner);
  const entry = await cleaner.post('/time-entries/clock-in');
  const page = await open('/app/more', { as: await server.signIn(cleaner.email) });

  await row(page, 'Account and devices').click();
  await button(page, 'Sign out Unknown device').click();
  await confirm(page, 'Sign out');
  await expect(text(page, /^Last used/)).toBeHidden();
  expect((await cleaner.send('GET', '/me')).status).toBe(401);

  await row(page, 'Delete your account').click();
  await expect(text(page, 'Clock out first, so that those hours are paid.')).toBeVisible();
  await (await server.signIn(cleaner.email)).post(`/time-entries/${entry.id}/clock-out`);
  await deleteAccount(page, cleaner);
  await expect(text(page, 'Your account has been deleted')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue('');
  expect(await owner.get(`/members/${cleaner.member.id}`)).toMatchObject({ name: 'Ana Reyes', email: null });
});

test('an admin erases a customer, then deletes the business and her account', async ({ server, open }) => {
  const owner = await server.newOwner();
  const { customerId } = await addJob(owner);
  const invoice = await sentInvoice(owner, { customerId });
  const page = await open(`/app/customers/${customerId}`, { as: owner, viewport: DESK });

  await button(page, 'More actions').click();
  await row(page, 'Erase personal details').click();
  await expect(button(page, 'Erase their details')).toBeDisabled();
  await owner.post(`/invoices/${invoice.id}/payments`);
  await expect(text(page, /^1 invoice as issued/)).toBeVisible();
  await button(page, 'Erase their details').click();
  await confirm(page, 'Erase');
  await expect(text(page, 'No customers yet')).toBeVisible();

  await button(page, 'Settings').click();
  await row(page, 'Delete this business').click();
  await button(page, 'Delete business').click();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await field(page, 'Business name').fill('harbor shine cleaning');
  await confirm(page, 'Delete for good');
  await expect(text(page, 'Harbor Shine Cleaning has been deleted')).toBeVisible();

  await button(page, 'Account and devices').click();
  await row(page, 'Delete your account').click();
  await deleteAccount(page, owner);
  await expect(text(page, 'Sign in or get started')).toBeVisible();
});
