import { addressOf } from '../../app/screenList';
import { button, expect, tab, text } from '../fixtures';
import { inspect } from './inspect';

/** As the browser's Back and Forward do it, so that the app is loaded only once. */
const goTo = (page, address) =>
  page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${address}`);

/** Goes to an empty screen, so that nothing of this one is taken for the next. */
async function leave(page) {
  const sheet = page.locator('[aria-modal]');
  if (await sheet.count()) {
    await page.keyboard.press('Escape');
    await expect(sheet).toHaveCount(0);
    await expect(page.locator(':focus')).toBeVisible();
  }
  await goTo(page, '/nowhere');
  const [nothing, discard] = [page.getByText('There is nothing at this address'), button(sheet, 'Discard')];
  if ((await nothing.or(discard).textContent()) === 'Discard') await discard.press('Enter');
}

/** Opens each screen of a list, presses by keyboard what the list says, and answers with all that is wrong. */
export async function walk(page, screens, records) {
  const faults = [];
  await page.locator('h1').first().waitFor();
  for (const [route, words, ...presses] of screens) {
    await leave(page);
    await goTo(page, addressOf(route, records));
    for (const name of presses) await button(page, name).or(tab(page, name)).first().press('Enter');
    await text(page, words).first().waitFor();
    await page.getByLabel('Loading', { exact: true }).first().waitFor({ state: 'hidden' });
    faults.push(...(await inspect(page, [route, ...presses].join(' → '))));
  }
  return faults;
}
