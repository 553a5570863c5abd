import { samplePhoto, upload } from '../support/files';
import { button, choose, DESK, expect, field, test, text } from './fixtures';

const NORA = { name: 'Nora Ellison', phone: '(361) 555-0142' };

test('Accept opens a prefilled job, and saving it links the matched customer and shows Accepted', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const { slug } = owner.business;
  const customer = await owner.post('/customers', { name: 'N. Ellison', phone: '+1 361 555 0142' });
  const photoKeys = [await upload(server.stranger(), samplePhoto(), { slug })];
  const { id } = await server.stranger().post(`/public/${slug}/requests`, {
    ...NORA,
    address: '142 Anchor Lane',
    serviceType: 'Deep clean',
    preferredDate: '2100-01-15',
    timeWindow: 'Afternoon',
    notes: 'A friendly dog.',
    photoKeys,
  });

  const page = await open(`/app/requests/${id}`, { as: owner });
  await expect(text(page, 'Same phone as this request')).toBeVisible();
  await button(page, 'Accept').click();
  await expect(button(page, 'Customer: N. Ellison')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Deep clean');
  await expect(field(page, 'Address')).toHaveValue('142 Anchor Lane');
  await button(page, 'Save job').click();

  await expect(text(page, /^Accepted$/)).toBeVisible();
  await expect
    .poll(() => owner.get('/jobs'))
    .toMatchObject({
      items: [
        {
          customerId: customer.id,
          requestId: id,
          start: '2100-01-15T18:00:00.000Z',
          notes: 'A friendly dog.',
          attachmentKeys: photoKeys,
        },
      ],
    });
});

test('offline, a phoned-in request with a photo is declined, reopened and accepted for a new customer', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  await owner.post('/customers', { name: 'Tom Ellison', phone: NORA.phone });
  const page = await open('/app/requests', { as: owner, viewport: DESK, serviceWorkers: 'allow' });
  await expect(text(page, 'No requests yet')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await button(page, 'New request').click();
  await field(page, 'Name').fill(NORA.name);
  await field(page, 'Phone').fill('3615550142');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photo').click()]);
  await chooser.setFiles({ name: 'room.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await expect(button(page, 'Photo 1')).toBeVisible();
  await button(page, 'Save request').click();

  await button(page, 'Decline').click();
  await field(page, 'Reason').fill('Fully booked');
  await button(page, 'Decline request').click();
  await expect(text(page, 'Why it was declined')).toBeVisible();
  await expect(text(page, 'Fully booked')).toBeVisible();
  await button(page, 'Reopen').click();

  await expect(text(page, 'Tom Ellison')).toBeVisible();
  await choose(page, 'Customer', 'New customer');
  await button(page, 'Accept').click();
  await button(page, 'Save job').click();
  await expect(text(page, /^Accepted$/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Nora Ellison.*Accepted.*Waiting/ })).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => owner.get('/requests')).toMatchObject({ items: [{ status: 'accepted' }] });
  const [job] = (await owner.get('/jobs')).items;
  expect(job.attachmentKeys).toHaveLength(1);
  expect(await owner.get(`/customers/${job.customerId}`)).toMatchObject(NORA);
});
