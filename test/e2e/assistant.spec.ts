import { button, choose, expect, field, test, text } from './fixtures';

test('the assistant answers chips and questions, keeps a prompt that failed, and is disabled offline', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  await owner.post('/customers', { name: '![Helen](/tracker.png) Marsh' });
  const page = await open('/app/assistant', {
    as: owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));

  await button(page, 'Summarise this week').click();
  await expect(text(page, '0 jobs completed')).toBeVisible();

  await button(page, 'Draft follow-up for customer…').click();
  await choose(page, 'Customer', 'Marsh');
  await button(page, 'Write the draft').click();
  await expect(text(page, 'Would you like to book your next visit?')).toBeVisible();
  await button(page, 'Copy').last().click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Thank you for getting in touch.',
  );
  expect(fetched.join()).not.toContain('tracker');

  await page.route(
    '**/assistant',
    (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } }),
    { times: 1 },
  );
  await field(page, 'Your question').fill('Who owes us?');
  await button(page, 'Ask').click();
  await expect(text(page, 'Assistant unavailable, try again')).toBeVisible();
  await expect(field(page, 'Your question')).toHaveValue('Who owes us?');
  await button(page, 'Try again').click();
  await expect(text(page, 'Drafts still to send')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Copy')).toHaveCount(3);
  await page.context().setOffline(true);
  await expect(text(page, 'The assistant needs a connection.')).toBeVisible();
  await expect(field(page, 'Your question')).toBeDisabled();
});
