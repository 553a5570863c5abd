/** Sends the booking form. The rules are the server's, whose messages go under the fields. */
import { byId, hide, reveal } from '../shell/dom';
import './booking.css';
import type { Problem } from '@contracts/refusal';
import { post } from './calls';
import { type Fields, newKey, readDraft, writeDraft } from './draft';
import { startPhotos } from './photos';
import { showConfirmation } from './showConfirmation';

const form = byId<HTMLFormElement>('booking');
const slug = form.dataset.slug!;
const draft = readDraft(slug);
const photos = startPhotos(slug, draft.photos, keepDraft);
const textControls = [...form.querySelectorAll<HTMLInputElement>('[name][id]')];
const names = [...textControls.map(({ name }) => name), 'timeWindow'];
const controlOf = (name: string): { value: string } => form.elements.namedItem(name) as RadioNodeList;
const typed = (): Fields => Object.fromEntries(names.map((name) => [name, controlOf(name).value]));

function keepDraft(): void {
  if (!form.hidden) writeDraft(slug, { ...draft, fields: typed(), photos: photos.saved() });
}

function setError(name: string, message = ''): void {
  byId(name).setAttribute('aria-invalid', String(Boolean(message)));
  byId(`${name}-error`).textContent = message;
}

/** Answers whether any of the messages had a field to stand under. */
function showErrors(messages: Fields): boolean {
  for (const { name } of textControls) setError(name, messages[name]);
  const first = textControls.find(({ name }) => messages[name]);
  first?.focus();
  first?.scrollIntoView({ block: 'center' });
  return Boolean(first);
}

async function showFailure(problem?: Problem): Promise<void> {
  if (problem?.fields && showErrors(problem.fields)) return;
  if (problem?.code === 'rate_limited') return reveal('limited');
  // It is either the link that was not found, or one of the photos.
  const link = problem?.code === 'not_found' ? await fetch(`/public/${slug}`).catch(() => {}) : undefined;
  if (link?.status === 404) return reveal('inactive');
  byId('failed-because').textContent = problem?.message ?? '';
  reveal('failed');
}

async function send(): Promise<void> {
  hide('failed', 'limited', 'inactive');
  // Only the browser knows of a date that is half typed.
  const { valid } = byId<HTMLInputElement>('preferredDate').validity;
  if (showErrors(valid ? {} : { preferredDate: 'Choose today or a later date.' })) return;

  const photoKeys = await photos.keys();
  if (!photoKeys) return showFailure();

  const fields = typed();
  keepDraft();
  const { answer, problem } = await post(
    `/public/${slug}/requests`,
    JSON.stringify({ ...fields, photoKeys }),
    {
      headers: { 'Content-Type': 'application/json', 'Idempotency-Key': draft.idempotencyKey },
    },
  );
  // An earlier try arrived though its answer did not, and the form has been edited since.
  const earlier = problem?.code === 'key_reused';
  if (!answer && !earlier) return showFailure(problem);
  writeDraft(slug, earlier ? { idempotencyKey: newKey(), fields, photos: photos.saved() } : null);
  showConfirmation(fields, photoKeys.length, earlier);
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  const button = byId<HTMLButtonElement>('send');
  if (button.disabled) return;
  const { textContent } = button;
  Object.assign(button, { disabled: true, textContent: 'Sending…' });
  await send();
  Object.assign(button, { disabled: false, textContent });
});

form.addEventListener('input', keepDraft);
for (const control of textControls) control.addEventListener('input', () => setError(control.name));
// The message that asks for either stands under the email.
byId('phone').addEventListener('input', () => controlOf('email').value || setError('email'));
for (const name of names) controlOf(name).value ||= draft.fields[name] ?? '';
