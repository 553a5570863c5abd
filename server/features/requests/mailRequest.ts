import { may } from '@/domain/access/roles';
import { preferredTime } from '@/domain/requests/timeWindows';
import { formatFor } from '@/domain/text/format';
import { getRecord } from '../../records/select';
import type { Services } from '../../services';

/** Tells one admin of a new request. A reply goes to the customer. */
export async function mailRequest(
  { database: { db }, mail, publicUrl, log }: Services,
  { businessId, requestId, memberId }: Record<'businessId' | 'requestId' | 'memberId', string>,
): Promise<void> {
  const scope = { db, businessId };
  const [business, request, admin] = await Promise.all([
    getRecord(scope, 'businesses', businessId),
    getRecord(scope, 'requests', requestId),
    getRecord(scope, 'members', memberId),
  ]);
  // After a long mail outage, they may no longer be an admin.
  if (!business || !request || !admin?.email || !admin.active || !may(admin, 'requests:manage')) return;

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

  await mail
    .send({
      id: `${requestId}.${memberId}`,
      to: admin.email,
      replyTo: request.email,
      subject: `New booking request from ${request.name}`,
      // Our link comes before anything that a stranger typed.
      text: `${business.name} has a new booking request. Accept or decline it here:\n${publicUrl}/app/requests/${requestId}\n\n${facts.join('\n')}\n`,
    })
    .catch((error: Error & { permanent?: boolean }) => {
      if (!error.permanent) throw error;
      log.warn(`The mail about a booking request was refused for good: ${error.message}`);
    });
}
