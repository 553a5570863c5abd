/**
 * Mail about a booking request. Anyone can type any address into the form, so these repeat nothing that was
 * typed there: otherwise a stranger could send their own words in the business's name.
 */
import type { Business } from '@contracts/business';
import type { BookingRequest } from '@contracts/requests';
import type { Context } from '../records/operation';
import { need, type Steps } from '../records/steps';
import { formatFor } from '../text/format';
import { type Compose, type Letter, lines } from './letter';
import { queueMessages } from './queue';
import { isOn } from './topics';

const requestReceivedWords = (
  { serviceType, preferredDate }: Pick<BookingRequest, 'serviceType' | 'preferredDate'>,
  business: Business,
): Letter => ({
  subject: `${business.name} has your booking request`,
  nameless: true,
  paragraphs: [
    'Thank you for your booking request. Nothing is booked yet: we will be in touch to confirm a time.',
    lines(
      business.serviceTypes.includes(serviceType) && `Service: ${serviceType}`,
      preferredDate && `Preferred date: ${formatFor(business).day(preferredDate)}`,
    ),
  ],
});

/** The reason for declining is the office's own note, so it stays out. */
const requestDeclinedWords = (business: Business): Letter => ({
  subject: `About your booking request to ${business.name}`,
  nameless: true,
  paragraphs: [
    'Thank you for your booking request. We are sorry that we cannot take it on this time.',
    'You are welcome to ask us again.',
  ],
});

export const requestReceivedLetter: Compose = function* ({ recipientId }, { business, wants }) {
  const request = yield* need('requests', recipientId);
  return wants('requestReceived') && request.status === 'new'
    ? requestReceivedWords(request, business)
    : null;
};

export const requestDeclinedLetter: Compose = function* ({ recipientId }, { business, wants }) {
  const { status } = yield* need('requests', recipientId);
  return wants('requestDeclined') && status === 'declined' ? requestDeclinedWords(business) : null;
};

export function* hearOfRequest(
  { before, after }: { before?: BookingRequest; after?: BookingRequest },
  context: Context,
): Steps<void> {
  if (!after?.email || after.status === before?.status) return;
  const wanted = [{ recipientId: after.id, key: after.status }];
  if (!before && isOn(context.business, 'requestReceived')) {
    yield* queueMessages('requestReceived', wanted, 'now', context);
  }
  if (after.status === 'declined' && isOn(context.business, 'requestDeclined')) {
    yield* queueMessages('requestDeclined', wanted, 'whenQuiet', context);
  }
}
