/** Takes a file off the wire. It waits on disk, so that a slow upload costs no memory and holds up no other. */
import { hash, randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { MultipartFile } from '@fastify/multipart';
import { Semaphore } from 'async-mutex';
import type { FastifyRequest } from 'fastify';
import { checkFile, type FileUse, isPhoto, mostBytes, tooLarge } from '@/domain/media/files';
import { fieldRefusal, type Refusal } from '@contracts/refusal';
import { redrawPhoto, type Renditions } from './photos';

/** Room for the boundaries and headers around the file. */
const ENVELOPE_BYTES = 16_384;

/** However many arrive, only this many files are in memory at once. */
const inMemory = new Semaphore(2);

export interface Received extends Renditions {
  /** Of the file as it was sent. */
  digest: string;
}

const malformed = (): Refusal =>
  fieldRefusal('file', 'Send one file as multipart/form-data, in the field "file".');

async function spool(request: FastifyRequest, use: FileUse, file: string): Promise<void> {
  if (Number(request.headers['content-length']) > mostBytes(use) + ENVELOPE_BYTES) throw tooLarge(use);
  const limits = { fileSize: mostBytes(use), files: 1, fields: 10, fieldSize: ENVELOPE_BYTES };
  let part: MultipartFile | undefined;
  try {
    for await (part of request.files({ limits })) await writeFile(file, part.file, { mode: 0o600 });
  } catch (error) {
    // A full disk is our fault, and the device must try again.
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    throw part?.file.truncated ? tooLarge(use) : malformed();
  }
  if (part?.fieldname !== 'file') throw malformed();
}

/** The file is in memory for as long as `keep` runs. */
export async function receiveFile<T>(
  request: FastifyRequest,
  use: FileUse,
  keep: (file: Received) => Promise<T>,
): Promise<T> {
  const file = path.join(tmpdir(), `crewlark-upload-${randomUUID()}`);
  try {
    await spool(request, use, file);
    return await inMemory.runExclusive(async () => {
      const bytes = await readFile(file);
      const type = checkFile({ head: bytes, sizeBytes: bytes.length }, use);
      const renditions = isPhoto(type) ? await redrawPhoto(file, type) : { mimeType: type, full: bytes };
      return keep({ ...renditions, digest: hash('sha256', bytes, 'base64') });
    });
  } finally {
    await rm(file, { force: true });
  }
}
