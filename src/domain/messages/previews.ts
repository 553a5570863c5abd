/** Each kind of mail as it would go out: the real letter, written about a made-up customer. */
import type { Message, MessageKind, Topic } from '@contracts/messages';
import type { BaseRecord } from '@contracts/stored';
import { addDays, dayOf, instantAt } from '../calendar/days';
import { reminderDays } from '../chasing/reminders';
import { emptyTables, runInMemory, type Tables } from '../records/memory';
import { minorDigits } from '../money/amounts';
import { MESSAGE_KINDS } from './kinds';
import { letterText, type Setting } from './letter';

const NAME = 'Alex Morgan';
/** Every made-up record has this id. */
const ID = 'sample';

export function previewOf(topic: Topic, setting: Setting): { subject: string; text: string } {
  const { business, now } = setting;
  const today = dayOf(now, business.timeZone);
  const tomorrow = addDays(today, 1);
  const [start, end, later] = ['09:00', '11:00', '14:00'].map((time) =>
    instantAt(tomorrow, time, business.timeZone),
  );
  const amountMinor = 120 * 10 ** minorDigits(business.currency);
  const serviceType = business.serviceTypes[0] ?? '';

  const one = <R extends BaseRecord>(fields: NoInfer<Partial<R>>): ReadonlyMap<string, R> =>
    new Map([[ID, { ...fields, id: ID } as R]]);
  const tables: Tables = {
    ...emptyTables(),
    customers: one({ name: 'Sam Carter' }),
    requests: one({
      serviceType,
      preferredDate: tomorrow,
      status: topic === 'requestDeclined' ? 'declined' : 'new',
    }),
    jobs: one({
      customerId: ID,
      assigneeIds: [ID],
      start,
      end,
      serviceType,
      address: '12 Example Street',
      status: topic === 'visitCancelled' ? 'cancelled' : 'scheduled',
    }),
    invoices: one({
      customerId: ID,
      number: 'INV-0042',
      publicToken: '…',
      status: 'overdue',
      dueDate: addDays(today, -reminderDays(business)[0]),
      balanceMinor: topic === 'paymentReceived' ? 0 : amountMinor,
    }),
    payments: one({ invoiceId: ID, amountMinor, status: 'succeeded' }),
  };

  const queued: Record<Topic, [MessageKind, known?: string]> = {
    requestReceived: ['requestReceived'],
    requestDeclined: ['requestDeclined'],
    visitConfirmed: ['visitChange'],
    visitMoved: ['visitChange', later],
    visitCancelled: ['visitChange', start],
    visitReminder: ['visitReminder'],
    paymentReceived: ['paymentReceived'],
    overdueReminder: ['overdueReminder'],
    scheduleChange: ['scheduleChange', JSON.stringify(null)],
  };
  const [kind, known = null] = queued[topic];
  const about: Message['about'] = { [ID]: known };
  const message = { recipientId: ID, key: tomorrow, about } as Message;
  const steps = MESSAGE_KINDS[kind].compose(message, { ...setting, wants: () => true });
  const letter = runInMemory(steps, tables, setting).answer!;
  return { subject: letter.subject, text: letterText(letter, business, NAME) };
}
