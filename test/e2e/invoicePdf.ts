import { readFile } from 'node:fs/promises';
import { pdfPages } from '../support/invoices';
import { button } from './fixtures';

/** Presses PDF on an invoice's screen, and reads the file that the browser saves. */
export async function downloadPdf(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'PDF').click()]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, words: (await pdfPages(bytes)).join(' ') };
}
