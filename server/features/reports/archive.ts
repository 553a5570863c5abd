/**
 * A whole business as a ZIP file. It is read a page at a time and only as fast as it is taken, so a slow download
 * holds neither memory nor a database connection.
 */
import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import { archivedFields, archivedName, archiveGuide, withoutLinks } from '@/domain/exports/archive';
import { type Cell, csvText } from '@/domain/exports/csv';
import type { Viewer } from '@/domain/records/operation';
import { type Kind, KIND_NAMES } from '@contracts/kinds';
import { type Db, prepared } from '../../db/database';
import { toConditions } from '../../records/select';
import { readVisible } from '../../records/visible';
import type { Services } from '../../services';
import { storedName } from '../media/storedFiles';
import { attachments, media } from '../media/tables';

const PAGE = 250;

type Entry = [name: string, content: Readable];
type Records = AsyncIterable<Record<string, unknown>[]>;
type HeldFile = Record<'id' | 'businessId' | 'storedAs' | 'mimeType', string>;

async function* inPages<Row extends { id: string }>(
  read: (afterId?: string) => Promise<Row[]>,
): AsyncIterable<Row[]> {
  for (let page = await read(); page.length > 0; page = await read(page.at(-1)!.id)) yield page;
}

const recordsOf = (db: Db, viewer: Viewer, kind: Kind): Records =>
  inPages((gt) =>
    readVisible(db, viewer, kind, {
      conditions: toConditions(kind, { id: { gt } }),
      order: { by: 'id' },
      limit: PAGE,
    }),
  );

const filesOf = (db: Db, { business }: Viewer): AsyncIterable<HeldFile[]> =>
  inPages((afterId) =>
    prepared<HeldFile>(
      db,
      sql`select id, business_id as "businessId", stored_as as "storedAs", mime_type as "mimeType" from ${media}
        where business_id = ${business.id} ${afterId ? sql`and id > ${afterId}` : undefined}
          and exists (select from ${attachments} where business_id = media.business_id and media_id = media.id)
        order by id limit ${PAGE}`,
    ),
  );

async function* asJsonLines(records: Records, fields: string[]): AsyncIterable<string> {
  for await (const page of records) {
    const kept = page.map((record) => Object.fromEntries(fields.map((field) => [field, record[field]])));
    yield withoutLinks(kept.map((record) => `${JSON.stringify(record)}\n`).join(''));
  }
}

const asCell = (value: unknown): Cell =>
  value === null || typeof value === 'string' || typeof value === 'number' ? value : JSON.stringify(value);

async function* asCsv(records: Records, fields: string[]): AsyncIterable<string> {
  yield csvText([fields]);
  for await (const page of records) {
    const rows = page.map((record) => fields.map((field) => asCell(record[field])));
    yield withoutLinks(csvText(rows, { bom: false }));
  }
}

async function* entriesOf(
  { database: { db }, media: store, log }: Services,
  viewer: Viewer,
): AsyncIterable<Entry> {
  yield ['README.txt', Readable.from(archiveGuide(viewer.business))];
  for (const kind of KIND_NAMES) {
    const [name, fields] = [archivedName(kind), archivedFields(kind)];
    yield [`records/${name}.jsonl`, Readable.from(asJsonLines(recordsOf(db, viewer, kind), fields))];
    yield [`spreadsheets/${name}.csv`, Readable.from(asCsv(recordsOf(db, viewer, kind), fields))];
  }

  // One lost photo must not cost the owner all the rest.
  const missing: string[] = [];
  for await (const page of filesOf(db, viewer)) {
    for (const file of page) {
      const name = `files/${file.id}.${file.mimeType.split('/')[1]}`;
      const content = await store.open(storedName(file, 'full')).catch((error) => log.warn(error));
      if (content) yield [name, content];
      else missing.push(`${name}\n`);
    }
  }
  if (missing.length > 0) yield ['FILES THAT COULD NOT BE READ.txt', Readable.from(missing)];
}

export function streamArchive(services: Services, viewer: Viewer): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const abandoned = new AbortController();
  output.once('close', () => abandoned.abort());

  async function fill(): Promise<void> {
    for await (const [name, content] of entriesOf(services, viewer)) {
      zip.addReadStream(content, name, { compressionLevel: name.startsWith('files/') ? 0 : 3 });
      await finished(addAbortSignal(abandoned.signal, content));
    }
    zip.end();
  }
  // Breaking the download off is what tells the receiver that it is not whole.
  fill().catch((error) => output.destroy(error));
  return output;
}
