/** Takes a file off the wire. It waits on disk, so that a slow upload costs no memory and holds up no other. */
import { hash, randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import multipart, { type MultipartFile } from '@fastify/multipart';
import { Semaphore } from 'async-mutex';
import type { FastifyInstance, FastifyRequest } from 'fastify';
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

interface SizeLimit {
  bytes: number;
  refusal(): Refusal;
}

export async function acceptFiles(app: FastifyInstance): Promise<void> {
  await app.register(multipart);
  // So that a file sent as the bare body is told of multipart, and not of JSON.
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
}

/** Answers with the name that the sender gave the file. */
async function spool(request: FastifyRequest, limit: SizeLimit, file: string): Promise<string> {
  if (Number(request.headers['content-length']) > limit.bytes + ENVELOPE_BYTES) throw limit.refusal();
  const limits = { fileSize: limit.bytes, files: 1, fields: 10, fieldSize: ENVELOPE_BYTES };
  let part: MultipartFile | undefined;
  try {
    for await (part of request.files({ limits })) {
      const content = part.file;
      // A file that announces no length would otherwise be read to its end before it is refused.
      content.once('limit', () => content.destroy());
      await writeFile(file, content, { mode: 0o600 });
    }
  } catch (error) {
    // A full disk is our fault, and the device must try again.
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    throw part?.file.truncated ? limit.refusal() : malformed();
  }
  if (part?.fieldname !== 'file') throw malformed();
  return part.filename ?? '';
}

/** The file is on disk for as long as `read` runs. */
export async function withSpooledFile<T>(
  request: FastifyRequest,
  limit: SizeLimit,
  read: (file: string, givenName: string) => Promise<T>,
): Promise<T> {
  const file = path.join(tmpdir(), `crewlark-upload-${randomUUID()}`);
  try {
    return await read(file, await spool(request, limit, file));
  } finally {
    await rm(file, { force: true });
  }
}

/** The file is in memory for as long as `keep` runs. */
export const receiveFile = <T>(
  request: FastifyRequest,
  use: FileUse,
  keep: (file: Received) => Promise<T>,
): Promise<T> =>
  withSpooledFile(request, { bytes: mostBytes(use), refusal: () => tooLarge(use) }, (file) =>
    inMemory.runExclusive(async () => {
      const bytes = await readFile(file);
      const type = checkFile({ head: bytes, sizeBytes: bytes.length }, use);
      const renditions = isPhoto(type) ? await redrawPhoto(file, type) : { mimeType: type, full: bytes };
      return keep({ ...renditions, digest: hash('sha256', bytes, 'base64') });
    }),
  );
