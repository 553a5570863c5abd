import type { Status } from '@/components/ui';
import { type Figure, FIGURES, type Unit } from '@/domain/reports/layouts';
import { type Pricing, UNDERPRICED_PERCENT } from '@/domain/reports/pricing';
import type { Format } from '@/domain/text/format';
import type { AnyFigures, Named, ReportName } from '@contracts/reports';

export type ReportRow = Named<AnyFigures>;

interface ReportWords {
  label: string;
  title: string;
  /** Above its chart. */
  chart: string;
  /** How it counts. */
  basis: string;
  /** Follows the amount that no row holds. */
  outside: string;
  /** What would fill it. */
  empty: string;
}

const OF_INVOICES = {
  basis:
    'Invoices count on the day they were issued, with tax. Payments count on the day they came, less refunds.',
  outside: 'more came in on imported or void invoices.',
  empty: 'Sent invoices and their payments show here.',
};

export const REPORT_WORDS: Record<ReportName, ReportWords> = {
  months: {
    label: 'By month',
    title: 'Billed and collected by month',
    chart: 'Month by month',
    ...OF_INVOICES,
  },
  services: {
    label: 'By service',
    title: 'Billed and collected by service',
    chart: 'Largest services',
    ...OF_INVOICES,
  },
  customers: {
    label: 'By customer',
    title: 'Billed and collected by customer',
    chart: 'Largest customers',
    ...OF_INVOICES,
  },
  tax: {
    ...OF_INVOICES,
    label: 'Tax',
    title: 'Tax by rate',
    chart: 'Rate by rate',
    basis:
      'Tax is billed on the day its invoice was issued, and collected as the payments come, less refunds.',
  },
  wages: {
    label: 'Wages and price',
    title: 'Wages against price',
    chart: 'Highest share of wages',
    basis: `Underpriced means that wages take over ${UNDERPRICED_PERCENT}% of the price before tax. Only visits with clocked time count, without overtime premiums.`,
    outside: 'more was paid for travel and for time on no job.',
    empty: 'Completed visits show here, with the hours clocked on them.',
  },
};

export const PRICING_STATUS: Partial<Record<Pricing, Status>> = {
  loss: { label: 'Loses money', icon: 'trending-down', tone: 'red' },
  underpriced: { label: 'Underpriced', icon: 'warning', tone: 'amber' },
};

export function figureText(format: Format, figures: AnyFigures, figure: Figure): string {
  const written: Record<Unit, (value: number) => string> = {
    money: format.money,
    count: format.number,
    hours: format.hours,
    percent: (percent) => `${format.number(percent)}%`,
  };
  const value = figures[figure];
  return value == null ? '–' : written[FIGURES[figure].unit](value);
}
