import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { isLoopback } from '../settings';

export interface Attachment {
  filename: string;
  content: Buffer;
  contentType: string;
}

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The name to show as the sender. The address is always the server's own. */
  onBehalfOf?: string;
  replyTo?: string | null;
  /** Makes the Message-ID, so that a repeated send is recognised as the same mail. */
  id?: string;
  attachments?: Attachment[];
}

export interface Mailer {
  /** By default it gives up in time to tell someone who is waiting. */
  send(mail: Mail, deadlineMs?: number): Promise<void>;
}

const WAITING_MS = 15_000;

type SendError = Error & { permanent?: boolean; response?: string; command?: string };

/** A mail server's reply can quote the password or the mail, and so a sign-in code. Only its status is kept. */
function withoutReply(error: SendError): never {
  const { response, command, permanent } = error;
  if (!response) throw error;
  const status = /^\d{3}([ -]\d\.\d+\.\d+)?/.exec(response)?.[0] ?? 'nothing readable';
  throw Object.assign(new Error(`The mail server answered ${status} to ${command}`), { permanent });
}

/** Mail programs would decode a typed `=?…?=` into other text. An invisible word joiner keeps it as typed. */
const asTyped = (text: string): string => text.replaceAll('=?', '=\u2060?');

export function smtpMailer(url: string, from: string): Mailer {
  const [sender] = addressparser(from, { flatten: true });
  const transport = createTransport({
    url,
    // On loopback nothing crosses a network, and a local relay's certificate is rarely valid.
    ...(isLoopback(url) ? { ignoreTLS: true } : { requireTLS: true }),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    dnsTimeout: 10_000,
    socketTimeout: 20_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send({ to, subject, onBehalfOf, replyTo, id, ...content }, deadlineMs = WAITING_MS) {
      // As objects, addresses are never split at a comma into several recipients.
      await transport
        .sendMail({
          ...content,
          subject: asTyped(subject),
          from: { name: asTyped(onBehalfOf ?? sender.name), address: sender.address },
          to: { name: '', address: to },
          replyTo: replyTo ? { name: '', address: replyTo } : undefined,
          messageId: id && `<${id}@${sender.address.split('@')[1]}>`,
          signal: AbortSignal.timeout(deadlineMs),
        })
        .catch(withoutReply);
    },
  };
}

/** Why a send failed: the mail server said never, said not now, or did not answer. */
export function verdictOf({ permanent }: SendError): 'refused' | 'deferred' | 'unreachable' {
  return permanent === undefined ? 'unreachable' : permanent ? 'refused' : 'deferred';
}
