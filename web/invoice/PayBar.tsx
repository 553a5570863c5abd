/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { InvoiceView } from '@/domain/invoices/view';
import type { Business } from '@contracts/business';
import { Icon } from '../shell/Icon';
import { Notice, type Tone } from '../shell/Notice';

/** The script shows it when Pay leads nowhere, with the server's message. */
export function PayProblem({ tone, title }: { tone: Tone; title: string }): VNode {
  return (
    <Notice id="problem" hidden tone={tone} icon="alert" title={title}>
      <span id="problem-text" />
    </Notice>
  );
}

interface PayBarProps {
  view: InvoiceView;
  business: Business;
  whyNotOnline: string | undefined;
}

export function PayBar({ view: { due, paymentInstructions }, business, whyNotOnline }: PayBarProps): VNode {
  return (
    <div className="pay-bar">
      <p className="apart">
        <strong>{due.label}</strong>
        <span className="figure total">{due.value}</span>
      </p>
      {whyNotOnline ? (
        <small>{paymentInstructions ? 'To pay, follow the payment instructions above.' : whyNotOnline}</small>
      ) : (
        <>
          <PayProblem tone="red" title="We could not open the payment page" />
          <button className="button primary" data-pay>
            <Icon name="lock" />
            <span>
              Pay <span className="figure">{due.value}</span>
            </span>
          </button>
          <noscript>Turn on JavaScript to pay by card.</noscript>
          <small>
            {business.paymentMode === 'test'
              ? 'Test mode: only test cards work here.'
              : 'You will enter your card on a secure payment page.'}
          </small>
        </>
      )}
    </div>
  );
}
