/**
 * Decodes one HEIC file. It reports the size first, and the pixels once it is told to go on.
 * Plain JavaScript, since on Node 20 tsx does not reach into worker threads.
 */
const { once } = require('node:events');
const { readFile } = require('node:fs/promises');
const { parentPort, workerData: path } = require('node:worker_threads');
const decode = require('heic-decode');

async function decodeFile() {
  const [image] = await decode.all({ buffer: await readFile(path) });
  parentPort.postMessage({ width: image.width, height: image.height });
  await once(parentPort, 'message');
  const { data } = await image.decode();
  parentPort.postMessage(data, [data.buffer]);
}

void decodeFile();
