/** Every screen passes axe at both widths, works by keyboard, and survives text enlarged 1.4 times. */
import { httpApi } from '@/services/api/httpApi';
import { addRecords, screensFor } from '../app/screenList';
import { seed } from '../fakeApi/seed';
import { newEmail } from '../support/callers';
import { samplePhoto } from '../support/files';
import { samplePath } from '../support/imports';
import { middayZone } from '../support/midday';
import { payableInvoice } from '../support/stripe';
import { inspect } from './access/inspect';
import { addMoreRecords, moreScreens } from './access/moreScreens';
import { walk } from './access/walk';
import { button, expect, field, test, text } from './fixtures';

// One test walks a hundred screens, beside all the other suites.
test.describe.configure({ timeout: 900_000 });

async function seeded({ url, lastCodeFor }) {
  const api = httpApi(url);
  const business = await seed({ api, lastCodeFor });
  await business.owner.change('updateBusiness', { timeZone: middayZone() });
  return { ...business, api };
}

const listedFor = (role) => screensFor(role).filter((entry) => !screensFor('phonesOnly').includes(entry));

/** Two pages take turns at one list, so that one works while the other waits for a frame. */
async function walkAs(open, person, screens, records) {
  const left = screens.values();
  const walkers = [1, 2].map(async () => walk(await open('/app', { as: person }), left, records));
  return (await Promise.all(walkers)).flat();
}

test('nothing bars the way on any screen of an admin or a cleaner', async ({ server, open }) => {
  const business = await seeded(server);
  const records = await addRecords(business);
  const faults = await walkAs(open, business.owner, listedFor('admin'), records);
  const phone = await open('/app', { as: business.cleaner });
  faults.push(...(await walk(phone, listedFor('staff'), records)));

  await phone.context().setOffline(true);
  const offline = [
    ['/clock', 'End break', 'Start break'],
    ['/unsent', /Break/],
  ];
  faults.push(...(await walk(phone, offline, records)));
  expect(faults).toEqual([]);
});

test('nothing bars the way in the main sheets, or where there is money to show', async ({ server, open }) => {
  const business = await seeded(server);
  const records = await addMoreRecords(server.url, business);
  expect(await walkAs(open, business.owner, moreScreens, records)).toEqual([]);
});

test('nothing bars the way from signing in to a first import', async ({ server, open }) => {
  const page = await open('/app');
  const faults = await walk(page, listedFor('signedOut'));
  const email = newEmail();
  async function inspectWith(words) {
    await text(page, words).first().waitFor();
    faults.push(...(await inspect(page, words)));
  }

  await page.goto('/app/sign-in');
  await field(page, 'Email').fill(email);
  await page.keyboard.press('Enter');
  await inspectWith('Check your email');
  await page.getByRole('textbox').fill(server.lastCodeFor(email));
  await inspectWith('Create a business');
  await page.getByRole('button', { name: 'Create a business' }).press('Enter');
  await inspectWith('Business name');
  await field(page, 'Business name').fill('Harbor Shine Cleaning');
  await field(page, 'Your name').fill('Dana Whitfield');
  await button(page, 'Create business').press('Enter');
  await inspectWith('No activity yet');

  await page.goto('/app/imports/customers');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').press('Enter');
  await (await chooser).setFiles(samplePath('own-sheet.csv'));
  await inspectWith('Zoë Lefèvre');
  expect(faults).toEqual([]);
});

test('nothing bars the way for a customer who books and pays', async ({ server, open }) => {
  const { owner, stripe, invoice } = await payableInvoice(server);
  const page = await open(`/book/${owner.business.slug}`);
  const faults = await inspect(page, 'The booking form');

  await page
    .getByLabel('Add photo')
    .setInputFiles({ name: 'hall.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await button(page, 'Send request').press('Enter');
  await expect(field(page, 'Name')).toBeFocused();
  faults.push(...(await inspect(page, 'The refused form')));

  await field(page, 'Name').fill('Nora Ellison');
  await field(page, 'Phone').fill('(361) 555-0142');
  await button(page, 'Send request').press('Enter');
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeFocused();
  faults.push(...(await inspect(page, 'The confirmation')));

  await page.goto('/book/nobody');
  faults.push(...(await inspect(page, 'A dead link')));
  await page.goto(invoice.url);
  faults.push(...(await inspect(page, 'The pay page')));
  await stripe.enterCard(await stripe.checkout(invoice));
  await page.reload();
  faults.push(...(await inspect(page, 'The paid invoice')));
  expect(faults).toEqual([]);
});
