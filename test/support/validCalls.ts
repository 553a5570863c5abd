/**
 * A call that succeeds, for any route that takes input. It is made from the OpenAPI description with every field
 * filled in, so the tests that spoil one field, or type markup into all, cover a new field without being told.
 */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addDays } from '@/domain/calendar/days';
import { newId } from '@dev/standIns/stripe/objects';
import { newEmail } from './callers';
import { fileForm, samplePhoto, upload } from './files';
import { importForm } from './imports';

const BEGAN = new Date().toISOString();
export const day = (fromToday) => addDays(BEGAN, fromToday);
const tinyPhoto = () => samplePhoto({ width: 8, height: 8 });

/** Each has a `name` like `POST /jobs/{id}/ticks`, and the schema of its `input`: its query or its body, if any. */
export async function describedRoutes(server) {
  const { paths } = await server.stranger().get('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, { requestBody, parameters = [] }]) => {
      const query = parameters.filter((parameter) => parameter.in === 'query');
      const properties = Object.fromEntries(query.map(({ name, schema }) => [name, schema]));
      const inQuery = query.length > 0;
      const input = inQuery
        ? { type: 'object', properties }
        : requestBody?.content['application/json']?.schema;
      const method = verb.toUpperCase();
      return { name: `${method} ${path}`, method, path, input, inQuery };
    }),
  );
}

/** By a field's name, or the end of its path, where its schema does not say enough. Undefined leaves it out. */
const fieldValues = ({ owner, shared, text }) => ({
  'email replyToEmail': newEmail,
  phone: () => `202 555 0143 ${text()}`.slice(0, 40),
  currency: () => 'USD',
  country: () => 'US',
  timeZone: () => 'UTC',
  role: () => 'staff',
  startTime: () => '09:00',
  count: () => 2,
  weekdays: () => new Date(day(2)).getUTCDay(),
  limit: () => 100,
  'after cursor seen sheet columns until dayOfMonth nth': () => undefined,
  taxNames: () => ({ 1: text() }),
  on: () => ({ requestReceived: true }),
  mutedMessages: () => text(),
  'priceMinor unitPriceMinor hourlyWageMinor wageRateMinor': () => 8000,
  customerId: () => shared('/customers'),
  jobId: () => shared('/jobs'),
  seriesId: () => shared('/series'),
  'memberId assigneeId assigneeIds': () => owner.member.id,
  'toMemberId standInId': () => shared('/members'),
  'attachmentKeys photoKeys keys fileKey logoKey': () => shared('/media'),
  'from receivedOn': () => day(-5),
  to: () => day(20),
  start: () => `${day(2)}T09:00:00Z`,
  end: () => `${day(2)}T11:00:00Z`,
  'clockIn at updatedSince': () => `${day(-3)}T09:00:00Z`,
  'breaks.start': () => `${day(-3)}T10:00:00Z`,
  'breaks.end': () => `${day(-3)}T10:30:00Z`,
  clockOut: () => `${day(-3)}T12:00:00Z`,
});

const csvOf = (...rows) =>
  importForm(rows.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`)).join('\n'));

const knownName = async (make) => (await make('/customers', { name: `Helen ${randomUUID()}` })).name;

async function sent({ make, owner }) {
  const invoice = await make('/invoices');
  await owner.post(`/invoices/${invoice.id}/payment-link`);
  return invoice;
}

async function completed({ make, owner }) {
  const { id } = await make('/jobs', { start: `${day(-3)}T09:00:00Z`, end: `${day(-3)}T11:00:00Z` });
  for (const status of ['in_progress', 'completed']) await owner.patch(`/jobs/${id}`, { status });
  return id;
}

async function clockedOut({ owner }) {
  const running = (await owner.get('/time-entries')).items.find(({ clockOut }) => !clockOut);
  if (running) await owner.post(`/time-entries/${running.id}/clock-out`);
}

async function onTheClock(tools) {
  await clockedOut(tools);
  const { id } = await tools.owner.post('/time-entries/clock-in', { at: `${day(-3)}T08:00:00Z` });
  return { params: { id } };
}

/** A past pay period that is open. */
async function payPeriod({ owner, succeed, shared }) {
  await shared('payroll', async () => {
    await succeed('PUT /business/payroll');
    await succeed('POST /time-entries', {
      clockIn: `${day(-40)}T09:00:00Z`,
      clockOut: `${day(-40)}T10:00:00Z`,
      breaks: [],
    });
  });
  for (const { id } of (await owner.get('/pay-runs')).items)
    await owner.send('POST', `/pay-runs/${id}/reopen`, { reason: 'Again' });
  const { from, to } = await owner.get(`/payroll?day=${day(-40)}`);
  return { from, to, wageMinor: 8000 };
}

const atToken = async (tools) => ({ params: { token: (await sent(tools)).publicToken } });

/** What a route needs beyond that: records in some state, fields that agree, a file, or another caller. */
const ARRANGED = {
  async 'POST /auth/sign-in'({ server }) {
    const [caller, email] = [server.stranger(), newEmail()];
    await caller.post('/auth/sign-in', { email });
    return { caller, input: { email, code: server.lastCodeFor(email) } };
  },
  'POST /businesses': async ({ server }) => ({ caller: await server.signIn() }),
  'POST /auth/join': async ({ server, owner }) => ({
    caller: await server.signIn(),
    input: { inviteCode: owner.business.inviteCode },
  }),
  async 'DELETE /me'({ server }) {
    const caller = await server.signIn();
    return { caller, input: { email: caller.email } };
  },
  async 'DELETE /business'({ server }) {
    const caller = await server.newOwner();
    return { caller, input: { name: caller.business.name } };
  },
  'PUT /business/payments': () => ({ input: { secretKey: newId('rk_test'), webhookSecret: newId('whsec') } }),
  'PUT /business/payroll': () => ({
    input: {
      startsOn: day(-40),
      weeklyOvertimeMinutes: 2_400,
      dailyOvertimeMinutes: 480,
      overtimePercent: 150,
    },
  }),
  'PUT /invoices/next-number': async ({ owner }) => ({ input: await owner.get('/invoices/next-number') }),
  // A cursor from before a change is answered at once.
  async 'GET /sync/wait'({ owner, make }) {
    const { cursor } = await owner.get('/sync');
    await make('/customers');
    return { input: { cursor } };
  },

  'POST /media': async () => ({ input: { slug: undefined }, file: fileForm(await tinyPhoto()) }),
  async 'POST /public/{slug}/requests'({ server, owner: { business } }) {
    const caller = server.stranger();
    return { caller, input: { photoKeys: [await upload(caller, tinyPhoto(), { slug: business.slug })] } };
  },
  'POST /requests/{id}/accept': () => ({ input: { jobId: randomUUID() } }),
  async 'POST /jobs/{id}/ticks'({ make }) {
    const { id, checklist } = await make('/jobs');
    return { params: { id }, input: { task: checklist[0] } };
  },
  'POST /customers/{id}/merge': async ({ make }) => ({ input: { otherId: (await make('/customers')).id } }),
  async 'POST /series/{id}/edit'({ make, owner }) {
    const { id } = await make('/series');
    return { params: { id }, input: { visitId: (await owner.get(`/jobs?seriesId=${id}`)).items[0].id } };
  },
  async 'POST /series/{id}/resume'({ make, owner }) {
    const { id } = await make('/series');
    await owner.post(`/series/${id}/pause`, { from: day(1), to: day(20) });
    return { params: { id }, input: { from: day(5) } };
  },
  'POST /jobs/whole-day': () => ({ input: { moveTo: day(3) } }),
  'POST /absences': async ({ make }) => ({ input: { memberId: (await make('/members')).id } }),
  async 'POST /absences/{id}/cover'({ make, owner }) {
    const { id, memberId } = await make('/absences');
    const job = await make('/jobs', { assigneeIds: [memberId] });
    return { params: { id }, input: { visits: [{ jobId: job.id, standInId: owner.member.id }] } };
  },
  async 'POST /schedule-notices/seen'({ server, owner, make }) {
    const caller = await server.newMember(owner);
    await make('/jobs', { assigneeIds: [caller.member.id], start: `${day(1)}T09:00:00Z` });
    const [{ id, latest }] = (await caller.get('/schedule-notices')).items;
    return { caller, input: { notices: [{ id, seen: latest }] } };
  },

  'POST /time-entries/clock-in': async (tools) => ({
    input: { previousId: (await onTheClock(tools)).params.id },
  }),
  'POST /time-entries/{id}/clock-out': onTheClock,
  'POST /time-entries/{id}/start-break': onTheClock,
  'POST /time-entries/{id}/end-break': onTheClock,
  'POST /time-claims': async ({ shared }) => ({ input: { entryId: await shared('/time-entries') } }),
  'POST /pay-runs': async (tools) => ({ input: await payPeriod(tools) }),
  'GET /payroll': async (tools) => ({ input: { day: (await payPeriod(tools)).from } }),
  'GET /payroll/gusto.csv': (tools) => ARRANGED['GET /payroll'](tools),

  async 'POST /invoices'({ make, text }) {
    const { id: jobId } = await make('/jobs');
    return { input: { jobId, lines: [{ description: text(), qty: 1, unitPriceMinor: 8000, jobId }] } };
  },
  'PATCH /invoices/{id}': (tools) => ARRANGED['POST /invoices'](tools),
  'POST /invoices/{id}/payments': async (tools) => ({ params: await sent(tools) }),
  'POST /invoices/{id}/write-off': async (tools) => ({ params: await sent(tools) }),
  'POST /customers/{id}/payments': async (tools) => ({ params: { id: (await sent(tools)).customerId } }),
  'POST /payments/{id}/reverse': async ({ succeed }) => ({
    params: await succeed('POST /invoices/{id}/payments'),
  }),
  'POST /invoices/batch': async (tools) => ({
    input: {
      invoices: [{ jobIds: [await completed(tools)], totalMinor: 8660, cashReportIds: [randomUUID()] }],
    },
  }),
  'POST /invoices/unbilled/dismiss': async (tools) => ({ input: { jobIds: [await completed(tools)] } }),
  async 'POST /cash-reports/{id}/record'(tools) {
    await sent(tools);
  },
  'GET /pay/{token}': atToken,
  'GET /public/invoices/{token}/checkout': atToken,
  'POST /exports/invoices/done': async (tools) => ({ input: { invoiceIds: [(await sent(tools)).id] } }),
  'GET /public/archive': async ({ owner }) => ({
    input: { ticket: (await owner.post('/exports/archive')).path.split('=')[1] },
  }),

  'POST /imports/customers': ({ text }) => ({
    input: { preview: 'false' },
    file: csvOf(['Name', 'Address', 'Notes'], [text(), text(), text()]),
  }),
  'POST /imports/schedules': async ({ text, make }) => ({
    input: { preview: 'false' },
    file: csvOf(
      ['Customer', 'Service', 'First date', 'Start time', 'Duration', 'Repeats'],
      [await knownName(make), text(), day(2), '9:00', '2 hours', 'monthly'],
    ),
  }),
  'POST /imports/invoices': async ({ text, make }) => ({
    input: { preview: 'false' },
    file: csvOf(
      ['Invoice', 'Customer', 'Date', 'Due date', 'Total'],
      [text(), await knownName(make), day(-3), day(20), '120'],
    ),
  }),
};

/** A new business, with the means to call its routes. `typed` goes into every field of free text. */
export async function validCalls(server, routes, typed) {
  const owner = await server.newOwner({ name: typed, ownerName: typed, timeZone: 'UTC' });
  const made = new Map();
  let count = 0;

  const tools = {
    server,
    owner,
    succeed,
    /** Numbered, since some names must not repeat. */
    text: () => `${typed} ${++count}`,
    make: (list, fields = {}) => succeed(`POST ${list}`, fields),
    /** The id of one record of a list, made when it is first asked for. */
    async shared(list, make = () => tools.make(list)) {
      if (!made.has(list)) made.set(list, make());
      const record = await made.get(list);
      return record?.id ?? record?.key;
    },
  };
  const values = new Map(
    Object.entries(fieldValues(tools)).flatMap(([names, value]) =>
      names.split(' ').map((name) => [name, value]),
    ),
  );

  async function filled(schema, path, given = {}) {
    const { anyOf, type, format, properties = {}, minimum = 0 } = schema;
    if (anyOf) return filled(anyOf[0], path);
    if (type === 'array') return [await filled(schema.items, path)];
    const known = values.get(path.slice(-2).join('.')) ?? values.get(path.at(-1));
    if (known) return known();
    if (schema.enum) return schema.enum[0];
    if (type === 'string')
      return format === 'uuid' ? randomUUID() : format === 'date' ? day(2) : tools.text();
    if (type !== 'object') return type === 'boolean' ? false : Math.max(1, minimum);
    const fields = {};
    for (const [name, part] of Object.entries(properties))
      fields[name] = name in given ? given[name] : await filled(part, [...path, name]);
    return fields;
  }

  /** Makes all that the call needs, and answers with `{params, input}` and a `send` that takes other ones. */
  async function prepare(name, fields = {}) {
    const { method, path, inQuery, ...route } = routes.find((other) => other.name === name);
    const { caller = owner, file, ...arranged } = (await ARRANGED[name]?.(tools)) ?? {};
    const input = await filled(route.input, [], { ...arranged.input, ...fields });
    const params = { slug: owner.business.slug, ...arranged.params };
    if (path.includes('{id}')) params.id ??= (await tools.make(path.split('/{id}')[0])).id;
    if (path.includes('{key}')) params.key = await tools.shared('/media');
    const address = path.replace(/\{(\w+)\}/g, (_, param) => params[param]);

    function send(given = input) {
      if (!inQuery) return caller.send(method, address, given);
      const pairs = Object.entries(given).flatMap(([key, value]) =>
        [value ?? []].flat().map((one) => [key, one]),
      );
      return caller.send(method, `${address}?${new URLSearchParams(pairs)}`, file);
    }
    return { input, send };
  }

  async function succeed(name, fields = {}) {
    const { status, body } = await (await prepare(name, fields)).send();
    assert.ok(status < 300, `${name} answered ${status}, so validCalls.ts must arrange it: ${body.message}`);
    assert.deepEqual(body.problems ?? [], [], `${name} left rows out.`);
    return body;
  }

  return { ...tools, prepare };
}
