/** Where each role can go. The tab bar, the sidebar and More are all drawn from this. */
import type { IconName } from '@/components/ui';
import type { Role } from '@contracts/members';

/** An icon that also comes as an outline. */
type PairedIcon = { [Name in IconName]: `${Name}-outline` extends IconName ? Name : never }[IconName];

export interface Destination {
  href: string;
  label: string;
  icon: PairedIcon;
  detail?: string;
  /** Other addresses that belong under it. */
  holds?: string[];
}

const myJobs: Destination = { href: '/my-jobs', label: 'My Jobs', icon: 'briefcase' };
const calendar: Destination = { href: '/calendar', label: 'Calendar', icon: 'calendar' };
const clock: Destination = { href: '/clock', label: 'Clock', icon: 'stopwatch', detail: 'Clock in and out' };
const hours: Destination = {
  href: '/hours',
  label: 'My Hours',
  icon: 'wallet',
  detail: 'Your own hours and pay',
};

export const MORE: Destination = { href: '/more', label: 'More', icon: 'grid' };
export const REQUESTS: Destination = {
  href: '/requests',
  label: 'Requests',
  icon: 'mail-unread',
  detail: 'From your booking link',
  holds: ['/booking-link'],
};

/** `tabs` are followed by More, which holds the `groups`. */
export const DESTINATIONS: Record<Role, { tabs: Destination[]; groups: Destination[][] }> = {
  admin: {
    tabs: [
      { href: '/', label: 'Home', icon: 'home', holds: ['/needs', '/office-notes'] },
      { href: '/jobs', label: 'Jobs', icon: 'briefcase' },
      calendar,
      { href: '/invoices', label: 'Invoices', icon: 'receipt', holds: ['/owed', '/payments'] },
    ],
    groups: [
      [
        REQUESTS,
        { href: '/customers', label: 'Customers', icon: 'people', detail: 'Contacts and history' },
        {
          href: '/series',
          label: 'Recurring jobs',
          icon: 'repeat',
          detail: 'Schedules, cleaners and prices',
        },
        { href: '/time-off', label: 'Time off', icon: 'airplane', detail: 'Who is away, and who covers' },
        { href: '/timesheets', label: 'Timesheets', icon: 'time', detail: 'Hours and wages of the crew' },
        { href: '/payroll', label: 'Payroll', icon: 'cash', detail: 'Approve what the crew is paid' },
        { href: '/documents', label: 'Documents', icon: 'folder', detail: 'Contracts, plans and photos' },
        { href: '/assistant', label: 'Assistant', icon: 'sparkles', detail: 'Summaries and follow-ups' },
        {
          href: '/reports',
          label: 'Reports',
          icon: 'bar-chart',
          detail: 'Figures, exports and month’s end',
          holds: ['/close-month'],
        },
        {
          href: '/settings',
          label: 'Settings',
          icon: 'settings',
          detail: 'Business, team and payments',
          holds: ['/messages', '/imports'],
        },
      ],
      [{ ...myJobs, icon: 'checkbox', detail: 'Jobs that you are assigned to' }, clock, hours],
    ],
  },
  staff: { tabs: [myJobs, calendar, clock, hours], groups: [] },
};

export const isAt = (pathname: string, { href, holds = [] }: Destination): boolean =>
  [href, ...holds].some((path) => pathname === path || pathname.startsWith(`${path}/`));
