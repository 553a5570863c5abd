/** Amounts are whole minor units. They are multiplied and divided as BigInt, so no float touches one. */
import currencies from 'currency-codes';

const DIGITS = new Map(currencies.data.map(({ code, digits }) => [code, digits]));

/** From ISO 4217, since Intl disagrees with it for sixteen currencies. */
export const minorDigits = (currency: string): number => DIGITS.get(currency) ?? 2;

export const isCurrency = (code: string): boolean => DIGITS.has(code);

/** `amount × numerator ÷ denominator`, with a half rounded away from zero. All three are whole numbers. */
export function scaleAmount(amount: number, numerator: number, denominator: number): number {
  const product = BigInt(amount) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number((2n * product + (product < 0n ? -divisor : divisor)) / (2n * divisor));
}

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** 1250 with two digits is `12.50`. */
export function decimalText(scaled: number, digits: number): string {
  const figures = String(Math.abs(scaled)).padStart(digits + 1, '0');
  const point = figures.length - digits;
  return `${scaled < 0 ? '-' : ''}${figures.slice(0, point)}${digits ? '.' : ''}${figures.slice(point)}`;
}

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const COMMA_GROUPS = /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;
const POINT_GROUPS = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

/**
 * A typed number as a whole count of its last decimal place: `12,50` with two digits is 1250. A point or a
 * comma marks the decimals; thousands may be grouped, and a currency sign may stand beside it. Null if it is
 * no such number, which includes `1.234` with two digits: that could be a slip or a thousand.
 */
export function parseDecimal(typed: string, digits: number): number | null {
  const signed = typed.replace(/[\s'’%$£¥\u20A0-\u20BF]/g, '');
  const unsigned = signed.replace(/^[-−]/, '');
  // With no decimals to mistake it for, a lone separator groups thousands.
  const readings = digits === 0 ? [COMMA_GROUPS, POINT_GROUPS, PLAIN] : [PLAIN, COMMA_GROUPS, POINT_GROUPS];
  const match = readings.map((reading) => reading.exec(unsigned)).find(Boolean);
  if (!match || !/\d/.test(unsigned)) return null;
  const [, whole, decimals = ''] = match;
  if (decimals.length > digits) return null;
  const scaled = Number(whole.replace(/\D/g, '') + decimals.padEnd(digits, '0'));
  return unsigned === signed || scaled === 0 ? scaled : -scaled;
}
