import { getDocumentAsync } from 'expo-document-picker';
import { tooLargeToImport } from '@/domain/imports/files';
import { LIMITS } from '@contracts/limits';
import type { FilePart } from '../api/api';

export interface ImportFile {
  name: string;
  sizeBytes: number;
  part: FilePart;
}

/** Undefined if nothing was chosen. Every kind is offered, since systems disagree on the type of a CSV or a vCard. */
export async function pickImportFile(): Promise<ImportFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return undefined;
  const [{ uri, name, size = 0, file }] = assets;
  if (size > LIMITS.importBytes) throw tooLargeToImport();
  // A browser cannot read a file again once it has been saved over, so it gets a copy, as a phone does.
  const part = file
    ? new File([await file.arrayBuffer()], name)
    : { uri, name, type: 'application/octet-stream' };
  return { name, sizeBytes: size, part };
}
