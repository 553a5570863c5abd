import axe from 'axe-core';
import { DESK, PHONE } from '../fixtures';
import { axeFaults, layoutFaults, watchTabbing } from './inPage';

/** Views that measure themselves take a frame to learn their size, and another to draw. */
const settle = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
  });

/** As the browser's own setting does it. */
const setTextSize = (page, size) =>
  page.evaluate((fontSize) => (document.documentElement.style.fontSize = fontSize), size);

async function tabbingFaults(page) {
  const watch = await page.evaluateHandle(watchTabbing);
  // Scrolling views and the parts of a date are stops too, so it may take a few rounds.
  for (let round = 0, left; round < 12 && (left = await watch.evaluate((it) => it.left())); round++)
    await Promise.all(Array.from({ length: left }, () => page.keyboard.down('Tab')));
  await page.keyboard.up('Tab');
  return watch.evaluate((it) => it.finish());
}

/** All that is wrong with what a page shows now. It takes the page at a phone's size, and leaves it so. */
export async function inspect(page, name) {
  const faults = [];
  const note = (where, found) => faults.push(...found.map((fault) => `${name}, ${where}: ${fault}`));
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

  await settle(page);
  note('on a phone', await page.evaluate(axeFaults));
  await setTextSize(page, '140%');
  await settle(page);
  note('on a phone with large text', await page.evaluate(layoutFaults));

  await page.setViewportSize(DESK);
  await settle(page);
  note('on a desk with large text', await page.evaluate(layoutFaults));
  await setTextSize(page, '');
  await settle(page);
  note('on a desk', await page.evaluate(axeFaults));
  note('by keyboard', await tabbingFaults(page));

  await page.setViewportSize(PHONE);
  return faults;
}
