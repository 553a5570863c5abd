/**
 * The kinds of record. Lists, sync, the cache and the outbox follow from this table.
 * A field is optional in a record's schema when some role is not shown it.
 */
import type * as z from 'zod';
import { assistantMessageSchema } from './assistant';
import { cashReportFilters, cashReportSchema } from './billing';
import { businessSchema } from './business';
import { absenceFilters, absenceSchema, scheduleNoticeFilters, scheduleNoticeSchema } from './crew';
import { customerFilters, customerSchema } from './customers';
import { documentFilters, documentSchema } from './documents';
import { noInput } from './endpoint';
import { importFilters, importSchema } from './imports';
import { invoiceFilters, invoiceSchema } from './invoices';
import { jobFilters, jobSchema } from './jobs';
import { memberSchema, wageRateSchema } from './members';
import { messageFilters, messageSchema } from './messages';
import { officeNoteFilters, officeNoteSchema } from './officeNotes';
import { paymentFilters, paymentSchema } from './payments';
import { payRunFilters, payRunSchema, payslipFilters, payslipSchema } from './payroll';
import { placeFilters, placeSchema } from './places';
import { requestFilters, requestSchema } from './requests';
import { seriesFilters, seriesSchema } from './series';
import { serviceSchema } from './services';
import type { Tombstone } from './stored';
import { timeClaimFilters, timeClaimSchema, timeEntryFilters, timeEntrySchema } from './time';

/** In the order that sync sends them: what others refer to comes first. */
export const KINDS = {
  businesses: { noun: 'business', path: '/businesses', schema: businessSchema, filters: noInput },
  members: { noun: 'team member', path: '/members', schema: memberSchema, filters: noInput },
  wageRates: { noun: 'wage rate', path: '/wage-rates', schema: wageRateSchema, filters: noInput },
  services: { noun: 'service', path: '/services', schema: serviceSchema, filters: noInput },
  customers: { noun: 'customer', path: '/customers', schema: customerSchema, filters: customerFilters },
  places: { noun: 'place', path: '/places', schema: placeSchema, filters: placeFilters },
  requests: { noun: 'request', path: '/requests', schema: requestSchema, filters: requestFilters },
  jobs: { noun: 'job', path: '/jobs', schema: jobSchema, filters: jobFilters },
  officeNotes: { noun: 'note', path: '/office-notes', schema: officeNoteSchema, filters: officeNoteFilters },
  timeEntries: { noun: 'entry', path: '/time-entries', schema: timeEntrySchema, filters: timeEntryFilters },
  timeClaims: { noun: 'claim', path: '/time-claims', schema: timeClaimSchema, filters: timeClaimFilters },
  invoices: { noun: 'invoice', path: '/invoices', schema: invoiceSchema, filters: invoiceFilters },
  payments: { noun: 'payment', path: '/payments', schema: paymentSchema, filters: paymentFilters },
  documents: { noun: 'document', path: '/documents', schema: documentSchema, filters: documentFilters },
  assistantMessages: {
    noun: 'message',
    path: '/assistant/messages',
    schema: assistantMessageSchema,
    filters: noInput,
  },
  series: { noun: 'series', path: '/series', schema: seriesSchema, filters: seriesFilters },
  absences: { noun: 'absence', path: '/absences', schema: absenceSchema, filters: absenceFilters },
  scheduleNotices: {
    noun: 'notice',
    path: '/schedule-notices',
    schema: scheduleNoticeSchema,
    filters: scheduleNoticeFilters,
  },
  messages: { noun: 'mail', path: '/messages', schema: messageSchema, filters: messageFilters },
  imports: { noun: 'import', path: '/imports', schema: importSchema, filters: importFilters },
  cashReports: {
    noun: 'report of money',
    path: '/cash-reports',
    schema: cashReportSchema,
    filters: cashReportFilters,
  },
  payRuns: { noun: 'pay period', path: '/pay-runs', schema: payRunSchema, filters: payRunFilters },
  payslips: { noun: 'payslip', path: '/payslips', schema: payslipSchema, filters: payslipFilters },
} as const;

export type Kind = keyof typeof KINDS;
export const KIND_NAMES = Object.keys(KINDS) as Kind[];

type Records = { [K in Kind]: z.infer<(typeof KINDS)[K]['schema']> };
type Filters = { [K in Kind]: z.infer<(typeof KINDS)[K]['filters']> };

export type RecordOf<K extends Kind> = Records[K];
/** Every list can also be narrowed to one id. */
export type FiltersOf<K extends Kind> = Filters[K] & { id?: string };
export type RowOf<K extends Kind> = RecordOf<K> | Tombstone;

/** Records and deletions of any kinds, as sync delivers them. */
export type Rows = { [K in Kind]?: RowOf<K>[] };

export const byKind = <T>(make: (kind: Kind) => T): Record<Kind, T> =>
  Object.fromEntries(KIND_NAMES.map((kind) => [kind, make(kind)])) as Record<Kind, T>;
