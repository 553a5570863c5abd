/** Adds changes to the outbox and takes them out. Storage is always written before the screen is. */
import { Mutex } from 'async-mutex';
import equal from 'fast-deep-equal';
import type { OperationName } from '@/domain/operations';
import type { Outcome, Tables } from '@/domain/records/memory';
import { readOutbox, savedOutbox } from '@/persistence/savedOutbox';
import { footprintOf } from '@/stores/footprint';
import { type Change, idsIn, inOrder, type Input, names, operationOf, type TypedForm } from '@/stores/outbox';
import { checkChange, layOver, unsentByRecord } from '@/stores/shown';
import { splitRoute } from '@contracts/endpoint';
import { parseInput, Refusal, refusal } from '@contracts/refusal';
import type { Intake } from './intake';
import type { Parts } from './parts';
import { createSentHours, type SentHours } from './sentHours';

const NO_ROOM = 'This could not be saved on your device. Free some space and try again.';

type Note = Partial<Pick<Change, 'delivered' | 'refused' | 'refusedFile' | 'uploaded'>>;

export interface Changes {
  /** Reads the saved outbox: at the start, and when another tab has written to it. */
  load(): Promise<void>;
  /** Checks a change, saves it on the device and shows it. Rejects with a `Refusal` if it breaks a rule. */
  add(operation: OperationName, args: Input, form?: TypedForm): Promise<unknown>;
  /** The same for a new version of a refused change, which keeps its place and the ids of its records. */
  revise(refused: Change, args: Input, form?: TypedForm): Promise<unknown>;
  /** The change as it is now, in this tab or another, unless it has been delivered or discarded. */
  stillUnsent(id: string): Promise<Change | undefined>;
  note(id: string, note: Note): Promise<void>;
  remove(ids: string[]): Promise<void>;
  /** What stays of worked time once it has left the outbox. */
  sentHours: SentHours;
}

function inputOf(operation: OperationName, args: Input): Input {
  const { endpoint } = operationOf({ operation });
  const params = splitRoute(endpoint).params.map((name) => [name, args[name]]);
  // Through JSON, so that it is the same before a restart as after one.
  return JSON.parse(JSON.stringify({ ...parseInput(endpoint.input, args), ...Object.fromEntries(params) }));
}

export function createChanges(parts: Parts, intake: Intake): Changes {
  const { records, outbox, shown, vault, clock, newId } = parts;
  const saved = savedOutbox(parts.storage, parts.member);
  // One at a time, so that a double tap is checked against the first tap's result.
  const turn = new Mutex();
  const queue = (): Change[] => outbox.getState().changes;
  const held = (id: string): Change | undefined => queue().find((change) => change.id === id);
  const replacing = (change: Change): Change[] => queue().map((old) => (old.id === change.id ? change : old));

  function show(changes: Change[], tables = layOver(records.getState().tables, changes, parts)): void {
    outbox.setState({ changes });
    shown.setState({ tables, unsent: unsentByRecord(changes) });
  }
  records.subscribe(({ tables }, previous) => tables !== previous.tables && show(queue()));

  const save = (change: Change): Promise<void> =>
    intake
      .withRoom(() => saved.write(change.id, change))
      .catch(() => Promise.reject(refusal('unavailable', NO_ROOM)));

  async function checkAndSave(
    place: Pick<Change, 'id' | 'order' | 'madeAt' | 'operation' | 'form'>,
    args: Input,
    before: Tables,
  ): Promise<[Change, Outcome<unknown>]> {
    const made = { ...place, input: inputOf(place.operation, args) };
    const { outcome, refused } = checkChange(before, made, parts);
    const removes = operationOf(made).endpoint.route.startsWith('DELETE');
    const ids = removes ? [] : idsIn({ ...made.input, was: undefined });
    const onDevice = await Promise.all(ids.map((id) => vault.has(id).catch(() => false)));
    const files = ids.filter((_, index) => onDevice[index]);
    const change = {
      ...made,
      ...footprintOf(made, before, outcome),
      files,
      uploaded: [],
      ...(refused && { refused }),
    };
    await save(change);
    return [change, outcome];
  }

  /** Storage knows best, since other tabs write to it too. Memory stands in for a copy that is damaged. */
  async function stillUnsent(id: string): Promise<Change | undefined> {
    const change = await saved.read(id).catch(() => held(id));
    return change?.delivered || held(id)?.delivered ? undefined : change;
  }

  return {
    sentHours: createSentHours(parts),

    load: () =>
      turn.runExclusive(async () => {
        const { changes, unreadable } = await readOutbox(saved);
        const stored = changes.map((change) => (held(change.id)?.delivered ? held(change.id)! : change));
        // What another tab has sent and taken out stays here until this tab has synced too.
        const remembered = queue()
          .filter(({ id }) => !changes.some((change) => change.id === id))
          .map((change) => (unreadable.includes(change.id) ? change : { ...change, delivered: true }));
        const all = inOrder([...stored, ...remembered]);
        outbox.setState({ unreadable: unreadable.filter((id) => !held(id)) });
        if (!equal(all, queue())) show(all);
      }),

    add: (operation, args, form) =>
      turn.runExclusive(async () => {
        const madeAt = clock();
        const order = Math.max(Date.parse(madeAt), (queue().at(-1)?.order ?? 0) + 1);
        const before = shown.getState().tables;
        const place = { id: newId(), order, madeAt, operation, ...(form && { form }) };
        const [change, { answer, tables }] = await checkAndSave(place, args, before);
        show(
          [...queue(), change],
          shown.getState().tables === before && !change.refused ? tables : undefined,
        );
        if (answer instanceof Refusal) throw answer;
        return answer;
      }),

    // A refusal leaves nothing on the server, so the change's key can be used again.
    revise: ({ id, order, madeAt, operation, input, creates }, args, form) =>
      turn.runExclusive(async () => {
        if (!(await stillUnsent(id))?.refused)
          throw refusal('wrong_status', 'This change has already been fixed or discarded.');
        const sameIds = Object.entries(input).filter(
          ([name, value]) => args[name] !== undefined && creates.includes(value as string),
        );
        // The fix may name a record that was made for it, such as a job's new customer. That must go first.
        for (const later of queue().filter(
          (change) => change.order > order && names({ input: args }, change.creates),
        )) {
          await save({ ...later, order: order - 0.5 });
          show(inOrder(replacing({ ...later, order: order - 0.5 })));
        }
        const earlier = queue().filter((change) => change.order < order);
        const [change, { answer }] = await checkAndSave(
          { id, order, madeAt, operation, ...(form && { form }) },
          { ...args, ...Object.fromEntries(sameIds) },
          layOver(records.getState().tables, earlier, parts),
        );
        show(replacing(change));
        return answer;
      }),

    stillUnsent: (id) => turn.runExclusive(() => stillUnsent(id)),

    note: (id, note) =>
      turn.runExclusive(async () => {
        const unsent = await stillUnsent(id);
        if (!unsent) return;
        const change = { ...unsent, ...note };
        // If the note is lost the change is sent again, which does no harm.
        await save(change).catch(() => {});
        show(replacing(change), change.refused || unsent.refused ? undefined : shown.getState().tables);
      }),

    remove: (ids) =>
      turn.runExclusive(async () => {
        const files = ids.flatMap((id) => held(id)?.files ?? []);
        for (const id of ids) await saved.remove(id);
        show(queue().filter(({ id }) => !ids.includes(id)));
        const unneeded = files.filter((key) => !queue().some((change) => change.files.includes(key)));
        await Promise.allSettled(unneeded.map((key) => vault.remove(key)));
      }),
  };
}
