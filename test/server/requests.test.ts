import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/callers';
import { samplePhoto, upload } from '../support/files';
import { serverForTests } from '../support/server';

const server = serverForTests();

const NORA = { name: 'Nora Ellison', phone: '(202) 555-0143' };
const TIMES = { start: '2027-03-05T14:00:00.000Z', end: '2027-03-05T16:00:00.000Z' };

async function accepted(owner, request, job = {}) {
  const { id } = await owner.post('/requests', request);
  return owner.post(`/requests/${id}/accept`, { ...TIMES, ...job });
}

test("accepting makes a customer, and a job with the request's details and photos", async () => {
  const owner = await server.newOwner();
  const { slug } = owner.business;
  const photoKeys = [await upload(server.stranger(), samplePhoto(), { slug })];
  const details = { address: '142 Anchor Lane', serviceType: 'Deep clean', notes: 'A friendly dog.' };
  const { id } = await server.stranger().post(`/public/${slug}/requests`, { ...NORA, ...details, photoKeys });

  const { status, body } = await owner.send('POST', `/requests/${id}/accept`, TIMES);
  const { request, job, customer } = body;
  assert.equal(status, 201);
  assert.deepEqual(customer, { ...customer, ...NORA, address: details.address });
  assert.deepEqual(job, {
    ...job,
    ...details,
    customerId: customer.id,
    requestId: id,
    attachmentKeys: photoKeys,
  });
  assert.deepEqual([request.status, request.jobId], ['accepted', job.id]);
  assert.deepEqual((await owner.get(`/requests?customerId=${customer.id}`)).items, [request]);
});

test('a customer is matched by email, else by phone however it is spelled, and nothing is overwritten', async () => {
  const owner = await server.newOwner();
  const byPhone = await owner.post('/customers', {
    name: 'N. Ellison',
    phone: '+1 202 555 0143',
    address: '9 Old Rd',
  });
  const byEmail = await owner.post('/customers', { name: 'Nora E.', email: 'nora@example.com' });

  assert.deepEqual(
    (await accepted(owner, { ...NORA, email: ' Nora@Example.com', address: '1 New St' })).customer,
    byEmail,
  );
  const { customer, job } = await accepted(owner, { ...NORA, email: 'other@example.com' });
  assert.deepEqual([customer, job.address], [byPhone, '9 Old Rd']);
  assert.deepEqual((await owner.get('/customers')).items, [byPhone, byEmail]);
});

test('blanks never match', async () => {
  const owner = await server.newOwner();
  await owner.post('/customers', { name: 'Walk-in', email: '', phone: '' });
  await accepted(owner, { ...NORA, email: '' });
  await accepted(owner, { name: 'Felix Grant', email: 'felix@example.com', phone: ' ' });
  assert.equal((await owner.get('/customers')).items.length, 3);
});

test('in place of the match an admin can choose another customer, or a new one', async () => {
  const owner = await server.newOwner();
  await owner.post('/customers', NORA);
  const landlord = await owner.post('/customers', { name: 'Tidewater Lettings' });
  const [newCustomerId, jobId] = [randomUUID(), randomUUID()];

  assert.equal((await accepted(owner, NORA, { customerId: landlord.id })).request.customerId, landlord.id);
  const { job } = await accepted(owner, NORA, { newCustomerId, jobId });
  assert.deepEqual([job.id, job.customerId], [jobId, newCustomerId]);
});

test('two admins who accept the same request get one job', async () => {
  const owner = await server.newOwner();
  const partner = await server.newMember(owner, { role: 'admin' });
  const { id } = await owner.post('/requests', NORA);

  const answers = await Promise.all(
    [owner, partner].map((admin) => admin.send('POST', `/requests/${id}/accept`, TIMES)),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  assert.equal((await owner.get('/jobs')).items.length, 1);
  assert.equal((await owner.get('/customers')).items.length, 1);
});

test('an accept that is refused leaves no customer behind, and the request new', async () => {
  const [owner, rival] = [await server.newOwner(), await server.newOwner()];
  const theirs = await rival.post('/customers', NORA);
  const { id } = await owner.post('/requests', NORA);

  assertRefused(await owner.send('POST', `/requests/${id}/accept`, { ...TIMES, end: TIMES.start }), 400);
  assertRefused(await owner.send('POST', `/requests/${id}/accept`, { ...TIMES, customerId: theirs.id }), 404);
  assert.deepEqual((await owner.get('/customers')).items, []);
  assert.equal((await owner.get(`/requests/${id}`)).status, 'new');
});

test("a declined request keeps its reason in the customer's history, and must be reopened to be accepted", async () => {
  const owner = await server.newOwner();
  const customer = await owner.post('/customers', NORA);
  const { id } = await owner.post('/requests', NORA);

  await owner.post(`/requests/${id}/decline`, { reason: 'Fully booked' });
  const [request] = (await owner.get(`/requests?customerId=${customer.id}&status=declined`)).items;
  assert.equal(request.declineReason, 'Fully booked');
  assertRefused(await owner.send('POST', `/requests/${id}/accept`, TIMES), 409, 'wrong_status');

  assert.equal((await owner.post(`/requests/${id}/reopen`)).declineReason, null);
  await owner.post(`/requests/${id}/accept`, TIMES);
});

test('an accepted request can be neither declined nor reopened', async () => {
  const owner = await server.newOwner();
  const { request } = await accepted(owner, NORA);
  assertRefused(await owner.send('POST', `/requests/${request.id}/decline`), 409, 'wrong_status');
  assertRefused(await owner.send('POST', `/requests/${request.id}/reopen`), 409, 'wrong_status');
});
