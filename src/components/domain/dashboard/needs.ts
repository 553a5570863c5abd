import type { IconName } from '@/components/ui';
import { plural } from '@/domain/text/words';
import type { Tone } from '@/theme/tones';

interface NeedLook {
  one: string;
  many: string;
  icon: IconName;
  tone: Tone;
  /** A screen that already shows just these. Otherwise they get a list of their own. */
  list?: string;
}

const LOOKS = {
  late: { one: 'job has not started', many: 'jobs have not started', icon: 'alarm-outline', tone: 'red' },
  unopened: {
    one: "cleaner has not opened today's change",
    many: "cleaners have not opened today's changes",
    icon: 'eye-off-outline',
    tone: 'amber',
  },
  uncovered: { one: 'visit needs cover', many: 'visits need cover', icon: 'airplane-outline', tone: 'amber' },
  stripe: { one: 'Stripe key to replace', many: 'Stripe keys to replace', icon: 'key-outline', tone: 'red' },
  notes: {
    one: 'note from the crew',
    many: 'notes from the crew',
    icon: 'chatbox-ellipses-outline',
    tone: 'amber',
    list: '/office-notes',
  },
  mail: {
    one: 'mail was not delivered',
    many: 'mails were not delivered',
    icon: 'paper-plane-outline',
    tone: 'red',
    list: '/messages?state=failed',
  },
  undelivered: {
    one: 'invoice was not delivered',
    many: 'invoices were not delivered',
    icon: 'document-text-outline',
    tone: 'red',
    list: '/invoices/not-delivered',
  },
  payments: {
    one: 'payment to review',
    many: 'payments to review',
    icon: 'card-outline',
    tone: 'red',
    list: '/payments/review',
  },
  cash: {
    one: 'payment left with the crew',
    many: 'payments left with the crew',
    icon: 'cash-outline',
    tone: 'amber',
    list: '/payments/review',
  },
  overdue: {
    one: 'overdue invoice',
    many: 'overdue invoices',
    icon: 'alert-circle-outline',
    tone: 'red',
    list: '/invoices?status=overdue',
  },
  flagged: {
    one: 'time entry to review',
    many: 'time entries to review',
    icon: 'flag-outline',
    tone: 'red',
    list: '/timesheets',
  },
  claims: {
    one: 'time claim to decide',
    many: 'time claims to decide',
    icon: 'hourglass-outline',
    tone: 'amber',
    list: '/timesheets',
  },
  unassigned: {
    one: 'job has no cleaner',
    many: 'jobs have no cleaner',
    icon: 'person-add-outline',
    tone: 'amber',
  },
  requests: {
    one: 'new request',
    many: 'new requests',
    icon: 'mail-unread-outline',
    tone: 'blue',
  },
  unbilled: {
    one: 'completed job to invoice',
    many: 'completed jobs to invoice',
    icon: 'receipt-outline',
    tone: 'green',
    list: '/invoices/batch',
  },
} satisfies Record<string, NeedLook>;

export type NeedKind = keyof typeof LOOKS;

/** All that can need an admin, most urgent first. */
export const NEEDS: Record<NeedKind, NeedLook> = LOOKS;

export const NEED_KINDS = Object.keys(NEEDS) as NeedKind[];

export const needTitle = (kind: NeedKind, count: number): string =>
  plural(count, NEEDS[kind].one, NEEDS[kind].many);
