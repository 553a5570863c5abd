import { type Refusal, refusal } from '@contracts/refusal';

export const notText = (): Refusal =>
  refusal(
    'wrong_file_kind',
    'This file is not UTF-8 text, so names could come out garbled. Open it in your spreadsheet, choose Save As, and pick “CSV UTF-8” or .xlsx.',
  );

export function utf8Text(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notText();
  }
}
