/** The two writes around each send: taking a mail out of the queue, and noting how it went. */
import type { Message } from '@contracts/messages';
import { addMs, MINUTE_MS } from '../calendar/days';
import type { InvoiceView } from '../invoices/view';
import type { Occasion } from '../records/operation';
import { find, get, remove, type Steps, update } from '../records/steps';
import { MESSAGE_KINDS } from './kinds';
import { letterText, type Setting } from './letter';
import { isWanted } from './topics';

/** If its process dies, a mail that was being sent is taken up again after this long, under the same Message-ID. */
const LEASE_MS = 5 * MINUTE_MS;
const RETRY_MINUTES = [1, 5, 15, 40];

export interface Taken {
  id: string;
  /** Null if it had nothing left to say, and has been dropped. */
  mail: Message['mail'];
  enclosed?: InvoiceView;
}

/** The mail that has been due longest, checked and written. */
export function* takeNext(setting: Setting): Steps<Taken | undefined> {
  const { business, now } = setting;
  const [message] = yield* find(
    'messages',
    { state: { in: ['queued', 'sending'] }, sendAt: { lte: now } },
    { order: { by: 'sendAt' }, limit: 1 },
  );
  if (!message) return undefined;

  const { id, kind, recipientId, attempts } = message;
  const { to, compose } = MESSAGE_KINDS[kind];
  const recipient = yield* to(recipientId);
  const letter =
    recipient?.email &&
    (yield* compose(message, { ...setting, wants: (topic) => isWanted(business, recipient, topic) }));
  if (!letter) return { id, mail: yield* remove('messages', message) };

  const { name, email } = recipient;
  const mail = { name, to: email!, subject: letter.subject, text: letterText(letter, business, name) };
  yield* update('messages', message, {
    mail,
    state: 'sending',
    attempts: attempts + 1,
    sendAt: addMs(now, LEASE_MS),
  });
  return { id, mail, enclosed: letter.enclosed };
}

export function* noteOutcome(id: string, problem: Message['problem'], { now }: Occasion): Steps<void> {
  const message = yield* get('messages', id);
  if (!message) return;
  const minutes = problem && problem !== 'refused' ? RETRY_MINUTES[message.attempts - 1] : undefined;
  const state = !problem ? 'sent' : minutes ? 'queued' : 'failed';
  yield* update('messages', message, { state, problem, sendAt: addMs(now, (minutes ?? 0) * MINUTE_MS) });
}
