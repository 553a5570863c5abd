import * as z from 'zod';
import { businessFields, businessSchema } from './business';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';
import { memberSchema } from './members';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

const membershipSchema = z.object({ member: memberSchema, business: businessSchema });
export type Membership = z.infer<typeof membershipSchema>;

const identitySchema = z.object({ member: memberSchema.nullable(), business: businessSchema.nullable() });
export type Identity = z.infer<typeof identitySchema>;

export const accountEndpoints = {
  signIn: {
    route: 'POST /auth/sign-in',
    summary: 'Without a code, mail one (202). With it, start a session',
    input: z.object({
      email: field.email,
      code: field.text(20).optional(),
      device: field.shortText.optional().describe('Names the session. By default, its browser does.'),
    }),
    answer: identitySchema.extend({ token: z.string() }).partial(),
  },
  signOut: {
    route: 'POST /auth/sign-out',
    summary: 'End this session',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
  me: { route: 'GET /me', summary: 'Who is signed in', input: noInput, answer: identitySchema },
  remove: {
    route: 'DELETE /me',
    summary: "Delete the caller's sign-in, email and sessions. A business keeps their name, hours and pay",
    input: z.object({ email: field.text(254).toLowerCase().describe("The caller's, typed to confirm.") }),
    answer: noAnswer,
    status: 204,
  },
  createBusiness: {
    route: 'POST /businesses',
    summary: 'Create a business and become its first admin',
    input: businessFields
      .pick({
        name: true,
        currency: true,
        defaultTaxRate: true,
        timeZone: true,
        serviceTypes: true,
        country: true,
      })
      .partial({ serviceTypes: true, country: true })
      .extend({ ownerName: field.requiredText }),
    answer: membershipSchema,
    status: 201,
  },
  join: {
    route: 'POST /auth/join',
    summary: 'Join a business with its invite code',
    input: z.object({
      inviteCode: field.requiredText.toUpperCase().overwrite((code) => code.replace(/[\s-]/g, '')),
      name: field.requiredText,
    }),
    answer: membershipSchema,
    status: 201,
  },
} as const satisfies Endpoints;
