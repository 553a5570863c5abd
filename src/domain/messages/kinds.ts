/** Whom each kind of mail goes to, and what writes it. */
import type { MessageKind } from '@contracts/messages';
import { overdueLetter } from '../chasing/reminders';
import { statementLetter } from '../chasing/statement';
import { coverLetter, scheduleChangeLetter } from '../crew/mails';
import { get, type Steps } from '../records/steps';
import { invoiceLetter, noteOnInvoice } from './invoices';
import type { Compose, Ended } from './letter';
import { newRequestLetter } from './newRequests';
import { receiptLetter } from './receipts';
import { requestDeclinedLetter, requestReceivedLetter } from './requests';
import type { Recipient } from './topics';
import { visitChangeLetter } from './visitChanges';
import { visitReminderLetter } from './visitReminders';

type FindRecipient = (id: string) => Steps<Recipient | undefined>;

const customer: FindRecipient = (id) => get('customers', id);

const requester: FindRecipient = function* (id) {
  const request = yield* get('requests', id);
  const known = request?.customerId ? yield* customer(request.customerId) : undefined;
  return request && { ...request, mutedMessages: known?.mutedMessages };
};

const member: FindRecipient = function* (id) {
  const found = yield* get('members', id);
  return found?.active ? found : undefined;
};

export const MESSAGE_KINDS: Record<MessageKind, { to: FindRecipient; compose: Compose; ended?: Ended }> = {
  newRequest: { to: member, compose: newRequestLetter },
  requestReceived: { to: requester, compose: requestReceivedLetter },
  requestDeclined: { to: requester, compose: requestDeclinedLetter },
  visitChange: { to: customer, compose: visitChangeLetter },
  visitReminder: { to: customer, compose: visitReminderLetter },
  paymentReceived: { to: customer, compose: receiptLetter },
  overdueReminder: { to: customer, compose: overdueLetter },
  invoice: { to: customer, compose: invoiceLetter, ended: noteOnInvoice },
  statement: { to: customer, compose: statementLetter },
  scheduleChange: { to: member, compose: scheduleChangeLetter },
  cover: { to: member, compose: coverLetter },
};
