/** A queued mail holds no words. It is written when it is sent, from the records as they stand then. */
import type { Message, MessageKind } from '@contracts/messages';
import { addMs, MINUTE_MS } from '../calendar/days';
import type { Context } from '../records/operation';
import { find, insert, later, type Steps, update } from '../records/steps';

export const QUIET_MS = 10 * MINUTE_MS;

export type Wanted = Pick<Message, 'recipientId'> & Partial<Pick<Message, 'key' | 'about'>>;

/**
 * Queues a mail for each of these different recipients, and answers with those that now wait.
 * One with a `key` is never queued twice. One without joins the mail of its kind that still waits for that
 * recipient: the wait starts again, and `about` keeps the first value that it was given for each record.
 */
export function* queueMessages(
  kind: MessageKind,
  wanted: Wanted[],
  when: 'now' | 'whenQuiet',
  { now, newId }: Context,
): Steps<Message[]> {
  if (wanted.length === 0) return [];
  const sendAt = when === 'now' ? now : addMs(now, QUIET_MS);
  const keys = [...new Set(wanted.flatMap(({ key }) => key ?? []))];
  const found = yield* find('messages', {
    kind,
    recipientId: { in: wanted.map(({ recipientId }) => recipientId) },
    ...(keys.length > 0 ? { key: { in: keys } } : { state: 'queued' }),
  });
  const earlier = new Map(found.map((message) => [`${message.recipientId} ${message.key}`, message]));

  const queued: Message[] = [];
  for (const { recipientId, key = null, about = {} } of wanted) {
    const message = earlier.get(`${recipientId} ${key}`);
    if (!message) {
      const fields = { kind, recipientId, key, about, sendAt, attempts: 0, mail: null, problem: null };
      queued.push(yield* insert('messages', newId(), { ...fields, state: 'queued' }));
    } else if (key === null) {
      queued.push(yield* update('messages', message, { about: { ...about, ...message.about }, sendAt }));
    }
  }
  if (when === 'now' && queued.length > 0) yield* later('sendMessages', {});
  return queued;
}
