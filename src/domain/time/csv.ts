/** A period's entries as a spreadsheet, the same from the server and from a device. */
// This build needs nothing of Node's, so it runs on phones too.
import { stringify } from 'csv-stringify/browser/esm/sync';
import type { Business } from '@contracts/business';
import type { Instant } from '@contracts/stored';
import type { TimeEntry } from '@contracts/time';
import { type DayRange, wallClock } from '../calendar/days';
import { customerName } from '../customers/names';
import { decimalText, minorDigits, scaleAmount } from '../money/amounts';
import type { Tables } from '../records/memory';
import { FLAG_WORDS } from './flags';
import { timesheetsOf } from './timesheets';

export interface CsvFile {
  name: string;
  mimeType: string;
  content: string;
}

export function timesheetCsv(
  entries: TimeEntry[],
  { from, to }: DayRange,
  { members, jobs, customers }: Pick<Tables, 'members' | 'jobs' | 'customers'>,
  { currency, timeZone }: Business,
): CsvFile {
  const amount = (minor: number): string => decimalText(minor, minorDigits(currency));
  const dateAndTime = (instant: Instant): string =>
    wallClock(instant, timeZone).slice(0, 16).replace('T', ' ');

  const columns: Record<string, (entry: TimeEntry) => string | number | null | undefined> = {
    Name: ({ memberId }) => members.get(memberId)?.name,
    Date: ({ day }) => day,
    'Clock in': ({ clockIn }) => dateAndTime(clockIn),
    'Clock out': ({ clockOut }) => clockOut && dateAndTime(clockOut),
    Minutes: ({ minutes }) => minutes,
    Hours: ({ minutes }) => decimalText(scaleAmount(minutes, 100, 60), 2),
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
  const rows = timesheetsOf(entries, members)
    .flatMap((sheet) => sheet.entries)
    .map((entry) => Object.values(columns).map((cell) => cell(entry)));

  const content = stringify([Object.keys(columns), ...rows], {
    // Without the mark, Excel reads UTF-8 in the computer's own code page.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // A lone line break is not the record delimiter, so it would go unquoted.
    quoted_match: /[\r\n;\t]/,
  });
  return { name: `timesheets-${from}-to-${to}.csv`, mimeType: 'text/csv', content };
}
