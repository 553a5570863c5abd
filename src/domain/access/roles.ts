/** Which role may do what, and see what. Nothing else in Crewlark decides this. */
import type { Kind, RecordOf } from '@contracts/kinds';
import type { Member, Role } from '@contracts/members';
import { type Refusal, refusal } from '@contracts/refusal';
import type { Where } from '../records/query';

const EVERYONE: Role[] = ['admin', 'staff'];
const ADMINS: Role[] = ['admin'];

const MAY = {
  'business:use': EVERYONE,
  'business:manage': ADMINS,
  'team:manage': ADMINS,
  'customers:manage': ADMINS,
  'requests:manage': ADMINS,
  'jobs:work': EVERYONE,
  'jobs:manage': ADMINS,
  'time:clock': EVERYONE,
  'time:manage': ADMINS,
  'invoices:manage': ADMINS,
  'payments:manage': ADMINS,
  'documents:manage': ADMINS,
  'imports:run': ADMINS,
  'payroll:manage': ADMINS,
  'reports:read': ADMINS,
  'assistant:ask': ADMINS,
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof MAY;

type Field<K extends Kind> = keyof RecordOf<K> & string;

/** What a role sees of one kind. Each part narrows it; `{}` is everything. */
export interface Sight<K extends Kind> {
  /** Only records in which this field names the member. */
  own?: Field<K>;
  /**
   * Only records in which `field` names one of the member's jobs, or the customer of one. If an edit can take a
   * record out of sight, `once` lists all that it was ever seen through, so that former viewers can be told.
   */
  through?: { assigned: 'jobId' | 'customerId'; field: Field<K>; once?: Field<K> };
  where?: Where<K>;
  /** Only places that the member visits today or tomorrow. */
  atHand?: true;
  /** Only these fields, beside the ids and stamps. Members always see their own record whole. */
  fields?: Field<K>[];
}

/** A role that is not named sees nothing of that kind. */
const SEES: { [K in Kind]: Partial<Record<Role, Sight<K>>> } = {
  businesses: {
    admin: {},
    staff: {
      fields: [
        'name',
        'slug',
        'currency',
        'timeZone',
        'country',
        'weekStartsOn',
        'logoKey',
        'serviceTypes',
        'address',
        'phone',
        'replyToEmail',
        'payroll',
      ],
    },
  },
  members: { admin: {}, staff: { fields: ['name', 'role', 'active'] } },
  wageRates: { admin: {}, staff: { own: 'memberId' } },
  services: { admin: {} },
  customers: {
    admin: {},
    staff: { through: { assigned: 'customerId', field: 'id' }, fields: ['name', 'phone'] },
  },
  places: {
    admin: {},
    staff: {
      through: { assigned: 'customerId', field: 'customerId' },
      where: { crewNotes: { not: null } },
      atHand: true,
      fields: ['customerId', 'crewNotes'],
    },
  },
  requests: { admin: {} },
  jobs: {
    admin: {},
    staff: {
      through: { assigned: 'jobId', field: 'id' },
      fields: [
        'customerId',
        'title',
        'serviceType',
        'start',
        'end',
        'address',
        'assigneeIds',
        'status',
        'notes',
        'attachmentKeys',
        'attachedBy',
        'photoStages',
        'checklist',
        'ticks',
        'placeId',
      ],
    },
  },
  officeNotes: { admin: {}, staff: { own: 'memberId' } },
  timeEntries: { admin: {}, staff: { own: 'memberId' } },
  timeClaims: { admin: {}, staff: { own: 'memberId' } },
  invoices: { admin: {} },
  payments: { admin: {} },
  documents: {
    admin: {},
    staff: {
      through: { assigned: 'jobId', field: 'jobId', once: 'shownOnJobIds' },
      where: { showToCrew: true },
    },
  },
  assistantMessages: { admin: { own: 'memberId' } },
  series: { admin: {} },
  absences: { admin: {}, staff: { own: 'memberId' } },
  scheduleNotices: { admin: {}, staff: { own: 'memberId' } },
  messages: { admin: {} },
  imports: { admin: {} },
  cashReports: {
    admin: {},
    staff: {
      own: 'memberId',
      fields: ['memberId', 'jobId', 'amountMinor', 'kind', 'receivedOn', 'note', 'status'],
    },
  },
  payRuns: { admin: {} },
  payslips: { admin: {}, staff: { own: 'memberId' } },
};

export const sightOf = <K extends Kind>(kind: K, role: Role): Sight<K> | undefined => SEES[kind][role];

export const may = ({ role }: Pick<Member, 'role'>, permission: Permission): boolean =>
  MAY[permission].includes(role);

export const adminsOnly = (): Refusal => refusal('forbidden', 'Only an admin can do this.');

export function requirePermission(member: Pick<Member, 'role'>, permission: Permission): void {
  if (!may(member, permission)) throw adminsOnly();
}
