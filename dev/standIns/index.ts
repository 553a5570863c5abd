/** Local look-alikes of the outside services. The real adapters talk to them. */
import { type Mailbox, startMailbox } from './mailbox';
import { startStripe, type Stripe } from './stripe';

export interface StandIns {
  mailbox: Mailbox;
  stripe: Stripe;
  /** The server's settings that lead to them. */
  settings: Record<string, string>;
  close(): Promise<void>;
}

interface Placement {
  /** By default, any free port. */
  mailboxPort?: number;
  /** The address at which a customer's browser finds hosted pages. By default, loopback. */
  host?: string;
}

export async function startStandIns({ mailboxPort, host }: Placement = {}): Promise<StandIns> {
  const [mailbox, stripe] = await Promise.all([startMailbox(mailboxPort), startStripe(host)]);
  return {
    mailbox,
    stripe,
    settings: {
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Crewlark <mail@crewlark.example>',
      STRIPE_API_URL: stripe.apiUrl,
    },
    async close() {
      await Promise.all([mailbox.close(), stripe.close()]);
    },
  };
}
