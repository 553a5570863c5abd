/** What Stripe's webhook reports, in our words and our minor units. Each may come twice, and in any order. */

export interface Money {
  amountMinor: number;
  currency: string;
}

export interface Charge extends Money {
  providerRef: string;
  live: boolean;
}

interface AboutCheckout {
  /** Stripe's id for the checkout. */
  sessionId: string;
  /** Ours, if it is ours: the webhook hears the whole account. */
  checkoutId: string | null;
}

export type CheckoutEvent = AboutCheckout &
  ({ type: 'submitted' | 'expired' | 'failed' } | { type: 'paid'; charge: Charge });

/** What befalls a payment afterwards. Times are Stripe's own, in seconds. */
export type Adjustment = { eventId: string; providerRef: string } & (
  | { type: 'refunded'; totalMinor: number; at: number }
  | { type: 'refundFailed'; refundId: string; amountMinor: number; madeAt: number; at: number }
  | { type: 'disputed' }
);

export type PaymentEvent = CheckoutEvent | Adjustment;
