import { Readable } from 'node:stream';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { bestFitting, HEADER_DEPTH, type Recognise, type SheetRow } from '@/domain/imports/table';
import { fieldRefusal, type Refusal } from '@contracts/refusal';
import { collectRows } from './rows';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 16_384;

function* chunksOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

const LENIENT: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/** Not streamed: a parser that has reached `to` ends itself, and then fails on the next chunk. */
const firstRowsOf = (bytes: Buffer, delimiter: string): Promise<SheetRow[]> =>
  collectRows(
    parseAtOnce(bytes.subarray(0, 8 * CHUNK_BYTES), {
      ...LENIENT,
      delimiter,
      to: 3 * HEADER_DEPTH,
      skip_records_with_error: true,
    }),
  );

const rowsOf = (bytes: Buffer, delimiter: string): Promise<SheetRow[]> =>
  collectRows(Readable.from(chunksOf(bytes)).pipe(parse({ ...LENIENT, delimiter })));

const strayQuote = (row: number): Refusal =>
  fieldRefusal(
    'file',
    `Row ${row} opens a quotation mark (") and does not close it. Take it out, and try again.`,
  );

/** The delimiter is the one that gives the surest header. */
export async function readCsv(bytes: Buffer, recognise: Recognise): Promise<SheetRow[]> {
  const trials = await Promise.all(
    DELIMITERS.map(async (delimiter) => ({
      delimiter,
      rows: await firstRowsOf(bytes, delimiter),
    })),
  );
  const { delimiter } = bestFitting(trials, recognise);

  const rows = await rowsOf(bytes, delimiter).catch((error: unknown) => {
    throw error instanceof CsvError ? strayQuote(Number(error.records) + 1) : error;
  });
  // If another quotation mark comes later, the parser takes all the rows up to it as one cell, mark and all.
  const swallowing = new RegExp(`^"[^"\\n]*\\n[^"]*[${delimiter}\\n]"`);
  const stray = rows.find(({ cells }) => cells.some((cell) => swallowing.test(cell)));
  if (stray) throw strayQuote(stray.row);
  return rows;
}
