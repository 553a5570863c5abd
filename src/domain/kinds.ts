import type { FiltersOf, Kind, RecordOf } from '@contracts/kinds';
import { cashReportRules } from './billing/kind';
import { absenceRules, scheduleNoticeRules } from './crew/kind';
import { customerRules } from './customers/kind';
import { importRules } from './imports/kind';
import { invoiceRules } from './invoices/kind';
import { jobRules } from './jobs/kind';
import { messageRules } from './messages/kind';
import { officeNoteRules } from './officeNotes/kind';
import { paymentRules } from './payments/kind';
import { payRunRules, payslipRules } from './payroll/kind';
import type { KindRules } from './records/kindRules';
import type { Occasion } from './records/operation';
import type { Order, Where } from './records/query';
import { requestRules } from './requests/kind';
import { seriesRules } from './series/kind';
import { timeClaimRules, timeEntryRules } from './time/kind';

export const KIND_RULES: { [K in Kind]: KindRules<K> } = {
  businesses: { files: { keys: ({ logoKey }) => (logoKey ? [logoKey] : []), photosOnly: true } },
  members: { order: { by: 'name' } },
  wageRates: {},
  services: { order: { by: 'name' } },
  customers: customerRules,
  places: { order: { by: 'createdAt' } },
  requests: requestRules,
  jobs: jobRules,
  officeNotes: officeNoteRules,
  timeEntries: timeEntryRules,
  timeClaims: timeClaimRules,
  invoices: invoiceRules,
  payments: paymentRules,
  documents: { files: { keys: ({ fileKey }) => [fileKey], photosOnly: false } },
  assistantMessages: { workingSet: ({ since }) => [{ createdAt: { gte: since } }] },
  series: seriesRules,
  absences: absenceRules,
  scheduleNotices: scheduleNoticeRules,
  messages: messageRules,
  imports: importRules,
  cashReports: cashReportRules,
  payRuns: payRunRules,
  payslips: payslipRules,
};

export interface Listing<K extends Kind> {
  where: Where<K>;
  order: Order<K>;
  search?: string;
}

/** What a list with these filters holds, on the server and on a device alike. */
export function listing<K extends Kind>(kind: K, filters: FiltersOf<K>, occasion: Occasion): Listing<K> {
  const rules: KindRules<K> = KIND_RULES[kind];
  const { q, ...fields } = filters as { q?: string };
  return {
    where: rules.filter?.(filters, occasion) ?? (fields as Where<K>),
    order: rules.order ?? { by: 'createdAt', descending: true },
    search: q,
  };
}

export const asOf = <K extends Kind>(kind: K, record: RecordOf<K>, occasion: Occasion): RecordOf<K> =>
  KIND_RULES[kind].asOf?.(record, occasion) ?? record;
