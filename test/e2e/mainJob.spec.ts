import { samplePhoto } from '../support/files';
import { newEmail } from '../support/callers';
import { middayZone } from '../support/midday';
import { button, expect, field, keptForOffline, tab, test, text } from './fixtures';
import { downloadPdf } from './invoicePdf';

const press = (page, name) => page.getByRole('button', { name }).first().click();

async function copiedBy(page, name) {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button(page, name).click();
  const read = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(read).toContain('http');
  return /http\S+/.exec(await read())[0];
}

test('one job goes from the booking link to a paid invoice', async ({ server, open }) => {
  const [ownerEmail, cleanerEmail] = [newEmail('dana'), newEmail('ana')];
  async function signIn(page, email) {
    await field(page, 'Email').fill(email);
    await button(page, 'Email me a code').click();
    await expect(field(page, 'Sign-in code')).toBeVisible();
    await field(page, 'Sign-in code').fill(server.lastCodeFor(email));
  }

  const owner = await open('/', {
    timezoneId: middayZone(),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await test.step('an owner signs in, creates a business and sees the empty Dashboard', async () => {
    await signIn(owner, ownerEmail);
    await press(owner, 'Create a business');
    await field(owner, 'Business name').fill('Harbor Shine Cleaning');
    await field(owner, 'Your name').fill('Dana Whitfield');
    await field(owner, 'Default tax rate (%)').fill('8.25');
    await button(owner, 'Create business').click();
    await expect(text(owner, 'No activity yet')).toBeVisible();
    await expect(button(owner, 'Unpaid invoices: $0.00')).toBeVisible();
  });

  const customer = await test.step('a customer books through the shared link, with two photos', async () => {
    await press(owner, 'Share booking link');
    const page = await open(await copiedBy(owner, 'Copy'));
    await button(owner, 'Back').click();
    await field(page, 'Name').fill('Nora Ellison');
    await field(page, 'Phone').fill('(361) 555-0142');
    await field(page, 'Address').fill('142 Anchor Lane');
    await page.getByLabel('Service type').selectOption('Deep clean');
    const buffer = await samplePhoto();
    await page
      .getByLabel('Add photo')
      .setInputFiles(['kitchen.jpg', 'bath.jpg'].map((name) => ({ name, mimeType: 'image/jpeg', buffer })));
    await button(page, 'Send request').click();
    await expect(text(page, /^2 photos$/)).toBeVisible();
    await expect(text(page, /^Deep clean$/)).toBeVisible();
    return page;
  });

  let cleaner =
    await test.step('a cleaner joins with the invite code, and the owner sets a wage and connects Stripe', async () => {
      await tab(owner, 'More').click();
      await press(owner, /^Settings/);
      await press(owner, /^Team/);
      const page = await open('/app', { serviceWorkers: 'allow' });
      await signIn(page, cleanerEmail);
      await press(page, 'Join a team');
      await field(page, 'Invite code').fill(await owner.getByTestId('invite-code').innerText());
      await field(page, 'Your name').fill('Ana Reyes');
      await button(page, 'Join').click();

      await press(owner, /^Ana Reyes/);
      await field(owner, 'Hourly wage').fill('20');
      await button(owner, 'Save member').click();
      await expect(text(owner, '$20.00/h')).toBeVisible();
      await button(owner, 'Back').click();
      await press(owner, /^Payments/);
      await button(owner, 'Connect Stripe').click();
      await owner.getByLabel('Restricted key').fill('rk_test_mainJob');
      await button(owner, 'Check and connect').click();
      await expect(text(owner, /^Test mode$/)).toBeVisible();
      return page;
    });

  await test.step('the owner accepts the request into a prefilled job for the cleaner', async () => {
    await owner.goto('/app');
    await button(owner, 'New requests: 1').click();
    await press(owner, /^Nora Ellison/);
    await expect(button(owner, 'Photo 2').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await button(owner, 'Accept').click();
    await expect(field(owner, 'Title')).toHaveValue('Deep clean');
    await expect(field(owner, 'Address')).toHaveValue('142 Anchor Lane');
    await press(owner, /in a calendar/);
    await button(owner, 'Today').click();
    await field(owner, 'Price').fill('95.50');
    await owner.getByRole('checkbox', { name: 'Ana Reyes' }).click();
    await button(owner, 'Save job').click();
    await expect(text(owner, /^Accepted$/)).toBeVisible();
  });

  await test.step('the cleaner works it with no connection, restarts the app, and everything arrives once', async () => {
    const phone = cleaner.context();
    await expect(text(cleaner, 'Nora Ellison')).toBeVisible();
    await keptForOffline(cleaner);
    await phone.setOffline(true);

    const finished = Date.now();
    await phone.clock.setFixedTime(finished - 150 * 60_000);
    await button(cleaner, 'Start job and clock in').click();
    await expect(text(cleaner, '2 changes waiting')).toBeVisible();
    await phone.clock.setFixedTime(finished);
    await press(cleaner, /^Complete.*clock out/);
    await expect(text(cleaner, '4 changes waiting')).toBeVisible();

    await cleaner.close();
    cleaner = await phone.newPage();
    await cleaner.goto('/app');
    await expect(text(cleaner, '1 of 1 job done')).toBeVisible();
    await expect(text(cleaner, '4 changes waiting')).toBeVisible();
    const office = await server.signIn(ownerEmail);
    expect((await office.get('/time-entries')).items).toEqual([]);

    await phone.setOffline(false);
    await expect.poll(() => office.get('/jobs')).toMatchObject({ items: [{ status: 'completed' }] });
    expect((await office.get('/time-entries')).items).toMatchObject([
      { minutes: 150, wageMinor: 5000, flags: [] },
    ]);
    expect((await office.get('/time-claims')).items).toEqual([]);
    await tab(cleaner, 'My Hours').click();
    await expect(text(cleaner, '2.50 h')).toBeVisible();
    await expect(text(cleaner, '= $50.00')).toBeVisible();
  });

  const payLink = await test.step('the owner invoices the job, downloads the PDF and sends it', async () => {
    await press(owner, /^Deep clean.*Completed/);
    await button(owner, 'Create invoice').click();
    await button(owner, 'Save draft').click();
    await expect(owner.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
    expect((await downloadPdf(owner)).words).toMatch(/INV-0001.*Nora Ellison.*\$95\.50.*\$7\.88.*\$103\.38/s);
    await button(owner, 'Send invoice').click();
    const link = await copiedBy(owner, 'Copy link');
    await button(owner, 'Close').click();
    await expect(text(owner, /^Sent$/)).toBeVisible();
    return link;
  });

  await test.step("the customer pays by card, and the owner's app shows Paid without a reload", async () => {
    await customer.goto(payLink);
    await button(customer, 'Pay $103.38').click();
    await field(customer, 'Card number').fill('4242 4242 4242 4242');
    await button(customer, 'Pay $103.38').click();
    await expect(text(customer, '$103.38 received on')).toBeVisible();
    await expect(text(owner, 'Paid online')).toBeVisible();
    await expect(text(owner, /^Sent$/)).toHaveCount(0);
  });
});
