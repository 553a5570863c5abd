import { addJob } from '../support/callers';
import { samplePhoto } from '../support/files';
import { middayBusiness } from '../support/midday';
import { button, choose, expect, field, row, test, text, tick } from './fixtures';

const stage = (page, name) => page.getByRole('group', { name: `${name} photos` });

test('offline, an owner adds an address with notes and books a service there, which fills in what was not typed', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner({ serviceTypes: ['Deep clean', 'Ironing'] });
  await owner.post('/services', { name: 'Windows', priceMinor: 6000, durationMinutes: 60 });
  const customer = await owner.post('/customers', { name: 'Walter Kim', address: '27 Lighthouse Rd' });
  const page = await open('/app/settings/services', { as: owner });
  await row(page, 'Ironing').click();
  for (const name of ['More actions', 'Remove service', 'Remove']) await button(page, name).click();
  await row(page, 'Deep clean').click();
  await page.getByRole('radio', { name: 'By the hour' }).click();
  await field(page, 'Hourly rate').fill('35');
  await field(page, 'Hours').fill('30');
  await field(page, 'Checklist').fill('- Inside oven\n- Both bathrooms');
  await button(page, 'Save service').click();
  await expect(field(page, 'Hours')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Hours').fill('3,5');
  await button(page, 'Save service').click();
  await expect(row(page, 'Deep clean')).toContainText('$35.00/h · 3 h 30 min · 2 tasks');

  await page.goto(`/app/customers/${customer.id}`);
  await button(page, 'Add another address').click();
  await page.context().setOffline(true);
  await field(page, 'Address').fill('3 Dune Ln');
  await field(page, 'Access notes').fill('Lockbox 4821');
  await button(page, 'Save address').click();
  await button(page, 'New job').click();
  await field(page, 'Date').fill('06142097');
  await field(page, 'Start').fill('9 am');
  await choose(page, 'Service type', 'Windows');
  await expect(field(page, 'Price')).toHaveValue('60.00');
  await expect(field(page, 'End')).toHaveValue('10:00 AM');
  await field(page, 'End').fill('1 pm');
  await choose(page, 'Service type', 'Deep clean');
  await page.getByRole('radio', { name: '3 Dune Ln' }).click();
  await button(page, 'Save job').click();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await owner.get('/jobs')).items[0])
    .toMatchObject({
      title: 'Deep clean',
      end: '2097-06-14T17:00:00.000Z',
      priceMinor: 3500,
      hourly: true,
      checklist: ['Inside oven', 'Both bathrooms'],
    });
  expect((await owner.get('/business')).serviceTypes).toEqual(['Deep clean', 'Windows']);
  await row(page, 'Deep clean').click();
  await expect(text(page, 'Lockbox 4821')).toBeVisible();
});

test('a cleaner with no signal reads the code, ticks, takes photos and leaves a note, and it merges with her partner’s work', async ({
  server,
  open,
}) => {
  const { owner, at } = await middayBusiness(server);
  const [ana, ben] = [await server.newMember(owner), await server.newMember(owner, { name: 'Ben Okafor' })];
  const { id, customerId } = await addJob(owner, {
    assigneeIds: [ana.member.id, ben.member.id],
    checklist: ['Inside oven', 'Both bathrooms', 'Floors'],
  });
  await owner.patch(`/places/${customerId}`, { crewNotes: 'Lockbox 4821' });
  const page = await open(`/app/jobs/${id}`, { as: ana });
  await expect(text(page, 'Lockbox 4821')).toBeVisible();
  await page.context().setOffline(true);

  await page.evaluate(() => void (window.open = (url) => void (document.title = decodeURIComponent(url))));
  await button(page, 'On my way').click();
  await expect(page).toHaveTitle(
    /^sms:3615550117\?&body=Hello, this is Ana from Harbor Shine Cleaning\. I'm on my way/,
  );

  await tick(page, 'Inside oven').click();
  await tick(page, 'Floors').click();
  await ben.post(`/jobs/${id}/ticks`, { task: 'Both bathrooms', done: true });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(stage(page, 'After'), 'Add photo').click(),
  ]);
  await chooser.setFiles({ name: 'room.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await expect(stage(page, 'After')).toContainText('1 photo');
  await button(page, 'Leave a note').click();
  await field(page, 'Your note').fill('The tap drips.');
  await button(page, 'Send to the office').click();
  await expect(text(page, '2 of 3 done')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, '3 of 3 done')).toBeVisible();
  await expect(tick(page, 'Both bathrooms')).toContainText('Done by Ben');
  const office = await open('/app/office-notes', { as: owner });
  await row(office, 'Helen Marsh').click();
  await expect(stage(office, 'After')).toContainText('1 photo');
  await button(office, 'Mark as read').click();
  await expect(text(page, /^Read$/)).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.setFixedTime(at(1, '00:01'));
  await expect(text(page, 'Lockbox 4821')).toBeHidden();
});

test('a note that is being typed as its job is deleted still reaches the office', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  const { id } = await addJob(owner, { assigneeIds: [ana.member.id] });
  const page = await open(`/app/jobs/${id}`, { as: ana });
  await button(page, 'Leave a note').click();
  await field(page, 'Your note').fill('Nobody was home.');
  const told = page.waitForResponse(
    async (answer) =>
      answer.url().includes('/sync?') && Boolean((await answer.json()).rows.jobs?.[0].deleted),
  );
  await Promise.all([told, owner.delete(`/jobs/${id}`)]);
  await button(page, 'Send to the office').click();
  await expect
    .poll(async () => (await owner.get('/office-notes')).items)
    .toMatchObject([{ text: 'Nobody was home.', about: expect.stringContaining('Helen Marsh') }]);
});

test('an owner waives a re-clean, and puts a fee on a cancelled visit', async ({ server, open }) => {
  const owner = await server.newOwner();
  const path = `/jobs/${(await addJob(owner, { checklist: ['Inside oven'] })).id}`;
  await owner.patch(path, { status: 'in_progress' });
  const page = await open(`/app${path}`, { as: owner });
  await tick(page, 'Don’t bill').click();
  await expect.poll(() => owner.get(path)).toMatchObject({ unbillable: true });
  await button(page, 'Complete job').click();
  await expect(text(page, '1 task is not ticked')).toBeVisible();
  await button(page, 'Not yet').click();

  await owner.patch(path, { status: 'cancelled', unbillable: false });
  await row(page, /^Cancellation fee/).click();
  await field(page, 'Fee').fill('25');
  await button(page, 'Save fee').click();
  await expect.poll(() => owner.get(path)).toMatchObject({ cancellationFeeMinor: 2500 });
});
