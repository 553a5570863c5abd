import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addJob } from '../support/callers';
import { serverForTests } from '../support/server';

const server = serverForTests();

test("a day's list holds its first and its last entry, in the zones furthest from UTC", async () => {
  const edges = { 'Pacific/Kiritimati': '+14:00', 'Pacific/Pago_Pago': '-11:00' };
  for (const [timeZone, offset] of Object.entries(edges)) {
    const owner = await server.newOwner({ timeZone });
    for (const [from, to] of [
      ['03T23:58', '03T23:59'],
      ['04T00:00', '04T00:30'],
      ['04T23:59', '05T00:30'],
    ]) {
      const [clockIn, clockOut] = [from, to].map((time) => `2026-03-${time}:00${offset}`);
      await owner.post('/time-entries', {
        memberId: owner.member.id,
        clockIn,
        clockOut,
        editReason: 'Paper',
      });
    }
    assert.equal((await owner.get('/time-entries?from=2026-03-04&to=2026-03-04')).items.length, 2, timeZone);
  }
});

test("a cleaner's search says nothing about a field that they are not shown, not even by a tombstone", async () => {
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  const { id } = await owner.post('/customers', { name: 'Иванова', email: 'secret@example.com' });
  const job = await addJob(owner, { customerId: id, assigneeIds: [ana.member.id] });
  const found = async (query) => (await ana.get(encodeURI(`/customers?${query}`))).items;
  assert.equal((await found('q=ванов'))[0].id, id);
  assert.deepEqual(await found('q=secret'), []);

  await owner.delete(`/jobs/${job.id}`);
  const since = 'updatedSince=2020-01-01T00:00:00Z';
  assert.deepEqual(await found(`q=secret&${since}`), await found(`q=nothing&${since}`));
});
