import type { Recognise, Sheet } from '@/domain/imports/table';
import { fileTypeOf } from '@/domain/media/files';
import { refusal } from '@contracts/refusal';
import { readCsv } from './csv';
import { notText, utf8Text } from './text';
import { readVcard } from './vcard';
import { readXlsx } from './xlsx';

/** A file's kind is read from its bytes, never from its name. */
export async function readSheets(bytes: Buffer, recognise: Recognise): Promise<Sheet[]> {
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return readXlsx(bytes);
  if (fileTypeOf(bytes)) {
    throw refusal(
      'wrong_file_kind',
      'A PDF or a photo cannot be imported. Choose a CSV, TSV, XLSX or vCard file.',
    );
  }
  const text = utf8Text(bytes);
  if (text.includes('\0')) throw notText();
  const rows = await (/^\s*BEGIN:VCARD/i.test(text) ? readVcard(text) : readCsv(bytes, recognise));
  return [{ name: '', rows }];
}
