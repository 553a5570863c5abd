/** Works out what a file would add, and writes nothing. */
import { createDirectory, type Directory } from '@/domain/imports/directory';
import { RowFault } from '@/domain/imports/importer';
import { IMPORTERS } from '@/domain/imports/importers';
import { layoutOf } from '@/domain/imports/layout';
import type { Occasion } from '@/domain/records/operation';
import { formatFor } from '@/domain/text/format';
import type { Customer } from '@contracts/customers';
import type { ImportOptions, ImportPreview, ImportReport, ImportSubject } from '@contracts/imports';
import { LIMITS } from '@contracts/limits';
import { isRefusal } from '@contracts/refusal';
import type { Database } from '../../db/database';
import { readSteps } from '../../records/runSteps';
import { notDeleted, select, toConditions } from '../../records/select';
import type { Scope } from '../../records/storage';
import { earlierRows } from './earlierRows';
import { readSheets } from './formats';
import { draining, eachInStretches } from './formats/rows';

const PREVIEW_ROWS = 100;

export interface Plan {
  items: unknown[];
  report: ImportReport;
  preview: ImportPreview;
}

/** Those who were merged away are in it too, under the kept customer's id: an old file still names them. */
async function directoryOf(scope: Scope): Promise<Directory> {
  const directory = createDirectory();
  const keptIds = new Map<string, string>();
  const add = ({ id, name, email, phoneKey, address }: Customer): void =>
    directory.add({ id: keptIds.get(id) ?? id, name, email, phoneKey, address });

  let last: Customer | undefined;
  do {
    const page: Customer[] = await select(scope, 'customers', {
      conditions: [notDeleted('customers')],
      order: { by: 'name' },
      after: last && [last.name, last.id],
      limit: LIMITS.largestPage,
    });
    page.forEach(add);
    for (const { id, mergedIds = [] } of page) mergedIds.forEach((merged) => keptIds.set(merged, id));
    last = page[LIMITS.largestPage - 1];
  } while (last);

  const conditions = toConditions('customers', { id: { in: [...keptIds.keys()] } });
  (await select(scope, 'customers', { conditions })).forEach(add);
  return directory;
}

export async function planImport(
  database: Database,
  { business, now }: Occasion,
  subject: ImportSubject,
  bytes: Buffer,
  given: ImportOptions,
): Promise<Plan> {
  const importer = IMPORTERS[subject];
  const { table, dateOrder, question, ...found } = layoutOf(
    await readSheets(bytes, importer.recognise),
    subject,
    given,
    formatFor(business),
  );
  const items: unknown[] = [];
  const report: ImportReport = { created: 0, matched: 0, problems: [], remarks: [] };
  const preview: ImportPreview = {
    ...found,
    question,
    columns: table.columns.filter(({ example }) => example),
    rows: [],
    unknownCrew: [],
    balanceMinor: 0,
  };
  if (question) {
    report.problems.push({ row: question.row, message: question.message });
    return { items, report, preview };
  }

  const scope = { db: database.db, businessId: business.id };
  const directory = await directoryOf(scope);
  const wasImported = await earlierRows(scope);
  const reading = { business, now, directory, wasImported, options: { ...given, dateOrder } };
  const reader = await readSteps(database, reading, importer.reader(table, reading));
  await eachInStretches(draining(table.rows), ({ row, cells }) => {
    const problem = (message: string): void => void report.problems.push({ row, message });
    const remark = (message: string): void => void report.remarks.push({ row, message });
    try {
      if (cells.slice(table.columns.length).some(Boolean)) {
        throw new RowFault(
          'It has more cells than the header. Put quotation marks around a value with a comma.',
        );
      }
      const { item, continues, shown } = reader.read(cells, { problem, remark });
      if (continues) return;
      if (item) report.created = items.push(item);
      else report.matched++;
      if (preview.rows.length < PREVIEW_ROWS) preview.rows.push({ row, matched: !item, cells: shown() });
    } catch (error) {
      if (!(error instanceof RowFault || isRefusal(error))) throw error;
      problem(`${error.message} This row is left out.`);
    }
  });
  return { items, report, preview: { ...preview, ...reader.summary?.() } };
}
