import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { Mutex } from 'async-mutex';
import { tooLargeToImport } from '@/domain/imports/files';
import type { Sheet } from '@/domain/imports/table';
import { refusal } from '@contracts/refusal';
import { collectRows, draining } from './rows';

/** 50,000 rows of five filled columns unpack to about 25 MB. */
const MOST_UNPACKED_MB = 40;
const THREAD_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 8 };
const TIMEOUT_MS = 30_000;

const turn = new Mutex();

type Workbook = { name: string; rows: string[] }[];

function* cellsOf(rows: string[]): Generator<string[]> {
  for (const json of draining(rows)) yield JSON.parse(json);
}

/** In a thread, so that a small file which unpacks huge takes neither the server's time nor its memory. Null for such a file. */
async function readInThread(bytes: Buffer): Promise<Workbook | null> {
  const thread = new Worker(path.join(__dirname, 'xlsx.thread.js'), {
    workerData: { bytes, mostUnpacked: MOST_UNPACKED_MB * 2 ** 20 },
    resourceLimits: THREAD_LIMITS,
  });
  try {
    const [workbook] = await once(thread, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return workbook;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR') return null;
    throw refusal(
      'wrong_file_kind',
      'This is not a workbook that can be read. Save it as .xlsx or “CSV UTF-8”.',
    );
  } finally {
    await thread.on('error', () => {}).terminate();
  }
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  const workbook = await turn.runExclusive(() => readInThread(bytes));
  if (!workbook) throw tooLargeToImport(`unpacks to over ${MOST_UNPACKED_MB} MB`);
  const sheets: Sheet[] = [];
  for (const { name, rows } of workbook) sheets.push({ name, rows: await collectRows(cellsOf(rows)) });
  return sheets;
}
