/** Uploads as this device sees them: its own unsent files first, then its copies, then the server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Semaphore } from 'async-mutex';
import { DAY_MS } from '@/domain/calendar/days';
import { filesOf } from '@/domain/media/held';
import type { Tables } from '@/domain/records/memory';
import { type FileType, fileTypeOf } from '@/domain/media/files';
import { queuedFiles } from '@/persistence/savedOutbox';
import { type Kind, KIND_NAMES } from '@contracts/kinds';
import type { MediaSize } from '@contracts/media';
import { crewlark } from './crewlark';
import { saveFile } from './device/saveFile';
import { serverUrl } from './device/serverUrl';
import { openShelf, readBytes } from './device/shelf';
import { vault } from './device/vault';

const SHELF_LIFE_MS = 14 * DAY_MS;

const copies = openShelf('fetched');
const fetching = new Map<string, Promise<void>>();
/** A browser opens six connections to a server, and a clock action must always find one free. */
const connections = new Semaphore(3);

// Copies belong to one session, and can always be fetched again.
crewlark.session.subscribe(({ status }, before) => {
  if (status !== before.status && status !== 'member') copies.clear().catch(() => {});
});

/** The address of this device's copy, which is fetched if there is none. */
async function fetchCopy(key: string, size: MediaSize): Promise<string | undefined> {
  const { token, member } = crewlark.session.getState().session ?? {};
  if (!token || !member) return undefined;
  const name = [member.id, key, size].join('_');

  async function download(): Promise<void> {
    await copies.download(name, `${serverUrl}/media/${key}?size=${size}`, {
      Authorization: `Bearer ${token}`,
    });
    if (crewlark.session.getState().session?.token !== token) await copies.remove(name);
  }

  if (crewlark.connection.getState().online && !(await copies.has(name)) && !fetching.has(name)) {
    fetching.set(
      name,
      connections.runExclusive(download).finally(() => fetching.delete(name)),
    );
  }
  await fetching.get(name);
  return copies.uriOf(name);
}

/** Where on this device an upload can be read. Undefined if it is not to be had just now. */
export async function mediaUri(key: string, size: MediaSize): Promise<string | undefined> {
  try {
    return (await vault.uriOf(key)) ?? (await fetchCopy(key, size));
  } catch {
    return undefined;
  }
}

async function readMedia(
  key: string,
  size: MediaSize,
): Promise<{ content: Uint8Array; mimeType: FileType } | undefined> {
  const uri = await mediaUri(key, size);
  if (!uri) return undefined;
  const content = await readBytes(uri);
  return { content, mimeType: fileTypeOf(content)! };
}

/** A photo's thumbnail as JPEG or PNG, for a page or a PDF that must hold its own images. */
export async function photoDataUrl(key: string): Promise<string | undefined> {
  const file = await readMedia(key, 'thumb');
  // Only the server can convert a HEIC, and this one has not reached it yet.
  if (!file || file.mimeType === 'image/heic') return undefined;
  const binary = Array.from(file.content, (byte) => String.fromCharCode(byte)).join('');
  return `data:${file.mimeType};base64,${btoa(binary)}`;
}

/** Hands an upload to the person: the share sheet on a phone, a download in a browser. */
export async function saveMedia(key: string, title: string): Promise<void> {
  const file = await readMedia(key, 'full');
  if (!file) throw new Error('This file is not on your device yet. Check your connection and try again.');
  await saveFile({ name: `${title}.${file.mimeType.split('/')[1]}`, ...file });
}

/** A photo or document that has been deleted or erased does not stay on the device. */
export async function dropUnheldCopies(tables: Tables): Promise<void> {
  const held = new Set(KIND_NAMES.flatMap((kind) => filesOf<Kind>(kind, tables[kind].values())));
  for (const name of await copies.keptBefore(Infinity)) {
    if (!held.has(name.split('_')[1])) await copies.remove(name);
  }
}

/** Frees the room of old copies that are no longer `wanted`, and of files picked for a form that was never saved. */
export async function tidyFiles(wanted: string[]): Promise<void> {
  const longAgo = Date.now() - SHELF_LIFE_MS;
  for (const name of await copies.keptBefore(longAgo)) {
    if (!wanted.some((key) => name.includes(key))) await copies.remove(name);
  }
  for (const key of await vault.keptBefore(longAgo)) {
    if (!(await queuedFiles(AsyncStorage)).includes(key)) await vault.remove(key);
  }
}
