/** Settles how a file is read: which sheet, what each column holds, and the order of day and month. */
import type { DateOrder, ImportOptions, ImportPreview, ImportSubject } from '@contracts/imports';
import { LIMITS } from '@contracts/limits';
import { fieldRefusal } from '@contracts/refusal';
import type { Format } from '../text/format';
import { dateOrderIn, dayIn } from './dates';
import { tooManyRows } from './files';
import { quoted } from './importer';
import { IMPORTERS } from './importers';
import { bestFitting, type Sheet, type Table, tableIn } from './table';
import { COLUMN_USES } from './uses';

export interface Layout extends Pick<ImportPreview, 'sheet' | 'sheets' | 'twoWayDate'> {
  table: Table;
  dateOrder?: DateOrder;
  question?: NonNullable<ImportPreview['question']> & { row: number };
}

function tableOf(sheet: Sheet, subject: ImportSubject, options: ImportOptions): Table {
  const { recognise, refine } = IMPORTERS[subject];
  const table = tableIn(sheet, recognise);
  if (table.rows.length > LIMITS.importRows) throw tooManyRows();
  const columns = refine?.(table.columns, options) ?? table.columns;
  const uses = Object.keys(COLUMN_USES[subject]);
  for (const [, index, use] of options.columns?.matchAll(/(\d+):(\w+)/g) ?? []) {
    const column = columns[Number(index)];
    if (!column) throw fieldRefusal('columns', `The file has no column ${index}, counting from 0.`);
    if (!uses.includes(use)) throw fieldRefusal('columns', `A column holds one of: ${uses.join(', ')}.`);
    column.use = use;
  }
  return { ...table, columns };
}

export function layoutOf(
  all: Sheet[],
  subject: ImportSubject,
  options: ImportOptions,
  format: Format,
): Layout {
  const { recognise, needs, dates } = IMPORTERS[subject];
  const filled = all.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw fieldRefusal('file', 'This file is empty.');
  const sheet = options.sheet
    ? filled.find(({ name }) => name === options.sheet)
    : bestFitting(filled, recognise);
  if (!sheet) throw fieldRefusal('sheet', 'The file has no such sheet.');

  const table = tableOf(sheet, subject, options);
  const { order, twoWay } = dateOrderIn(table, dates);
  const layout: Layout = {
    sheets: filled.map(({ name }) => name),
    sheet: sheet.name,
    table,
    dateOrder: options.dateOrder ?? order,
    twoWayDate: twoWay?.date,
  };

  const labels: Record<string, string> = COLUMN_USES[subject];
  const missing = needs.filter((group) => !table.columns.some(({ use }) => group.includes(use)));
  if (missing.length > 0) {
    const wanted = missing.map(([use]) => quoted(labels[use])).join(', ');
    const message = `No column was recognised as ${wanted}. Choose which it is, or head it so in the file.`;
    layout.question = { option: 'columns', row: table.headerRow, message };
  } else if (twoWay && !layout.dateOrder) {
    const [one, other] = (['month-first', 'day-first'] as const).map((way) =>
      format.date(dayIn(twoWay.date, way)!),
    );
    const message = `${quoted(twoWay.date)} in row ${twoWay.row} could be ${one} or ${other}. Choose whether the month or the day comes first.`;
    layout.question = { option: 'dateOrder', row: twoWay.row, message };
  }
  return layout;
}
