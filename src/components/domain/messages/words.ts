import type { Status } from '@/components/ui';
import { isOn } from '@/domain/messages/topics';
import type { Business } from '@contracts/business';
import type { Message, MessageKind, Topic } from '@contracts/messages';

export const TOPICS: Record<Topic, { title: string; when: string }> = {
  requestReceived: { title: 'Request received', when: 'As soon as it arrives' },
  requestDeclined: { title: 'Request declined', when: 'Without your reason' },
  visitConfirmed: { title: 'Visit confirmed', when: 'When you book a visit or a series' },
  visitMoved: { title: 'Visit moved', when: 'When its day or start time changes' },
  visitCancelled: { title: 'Visit cancelled', when: 'When you cancel, skip or delete it' },
  visitReminder: { title: 'Visit reminder', when: 'On the morning of the day before' },
  paymentReceived: { title: 'Payment received', when: 'Paid online, or recorded by you' },
  overdueReminder: { title: 'Overdue reminder', when: 'Stops when the invoice is paid' },
  scheduleChange: { title: 'Schedule changed', when: 'When their next two days change' },
};

export const CUSTOMER_TOPICS = {
  requests: ['requestReceived', 'requestDeclined'],
  visits: ['visitConfirmed', 'visitMoved', 'visitCancelled', 'visitReminder'],
  money: ['paymentReceived', 'overdueReminder'],
} satisfies Record<string, Topic[]>;

const KINDS: Record<MessageKind, { title: string }> = {
  ...TOPICS,
  newRequest: { title: 'New booking request' },
  visitChange: { title: 'Change to visits' },
  invoice: { title: 'Invoice' },
  statement: { title: 'Statement' },
  cover: { title: 'Cover' },
};

/** A mail has no subject until it is written. */
export const subjectOf = ({ mail, kind }: Message): string => mail?.subject ?? KINDS[kind].title;

export const MESSAGE_STATUS: Record<Message['state'], Status> = {
  queued: { label: 'Queued', icon: 'time', tone: 'amber' },
  sending: { label: 'Sending', icon: 'time', tone: 'amber' },
  sent: { label: 'Sent', icon: 'paper-plane', tone: 'blue' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'red' },
  dismissed: { label: 'Not sent', icon: 'close-circle', tone: 'grey' },
};

export const PROBLEMS: Record<NonNullable<Message['problem']>, string> = {
  refused: 'The mail server refused it. Check the address, then try again.',
  deferred: 'The mail server kept putting it off. Their mailbox may be full.',
  unreachable: 'The mail server could not be reached.',
};

/** The kinds of mail that the business sends to customers. */
export const topicsInUse = (business: Business): Topic[] =>
  Object.values(CUSTOMER_TOPICS)
    .flat()
    .filter((topic) => isOn(business, topic));
