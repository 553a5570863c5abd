/** What a column can hold, as the owner chooses it. */
import type { ImportSubject } from '@contracts/imports';

const ignore = 'Leave out';
const naming = { customer: 'Customer', email: 'Customer’s email', phone: 'Customer’s phone' };

export const COLUMN_USES = {
  customers: {
    ignore,
    name: 'Name',
    firstName: 'First name',
    middleName: 'Middle name',
    lastName: 'Last name',
    company: 'Company',
    contact: 'Contact person',
    email: 'Email',
    mainPhone: 'Main phone',
    mobile: 'Mobile phone',
    phone: 'Phone',
    phoneLabel: 'Kind of phone',
    address: 'Address or street',
    billingAddress: 'Billing address, if no other',
    unit: 'Second street line',
    city: 'City',
    region: 'State or county',
    postcode: 'Postal code',
    country: 'Country',
    wholeAddress: 'Address, if no street',
    billedHere: 'Is the billing address',
    officeNotes: 'Notes for the office',
    crewNotes: 'Notes for the crew',
    flag: 'Warning, if true',
    reference: 'Customer’s ID',
  },
  schedules: {
    ignore,
    ...naming,
    service: 'Service',
    firstDate: 'First date',
    startTime: 'Start time',
    duration: 'Duration',
    endTime: 'End time',
    repeats: 'Repeats',
    weekdays: 'Days of the week',
    lastDate: 'Last date',
    price: 'Price',
    crew: 'Cleaners',
    address: 'Address',
    notes: 'Notes on each visit',
  },
  invoices: {
    ignore,
    ...naming,
    number: 'Invoice number',
    issueDate: 'Issue date',
    dueDate: 'Due date',
    total: 'Total',
    balance: 'Balance',
    paid: 'Paid so far',
  },
} satisfies Record<ImportSubject, Record<string, string>>;

export type UseOf<Subject extends ImportSubject> = keyof (typeof COLUMN_USES)[Subject];
