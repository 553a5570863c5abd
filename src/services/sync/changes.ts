/** Adds changes to the outbox and takes them out. Storage is always written before the screen is. */
import { Mutex } from 'async-mutex';
import type { OperationAnswer, OperationArgs, OperationName } from '@/domain/operations';
import { savedOutbox } from '@/persistence/savedOutbox';
import { type Change, idsIn } from '@/stores/outbox';
import { layOver, operationOf, type ShownState, tryChange } from '@/stores/shown';
import { splitRoute } from '@contracts/endpoint';
import { parseInput, type Problem, refusal } from '@contracts/refusal';
import type { Parts } from './parts';

export interface Changes {
  restore(): Promise<void>;
  /** Checks a change, saves it on the device and shows it. Rejects with a `Refusal` if it breaks a rule. */
  add<N extends OperationName>(operation: N, args: OperationArgs<N>): Promise<OperationAnswer<N>>;
  noteDelivery(change: Change): void;
  noteRefusal(change: Change, problem: Problem): Promise<void>;
  remove(changes: Change[]): Promise<void>;
}

function inputOf(operation: OperationName, args: Record<string, unknown>): object {
  const { endpoint } = operationOf({ operation });
  const params = splitRoute(endpoint).params.map((name) => [name, args[name]]);
  return { ...parseInput(endpoint.input, args), ...Object.fromEntries(params) };
}

export function createChanges(parts: Parts): Changes {
  const { records, outbox, shown, vault, clock, newId } = parts;
  const saved = savedOutbox(parts.storage, parts.member);
  const turn = new Mutex();

  function show(changes = outbox.getState().changes): void {
    const confirmed: ShownState = { tables: records.getState().tables, unsent: new Map() };
    outbox.setState({ changes });
    shown.setState(changes.reduce((state, change) => layOver(state, change, parts), confirmed));
  }
  records.subscribe(({ tables }, previous) => tables !== previous.tables && show());

  const replace = (change: Change): void =>
    show(outbox.getState().changes.map((old) => (old.id === change.id ? change : old)));

  return {
    restore: async () => show(await saved.readAll()),

    // One at a time, so that a double tap is checked against the first tap's result.
    add: (operation, args) =>
      turn.runExclusive(async () => {
        const made = { operation, input: inputOf(operation, args), madeAt: clock() };
        const { answer, written } = tryChange(shown.getState().tables, made, parts);
        const ids = idsIn(made.input);
        const onDevice = await Promise.all(ids.map(vault.has));
        const change: Change = {
          ...made,
          id: newId(),
          order: Math.max(Date.parse(made.madeAt), (outbox.getState().changes.at(-1)?.order ?? 0) + 1),
          creates: written
            .filter(({ type, id }) => type === 'insert' && ids.includes(id))
            .map(({ id }) => id),
          files: ids.filter((_, index) => onDevice[index]),
        };
        await saved.write(change).catch(() => {
          throw refusal(
            'unavailable',
            'This could not be saved on your device. Free some space and try again.',
          );
        });
        outbox.setState(({ changes }) => ({ changes: [...changes, change] }));
        shown.setState((state) => layOver(state, change, parts));
        return answer as never;
      }),

    noteDelivery: (change) => replace({ ...change, delivered: true }),

    async noteRefusal(change, refused) {
      await saved.write({ ...change, refused });
      replace({ ...change, refused });
    },

    async remove(changes) {
      if (changes.length === 0) return;
      for (const { id } of changes) await saved.remove(id);
      const rest = outbox.getState().changes.filter(({ id }) => !changes.some((change) => change.id === id));
      show(rest);
      const unneeded = changes
        .flatMap(({ files }) => files)
        .filter((key) => !rest.some(({ files }) => files.includes(key)));
      await Promise.all(unneeded.map(vault.remove));
    },
  };
}
