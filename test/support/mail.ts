import { smtpMailer } from '@server/adapters/mail';
import { newEmail } from './callers';
import { serverForTests } from './server';

const MINUTE_MS = 60_000;

/** A test server whose mail can be made to fail, and whose clock moves only when it is told to. */
export function mailingServer() {
  /** The error that a send to an address ends with. */
  const failing = new Map();
  const tried = [];
  const server = serverForTests({
    mail: {
      async send(mail) {
        tried.push(mail);
        if (failing.has(mail.to)) throw Object.assign(new Error('No.'), failing.get(mail.to));
        await smtpMailer(server.standIns.mailbox.smtpUrl, 'mail@crewlark.example').send(mail);
      },
    },
  });

  /** A business in New York, at 10:00 on Monday 8 March 2027, with these kinds of mail on. */
  async function business(...topics) {
    let now = Date.parse('2027-03-08T15:00:00Z');
    server.setTime(now);
    const owner = await server.newOwner();
    const turnOn = (...names) =>
      owner.patch('/business/messaging', { on: Object.fromEntries(names.map((name) => [name, true])) });
    if (topics.length > 0) await turnOn(...topics);
    return {
      owner,
      turnOn,
      customer: (fields = {}) =>
        owner.post('/customers', {
          name: 'Helen Marsh',
          email: newEmail('helen'),
          address: '16 Driftwood Ave',
          ...fields,
        }),
      /** Lets time pass, and the background tasks run. */
      async wait(minutes) {
        server.setTime((now += minutes * MINUTE_MS));
        await server.runTask('queueReminders');
        await server.runTask('sendDueMessages');
      },
    };
  }

  const subjects = ({ email }) => server.mailsTo(email).map(({ subject }) => subject);
  return { server, business, subjects, failing, tried };
}
