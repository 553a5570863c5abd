import { newEmail } from '../support/callers';
import { button, DESK, expect, field, tab, test, text } from './fixtures';

async function askForCode(page, email) {
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await expect(text(page, 'Check your email')).toBeVisible();
}

test('mistakes on the way in are explained under their field, and nothing typed is lost', async ({
  server,
  open,
}) => {
  const page = await open('/', { timezoneId: 'Europe/London' });
  await field(page, 'Email').fill('dana@');
  await button(page, 'Email me a code').click();
  await expect(text(page, 'Enter an email address like')).toBeVisible();

  const email = newEmail();
  await askForCode(page, email);
  const code = server.lastCodeFor(email);
  await field(page, 'Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(text(page, 'That code is wrong or has expired')).toBeVisible();
  await field(page, 'Sign-in code').fill(code);

  await page.getByRole('button', { name: 'Create a business' }).click();
  await field(page, 'Business name').fill('Thames Shine');
  await field(page, 'Default tax rate (%)').fill('120');
  await button(page, 'Create business').click();
  await expect(text(page, 'Enter a tax rate from 0 to 100.')).toBeVisible();
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await expect(field(page, 'Business name')).toHaveValue('Thames Shine');

  await field(page, 'Your name').fill('Dana Whitfield');
  await field(page, 'Default tax rate (%)').fill('17,5');
  await button(page, 'Create business').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect((await server.signIn(email)).business).toMatchObject({
    currency: 'GBP',
    country: 'GB',
    defaultTaxRate: 17.5,
  });
});

test('an invite link leads through signing in to Join, and staff get their own tabs only', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const page = await open(`/app/join?code=${owner.business.inviteCode}`);
  const email = newEmail();
  await askForCode(page, email);
  await field(page, 'Sign-in code').fill(server.lastCodeFor(email));
  await expect(field(page, 'Invite code')).toHaveValue(owner.business.inviteCode);
  await field(page, 'Your name').fill('Ana Reyes');
  await button(page, 'Join').click();
  await expect(page.getByRole('tab')).toHaveText([/My Jobs/, /Calendar/, /Clock/, /My Hours/, /More/]);

  for (const path of ['/app/customers', '/app/invoices']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'My Jobs' })).toBeVisible();
  }

  await tab(page, 'More').click();
  await button(page, 'Sign out').click();
  await expect(field(page, 'Email')).toHaveValue('');
});

test('a desk has the sidebar in place of tabs, and leaving a form through it asks first', async ({
  server,
  open,
}) => {
  const page = await open('/app', { as: await server.newOwner(), viewport: DESK });
  const sidebar = page.getByRole('navigation');
  await button(sidebar, 'Customers').click();
  await expect(tab(page, 'More')).toHaveCount(0);
  await button(page, 'New customer').click();
  await field(page, 'Name').fill('Helen Marsh');

  for (const destination of ['Customers', 'Jobs']) {
    await button(sidebar, destination).click();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Name')).toHaveValue('Helen Marsh');
  }

  await button(sidebar, 'Jobs').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Jobs', exact: true })).toBeVisible();
});
