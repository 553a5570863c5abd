/** Uploads as this device sees them: its own unsent files first, then its copies, then the server. */
import { Semaphore } from 'async-mutex';
import { DAY_MS } from '@/domain/calendar/days';
import { fileTypeOf } from '@/domain/media/files';
import type { MediaSize } from '@contracts/media';
import { crewlark } from './crewlark';
import { serverUrl } from './device/serverUrl';
import { openShelf, readBytes } from './device/shelf';
import { vault } from './device/vault';

const COPY_LIFE_MS = 14 * DAY_MS;

const copies = openShelf('fetched');
const fetching = new Map<string, Promise<void>>();
/** A browser opens six connections to a server, and a clock action must always find one free. */
const connections = new Semaphore(3);

// Copies belong to one session, and can always be fetched again.
crewlark.session.subscribe(({ status }, before) => {
  if (status !== before.status && status !== 'member') copies.clear().catch(() => {});
});

/** The address of this device's copy, which is fetched if there is none. */
export async function fetchCopy(key: string, size: MediaSize): Promise<string | undefined> {
  const { token, member } = crewlark.session.getState().session ?? {};
  if (!token || !member) return undefined;
  const name = `${member.id}-${key}-${size}`;

  async function download(): Promise<void> {
    await copies.download(name, `${serverUrl}/media/${key}?size=${size}`, {
      Authorization: `Bearer ${token}`,
    });
    if (crewlark.session.getState().session?.token !== token) await copies.remove(name);
  }

  if (!(await copies.has(name)) && !fetching.has(name)) {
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

/** A photo's thumbnail as JPEG or PNG, for a page or a PDF that must hold its own images. */
export async function photoDataUrl(key: string): Promise<string | undefined> {
  const uri = await mediaUri(key, 'thumb');
  if (!uri) return undefined;
  const bytes = await readBytes(uri);
  const type = fileTypeOf(bytes);
  // Only the server can convert a HEIC, and this one has not reached it yet.
  if (type === 'image/heic') return undefined;
  return `data:${type};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

export async function dropOldCopies(): Promise<void> {
  for (const name of await copies.keptBefore(Date.now() - COPY_LIFE_MS)) await copies.remove(name);
}
