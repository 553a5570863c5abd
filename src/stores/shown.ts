/** What screens read: the server's records with this device's unsent changes laid over them. */
import { type Outcome, runInMemory, type Tables } from '@/domain/records/memory';
import { perform } from '@/domain/records/operation';
import type { Member } from '@contracts/members';
import { isRefusal, type Problem, Refusal } from '@contracts/refusal';
import type { BaseRecord } from '@contracts/stored';
import { type Change, operationOf, recordsOf, unsentIn } from './outbox';

export interface ShownState {
  tables: Tables;
  /** For each record with unsent changes, the id of the first that was refused, or else of the first. */
  unsent: ReadonlyMap<string, string>;
}

type Made = Pick<Change, 'operation' | 'input' | 'madeAt' | 'form'>;

export interface Author {
  member: Pick<Member, 'id' | 'businessId'>;
  newId(): string;
}

/**
 * Runs the change as the server will. Throws its refusal, if the device can already tell, unless the server
 * would keep the work for an admin. A second tap on the clock is no work.
 */
export function tryChange(tables: Tables, change: Made, { member, newId }: Author): Outcome<unknown> {
  const context = {
    actor: tables.members.get(member.id)!,
    business: tables.businesses.get(member.businessId)!,
    now: change.madeAt,
    newId,
  };
  const outcome = runInMemory(perform(operationOf(change), change.input, context), tables, context);
  const { answer } = outcome;
  if (answer instanceof Refusal && (!answer.problem.kept || operationOf(change).clock)) throw answer;
  return outcome;
}

/** The same, except that what was typed in a form is kept through a conflict, for the person to choose. */
export function checkChange(
  tables: Tables,
  change: Made,
  author: Author,
): { outcome: Outcome<unknown>; refused?: Problem } {
  try {
    return { outcome: tryChange(tables, change, author) };
  } catch (error) {
    if (!change.form || !isRefusal(error, 'conflict')) throw error;
    const insisting = { ...change, input: { ...change.input, was: undefined } };
    return { outcome: tryChange(tables, insisting, author), refused: error.problem };
  }
}

function withDraft(tables: Tables, change: Change): Tables {
  const { draft, delivered } = change;
  const { kind } = operationOf(change);
  if (!draft || delivered || tables[kind].has(draft.id)) return tables;
  return { ...tables, [kind]: new Map<string, BaseRecord>(tables[kind]).set(draft.id, draft) };
}

/** A refused edit is not shown as if it had happened, but a refused new record stays in sight. */
export const layOver = (confirmed: Tables, changes: Change[], author: Author): Tables =>
  changes.reduce((tables, change) => {
    try {
      return change.refused ? withDraft(tables, change) : tryChange(tables, change, author).tables;
    } catch {
      // The records have moved on, or hold the change already. The server decides.
      return withDraft(tables, change);
    }
  }, confirmed);

export function unsentByRecord(changes: Change[]): ShownState['unsent'] {
  const unsent = unsentIn({ changes });
  const urgentFirst = [...unsent.filter(({ refused }) => refused), ...unsent];
  return new Map(urgentFirst.reverse().flatMap((change) => recordsOf(change).map((id) => [id, change.id])));
}
