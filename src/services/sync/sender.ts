/** Sends the outbox in order. What a refusal or an upload holds up waits, and the rest goes on. */
import equal from 'fast-deep-equal';
import { type Change, filesToUpload, operationOf, unsentIn, waitsOn } from '@/stores/outbox';
import { isRefusal } from '@contracts/refusal';
import { isFinal } from '../api/api';
import type { Changes } from './changes';
import type { Intake } from './intake';
import type { Parts } from './parts';
import { persistentTask, type Task } from './persistentTask';

export function createSender(
  { api, outbox, tabs, closed }: Parts,
  intake: Intake,
  changes: Changes,
  receive: Task,
): Task {
  /** Resolves with whether the server now has it. */
  async function deliver(change: Change): Promise<boolean> {
    const { endpoint, kind } = operationOf(change);
    try {
      const epoch = await changes.sentHours.epoch();
      await api.call(endpoint, change.input, { idempotencyKey: change.id, epoch });
    } catch (error) {
      if (isRefusal(error, 'stale_cursor')) {
        await receive();
        throw error;
      }
      if (!isFinal(error)) throw error;
      const { problem } = error;
      if (!problem.kept) {
        if (problem.current) intake.take({ [kind]: [problem.current] });
        if (!equal(problem, change.refused)) await changes.note(change.id, { refused: problem });
        return false;
      }
      outbox.setState({ kept: { ...change, refused: problem } });
    }
    await changes.sentHours.keep(change);
    await changes.note(change.id, { delivered: true, refused: undefined });
    return true;
  }

  /** A refused clock action cannot be fixed or discarded, so it is simply offered again. */
  const isReady = (change: Change, held: Change[]): boolean =>
    operationOf(change).clock ||
    (!change.refused &&
      filesToUpload(change).length === 0 &&
      !held.some((earlier) => waitsOn(change, earlier)));

  const deliverOnce = ({ id, input }: Change): Promise<boolean> =>
    tabs.inTurn(id, async () => {
      const change = await changes.stillUnsent(id);
      if (change && (operationOf(change).clock || !change.refused) && equal(change.input, input))
        return deliver(change);
      // Another tab got there first.
      await changes.load();
      return !change;
    });

  return persistentTask(async () => {
    const held: Change[] = [];
    const failures: unknown[] = [];
    const stopped = { clock: false, others: false };
    for (const change of unsentIn(outbox.getState())) {
      const lane = operationOf(change).clock ? 'clock' : 'others';
      try {
        if (!stopped[lane] && isReady(change, held) && (await deliverOnce(change))) continue;
      } catch (error) {
        failures.push(error);
        // One change that the server chokes on must not hold up all the others.
        stopped[lane] = lane === 'clock' || !isRefusal(error, 'server_error');
      }
      held.push(change);
    }
    if (outbox.getState().changes.some(({ delivered }) => delivered)) void receive();
    if (failures.length > 0) throw failures.at(-1);
  }, closed);
}
