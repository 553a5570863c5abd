/** Decodes one HEIC file. It reports the size first, and the pixels once it is told to go on. */
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

async function decodeFile(path: string, parent: MessagePort): Promise<void> {
  const [image] = await decode.all({ buffer: await readFile(path) });
  parent.postMessage({ width: image.width, height: image.height });
  await once(parent, 'message');
  const { data } = await image.decode();
  parent.postMessage(data, [data.buffer as ArrayBuffer]);
}

void decodeFile(workerData, parentPort!);
