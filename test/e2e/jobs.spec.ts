import { addJob } from '../support/callers';
import { samplePhoto, upload } from '../support/files';
import { middayBusiness } from '../support/midday';
import { button, choose, DESK, expect, field, PHONE, test, text, tick } from './fixtures';

const card = (page, name) => page.getByRole('button', { name });
const chip = (page, name) => page.getByRole('radio', { name });
const jobsOf = async (owner) => (await owner.get('/jobs')).items;

async function addPhoto(page) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photo').click()]);
  await chooser.setFiles({ name: 'room.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
}

test('an owner schedules a night job for a new customer, warned of an overlap on a day that the device lacks', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner({ serviceTypes: ['Office clean'] });
  const ana = await owner.post('/members', { name: 'Ana Reyes' });
  await addJob(owner, { start: '2097-06-14T21:30:00-04:00', assigneeIds: [ana.id] });
  const page = await open('/app/jobs?status=completed', { as: owner });
  await button(page, 'New job').click();
  await button(page, 'Save job').click();
  await expect(text(page, 'Choose a customer.')).toBeVisible();

  await choose(page, 'Customer', 'New customer');
  await field(page, 'Name').fill('Kelp Cafe');
  await field(page.getByRole('dialog'), 'Address').fill('4 Wharf St');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /customer$/ })
    .click();
  await choose(page, 'Service type', 'Office clean');
  await field(page, 'Date').fill('06142097');
  await field(page, 'Start').fill('9');
  await field(page, 'End').fill('8');
  await button(page, 'Save job').click();
  await expect(text(page, 'The end must be after the start.')).toBeVisible();

  await field(page, 'End').fill('12:30 pm');
  for (const typed of ['', '1', '11', '11 pm']) await field(page, 'Start').fill(typed);
  await expect(field(page, 'End')).toHaveValue('2:30 AM');
  await tick(page, 'Ana Reyes busy').click();
  await expect(text(page, 'Ana Reyes has an overlap of 30 min')).toBeVisible();
  await expect(text(page, 'Standard clean for Helen Marsh')).toBeVisible();
  await field(page, 'Price').fill('120,50');
  await button(page, 'Save job').click();

  await expect(card(page, 'Kelp Cafe')).toContainText('11:00 PM – Jun 15, 2:30 AM');
  await expect
    .poll(async () => (await jobsOf(owner))[1])
    .toMatchObject({
      title: 'Office clean',
      address: '4 Wharf St',
      start: '2097-06-15T03:00:00.000Z',
      end: '2097-06-15T06:30:00.000Z',
      assigneeIds: [ana.id],
      priceMinor: 12050,
    });
});

test("an edit to a deleted customer's job keeps what others changed meanwhile, and the job can be cancelled, restored and deleted", async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const [first, second] = [await upload(owner, samplePhoto()), await upload(owner, samplePhoto())];
  const { id } = await addJob(owner, { start: '2097-06-14T09:00:30-04:00', attachmentKeys: [first] });
  const page = await open(`/app/jobs/${id}`, { as: owner });
  await button(page, 'Edit job').click();
  await expect(button(page, 'Customer: Helen Marsh')).toBeVisible();
  await owner.delete(`/customers/${(await owner.patch(`/jobs/${id}`, { title: 'Windows' })).customerId}`);
  await owner.post(`/jobs/${id}/photos`, { keys: [second] });
  await expect(button(page, 'Customer: Deleted customer')).toBeVisible();

  await tick(page, 'Runs over several days').click();
  await field(page, 'Last day').fill('06/16/2097');
  await button(page, 'Remove photo 1').click();
  await button(page, 'Save job').click();
  await expect
    .poll(() => owner.get(`/jobs/${id}`))
    .toMatchObject({ title: 'Windows', end: '2097-06-16T15:00:00.000Z', attachmentKeys: [second] });

  async function fromMenu(action) {
    await button(page, 'More actions').click();
    await button(page, action).click();
  }
  await fromMenu('Cancel job');
  await button(page, 'Cancel job').click();
  await expect(text(page, /^Cancelled$/)).toBeVisible();
  await fromMenu('Undo Cancel');
  await button(page, 'Start job').click();
  await button(page, 'Not yet').click();
  await expect(text(page, /^Scheduled$/)).toBeVisible();
  await fromMenu('Delete job');
  await expect(text(page, 'Its hours and its invoice stay.')).toBeVisible();
  await button(page, 'Delete job').click();
  await expect(text(page, 'No jobs on these dates')).toBeVisible();
  await expect.poll(() => jobsOf(owner)).toEqual([]);
});

test('the board moves a job through its columns, and filters by words, cleaner, status and dates', async ({
  server,
  open,
}) => {
  const { owner, at } = await middayBusiness(server);
  const ana = await owner.post('/members', { name: 'Ana Reyes' });
  const { id: customerId } = await owner.post('/customers', { name: 'Zoë Müller' });
  await addJob(owner, { start: at(0, '14:00'), assigneeIds: [ana.id] });
  await addJob(owner, { start: at(0, '15:00'), customerId });
  const page = await open('/app/jobs', { as: owner, viewport: DESK });
  const cards = card(page, 'Standard clean');

  await button(page, 'Start job').click();
  await button(page.getByRole('region', { name: 'In progress' }), 'Complete job').click();
  await expect(card(page.getByRole('region', { name: 'Completed' }), 'Helen Marsh')).toContainText(
    'Not invoiced yet',
  );

  await page.getByRole('searchbox').fill('muller zoe');
  await expect(cards).toHaveText([/Zoë Müller/]);
  await chip(page, 'Ana Reyes').click();
  await button(page, 'Clear filters').click();
  await expect(cards).toHaveCount(2);
  await chip(page, 'Unassigned 1').click();
  await expect(cards).toHaveText([/Zoë Müller/]);

  await page.setViewportSize(PHONE);
  await button(page, 'Close search and filters').click();
  await chip(page, 'Completed 1').click();
  await button(page, 'Next week').click();
  await expect(text(page, 'No jobs match')).toBeVisible();
  await button(page, 'Choose dates').click();
  await chip(page, 'Today').click();
  await expect(cards).toHaveText([/Helen Marsh/]);
  await cards.click();
  await button(page, 'Create invoice').click();
  await expect(page).toHaveURL(/invoices\/new\?jobId=/);
});

test('a cleaner works through the day with the clock following, and a photo for a job deleted meanwhile reaches the office', async ({
  server,
  open,
}) => {
  const { owner, at } = await middayBusiness(server);
  const ana = await server.newMember(owner);
  const assigneeIds = [ana.member.id];
  const attachmentKeys = [await upload(owner, samplePhoto())];
  const first = await addJob(owner, { title: 'Kitchen', start: at(0, '14:00'), assigneeIds });
  const second = await addJob(owner, {
    title: 'Windows',
    start: at(0, '17:00'),
    assigneeIds,
    attachmentKeys,
  });
  const page = await open('/app/my-jobs', { as: ana });

  await button(page, 'Start job and clock in').dblclick({ delay: 60 });
  await button(page, 'Complete job and move on').click();
  await expect(text(page, '1 of 2 jobs done')).toBeVisible();
  await expect.poll(async () => (await owner.get(`/jobs/${first.id}`)).status).toBe('completed');
  await card(page, 'Windows').click();
  await expect(text(page, 'Travelling since')).toBeVisible();
  await expect(button(page, 'Photo 1')).toBeVisible();
  await expect(
    text(page, '80.00').or(button(page, 'Edit job')).or(button(page, 'Remove photo 1')),
  ).toHaveCount(0);

  await page.context().setOffline(true);
  await owner.delete(`/jobs/${second.id}`);
  await button(page, 'Start job').click();
  await addPhoto(page);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Complete job and clock out').click();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await owner.get('/documents')).items)
    .toMatchObject([{ uploadedBy: ana.member.id }]);
  const closed = async () => (await owner.get('/time-entries')).items.filter(({ clockOut }) => clockOut);
  await expect.poll(closed).toHaveLength(3);
});
