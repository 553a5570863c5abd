/** Money that Stripe reports. Whatever the order of its events, and however often they come, the result is the same. */
import type { Business } from '@contracts/business';
import type { Invoice } from '@contracts/invoices';
import type { Payment } from '@contracts/payments';
import { dayOf } from '../calendar/days';
import { settle } from '../invoices/balance';
import { isUnpaid } from '../invoices/status';
import { decimalText, minorDigits } from '../money/amounts';
import type { Context, Occasion } from '../records/operation';
import { find, insert, need, type Steps, update } from '../records/steps';
import { formatFor } from '../text/format';
import type { Adjustment, Charge, Money } from './events';
import { refundsOf } from './refunds';

const FAILED_REFUND_NOTE = 'A refund failed, so return that money another way.';

export const testModeNote = ({ live }: Charge): string | false =>
  !live && 'Stripe was in test mode, so no money moved.';

export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

export const isAsAsked = (charge: Money, asked: Money): boolean =>
  charge.amountMinor === asked.amountMinor && charge.currency === asked.currency;

const withCode = ({ amountMinor, currency }: Money): string =>
  `${decimalText(amountMinor, minorDigits(currency))} ${currency}`;

/** Why an admin should refund this money, if they should. */
function whyUnwanted(charge: Money, asked: Money, invoice: Invoice, business: Business): string | undefined {
  if (!isAsAsked(charge, asked)) {
    return `Stripe reported ${withCode(charge)} for a checkout of ${withCode(asked)}, so it is not counted.`;
  }
  if (!isUnpaid(invoice)) return `It arrived when the invoice was already ${invoice.status}.`;
  if (charge.amountMinor !== invoice.balanceMinor) {
    return `It arrived after the balance had changed to ${formatFor(business).money(invoice.balanceMinor)}.`;
  }
}

/** Records the money that a checkout brought, once. */
export function* receiveCharge(
  charge: Charge,
  asked: Money & { invoiceId: string },
  context: Context,
): Steps<void> {
  const { business, now, newId } = context;
  const { providerRef, amountMinor } = charge;
  const counts = isAsAsked(charge, asked);
  const [known] = yield* find('payments', { providerRef });
  // The one repeat that matters is one that puts right a report which did not match.
  if (known && !(counts && known.status === 'pending')) return;

  const invoice = yield* need('invoices', asked.invoiceId);
  const unwanted = whyUnwanted(charge, asked, invoice, business);
  const verdict = {
    amountMinor,
    status: counts ? 'succeeded' : 'pending',
    needsRefund: Boolean(unwanted),
    toReview: unwanted ? 'unwanted' : null,
    note: sentences(unwanted, testModeNote(charge)),
  } as const;
  yield* known
    ? update('payments', known, verdict)
    : insert('payments', newId(), {
        ...verdict,
        invoiceId: invoice.id,
        customerId: invoice.customerId,
        method: 'online',
        kind: 'card',
        providerRef,
        receivedOn: dayOf(now, business.timeZone),
        recordedBy: null,
        reversalReason: null,
        refundedMinor: 0,
        disputed: false,
        spreadId: null,
      });
  yield* settle(invoice, context);
}

function statusAfter(payment: Payment, refundedMinor: number): Payment['status'] {
  if (payment.status === 'pending') return 'pending';
  return refundedMinor === payment.amountMinor ? 'refunded' : 'succeeded';
}

/** The admin decides how much of unwanted money to give back, so any refund settles it, unless that refund fails. */
function reviewAfter(payment: Payment, refundedMinor: number, disputed: boolean): Payment['toReview'] {
  if (disputed && (!payment.disputed || payment.toReview === 'disputed')) return 'disputed';
  if (!payment.needsRefund || refundedMinor === payment.refundedMinor) return payment.toReview;
  return refundedMinor === 0 ? 'unwanted' : null;
}

/** Brings a payment, if it has arrived, into line with all the refunds and disputes that were reported for it. */
export function* adjustPayment(
  providerRef: string,
  adjustments: Adjustment[],
  occasion: Occasion,
): Steps<void> {
  const [payment] = yield* find('payments', { providerRef });
  if (!payment) return;
  const refunds = refundsOf(adjustments);
  const refundedMinor = Math.min(refunds.totalMinor, payment.amountMinor);
  const disputed = adjustments.some(({ type }) => type === 'disputed');
  yield* update('payments', payment, {
    refundedMinor,
    status: statusAfter(payment, refundedMinor),
    disputed,
    toReview: reviewAfter(payment, refundedMinor, disputed),
    note: sentences(
      payment.note.replace(FAILED_REFUND_NOTE, '').trim(),
      refunds.fellShort && FAILED_REFUND_NOTE,
    ),
  });
  if (payment.needsRefund) yield* settle(yield* need('invoices', payment.invoiceId), occasion);
}
