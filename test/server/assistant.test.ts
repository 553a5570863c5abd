import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { chatAssistant } from '@server/adapters/assistant';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';

let assistant;
const standIn = () =>
  chatAssistant({ ASSISTANT_URL: server.standIns.assistant.url, ASSISTANT_MODEL: 'stand-in' });
const server = serverForTests({ assistant: { answer: (...question) => assistant.answer(...question) } });

/** The real adapter, in front of an endpoint that answers as it is told to. */
async function endpointThat(respond, timeoutMs) {
  const endpoint = createServer((_request, response) => respond(response)).listen(0, '127.0.0.1');
  await once(endpoint, 'listening');
  after(() => endpoint.close().closeAllConnections());
  return chatAssistant(
    { ASSISTANT_URL: `http://127.0.0.1:${endpoint.address().port}/v1`, ASSISTANT_MODEL: 'm' },
    timeoutMs,
  );
}
const says =
  (message, finish_reason = 'stop') =>
  (response) =>
    response.end(JSON.stringify({ choices: [{ message, finish_reason }] }));

test("the endpoint receives figures and the chosen customer's name, and nothing private", async () => {
  assistant = standIn();
  server.setTime('2027-01-14T17:00:00Z');
  const owner = await server.newOwner({ name: 'PRIVATE business', ownerName: 'PRIVATE owner' });
  const ana = await server.newMember(owner, { name: 'PRIVATE cleaner' });
  const contact = {
    email: 'private@example.com',
    phone: '202 555 0143',
    address: 'PRIVATE street',
    notes: 'PRIVATE door code',
  };
  const other = await owner.post('/customers', { name: 'PRIVATE neighbour' });
  const request = await server
    .stranger()
    .post(`/public/${owner.business.slug}/requests`, { name: 'Helen Marsh', ...contact });
  const { job, customer } = await owner.post(`/requests/${request.id}/accept`, {
    title: 'PRIVATE title',
    serviceType: 'PRIVATE service',
    start: '2027-01-13T14:00:00Z',
    end: '2027-01-13T16:00:00Z',
    priceMinor: 9550,
    assigneeIds: [ana.member.id],
  });
  for (const status of ['in_progress', 'completed']) await owner.patch(`/jobs/${job.id}`, { status });
  await addJob(owner, { customerId: other.id, start: '2027-01-15T14:00:00Z' });
  await owner.post('/time-entries', {
    memberId: ana.member.id,
    clockIn: job.start,
    clockOut: '2027-01-13T16:30:00Z',
    editReason: 'PRIVATE reason',
  });
  const lines = [{ description: 'PRIVATE line', qty: 1, unitPriceMinor: 9550 }];
  const invoice = await owner.post('/invoices', {
    customerId: customer.id,
    lines,
    dueDate: '2027-01-13',
    notes: 'PRIVATE note',
  });
  await owner.post(`/invoices/${invoice.id}/payment-link`);
  await owner.post(`/invoices/${invoice.id}/payments`, { amountMinor: 338, note: 'PRIVATE cheque' });
  await owner.post('/assistant', { prompt: 'Draft a follow-up', customerId: other.id });

  const { response } = await owner.post('/assistant', {
    prompt: 'Draft a follow-up',
    customerId: customer.id,
  });
  await owner.post('/assistant', { prompt: 'Summarise this week' });
  const [followUp, summary] = server.standIns.assistant.received.slice(-2);
  assert.doesNotMatch(
    JSON.stringify([followUp, summary]),
    new RegExp(`private|@|555|${invoice.publicToken}|${owner.business.inviteCode}`, 'i'),
  );
  assert.doesNotMatch(JSON.stringify(summary), /Helen/);
  assert.match(response, /Hi Helen.*Jan 13, 2027.*\$100\.00.*stand-in/s);
  assert.deepEqual(server.mailsTo(contact.email), []);

  const { periods, invoices } = JSON.parse(summary.messages[0].content.split('\n').at(-1));
  assert.deepEqual(periods.thisWeek, {
    dates: 'Jan 10 – Jan 16, 2027',
    jobs: { scheduled: 1, inProgress: 0, completed: 1, cancelled: 0, unassigned: 1 },
    valueOfCompletedJobs: '$95.50',
    hoursWorked: '2.50',
    wages: '$50.00',
    paymentsReceived: '$3.38',
  });
  assert.deepEqual([invoices.overdue, invoices.notYetDue.count], [{ count: 1, balance: '$100.00' }, 0]);
});

test('each admin has their own history, and a repeated question is not put twice', async () => {
  assistant = standIn();
  const owner = await server.newOwner();
  const partner = await server.newMember(owner, { role: 'admin' });
  const ask = () =>
    owner.post('/assistant', { prompt: 'Unpaid invoices summary' }, { 'Idempotency-Key': 'once' });
  const first = await ask();
  const calls = server.standIns.assistant.received.length;
  assert.deepEqual([await ask(), server.standIns.assistant.received.length], [first, calls]);
  assert.deepEqual((await owner.get('/assistant/messages')).items, [first]);
  assert.deepEqual((await partner.get('/assistant/messages')).items, []);
});

test('a time-out, an error, a refusal, an empty reply or no configuration is "Assistant unavailable"', async () => {
  const owner = await server.newOwner();
  const failing = [
    chatAssistant({}),
    await endpointThat(() => {}, 50),
    await endpointThat((response) =>
      response.writeHead(429).end('{"error": {"code": "insufficient_quota"}}'),
    ),
    await endpointThat((response) => response.end('<html>')),
    await endpointThat(says({ content: null, refusal: 'No.' })),
    await endpointThat(says({ content: 'Half of' }, 'content_filter')),
    await endpointThat(says({ content: ' <think>Still thinking' }, 'length')),
  ];
  for (assistant of failing) {
    const answer = await owner.send('POST', '/assistant', { prompt: 'Hello' });
    assertRefused(answer, 503);
    assert.equal(answer.body.message, 'Assistant unavailable, try again');
  }
  assert.deepEqual((await owner.get('/assistant/messages')).items, []);
});

test("a local model's thoughts are left out, with or without their opening tag", async () => {
  for (const content of ['<think>Hmm</think>\nAll paid.', 'Hmm</think>All paid.']) {
    assert.equal(await (await endpointThat(says({ content }, null))).answer('', 'Hello'), 'All paid.');
  }
});
