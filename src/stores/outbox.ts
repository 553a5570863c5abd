import type { OperationName } from '@/domain/operations';
import type { Problem } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';

/** One thing that a person did, kept until the server's records show it or they discard it. */
export interface Change {
  /** Also its Idempotency-Key. */
  id: string;
  order: number;
  madeAt: Instant;
  operation: OperationName;
  input: { id?: string };
  /** The records that it creates. Changes that name one wait for it. */
  creates: string[];
  /** The media keys of files on this device that must be uploaded first. */
  files: string[];
  refused?: Problem;
  /** The server has it. It stays until a sync has brought its results, so that nothing flickers. */
  delivered?: boolean;
}

export interface OutboxState {
  changes: Change[];
  /** How far each running upload has got, from 0 to 1, by media key. */
  uploads: Record<string, number>;
}

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Every record and file that an input names. */
export const idsIn = (input: object): string[] => [...new Set(JSON.stringify(input).match(UUID))];
