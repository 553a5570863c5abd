import * as z from 'zod';
import { type Endpoints, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord } from './stored';

export const IMPORT_SUBJECTS = ['customers', 'schedules', 'invoices'] as const;
export type ImportSubject = (typeof IMPORT_SUBJECTS)[number];

const rowMessage = z.object({
  row: z.int().describe('As a spreadsheet numbers it, from 1. In a vCard file, the card.'),
  message: z.string(),
});
export type RowMessage = z.infer<typeof rowMessage>;

export const importSchema = baseRecord.extend({
  subject: z.enum(IMPORT_SUBJECTS),
  fileName: z.string(),
  status: z.enum(['running', 'stopped', 'done', 'undone']),
  planned: z.int().describe('How many records it sets out to create.'),
  created: z.int(),
  spared: z.int().describe('How many of them Undo left, because they had been used.'),
});
export type Import = z.infer<typeof importSchema>;

export const importFilters = z.object({ subject: z.enum(IMPORT_SUBJECTS) }).partial();

const dateOrder = z.enum(['month-first', 'day-first'], 'Choose month-first or day-first.');
export type DateOrder = z.infer<typeof dateOrder>;

const importOptions = z
  .object({
    preview: z.enum(['true', 'false'], 'Use true or false.').describe('With `true`, nothing is stored.'),
    id: field.id.describe('Names the import, so that its progress can be read meanwhile.'),
    sheet: field.shortText.describe('Of a workbook. By default, the one whose headers fit best.'),
    columns: z
      .string('Give it once.')
      .regex(/^(\d{1,4}:\w+(,|$))*$/, 'Write it like 0:name,3:ignore.')
      .describe('Corrects what columns hold, counted from 0: `0:name,3:ignore`.'),
    notesFor: z.enum(['office', 'crew'], 'Choose office or crew.').describe('By default, the office.'),
    dateOrder: dateOrder.describe('Needed when the dates in the file could be read either way.'),
    from: field.day.describe('Schedules get no visits before this day. By default, today.'),
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptions>;

const previewSchema = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(z.object({ index: z.int(), header: z.string(), example: z.string(), use: z.string() })),
  question: z
    .object({ option: z.enum(['columns', 'dateOrder']), message: z.string() })
    .optional()
    .describe('What must be answered, through that option, before the file can be imported.'),
  twoWayDate: z.string().optional().describe('A date whose order the file itself does not settle.'),
  rows: z.array(z.object({ row: z.int(), matched: z.boolean(), cells: z.array(z.string()) })),
  unknownCrew: z.array(z.string()).describe('Cleaners who are named, but not on the team.'),
  balanceMinor: z.int().describe('What is owed on the invoices that would be created.'),
});
export type ImportPreview = z.infer<typeof previewSchema>;

const reportSchema = z.object({
  created: z.int(),
  matched: z.int().describe('Rows for what is there already. They change nothing.'),
  problems: z.array(rowMessage).describe('Rows that are left out, in whole or in part.'),
  remarks: z.array(rowMessage).describe('Rows that are read whole, but are worth a look.'),
  preview: previewSchema.optional(),
});
export type ImportReport = z.infer<typeof reportSchema>;

/** The file is sent as multipart/form-data in the field `file`, and the input as the query. */
export const fileImportEndpoints = {
  customers: {
    route: 'POST /imports/customers',
    summary: 'Import customers from a CSV, TSV, XLSX or vCard file',
    input: importOptions.omit({ dateOrder: true, from: true }),
    answer: reportSchema,
  },
  schedules: {
    route: 'POST /imports/schedules',
    summary: 'Import repeat schedules and single visits from a CSV, TSV or XLSX file',
    input: importOptions.omit({ notesFor: true }),
    answer: reportSchema,
  },
  invoices: {
    route: 'POST /imports/invoices',
    summary: 'Import open invoices from a CSV, TSV or XLSX file',
    input: importOptions.omit({ notesFor: true, from: true }),
    answer: reportSchema,
  },
} as const satisfies Endpoints;

export const importEndpoints = {
  undo: {
    route: 'POST /imports/:id/undo',
    summary: 'Take out what an import added, except for what has been used since',
    input: noInput,
    answer: importSchema,
  },
} as const satisfies Endpoints;
