import * as z from 'zod';
import { type Endpoints, noInput } from './endpoint';
import * as field from './fields';
import { stored } from './stored';

const LONGEST_YEARS = 25;

const days = z.object({ from: field.day, to: field.day });
const BACKWARDS = { path: ['to'], error: 'The last day cannot be before the first.' };

const period = days
  .refine(({ from, to }) => from <= to, BACKWARDS)
  .refine(({ from, to }) => parseInt(to) - parseInt(from) < LONGEST_YEARS, {
    path: ['to'],
    error: `A report covers at most ${LONGEST_YEARS} years.`,
  });

const billingFigures = z.object({
  subtotalMinor: z.number(),
  taxMinor: z.number(),
  billedMinor: z.number().describe('With tax, by the day of issue.'),
  writtenOffMinor: z.number().describe('The part of what was billed that has since been written off.'),
  refundedMinor: z.number().describe('Counted on the day of the payment that it returns.'),
  collectedMinor: z.number().describe('By the day received, less refunds.'),
});
export type BillingFigures = z.infer<typeof billingFigures>;

const taxFigures = billingFigures.pick({ subtotalMinor: true, taxMinor: true }).extend({
  invoices: z.int(),
  taxWrittenOffMinor: z.number(),
  taxCollectedMinor: z.number().describe('The tax within what was collected.'),
});
export type TaxFigures = z.infer<typeof taxFigures>;

const wageFigures = z.object({
  visits: z.int().describe('Those with clocked time. No other counts in the amounts.'),
  unclocked: z.int().describe('Completed visits on which nobody clocked.'),
  minutes: z.int(),
  priceMinor: z.number().describe('Before tax.'),
  wageMinor: z.number().describe('Without overtime premiums.'),
  hourlyPriceMinor: z.number().nullable(),
  wagePercent: z.number().nullable().describe('Null where nothing is charged.'),
});
export type WageFigures = z.infer<typeof wageFigures>;

const named = z.object({ id: z.string(), name: z.string() });
export type Named<Figures> = z.infer<typeof named> & Figures;

export type AnyFigures = Partial<BillingFigures & TaxFigures & WageFigures>;

export interface Report<Figures = AnyFigures> {
  rows: Named<Figures>[];
  total: Figures;
  outsideMinor: number;
}

const reportOf = (figures: z.ZodType<AnyFigures>, outside: string): z.ZodType<Report> =>
  z.object({ rows: z.array(named.and(figures)), total: figures, outsideMinor: z.number().describe(outside) });

const OUTSIDE_MONEY = 'Collected on imported and void invoices, and so in no row.';
const billingReport = { input: period, answer: reportOf(billingFigures, OUTSIDE_MONEY) };

export const reportEndpoints = {
  months: { route: 'GET /reports/months', summary: 'Billed and collected by month', ...billingReport },
  services: { route: 'GET /reports/services', summary: 'Billed and collected by service', ...billingReport },
  customers: {
    route: 'GET /reports/customers',
    summary: 'Billed and collected by customer',
    ...billingReport,
  },
  tax: {
    route: 'GET /reports/tax',
    summary: 'Tax by rate',
    input: period,
    answer: reportOf(taxFigures, OUTSIDE_MONEY),
  },
  wages: {
    route: 'GET /reports/wages',
    summary: 'Wages against price by customer',
    input: period,
    answer: reportOf(wageFigures, 'Wages for travel and for time on no job, and so in no row.'),
  },
} as const satisfies Endpoints;

export type ReportName = keyof typeof reportEndpoints;
export const REPORT_NAMES = Object.keys(reportEndpoints) as ReportName[];

const openItemsSchema = z.object({
  unfinished: z.int().describe('Visits that are over, and neither completed nor cancelled.'),
  hours: z.int().describe('Flagged entries, and claims that wait.'),
  unbilled: z.int(),
  payments: z.int().describe('Payments to review, and money that the crew reported.'),
  drafts: z.int(),
  undelivered: z.int(),
  payPeriods: z.int().describe('Ended and not approved.'),
});
export type OpenItems = z.infer<typeof openItemsSchema>;

export const monthEndEndpoint = {
  route: 'GET /month-end',
  summary: 'How much is still open of a month, and of all before it',
  input: z.object({ day: field.day.describe('Any day of the month.') }),
  answer: z.object({
    open: openItemsSchema,
    waiting: z.int().describe('Visits of monthly customers whose month is not over.'),
  }),
} as const satisfies Endpoints[string];

const target = z.enum(['quickbooks', 'xero'], 'Choose quickbooks or xero.');
export type Target = z.infer<typeof target>;

const MOST_TAX_NAMES = 200;

const taxNames = z
  .record(
    z.string().regex(/^\d{1,3}(\.\d{1,3})?$/),
    field.requiredText,
    'Name each rate, like {"8.25": "Tax"}.',
  )
  .refine((names) => Object.keys(names).length <= MOST_TAX_NAMES, `Name at most ${MOST_TAX_NAMES} rates.`)
  .describe('What the books call each tax rate.');

export const exportSettingsSchema = z
  .object({
    quickbooks: z.object({ taxNames: taxNames.nullable().describe('Null gives tax a line of its own.') }),
    xero: z.object({ accountCode: field.requiredText, taxNames }),
  })
  .partial();
export type ExportSettings = z.infer<typeof exportSettingsSchema>;

const fileSchema = z.object({ name: z.string(), mimeType: z.string(), content: z.string() });

const invoiceFileSchema = fileSchema.extend({
  numbers: z.string().describe('Its first and last invoice.'),
  invoiceIds: z.array(stored.id),
  totalMinor: z.number(),
});
export type InvoiceFile = z.infer<typeof invoiceFileSchema>;

const remarkSchema = z.object({ id: stored.id, number: z.string(), reason: z.string() });
export type Remark = z.infer<typeof remarkSchema>;

const invoiceExportSchema = z.object({
  files: z.array(invoiceFileSchema),
  leftOut: z.array(remarkSchema).describe('Invoices that the target cannot take.'),
  remarks: z
    .array(remarkSchema)
    .describe('Names that had to change, and invoices voided since their export.'),
  taxRates: z.array(z.number()),
  needsSettings: z.boolean().describe('There are no files until each of the rates has its name.'),
  through: stored.day.nullable().describe('If there were too many at once, the last day of issue covered.'),
});
export type InvoiceExport = z.infer<typeof invoiceExportSchema>;

const spreadsheet = z.enum([...REPORT_NAMES, 'payments'], `Choose ${REPORT_NAMES.join(', ')} or payments.`);
export type Spreadsheet = z.infer<typeof spreadsheet>;
const spreadsheetInput = period.safeExtend({ of: spreadsheet });

/** One call is one transaction. */
export const MARKED_AT_ONCE = 200;

export const exportEndpoints = {
  settings: {
    route: 'PATCH /business/exporting',
    summary: 'Say what QuickBooks or Xero call the account and the tax rates',
    input: exportSettingsSchema,
    answer: z.object({ exporting: exportSettingsSchema }),
  },
  invoices: {
    route: 'GET /exports/invoices',
    summary: 'Invoices as files for QuickBooks Online or Xero. It marks none as exported',
    input: days
      .partial()
      .extend({
        target,
        include: z.enum(['new', 'all'], 'Choose new or all.').optional().describe('By default, `new`.'),
      })
      .refine(({ from, to }) => !from || !to || from <= to, BACKWARDS),
    answer: invoiceExportSchema,
  },
  markExported: {
    route: 'POST /exports/invoices/done',
    summary: 'Mark invoices as exported, once their file is safe',
    input: z.object({ invoiceIds: field.idList(MARKED_AT_ONCE, 'invoices').min(1, 'Choose an invoice.') }),
    answer: z.object({ marked: z.int() }),
  },
  spreadsheet: {
    route: 'GET /exports/spreadsheet',
    summary: 'A report, or the payments, as a named CSV file',
    input: spreadsheetInput,
    answer: fileSchema,
  },
  csv: {
    route: 'GET /exports/spreadsheet.csv',
    summary: 'A report, or the payments, as a download',
    input: spreadsheetInput,
    answer: z.string(),
  },
  archiveLink: {
    route: 'POST /exports/archive',
    summary: 'An address that gives the archive for two minutes, so that a browser can download it',
    input: noInput,
    answer: z.object({ path: z.string(), name: z.string() }),
  },
  archive: {
    route: 'GET /public/archive',
    summary: 'Everything that a business owns, as a streamed ZIP file',
    input: z.object({ ticket: field.text(500) }),
    answer: z.unknown(),
  },
} as const satisfies Endpoints;
