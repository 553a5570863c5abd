/** What Stripe reports, in our words and our minor units. Each may come twice, and in any order. */
import type { Invoice } from '@contracts/invoices';

/** Stripe keeps this with each checkout, so that a payment can be placed even if a restore has lost its invoice. */
export type InvoiceOutline = Pick<
  Invoice,
  'id' | 'businessId' | 'updatedAt' | 'customerId' | 'subtotalMinor' | 'taxRate' | 'dueDate'
> &
  Record<'number' | 'issueDate' | 'publicToken', string> & { jobIds: string[] };

export interface Money {
  amountMinor: number;
  currency: string;
}

export interface Charge extends Money {
  providerRef: string;
  live: boolean;
  /** As typed on the hosted page. */
  payer: Record<'name' | 'email', string | null>;
}

interface AboutCheckout {
  /** Stripe's id for the checkout. */
  sessionId: string;
  /** Ours, if it is ours: the webhook hears the whole account. */
  checkoutId: string | null;
  outline?: InvoiceOutline;
}

export type CheckoutEvent = AboutCheckout &
  ({ type: 'open' | 'submitted' | 'expired' | 'failed' } | { type: 'paid'; charge: Charge });

/** What befalls a payment afterwards. Times are Stripe's own, in seconds. */
export type Adjustment = { eventId: string; providerRef: string } & (
  | { type: 'refunded'; totalMinor: number; at: number }
  | { type: 'refundFailed'; refundId: string; amountMinor: number; madeAt: number; at: number }
  | { type: 'disputed' }
);

export type PaymentEvent = CheckoutEvent | Adjustment;
