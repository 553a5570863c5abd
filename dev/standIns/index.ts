/** Local look-alikes of the outside services. The real adapters talk to them. */
import { type Mailbox, startMailbox } from './mailbox';

export interface StandIns {
  mailbox: Mailbox;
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

export async function startStandIns({ mailboxPort }: Placement = {}): Promise<StandIns> {
  const mailbox = await startMailbox(mailboxPort);
  return {
    mailbox,
    settings: { SMTP_URL: mailbox.smtpUrl, MAIL_FROM: 'Crewlark <mail@crewlark.example>' },
    close: () => mailbox.close(),
  };
}
