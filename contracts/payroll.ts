import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { baseRecord, stored } from './stored';

const frequencySchema = z.enum(
  ['weekly', 'fortnightly', 'twice_monthly', 'monthly'],
  'Choose how often you pay.',
);
export type PayFrequency = z.infer<typeof frequencySchema>;

const overtimeAfter = (mostHours: number): z.ZodNullable<z.ZodInt> => {
  const message = `Enter 1 to ${mostHours} hours.`;
  return z
    .int(message)
    .min(60, message)
    .max(mostHours * 60, message)
    .nullable();
};
const OVERTIME_RATE = 'Enter more than 1 and at most 3 times the wage.';
const BREAK_LENGTH = 'Enter 0 to 120 whole minutes.';
const WEEKDAY = 'Choose a day of the week.';

const termsSchema = z.object({
  frequency: frequencySchema,
  weekStartsOn: z.int(WEEKDAY).min(0, WEEKDAY).max(6, WEEKDAY),
  weeklyOvertimeMinutes: overtimeAfter(168),
  dailyOvertimeMinutes: overtimeAfter(24),
  overtimePercent: z
    .int(OVERTIME_RATE)
    .min(101, OVERTIME_RATE)
    .max(300, OVERTIME_RATE)
    .describe('150 is time and a half.'),
});
/** All that decides where periods and weeks end, and what overtime is. */
export type PayTerms = z.infer<typeof termsSchema>;

const settingsFields = termsSchema.partial({ weekStartsOn: true }).extend({
  startsOn: field.day.describe('The first day of the first period.'),
  paidBreakMinutes: z.int(BREAK_LENGTH).min(0, BREAK_LENGTH).max(120, BREAK_LENGTH),
});

export const payrollSettingsSchema = settingsFields.omit({ weekStartsOn: true }).extend({
  approvedThrough: stored.day.nullable().describe('The last day that is locked.'),
  pastTerms: z
    .array(z.object({ through: stored.day, terms: termsSchema }))
    .describe('The terms on which periods were approved, oldest first.'),
});
export type PayrollSettings = z.infer<typeof payrollSettingsSchema>;

const payLineSchema = z.object({
  type: z.enum(['hours', 'overtime']).describe("An entry's wage, or a week's premium on top of those."),
  adjustment: z.boolean().describe('It makes up for what an earlier, locked period did not pay.'),
  day: stored.day.describe("The entry's day, or the last of the week."),
  entryId: stored.id.nullable(),
  minutes: z.int(),
  wageRateMinor: z.int().describe("For overtime, the week's average."),
  percent: z.int().describe('How much of the rate it pays: 100 for hours, 50 for time and a half.'),
  wageMinor: z.int(),
});
export type PayLine = z.infer<typeof payLineSchema>;

const memberPaySchema = z.object({ memberId: stored.id, lines: z.array(payLineSchema) });
export type MemberPay = z.infer<typeof memberPaySchema>;

const payTotalsSchema = z.object({
  minutes: z.int().describe('Each minute worked, once.'),
  overtimeMinutes: z.int(),
  overtimeMinor: z.int(),
  wageMinor: z.int().describe('With overtime and adjustments.'),
});
export type PayTotals = z.infer<typeof payTotalsSchema>;

const days = { from: stored.day, to: stored.day };

/** One approval of a period. Approving it again after a reopening makes another. */
export const payRunSchema = baseRecord.extend({
  ...days,
  wageMinor: z.int(),
  approvedBy: stored.id,
  reopenedAt: stored.instant.nullable(),
  reopenedBy: stored.id.nullable(),
  reopenReason: z.string().nullable(),
});
export type PayRun = z.infer<typeof payRunSchema>;

/** A member's lines as they were approved. */
export const payslipSchema = baseRecord.extend({ payRunId: stored.id, ...days, ...memberPaySchema.shape });
export type Payslip = z.infer<typeof payslipSchema>;

export const payRunFilters = z.object({ from: field.day, to: field.day }).partial();

export const payslipFilters = payRunFilters.extend({ memberId: field.id.optional() });

const payPeriodSchema = z.object({
  ...days,
  status: z
    .enum(['before_payroll', 'approved', 'next', 'later'])
    .describe('`next` is the one to approve next.'),
});
export type PayPeriod = z.infer<typeof payPeriodSchema>;

const anyDayOfIt = z.object({
  day: field.day.optional().describe('Any day of the period. By default, today.'),
});

export const payrollEndpoints = {
  set: {
    route: 'PUT /business/payroll',
    summary: 'Set pay periods, breaks and overtime, for all that is not approved yet',
    input: settingsFields,
    answer: payrollSettingsSchema,
  },
  stop: {
    route: 'DELETE /business/payroll',
    summary: 'Turn payroll off, while no period is approved',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
  period: {
    route: 'GET /payroll',
    summary: "Each member's lines in a pay period",
    input: anyDayOfIt,
    answer: payPeriodSchema.extend({ members: z.array(memberPaySchema.extend(payTotalsSchema.shape)) }),
  },
  gusto: {
    route: 'GET /payroll/gusto.csv',
    summary: "A pay period's hours, for Gusto",
    input: anyDayOfIt,
    answer: z.string(),
  },
  approve: {
    route: 'POST /pay-runs',
    summary: 'Approve the next period: store its lines and lock it',
    input: z.object({
      from: field.day,
      to: field.day,
      wageMinor: z.int('Give the total in whole minor units.').optional().describe('The total last seen.'),
    }),
    answer: payRunSchema,
    status: 201,
  },
  reopen: {
    route: 'POST /pay-runs/:id/reopen',
    summary: 'Reopen the period that was approved last',
    input: z.object({ reason: field.notes.min(1, 'Give a reason.') }),
    answer: payRunSchema,
  },
} as const satisfies Endpoints;
