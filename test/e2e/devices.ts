/**
 * A device is a browser context with one page. A new one spends five times as long starting the app as one
 * that has compiled it before, so those that can be wiped clean serve the next test too.
 */
const SET_FOR_GOOD = {
  context: ['addInitScript', 'exposeBinding', 'exposeFunction', 'newCDPSession', 'setExtraHTTPHeaders'],
  page: ['addInitScript', 'exposeBinding', 'exposeFunction', 'emulateMedia', 'setExtraHTTPHeaders'],
  clock: ['install', 'setFixedTime', 'setSystemTime'],
};
const EVENTS = ['console', 'dialog', 'download', 'filechooser', 'request', 'response', 'weberror'];

/** A page of the app's origin on which nothing runs. */
const IDLE = '/health';

export async function newDevice(browser, baseURL, options) {
  const context = await browser.newContext({
    baseURL,
    // Far from the business's zone, which is the one that must show.
    timezoneId: 'Asia/Tokyo',
    serviceWorkers: 'block',
    ...options,
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);

  let altered = false;
  for (const [name, part] of Object.entries({ context, page, clock: context.clock })) {
    for (const method of SET_FOR_GOOD[name]) {
      const call = part[method].bind(part);
      part[method] = (...args) => ((altered = true), call(...args));
    }
  }

  return {
    page,
    close: () => context.close(),

    async store(items) {
      if (!page.url().endsWith(IDLE)) await page.goto(IDLE);
      await page.evaluate(
        (all) => all.forEach(({ name, value }) => localStorage.setItem(name, value)),
        items,
      );
    },

    canBeWiped: () => !altered && !page.isClosed() && context.pages().length === 1,
    async wipe() {
      for (const part of [context, page]) {
        EVENTS.forEach((event) => part.removeAllListeners(event));
        await part.unrouteAll({ behavior: 'ignoreErrors' });
      }
      await Promise.all([context.setOffline(false), context.clearPermissions()]);
      await page.goto(IDLE);
      await Promise.all([
        page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear())),
        devTools.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'indexeddb' }),
        devTools.send('Page.resetNavigationHistory'),
        page.mouse.move(-1, -1),
      ]);
    },
  };
}
