import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Kind, RecordOf } from '@contracts/kinds';
import type { Member } from '@contracts/members';
import type { Instant } from '@contracts/stored';
import type { recordColumns } from '../db/columns';
import type { Db } from '../db/database';
import { assistantMessages } from '../features/assistant/tables';
import { cashReports } from '../features/billing/tables';
import { businesses } from '../features/business/tables';
import { absences, scheduleNotices } from '../features/crew/tables';
import { customers } from '../features/customers/tables';
import { documents } from '../features/documents/tables';
import { imports } from '../features/imports/tables';
import { invoices } from '../features/invoices/tables';
import { saveJobLinks } from '../features/jobs/links';
import { jobs, officeNotes } from '../features/jobs/tables';
import { endSessionsOnRemoval } from '../features/members/removal';
import { members, wageRates } from '../features/members/tables';
import { messages } from '../features/messages/tables';
import { payments } from '../features/payments/tables';
import { payRuns, payslips } from '../features/payroll/tables';
import { places } from '../features/places/tables';
import { requests } from '../features/requests/tables';
import { series } from '../features/series/tables';
import { services } from '../features/services/tables';
import { timeClaims, timeEntries } from '../features/time/tables';

/** The business that a query is confined to. */
export interface Scope {
  db: Db;
  businessId: string;
}

export interface WriteScope extends Scope {
  stamp: Instant;
  /** Nobody, for a customer, a webhook or a background task. */
  actor?: Member;
}

/** There is no `before` for a new record, and no `after` for a deleted one. */
export interface Versions<R> {
  before?: R;
  after?: R;
}

export type Written = { [K in Kind]: { kind: K } & Versions<RecordOf<K>> }[Kind];

/** The jobs and customers whose crew a write has changed. */
export type Reassigned = Record<'jobId' | 'customerId', string[]>;

export interface Storage<K extends Kind> {
  /** Has a column for each field of the record, and `searchText` if the kind can be searched. */
  table: PgTable & Record<keyof RecordOf<K> | keyof typeof recordColumns, AnyPgColumn>;
  /** Keeps other tables in step. */
  saved?(scope: WriteScope, versions: Versions<RecordOf<K>>[]): Reassigned | void | Promise<void>;
}

/** Where each kind of record is kept. */
export const STORAGE: { [K in Kind]: Storage<K> } = {
  businesses: { table: businesses },
  members: { table: members, saved: endSessionsOnRemoval },
  wageRates: { table: wageRates },
  services: { table: services },
  customers: { table: customers },
  places: { table: places },
  requests: { table: requests },
  jobs: { table: jobs, saved: saveJobLinks },
  officeNotes: { table: officeNotes },
  timeEntries: { table: timeEntries },
  timeClaims: { table: timeClaims },
  invoices: { table: invoices },
  payments: { table: payments },
  documents: { table: documents },
  assistantMessages: { table: assistantMessages },
  series: { table: series },
  absences: { table: absences },
  scheduleNotices: { table: scheduleNotices },
  messages: { table: messages },
  imports: { table: imports },
  cashReports: { table: cashReports },
  payRuns: { table: payRuns },
  payslips: { table: payslips },
};

export const columnOf = (kind: Kind, field: string): AnyPgColumn => STORAGE[kind].table[field as 'id'];
