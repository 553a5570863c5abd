/** A customer's Pay. Each call to Stripe lies between two writes, never inside one. */
import { payUrl } from '@/domain/invoices/sending';
import { isUnpaid } from '@/domain/invoices/status';
import {
  type Checkout,
  isOutdated,
  isUnsettled,
  mayLiveElsewhere,
  payAnotherWay,
  payRefusal,
} from '@/domain/payments/checkouts';
import { outlineOf } from '@/domain/payments/lost';
import { need, update } from '@/domain/records/steps';
import type { Invoice } from '@contracts/invoices';
import { type Refusal, refusal } from '@contracts/refusal';
import type { PaymentAccount } from '../../adapters/payments';
import { faultOf, StripeError, type StripeFault } from '../../adapters/paymentsHttp';
import type { Services } from '../../services';
import { withAccount } from './account';
import { addCheckout, advanceCheckout, expireCheckout, latestCheckout, markCheckout } from './checkouts';

const PAY = { action: 'pay' };

/** One turn clears an old checkout away, the next opens a new one, and the last allows for an edit between them. */
const MOST_TURNS = 3;

interface Claim {
  invoice: Invoice;
  checkout: Checkout;
  isNew: boolean;
}

const beingConfirmed = (): Refusal =>
  refusal('payment_pending', 'Your payment is being confirmed. Please do not pay again.');

/** The invoice's one unsettled checkout, committed before Stripe hears of it. */
function claimCheckout({ writer }: Services, { businessId, id }: Invoice): Promise<Claim> {
  return writer.inBusiness<Claim>(businessId, PAY, async (tx, { business, newId }) => {
    const invoice = await tx.run(need('invoices', id));
    const latest = await latestCheckout(tx, id);
    // Before any refusal that asks the customer to pay another way.
    if (latest?.status === 'submitted' && isUnpaid(invoice)) throw beingConfirmed();
    const refused = payRefusal(invoice, business);
    if (refused) throw refused;
    if (latest && isUnsettled(latest)) return { invoice, checkout: latest, isNew: false };
    const asked = { amountMinor: invoice.balanceMinor, currency: business.currency };
    return {
      invoice,
      checkout: await addCheckout(tx, { ...asked, id: newId(), invoiceId: id }),
      isNew: true,
    };
  });
}

const isPayable = ({ checkout, invoice }: Claim): boolean =>
  checkout.status === 'open' && !isOutdated(checkout, invoice);

/** Answers with the address of the checkout's page, or else with what became of the checkout. */
type Turn = (services: Services, account: PaymentAccount, claim: Claim) => Promise<string | Checkout>;

const resumePage: Turn = async ({ writer }, account, claim) => {
  const page = await account.readCheckout(claim.checkout.sessionId!);
  if (page.status !== 'open') return markCheckout(writer, claim.checkout, page.status);
  return isPayable(claim) ? page.url : expireCheckout(writer, account, claim.checkout);
};

const openPage: Turn = async ({ writer, publicUrl }, account, claim) => {
  const { invoice, checkout, isNew } = claim;
  if (!isPayable(claim)) return expireCheckout(writer, account, checkout);

  let page: { id: string; url: string };
  try {
    page = await account.createCheckout({
      ...checkout,
      outline: outlineOf(invoice),
      title: `Invoice ${invoice.number}`,
      successUrl: `${payUrl(publicUrl, invoice)}?checkout=submitted`,
      cancelUrl: `${payUrl(publicUrl, invoice)}?checkout=left`,
    });
  } catch (error) {
    // Stripe repeats its first answer to a key, even a failure. So a row that fails twice makes way for another.
    const isSpent = !isNew && (faultOf(error) === 'broken' || faultOf(error) === 'refused');
    if (isSpent) return expireCheckout(writer, account, checkout);
    throw error;
  }

  const opened = await writer.inBusiness<Claim>(invoice.businessId, PAY, async (tx, { business }) => {
    // Its permissions, or APP_SECRET, may have been put right with no new key.
    await tx.run(update('businesses', business, { paymentKeyRefused: false }));
    return {
      isNew,
      invoice: await tx.run(need('invoices', invoice.id)),
      checkout: await advanceCheckout(tx, checkout.id, { status: 'open', sessionId: page.id }),
    };
  });
  const isOurs = opened.checkout.sessionId === page.id;
  return isOurs && isPayable(opened) ? page.url : expireCheckout(writer, account, opened.checkout);
};

const tryLater = (): Refusal =>
  refusal(
    'unavailable',
    'Card payments are unavailable just now, so nothing has changed. Try again in a few minutes.',
  );

function refusalFor(fault: StripeFault): Refusal {
  if (fault === 'no_answer' || fault === 'broken') return tryLater();
  if (fault === 'too_small') return payAnotherWay('This amount is too small to pay by card.');
  return payAnotherWay('Card payments are not working for this invoice.');
}

/** The hosted page on which the invoice's balance can be paid. There is never more than one. */
export async function hostedPageFor(services: Services, invoice: Invoice): Promise<string> {
  const { businessId } = invoice;
  try {
    for (let turns = 0; turns < MOST_TURNS; turns++) {
      const claim = await claimCheckout(services, invoice);
      const turn = claim.checkout.sessionId ? resumePage : openPage;
      // The key is read after the claim, so a change of key finds every checkout that the old one makes.
      const outcome = await withAccount(services, businessId, (account) => turn(services, account, claim));
      if (typeof outcome === 'string') return outcome;
      if (outcome.status === 'submitted') throw beingConfirmed();
      if (outcome.status === 'open' && mayLiveElsewhere(outcome, services.clock())) {
        throw refusal(
          'payment_pending',
          'A payment page for this invoice is still open. If you have not paid there, try again tomorrow.',
        );
      }
    }
  } catch (error) {
    if (!(error instanceof StripeError)) throw error;
    services.log.warn({ businessId }, error.message);
    throw refusalFor(error.fault);
  }
  throw tryLater();
}
