import * as z from 'zod';
import * as field from '@contracts/fields';
import { minorDigits, scaleAmount } from '../money/amounts';

const PERCENTAGE = 'Enter a percentage above 0 and up to 100.';

export const raiseSchema = z
  .discriminatedUnion('by', [
    z.object({
      by: z.literal('percent'),
      percent: z.number(PERCENTAGE).positive(PERCENTAGE).max(100, PERCENTAGE),
    }),
    z.object({ by: z.literal('amount'), amountMinor: field.amount.positive('Enter an amount above 0.') }),
  ])
  .and(z.object({ roundUp: z.boolean() }));

/** `roundUp` goes to the next whole dollar, pound or euro. */
export function raisedPrice(
  priceMinor: number,
  raise: z.infer<typeof raiseSchema>,
  currency: string,
): number {
  const raised =
    priceMinor +
    (raise.by === 'amount'
      ? raise.amountMinor
      : scaleAmount(priceMinor, Math.round(raise.percent * 1_000), 100_000));
  const step = raise.roundUp ? 10 ** minorDigits(currency) : 1;
  return raised + ((step - (raised % step)) % step);
}
