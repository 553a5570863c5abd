import { addJob } from '../support/callers';
import { button, expect, field, test, text } from './fixtures';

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
