/** Browser tests run against the production build: `npm run build` first. */
import { test as base, expect } from '@playwright/test';
import { signedInStorage } from '@dev/signedInStorage';
import { newSurroundings, spawnServer } from '@dev/surroundings';
import { callersOf } from '../support/callers';
import { newDevice } from './devices';

export { expect };
export const PHONE = { width: 360, height: 780 };
export const DESK = { width: 1440, height: 900 };

const BLOCKED_BY_POLICY = /Content Security Policy|Trusted ?(Type|HTML|Script)/;

export const test = base.extend({
  /** The production server, with the same callers as in the server's tests. */
  server: [
    async ({ browserName: _ }, provide) => {
      const { environment, standIns, remove } = await newSurroundings();
      const { url, stop } = await spawnServer(environment);
      await provide({ ...callersOf(url, standIns.mailbox), standIns });
      await stop();
      await remove();
    },
    { scope: 'worker' },
  ],

  wipedDevices: [({ browser: _ }, provide) => provide([]), { scope: 'worker' }],

  /**
   * `open(path, {as: person})` is a page on a device of its own, a phone by default. Without a person, or with
   * further options, even its cache is empty. An uncaught error fails the test.
   */
  async open({ browser, server, wipedDevices }, provide, testInfo) {
    const devices = [];
    const errors = [];
    await provide(async (path, { as: person, viewport = PHONE, permissions, ...options } = {}) => {
      const ordinary = person && Object.keys(options).length === 0;
      const device =
        (ordinary && wipedDevices.pop()) ||
        (await newDevice(browser, server.url, { viewport: PHONE, ...options }));
      devices.push([device, ordinary]);
      const { page } = device;
      const context = page.context();
      context.on('weberror', (error) => errors.push(error.error().stack));
      context.on('console', (line) => BLOCKED_BY_POLICY.test(line.text()) && errors.push(line.text()));
      await page.setViewportSize(viewport);
      if (permissions) await context.grantPermissions(permissions);
      if (person) await device.store(await signedInStorage(person));
      await page.goto(path);
      return page;
    });
    for (const [device, ordinary] of devices) {
      // Playwright describes a failed test's page as it closes.
      if (!ordinary || testInfo.status !== 'passed' || !device.canBeWiped()) await device.close();
      else await device.wipe().then(() => wipedDevices.push(device));
    }
    expect(errors).toEqual([]);
  },
});

/** Screens underneath stay in the page, so these find only what a person can see. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const row = (page, name) => page.getByRole('button', { name });
export const tick = (page, name) => page.getByRole('checkbox', { name });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const text = (page, content) =>
  page.getByText(content).and(page.locator(':visible:not([aria-hidden="true"] *)'));
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export async function choose(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await page.getByRole('radio', { name: option }).click();
}

/** Waits until the service worker holds the app's files. Open the page with `serviceWorkers: 'allow'`. */
export const keptForOffline = (page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
