import type { DayRange } from '@/domain/calendar/days';
import type { CsvFile } from '@/domain/exports/csv';
import { paymentsCsv, reportCsv } from '@/domain/exports/spreadsheets';
import { columnSums } from '@/domain/reports/layouts';
import type { Business } from '@contracts/business';
import type { AnyFigures, Report, ReportName, Spreadsheet } from '@contracts/reports';
import type { Scope } from '../../records/storage';
import { byCustomer, byMonth, byService, byTaxRate } from './billing';
import { collectedOutside, paymentLines } from './money';
import { wagesAgainstPrice } from './wages';

const OF_INVOICES = { months: byMonth, services: byService, customers: byCustomer, tax: byTaxRate };

export async function readReport(
  scope: Scope,
  report: ReportName,
  range: DayRange,
  business: Business,
): Promise<Report> {
  if (report === 'wages') return wagesAgainstPrice(scope, range, business);
  const [rows, outsideMinor] = await Promise.all([
    OF_INVOICES[report](scope, range),
    collectedOutside(scope, range),
  ]);
  return { rows, total: columnSums<AnyFigures>(report, rows), outsideMinor };
}

export const readSpreadsheet = async (
  scope: Scope,
  of: Spreadsheet,
  range: DayRange,
  business: Business,
): Promise<CsvFile> =>
  of === 'payments'
    ? paymentsCsv(await paymentLines(scope, range), range, business)
    : reportCsv(of, await readReport(scope, of, range, business), range, business);
