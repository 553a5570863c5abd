import { Readable } from 'node:stream';
import { CsvError, type Options, parse } from 'csv-parse';
import { bestFitting, HEADER_DEPTH, type Recognise, type SheetRow } from '@/domain/imports/table';
import { fieldRefusal, type Refusal } from '@contracts/refusal';
import { collectRows } from './rows';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 16_384;

function* chunksOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

const rowsOf = (bytes: Buffer, options: Options): Promise<SheetRow[]> =>
  collectRows(
    Readable.from(chunksOf(bytes)).pipe(
      parse({
        bom: true,
        ltrim: true,
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        relax_quotes: true,
        ...options,
      }),
    ),
  );

const strayQuote = (row: number): Refusal =>
  fieldRefusal(
    'file',
    `Row ${row} opens a quotation mark (") and does not close it. Take it out, and try again.`,
  );

/** The delimiter is the one that gives the surest header. */
export async function readCsv(bytes: Buffer, recognise: Recognise): Promise<SheetRow[]> {
  const start = bytes.subarray(0, 8 * CHUNK_BYTES);
  const trials = await Promise.all(
    DELIMITERS.map(async (delimiter) => ({
      delimiter,
      rows: await rowsOf(start, { delimiter, to: 3 * HEADER_DEPTH, skip_records_with_error: true }),
    })),
  );
  const { delimiter } = bestFitting(trials, recognise);

  const rows = await rowsOf(bytes, { delimiter }).catch((error: unknown) => {
    throw error instanceof CsvError ? strayQuote(Number(error.records) + 1) : error;
  });
  // If another quotation mark comes later, the parser takes all the rows up to it as one cell, mark and all.
  const swallowing = new RegExp(`^"[^"\\n]*\\n[^"]*[${delimiter}\\n]"`);
  const stray = rows.find(({ cells }) => cells.some((cell) => swallowing.test(cell)));
  if (stray) throw strayQuote(stray.row);
  return rows;
}
