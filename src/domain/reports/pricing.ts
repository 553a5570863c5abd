/** Whether a customer's price carries the wages that their visits cost. */
import type { AnyFigures, WageFigures } from '@contracts/reports';
import type { TimeTotals } from '@contracts/time';
import { lineAmount } from '../invoices/totals';
import { chargeFor, type Priced } from '../jobs/billable';
import { scaleAmount, sum } from '../money/amounts';
import { totalsOf } from '../time/wages';

/** Past this share, little of the price is left for travel, supplies, insurance and the office. */
export const UNDERPRICED_PERCENT = 60;

export type Pricing = 'loss' | 'underpriced' | 'fine';

export function pricingOf({ priceMinor = 0, wageMinor = 0 }: AnyFigures): Pricing {
  if (wageMinor > priceMinor) return 'loss';
  return wageMinor * 100 > priceMinor * UNDERPRICED_PERCENT ? 'underpriced' : 'fine';
}

export const ratiosOf = ({
  minutes,
  priceMinor,
  wageMinor,
}: TimeTotals & Pick<WageFigures, 'priceMinor'>): Pick<WageFigures, 'hourlyPriceMinor' | 'wagePercent'> => ({
  hourlyPriceMinor: minutes > 0 ? scaleAmount(priceMinor, 60, minutes) : null,
  wagePercent: priceMinor > 0 ? scaleAmount(wageMinor, 100, priceMinor) : null,
});

/** A visit, with all that was clocked on it. */
export type ClockedVisit = Priced & TimeTotals & { unbillable: boolean };

/** A price with no hours against it would make its customer look cheap to serve, so it is left out. */
export function wageFiguresOf(visits: ClockedVisit[]): WageFigures {
  const clocked = visits.filter(({ minutes }) => minutes > 0);
  const prices = clocked.map((visit) => (visit.unbillable ? 0 : lineAmount(chargeFor(visit, visit.minutes))));
  const sums = { ...totalsOf(clocked), priceMinor: sum(prices) };
  return { visits: clocked.length, unclocked: visits.length - clocked.length, ...sums, ...ratiosOf(sums) };
}
