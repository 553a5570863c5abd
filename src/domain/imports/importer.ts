/** What each subject brings to an import. The server reads the file, asks for a verdict on each row, and saves. */
import type * as z from 'zod';
import type { Business } from '@contracts/business';
import type { ImportOptions, ImportPreview } from '@contracts/imports';
import type { Kind } from '@contracts/kinds';
import type { Context, Occasion } from '../records/operation';
import type { Steps } from '../records/steps';
import type { Directory } from './directory';
import type { Column, Recognise, Table } from './table';

/** Thrown for a row that cannot be imported. It is no Error, since a file may hold 50,000 and none needs a stack. */
export class RowFault {
  constructor(readonly message: string) {}
}

/** A cell as a message quotes it. */
export const quoted = (cell: string): string =>
  `“${cell.length > 60 ? `${[...cell.slice(0, 61)].slice(0, -2).join('')}…` : cell}”`;

/** The value as the field's own rule tidies it. */
export function checked<Schema extends z.ZodType>(
  what: string,
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new RowFault(`${what}: ${result.error.issues[0].message}`);
}

export interface Verdict<Item> {
  /** What the row adds. Without one, it is for something that is there already. */
  item?: Item;
  /** It carries on an earlier row, and is not counted. */
  continues?: boolean;
  /** The row as the preview shows it. */
  shown(): string[];
}

/** For a row that is imported all the same. */
export interface Mention {
  problem(message: string): void;
  remark(message: string): void;
}

export interface Reader<Item> {
  read(cells: string[], mention: Mention): Verdict<Item>;
  /** What the preview says of the whole file, once every row has been read. */
  summary?(): Partial<ImportPreview>;
}

export interface Reading extends Occasion {
  options: ImportOptions;
  directory: Directory;
  /** Whether the customer still has what an earlier import made from an item with this sign. */
  wasImported(customerId: string, sign: string): boolean;
}

export interface Importer<Use extends string = string, Item = unknown> {
  recognise: Recognise<Use>;
  /** Settles what a header leaves open, before the owner's corrections. */
  refine?(columns: Column<Use>[], options: ImportOptions): Column<Use>[];
  /** The file needs a column from each of these groups. */
  needs: Use[][];
  dates: Use[];
  reader(table: Table<Use>, reading: Reading): Steps<Reader<Item>>;
  /** For records that can be edited past recognising: what an item is known by when its file comes again. */
  signOf?(item: Item, business: Business): string;
  /** The kinds of record that it adds. */
  kinds: Kind[];
  /** How many items make about 200 records. */
  batchSize: number;
  add(items: { id: string; item: Item }[], importId: string, context: Context): Steps<void>;
  /** Takes these out again, and answers how many it spared. `touched` holds all that members have changed since. */
  undo(ids: string[], touched: ReadonlySet<string>, context: Context): Steps<number>;
}
