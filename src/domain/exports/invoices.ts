/** Invoices as files for the accountant. Making the files changes nothing, so a lost download loses no invoice. */
import type { Business } from '@contracts/business';
import type { InputOf } from '@contracts/endpoint';
import type { Invoice } from '@contracts/invoices';
import type { exportEndpoints, InvoiceExport, InvoiceFile, Remark, Target } from '@contracts/reports';
import type { Day } from '@contracts/stored';
import { addMs, DAY_MS, dayOf } from '../calendar/days';
import { sum } from '../money/amounts';
import type { Occasion } from '../records/operation';
import type { Where } from '../records/query';
import { find, notFound, type Steps, updateMany } from '../records/steps';
import type { Books } from './books';
import { type Cell, csvFile } from './csv';
import { quickbooks } from './quickbooks';
import { xero } from './xero';

export const BOOKS: Record<Target, Books> = { quickbooks, xero };

/** The invoices that reports and exports count. An imported one is in the books already. */
export const BILLED: Where<'invoices'> = { status: { in: ['sent', 'overdue', 'paid'] }, importId: null };

/** Years of invoices go some whole days at a time, oldest first. */
const AT_ONCE = 2_000;
/** Long enough to be seen at the next month's end. */
const VOIDS_SHOWN_MS = 45 * DAY_MS;

const inOrder = (a: Invoice, b: Invoice): number =>
  a.number!.length - b.number!.length || (a.number! < b.number! ? -1 : 1);

const remarksOn = (invoices: Invoice[], reasonFor?: (invoice: Invoice) => string | false): Remark[] =>
  invoices.flatMap((invoice) => {
    const reason = reasonFor?.(invoice);
    return reason ? { id: invoice.id, number: invoice.number!, reason } : [];
  });

function* visitDaysOf(invoices: Invoice[], { timeZone }: Business): Steps<Map<string, Day>> {
  const ids = invoices.flatMap(({ lines }) => lines.flatMap(({ jobId }) => jobId ?? []));
  const jobs = yield* find('jobs', { id: { in: ids } });
  return new Map(jobs.map(({ id, start }) => [id, dayOf(start, timeZone)]));
}

/** Each file is as full as the target allows, and no invoice is split between two. */
function* filesOf(invoices: Invoice[], target: Target, business: Business): Steps<InvoiceFile[]> {
  const books = BOOKS[target];
  const header = books.header(business.exporting ?? {});
  const visitDays = yield* visitDaysOf(invoices, business);
  const parts: { held: Invoice[]; table: Cell[][] }[] = [];
  for (const invoice of invoices) {
    const rows = books.rows(invoice, business, visitDays).map((row) => header.map((title) => row[title]));
    const last = parts.at(-1);
    if (
      last &&
      last.held.length !== books.most.invoices &&
      last.table.length + rows.length <= books.most.rows
    ) {
      last.held.push(invoice);
      last.table.push(...rows);
    } else {
      parts.push({ held: [invoice], table: [header, ...rows] });
    }
  }
  return parts.map(({ held, table }) => {
    const ends = [...new Set([held[0].number, held.at(-1)!.number])];
    return {
      ...csvFile(`${target}-${ends.join('-to-')}.csv`, table, { bom: false }),
      numbers: ends.join(' to '),
      invoiceIds: held.map(({ id }) => id),
      totalMinor: sum(held.map(({ totalMinor }) => totalMinor)),
    };
  });
}

export function* exportInvoices(
  { target, include, from, to }: InputOf<typeof exportEndpoints.invoices>,
  { business, now }: Occasion,
): Steps<InvoiceExport> {
  const books = BOOKS[target];
  const issueDate = { gte: from, lte: to };
  const wanted = { ...BILLED, issueDate, exportedAt: include === 'all' ? undefined : null };
  const oldest = yield* find('invoices', wanted, { order: { by: 'issueDate' }, limit: AT_ONCE + 1 });
  const through = oldest.length > AT_ONCE ? oldest[AT_ONCE - 1].issueDate : null;
  const invoices = through
    ? yield* find('invoices', { ...wanted, issueDate: { gte: from, lte: through } })
    : oldest;
  const voided = yield* find('invoices', {
    status: 'void',
    issueDate,
    exportedAt: { not: null },
    voidedAt: { gte: include === 'all' ? undefined : addMs(now, -VOIDS_SHOWN_MS) },
  });

  const taken = invoices.sort(inOrder).filter((invoice) => !books.whyNot?.(invoice));
  const taxRates = [...new Set(taken.map(({ taxRate }) => taxRate))].sort((a, b) => a - b);
  const taxNames = books.taxNames(business.exporting ?? {});
  const needsSettings = taxNames !== null && taxRates.some((rate) => !taxNames[rate]);
  return {
    files: needsSettings ? [] : yield* filesOf(taken, target, business),
    leftOut: remarksOn(invoices, books.whyNot),
    remarks: [
      ...remarksOn(voided.sort(inOrder), () => 'Voided since its export. Void it in your books too.'),
      ...remarksOn(taken, books.remark),
    ],
    taxRates,
    needsSettings,
    through,
  };
}

/** One that was voided since its file was made is in that file all the same. Drafts and imports are in none. */
export function* markExported(ids: string[], { now }: Occasion): Steps<number> {
  const invoices = yield* find('invoices', { id: { in: ids } });
  if (invoices.length < ids.length) throw notFound('invoices', 'invoiceIds');
  const issued = invoices.filter(({ issueDate, importId }) => issueDate && !importId);
  yield* updateMany(
    'invoices',
    issued.map((invoice) => [invoice, { exportedAt: now }]),
  );
  return issued.length;
}
