/** A period's hours in the layout of Gusto's CSV upload. Gusto multiplies them by the rates that it holds. */
import type { Business } from '@contracts/business';
import type { Member } from '@contracts/members';
import type { MemberPay, PayLine } from '@contracts/payroll';
import type { DayRange } from '../calendar/days';
import { type CsvFile, csvFile, hoursText } from '../exports/csv';
import { decimalText, minorDigits, scaleAmount } from '../money/amounts';
import { formatFor } from '../text/format';
import { fold } from '../text/search';
import { combined } from './lines';

const HEADER = [
  'last_name',
  'first_name',
  'title',
  'gusto_employee_id',
  'regular_hours',
  'overtime_hours',
  'double_overtime_hours',
  'bonus',
  'personal_note',
];

/** Minutes at one rate. */
type RateRow = Record<'wageRateMinor' | 'regular' | 'overtime' | 'double', number>;

const COLUMN_BY_PERCENT: Partial<Record<number, keyof RateRow>> = { 50: 'overtime', 100: 'double' };

/**
 * Gusto pays an overtime hour in full, so it leaves the regular ones. A premium that hours cannot say is left
 * over as an amount: another multiple, an averaged rate, or hours whose wage the period before has paid.
 */
function inColumns(lines: PayLine[]): { rows: RateRow[]; leftMinor: number } {
  const rows = combined(
    lines.filter(({ type }) => type === 'hours'),
    (line) => line.wageRateMinor,
  )
    .filter(({ minutes, wageRateMinor }) => minutes > 0 || wageRateMinor > 0)
    .map(({ wageRateMinor, minutes }) => ({ wageRateMinor, regular: minutes, overtime: 0, double: 0 }));

  let leftMinor = 0;
  for (const line of lines.filter(({ type }) => type === 'overtime')) {
    const column = COLUMN_BY_PERCENT[line.percent];
    const row = rows.find(({ wageRateMinor }) => wageRateMinor === line.wageRateMinor);
    const moved = Math.min(line.minutes, row?.regular ?? 0);
    leftMinor += line.wageMinor;
    if (!row || !column || moved <= 0) continue;
    row.regular -= moved;
    row[column] += moved;
    leftMinor -= scaleAmount(line.wageMinor, moved, line.minutes);
  }
  return {
    rows: rows.length > 0 ? rows : [{ wageRateMinor: 0, regular: 0, overtime: 0, double: 0 }],
    leftMinor,
  };
}

interface GustoHours {
  file: CsvFile;
  /** What the owner should look at before uploading it. */
  checks: string[];
}

export function gustoHours(
  { from, to }: DayRange,
  pay: MemberPay[],
  team: Member[],
  business: Business,
): GustoHours {
  const { money } = formatFor(business);
  const paid = team
    .flatMap(({ id, name }) =>
      pay.filter(({ memberId }) => memberId === id).map(({ lines }) => ({ name, lines })),
    )
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
  const checks = new Set<string>();

  const table = paid.flatMap(({ name, lines }) => {
    const { rows, leftMinor } = inColumns(lines);
    const [first, ...rest] = name.split(/\s+/);
    const check = (needed: boolean, advice: string): unknown => needed && checks.add(`${name}: ${advice}`);
    check(rest.length !== 1, 'see that the first and last name are split as in Gusto.');
    check(
      paid.filter((other) => fold(other.name) === fold(name)).length > 1,
      'two people have this name. Add an ssn column with the last four digits, like *1234.',
    );
    check(rows.length > 1, 'each rate has a row. Replace its title with the job title in Gusto.');
    check(
      leftMinor > 0,
      `${money(leftMinor)} of overtime does not fit Gusto's hours, so it is given as a bonus.`,
    );
    check(
      leftMinor < 0 || rows.some(({ regular }) => regular < 0),
      'an adjustment takes pay back. Enter that in Gusto by hand.',
    );

    return rows.map(({ wageRateMinor, regular, overtime, double }, index) => [
      rest.join(' '),
      first,
      rows.length > 1 ? `${money(wageRateMinor)} an hour` : '',
      '',
      ...[Math.max(0, regular), overtime, double].map(hoursText),
      ...(index === 0 && leftMinor > 0
        ? [decimalText(leftMinor, minorDigits(business.currency)), 'Overtime premium']
        : ['', '']),
    ]);
  });

  return {
    file: csvFile(`gusto-hours-${from}-to-${to}.csv`, [HEADER, ...table], { bom: false }),
    checks: [...checks],
  };
}
