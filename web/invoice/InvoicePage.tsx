/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { invoiceView } from '@/domain/invoices/view';
import { payRefusal } from '@/domain/payments/checkouts';
import type { Business } from '@contracts/business';
import type { PayStage } from '@contracts/checkout';
import type { Invoice } from '@contracts/invoices';
import { Icon } from '../shell/Icon';
import { Outcome } from '../shell/Outcome';
import { Page } from '../shell/Page';
import { Heading, Items, Remarks } from './InvoiceCards';
import { PayBar } from './PayBar';
import { StageNotice } from './StageNotice';

export interface InvoicePageProps {
  invoice: Invoice;
  business: Business;
  publicUrl: string;
  stage: PayStage;
}

export function InvoicePage({ stage, ...sources }: InvoicePageProps): VNode {
  const { invoice, business } = sources;
  const view = invoiceView(sources);
  const address = `/public/invoices/${invoice.publicToken}`;
  const asksForMoney = stage === 'due' || stage === 'failed';
  const whyNotOnline = payRefusal(invoice, business)?.message;

  return (
    <Page title={`Invoice ${view.number}`} client="invoice" business={business}>
      <div id="checkout" data-address={`${address}/checkout`} data-stage={stage} hidden />
      <StageNotice {...{ stage, invoice, business }} canRetry={!whyNotOnline} />
      <Heading view={view} status={invoice.status} />
      <Items view={view} withDue={!asksForMoney} />
      <Remarks title="Notes" text={view.notes} />
      <Remarks title="Payment instructions" text={view.paymentInstructions} />
      <a className="button" href={`${address}/pdf`} download={view.fileName}>
        <Icon name="download" />
        Download PDF
      </a>
      {asksForMoney && <PayBar view={view} business={business} whyNotOnline={whyNotOnline} />}
    </Page>
  );
}

export function UnknownInvoicePage(): VNode {
  return (
    <Page title="Invoice not found" client="invoice">
      <Outcome tone="grey" icon="unlink" title="This invoice link is not active">
        Check that you have the whole link, or ask the business to send it again.
      </Outcome>
    </Page>
  );
}
