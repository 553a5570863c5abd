/** The files of one upload in the media store. */
import type { MediaSize } from '@contracts/media';
import type { MediaStore } from '../../adapters/media';
import type { Renditions } from './photos';

const SIZES: MediaSize[] = ['full', 'thumb'];

interface Stored {
  businessId: string;
  storedAs: string;
}

export const storedName = ({ businessId, storedAs }: Stored, size: MediaSize): string =>
  `${businessId}/${storedAs}.${size}`;

export async function putFiles(store: MediaStore, upload: Stored, renditions: Renditions): Promise<void> {
  await Promise.all(
    SIZES.map((size) => renditions[size] && store.put(storedName(upload, size), renditions[size])),
  );
}

export async function removeFiles(store: MediaStore, upload: Stored): Promise<void> {
  await Promise.all(SIZES.map((size) => store.remove(storedName(upload, size))));
}
