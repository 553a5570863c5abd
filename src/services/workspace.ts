/** One member's records and outbox on this device, from signing in until the session ends. */
import { createStore } from 'zustand';
import type { OperationAnswer, OperationArgs, OperationName } from '@/domain/operations';
import {
  type Change,
  goesWith,
  idsIn,
  type Input,
  operationOf,
  type OutboxState,
  type TypedForm,
} from '@/stores/outbox';
import { noRecords } from '@/stores/records';
import type { ShownState } from '@/stores/shown';
import type { AnswerOf, ArgsOf, Endpoint } from '@contracts/endpoint';
import { refusal } from '@contracts/refusal';
import { type CallOptions, Unreachable } from './api/api';
import { watchedApi } from './api/watchedApi';
import { type Changes, createChanges } from './sync/changes';
import { dropExpiredNotes } from './sync/expiredNotes';
import { createHistory, type FetchPage } from './sync/history';
import { createIntake } from './sync/intake';
import { keepListening } from './sync/listener';
import type { Parts, Stores } from './sync/parts';
import { persistentTask, type Task } from './sync/persistentTask';
import { createReceiver } from './sync/receiver';
import { createSender } from './sync/sender';
import { createUploader } from './sync/uploader';

interface Saving {
  form: TypedForm;
  /** The refused change that the form was opened to fix. */
  fixes?: Change;
}

export interface Workspace extends Stores {
  memberId: string;
  businessId: string;
  /** Makes a change: saved on the device and shown at once, sent when it can be. Rejects if it breaks a rule. */
  change<N extends OperationName>(operation: N, args: OperationArgs<N>): Promise<OperationAnswer<N>>;
  /** Runs a form's `save`. The change that it makes remembers the form, or replaces the one that it fixes. */
  fromForm<T>(saving: Saving, save: () => Promise<T>): Promise<T>;
  /** Sends a refused change again, with this input. */
  revise: Changes['revise'];
  /** Takes out a refused change, and those that mean nothing without it. */
  discard(change: Change): Promise<void>;
  discardUnreadable(): Promise<void>;
  /** For what only the server can do. After a write, the records show its result by the time it resolves. */
  ask<E extends Endpoint>(endpoint: E, args: ArgsOf<E>, options?: CallOptions): Promise<AnswerOf<E>>;
  fetchPage: FetchPage;
  /** Sends and receives now. Resolves with whether both got through. */
  sync: Task;
  /** Stops all work. Nothing that is stored is touched once it resolves. */
  close(): Promise<void>;
}

export async function openWorkspace(
  given: Omit<Parts, 'records' | 'outbox' | 'shown' | 'closed'>,
): Promise<Workspace> {
  const { member, business, connection, tabs } = given;
  const closing = new AbortController();
  const closed = closing.signal;
  const records = createStore(noRecords);
  const outbox = createStore<OutboxState>(() => ({ changes: [], unreadable: [], uploads: {} }));
  const shown = createStore<ShownState>(() => ({ tables: records.getState().tables, unsent: new Map() }));
  // One request that fails proves little, so a sync finds out whether the device is offline.
  const api = watchedApi(given.api, { signal: closed }, (error, { signal }) => {
    if (error instanceof Unreachable && !signal?.aborted && connection.getState().online) void receive();
  });
  const parts: Parts = { ...given, api, records, outbox, shown, closed };

  const intake = createIntake(parts);
  const changes = createChanges(parts, intake);
  const receive = createReceiver({ ...parts, api: given.api }, intake, changes);
  const sendChanges = createSender(parts, intake, changes, receive);
  const uploadFiles = createUploader(parts, changes, sendChanges);
  const send: Task = () => {
    void uploadFiles();
    return sendChanges();
  };
  const sync: Task = async () => (await Promise.all([send(), receive()])).every(Boolean);
  const load = persistentTask(() => changes.load().then(() => void send()), closed);
  const thenSend = <T>(work: Promise<T>): Promise<T> => work.finally(() => void send());

  await intake.restore();
  await load();
  keepListening(parts, intake, receive);
  const fetchPage = createHistory(parts, intake);
  dropExpiredNotes(parts, intake, fetchPage);
  records.subscribe(({ tables }) => {
    given.onIdentity({
      member: tables.members.get(member.id)!,
      business: tables.businesses.get(business.id)!,
    });
  });
  const stopWaking = connection.subscribe(({ online, ailing, inFront }, before) => {
    const recovered = online && !ailing && (!before.online || before.ailing);
    if (recovered || (inFront && !before.inFront)) void Promise.all([load(), receive()]);
  });
  closed.addEventListener('abort', stopWaking);
  closed.addEventListener('abort', tabs.onWrite(load));
  void receive();

  let saving: Saving | undefined;
  return {
    records,
    outbox,
    shown,
    connection,
    memberId: member.id,
    businessId: business.id,
    change(operation, args) {
      const { form, fixes } = saving ?? {};
      return thenSend(
        fixes?.operation === operation
          ? changes.revise(fixes, args as Input, form)
          : changes.add(operation, args as Input, form),
      ) as never;
    },
    async fromForm(form, save) {
      saving = form;
      try {
        return await save();
      } finally {
        saving = undefined;
      }
    },
    revise: (...revision) => thenSend(changes.revise(...revision)),
    async discard(change) {
      if (operationOf(change).clock) throw refusal('forbidden', 'Worked time cannot be discarded.');
      // The last first, so that a crash half-way leaves none without the one that it needs.
      const all = [change, ...goesWith(change, outbox.getState().changes)].reverse();
      await thenSend(changes.remove(all.map(({ id }) => id)));
    },
    discardUnreadable: () => changes.remove(outbox.getState().unreadable).then(changes.load),
    async ask(endpoint, args, options) {
      if (endpoint.route.startsWith('GET')) return api.call(endpoint, args, options);
      await send();
      if (idsIn(args).some((id) => shown.getState().unsent.has(id))) {
        throw refusal('unavailable', 'An earlier change to this has not been sent yet. See Waiting to send.');
      }
      const answer = await api.call(endpoint, args, { idempotencyKey: given.newId(), ...options });
      await receive();
      return answer;
    },
    fetchPage,
    sync,
    close() {
      closing.abort();
      return intake.idle();
    },
  };
}
