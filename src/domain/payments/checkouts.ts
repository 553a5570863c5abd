/** A checkout is one of Stripe's hosted payment pages, made for an invoice's balance. */
import type { Invoice } from '@contracts/invoices';
import { later, type Steps } from '../records/steps';

/** After a change to an invoice, a payment page that was made before it must take no money. */
export function* closeCheckout({ id, status }: Invoice): Steps<void> {
  if (status !== 'draft') yield* later('closeCheckout', { invoiceId: id });
}
