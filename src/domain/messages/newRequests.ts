/** Tells the admins of a booking request. A reply goes to the customer. */
import type { BookingRequest } from '@contracts/requests';
import { may } from '../access/roles';
import type { Context } from '../records/operation';
import { find, get, need, type Steps } from '../records/steps';
import { preferredTime } from '../requests/timeWindows';
import { formatFor } from '../text/format';
import { type Compose, lines } from './letter';
import { addMessages } from './queue';

/** Every admin gets a mail of their own, apart from one who entered it. */
export function* tellAdmins(
  request: BookingRequest,
  enteredBy: string | undefined,
  context: Context,
): Steps<void> {
  const admins = yield* find('members', {
    role: 'admin',
    active: true,
    email: { not: null },
    id: { not: enteredBy },
  });
  const wanted = admins.map(({ id }) => ({ recipientId: id, key: request.id }));
  yield* addMessages('newRequest', wanted, 'now', context);
}

export const newRequestLetter: Compose = function* ({ recipientId, key }, { business, publicUrl }) {
  const request = yield* get('requests', key!);
  // After a long mail outage, they may no longer be an admin.
  if (!request || !may(yield* need('members', recipientId), 'requests:manage')) return null;

  const facts = Object.entries({
    Name: request.name,
    Phone: request.phone,
    Email: request.email,
    Address: request.address,
    Service: request.serviceType,
    'Preferred date': preferredTime(request, formatFor(business).day),
    Photos: request.photoKeys.length,
    Notes: request.notes,
  }).flatMap(([label, value]) => (value ? `${label}: ${value}` : []));

  return {
    subject: `New booking request from ${request.name}`,
    replyTo: request.email,
    // Our link comes before anything that a stranger typed.
    paragraphs: [
      lines(
        `${business.name} has a new booking request. Accept or decline it here:`,
        `${publicUrl}/app/requests/${request.id}`,
      ),
      lines(...facts),
    ],
  };
};
