import sharp from 'sharp';
import { sampleHeic, samplePhoto, upload } from '../support/files';
import { button, expect, field, test, text } from './fixtures';

const photo = async (name, buffer = samplePhoto()) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await buffer,
});
const addPhotos = async (page, photos) =>
  page.getByLabel('Add photo').setInputFiles(await Promise.all(photos));
const requestsOf = async (owner) => (await owner.get('/requests')).items;

async function fillContact(page) {
  await field(page, 'Name').fill('Nora Ellison');
  await field(page, 'Phone').fill('(361) 555-0142');
}

test('a request sent through the shared link with two photos appears as New with both', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const office = await open('/app/requests', {
    as: owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(office, 'Share your booking link').click();
  await expect(office.getByRole('img', { name: 'QR code' })).toBeVisible();
  await button(office, 'Copy').click();
  await expect(text(office, 'Link copied')).toBeVisible();

  const page = await open(await office.evaluate(() => navigator.clipboard.readText()));
  await fillContact(page);
  await addPhotos(page, [photo('kitchen.jpg'), photo('IMG_2041.HEIC', sampleHeic())]);
  await button(page, 'Send request').click();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeFocused();
  await expect(text(page, 'Thank you, Nora. Your time is not booked yet. We will call you')).toBeVisible();

  await office.goBack();
  await office.getByRole('button', { name: /Nora Ellison.*New.*2 photos/ }).click();
  for (const name of ['Photo 1', 'Photo 2']) {
    await expect(button(office, name).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  }
});

test('the seventh photo is refused with the limit, and so are a huge file and one that is no photo', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const page = await open(`/book/${owner.business.slug}`);
  await fillContact(page);
  await addPhotos(
    page,
    [1, 2, 3, 4, 5, 6, 7].map((room) => photo(`room-${room}.jpg`)),
  );
  await expect(text(page, 'You can add up to 6 photos')).toBeVisible();
  await expect(text(page, '6 of 6')).toBeVisible();
  await expect(button(page, 'Remove room-7.jpg')).toHaveCount(0);

  await button(page, 'Remove room-1.jpg').click();
  await addPhotos(page, [
    photo('huge.jpg', Buffer.alloc(10 * 2 ** 20 + 1)),
    photo('list.jpg', Buffer.from('mop, bucket')),
  ]);
  await expect(text(page, /huge.jpg: .*10 MB/)).toBeVisible();
  await expect(text(page, /list.jpg: .*JPEG, PNG or HEIC/)).toBeVisible();

  await button(page, 'Send request').click();
  await expect(text(page, '5 photos')).toBeVisible();
  expect((await requestsOf(owner))[0].photoKeys).toHaveLength(5);
});

test('what was entered outlasts a typo, a reload and a lost connection', async ({ server, open }) => {
  const owner = await server.newOwner({ serviceTypes: ['Deep clean'] });
  const page = await open(`/book/${owner.business.slug}`);
  await button(page, 'Send request').click();
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Email')).toHaveAccessibleDescription('Give an email address or a phone number.');

  await fillContact(page);
  await field(page, 'Address').fill('142 Anchor Lane');
  await page.getByLabel('Service type').selectOption('Deep clean');
  await page.getByLabel('Morning').check();
  await field(page, 'Notes').fill('A friendly dog.');
  await page.getByLabel('Preferred date').fill('2020-01-15');
  await button(page, 'Send request').click();
  await expect(text(page, 'Choose today or a later date.')).toBeVisible();
  await page.getByLabel('Preferred date').fill('2100-01-15');
  await addPhotos(page, [photo('kitchen.jpg')]);
  const preview = page.getByRole('group', { name: 'kitchen.jpg' }).locator('img');
  await expect(preview).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await page.reload();
  await expect(preview).toBeVisible();
  await page.context().setOffline(true);
  await addPhotos(page, [photo('bath.jpg')]);
  await button(page, 'Send request').click();
  await expect(text(page, 'We could not send your request')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();

  await expect(text(page, /^2 photos$/)).toBeVisible();
  await expect(text(page, /^Deep clean$/)).toBeVisible();
  await expect(text(page, 'Fri, Jan 15 · Morning')).toBeVisible();
  expect(await requestsOf(owner)).toMatchObject([
    { name: 'Nora Ellison', address: '142 Anchor Lane', notes: 'A friendly dog.' },
  ]);
  await page.getByRole('link', { name: 'Send another request' }).click();
  await expect(field(page, 'Name')).toHaveValue('');
});

test('when only the answer was lost, Retry makes no second request, even after a reload and an edit', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const page = await open(`/book/${owner.business.slug}`);
  await page.route('**/requests', (route) => route.fetch().then(() => route.abort()), { times: 2 });
  await fillContact(page);
  await button(page, 'Send request').click();
  await button(page, 'Retry').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.reload();
  await field(page, 'Notes').fill('Ring twice.');
  await button(page, 'Send request').click();
  await expect(text(page, 'It arrived before your last changes')).toBeVisible();
  expect(await requestsOf(owner)).toHaveLength(1);
  await page.getByRole('link', { name: 'Send another request' }).click();
  await expect(field(page, 'Notes')).toHaveValue('Ring twice.');
});

test('without the camera the form explains and sends, until the limit, and until the link is regenerated', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const { slug } = await owner.patch('/business', { phone: '(361) 555-0100' });
  // Granting one permission denies the others.
  const page = await open(`/book/${slug}`, { permissions: ['geolocation'] });
  await expect(text(page, 'You can also send your request without photos.')).toBeVisible();
  for (let sent = 0; sent < 6; sent++) {
    if (sent > 0) await page.getByRole('link', { name: 'Send another request' }).click();
    await page.waitForLoadState();
    await fillContact(page);
    await button(page, 'Send request').click();
  }
  await expect(page.getByRole('alert')).toHaveText(/Too many requests.*or call \(361\) 555-0100/);

  const office = await open('/app/booking-link', { as: owner });
  await button(office, 'Regenerate link').click();
  await button(office, 'Regenerate').click();
  await expect(text(office, 'Your new link is ready')).toBeVisible();
  await expect(text(office, `${server.url}/book/${(await owner.get('/business')).slug}`)).toBeVisible();

  await button(page, 'Send request').click();
  await expect(text(page, 'This booking link is not active')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Nora Ellison');
});

test('the form weighs at most 70 KB with every font file and a logo that hardly compresses', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner({ name: 'Żółć Cleaning', serviceTypes: ['Sprzątanie'] });
  const noise = sharp({
    create: { width: 192, height: 88, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 80 } },
  });
  await owner.patch('/business', { logoKey: await upload(owner, noise.png().toBuffer()) });
  const page = await open(`/book/${owner.business.slug}`);
  await field(page, 'Name').fill('Łukasz');
  await page.waitForLoadState('networkidle');

  const loaded = await page.evaluate(() =>
    performance
      .getEntries()
      .filter((entry) => 'transferSize' in entry)
      .map((entry) => entry.toJSON()),
  );
  expect(loaded.filter(({ name }) => /woff2$|logos/.test(name))).toHaveLength(5);
  expect(loaded.reduce((total, { transferSize }) => total + transferSize, 0)).toBeLessThanOrEqual(70_000);
});
