import { Readable } from 'node:stream';
import { S3mini } from 's3mini';
import type { Settings } from '../settings';
import type { MediaStore } from './media';

/** A device waits 20 seconds, and should be told why before it gives up. */
const ANSWER_MS = 10_000;
/** On top of that, a transfer has time for as little as 2 Mbit/s. */
const BYTES_A_MS = 250;
const KEYS_A_DELETE = 250;

const fetchInTime: typeof fetch = async (url, request) => {
  const late = new AbortController();
  const allowFor = (headers: Headers): ReturnType<typeof setTimeout> =>
    setTimeout(
      () => late.abort(new Error('The bucket did not answer in time.')),
      ANSWER_MS + Number(headers.get('Content-Length')) / BYTES_A_MS,
    );
  const sending = allowFor(new Headers(request?.headers));
  const response = await fetch(url, { ...request, signal: late.signal }).finally(() => clearTimeout(sending));
  // Taken whole, since a slow phone would otherwise hold the bucket's answer past its time.
  const receiving = allowFor(response.headers);
  const body = await response.arrayBuffer().finally(() => clearTimeout(receiving));
  return new Response(body.byteLength > 0 ? body : null, response);
};

/** An S3-compatible bucket, which several servers can share. */
export function bucketStore(settings: Settings): MediaStore {
  const bucket = new S3mini({
    endpoint: settings.S3_URL!,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID!,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY!,
    fetch: fetchInTime,
  });
  return {
    put: async (name, bytes) => void (await bucket.putObject(name, bytes)),
    async open(name) {
      const bytes = await bucket.getObjectArrayBuffer(name);
      if (!bytes) throw new Error(`${name} is not in the bucket.`);
      return Readable.from(Buffer.from(bytes));
    },
    async remove(name) {
      const keys = ((await bucket.listObjects('/', name)) ?? []).map(({ Key }) => Key);
      // Given them all, the library would send every batch at once, and be told to slow down.
      while (keys.length > 0) {
        const deleted = await bucket.deleteObjects(keys.splice(0, KEYS_A_DELETE));
        if (deleted.includes(false)) throw new Error(`The bucket did not delete all of ${name}.`);
      }
    },
  };
}
