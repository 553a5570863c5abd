/** Files to upload, all drawn here. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

/** A room with a window at its top left, so that a test can tell which way up it is. Takes sharp's formats. */
export function drawRoom({ width = 640, height = 480, wall = '#d9e8f2' } = {}) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 64 48" preserveAspectRatio="none">
      <rect width="64" height="48" fill="${wall}"/><rect y="36" width="64" height="12" fill="#b08a5e"/>
      <rect x="4" y="4" width="20" height="18" fill="#2288ee" stroke="#fff" stroke-width="2"/>
      <rect x="32" y="24" width="26" height="15" rx="3" fill="#3f6f5a"/></svg>`),
  );
}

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
