import { Readable } from 'node:stream';
import { S3mini } from 's3mini';
import type { Settings } from '../settings';
import type { MediaStore } from './media';

/** Covers a whole transfer, of up to 25 MiB. */
const TIMEOUT_MS = 60_000;

/** An S3-compatible bucket, which several servers can share. */
export function bucketStore(settings: Settings): MediaStore {
  const bucket = new S3mini({
    endpoint: settings.S3_URL!,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID!,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY!,
    requestAbortTimeout: TIMEOUT_MS,
  });
  return {
    put: async (name, bytes) => void (await bucket.putObject(name, bytes)),
    async open(name) {
      // Taken whole, since a slow phone would otherwise hold the bucket's answer past its time-out.
      const bytes = await bucket.getObjectArrayBuffer(name);
      if (!bytes) throw new Error(`${name} is not in the bucket.`);
      return Readable.from(Buffer.from(bytes));
    },
    async remove(name) {
      for (const { Key } of (await bucket.listObjects('/', name)) ?? []) await bucket.deleteObject(Key);
    },
  };
}
