/** A period's entries as a spreadsheet, the same from the server and from a device. */
import type { Business } from '@contracts/business';
import type { PayLine } from '@contracts/payroll';
import type { Instant } from '@contracts/stored';
import type { TimeEntry } from '@contracts/time';
import { type DayRange, wallClock } from '../calendar/days';
import { customerName } from '../customers/names';
import { amountCell, type Cell, type CsvFile, csvFile, hoursText } from '../exports/csv';
import type { Tables } from '../records/memory';
import { FLAG_WORDS } from './flags';
import { timesheetsOf } from './timesheets';

export function timesheetCsv(
  inReach: TimeEntry[],
  range: DayRange,
  { members, jobs, customers }: Pick<Tables, 'members' | 'jobs' | 'customers'>,
  business: Business,
): CsvFile {
  const { currency, timeZone } = business;
  const amount = (minor: number): Cell => amountCell(minor, currency);
  const dateAndTime = (instant: Instant): string =>
    wallClock(instant, timeZone).slice(0, 16).replace('T', ' ');

  const columns: Record<string, (entry: TimeEntry) => Cell> = {
    Name: ({ memberId }) => members.get(memberId)?.name,
    Date: ({ day }) => day,
    'Clock in': ({ clockIn }) => dateAndTime(clockIn),
    'Clock out': ({ clockOut }) => clockOut && dateAndTime(clockOut),
    Minutes: ({ minutes }) => minutes,
    Hours: ({ minutes }) => hoursText(minutes),
    'Hourly rate': ({ wageRateMinor }) => amount(wageRateMinor),
    Wage: ({ wageMinor }) => amount(wageMinor),
    Currency: () => currency,
    Job: ({ jobId, travel }) => (travel ? 'Travel' : jobId && jobs.get(jobId)?.title),
    Customer({ jobId }) {
      const job = jobId && jobs.get(jobId);
      return job && customerName(customers.get(job.customerId));
    },
    Flags: ({ flags }) => flags.map((flag) => FLAG_WORDS[flag].label).join(', '),
    'Edited by': ({ editedBy }) => editedBy && members.get(editedBy)?.name,
    'Edit reason': ({ editReason }) => editReason,
  };
  const header = Object.keys(columns);
  function overtimeRow(name: string, line: PayLine): Cell[] {
    // Its minutes are in the entries' rows already, so that column still adds up.
    const cells: Record<string, Cell> = {
      Name: name,
      Date: line.day,
      'Hourly rate': amount(line.wageRateMinor),
      Wage: amount(line.wageMinor),
      Currency: currency,
      Job: `Overtime premium: ${line.minutes} min at ${line.percent}%`,
    };
    return header.map((title) => cells[title]);
  }

  const rows = timesheetsOf(inReach, range, members, business).flatMap(({ member, entries, overtime }) => [
    ...entries.map((entry) => Object.values(columns).map((cell) => cell(entry))),
    ...overtime.map((line) => overtimeRow(member.name, line)),
  ]);
  return csvFile(`timesheets-${range.from}-to-${range.to}.csv`, [header, ...rows]);
}
