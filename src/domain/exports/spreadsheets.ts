import type { Business } from '@contracts/business';
import type { Payment } from '@contracts/payments';
import type { AnyFigures, Report, ReportName } from '@contracts/reports';
import type { DayRange } from '../calendar/days';
import { FIGURES, LAYOUTS, type Unit } from '../reports/layouts';
import { amountCell, type Cell, type CsvFile, csvFile, hoursText } from './csv';

export function reportCsv(
  report: ReportName,
  { rows, total }: Report,
  { from, to }: DayRange,
  { currency }: Business,
): CsvFile {
  const { heading, figures } = LAYOUTS[report];
  const written: Record<Unit, (value: number) => Cell> = {
    money: (minor) => amountCell(minor, currency),
    count: (count) => count,
    hours: hoursText,
    percent: (percent) => `${percent}%`,
  };
  const line = (name: string, values: AnyFigures): Cell[] => [
    name,
    ...figures.map((figure) => (values[figure] == null ? '' : written[FIGURES[figure].unit](values[figure]))),
    currency,
  ];
  return csvFile(`report-${report}-${from}-to-${to}.csv`, [
    [heading, ...figures.map((figure) => FIGURES[figure].title), 'Currency'],
    ...rows.map((row) => line(row.name, row)),
    line('Total', total),
  ]);
}

export interface PaymentLine extends Pick<
  Payment,
  'receivedOn' | 'kind' | 'amountMinor' | 'refundedMinor' | 'providerRef' | 'note' | 'reversalReason'
> {
  number: string;
  customer: string;
  state: string;
  collectedMinor: number;
  /** Why the reports leave it out, if they do. */
  outside: 'imported' | 'void' | null;
}

export function paymentsCsv(
  payments: PaymentLine[],
  { from, to }: DayRange,
  { currency }: Business,
): CsvFile {
  const columns: Record<string, (payment: PaymentLine) => Cell> = {
    Date: ({ receivedOn }) => receivedOn,
    Customer: ({ customer }) => customer,
    Invoice: ({ number }) => number,
    Kind: ({ kind }) => kind,
    Status: ({ state }) => state,
    Amount: ({ amountMinor }) => amountCell(amountMinor, currency),
    Refunded: ({ refundedMinor }) => amountCell(refundedMinor, currency),
    Collected: ({ collectedMinor }) => amountCell(collectedMinor, currency),
    Currency: () => currency,
    'Not in reports': ({ outside }) => outside && `${outside} invoice`,
    'Stripe reference': ({ providerRef }) => providerRef,
    Note: ({ note }) => note,
    'Reason for reversal': ({ reversalReason }) => reversalReason,
  };
  const cells = Object.values(columns);
  return csvFile(`payments-${from}-to-${to}.csv`, [
    Object.keys(columns),
    ...payments.map((payment) => cells.map((cell) => cell(payment))),
  ]);
}
