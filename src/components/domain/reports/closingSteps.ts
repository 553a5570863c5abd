import type { IconName } from '@/components/ui';
import type { OpenItems } from '@contracts/reports';
import type { Day } from '@contracts/stored';

interface ClosingStep {
  icon: IconName;
  open: [one: string, many: string];
  done: string;
  why: string;
  fix: string;
  href(days: { lastDay: Day; firstUnpaidDay?: Day }): string;
}

/** In the order to do them: hours settle hourly prices, and reported money comes off before a draft is sent. */
export const CLOSING_STEPS: Record<keyof OpenItems, ClosingStep> = {
  unfinished: {
    icon: 'briefcase-outline',
    open: ['visit never finished', 'visits never finished'],
    done: 'Every visit is finished',
    why: 'Only completed visits are billed.',
    fix: 'Settle visits',
    href: ({ lastDay }) => `/close-month/visits?to=${lastDay}`,
  },
  hours: {
    icon: 'flag-outline',
    open: ['time entry to review', 'time entries to review'],
    done: 'No hours are flagged',
    why: 'Flagged hours, and times that the crew proposed.',
    fix: 'Review hours',
    href: ({ lastDay }) => `/timesheets?day=${lastDay}`,
  },
  unbilled: {
    icon: 'receipt-outline',
    open: ['visit to invoice', 'visits to invoice'],
    done: 'No finished visit is unbilled',
    why: 'Review them, then send all at once.',
    fix: 'Invoice visits',
    href: ({ lastDay }) => `/invoices/batch?to=${lastDay}`,
  },
  payments: {
    icon: 'cash-outline',
    open: ['payment to review', 'payments to review'],
    done: 'No payments to review',
    why: 'Money left at visits, disputed or paid twice.',
    fix: 'Review payments',
    href: () => '/payments/review',
  },
  drafts: {
    icon: 'create-outline',
    open: ['draft not sent', 'drafts not sent'],
    done: 'No drafts are waiting',
    why: 'A draft is in no report or export.',
    fix: 'Open drafts',
    href: () => '/invoices?status=draft',
  },
  undelivered: {
    icon: 'print-outline',
    open: ['invoice not delivered', 'invoices not delivered'],
    done: 'Every invoice is delivered',
    why: 'Text the link, or print it.',
    fix: 'Deliver invoices',
    href: () => '/invoices/not-delivered',
  },
  payPeriods: {
    icon: 'wallet-outline',
    open: ['pay period to approve', 'pay periods to approve'],
    done: 'No pay period is waiting',
    why: 'Approving locks what the crew is paid.',
    fix: 'Open payroll',
    href: ({ firstUnpaidDay }) => `/payroll?day=${firstUnpaidDay}`,
  },
};
