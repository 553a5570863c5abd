/** Whether a customer's price carries the wages that their visits cost. */
import type { AnyFigures, WageFigures } from '@contracts/reports';
import { scaleAmount } from '../money/amounts';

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
}: WageFigures): Pick<WageFigures, 'hourlyPriceMinor' | 'wagePercent'> => ({
  hourlyPriceMinor: minutes > 0 ? scaleAmount(priceMinor, 60, minutes) : null,
  wagePercent: priceMinor > 0 ? scaleAmount(wageMinor, 100, priceMinor) : null,
});
