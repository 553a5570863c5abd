import { readFile } from 'node:fs/promises';
import { addDays, dayOf, instantAt } from '@/domain/calendar/days';
import { addJob } from '../support/callers';
import { button, choose, DESK, expect, field, row, tab, test, text } from './fixtures';

/** A business in which it is just past noon, so that a morning's work lies behind it whenever this runs. */
async function newCrew(server) {
  const hoursWest = new Date().getUTCHours() - 12;
  const timeZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  const owner = await server.newOwner({ timeZone, country: 'US' });
  const today = dayOf(new Date().toISOString(), timeZone);
  return {
    owner,
    ana: await server.newMember(owner),
    at: (time, daysAgo = 0) => instantAt(addDays(today, -daysAgo), time, timeZone),
    entries: async () => (await owner.get('/time-entries')).items.reverse(),
  };
}

test('at 20.00 an hour, 09:00 to 11:30 shows 2.50 h and 50.00, and a second Clock in is refused', async ({
  server,
  open,
}) => {
  const { ana, at, entries } = await newCrew(server);
  const page = await open('/app/clock', { as: ana });
  await page.clock.setFixedTime(at('09:00'));
  await button(page, 'Clock in').dblclick({ delay: 30 });
  await expect(text(page, 'Clocked in at 9:00 AM')).toBeVisible();

  await page.clock.setFixedTime(at('10:15'));
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText('01:15:00');
  await button(page, 'Clock in again').click();
  await expect(page.getByRole('alert')).toContainText('You are already clocked in, since 9:00 AM.');
  await expect(page.getByRole('timer')).toHaveText('01:15:00');

  await page.clock.setFixedTime(at('11:30'));
  await button(page, 'Clock out').click();
  await tab(page, 'My Hours').click();
  await expect(row(page, '2.50 h')).toContainText(/9:00 – 11:30 AM.*150 min × \$20\.00\/h= \$50\.00/);
  await expect.poll(entries).toMatchObject([{ minutes: 150, wageMinor: 5000, flags: [] }]);
});

test('offline, one tap starts a job and one moves on, with the time between paid as travel', async ({
  server,
  open,
}) => {
  const { owner, ana, at, entries } = await newCrew(server);
  const assigneeIds = [ana.member.id];
  await addJob(owner, { title: 'Windows', start: at('08:00', 1), assigneeIds });
  const first = await addJob(owner, { title: 'Oven', start: at('08:00'), assigneeIds });
  const second = await addJob(owner, { title: 'Carpets', start: at('10:30'), assigneeIds });
  const page = await open('/app/clock', { as: ana });
  await button(page, 'Job: Helen Marsh · Oven').click();
  await expect(page.getByRole('radio')).toHaveText([/Oven/, /Carpets/, /Windows/, 'Travel', 'No job']);
  await page.getByRole('radio', { name: 'Oven' }).click();

  await page.context().setOffline(true);
  for (const [time, tap] of [
    ['08:00', 'Start job and clock in'],
    ['10:00', 'Complete job and move on'],
    ['10:20', 'Start job'],
    ['11:50', 'Complete job and clock out'],
  ]) {
    await page.clock.setFixedTime(at(time));
    await button(page, tap).click();
    await expect(button(page, tap)).toBeHidden();
  }
  await expect(text(page, '230 min worked')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(entries).toMatchObject([
    { jobId: first.id, minutes: 120, flags: [] },
    { travel: true, minutes: 20, wageMinor: 667, flags: [] },
    { jobId: second.id, minutes: 90, flags: [] },
  ]);
  await expect.poll(async () => (await owner.get('/jobs?status=completed')).items).toHaveLength(2);
});

test('a cleaner who forgot to clock out proposes the right time, and an admin approves it', async ({
  server,
  open,
}) => {
  const { owner, ana, at, entries } = await newCrew(server);
  await ana.post('/time-entries/clock-in', { at: at('09:00', 7) });
  const page = await open('/app/clock', { as: ana });
  await button(page, 'Say when you finished').click();
  await field(page, 'Clock out').fill('1 pm');
  await field(page, 'What happened?').fill('My phone died');
  await button(page, 'Send for approval').click();
  await expect(button(page, 'Clock in')).toBeVisible();

  await tab(page, 'My Hours').click();
  await button(page, 'Add hours you forgot').click();
  await field(page, 'Clock in').fill('6');
  await field(page, 'Clock out').fill('7');
  await field(page, 'What happened?').fill('Bought supplies');
  await button(page, 'Send for approval').click();

  const office = await open('/app/timesheets', { as: owner });
  await row(office, /To approve.*9:00 AM – 1:00 PM/).click();
  await button(office, 'Approve').click();
  await row(office, /To approve.*6:00 – 7:00 AM/).click();
  await button(office, 'Decline').click();
  await field(office, 'Reason').fill('Paid as expenses');
  await button(office, 'Decline times').click();
  await expect(row(office, 'Ana Reyes')).toContainText('$0.00');
  await expect(text(office, 'To review')).toBeHidden();

  await expect(text(page, 'Declined by Dana Whitfield: Paid as expenses')).toBeVisible();
  await button(page, 'Previous week').click();
  await expect(row(page, '4.00 h')).toContainText(/\$80\.00.*Edited by Dana Whitfield.*My phone died/);
  expect(await entries()).toMatchObject([{ minutes: 240, flags: [] }]);
});

test('an admin settles flags of any date, adds and removes entries, and exports the CSV offline', async ({
  server,
  open,
}) => {
  const { owner, ana, at, entries } = await newCrew(server);
  const marcus = await owner.post('/members', { name: '=Marcus', hourlyWageMinor: 2200 });
  const long = {
    memberId: marcus.id,
    clockIn: at('05:00', 70),
    clockOut: at('22:00', 70),
    editReason: 'Flood',
  };
  await owner.post('/time-entries', long);
  await ana.post('/time-entries/clock-in', { at: at('08:00') });
  const page = await open('/app/timesheets', { as: owner, viewport: DESK });

  await row(page, 'Over 16 h · =Marcus').click();
  await button(page, 'Clear flag').click();
  await button(page, 'Back').click();

  await row(page, 'From 8:00 AM').click();
  await field(page, 'Clock out').fill('10');
  await field(page, 'Hourly rate').fill('21,50');
  await button(page, 'Save entry').click();
  await expect(text(page, 'Give a reason.')).toBeVisible();
  await field(page, 'Reason for the change').fill('Left at ten');
  await button(page, 'Save entry').click();
  await expect(row(page, 'Ana Reyes')).toContainText('$43.00');

  await button(page, 'New entry').click();
  await choose(page, 'Team member', '=Marcus');
  await field(page, 'Clock in').fill('10 pm');
  await field(page, 'Clock out').fill('1:30');
  await field(page, 'Reason').fill('Has no phone');
  await button(page, 'Save entry').click();
  await expect(text(page, 'The clock-out must be after the clock-in.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Ends the next day' }).click();
  await button(page, 'Save entry').click();
  await tab(page, 'Month').click();
  await expect(text(page, '$120.00')).toBeVisible();
  await tab(page, 'Week').click();

  await page.context().setOffline(true);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'CSV').click()]);
  await page.context().setOffline(false);
  await expect.poll(entries).toMatchObject([{ flags: [] }, { wageMinor: 4300 }, { wageMinor: 7700 }]);
  const [from, to] = download.suggestedFilename().match(/\d{4}-\d\d-\d\d/g);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain("\r\n'=Marcus,");
  expect(csv).toBe(String(await owner.get(`/timesheets.csv?from=${from}&to=${to}`)));

  await row(page, 'Ana Reyes').click();
  await row(page, '8:00 – 10:00 AM').click();
  await button(page, 'Remove this entry').click();
  await field(page, 'Reason').fill('It was her day off');
  await button(page, 'Remove entry').click();
  await expect(row(page, 'Ana Reyes')).toContainText('$0.00');
  const hers = await open('/app/hours', { as: ana });
  await expect(text(hers, 'Removed by Dana Whitfield: It was her day off')).toBeVisible();
});

test("an admin corrects their own clock-out from the next morning to the same day's evening", async ({
  server,
  open,
}) => {
  const { owner, at } = await newCrew(server);
  const { id } = await owner.post('/time-entries/clock-in', { at: at('09:00', 7) });
  await owner.post(`/time-entries/${id}/clock-out`, { at: at('08:00', 6) });
  const page = await open('/app/hours', { as: owner });
  await button(page, 'Previous week').click();
  await row(page, '23.00 h').click();
  await field(page, 'Clock out').fill('5 pm');
  await field(page, 'Reason for the change').fill('Forgot');
  await button(page, 'Save entry').click();
  await expect(row(page, '8.00 h')).toContainText('9:00 AM – 5:00 PM');
});

test('a shift clocked offline while another phone is clocked in waits for an admin, whole', async ({
  server,
  open,
}) => {
  const { ana, at } = await newCrew(server);
  const page = await open('/app/hours', { as: ana });
  await tab(page, 'Clock').click();
  await expect(button(page, 'Clock in')).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.setFixedTime(at('08:00'));
  await button(page, 'Clock in').click();
  await choose(page, 'Job', 'Travel');
  await page.clock.setFixedTime(at('10:00'));
  await button(page, 'Move the clock to this').click();
  await expect(text(page, 'Paid travel')).toBeVisible();
  await ana.post('/time-entries/clock-in', { at: at('11:00') });

  await page.context().setOffline(false);
  await button(page, 'See it in My Hours').click();
  await expect(text(page, 'To approve')).toHaveCount(2);
  await expect(text(page, '8:00 – 10:00 AM')).toBeVisible();
});
