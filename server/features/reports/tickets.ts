/** A browser's own download carries no session, so its address holds a signed, short-lived ticket instead. */
import { createHmac, timingSafeEqual } from 'node:crypto';
import { may } from '@/domain/access/roles';
import { MINUTE_MS } from '@/domain/calendar/days';
import type { Viewer } from '@/domain/records/operation';
import { refusal } from '@contracts/refusal';
import { getRecord } from '../../records/select';
import type { Services } from '../../services';

const LASTS_MS = 2 * MINUTE_MS;

function signed(secret: string, ...claims: (string | number)[]): string {
  const text = claims.join('.');
  return `${text}.${createHmac('sha256', secret).update(`archive ${text}`).digest('base64url')}`;
}

export const ticketFor = (secret: string, { business, actor, now }: Viewer): string =>
  signed(secret, business.id, actor.id, Date.parse(now) + LASTS_MS);

/** Whoever asked for the ticket, if they still may have what it gives. */
export async function needHolder({ secret, database, clock }: Services, ticket: string): Promise<Viewer> {
  const expired = refusal('not_found', 'This link has expired. Start the download again.');
  const now = clock();
  const [businessId, memberId, until] = ticket.split('.');
  const [given, right] = [ticket, signed(secret, businessId, memberId, until)].map((text) =>
    Buffer.from(text),
  );
  if (given.length !== right.length || !timingSafeEqual(given, right)) throw expired;
  if (Number(until) < Date.parse(now)) throw expired;

  const scope = { db: database.db, businessId };
  const business = await getRecord(scope, 'businesses', businessId);
  const actor = await getRecord(scope, 'members', memberId);
  if (!business || !actor?.active || !may(actor, 'business:manage')) throw expired;
  return { business, actor, now };
}
