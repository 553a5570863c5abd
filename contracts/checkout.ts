/** Paying online: connecting Stripe, the customer's Pay, and Stripe's webhook. */
import * as z from 'zod';
import { businessSchema } from './business';
import { type Endpoints, noAnswer, noInput } from './endpoint';
import * as field from './fields';

const secret = field.text(500);

const stripeKeys = z.object({
  secretKey: secret.regex(
    /^[rs]k_(test|live)_[!-~]+$/,
    'Paste a restricted key. It begins with rk_live_ or rk_test_.',
  ),
  webhookSecret: field
    .orBlank(secret.regex(/^whsec_[!-~]+$/, 'A signing secret begins with whsec_.'))
    .optional(),
});
export type StripeKeys = z.infer<typeof stripeKeys>;

/** How the customer left the hosted page. Anyone can type it into an address, so it never marks anything paid. */
export const returnSchema = z.object({ checkout: z.enum(['submitted', 'left']).optional().catch(undefined) });
export type CheckoutReturn = z.infer<typeof returnSchema>['checkout'];

const payStageSchema = z.enum(['due', 'confirming', 'failed', 'paid', 'void']);
export type PayStage = z.infer<typeof payStageSchema>;

export const webhookQuery = z.object({ business: field.id });

export const checkoutEndpoints = {
  connect: {
    route: 'PUT /business/payments',
    summary: 'Connect Stripe. Without a webhook secret, the server registers the webhook itself',
    input: stripeKeys,
    answer: businessSchema,
  },
  disconnect: {
    route: 'DELETE /business/payments',
    summary: 'Stop taking payments online',
    input: noInput,
    answer: noAnswer,
    status: 204,
  },
  pay: {
    route: 'POST /public/invoices/:token/checkout',
    summary: 'The hosted payment page for the balance',
    input: noInput,
    answer: z.object({ url: z.string() }),
  },
  stage: {
    route: 'GET /public/invoices/:token/checkout',
    summary: 'How far paying has got',
    input: returnSchema,
    answer: z.object({ stage: payStageSchema }),
  },
  webhook: {
    route: 'POST /webhooks/payments',
    summary: 'A Stripe event, signed in the Stripe-Signature header',
    input: noInput,
    answer: z.object({ received: z.boolean() }),
  },
} as const satisfies Endpoints;
