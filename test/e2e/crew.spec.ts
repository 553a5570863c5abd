import { middayBusiness } from '../support/midday';
import { button, choose, DESK, expect, field, test, text } from './fixtures';

test('a sick day is covered with one confirmation, offline too, and the stand-in sees what is new', async ({
  server,
  open,
}) => {
  const { owner, at, book } = await middayBusiness(server);
  const [ana, marcus, priya] = await Promise.all(
    ['Ana Reyes', 'Marcus Bell', 'Priya Nair'].map((name) => server.newMember(owner, { name })),
  );
  const only = ({ member }) => ({ assigneeIds: [member.id] });
  const { customerId } = await book('Helen Marsh', at(0, '14:00'), only(ana));
  await book('Helen Marsh', at(-90, '09:00'), { ...only(priya), customerId, status: 'completed' });
  await book('Rosa Delgado', at(0, '17:00'), only(ana));
  const gym = await book('Bayside Gym', at(0, '17:00'), only(priya));

  const office = await open('/app/calendar', { as: owner, viewport: DESK });
  await button(office, 'More actions').click();
  await button(office, 'Mark someone away').click();
  await choose(office, 'Who is away', 'Ana Reyes');
  await field(office, 'Last day').fill('01/01/2020');
  await button(office, 'Save and find cover').click();
  await expect(text(office, 'The last day cannot be before the first.')).toBeVisible();
  await field(office, 'Last day').clear();
  await button(office, 'Save and find cover').click();

  await expect(button(office, 'Stand-in for Helen Marsh: Priya Nair')).toBeVisible();
  await expect(text(office, 'Free · 1 visit here before')).toBeVisible();
  await expect(button(office, 'Stand-in for Rosa Delgado: Marcus Bell')).toBeVisible();
  await choose(office, 'Stand-in for Rosa Delgado', 'Priya Nair');
  await expect(text(office, 'Busy 5:00 – 7:00 PM at Bayside Gym')).toBeVisible();
  await choose(office, 'Stand-in for Rosa Delgado', 'Dana Whitfield');
  await office.context().setOffline(true);
  await button(office, 'Reassign 2 visits and tell the crew').click();
  await expect(text(office, 'Nothing left to cover')).toBeVisible();
  await office.context().setOffline(false);
  await expect.poll(() => server.mailsTo(priya.email).at(-1).subject).toBe('You are covering 1 visit');
  expect((await marcus.get('/jobs')).items).toEqual([]);

  await button(office, 'Back').click();
  await expect(button(office.getByRole('row', { name: /Ana Reyes/ }), 'Ana is away')).toBeVisible();
  await button(office, 'Home').click();
  const waiting = text(office, "1 cleaner has not opened today's change");
  await expect(waiting).toBeVisible();

  const phone = await open('/app/my-jobs', { as: priya });
  const card = (name) => phone.getByRole('button', { name });
  await expect(waiting).toBeHidden();
  await expect(card('Helen Marsh')).toContainText('New');

  await owner.patch(`/jobs/${gym.id}`, { start: at(0, '18:00'), end: at(0, '20:00') });
  await phone.reload();
  await expect(text(phone, 'Since you last looked: 1 moved')).toBeVisible();
  await expect(card('Bayside Gym')).toContainText('Moved from 5:00 PM');
  await expect(card('Helen Marsh')).not.toContainText('New');
  await expect(text(phone, /remind/i)).toHaveCount(0);
});

test('moving or assigning a job to someone who is away warns, and is allowed', async ({ server, open }) => {
  const { owner, today, at, book } = await middayBusiness(server);
  const { id: memberId } = await owner.post('/members', { name: 'Ana Reyes' });
  await book('Helen Marsh', at(0, '14:00'), { assigneeIds: [memberId] });
  await owner.post('/absences', { memberId, from: today, to: today });

  const page = await open('/app/calendar', { as: owner });
  await expect(button(page, 'Ana is away')).toBeVisible();
  await page.getByRole('button', { name: /^Move Helen Marsh/ }).click();
  await button(page, '15 min later').click();
  await button(page, 'Move job').click();
  await expect(page.getByRole('status').filter({ hasText: 'moved to 2:15 PM' })).toContainText('Ana is away');

  await page.goto(`/app/jobs/new?day=${today}`);
  await page.getByRole('checkbox', { name: 'Ana Reyes' }).click();
  await expect(text(page, 'Ana Reyes is away')).toBeVisible();
});
