/** @jsxImportSource preact */
/** The page on which a customer enters a test card. */
import type { FastifyInstance, FastifyReply } from 'fastify';
import { render } from 'preact-render-to-string';
import { fromStripeAmount } from '@/domain/payments/stripeAmounts';
import { formatFor } from '@/domain/text/format';
import type { Form } from './forms';
import type { Ledger } from './ledger';
import type { Checkout } from './objects';

const TEST_CARDS = [
  { number: '4242 4242 4242 4242', does: 'pays' },
  { number: '4000 0000 0000 0002', does: 'is declined', problem: 'Your card was declined.' },
  { number: '4000 0000 0000 9995', does: 'lacks funds', problem: 'Your card has insufficient funds.' },
];

const CONTROL =
  'display: block; box-sizing: border-box; width: 100%; margin: .5rem 0; padding: .75rem; font: inherit';

function sendPage(reply: FastifyReply, { session, productName }: Checkout, problem?: string): FastifyReply {
  const currency = session.currency.toUpperCase();
  const { money } = formatFor({ country: 'US', timeZone: 'UTC', currency });
  const page = (
    <html lang="en">
      <title>Stripe stand-in</title>
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <body style="font: 16px/1.5 system-ui; max-width: 26rem; margin: 2rem auto; padding: 0 1rem">
        <p style="background: #fef3c7; padding: .75rem">
          This is a stand-in for Stripe. No money moves, so never enter a real card.
        </p>
        <h1>{productName}</h1>
        {session.status === 'open' ? (
          <form method="post">
            <label>
              Card number
              <input name="card" inputMode="numeric" autoComplete="off" required style={CONTROL} />
            </label>
            {problem && (
              <p role="alert" style="color: #b91c1c">
                {problem}
              </p>
            )}
            <button style={CONTROL}>Pay {money(fromStripeAmount(session.amount_total, currency))}</button>
            <ul>
              {TEST_CARDS.map(({ number, does }) => (
                <li key={number}>
                  <code>{number}</code> {does}
                </li>
              ))}
            </ul>
          </form>
        ) : (
          <p>{session.status === 'expired' ? 'This checkout has expired.' : 'This checkout is complete.'}</p>
        )}
        {session.cancel_url && <a href={session.cancel_url}>Back</a>}
      </body>
    </html>
  );
  return reply
    .type('text/html; charset=utf-8')
    .header('Cache-Control', 'no-store')
    .send(`<!doctype html>${render(page)}`);
}

export function serveHostedPage(app: FastifyInstance, ledger: Ledger): void {
  app.route<{ Params: { id: string }; Body: Form | undefined }>({
    method: ['GET', 'POST'],
    url: '/c/pay/:id',
    async handler({ params, body }, reply) {
      const checkout = ledger.find(params.id);
      if (!checkout) return reply.callNotFound();
      if (!body?.card || checkout.session.status !== 'open') return sendPage(reply, checkout);

      const digits = body.card.replace(/\D/g, '');
      const card = TEST_CARDS.find(({ number }) => number.replaceAll(' ', '') === digits);
      if (!card || card.problem)
        return sendPage(reply, checkout, card?.problem ?? 'Use one of the test cards.');
      await ledger.pay(checkout);
      return reply.redirect(checkout.session.success_url, 303);
    },
  });
}
