/** A checkout is one of Stripe's hosted payment pages, made for an invoice's balance. */
import type { Business } from '@contracts/business';
import type { CheckoutReturn, PayStage } from '@contracts/checkout';
import type { Invoice } from '@contracts/invoices';
import { type Refusal, refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import { addMs, DAY_MS } from '../calendar/days';
import { isUnpaid } from '../invoices/status';
import { later, type Steps } from '../records/steps';
import type { Money } from './events';
import { isChargeable } from './stripeAmounts';

/** A checkout only moves to the right, so late news never undoes a success. */
const COURSE = ['open', 'submitted', 'expired', 'failed', 'paid'] as const;
export type CheckoutStatus = (typeof COURSE)[number];

export interface Checkout extends Money {
  businessId: string;
  id: string;
  invoiceId: string;
  status: CheckoutStatus;
  /** Null until Stripe has answered. No customer is given the page before then. */
  sessionId: string | null;
  /** The business's stamp, so it compares exactly with the invoice's `updatedAt`. */
  createdAt: Instant;
  /** Set if the business took another key, perhaps another account's, while this was unsettled. */
  keyChangedAt: Instant | null;
}

export const furthest = (a: CheckoutStatus, b: CheckoutStatus): CheckoutStatus =>
  COURSE.indexOf(a) > COURSE.indexOf(b) ? a : b;

/** It may yet bring money, so its invoice gets no other. */
export const isUnsettled = ({ status }: Checkout): boolean => status === 'open' || status === 'submitted';

/** A page lasts a day. Until then, one that the new key cannot find may still be paid in the old account. */
export const mayLiveElsewhere = ({ keyChangedAt }: Checkout, now: Instant): boolean =>
  keyChangedAt !== null && now < addMs(keyChangedAt, DAY_MS);

export const isOutdated = (checkout: Checkout, invoice: Invoice): boolean =>
  checkout.createdAt < invoice.updatedAt;

/** After a change to an invoice, a payment page that was made before it must take no money. */
export function* closeCheckout({ id, status }: Invoice): Steps<void> {
  if (status !== 'draft') yield* later('closeCheckout', { invoiceId: id });
}

export const payAnotherWay = (why: string): Refusal =>
  refusal('not_payable_online', `${why} Please pay another way.`);

/** Why the invoice cannot be paid online, if it cannot. */
export function payRefusal(invoice: Invoice, business: Business): Refusal | undefined {
  if (!isUnpaid(invoice))
    return refusal('wrong_status', `This invoice is ${invoice.status}, so there is nothing to pay.`);
  if (!business.paymentMode) return payAnotherWay('This invoice cannot be paid online.');
  if (!isChargeable(invoice.balanceMinor, business.currency)) {
    return payAnotherWay('This amount cannot be paid by card.');
  }
}

/** What the invoice's page tells its customer. */
export function payStage(
  { status }: Invoice,
  latest: Checkout | undefined,
  returned: CheckoutReturn,
): PayStage {
  if (status === 'paid' || status === 'void') return status;
  switch (latest?.status) {
    case 'open':
      return returned === 'submitted' ? 'confirming' : returned ? 'failed' : 'due';
    case 'submitted':
      return 'confirming';
    case 'expired':
      return returned ? 'failed' : 'due';
    case 'failed':
      return 'failed';
    default:
      return 'due';
  }
}
