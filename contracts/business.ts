import * as z from 'zod';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { LIMITS } from './limits';
import { messageSettingsSchema } from './messages';
import { payrollSettingsSchema } from './payroll';
import { exportSettingsSchema } from './reports';
import { baseRecord, stored } from './stored';

const skippedSetup = z
  .array(z.enum(['profile', 'services', 'team', 'customers', 'payments', 'messages']))
  .max(6);

export const businessSchema = baseRecord.extend({
  name: z.string(),
  slug: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  country: z.string(),
  weekStartsOn: z.int().describe('0 is Sunday.'),
  logoKey: stored.id.nullable(),
  serviceTypes: z.array(z.string()),
  address: z.string(),
  phone: z.string().nullable(),
  replyToEmail: z.string().nullable(),
  defaultTaxRate: z.number().optional(),
  taxName: z.string().optional(),
  taxNumber: z.string().optional(),
  paymentTermsDays: z.int().optional(),
  paymentInstructions: z.string().optional(),
  paymentMode: z.enum(['test', 'live']).nullable().optional().describe('Null until Stripe is connected.'),
  paymentKeyRefused: z.boolean().optional().describe('Stripe no longer accepts the stored key.'),
  messaging: messageSettingsSchema.nullable().optional(),
  payroll: payrollSettingsSchema.nullable().optional(),
  exporting: exportSettingsSchema.nullable().optional(),
  skippedSetup: skippedSetup.optional(),
  inviteCode: z.string().optional(),
});
export type Business = z.infer<typeof businessSchema>;

export const businessFields = z.object({
  name: field.requiredText,
  currency: field.requiredText.toUpperCase(),
  defaultTaxRate: field.taxRate,
  timeZone: field.requiredText,
  country: field.requiredText.toUpperCase(),
  weekStartsOn: z.int().min(0).max(6),
  logoKey: field.id.nullable(),
  serviceTypes: z
    .array(field.requiredText)
    .max(LIMITS.serviceTypes, `You can offer up to ${LIMITS.serviceTypes} services.`),
  address: field.address,
  phone: field.orBlank(field.phone),
  replyToEmail: field.orBlank(field.email),
  taxName: field.requiredText,
  taxNumber: field.shortText,
  paymentTermsDays: field.termsDays,
  paymentInstructions: field.notes,
  skippedSetup,
});

export const businessEndpoints = {
  read: { route: 'GET /business', summary: 'The business', input: noInput, answer: businessSchema },
  update: {
    route: 'PATCH /business',
    summary: 'Change the profile or settings',
    input: field.patchOf(businessFields),
    answer: businessSchema,
  },
  remove: {
    route: 'DELETE /business',
    summary: 'Delete the business with all its records and files. Its members become newcomers',
    input: z.object({ name: field.shortText.describe("The business's, typed to confirm.") }),
    answer: noAnswer,
    status: 204,
  },
  newSlug: {
    route: 'POST /business/slug',
    summary: 'Replace the booking link',
    input: noInput,
    answer: businessSchema,
  },
  newInviteCode: {
    route: 'POST /business/invite-code',
    summary: 'Replace the invite code',
    input: noInput,
    answer: businessSchema,
  },
} as const satisfies Endpoints;
