/** Uploads the files of unsent changes, one at a time and apart from the sending of changes. */
import { filesToUpload, unsentIn } from '@/stores/outbox';
import { isFinal } from '../api/api';
import type { Changes } from './changes';
import type { Parts } from './parts';
import { persistentTask, type Task } from './persistentTask';

export function createUploader(
  { api, outbox, connection, vault, tabs, closed }: Parts,
  changes: Changes,
  send: Task,
): Task {
  async function upload(id: string, key: string): Promise<void> {
    const change = await changes.stillUnsent(id);
    if (!change || change.refused || !filesToUpload(change).includes(key)) return;
    const onProgress = (fraction: number): void =>
      outbox.setState(({ uploads }) => ({ uploads: { ...uploads, [key]: fraction } }));
    try {
      onProgress(0);
      // Without its file the change is sent all the same, and the server says what is missing.
      const file = await vault.open(key);
      if (file) await api.upload(key, file, { onProgress });
      await changes.note(id, { uploaded: change.files.slice(0, change.files.indexOf(key) + 1) });
      void send();
    } catch (error) {
      if (!isFinal(error)) throw error;
      await changes.note(id, { refused: error.problem, refusedFile: key });
    } finally {
      outbox.setState(({ uploads: { [key]: _finished, ...uploads } }) => ({ uploads }));
    }
  }

  return persistentTask(async () => {
    const failures: unknown[] = [];
    for (const change of unsentIn(outbox.getState())) {
      try {
        for (const key of filesToUpload(change)) {
          if (connection.getState().online) await tabs.inTurn(key, () => upload(change.id, key));
        }
      } catch (error) {
        failures.push(error);
      }
    }
    if (failures.length > 0) throw failures.at(-1);
  }, closed);
}
