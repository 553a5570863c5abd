/** Our amounts are in ISO 4217's minor units. Stripe counts a few currencies differently. */
import { minorDigits, scaleAmount } from '../money/amounts';

const NO_DECIMALS = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD JOD KWD OMR TND'.split(' ');
const LARGEST = 99_999_999;

const stripeDigits = (currency: string): number =>
  NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2;

/** False where Stripe's unit is in doubt (UGX, IQD, LYD), since a wrong guess charges many times too much. */
export const stripeTakes = (currency: string): boolean =>
  minorDigits(currency) === 2 || stripeDigits(currency) !== 2 || currency === 'ISK';

export const fromStripeAmount = (amount: number, currency: string): number =>
  scaleAmount(amount, 10 ** minorDigits(currency), 10 ** stripeDigits(currency));

export const toStripeAmount = (minor: number, currency: string): number =>
  scaleAmount(minor, 10 ** stripeDigits(currency), 10 ** minorDigits(currency));

/** Whether Stripe can charge exactly this amount. A balance is never rounded to suit it. */
export function isChargeable(minor: number, currency: string): boolean {
  const amount = toStripeAmount(minor, currency);
  const smallestStep = THREE_DECIMALS.includes(currency) ? 10 : 1;
  return (
    stripeTakes(currency) &&
    amount <= LARGEST &&
    amount % smallestStep === 0 &&
    fromStripeAmount(amount, currency) === minor
  );
}
