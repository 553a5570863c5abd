/** Picks files, checks them as the server will, and copies them to lasting storage under new media keys. */
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { checkFile, checkPixels, FILE_TYPES, type FileType, type FileUse } from '@/domain/media/files';
import { refusal } from '@contracts/refusal';
import { newId } from './newId';
import { readStart } from './shelf';
import { vault } from './vault';

export interface KeptFile {
  key: string;
  mimeType: FileType;
  sizeBytes: number;
}

export type PhotoSource = 'camera' | 'library';

export interface PickedPhotos {
  keys: string[];
  /** More were chosen than there was room for. */
  tooMany?: boolean;
  /** Why one was left out. */
  problem?: string;
  /** The system will not let Crewlark use the source. */
  denied?: boolean;
}

async function keep(uri: string, use: FileUse): Promise<KeptFile> {
  const start = await readStart(uri);
  const mimeType = checkFile(start, use);
  const key = newId();
  await vault.keep(key, uri).catch(() => {
    throw refusal('unavailable', 'This could not be saved on your device. Free some space and try again.');
  });
  return { key, mimeType, sizeBytes: start.sizeBytes };
}

/** The library needs no permission: the system's own picker hands over only what was chosen. */
export async function pickPhotos(source: PhotoSource, room: number): Promise<PickedPhotos> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { keys: [], denied: true };
  }
  const options = { mediaTypes: 'images', quality: 0.8 } as const;
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(options)
    : ImagePicker.launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: room > 1,
        selectionLimit: room,
      }));

  const picked: PickedPhotos = { keys: [] };
  for (const asset of assets ?? []) {
    // A browser ignores `selectionLimit`.
    if (picked.keys.length === room) return { ...picked, tooMany: true };
    try {
      checkPixels(asset);
      picked.keys.push((await keep(asset.uri, 'photo')).key);
    } catch (error) {
      picked.problem = [asset.fileName, (error as Error).message].filter(Boolean).join(': ');
    }
  }
  return picked;
}

/** Undefined if nothing was chosen. Rejects with a `Refusal` for a file that cannot be a document. */
export async function pickDocument(): Promise<(KeptFile & { name: string }) | undefined> {
  const { assets } = await getDocumentAsync({ type: FILE_TYPES, base64: false });
  const asset = assets?.[0];
  return asset && { ...(await keep(asset.uri, 'document')), name: asset.name };
}
