/** Pay, and the wait for the webhook. The server draws every stage, so a change of stage is a reload. */
import type { Problem } from '@contracts/refusal';
import { byId } from '../shell/dom';
import './invoice.css';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 5_000;
const PATIENCE_MS = 30_000;
const OFFLINE = 'Check your connection, and try again.';

const { address, stage } = byId('checkout').dataset as Record<string, string>;
const payButtons = document.querySelectorAll<HTMLButtonElement>('[data-pay]');

/** Reloads the page if the server has moved on, and says whether it had. */
async function catchUp(): Promise<boolean> {
  const latest = await fetch(address + location.search)
    .then((response) => response.json())
    .catch(() => ({}));
  const hasMoved = Boolean(latest.stage) && latest.stage !== stage;
  if (hasMoved) location.reload();
  return hasMoved;
}

function watch(wait: number): void {
  setTimeout(async () => (await catchUp()) || watch(Math.min(wait * 1.2, LONGEST_WAIT_MS)), wait);
}

async function pay(): Promise<void> {
  payButtons.forEach((button) => (button.disabled = true));
  byId('problem').hidden = true;
  const answer: Partial<Problem> & { url?: string } = await fetch(address, { method: 'POST' })
    .then((response) => response.json())
    .catch(() => ({}));

  if (answer.url) {
    // The browser's own Back button is then a way of leaving the hosted page like any other.
    history.replaceState(null, '', '?checkout=left');
    location.assign(answer.url);
  } else if (!(await catchUp())) {
    byId('problem-text').textContent = answer.message ?? OFFLINE;
    byId('problem').hidden = false;
    payButtons.forEach((button) => (button.disabled = false));
  }
}

payButtons.forEach((button) => button.addEventListener('click', pay));
// What has become of the payment is said at the top.
history.scrollRestoration = 'manual';
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

if (stage === 'confirming') {
  watch(FIRST_WAIT_MS);
  setTimeout(() => (byId('check-again').hidden = false), PATIENCE_MS);
}
