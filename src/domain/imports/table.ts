/** Finds the table in a sheet as people save it: under a title, among empty rows, above a total. */
import { fold } from '../text/search';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

/** It holds no empty rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export interface Column<Use extends string = string> {
  index: number;
  header: string;
  example: string;
  use: Use;
}

export interface Table<Use extends string = string> {
  headerRow: number;
  columns: Column<Use>[];
  rows: SheetRow[];
}

/** What a column holds, going by its header's `wordsOf`. */
export type Recognise<Use extends string = string> = (words: string) => Use | undefined;

/** How far down a header is looked for. */
export const HEADER_DEPTH = 20;
const LONGEST_HEADER = 100;

/** `E-mail_Address` and `emailAddress` both read "email address". */
export const wordsOf = (header: string): string =>
  fold(header.slice(0, LONGEST_HEADER).replace(/([a-z])([A-Z][a-z]|\d)/g, '$1 $2'))
    .replace(/\(.*?\)|#s\b/g, ' ')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/\be mail/, 'email')
    .trim();

/** The first pattern that a header's words match, whole, says what it holds. */
export function byHeaders<Use extends string>(patterns: [Use, RegExp][]): Recognise<Use> {
  const whole = patterns.map(([use, { source }]) => ({ use, pattern: new RegExp(`^(${source})$`) }));
  return (words) => whole.find(({ pattern }) => pattern.test(words))?.use;
}

/** An email address, a phone number or a date is never a header. */
const holdsData = ({ cells }: SheetRow): boolean =>
  cells.some((cell) => /\S@\S|^[\s()+./-]*(\d[\s()+./-]*){6,}$/.test(cell.slice(0, LONGEST_HEADER)));

/** How many kinds of column a row names. */
const fitOf = (row: SheetRow, recognise: Recognise): number =>
  new Set(row.cells.flatMap((cell) => (cell && recognise(wordsOf(cell))) || [])).size -
  (holdsData(row) ? 1 : 0);

const filled = ({ cells }: SheetRow): string[] => cells.filter(Boolean);

/** The row that names the most known columns, or else the fullest. A higher `score` is a surer header. */
function findHeader(rows: SheetRow[], recognise: Recognise): { at: number; score: number } {
  const scores = rows
    .slice(0, HEADER_DEPTH)
    .map((row) => Math.max(0, fitOf(row, recognise)) + 1 - 1 / filled(row).length);
  const score = Math.max(0, ...scores);
  return { at: scores.indexOf(score), score };
}

/** Of a workbook's sheets, or of several ways to read one file, the first with the surest header. */
export function bestFitting<S extends Pick<Sheet, 'rows'>>(sheets: S[], recognise: Recognise): S {
  const scores = sheets.map(({ rows }) => findHeader(rows, recognise).score);
  return sheets[scores.indexOf(Math.max(...scores))];
}

const TOTAL = /^(grand |sub-?)?totals?( for .+|:?[\s\d]*(customers|clients|invoices|rows)?)$/i;
const PRINTED_AT =
  /^((\w+ basis )?\w+day, .+ \d{1,2}:\d\d|(generated|exported|printed)\b.*\d|page \d+( of \d+)?$|# )/i;

/** A report's total, or the line that says when it was printed. */
function isFooter(row: SheetRow): boolean {
  const [first, ...rest] = filled(row);
  if (TOTAL.test(first)) return !rest.some((cell) => cell.includes('@'));
  return rest.length < 2 && PRINTED_AT.test(first);
}

export function tableIn<Use extends string>(
  { rows: all }: Sheet,
  recognise: Recognise<Use>,
): Table<Use | 'ignore'> {
  const { at, score } = findHeader(all, recognise);
  const header = all[at];
  const headed = score >= 1 || !holdsData(header);
  const repeatsHeader = ({ cells }: SheetRow): boolean =>
    headed && header.cells.every((cell, index) => cell === (cells[index] ?? ''));
  const rows = all.slice(headed ? at + 1 : 0).filter((row) => !isFooter(row) && !repeatsHeader(row));

  const examples: string[] = [];
  for (const { cells } of rows) cells.forEach((cell, index) => (examples[index] ||= cell));
  const columns = header.cells.map((cell, index) => ({
    index,
    header: (headed && cell.slice(0, LONGEST_HEADER)) || `Column ${index + 1}`,
    example: examples[index]?.slice(0, LONGEST_HEADER) ?? '',
    use: (headed && recognise(wordsOf(cell))) || ('ignore' as const),
  }));
  return { headerRow: header.row, columns, rows };
}

export interface Cells<Use extends string> {
  /** The row's cells of this use that are not blank. */
  all(use: Use): string[];
  /** The first of those, or a blank. */
  first(use: Use): string;
}

export function cellsByUse<Use extends string>(columns: Column<Use>[]): (cells: string[]) => Cells<Use> {
  const places = new Map<Use, number[]>();
  for (const { use, index } of columns) places.set(use, [...(places.get(use) ?? []), index]);
  return (cells) => {
    const all = (use: Use): string[] =>
      places
        .get(use)
        ?.map((index) => cells[index])
        .filter(Boolean) ?? [];
    return { all, first: (use) => all(use)[0] ?? '' };
  };
}
