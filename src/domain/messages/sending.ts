/** The two writes around each send: taking a mail out of the queue, and noting how it went. */
import type { Message } from '@contracts/messages';
import { addMs, MINUTE_MS } from '../calendar/days';
import type { Occasion } from '../records/operation';
import type { Where } from '../records/query';
import { find, get, remove, type Steps, update } from '../records/steps';
import { MESSAGE_KINDS } from './kinds';
import { type Letter, letterText, type Setting } from './letter';
import { isWanted } from './topics';

export const SEND_DEADLINE_MS = MINUTE_MS;
/** If its process dies, a mail that was being sent is taken up again after this long, under the same Message-ID. */
const LEASE_MS = 2 * SEND_DEADLINE_MS;
/** Soon at first, since most faults are brief, and for a day in all. */
const RETRY_MINUTES = [0.05, 0.15, 0.3, 0.5, 1, 3, 10, 15, 30, 60, 120, 240, 240, 240, 240, 240];

export interface Taken extends Pick<Letter, 'enclosed' | 'replyTo'> {
  id: string;
  /** Null if it had nothing left to say, and has been dropped. */
  mail: Message['mail'];
}

function* longestDue(kind: Where<'messages'>['kind'], { now }: Occasion): Steps<Message | undefined> {
  const [message] = yield* find(
    'messages',
    { kind, state: { in: ['queued', 'sending'] }, sendAt: { lte: now } },
    { order: { by: 'sendAt' }, limit: 1 },
  );
  return message;
}

/** The next mail that is due, checked and written. Invoices come by the hundred, so the others go first. */
export function* takeNext(setting: Setting): Steps<Taken | undefined> {
  const { business, now } = setting;
  const message = (yield* longestDue({ not: 'invoice' }, setting)) ?? (yield* longestDue('invoice', setting));
  if (!message) return undefined;

  const { id, kind, recipientId, attempts } = message;
  const { to, compose, ended } = MESSAGE_KINDS[kind];
  const recipient = yield* to(recipientId);
  const letter =
    recipient?.email &&
    (yield* compose(message, { ...setting, wants: (topic) => isWanted(business, recipient, topic) }));
  if (!letter) {
    if (ended) yield* ended(message, 'dropped', setting);
    return { id, mail: yield* remove('messages', message) };
  }

  const { name, email } = recipient;
  const mail = { name, to: email!, subject: letter.subject, text: letterText(letter, business, name) };
  yield* update('messages', message, {
    mail,
    state: 'sending',
    attempts: attempts + 1,
    sendAt: addMs(now, LEASE_MS),
  });
  return { id, mail, enclosed: letter.enclosed, replyTo: letter.replyTo };
}

export function* noteOutcome(id: string, problem: Message['problem'], occasion: Occasion): Steps<void> {
  const message = yield* get('messages', id);
  if (!message) return;
  const minutes = problem && problem !== 'refused' ? RETRY_MINUTES[message.attempts - 1] : undefined;
  const state = !problem ? 'sent' : minutes ? 'queued' : 'failed';
  const sendAt = addMs(occasion.now, (minutes ?? 0) * MINUTE_MS);
  const noted = yield* update('messages', message, { state, problem, sendAt });
  const { ended } = MESSAGE_KINDS[message.kind];
  if (ended && state !== 'queued') yield* ended(noted, state, occasion);
}
