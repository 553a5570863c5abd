/** A queued mail holds no words. It is written when it is sent, from the records as they stand then. */
import type { Message, MessageKind, Topic } from '@contracts/messages';
import type { Instant } from '@contracts/stored';
import { addMs, MINUTE_MS } from '../calendar/days';
import type { Context } from '../records/operation';
import { find, insertMany, later, type Steps, updateMany } from '../records/steps';
import { isWanted } from './topics';

export const QUIET_MS = 10 * MINUTE_MS;

type When = 'now' | 'whenQuiet';
export type Wanted = Pick<Message, 'recipientId'> & Partial<Pick<Message, 'key' | 'about'>>;

const dueAt = (when: When, { now }: Context): Instant => (when === 'now' ? now : addMs(now, QUIET_MS));

/** For mails that cannot have been queued before. */
export function* addMessages(
  kind: MessageKind,
  wanted: Wanted[],
  when: When,
  context: Context,
): Steps<Message[]> {
  if (wanted.length === 0) return [];
  const untried = {
    kind,
    state: 'queued',
    sendAt: dueAt(when, context),
    attempts: 0,
    mail: null,
    problem: null,
  } as const;
  if (when === 'now') yield* later('sendMessages', {});
  return yield* insertMany(
    'messages',
    wanted.map(({ recipientId, key = null, about = {} }) => ({
      id: context.newId(),
      ...untried,
      recipientId,
      key,
      about,
    })),
  );
}

/**
 * Queues a mail for each of these different recipients, and answers with those that now wait.
 * One with a `key` is never queued twice. One without joins the mail of its kind that still waits for that
 * recipient: the wait starts again, and `about` keeps the first value that it was given for each record.
 */
export function* queueMessages(
  kind: MessageKind,
  wanted: Wanted[],
  when: When,
  context: Context,
): Steps<Message[]> {
  if (wanted.length === 0) return [];
  const sendAt = dueAt(when, context);
  const keys = [...new Set(wanted.flatMap(({ key }) => key ?? []))];
  const found = yield* find('messages', {
    kind,
    recipientId: { in: wanted.map(({ recipientId }) => recipientId) },
    ...(keys.length > 0 ? { key: { in: keys } } : { state: 'queued' }),
  });
  const earlier = new Map(found.map((message) => [`${message.recipientId} ${message.key}`, message]));

  const fresh: Wanted[] = [];
  const joined: [Message, Partial<Message>][] = [];
  for (const { recipientId, key = null, about = {} } of wanted) {
    const message = earlier.get(`${recipientId} ${key}`);
    if (!message) fresh.push({ recipientId, key, about });
    else if (key === null) joined.push([message, { about: { ...about, ...message.about }, sendAt }]);
  }
  return [...(yield* addMessages(kind, fresh, when, context)), ...(yield* updateMany('messages', joined))];
}

/** One record that a customer should hear of. */
export interface News {
  customerId: string;
  id: string;
  /** What they last knew of it. */
  known?: string | null;
}

/** One mail a customer, however much news there is for them, and none for one who wants no such mail. */
export function* tellCustomers(
  { kind, topics, key, when }: { kind: MessageKind; topics: Topic[]; key?: string; when: When },
  news: News[],
  context: Context,
): Steps<void> {
  if (news.length === 0) return;
  const about: Record<string, Message['about']> = {};
  for (const { customerId, id, known = null } of news) {
    about[customerId] = { [id]: known, ...about[customerId] };
  }
  const customers = yield* find('customers', { id: { in: Object.keys(about) } });
  const wanted = customers
    .filter((customer) => topics.some((topic) => isWanted(context.business, customer, topic)))
    .map(({ id }) => ({ recipientId: id, key, about: about[id] }));
  yield* queueMessages(kind, wanted, when, context);
}
