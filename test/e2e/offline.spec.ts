import { addJob } from '../support/callers';
import { button, choose, expect, field, test, text } from './fixtures';

const strip = (page, words) => page.getByRole('button', { name: words });
const namesOf = async (owner) => (await owner.get('/customers')).items.map(({ name }) => name).sort();

/** Moves within the app, which a browser without the service worker could not load again offline. */
const visit = (page, path) =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${path}`);

async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(strip(page, /^Offline/)).toBeVisible();
}

async function addCustomer(page, name) {
  await visit(page, '/customers/new');
  await field(page, 'Name').fill(name);
  await button(page, 'Save customer').click();
  await expect(button(page, 'Save customer')).toBeHidden();
}

async function signInAgain(page, server, { email }) {
  await button(page, 'Email me a code').click();
  await expect(field(page, 'Sign-in code')).toBeVisible();
  await field(page, 'Sign-in code').fill(server.lastCodeFor(email));
  await expect(field(page, 'Sign-in code')).toBeHidden();
}

test('for the same field a person sees both values and chooses, and other fields merge', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const { id } = await owner.post('/customers', { name: 'Ruth Adler', address: '1 Old Rd', notes: 'Cat' });
  const page = await open(`/app/customers/${id}/edit`, { as: owner });
  await field(page, 'Address').fill('2 Mine St');
  await goOffline(page);
  await field(page, 'Notes').fill('Two cats');
  await field(page, 'Name').fill('Ruth Adler-Kim');
  await button(page, 'Save customer').click();
  await expect(strip(page, /1 change waiting.*Updated \d/)).toBeVisible();
  await owner.patch(`/customers/${id}`, { address: '3 Their Ave', notes: 'Dog', email: 'ruth@example.com' });

  await page.context().setOffline(false);
  await strip(page, '1 change needs a fix').click();
  await expect(page.getByRole('radio', { name: 'Keep theirs: 3 Their Ave' })).toBeVisible();
  await page.getByRole('radio', { name: 'Keep mine: 2 Mine St' }).click();
  await expect(button(page, 'Save choice')).toBeDisabled();
  await page.getByRole('radio', { name: 'Keep theirs: Dog' }).click();
  await button(page, 'Save choice').click();

  await expect(text(page, 'Everything has been sent')).toBeVisible();
  expect(await owner.get(`/customers/${id}`)).toMatchObject({
    name: 'Ruth Adler-Kim',
    address: '2 Mine St',
    notes: 'Dog',
    email: 'ruth@example.com',
  });

  // Online too, when theirs arrives while the form is open, and again while the choice is.
  await visit(page, `/customers/${id}`);
  await page.getByRole('button', { name: /^Edit/ }).click();
  await field(page, 'Name').fill('Ruth Kim');
  await Promise.all([
    page.waitForResponse(/\/sync\?/),
    owner.patch(`/customers/${id}`, { name: 'R. Adler' }),
  ]);
  await button(page, 'Save customer').click();
  await expect(page.getByRole('radio', { name: 'Keep theirs: R. Adler' })).toBeVisible();
  await owner.patch(`/customers/${id}`, { name: 'Mrs Adler' });
  await expect(page.getByRole('radio', { name: 'Keep theirs: Mrs Adler' })).toBeVisible();
  await page.getByRole('radio', { name: 'Keep mine: Ruth Kim' }).click();
  await button(page, 'Save choice').click();
  await expect.poll(() => namesOf(owner)).toEqual(['Ruth Kim']);
});

test('a refusal shows on its record, and Fix opens the form as it was typed', async ({ server, open }) => {
  const owner = await server.newOwner();
  const gone = await owner.post('/customers', { name: 'Ruth Adler' });
  const ben = await owner.post('/customers', { name: 'Ben Ortiz' });
  const page = await open(`/app/customers/${gone.id}/edit`, { as: owner });
  await field(page, 'Notes').fill('Key under the mat');
  await goOffline(page);
  await button(page, 'Save customer').click();
  await expect(strip(page, /1 change waiting/)).toBeVisible();
  await visit(page, `/jobs/new?customerId=${gone.id}`);
  await field(page, 'Title').fill('Window clean');
  await button(page, 'Save job').click();
  await page.getByRole('button', { name: /Window clean/ }).click();
  await page.getByRole('button', { name: /^Start job/ }).click();
  await expect(strip(page, /3 changes waiting/)).toBeVisible();
  await owner.delete(`/customers/${gone.id}`);

  await page.context().setOffline(false);
  await expect(text(page, '1 later change waits for this one.')).toBeVisible();
  await button(page, 'Fix').click();
  await expect(field(page, 'Title')).toHaveValue('Window clean');
  await expect(text(page, 'That customer does not exist, or has been deleted.')).toBeVisible();
  await choose(page, 'Customer', 'Ben Ortiz');
  await button(page, 'Save job').click();
  await expect
    .poll(async () => (await owner.get('/jobs')).items)
    .toMatchObject([{ title: 'Window clean', customerId: ben.id, status: 'in_progress' }]);

  await strip(page, '1 change needs a fix').click();
  await expect(text(page, 'Notes: Key under the mat')).toBeVisible();
  await button(page, 'Discard').click();
  await button(page, 'Discard change').click();
  await expect(text(page, 'Everything has been sent')).toBeVisible();
});

test('someone removed from the team can read and share the hours that they never sent', async ({
  server,
  open,
}) => {
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  const page = await open('/app/clock', { as: ana, permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(button(page, 'Clock in')).toBeEnabled();
  await goOffline(page);
  for (const [time, tap] of [
    ['14:00', 'Clock in'],
    ['16:30', 'Clock out'],
  ]) {
    await page.clock.setFixedTime(`2027-01-14T${time}Z`);
    await button(page, tap).click();
    await expect(button(page, tap)).toBeHidden();
  }
  await visit(page, '/more');
  await button(page, 'Sign out').click();
  await expect(text(page, '2 changes have not been sent')).toBeVisible();
  await button(page, 'Stay').click();
  await owner.delete(`/members/${ana.member.id}`);

  await page.context().setOffline(false);
  await signInAgain(page, server, ana);
  await expect(text(page, '9:00 – 11:30 AM · 2.50 h')).toBeVisible();
  await button(page, 'Share these hours').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Ana Reyes.*Harbor Shine Cleaning:\nJan 14, 2027.*2\.50 h/);
});

test('an expired token leads to Sign-in, and the queue is sent afterwards', async ({ server, open }) => {
  const owner = await server.newOwner();
  await addJob(owner);
  const page = await open('/app/customers', { as: owner });
  await expect(text(page, 'Helen Marsh')).toBeVisible();
  await goOffline(page);
  await addCustomer(page, 'Ben Ortiz');
  await owner.post('/auth/sign-out');

  await page.context().setOffline(false);
  await expect(text(page, 'Your session has ended')).toBeVisible();
  await signInAgain(page, server, owner);
  const again = await server.signIn(owner.email);
  await expect.poll(() => namesOf(again)).toEqual(['Ben Ortiz', 'Helen Marsh']);
});

test('two tabs share one queue, send nothing twice, and sign out together', async ({ server, open }) => {
  const owner = await server.newOwner();
  await addJob(owner);
  const first = await open('/app/customers', { as: owner });
  const second = await first.context().newPage();
  await second.goto('/app/customers');
  await expect(text(second, 'Helen Marsh')).toBeVisible();
  await goOffline(first);
  await addCustomer(first, 'Ben Ortiz');
  await expect(text(second, 'Ben Ortiz')).toBeVisible();
  await addCustomer(second, 'Cy Young');
  await expect(strip(first, /2 changes waiting/)).toBeVisible();

  const sent = [];
  first.context().on('response', (response) => {
    if (response.request().method() === 'POST') sent.push(response.request().postDataJSON().name);
  });
  await first.context().setOffline(false);
  for (const page of [first, second]) await expect(strip(page, /waiting|Offline/)).toBeHidden();
  await expect.poll(() => namesOf(owner)).toEqual(['Ben Ortiz', 'Cy Young', 'Helen Marsh']);
  await visit(first, '/more');
  await expect(button(first, 'Sign out')).toBeVisible();
  expect(sent).toEqual(['Ben Ortiz', 'Cy Young']);
  await button(first, 'Sign out').click();
  await expect(button(second, 'Email me a code')).toBeVisible();
});

test('when storage is full the form says so and keeps what was typed', async ({ server, open }) => {
  const owner = await server.newOwner();
  const page = await open('/app/customers/new', { as: owner });
  await field(page, 'Name').fill('Ben Ortiz');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
      } catch {}
    }
  });
  await button(page, 'Save customer').click();
  await expect(text(page, 'This could not be saved on your device')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('ballast'));
  await button(page, 'Save customer').click();
  await expect.poll(() => namesOf(owner)).toEqual(['Ben Ortiz']);
});
