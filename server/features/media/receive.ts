/** Takes a file off the wire. It waits on disk, so that a slow upload costs no memory and holds up no other. */
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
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

async function spool(request: FastifyRequest, use: FileUse): Promise<string> {
  if (!request.isMultipart()) throw malformed();
  if (Number(request.headers['content-length']) > mostBytes(use) + ENVELOPE_BYTES) throw tooLarge(use);
  const limits = { fileSize: mostBytes(use), files: 1, fields: 10, fieldSize: ENVELOPE_BYTES };
  const { files } = await request.saveRequestFiles({ limits }).catch((error: NodeJS.ErrnoException) => {
    // A full disk is our fault, and the device must try again.
    throw error.syscall ? error : malformed();
  });
  if (files[0]?.fieldname !== 'file') throw malformed();
  if (files[0].file.truncated) throw tooLarge(use);
  return files[0].filepath;
}

/** The file is in memory for as long as `keep` runs. */
export async function receiveFile<T>(
  request: FastifyRequest,
  use: FileUse,
  keep: (file: Received) => Promise<T>,
): Promise<T> {
  const path = await spool(request, use);
  return inMemory.runExclusive(async () => {
    const bytes = await readFile(path);
    const type = checkFile({ head: bytes, sizeBytes: bytes.length }, use);
    const renditions = isPhoto(type) ? await redrawPhoto(path, type) : { mimeType: type, full: bytes };
    return keep({ ...renditions, digest: hash('sha256', bytes, 'base64') });
  });
}
