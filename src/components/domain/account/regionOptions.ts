import currencies from 'currency-codes';
import moment from 'moment-timezone';
import type { Option } from '@/components/ui';

export const CURRENCY_OPTIONS: Option[] = currencies.data.map(({ code, currency }) => ({
  value: code,
  label: `${code} · ${currency}`,
}));

/** The zones that countries use, and `chosen` even if it is an older name. */
export function zoneOptions(chosen: string): Option[] {
  const zones = new Set([
    chosen,
    ...moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country)),
  ]);
  return [...zones]
    .sort()
    .map((zone) => ({ value: zone, label: zone.replace(/_/g, ' ').replace(/\//g, ' / ') }));
}

const EURO_COUNTRIES = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** A first guess for the form. A currency's code begins with its country's, but so do some units of account. */
export const likelyCurrency = (country: string): string =>
  EURO_COUNTRIES.includes(country)
    ? 'EUR'
    : (currencies.data.find(
        ({ code, currency }) => code.startsWith(country) && !/^(WIR|Unidad)|Unidades/.test(currency),
      )?.code ?? 'USD');
