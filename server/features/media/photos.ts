/** Redraws a photo: upright, without its metadata, and in a form that every browser shows. */
import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { Mutex } from 'async-mutex';
import sharp, { type Sharp } from 'sharp';
import { checkPixels, type FileType } from '@/domain/media/files';
import type { MediaSize } from '@contracts/media';
import { isRefusal, refusal } from '@contracts/refusal';

/** A phone's 12 megapixels stay whole. Much more would not fit in its memory when shown. */
const LONGEST_SIDE: Record<MediaSize, number> = { full: 4_096, thumb: 480 };
const DECODE_TIMEOUT_MS = 60_000;

// Each photo is read once, so libvips's cache would only hold on to memory and files.
sharp.cache(false);

/** Decoding a phone's HEIC takes some 200 MB. */
const heicTurn = new Mutex();

export interface Renditions {
  mimeType: FileType;
  full: Buffer;
  thumb?: Buffer;
}

/** sharp reads no HEIC. The decoder that does is slow and never gives memory back, so it gets a thread that ends. */
async function openHeic(file: string): Promise<Sharp> {
  // The decoder prints its complaints, which do not belong in the log.
  const thread = new Worker(path.join(__dirname, 'heic.thread.js'), { workerData: file, stdout: true });
  const signal = AbortSignal.timeout(DECODE_TIMEOUT_MS);
  try {
    const [size] = await once(thread, 'message', { signal });
    checkPixels(size);
    thread.postMessage('decode');
    const [pixels] = await once(thread, 'message', { signal });
    return sharp(pixels, { raw: { ...size, channels: 4 } }).flatten({ background: 'white' });
  } finally {
    // An error on its way out would end the process if nobody heard it.
    await thread.on('error', () => {}).terminate();
  }
}

async function openPhoto(file: string): Promise<Sharp> {
  // Some cameras write JPEGs that libjpeg warns about. The pixels are counted here, so that the refusal names the limit.
  const photo = sharp(file, { failOn: 'truncated', limitInputPixels: false, autoOrient: true });
  checkPixels(await photo.metadata());
  return photo;
}

const fitted = (photo: Sharp, size: MediaSize): Sharp =>
  photo.resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true });

export async function redrawPhoto(file: string, type: FileType): Promise<Renditions> {
  // A PNG stays one, since a logo needs its transparency.
  const format = type === 'image/png' ? 'png' : 'jpeg';
  try {
    const photo = await (type === 'image/heic'
      ? heicTurn.runExclusive(() => openHeic(file))
      : openPhoto(file));
    // Optimising would hold the whole picture in memory, to save about 100 KB.
    const full = await fitted(photo, 'full').toFormat(format, { optimiseCoding: false }).toBuffer();
    // For a PNG, these options mean a palette.
    const thumb = await fitted(sharp(full), 'thumb').toFormat(format, { quality: 72, effort: 1 }).toBuffer();
    return { mimeType: `image/${format}`, full, thumb };
  } catch (error) {
    if (isRefusal(error)) throw error;
    throw refusal('wrong_file_kind', 'This photo is damaged and cannot be read. Choose another.');
  }
}
