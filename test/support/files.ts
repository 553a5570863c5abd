/** Files to upload, all drawn here. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { drawRoom } from '@dev/demo/pictures';

export { drawRoom };

export const samplePhoto = (options = {}) => drawRoom(options).jpeg().toBuffer();

export const samplePdf = (words = 'Cleaning agreement') =>
  Buffer.from(`%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]>>endobj
4 0 obj<</Title(${words})>>endobj
trailer<</Root 1 0 R/Info 4 0 R>>
%%EOF
`);

export function fileForm(bytes, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Answers with the key. `bytes` may be a promise, and `query` is like `{slug}` or `'?slug=…'`. */
export async function upload(caller, bytes, query = {}) {
  const { key } = await caller.post(`/media?${new URLSearchParams(query)}`, fileForm(await bytes));
  return key;
}

/** The room at 128 × 96, encoded with libheif's `heif-enc`, since sharp writes no HEIC. */
export const sampleHeic = () => readFile(path.join(__dirname, 'room.heic'));
