/** One member's records and outbox on this device, from signing in until the session ends. */
import { createStore } from 'zustand';
import type { Change, OutboxState } from '@/stores/outbox';
import { noRecords } from '@/stores/records';
import type { ShownState } from '@/stores/shown';
import type { Membership } from '@contracts/accounts';
import type { AnswerOf, ArgsOf, Endpoint } from '@contracts/endpoint';
import type { CallOptions } from './api/api';
import type { Ports } from './ports';
import { type Changes, createChanges } from './sync/changes';
import { createHistory, type FetchPage } from './sync/history';
import { createIntake } from './sync/intake';
import type { Parts, Stores } from './sync/parts';
import { createReceiver } from './sync/receiver';
import { createSender } from './sync/sender';

export interface Workspace extends Stores {
  memberId: string;
  businessId: string;
  /** Makes a change: saved on the device and shown at once, sent when it can be. */
  change: Changes['add'];
  discard(change: Change): Promise<void>;
  /** For what only the server can do. After a write, the records show its result by the time it resolves. */
  ask<E extends Endpoint>(endpoint: E, args: ArgsOf<E>, options?: CallOptions): Promise<AnswerOf<E>>;
  fetchPage: FetchPage;
  /** Sends and receives now. Resolves with whether both got through. */
  sync(): Promise<boolean>;
  /** Stops all work. Nothing that is stored is touched. */
  close(): void;
  clearCache(): Promise<void>;
}

export async function openWorkspace(
  ports: Ports,
  membership: Membership,
  connection: Stores['connection'],
): Promise<Workspace> {
  const closing = new AbortController();
  const records = createStore(noRecords);
  const stores: Stores = {
    records,
    outbox: createStore<OutboxState>(() => ({ changes: [], uploads: {} })),
    shown: createStore<ShownState>(() => ({ tables: records.getState().tables, unsent: new Map() })),
    connection,
  };
  const parts: Parts = { ...ports, ...stores, ...membership, closed: closing.signal };

  const intake = createIntake(parts);
  const changes = createChanges(parts);
  const receive = createReceiver(parts, intake, changes);
  const send = createSender(parts, changes, receive);
  await intake.restore();
  await changes.restore();

  const sync = async (): Promise<boolean> => (await Promise.all([send(), receive()])).every(Boolean);
  const stopWatching = connection.subscribe(({ online, inFront }, before) => {
    if ((online && !before.online) || (inFront && !before.inFront)) void sync();
  });

  return {
    ...stores,
    memberId: membership.member.id,
    businessId: membership.business.id,
    async change(operation, args) {
      const answer = await changes.add(operation, args);
      void send();
      return answer;
    },
    async discard(change) {
      await changes.remove([change]);
      void send();
    },
    async ask(endpoint, args, options) {
      if (endpoint.route.startsWith('GET')) return ports.api.call(endpoint, args, options);
      await send();
      const answer = await ports.api.call(endpoint, args, { idempotencyKey: ports.newId(), ...options });
      await receive();
      return answer;
    },
    fetchPage: createHistory(parts, intake),
    sync,
    close() {
      stopWatching();
      closing.abort();
    },
    clearCache: intake.clear,
  };
}
