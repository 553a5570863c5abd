import { middayBusiness } from '../support/midday';
import { WEEKLY } from '../support/payroll';
import { button, expect, field, tab, test, text } from './fixtures';

test('a night on the clock is not paid unasked when the next job starts, and a break ends on that job', async ({
  server,
  open,
}) => {
  const { owner, today, at, book } = await middayBusiness(server);
  await owner.put('/business/payroll', { ...WEEKLY, startsOn: today });
  const ana = await server.newMember(owner);
  const assigneeIds = [ana.member.id];
  const evening = await book('Pier 9 Dental', at(-1, '21:30'), { assigneeIds, status: 'completed' });
  await book('Walter Kim', at(0, '13:00'), { assigneeIds });
  // Under 16 hours ago, so nothing would flag it.
  await ana.post('/time-entries/clock-in', { at: evening.start, jobId: evening.id });

  const page = await open('/app', { as: ana });
  await expect(text(page, 'Forgot to clock out?')).toBeVisible();
  await button(page, 'Start job').click();
  await button(page, 'No, I forgot').click();
  await field(page, 'Clock out').fill('11:30 pm');
  await button(page, 'Send for approval').click();
  await button(page, 'Start job and clock in').click();
  await expect
    .poll(async () => (await owner.get('/time-claims')).items)
    .toMatchObject([{ clockOut: evening.end }]);

  await tab(page, 'Clock').click();
  await button(page, 'Start break').click();
  await tab(page, 'My Jobs').click();
  await button(page, /Walter Kim/).click();
  await expect(text(page, 'On a break since')).toBeVisible();
  await button(page, 'End break').click();
  await expect(text(page, 'Clocked in at')).toBeVisible();
});

test('a double tap on Complete does not start the job that moves up into its place, and a finished job leads on', async ({
  server,
  open,
}) => {
  const { owner, at, book } = await middayBusiness(server);
  const ana = await server.newMember(owner);
  const assigneeIds = [ana.member.id];
  await book('Grace Lund', at(0, '11:00'), { assigneeIds });
  await book('Walter Kim', at(0, '14:00'), { assigneeIds });

  const page = await open('/app', { as: ana });
  await button(page, 'Start job and clock in').click();
  await button(page, 'Complete job and move on').dblclick({ delay: 60 });
  await expect(button(page, /Grace Lund|Walter Kim/)).toHaveText([/Scheduled.*Walter Kim/, /Grace Lund/]);
  await button(page, /Grace Lund/).click();
  await button(page, 'Next: Walter Kim').dblclick({ delay: 60 });
  await expect(page).toHaveTitle(/Walter Kim/);
  await expect(button(page, 'Start job')).toBeEnabled();
});
