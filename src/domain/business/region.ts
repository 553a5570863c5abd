import moment from 'moment-timezone';
import { fieldRefusal } from '@contracts/refusal';
import { isCurrency } from '../money/amounts';
import type { Region } from '../text/format';

/** The zone data names no single country for zones that are shared, or that browsers know by an older name. */
const ZONES_AT_HOME: Record<string, string> = Object.fromEntries(
  `Abidjan:CI Johannesburg:ZA Lagos:NG Maputo:MZ Nairobi:KE Panama:PA Phoenix:US Puerto_Rico:PR Toronto:CA
   Bangkok:TH Kuching:MY Qatar:QA Riyadh:SA Singapore:SG Tokyo:JP Yangon:MM Belgrade:RS Helsinki:FI
   Simferopol:UA Auckland:NZ Guadalcanal:SB Port_Moresby:PG Calcutta:IN Katmandu:NP Rangoon:MM Saigon:VN
   Kiev:UA Buenos_Aires:AR Cordoba:AR Godthab:GL Faeroe:FO`
    .split(/\s+/)
    .map((pair) => pair.split(':')),
);

const SUNDAY_FIRST = new Set('US CA MX BR JP KR TW HK PH IN IL ZA PR'.split(' '));

export function countryOfZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return ZONES_AT_HOME[city] ?? moment.tz.zone(timeZone)?.countries()[0] ?? 'US';
}

export const usualWeekStart = (country: string): number => (SUNDAY_FIRST.has(country) ? 0 : 1);

export function checkRegion({ currency, timeZone, country }: Partial<Region>): void {
  if (currency !== undefined && !isCurrency(currency)) {
    throw fieldRefusal('currency', 'Choose a currency by its three-letter code, like USD.');
  }
  if (timeZone !== undefined && !moment.tz.names().includes(timeZone)) {
    throw fieldRefusal('timeZone', 'Choose a time zone by its name, like America/Chicago.');
  }
  if (country !== undefined && !moment.tz.countries().includes(country)) {
    throw fieldRefusal('country', 'Choose a country by its two-letter code, like US.');
  }
}
