import { fakeApi } from '../fakeApi';
import { seed } from '../fakeApi/seed';
import { eventually } from '../support/callers';
import { intercepted, newDevice } from './device';

/** Enough of a JPEG for the fake API. */
export const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff);

export const fakeBackend = (api = fakeApi()) => ({ api, lastCodeFor: api.lastCodeFor });

/** The seeded business, and devices that have synced with it and end with the test. */
export async function scene(t, backend = fakeBackend()) {
  async function deviceOf(
    person,
    { offline = false, through = (_request, send) => send(), api = backend.api } = {},
  ) {
    const device = newDevice(intercepted(api, through));
    t.after(device.kill);
    const app = await device.launch(person);
    await app.workspace.sync();
    await eventually(() => cachedKeys(device).some((key) => key.endsWith('contents')), 'the cache');
    device.setConnected(!offline);
    return { device, app };
  }

  async function signIn(app, { email }) {
    await app.mailCode(email);
    await app.signIn(email, backend.lastCodeFor(email));
  }
  return { ...backend, ...(await seed(backend)), deviceOf, signIn };
}

export const cachedKeys = ({ stored }) =>
  [...stored.keys()].filter((key) => key.startsWith('crewlark.records.'));

export const drained = (app) => eventually(() => app.queue().length === 0, 'the outbox to drain');

export const firstRefused = (app) =>
  eventually(() => app.queue().find(({ refused }) => refused), 'a refusal');
