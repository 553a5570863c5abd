import type { StoreApi } from 'zustand';
import type { ConnectionState } from '@/stores/connection';
import type { OutboxState } from '@/stores/outbox';
import type { RecordsState } from '@/stores/records';
import type { ShownState } from '@/stores/shown';
import type { Identity, Membership } from '@contracts/accounts';
import type { Ports } from '../ports';

export interface Stores {
  records: StoreApi<RecordsState>;
  outbox: StoreApi<OutboxState>;
  shown: StoreApi<ShownState>;
  connection: StoreApi<ConnectionState>;
}

/** What the parts of one member's workspace share. Its `api` carries their token. */
export interface Parts extends Ports, Stores, Membership {
  closed: AbortSignal;
  /** Tells the session who the person now is. */
  onIdentity(identity: Identity): void;
}
