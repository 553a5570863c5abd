import { addJob } from '../support/callers';
import { samplePhoto } from '../support/files';
import { button, choose, expect, field, test, text } from './fixtures';

const openRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

test('the profile, logo, tax and region are saved, and a locked currency says why', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  await addJob(owner);
  const page = await open('/app/settings', { as: owner });

  await openRow(page, 'Profile');
  await field(page, 'Phone').pressSequentially('3615550100');
  page.once('filechooser', async (chooser) =>
    chooser.setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() }),
  );
  await button(page, 'Add photo').click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  await button(page, 'Save profile').click();

  await openRow(page, 'Tax and region');
  await field(page, 'Tax name').fill('GST');
  await choose(page, 'First day of the week', 'Monday');
  await choose(page, 'Currency', 'AUD');
  await button(page, 'Save settings').click();
  await expect(text(page, 'so the currency stays')).toBeVisible();
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByRole('searchbox').fill('usd');
  await page.getByRole('radio', { name: 'USD' }).click();
  await button(page, 'Save settings').click();

  await expect
    .poll(() => owner.get('/business'))
    .toMatchObject({
      phone: '(361) 555-0100',
      logoKey: expect.any(String),
      taxName: 'GST',
      weekStartsOn: 1,
    });
});

test('a member is added by name, and removing one lists their running clock and coming jobs', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  await addJob(owner, { assigneeIds: [ana.member.id] });
  await ana.post('/time-entries/clock-in');
  const page = await open('/app/settings/team', { as: owner });

  await button(page, 'Add a member').click();
  await field(page, 'Name').fill('Tom Okafor');
  await field(page, 'Hourly wage').fill('19,50');
  await button(page, 'Save member').click();
  await expect(page.getByRole('button', { name: /Tom Okafor.*Not joined yet.*\$19\.50/ })).toBeVisible();

  await openRow(page, 'Ana Reyes');
  await button(page, 'Remove from the team').click();
  await button(page, 'Remove').click();
  await expect(text(page, 'Still clocked in')).toBeVisible();
  await expect(text(page, 'Helen Marsh')).toBeVisible();

  await expect.poll(async () => (await ana.send('GET', '/me')).status).toBe(401);
  await button(page, 'Back').click();
  await expect(page.getByTestId('invite-code')).toHaveText((await owner.get('/business')).inviteCode);
});
