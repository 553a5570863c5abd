/** Every screen, through the real router and stores, as iOS and Android render it. */
import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { httpApi } from '@/services/api/httpApi';
import { crewlark } from '@/services/crewlark';
import { seed } from '../fakeApi/seed';
import { addRecords, addressOf, screensFor } from './screenList';

// Reanimated's mock, which the router's helper installs, gives this hook no `get`.
const reanimated = jest.requireMock('react-native-reanimated');
reanimated.useScrollOffset = () => reanimated.useSharedValue(0);

const api = httpApi();
let business, records;

beforeAll(async () => {
  business = await seed({ api, lastCodeFor: api.lastCodeFor });
  records = await addRecords({ ...business, api });
});

const measured = new WeakSet();

/** Nothing is measured under Jest, and the calendar and the charts wait for their size. */
function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 640 } };
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    if (!measured.has(view)) view.props.onLayout({ nativeEvent, persist() {} });
    measured.add(view);
  }
}

/** The library's own `findBy…` would spend minutes printing the whole tree when it fails. */
async function soon(query) {
  for (let tries = 0; tries < 40 && query().length === 0; tries++) {
    await act(() => sleep(50));
    await act(async () => layOut());
  }
  return query();
}

/** Opens each screen in turn and presses what it lists. Returns what was not there. */
async function visitAll(screens) {
  const missing = [];
  await soon(() => screen.queryAllByRole('heading'));
  for (const [route, words, ...presses] of screens) {
    await act(async () => router.push(addressOf(route, records)));
    for (const name of presses) {
      const [control] = await soon(() => screen.queryAllByRole(/button|tab/, { name }));
      if (control) await act(async () => void fireEvent.press(control));
      else missing.push(`${route} has no control ${name}`);
    }
    await act(async () => layOut());
    if ((await soon(() => screen.queryAllByText(words))).length === 0)
      missing.push(`${route} does not show ${words}`);
    if (router.canDismiss()) await act(async () => router.dismiss());
  }
  return missing;
}

test('every route file is listed in screens/', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '')}`);
  const listed = ['signedOut', 'admin', 'staff'].flatMap(screensFor).map(([route]) => route.split('?')[0]);
  expect(routes.filter((route) => !listed.includes(route))).toEqual([]);
});

test('every screen renders for whoever can open it, with no complaint from React', async () => {
  const complaints = jest.spyOn(console, 'error');
  renderRouter('app');
  const missing = await visitAll(screensFor('signedOut'));
  for (const { email, member } of [business.owner, business.cleaner]) {
    await act(async () => {
      await crewlark.mailCode(email);
      await crewlark.signIn(email, api.lastCodeFor(email));
    });
    missing.push(...(await visitAll(screensFor(member.role)).finally(() => act(crewlark.signOut))));
  }
  expect([...missing, ...complaints.mock.calls.map(String)]).toEqual([]);
});
