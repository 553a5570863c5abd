/** Local look-alikes of the outside services. The real adapters talk to them. */
import { type AssistantStandIn, startAssistant } from './assistant';
import { type Mailbox, startMailbox } from './mailbox';
import { startStripe, type Stripe } from './stripe';

export interface StandIns {
  mailbox: Mailbox;
  stripe: Stripe;
  assistant: AssistantStandIn;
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
  const [mailbox, stripe, assistant] = await Promise.all([
    startMailbox(mailboxPort),
    startStripe(host),
    startAssistant(),
  ]);
  return {
    mailbox,
    stripe,
    assistant,
    settings: {
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Crewlark <mail@crewlark.example>',
      STRIPE_API_URL: stripe.apiUrl,
      ASSISTANT_URL: assistant.url,
      ASSISTANT_MODEL: 'stand-in',
    },
    async close() {
      await Promise.all([mailbox.close(), stripe.close(), assistant.close()]);
    },
  };
}
