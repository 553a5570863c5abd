import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui';
import type { ImportSubject } from '@contracts/imports';

interface Wording {
  title: string;
  noun: string;
  icon: IconName;
  about: string;
  /** What to know before choosing a file. */
  advice: Record<string, string>;
  /** The cells of a previewed row, each with its share of a desk's width. */
  headings: Record<string, number>;
  undoing: string;
  result: { label: string; href: Href };
  next: { label: string; href: Href };
}

export const SUBJECTS: Record<ImportSubject, Wording> = {
  customers: {
    title: 'Customers',
    noun: 'customer',
    icon: 'people-outline',
    about: 'From another product, your phone or your own sheet',
    advice: {
      'From another product':
        'Export your customers from Jobber, Housecall Pro, QuickBooks, Square, Google or Outlook, and choose the file as it is.',
      'From your phone': 'Share your contacts as a vCard (.vcf) file.',
      'From your own sheet':
        'Head the columns Name, Email, Phone, Address and Notes. Only the name is needed.',
    },
    headings: { Name: 3, Phone: 3.1, Email: 4.6, Address: 4, 'Office notes': 3, 'Crew notes': 3 },
    undoing:
      'Its customers are deleted, except those who have been changed or have a job, schedule or invoice.',
    result: { label: 'See customers', href: '/customers' },
    next: { label: 'Next: repeat schedules', href: '/imports/schedules' },
  },
  schedules: {
    title: 'Repeat schedules',
    noun: 'schedule',
    icon: 'repeat-outline',
    about: 'Who is visited when, by whom and at what price',
    advice: {
      Columns: 'Customer, Service, First date, Start time, Duration, Repeats, Price and Cleaner.',
      Repeats: 'Weekly, every 2 weeks, every 4 weeks, monthly, once, and the like.',
      Customers: 'Import them first. Each row is matched to one by name, email or phone.',
    },
    headings: { Customer: 3, Service: 2.5, Repeats: 3.5, 'First visit': 3.5, Price: 1.5, Cleaners: 2.5 },
    undoing: 'Its schedules and their visits are deleted, except those that have been changed or worked on.',
    result: { label: 'See the calendar', href: '/calendar' },
    next: { label: 'Next: open invoices', href: '/imports/invoices' },
  },
  invoices: {
    title: 'Open invoices',
    noun: 'invoice',
    icon: 'receipt-outline',
    about: 'What customers still owe you',
    advice: {
      Columns: 'Invoice, Customer, Issue date, Due date, Total and Balance.',
      'In your books':
        'They keep their own number and balance, get no new tax, and stay out of billing reports and accounting exports.',
      Customers: 'Import them first. Each row is matched to one by name, email or phone.',
    },
    headings: { Invoice: 1, Customer: 2, Issued: 1, Due: 1, Total: 1, Balance: 1 },
    undoing: 'Its invoices are voided, except those that have been changed or have a payment.',
    result: { label: 'See invoices', href: '/invoices' },
    next: { label: 'Next: invoice numbers', href: '/settings/invoice-numbers' },
  },
};

export const NEEDS_CONNECTION = 'Importing needs a connection.';
