import { addDays, dayOf, monthOf } from '@/domain/calendar/days';
import { middayBusiness } from '../support/midday';
import { button, choose, DESK, expect, field, tab, test, text, tick } from './fixtures';

const sheet = (page) => page.getByRole('dialog');
const weekdayOf = (day) => new Date(day).toUTCString().slice(0, 3);

test('a week: a fortnightly customer, a moved visit, a higher price, a sick day and a checklist offline', async ({
  server,
  open,
}) => {
  const { owner, today, at } = await middayBusiness(server);
  const ana = await server.newMember(owner);
  const marcus = await server.newMember(owner, { name: 'Marcus Bell' });
  await owner.post('/services', { name: 'Home clean', priceMinor: 8000, checklist: ['Kitchen', 'Floors'] });
  const helen = await owner.post('/customers', { name: 'Helen Marsh', address: '16 Driftwood Ave' });
  const visits = async () => (await owner.get('/jobs')).items;

  const office = await open(`/app/jobs/new?customerId=${helen.id}`, { as: owner, viewport: DESK });
  await choose(office, 'Service type', 'Home clean');
  await field(office, 'Date').fill(addDays(today, 1));
  await field(office, 'Start').fill('9 am');
  await choose(office, 'Repeats', 'Every 2 weeks');
  await tick(office, 'Ana Reyes').click();
  await button(office, 'Save job').click();
  await expect(text(office, 'Job saved')).toBeVisible();

  await button(office, 'Recurring jobs').click();
  await office.getByRole('button', { name: /Helen Marsh.*Every 2 weeks/ }).click();
  await office.getByRole('button', { name: 'Tomorrow at 9:00 AM' }).click();
  await button(office, 'Edit job').click();
  await field(office, 'Date').fill(today);
  await field(office, 'Start').fill('2 pm');
  await button(office, 'Save job').click();
  await expect(text(office, 'This visit keeps its own time when the series changes.')).toBeVisible();

  await button(office, 'Recurring jobs').click();
  await button(office, 'Raise prices').click();
  await tick(office, 'Helen Marsh').click();
  await field(office, 'Percent').fill('10');
  await button(office, 'Review 1 new price').click();
  await expect(sheet(office)).toContainText('$80.00 becomes $88.00');
  await button(sheet(office), 'Raise prices').click();
  await expect(text(office, 'Prices raised')).toBeVisible();

  await button(office, 'Calendar').click();
  await button(office, 'More actions').click();
  await button(office, 'Mark someone away').click();
  await choose(office, 'Who is away', 'Ana Reyes');
  await button(office, 'Save and find cover').click();
  await expect(button(office, 'Stand-in for Helen Marsh: Marcus Bell')).toBeVisible();
  await button(office, 'Reassign 1 visit and tell the crew').click();

  const phone = await open('/app/my-jobs', { as: marcus });
  await phone.getByRole('button', { name: 'Helen Marsh' }).click();
  await expect(tick(phone, 'Kitchen')).toBeVisible();
  await phone.context().setOffline(true);
  await phone.getByRole('button', { name: /^Start job/ }).click();
  for (const task of ['Kitchen', 'Floors']) await tick(phone, task).click();
  await phone.getByRole('button', { name: /^Complete.*clock out/ }).click();
  expect((await visits())[0].status).toBe('scheduled');
  await phone.context().setOffline(false);

  const nextMonth = addDays(monthOf(today).to, 1);
  const later = Array.from({ length: 12 }, (_, index) => 15 + index * 14).map((days) => ({
    start: at(days, '09:00'),
    priceMinor: addDays(today, days) < nextMonth ? 8000 : 8800,
    assigneeIds: [ana.member.id],
    checklist: ['Kitchen', 'Floors'],
    ticks: [],
  }));
  await expect.poll(visits).toMatchObject([
    {
      start: at(0, '14:00'),
      priceMinor: 8000,
      assigneeIds: [marcus.member.id],
      status: 'completed',
      ticks: [{ task: 'Kitchen' }, { task: 'Floors' }],
    },
    ...later,
  ]);
});

test('a request becomes weekly visits, which are moved from one on, skipped, paused and ended', async ({
  server,
  open,
}) => {
  const { owner, today } = await middayBusiness(server);
  const day = (days) => addDays(today, days);
  const request = await owner.post('/requests', {
    name: 'Nora',
    phone: '361 555 0142',
    preferredDate: day(2),
  });
  const going = async () => (await owner.get('/jobs?status=scheduled')).items;
  const expectDays = (...days) =>
    expect
      .poll(async () => (await going()).map(({ start }) => dayOf(start, owner.business.timeZone)))
      .toEqual(days.map(day));

  const page = await open(`/app/requests/${request.id}/accept`, { as: owner });
  await choose(page, 'Repeats', 'Every week');
  await tick(page, weekdayOf(day(2))).click();
  await button(page, 'Save job').click();
  await expect(text(page, 'Choose at least one weekday.')).toBeVisible();
  await tick(page, weekdayOf(day(2))).click();
  await page.getByRole('radio', { name: 'On a date' }).click();
  await field(page, 'No visits after').fill(day(1));
  await button(page, 'Save job').click();
  await expect(text(page, 'The end is before the first visit.')).toBeVisible();
  await field(page, 'No visits after').fill(day(40));
  await page.context().setOffline(true);
  await expect(text(page, 'A job that repeats needs a connection.')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Save job').click();
  await expect(text(page, 'Job saved')).toBeVisible();
  await expectDays(2, 9, 16, 23, 30, 37);

  await page.goto(`/app/jobs/${(await going())[1].id}/edit`);
  await tab(page, 'This and later').click();
  await field(page, 'Date').fill(day(10));
  await button(page, 'Review changes').click();
  await expect(sheet(page)).toContainText('5 visits moved');
  await button(page, 'Close').click();
  await button(page, 'Review changes').click();
  await button(page, 'Save changes').click();
  await expectDays(2, 10, 17, 24, 31, 38);

  await button(page, 'Cancel this and later').click();
  await field(page, 'Cancel visits from').fill(day(31));
  await expect(sheet(page)).toContainText('2 visits cancelled');
  await owner.delete(`/jobs/${(await going())[5].id}`);
  await button(page, 'End series').click();
  await expect(sheet(page)).toContainText('The schedule has changed meanwhile.');
  await expect(sheet(page)).toContainText('1 visit cancelled');
  await button(page, 'End series').click();

  await button(page, 'Skip this visit').click();
  await button(page, 'Skip visit').click();
  await page.getByRole('button', { name: 'Every week on' }).click();
  await button(page, 'Pause').click();
  await field(page, 'Last day off').fill(day(20));
  await button(page, 'Pause visits').click();
  await expectDays(24);
  await button(page, 'Resume').click();
  await button(page, 'Resume visits').click();
  await expectDays(2, 17, 24);

  await page.goto('/app/calendar');
  await button(page, 'More actions').click();
  await button(page, 'Move or skip this day').click();
  await field(page, 'Day').fill(day(2));
  await expect(sheet(page)).toContainText('Moves to Tomorrow');
  await button(page, 'Confirm changes').click();
  await expectDays(1, 17, 24);
});
