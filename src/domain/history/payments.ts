import type { Payment } from '@contracts/payments';
import type { Chronicle, Words } from './chronicle';

type PaymentFacts = Pick<
  Payment,
  | 'amountMinor'
  | 'method'
  | 'kind'
  | 'receivedOn'
  | 'customerId'
  | 'status'
  | 'reversalReason'
  | 'refundedMinor'
  | 'disputed'
  | 'toReview'
>;

function recorded({ amountMinor, kind, receivedOn }: PaymentFacts, words: Words): string {
  const way = {
    cash: ' in cash',
    cheque: words.country === 'US' ? ' by check' : ' by cheque',
    transfer: ' by bank transfer',
    card: ' by card',
    other: '',
  }[kind];
  return `Recorded ${words.money(amountMinor)}, paid${way} on ${words.date(receivedOn)}`;
}

const FLAGGED = 'The payment is flagged for review';

export const paymentChronicle: Chronicle<'payments', PaymentFacts> = {
  subjectOf: ({ invoiceId }) => invoiceId,
  factsOf: (payment) => ({
    amountMinor: payment.amountMinor,
    method: payment.method,
    kind: payment.kind,
    receivedOn: payment.receivedOn,
    customerId: payment.customerId,
    status: payment.status,
    reversalReason: payment.reversalReason,
    refundedMinor: payment.refundedMinor,
    disputed: payment.disputed,
    toReview: payment.toReview,
  }),
  atFirst: ['amountMinor', 'method', 'kind', 'receivedOn', 'customerId', 'toReview'],
  always: ['amountMinor'],
  personal: ['reversalReason'],
  added: (payment, words) => [
    payment.method === 'online'
      ? `Paid ${words.money(payment.amountMinor)} online`
      : recorded(payment, words),
    payment.toReview && FLAGGED,
  ],
  changed: {
    status: (was, now, { money }, { amountMinor }) => [
      now === 'failed' && `Reversed the payment of ${money(amountMinor)}`,
      was === 'pending' && `Confirmed the payment of ${money(amountMinor)}`,
    ],
    reversalReason: (_, now) => [now && `Reason: ${now}`],
    refundedMinor: (was, now, { money }, { amountMinor }) => [
      now > was
        ? `Refunded ${money(now - was)} of the payment of ${money(amountMinor)}`
        : `A refund of ${money(was - now)} failed`,
    ],
    disputed: (_, now, { money }, { amountMinor }) => [
      now && `The customer disputes the payment of ${money(amountMinor)}`,
    ],
    toReview: (was, now, { money }, { amountMinor }) =>
      now ? [!was && FLAGGED] : [`The payment of ${money(amountMinor)} is dealt with`],
  },
};
