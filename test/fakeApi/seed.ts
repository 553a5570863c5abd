/** A small business, made through the `Api` interface, so the same in the fake and on the real server. */
import { addMs, HOUR_MS } from '@/domain/calendar/days';
import { OPERATIONS } from '@/domain/operations';
import { accountEndpoints } from '@contracts/accounts';
import { listEndpoint, recordEndpoint } from '@contracts/lists';
import { newEmail } from '../support/callers';

export async function signedIn({ api, lastCodeFor }, email = newEmail()) {
  await api.call(accountEndpoints.signIn, { email });
  const { token } = await api.call(accountEndpoints.signIn, { email, code: lastCodeFor(email) });
  const call = (endpoint, args = {}, options = {}) => api.call(endpoint, args, { token, ...options });
  return {
    email,
    token,
    call,
    change: (name, args, options = {}) => call(OPERATIONS[name].endpoint, args, options),
    read: (kind, id) => call(recordEndpoint(kind), { id }),
    async list(kind, query = {}) {
      const items = [];
      for (let after; after !== null;) {
        const page = await call(listEndpoint(kind), { limit: 1_000, ...query, after });
        items.push(...page.items);
        after = page.next;
      }
      return items;
    },
  };
}

export async function hire(backend, owner, name, role = 'staff') {
  const person = await signedIn(backend);
  const { member } = await person.call(accountEndpoints.join, {
    inviteCode: owner.business.inviteCode,
    name,
  });
  await owner.change('updateMember', { id: member.id, role, hourlyWageMinor: 2000 });
  return { ...person, ...(await person.call(accountEndpoints.me)) };
}

/** An owner, a cleaner, a customer, and the cleaner's job for that customer in an hour. */
export async function seed(backend) {
  const founder = await signedIn(backend);
  const membership = await founder.call(accountEndpoints.createBusiness, {
    name: 'Harbor Shine Cleaning',
    ownerName: 'Dana Whitfield',
    currency: 'USD',
    defaultTaxRate: 8.25,
    timeZone: 'America/New_York',
  });
  const owner = { ...founder, ...membership };
  const cleaner = await hire(backend, owner, 'Ana Reyes');
  const customer = await owner.change('createCustomer', { name: 'Helen Marsh', phone: '(361) 555-0117' });
  const start = addMs(customer.createdAt, HOUR_MS);
  const visit = { customerId: customer.id, title: 'Standard clean', start, end: addMs(start, 2 * HOUR_MS) };
  const job = await owner.change('createJob', {
    ...visit,
    assigneeIds: [cleaner.member.id],
    priceMinor: 8000,
  });
  return { owner, cleaner, customer, job, visit };
}
