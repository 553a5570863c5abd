/** @jsxImportSource preact */
/** A mail server that keeps what it is sent, with a page to read it. */
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import Fastify from 'fastify';
import { type ParsedMail, simpleParser } from 'mailparser';
import { render } from 'preact-render-to-string';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = ParsedMail & { recipients: string[] };

export interface Mailbox {
  smtpUrl: string;
  pageUrl: string;
  mails: ReceivedMail[];
  arrivals: EventEmitter<{ mail: [ReceivedMail] }>;
  close(): Promise<void>;
}

const page = (mails: ReceivedMail[]): string =>
  `<!doctype html>${render(
    <html lang="en">
      <title>Mailbox</title>
      <meta httpEquiv="refresh" content="5" />
      <body style="font: 16px system-ui; max-width: 44rem; margin: 2rem auto; padding: 0 1rem">
        <h1>Mailbox</h1>
        <p>Mail that Crewlark sends in development ends here, newest first.</p>
        {mails
          .map((mail, index) => (
            <article key={index} style="border-top: 1px solid #ccc">
              <h2>{mail.subject}</h2>
              <p>
                From {mail.from?.text} to {mail.recipients.join(', ')}
              </p>
              <pre style="white-space: pre-wrap">{mail.text}</pre>
              {mail.attachments.map(({ filename }, file) => (
                <p key={file}>
                  <a href={`/${index}/${file}`}>{filename}</a>
                </p>
              ))}
            </article>
          ))
          .reverse()}
      </body>
    </html>,
  )}`;

export async function startMailbox(pagePort = 0): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const arrivals: Mailbox['arrivals'] = new EventEmitter();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    // So that undelivered mail can be tried.
    onRcptTo: ({ address }, _session, done) =>
      done(
        address.endsWith('.invalid')
          ? Object.assign(new Error('No such mailbox'), { responseCode: 550 })
          : null,
      ),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((parsed) => {
        const mail = { ...parsed, recipients: envelope.rcptTo.map(({ address }) => address) };
        mails.push(mail);
        arrivals.emit('mail', mail);
        done();
      }, done);
    },
  });
  // A sender that hangs up half-way is no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const site = Fastify({ forceCloseConnections: true });
  site.get('/', (_request, reply) => reply.type('text/html; charset=utf-8').send(page(mails)));
  site.get<{ Params: { mail: number; file: number } }>('/:mail/:file', ({ params }, reply) => {
    const attachment = mails[params.mail]?.attachments[params.file];
    return attachment ? reply.type(attachment.contentType).send(attachment.content) : reply.callNotFound();
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    pageUrl: await site.listen({ port: pagePort, host: '127.0.0.1' }),
    mails,
    arrivals,
    async close() {
      await Promise.all([site.close(), new Promise<void>((resolve) => smtp.close(resolve))]);
    },
  };
}
