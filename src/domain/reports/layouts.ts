/** What each report holds. Its screen and its spreadsheet are both drawn from this. */
import type { AnyFigures, ReportName } from '@contracts/reports';
import { sum } from '../money/amounts';

export type Figure = keyof AnyFigures;
export type Unit = 'money' | 'count' | 'hours' | 'percent';

export const FIGURES: Record<Figure, { title: string; unit: Unit }> = {
  subtotalMinor: { title: 'Before tax', unit: 'money' },
  taxMinor: { title: 'Tax billed', unit: 'money' },
  billedMinor: { title: 'Billed', unit: 'money' },
  writtenOffMinor: { title: 'Written off', unit: 'money' },
  refundedMinor: { title: 'Refunded', unit: 'money' },
  collectedMinor: { title: 'Collected', unit: 'money' },
  invoices: { title: 'Invoices', unit: 'count' },
  taxWrittenOffMinor: { title: 'Tax written off', unit: 'money' },
  taxCollectedMinor: { title: 'Tax collected', unit: 'money' },
  visits: { title: 'Visits', unit: 'count' },
  unclocked: { title: 'Unclocked', unit: 'count' },
  minutes: { title: 'Hours', unit: 'hours' },
  priceMinor: { title: 'Price', unit: 'money' },
  wageMinor: { title: 'Wages', unit: 'money' },
  hourlyPriceMinor: { title: 'Price an hour', unit: 'money' },
  wagePercent: { title: 'Wage share', unit: 'percent' },
};

interface Layout {
  /** What a row stands for. */
  heading: string;
  figures: Figure[];
  /** The two that it sets against each other. */
  pair: [Figure, Figure];
  /** The totals that its screen shows beside theirs. */
  alsoShown: [Figure, Figure];
}

const BILLING: Omit<Layout, 'heading'> = {
  figures: ['subtotalMinor', 'taxMinor', 'billedMinor', 'writtenOffMinor', 'refundedMinor', 'collectedMinor'],
  pair: ['billedMinor', 'collectedMinor'],
  alsoShown: ['subtotalMinor', 'writtenOffMinor'],
};

export const LAYOUTS: Record<ReportName, Layout> = {
  months: { heading: 'Month', ...BILLING },
  services: { heading: 'Service', ...BILLING },
  customers: { heading: 'Customer', ...BILLING },
  tax: {
    heading: 'Rate',
    figures: ['invoices', 'subtotalMinor', 'taxMinor', 'taxWrittenOffMinor', 'taxCollectedMinor'],
    pair: ['taxMinor', 'taxCollectedMinor'],
    alsoShown: ['subtotalMinor', 'taxWrittenOffMinor'],
  },
  wages: {
    heading: 'Customer',
    figures: ['visits', 'unclocked', 'minutes', 'hourlyPriceMinor', 'priceMinor', 'wageMinor', 'wagePercent'],
    pair: ['priceMinor', 'wageMinor'],
    alsoShown: ['wagePercent', 'hourlyPriceMinor'],
  },
};

export const columnSums = <Figures extends AnyFigures>(report: ReportName, rows: Figures[]): Figures =>
  Object.fromEntries(
    LAYOUTS[report].figures.map((figure) => [figure, sum(rows.map((row) => row[figure] ?? 0))]),
  ) as Figures;
