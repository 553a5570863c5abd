/** Finds people and all their records. Unlike other reads, these take in what has been deleted. */
import { sql } from 'drizzle-orm';
import { type Contact, phoneKeyOf } from '@/domain/customers/matching';
import { type RecordsByKind, type Subject, theirs } from '@/domain/erasure/subject';
import type { Where } from '@/domain/records/query';
import { searchTerms } from '@/domain/text/search';
import type { Business } from '@contracts/business';
import type { Customer } from '@contracts/customers';
import { type HeldPerson, type Holdings, MOST_PEOPLE_FOUND } from '@contracts/erasure';
import { byKind, type Kind, KIND_NAMES } from '@contracts/kinds';
import { type Refusal, refusal } from '@contracts/refusal';
import type { BookingRequest } from '@contracts/requests';
import { allOf, anyOf, notDeleted, select, type Selection, toConditions } from '../../records/select';
import type { Scope } from '../../records/storage';

export const nobodyHere = (): Refusal => refusal('not_found', 'That person is not here, or has been erased.');

const STANDING = sql`case when deleted_at is null then 'customer' else 'deleted' end as standing`;
type Standing = Pick<HeldPerson, 'standing'>;

const asPerson = ({
  id,
  standing = 'requester',
  name,
  email = null,
  phone,
  address,
}: (Customer | BookingRequest) & Partial<Standing>): HeldPerson => ({
  id,
  standing,
  name,
  email,
  phone,
  address: address || null,
});

export async function searchPeople(scope: Scope, typed: string): Promise<HeldPerson[]> {
  const selection = {
    conditions: [sql`name <> ''`],
    terms: searchTerms(typed),
    order: { by: 'name' },
    limit: MOST_PEOPLE_FOUND,
  } satisfies Selection<'customers' | 'requests'>;
  const found = await Promise.all([
    select<'customers', Standing>(scope, 'customers', { ...selection, extra: STANDING }),
    select(scope, 'requests', {
      ...selection,
      conditions: [...selection.conditions, sql`status in ('new', 'declined')`],
    }),
  ]);
  return found.flat().slice(0, MOST_PEOPLE_FOUND).map(asPerson);
}

/** Requests with one of these emails or phone numbers, which is how Accept too tells that two are one person. */
async function requestsFrom(scope: Scope, contacts: Contact[], country: string): Promise<BookingRequest[]> {
  const emails = contacts.flatMap(({ email }) => email ?? []);
  const phoneKeys = contacts.flatMap(({ phone }) => phoneKeyOf(phone, country) ?? []);
  // The index of the search text narrows them down. A number's last digits are the same in any spelling.
  const alike: BookingRequest[] = [];
  for (const term of new Set([...emails, ...phoneKeys.map((key) => key.slice(-5))])) {
    alike.push(...(await select(scope, 'requests', { conditions: [], terms: [term] })));
  }
  return alike.filter(
    ({ email, phone }) => emails.includes(email!) || phoneKeys.includes(phoneKeyOf(phone, country)!),
  );
}

const idsOf = (records: { id: string }[]): string[] => [...new Set(records.map(({ id }) => id))];

interface Found {
  person: Omit<Holdings, 'counts'>;
  subject: Subject;
}

async function needCustomer(scope: Scope, { country }: Business, id: string): Promise<Found> {
  const read = (where: Where<'customers'>): Promise<(Customer & Standing)[]> =>
    select(scope, 'customers', { conditions: toConditions('customers', where), extra: STANDING });
  const [named] = await read({ id });
  const holders = named?.standing === 'deleted' ? await read({ mergedIds: { has: id } }) : [];
  // After several merges, the last one kept lists all the others.
  const [kept = named] = holders.sort((a, b) => b.mergedIds!.length - a.mergedIds!.length);
  if (!kept) throw nobodyHere();

  const customerIds = [kept.id, ...kept.mergedIds!];
  const linked = [sql`customer_id = any(${sql.param(customerIds)})`];
  const customers = customerIds.length > 1 ? await read({ id: { in: customerIds } }) : [kept];
  const requests = await select(scope, 'requests', { conditions: linked });
  const unlinked = (await requestsFrom(scope, [...customers, ...requests], country)).filter(
    ({ customerId }) => !customerId,
  );
  const jobs = await select(scope, 'jobs', { conditions: linked });
  return {
    person: { ...asPerson(kept), customerId: null },
    subject: { customerIds, requestIds: idsOf([...requests, ...unlinked]), jobIds: idsOf(jobs) },
  };
}

/** `id` is a customer's or a request's. An accepted request stands for its customer. */
export async function needPerson(scope: Scope, business: Business, id: string): Promise<Found> {
  const [request] = await select(scope, 'requests', { conditions: toConditions('requests', { id }) });
  if (!request || request.status === 'accepted')
    return needCustomer(scope, business, request?.customerId ?? id);
  const others = (await requestsFrom(scope, [request], business.country)).filter(
    ({ status }) => status !== 'accepted',
  );
  return {
    person: { ...asPerson(request), customerId: request.customerId },
    subject: { customerIds: [], requestIds: idsOf([request, ...others]), jobIds: [] },
  };
}

export async function recordsOf(
  scope: Scope,
  subject: Subject,
  which: 'live' | 'deletedToo',
  kinds = KIND_NAMES,
): Promise<RecordsByKind> {
  const records = byKind((): object[] => []);
  for (const kind of kinds) {
    const ways = theirs<Kind>(kind, subject).map((where) => allOf(toConditions(kind, where)));
    const conditions = [anyOf(ways), ...(which === 'live' ? [notDeleted(kind)] : [])];
    if (ways.length > 0) records[kind] = await select(scope, kind, { conditions });
  }
  return records as RecordsByKind;
}
