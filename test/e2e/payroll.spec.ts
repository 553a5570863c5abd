import { readFile } from 'node:fs/promises';
import { addDays } from '@/domain/calendar/days';
import { middayBusiness } from '../support/midday';
import { WEEKLY } from '../support/payroll';
import { button, DESK, expect, field, tab, test, text } from './fixtures';

/** Ana has worked 44 hours in the week before this one, which began 10 days ago. */
async function newCrew(server) {
  const business = await middayBusiness(server);
  const { owner, at, today } = business;
  const ana = await server.newMember(owner);
  for (const day of [-10, -9, -8, -7]) {
    const times = { clockIn: at(day, '07:00'), clockOut: at(day, '18:00') };
    await owner.post('/time-entries', { ...times, memberId: ana.member.id, editReason: 'From paper' });
  }
  return { ...business, ana, lastWeek: { from: addDays(today, -10), to: addDays(today, -4) } };
}

test('an owner sets up payroll, approves a week with overtime, exports it, and reopens it to add a break', async ({
  server,
  open,
}) => {
  const { owner, lastWeek } = await newCrew(server);
  const page = await open('/app/payroll', { as: owner, viewport: DESK });
  await button(page, 'Set up payroll').click();
  await field(page, 'First day to pay').fill(lastWeek.from);
  await field(page, 'Weekly limit (hours)').fill('400');
  await button(page, 'Turn payroll on').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 1 to 168 hours.');
  await field(page, 'Weekly limit (hours)').fill('40');
  await button(page, 'Turn payroll on').click();

  const anasRow = page.getByRole('button', { name: 'Ana Reyes' });
  await expect(anasRow).toContainText(/44\.00.*\$880\.00.*4\.00.*\$40\.00.*\$920\.00/);
  await button(page, 'Approve period').click();
  await button(page, 'Approve and lock').click();
  await expect(text(page, 'Approved by Dana Whitfield')).toBeVisible();

  await button(page, 'Gusto').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Reyes,Ana,,,40.00,4.00,0.00');

  await anasRow.click();
  await button(page, 'Open timesheet').click();
  await expect(text(page, '240 min × $20.00/h × 50%')).toBeVisible();
  await page.getByRole('button', { name: '11.00 h' }).first().click();
  await button(page, 'Open Payroll').click();
  await button(page, 'Reopen').click();
  await button(page, 'Reopen period').click();
  await expect(text(page, 'Give a reason.')).toBeVisible();
  await field(page, 'Reason').fill('Wrong rate');
  await button(page, 'Reopen period').click();
  await expect(text(page, 'It had been approved at $920.00')).toContainText('Wrong rate');
  await page.context().setOffline(true);
  await expect(text(page, 'Approving needs a connection.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Add a break').click();
  await field(page, 'Break from').fill('12:00');
  await field(page, 'Break until').fill('11:30');
  await field(page, 'Reason for the change').fill('Lunch');
  await button(page, 'Save entry').click();
  await expect(text(page, 'A break ends after its start')).toBeVisible();
  await field(page, 'Break until').fill('13:00');
  await button(page, 'Save entry').click();
  await expect(text(page, '180 min × $20.00/h × 50%')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => owner.get(`/payroll?day=${lastWeek.to}`))
    .toMatchObject({ members: [{ wageMinor: 89000 }] });
});

test('a shift with a break, clocked offline while its week is approved, is paid in the next', async ({
  server,
  open,
}) => {
  const { owner, ana, at, lastWeek } = await newCrew(server);
  await owner.put('/business/payroll', { ...WEEKLY, startsOn: lastWeek.from });
  const page = await open('/app/hours', { as: ana });
  await expect(text(page, 'No hours in this period')).toBeVisible();
  await tab(page, 'Clock').click();
  await expect(button(page, 'Clock in')).toBeVisible();
  await page.context().setOffline(true);
  async function tap(name, time) {
    await page.clock.setFixedTime(at(-5, time));
    await button(page, name).click();
  }

  await tap('Clock in', '08:00');
  await tap('Start break', '09:00');
  await expect(text(page, 'Paid if you are back by 9:20 AM')).toBeVisible();
  await tap('End break', '09:30');
  await expect(page.getByRole('timer')).toHaveText('01:00:00');
  await expect(text(page, 'Break, unpaid')).toBeVisible();
  await tap('Clock out', '10:30');
  await expect(button(page, 'Clock in')).toBeVisible();

  await owner.post('/pay-runs', lastWeek);
  await page.clock.setFixedTime(at(0, '12:30'));
  await page.context().setOffline(false);
  await tab(page, 'My Hours').click();
  await expect(text(page, '120 min × $20.00/h × 50%')).toBeVisible();
  await expect(text(page, /^Adjustment: /)).toHaveCount(2);
  await expect(text(page, '$60.00')).toHaveCount(2);
  await button(page, 'Previous period').click();
  await expect(text(page, '$920.00')).toHaveCount(2);
  await expect(text(page, 'a later period pays it')).toBeVisible();
});
