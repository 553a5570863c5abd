import { addDays } from '@/domain/calendar/days';
import { addJob } from '../support/callers';
import { middayBusiness } from '../support/midday';
import { button, DESK, expect, field, tab, test, text } from './fixtures';

const tile = (within, name) => within.getByRole('button', { name: new RegExp(`^${name}, `) });
const hourSlot = (page, time) => button(page, `New job at ${time}`);
const saved = (owner, { id }) => expect.poll(() => owner.get(`/jobs/${id}`));

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger down and draws it down the screen. Returns the way to lift it. */
async function touchAndPull(page, { x, y }, distance) {
  const session = await page.context().newCDPSession(page);
  // Stamped as a slow movement, since Chromium swallows the tap that follows a flick.
  let seconds = Date.now() / 1000 - 5;
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (seconds += 0.5) });
  await touch('touchStart', { x, y });
  for (let step = 1; step <= 5; step++) await touch('touchMove', { x, y: y + (distance * step) / 5 });
  return () => touch('touchEnd');
}

async function dragWithMouse(page, source, target) {
  const [from, to] = [await centreOf(source), await centreOf(target)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await page.mouse.up();
}

test("tomorrow's job is in its cleaner's calendar and in nobody else's, and staff can neither move nor add", async ({
  server,
  open,
}) => {
  const { owner, at, book } = await middayBusiness(server);
  const ana = await server.newMember(owner);
  const marcus = await server.newMember(owner, { name: 'Marcus Bell' });
  const job = await book('Helen Marsh', at(1, '09:00'), { assigneeIds: [ana.member.id] });
  await book('Bayside Gym', at(1, '07:00'), { assigneeIds: [marcus.member.id] });

  const his = await open('/app/calendar', { as: marcus, viewport: DESK });
  await expect(text(his, 'Bayside Gym').first()).toBeVisible();
  await expect(text(his, 'Helen Marsh')).toHaveCount(0);
  await tab(his, 'Week').click();
  await expect(his.getByRole('rowheader')).toHaveText([/Marcus Bell/]);

  const hers = await open('/app/calendar', { as: ana });
  await expect(text(hers, 'Helen Marsh')).toBeVisible();
  await hers
    .getByRole('radio', { name: /: no jobs$/, checked: false })
    .first()
    .click();
  await expect(text(hers, 'Helen Marsh')).toHaveCount(0);

  await button(hers, 'Today').click();
  await tab(hers, 'Day').click();
  await hers.getByRole('radio', { name: /: 1 scheduled$/ }).click();
  await expect(tile(hers, 'Helen Marsh')).toContainText('9–11 AM');
  await expect(hers.getByRole('button', { name: /^(Move|New job)/ })).toHaveCount(0);
  await tile(hers, 'Helen Marsh').click();
  await expect(hers).toHaveURL(new RegExp(`/jobs/${job.id}$`));
});

test('in the day view a job moves by quarter hours, with or without dragging, and Undo puts it back', async ({
  server,
  open,
}) => {
  const { owner, at, book } = await middayBusiness(server);
  const assigneeIds = [owner.member.id];
  const job = await book('Rosa Delgado', at(0, '13:00'), { assigneeIds });
  await book('Walter Kim', at(0, '16:00'), { assigneeIds });
  const page = await open('/app/calendar', { as: owner, hasTouch: true });
  const handle = button(page, 'Move Rosa Delgado');
  await expect(handle).toBeInViewport();
  const { height: hour } = await hourSlot(page, '1:00 PM').boundingBox();

  const lift = await touchAndPull(page, await centreOf(handle), 1.58 * hour);
  await expect(text(page, 'Was 1–3 PM')).toBeVisible();
  await expect(text(page, '2:30–4:30 PM')).toBeVisible();
  await lift();
  await saved(owner, job).toMatchObject({ start: at(0, '14:30'), end: at(0, '16:30') });
  await expect(text(page, 'Dana is also at Walter Kim')).toBeVisible();
  const left = await tile(page, 'Rosa Delgado').boundingBox();
  expect((await tile(page, 'Walter Kim').boundingBox()).x).toBeGreaterThan(left.x + left.width);

  await button(page, 'Undo').click();
  await saved(owner, job).toMatchObject({ start: job.start, end: job.end });

  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await handle.tap();
  await field(page, 'Start').fill('soon');
  await button(page, 'Move job').click();
  await expect(text(page, 'Enter a time')).toBeVisible();
  await field(page, 'Start').fill('1:30 pm');
  await button(page, '15 min later').click();
  await button(page, 'Move job').click();
  await expect(tile(page, 'Rosa Delgado')).toContainText(/1:45–3:45 PM.*Waiting/);
  await page.context().setOffline(false);
  await saved(owner, job).toMatchObject({ start: at(0, '13:45'), end: at(0, '15:45') });

  await hourSlot(page, '7:00 PM').click();
  await expect(field(page, 'Start')).toHaveValue('7:00 PM');
});

test("on a desk, dragging across the crew's week changes a job's cleaner and its day", async ({
  server,
  open,
}) => {
  const { owner, today, at, book } = await middayBusiness(server);
  const [ana, marcus, priya] = await Promise.all(
    ['Ana Reyes', 'Marcus Bell', 'Priya Nair'].map((name) => owner.post('/members', { name })),
  );
  const shared = await book('Seaview Lofts', at(1, '09:00'), { assigneeIds: [ana.id, priya.id] });
  const loose = await book('Ben Ortiz', at(1, '14:00'));
  const page = await open('/app/calendar', { as: owner, viewport: DESK });
  const cell = (name, daysAhead) =>
    page
      .getByRole('row')
      .filter({ has: page.getByRole('rowheader', { name }) })
      .getByRole('cell')
      .nth(3 + daysAhead);

  await dragWithMouse(page, tile(cell('Unassigned', 1), 'Ben Ortiz'), cell('Ana Reyes', 2));
  await saved(owner, loose).toMatchObject({
    assigneeIds: [ana.id],
    start: at(2, '14:00'),
    end: at(2, '16:00'),
  });

  await dragWithMouse(page, tile(cell('Ana Reyes', 1), 'Seaview Lofts'), cell('Marcus Bell', 1));
  await expect(text(page, 'Seaview Lofts moved to Marcus and Priya')).toBeVisible();
  await saved(owner, shared).toMatchObject({ assigneeIds: [marcus.id, priya.id], start: shared.start });

  await owner.patch(`/jobs/${shared.id}`, { assigneeIds: [] });
  await expect(tile(cell('Unassigned', 1), 'Seaview Lofts')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Someone else has changed this job meanwhile.')).toBeVisible();

  await cell('Marcus Bell', 3).click();
  await expect(page).toHaveURL(`/app/jobs/new?day=${addDays(today, 3)}&assigneeId=${marcus.id}`);
});

test('a night job across the end of summer time is drawn on both its days, an hour longer', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  await addJob(owner, { start: '2025-11-01T22:00:00-04:00', end: '2025-11-02T06:00:00-05:00' });
  const page = await open('/health', { as: owner });
  await page.clock.setFixedTime('2025-11-02T04:00:00-05:00');
  await page.goto('/app/calendar');

  const night = tile(page, 'Helen Marsh');
  await expect(night).toContainText('Until 6 AM');
  await expect(hourSlot(page, '1:00 AM')).toHaveCount(2);
  const four = await hourSlot(page, '4:00 AM').boundingBox();
  expect((await night.boundingBox()).height / four.height).toBeCloseTo(7, 1);
  expect((await centreOf(page.getByRole('img', { name: 'Now, 4:00 AM' }))).y).toBe(four.y);

  await button(page, 'Previous day').click();
  await expect(night).toContainText('10 PM–6 AM');
  expect((await night.boundingBox()).height / four.height).toBeCloseTo(2, 1);
});
