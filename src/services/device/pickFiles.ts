/** Picks files, checks them as the server will, and copies them to lasting storage under new media keys. */
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { checkFile, checkPixels, FILE_TYPES, type FileType, type FileUse } from '@/domain/media/files';
import { refusal } from '@contracts/refusal';
import { newId } from './newId';
import { readStart } from './shelf';
import { vault } from './vault';

/** Below full quality, so that a large sensor's photos stay within the limit. */
const OPTIONS = { mediaTypes: 'images', quality: 0.8 } as const;

interface KeptFile {
  fileKey: string;
  mimeType: FileType;
  sizeBytes: number;
}

export type PickedDocument = KeptFile & { name: string };

export type PhotoSource = 'camera' | 'library' | 'interrupted';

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
  const fileKey = newId();
  await vault.keep(fileKey, uri).catch(() => {
    throw refusal('unavailable', 'This could not be saved on your device. Free some space and try again.');
  });
  return { fileKey, mimeType, sizeBytes: start.sizeBytes };
}

async function keepPhotos(assets: ImagePicker.ImagePickerAsset[], room: number): Promise<PickedPhotos> {
  const picked: PickedPhotos = { keys: [] };
  for (const asset of assets) {
    // A browser ignores `selectionLimit`.
    if (picked.keys.length === room) return { ...picked, tooMany: true };
    try {
      checkPixels(asset);
      picked.keys.push((await keep(asset.uri, 'photo')).fileKey);
    } catch (error) {
      picked.problem = [asset.fileName, (error as Error).message].filter(Boolean).join(': ');
    }
  }
  return picked;
}

const interrupted: ImagePicker.ImagePickerAsset[] = [];

/** Android may close the app behind the camera. This says whether photos from then wait to be picked as `interrupted`. */
export async function hasInterruptedPhotos(): Promise<boolean> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'assets' in result) interrupted.push(...(result.assets ?? []));
  return interrupted.length > 0;
}

/** The library needs no permission: the system's own picker hands over only what was chosen. */
export async function pickPhotos(source: PhotoSource, room: number): Promise<PickedPhotos> {
  if (source === 'interrupted') return keepPhotos(interrupted.splice(0), room);
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { keys: [], denied: true };
  }
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(OPTIONS)
    : ImagePicker.launchImageLibraryAsync({
        ...OPTIONS,
        allowsMultipleSelection: room > 1,
        selectionLimit: room,
      }));
  return keepPhotos(assets ?? [], room);
}

/** Undefined if nothing was chosen. Rejects with a `Refusal` for a file that cannot be a document. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
  const { assets } = await getDocumentAsync({ type: [...FILE_TYPES, 'image/heif'], base64: false });
  const asset = assets?.[0];
  return asset && { ...(await keep(asset.uri, 'document')), name: asset.name };
}
