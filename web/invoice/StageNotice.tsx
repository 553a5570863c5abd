/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { dayOf } from '@/domain/calendar/days';
import { formatFor } from '@/domain/text/format';
import type { Business } from '@contracts/business';
import type { PayStage } from '@contracts/checkout';
import type { Invoice } from '@contracts/invoices';
import { Notice } from '../shell/Notice';
import { PayProblem } from './PayBar';

interface StageNoticeProps {
  stage: PayStage;
  invoice: Invoice;
  business: Business;
  canRetry: boolean;
}

function thanks({ paidMinor, paidAt }: Invoice, business: Business): string {
  if (paidMinor === 0) return 'Nothing is owed on this invoice.';
  const { money, date } = formatFor(business);
  return `${money(paidMinor)} received on ${date(dayOf(paidAt!, business.timeZone))}. Thank you.`;
}

export function StageNotice({ stage, invoice, business, canRetry }: StageNoticeProps): VNode | null {
  switch (stage) {
    case 'due':
      return null;
    case 'confirming': {
      // It is Pay under another name, which is safe: Pay asks Stripe first, and opens nothing once money is on its way.
      const checkAgain = (
        <button id="check-again" className="button" data-pay hidden>
          Check again
        </button>
      );
      return (
        <>
          <Notice tone="blue" icon="hourglass" title="Confirming your payment" action={checkAgain}>
            This page updates by itself. Do not pay again.
          </Notice>
          <PayProblem tone="amber" title="Not confirmed yet" />
        </>
      );
    }
    case 'failed': {
      const tryAgain = (
        <button className="button" data-pay>
          Try again
        </button>
      );
      return (
        <Notice tone="red" icon="alert" title="Payment failed" action={canRetry && tryAgain}>
          This invoice is still unpaid.
        </Notice>
      );
    }
    case 'paid':
      return (
        <Notice tone="green" icon="done" title="Paid">
          {thanks(invoice, business)}
        </Notice>
      );
    case 'void':
      return (
        <Notice tone="grey" icon="ban" title="This invoice is void">
          {invoice.paidMinor > 0
            ? `Your payment arrived after it was cancelled. Ask ${business.name} for a refund.`
            : `${business.name} has cancelled it, so there is nothing to pay.`}
        </Notice>
      );
  }
}
