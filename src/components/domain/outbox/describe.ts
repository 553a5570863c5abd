/** A change, and the values in it, in a person's words. */
import type { IconName } from '@/components/ui';
import type { Tables } from '@/domain/records/memory';
import type { Format } from '@/domain/text/format';
import { firstName, plural } from '@/domain/text/words';
import { type Change, operationOf } from '@/stores/outbox';
import type { InvoiceLine } from '@contracts/invoices';
import type { JobStatus } from '@contracts/jobs';
import type { Kind } from '@contracts/kinds';
import { inWords } from '@contracts/refusal';
import { type Day, stored } from '@contracts/stored';

const ICONS: Partial<Record<Kind, IconName>> = {
  businesses: 'settings-outline',
  members: 'people-outline',
  customers: 'person-outline',
  requests: 'mail-outline',
  jobs: 'briefcase-outline',
  timeEntries: 'time-outline',
  timeClaims: 'time-outline',
  invoices: 'receipt-outline',
  payments: 'cash-outline',
};

const STATUS_TITLES: Record<JobStatus, string> = {
  scheduled: 'Job restored',
  in_progress: 'Job started',
  completed: 'Job completed',
  cancelled: 'Job cancelled',
};

const LABELS: Record<string, string> = {
  start: 'Time',
  assigneeIds: 'Crew',
  attachmentKeys: 'Photos',
  editReason: 'Reason',
};

export const labelOf = (field: string): string => LABELS[field] ?? inWords(field);

export function headlineOf(change: Change, members: Tables['members']): { title: string; icon: IconName } {
  const { label, kind } = operationOf(change);
  const { was = {}, status, keys, assigneeIds } = change.input;
  const icon = ICONS[kind] ?? 'document-outline';
  const edited = Object.keys(was).filter((field) => field !== 'end');

  if (Array.isArray(keys)) return { title: `${plural(keys.length, 'photo')} added`, icon: 'images-outline' };
  if (edited.length !== 1) return { title: label, icon };
  if (edited[0] === 'start') return { title: 'Job moved', icon: 'calendar-outline' };
  if (edited[0] === 'status')
    return { title: was.status === 'completed' ? 'Job reopened' : STATUS_TITLES[status as JobStatus], icon };
  if (edited[0] === 'assigneeIds') {
    const joined = (assigneeIds as string[]).filter((id) => !(was.assigneeIds as string[]).includes(id));
    const name = joined.length === 1 && members.get(joined[0])?.name;
    if (name) return { title: `${firstName(name)} assigned`, icon: 'person-add-outline' };
  }
  return { title: `${labelOf(edited[0])} changed`, icon };
}

export interface Reader {
  tables: Tables;
  format: Format;
  today: Day;
}

function oneValue(field: string, value: unknown, reader: Reader): string {
  const { tables, format, today } = reader;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return field.endsWith('Minor') ? format.money(value) : format.number(value);
  if (typeof value !== 'string') {
    if (field !== 'lines')
      return Object.entries(value as object)
        .map(([name, part]) => `${labelOf(name)}: ${valueInWords(name, part, reader)}`)
        .join(', ');
    const { description, qty, unitPriceMinor } = value as InvoiceLine;
    return `${description}: ${format.number(qty)} × ${format.money(unitPriceMinor)}`;
  }
  if (field.endsWith('Key')) return 'A picture';
  if (/Ids?$/.test(field))
    return (
      (tables.customers.get(value) ?? tables.members.get(value))?.name ??
      tables.jobs.get(value)?.title ??
      'Deleted'
    );
  if (stored.instant.safeParse(value).success) return format.moment(value, today);
  if (stored.day.safeParse(value).success) return format.date(value);
  return field === 'status' || field === 'role' ? inWords(value.replace('_', ' ')) : value;
}

export function valueInWords(field: string, value: unknown, reader: Reader): string {
  const values = [value ?? ''].flat().filter((one) => one !== '');
  if (values.length === 0) return 'None';
  if (/keys$/i.test(field)) return plural(values.length, 'photo');
  return values.map((one) => oneValue(field, one, reader)).join(typeof values[0] === 'object' ? '\n' : ', ');
}
