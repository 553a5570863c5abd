/** What access.spec.ts cannot see in one screen at a time: where the focus goes, and what the keys do. */
import { middayBusiness } from '../support/midday';
import { inspect } from './access/inspect';
import { button, DESK, expect, field, tab, test, text } from './fixtures';

const heading = (page, name) => page.getByRole('heading', { level: 1, name });

/** Presses Tab until the control has the focus, and then the key. */
async function tabTo(control, key, step = 'Tab') {
  const { keyboard } = control.page();
  const element = await control.elementHandle();
  for (let left = 60; !(await element.evaluate((it) => it === document.activeElement)); left--) {
    expect(left, `${step} reaches ${control}`).toBeGreaterThan(0);
    await keyboard.press(step);
  }
  await keyboard.press(key);
}

test('with only a keyboard, an admin books a job and moves it in the calendar', async ({ server, open }) => {
  const { owner, at } = await middayBusiness(server);
  const ana = await server.newMember(owner);
  await owner.post('/customers', { name: 'Helen Marsh' });
  const page = await open('/app/jobs', { as: owner, viewport: DESK });
  const { keyboard } = page;
  await expect(page).toHaveTitle('Jobs · Crewlark');

  await tabTo(button(page, 'New job').first(), 'Enter');
  await expect(heading(page, 'New job')).toBeFocused();
  await expect(page).toHaveTitle('New job · Crewlark');
  await tabTo(button(page, /^Customer: /), 'Space');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await keyboard.type('hel\n');
  await expect(button(page, 'Customer: Helen Marsh')).toBeFocused();
  await tabTo(field(page, 'Title'), 'W');
  await tabTo(button(page, 'Choose start from a list'), 'Enter');
  await tabTo(page.getByRole('radio', { name: '6:00 AM' }), 'ArrowRight');
  await keyboard.press('Space');
  await expect(field(page, 'Start')).toHaveValue('6:30 AM');
  await tabTo(page.getByRole('checkbox', { name: 'Ana Reyes' }), 'Space');
  await tabTo(button(page, 'Save job'), 'Enter');
  await expect(button(page, 'New job')).toBeFocused();
  await expect(page).toHaveTitle('Jobs · Crewlark');

  await tabTo(button(page, 'Calendar'), 'Enter', 'Shift+Tab');
  await tabTo(tab(page, 'Day'), 'Space');
  await tabTo(button(page, 'Move Helen Marsh'), 'Enter');
  await tabTo(button(page, '15 min later'), 'Enter');
  await keyboard.press('Escape');
  await tabTo(button(page, 'Keep editing'), 'Enter');
  await tabTo(button(page, 'Move job'), 'Enter');
  await expect(button(page, 'Move Helen Marsh')).toBeFocused();
  await expect
    .poll(async () => (await owner.get('/jobs')).items)
    .toMatchObject([{ start: at(0, '06:45'), assigneeIds: [ana.member.id] }]);
});

test('screens that lie under the open one take no focus, and a question gives it back', async ({
  server,
  open,
}) => {
  const { owner, at, book } = await middayBusiness(server);
  const ana = await server.newMember(owner);
  await book('Helen Marsh', at(1, '09:00'), { assigneeIds: [ana.member.id] });
  const page = await open('/app', { as: ana });

  await tabTo(button(page, /Helen Marsh/), 'Enter');
  await expect(heading(page, 'Helen Marsh')).toBeFocused();
  await tabTo(button(page, 'Start job and clock in'), 'Space');
  await expect(text(page, 'Start this job early?')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Start job and clock in')).toBeFocused();
  await tabTo(button(page, 'Back'), 'Enter', 'Shift+Tab');
  await expect(button(page, /Helen Marsh/)).toBeFocused();

  await tabTo(tab(page, 'Clock'), 'Space');
  await expect(heading(page, 'Clock')).toBeFocused();
  expect(await inspect(page, 'Clock over My Jobs')).toEqual([]);
});
