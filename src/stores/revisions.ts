/** The inputs with which a refused change can be sent again. */
import type { Tables } from '@/domain/records/memory';
import { isRefusal, type Problem } from '@contracts/refusal';
import { type Change, type Input, operationOf } from './outbox';
import { type Author, tryChange } from './shown';

/** Fields that the server counts as one. */
const TOGETHER = ['start', 'end'];

const without = (values: object, names: string[]): Input =>
  Object.fromEntries(Object.entries(values).filter(([name]) => !names.includes(name)));

/** For a conflict, each thing that two people have set differently, as the fields that make it up. */
export function clashesOf({ refused, input }: Change): string[][] {
  if (refused?.code !== 'conflict' || !refused.current) return [];
  const fields = Object.keys(refused.fields ?? {}).filter((name) => name in input);
  const single = fields.filter((name) => !TOGETHER.includes(name)).map((name) => [name]);
  return single.length < fields.length ? [TOGETHER, ...single] : single;
}

/** Gives up these fields and insists on the others. Undefined if that leaves nothing to send. */
export function afterChoosing(change: Change, givenUp: string[]): Input | undefined {
  const nowSeen = clashesOf(change).flatMap((clash) =>
    clash.map((name) => [name, change.refused?.current?.[name]]),
  );
  const was = without({ ...change.input.was, ...Object.fromEntries(nowSeen) }, givenUp);
  return Object.keys(was).length > 0 ? { ...without(change.input, givenUp), was } : undefined;
}

function problemWith(change: Change, tables: Tables, author: Author): Problem | undefined {
  try {
    tryChange(tables, change, author);
  } catch (error) {
    if (isRefusal(error)) return error.problem;
  }
}

/** A conflict as it stands now, since the other person may have gone on changing the record. */
export function withLatestClash(change: Change, tables: Tables, author: Author): Change {
  const { refused } = change;
  const current = tables[operationOf(change).kind].get(refused?.current?.id as string);
  if (!refused || !current) return change;
  const latest = problemWith(change, tables, author);
  return { ...change, refused: latest?.code === 'conflict' ? latest : { ...refused, current } };
}

/** Why a conflict leaves nothing to choose, as with a Start on a job that has been cancelled. */
export function whyNoChoice(change: Change, tables: Tables, author: Author): string | undefined {
  const clashes = clashesOf(change);
  if (clashes.length !== 1 || afterChoosing(change, clashes[0])) return undefined;
  const problem = problemWith({ ...change, input: afterChoosing(change, [])! }, tables, author);
  return problem?.code === 'wrong_status' ? problem.message : undefined;
}

/** The optional links, such as a document's job, whose records have gone. */
export function brokenLinks(change: Change): string[] {
  const { refused, input } = change;
  return Object.keys((refused?.code === 'not_found' && refused.fields) || {}).filter(
    (name) =>
      name.endsWith('Id') && operationOf(change).endpoint.input.safeParse(without(input, [name])).success,
  );
}

/** Leaves out the file that the server refused. Undefined unless it was one of a list that is then still valid. */
export function withoutRefusedFile(change: Change): Input | undefined {
  const { input, refusedFile } = change;
  const name = Object.keys(input).find(
    (key) => Array.isArray(input[key]) && input[key].includes(refusedFile),
  );
  if (!name) return undefined;
  const rest = { ...input, [name]: (input[name] as string[]).filter((key) => key !== refusedFile) };
  return operationOf(change).endpoint.input.safeParse(rest).success ? rest : undefined;
}
