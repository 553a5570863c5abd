/** The routes of people without a membership: signing in, newcomers and customers. */
import { randomInt, randomUUID } from 'node:crypto';
import { present } from '@/domain/access/present';
import { uniqueSlug } from '@/domain/business/codes';
import { foundBusiness } from '@/domain/business/founding';
import { addMs, HOUR_MS } from '@/domain/calendar/days';
import { asOf } from '@/domain/kinds';
import { joinTeam } from '@/domain/members/joining';
import { notFound } from '@/domain/records/steps';
import { addRequest } from '@/domain/requests/operations';
import { accountEndpoints } from '@contracts/accounts';
import { invoiceEndpoints } from '@contracts/invoices';
import { refusal } from '@contracts/refusal';
import { bookingEndpoints } from '@contracts/requests';
import { fakeBusiness } from './business';

const BOOKINGS_AN_HOUR = 5;

/** The first record of any business that passes the test, with its business. */
export function findIn(stores, kind, test) {
  const store = stores.find(({ all }) => all(kind).some(test));
  return { store, record: store?.all(kind).find(test) };
}

export const membershipOf = (stores, person) =>
  findIn(stores, 'members', ({ userId, active }) => userId === person.userId && active);

export function openRoutes({ stores, sessions, codes, clock }) {
  const userIds = new Map();
  const bookings = [];

  function identityOf(person) {
    const { store, record } = membershipOf(stores, person);
    const viewer = store?.context(record.id);
    return {
      member: record ?? null,
      business: viewer ? present('businesses', viewer.business, viewer) : null,
    };
  }

  function signIn({ email, code, device = null }) {
    if (code === undefined) {
      codes.set(email, String(randomInt(100_000, 1_000_000)));
      return {};
    }
    if (codes.get(email) !== code) throw refusal('wrong_code', 'That code is wrong or has expired.');
    codes.delete(email);
    if (!userIds.has(email)) userIds.set(email, randomUUID());
    const token = randomUUID();
    sessions.set(token, { email, userId: userIds.get(email), id: randomUUID(), device, createdAt: clock() });
    return { token, ...identityOf(sessions.get(token)) };
  }

  const entering = (enter) => (input, person) => {
    if (identityOf(person).member) throw refusal('already_member', 'You already belong to a business.');
    enter(input, person);
    return identityOf(person);
  };

  function found(input, owner) {
    const store = fakeBusiness(clock);
    store.write(
      foundBusiness(input, {
        id: store.id,
        slug: uniqueSlug(input.name, store.id),
        owner,
        newId: randomUUID,
      }),
    );
    stores.push(store);
  }

  function storeWith(field, value, message) {
    const { store } = findIn(stores, 'businesses', (business) => business[field] === value);
    if (!store) throw refusal('not_found', message);
    return store;
  }
  const storeAt = (slug) => storeWith('slug', slug, 'This booking link is not active');

  function join({ inviteCode, name }, person) {
    const store = storeWith('inviteCode', inviteCode, 'That invite code is not active.');
    store.write(joinTeam(person, name, store.context()));
  }

  function book({ slug, ...input }) {
    const store = storeAt(slug);
    const recent = bookings.filter(
      (booking) => booking.slug === slug && booking.at > addMs(clock(), -HOUR_MS),
    );
    if (recent.length >= BOOKINGS_AN_HOUR)
      throw refusal('rate_limited', 'Too many booking requests.', { retryAfter: HOUR_MS / 1_000 });
    const { id } = store.write(addRequest(input, store.context()));
    bookings.push({ slug, at: clock() });
    return { id };
  }

  function invoiceSummary({ token }) {
    const { store, record } = findIn(
      stores,
      'invoices',
      ({ publicToken, parties }) => publicToken === token && parties,
    );
    if (!store) throw notFound('invoices');
    const { currency, paymentInstructions } = store.context().business;
    return invoiceEndpoints.summary.answer.parse({
      ...asOf('invoices', record, store.context()),
      businessName: record.parties.from.name,
      customerName: record.parties.to.name,
      currency,
      paymentInstructions,
    });
  }

  return [
    [accountEndpoints.signIn, 'anyone', signIn],
    [accountEndpoints.me, 'person', (_input, person) => identityOf(person)],
    [accountEndpoints.signOut, 'person', (_input, { token }) => (sessions.delete(token), null)],
    [accountEndpoints.createBusiness, 'person', entering(found)],
    [accountEndpoints.join, 'person', entering(join)],
    [
      bookingEndpoints.read,
      'anyone',
      ({ slug }) => bookingEndpoints.read.answer.parse(storeAt(slug).context().business),
    ],
    [bookingEndpoints.submit, 'anyone', book],
    [invoiceEndpoints.summary, 'anyone', invoiceSummary],
  ];
}
