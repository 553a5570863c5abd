/** Every screen, through the real router and stores, as iOS and Android render it. */
import { readdirSync } from 'node:fs';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { httpApi } from '@/services/api/httpApi';
import { crewlark } from '@/services/crewlark';
import { seed } from '../fakeApi/seed';
import { ADMIN_SCREENS, ENTRY_SCREENS, STAFF_SCREENS } from './screenList';

const api = httpApi();
let business, ids;

beforeAll(async () => {
  business = await seed({ api, lastCodeFor: api.lastCodeFor });
  const { owner, cleaner, customer, job } = business;
  const times = { clockIn: job.start, clockOut: job.end };
  const fileKey = job.id;
  await api.upload(fileKey, new Blob(['%PDF-1.4']), { token: owner.token });
  const records = {
    customers: customer,
    jobs: job,
    team: cleaner.member,
    requests: await owner.change('createRequest', { name: 'Nora Ellison', phone: '361 555 0142' }),
    documents: await owner.change('createDocument', { title: 'Floor plan', fileKey, jobId: job.id }),
    timesheets: await owner.change('createTimeEntry', {
      ...times,
      memberId: cleaner.member.id,
      editReason: 'Forgot',
    }),
    claims: await cleaner.change('proposeTimes', { ...times, reason: 'My phone was flat' }),
    invoices: await owner.change('createInvoice', {
      customerId: customer.id,
      dueDate: '2100-01-15',
      lines: [{ description: 'Oven', qty: 1, unitPriceMinor: 9550 }],
    }),
  };
  ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
});

/** Opens each screen in turn, finds its words, and presses what it lists. React must have no complaint. */
async function visitAll(person, screens) {
  const complaints = jest.spyOn(console, 'error');
  if (person) {
    await crewlark.mailCode(person.email);
    await crewlark.signIn(person.email, api.lastCodeFor(person.email));
    await crewlark.session.getState().workspace.sync();
  }
  renderRouter('app');
  jest.useRealTimers();
  try {
    await screen.findAllByRole('heading', {}, { timeout: 60_000 });
    for (const [route, words, ...presses] of screens) {
      const address = route
        .replace(/([\w-]+)\/\[id\]/, (_, name) => `${name}/${ids[name]}`)
        .replace('[kind]', 'unassigned');
      await act(async () => router.push(address));
      for (const name of presses)
        await act(async () => fireEvent.press(screen.getAllByRole(/button|tab/, { name })[0]));
      await screen.findAllByText(words, {}, { timeout: 20_000 }).catch(() => {
        throw new Error(`${route} does not show ${words}`);
      });
      if (router.canDismiss()) await act(async () => router.dismiss());
    }
  } finally {
    await act(crewlark.signOut);
  }
  expect(complaints.mock.calls).toEqual([]);
}

test('every route file is on a list below', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '')}`);
  const listed = [...ENTRY_SCREENS, ...ADMIN_SCREENS, ...STAFF_SCREENS].map(([route]) => route.split('?')[0]);
  expect(routes.filter((route) => !listed.includes(route))).toEqual([]);
});

test('the ways in render', () => visitAll(undefined, ENTRY_SCREENS));
test("an admin's screens render", () => visitAll(business.owner, ADMIN_SCREENS));
test("a cleaner's screens render", () => visitAll(business.cleaner, STAFF_SCREENS));
