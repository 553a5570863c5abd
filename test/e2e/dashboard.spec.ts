import { addDays } from '@/domain/calendar/days';
import { newEmail } from '../support/callers';
import { middayBusiness } from '../support/midday';
import { button, expect, field, tab, test, text } from './fixtures';

test('a new business opens on the empty Home, with zero counts', async ({ server, open }) => {
  const email = newEmail();
  const page = await open('/', { timezoneId: 'America/Chicago' });
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await field(page, 'Sign-in code').waitFor();
  await field(page, 'Sign-in code').fill(server.lastCodeFor(email));
  await page.getByRole('button', { name: 'Create a business' }).click();
  await field(page, 'Business name').fill('Harbor Shine Cleaning');
  await field(page, 'Your name').fill('Dana Whitfield');
  await button(page, 'Create business').click();

  await expect(text(page, 'No activity yet')).toBeVisible();
  for (const name of [
    'New requests: 0',
    'Jobs today: 0',
    'Unpaid invoices: $0.00',
    'Hours this week: 0.00',
    'Share booking link',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }

  // The chart and the calendar come apart from the app, and unasked.
  await page.waitForFunction(() =>
    ['charts', 'CalendarScreen'].every((part) =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes(part)),
    ),
  );
  await page.context().setOffline(true);
  await button(page, 'Add a customer').click();
  await field(page, 'Name').fill('Helen Marsh');
  await button(page, 'Save customer').click();
  await expect(page).toHaveURL(/customers\/[\da-f-]{36}/);
  await button(page, 'Back').click();
  await expect(text(page, 'All caught up')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Hours by day/ })).toBeVisible();
  await tab(page, 'Calendar').click();
  await expect(text(page, 'No jobs on this day')).toBeVisible();
});

test('Home never says "No activity yet" to a business whose only work is long past', async ({
  server,
  open,
}) => {
  const { owner, at, book } = await middayBusiness(server);
  const { customerId } = await book('Helen Marsh', at(-200, '09:00'), { status: 'completed' });
  await owner.delete(`/customers/${customerId}`);

  const page = await open('/health', { as: owner });
  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.saidEmpty ||= document.documentElement.textContent.includes('No activity yet');
    }).observe(document, { subtree: true, childList: true }),
  );
  await page.goto('/app');
  await expect(text(page, 'No jobs today')).toBeVisible();
  expect(await page.evaluate(() => window.saidEmpty)).toBe(false);
});

test('Home counts the day, and each thing that needs the owner leads to just those', async ({
  server,
  open,
}) => {
  const { owner, today, at, book } = await middayBusiness(server);
  const ana = await server.newMember(owner);
  const memberId = ana.member.id;
  const assigneeIds = [memberId];
  const billed = await book('Grace Lund', at(0, '06:00'), { assigneeIds, status: 'completed' });
  const unbilled = await book('Helen Marsh', at(-30, '09:00'), { assigneeIds, status: 'completed' });
  const late = await book('Walter Kim', at(0, '11:00'), { assigneeIds });
  await book('Ivy Chen', at(0, '10:00'), { status: 'cancelled' });
  await book('Rosa Delgado', at(0, '15:00'), { assigneeIds });
  const loose = await book('Ben Ortiz', at(1, '14:00'));
  await book('Carla Mendes', at(20, '10:00'));
  const lines = [{ description: 'Clean', qty: 1, unitPriceMinor: 12000 }];
  const bill = { customerId: billed.customerId, lines, taxRate: 0, dueDate: addDays(today, -6) };
  await owner.post('/invoices', bill);
  const invoice = await owner.post('/invoices', { ...bill, jobId: billed.id });
  await owner.post(`/invoices/${invoice.id}/payment-link`);
  const request = await owner.post('/requests', { name: 'Nora Ellison', phone: '(361) 555-0142' });
  for (const [day, until] of [
    [-4, '09:00'],
    [-2, '22:00'],
    [0, '07:30'],
  ]) {
    await owner.post('/time-entries', {
      memberId,
      clockIn: at(day, '05:00'),
      clockOut: at(day, until),
      editReason: 'From paper',
    });
  }
  await ana.post('/time-claims', { clockIn: at(-1, '09:00'), clockOut: at(-1, '10:00'), reason: 'Forgot' });

  const page = await open('/app', { as: owner });
  await expect(text(page, '1 of 3 jobs done')).toBeVisible();
  await expect(text(page, 'Good afternoon, Dana')).toBeVisible();
  await expect(text(page, '1 late · Next: Rosa Delgado at 3:00 PM')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Hours by day: \w+ 0.00, \w+ 17.00, \w+ 0.00, Today 2.50,/ }),
  ).toBeVisible();

  await expect(text(page, "1 cleaner has not opened today's change")).toBeVisible();
  await button(page, 'Show 3 more').click();
  const leadsTo = {
    'New requests: 1': '/requests',
    'Jobs today: 3': `/jobs?day=${today}`,
    'Unpaid invoices: $120.00': '/invoices?status=unpaid',
    'Hours this week: 19.50': '/timesheets',
    '1 job has not started': `/jobs/${late.id}`,
    '1 overdue invoice Grace Lund · $120.00 · 6 days': `/invoices/${invoice.id}`,
    '1 time entry to review': `/timesheets?day=${addDays(today, -2)}&memberId=${memberId}`,
    '1 time claim to decide': `/timesheets?day=${addDays(today, -1)}&memberId=${memberId}`,
    '1 new request': `/requests/${request.id}`,
    '1 completed job to invoice': `/jobs/${unbilled.id}`,
  };
  for (const [name, path] of Object.entries(leadsTo)) {
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(`/app${path}`);
    await page.goBack();
  }

  await page.getByRole('button', { name: '2 jobs have no cleaner' }).click();
  const listed = page.getByRole('button', { name: 'Standard clean' });
  await expect(listed).toHaveText([/Ben Ortiz/, /Carla Mendes/]);
  await listed.first().click();
  await button(page, 'Assign').click();
  await page.getByRole('checkbox', { name: 'Ana Reyes' }).click();
  await button(page, 'Save crew').click();
  await expect.poll(() => owner.get(`/jobs/${loose.id}`)).toMatchObject({ assigneeIds });
  await page.goBack();
  await expect(listed).toHaveText([/Carla Mendes/]);
});
