import type { Format } from '@/domain/text/format';

/** "$80.00", or by the hour "$35.00/h". Empty without a price. */
export const priceInWords = (
  { priceMinor, hourly }: { priceMinor?: number | null; hourly?: boolean },
  { money }: Format,
): string => (priceMinor ? `${money(priceMinor)}${hourly ? '/h' : ''}` : '');

export const HOURLY_HINT = 'Billed for every hour that each cleaner clocks.';
