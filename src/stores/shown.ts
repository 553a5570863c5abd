/** What screens read: the server's records with this device's unsent changes laid over them. */
import { OPERATIONS } from '@/domain/operations';
import { type Outcome, runInMemory, type Tables } from '@/domain/records/memory';
import { type Operation, perform } from '@/domain/records/operation';
import type { Member } from '@contracts/members';
import { Refusal } from '@contracts/refusal';
import type { Change } from './outbox';

export interface ShownState {
  tables: Tables;
  /** For each record with an unsent change, the id of the first. */
  unsent: ReadonlyMap<string, string>;
}

export interface Author {
  member: Pick<Member, 'id' | 'businessId'>;
  newId(): string;
}

export const operationOf = ({ operation }: Pick<Change, 'operation'>): Operation => OPERATIONS[operation];

/** Runs the change as the server will. Throws its refusal, if the device can already tell. */
export function tryChange(
  tables: Tables,
  change: Pick<Change, 'operation' | 'input' | 'madeAt'>,
  { member, newId }: Author,
): Outcome<unknown> {
  const context = {
    actor: tables.members.get(member.id)!,
    business: tables.businesses.get(member.businessId)!,
    now: change.madeAt,
    newId,
  };
  const outcome = runInMemory(perform(operationOf(change), change.input, context), tables, context);
  if (outcome.answer instanceof Refusal) throw outcome.answer;
  return outcome;
}

/** A refused edit is not shown as if it had happened, but a refused new record stays in sight. */
export function layOver(shown: ShownState, change: Change, author: Author): ShownState {
  let outcome: Pick<Outcome<unknown>, 'tables' | 'written'> = { tables: shown.tables, written: [] };
  try {
    if (!change.refused || change.creates.length > 0) outcome = tryChange(shown.tables, change, author);
  } catch (error) {
    // The records have moved on, or hold the change already. The server decides.
    if (!(error instanceof Refusal)) throw error;
  }
  const unsent = new Map(shown.unsent);
  for (const { id } of [change.input, ...outcome.written]) {
    if (id && !change.delivered && !unsent.has(id)) unsent.set(id, change.id);
  }
  return { tables: outcome.tables, unsent };
}
