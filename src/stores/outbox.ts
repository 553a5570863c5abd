import { type OperationName, OPERATIONS } from '@/domain/operations';
import type { Operation } from '@/domain/records/operation';
import type { Problem } from '@contracts/refusal';
import type { BaseRecord, Instant } from '@contracts/stored';

export type Input = { id?: string; was?: Record<string, unknown> } & Record<string, unknown>;

/** The form in which a change was typed, so that Fix can open it again as it was. */
export interface TypedForm {
  pathname: string;
  params: Record<string, string | string[]>;
  initial: object;
  values: object;
}

/** One thing that a person did, kept until the server's records show it or they discard it. */
export interface Change {
  /** Also its Idempotency-Key. */
  id: string;
  order: number;
  madeAt: Instant;
  operation: OperationName;
  input: Input;
  /** Whom or what it is about, in a person's words. The record may be gone by the time they look. */
  subject: string;
  /** The records that it creates. */
  creates: string[];
  /** What it writes: `id` for a record that it creates or deletes, and `id.field` for an edit. */
  writes: string[];
  /** The new record that `input.id` names, which stays in sight whatever the server says. */
  draft?: BaseRecord;
  form?: TypedForm;
  /** The media keys of files on this device that must be uploaded first, and those that have been. */
  files: string[];
  uploaded: string[];
  refused?: Problem;
  /** The media key, if what the server refused was one of the files. */
  refusedFile?: string;
  /** The server has it. It stays until a sync has brought its results, so that nothing flickers. */
  delivered?: boolean;
}

export interface OutboxState {
  changes: Change[];
  /** The ids of saved changes that are damaged. */
  unreadable: string[];
  /** How far each running upload has got, from 0 to 1, by media key. */
  uploads: Record<string, number>;
  /** The latest change that the server refused, but kept for an admin. It needs no fix, only a word. */
  kept?: Change;
}

export const operationOf = ({ operation }: Pick<Change, 'operation'>): Operation => OPERATIONS[operation];

export const unsentIn = ({ changes }: Pick<OutboxState, 'changes'>): Change[] =>
  changes.filter(({ delivered }) => !delivered);

export const inOrder = (changes: Change[]): Change[] =>
  [...changes].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));

export const filesToUpload = ({ files, uploaded }: Change): string[] =>
  files.filter((key) => !uploaded.includes(key));

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Every record and file that an input names. */
export const idsIn = (input: object): string[] => [...new Set(JSON.stringify(input).match(UUID))];

/** The records that a change is for, or writes to. */
export const recordsOf = ({ input, writes }: Change): string[] => [
  ...(input.id ? [input.id] : []),
  ...writes.map((part) => part.split('.')[0]),
];

export const names = ({ input }: Pick<Change, 'input'>, ids: string[]): boolean =>
  idsIn(input).some((id) => ids.includes(id));

/**
 * A change waits for an earlier one that creates what it names, writes what it writes, or names what it
 * deletes. So a job's photos pass a refused Start, and its Complete does not.
 */
export const waitsOn = (change: Change, earlier: Change): boolean =>
  !operationOf(change).clock &&
  (change.writes.some((mine) => earlier.writes.some((its) => its === mine || its.startsWith(`${mine}.`))) ||
    names(change, earlier.creates) ||
    names(earlier, change.writes));

function following(first: Change, changes: Change[], follows: typeof waitsOn): Change[] {
  const chain = [first];
  for (const change of changes.slice(changes.findIndex(({ id }) => id === first.id) + 1)) {
    if (!change.delivered && chain.some((earlier) => follows(change, earlier))) chain.push(change);
  }
  return chain.slice(1);
}

/** The changes that wait until this one has been dealt with. */
export const heldUpBy = (first: Change, changes: Change[]): Change[] => following(first, changes, waitsOn);

/** Like a job's Complete after its Start, with nothing else in it. */
const isNextStep = ({ input: { id, was, status, ...rest } }: Change, { input }: Change): boolean =>
  Boolean(status && input.status) &&
  id === input.id &&
  was?.status === input.status &&
  Object.keys(rest).length === 0;

/** A tick is refused only when its job is gone, and then so would the others be. */
const isSameChecklist = (change: Change, earlier: Change): boolean =>
  [change, earlier].every(({ operation }) => operation === 'tickTask') &&
  change.input.id === earlier.input.id;

const needs = (change: Change, earlier: Change): boolean =>
  !operationOf(change).clock &&
  (names(change, earlier.creates) || isNextStep(change, earlier) || isSameChecklist(change, earlier));

/** The changes that mean nothing without this one. */
export const goesWith = (first: Change, changes: Change[]): Change[] => following(first, changes, needs);
