import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { addJob, assertRefused } from '../support/callers';
import { importFile } from '../support/imports';
import { serverForTests } from '../support/server';

const server = serverForTests();
const idsOf = (rows = []) => rows.map(({ id }) => id);
const daysFromNow = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

/** Each call reads to the end, and returns the rows since the last. */
function syncing(person) {
  let cursor;
  return async () => {
    const rows = {};
    for (let more = true; more;) {
      const page = await person.get(cursor ? `/sync?cursor=${cursor}` : '/sync');
      for (const [kind, found] of Object.entries(page.rows)) (rows[kind] ??= []).push(...found);
      ({ cursor, more } = page);
    }
    return rows;
  };
}

test('a first sync brings the working set, and later ones every change', async () => {
  const owner = await server.newOwner();
  const [old, near, far] = await Promise.all(
    [-200, 3, 60].map((days) => addJob(owner, { start: daysFromNow(days) })),
  );
  const sync = syncing(owner);
  assert.deepEqual((await sync()).jobs, [near]);
  assert.deepEqual(await sync(), {});

  const renamed = await owner.patch(`/jobs/${old.id}`, { title: 'Windows' });
  await owner.delete(`/jobs/${far.id}`);
  const { jobs } = await sync();
  assert.deepEqual(jobs, [renamed, { id: far.id, deleted: true, updatedAt: jobs[1].updatedAt }]);
});

test('staff get their own jobs without prices, and only the name and phone of those customers', async () => {
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  const mine = await addJob(owner, { assigneeIds: [ana.member.id] });
  await addJob(owner);
  const { jobs, customers, members, ...rest } = await syncing(ana)();
  assert.deepEqual(
    [idsOf(jobs), idsOf(customers), Object.keys(rest)],
    [[mine.id], [mine.customerId], ['businesses', 'wageRates', 'scheduleNotices']],
  );
  assert.ok(!('priceMinor' in jobs[0]));
  assert.deepEqual(Object.keys(customers[0]).sort(), [
    'businessId',
    'createdAt',
    'id',
    'name',
    'phone',
    'updatedAt',
  ]);
  assert.deepEqual(idsOf(members.filter((member) => 'hourlyWageMinor' in member || 'email' in member)), [
    ana.member.id,
  ]);
});

test('a reassigned job and its customer reach the new cleaner, and leave the former one only', async () => {
  const owner = await server.newOwner();
  const crew = [await server.newMember(owner), await server.newMember(owner), await server.newMember(owner)];
  const job = await addJob(owner, { assigneeIds: [crew[0].member.id] });
  const syncs = crew.map(syncing);
  await Promise.all(syncs.map((sync) => sync()));

  const { updatedAt } = await owner.patch(`/jobs/${job.id}`, { assigneeIds: [crew[1].member.id] });
  const [{ scheduleNotices: _told, ...former }, current, bystander] = await Promise.all(
    syncs.map((sync) => sync()),
  );
  assert.deepEqual(former, {
    customers: [{ id: job.customerId, deleted: true, updatedAt }],
    jobs: [{ id: job.id, deleted: true, updatedAt }],
  });
  assert.deepEqual([current.jobs[0].title, current.customers[0].name], ['Standard clean', 'Helen Marsh']);
  assert.deepEqual(bystander, {});
});

test('pages miss nothing when thousands of records share one stamp', async () => {
  const owner = await server.newOwner();
  const { id } = await owner.post('/customers', { name: 'Same name' });
  await server.query(
    `insert into customers select copy.* from customers first, generate_series(2, 4500) serial,
       jsonb_populate_record(first, jsonb_build_object('id', md5(serial::text))) copy where first.id = $1`,
    [id],
  );
  assert.equal(new Set(idsOf((await syncing(owner)()).customers)).size, 4500);

  const listed = [];
  for (let next = ''; next !== null;) {
    const page = await owner.get(`/customers?limit=1000&after=${next}`);
    listed.push(...idsOf(page.items));
    next = page.next;
  }
  assert.deepEqual([listed.length, new Set(listed).size], [4500, 4500]);
});

test('pollers miss none of many writes made at once, even with the clock stopped', async () => {
  const owner = await server.newOwner();
  server.setTime(Date.now());
  const sync = syncing(owner);
  const [synced, listed] = [new Set(), new Set()];
  let since = owner.business.updatedAt;
  async function poll() {
    idsOf((await sync()).customers).forEach((id) => synced.add(id));
    const { items } = await owner.get(`/customers?limit=1000&updatedSince=${since}`);
    idsOf(items).forEach((id) => listed.add(id));
    since = items.at(-1)?.updatedAt ?? since;
  }

  let writing = true;
  const writes = Promise.all(
    Array.from({ length: 120 }, (_, index) => owner.post('/customers', { name: `C${index}` })),
  ).finally(() => (writing = false));
  while (writing) await poll();
  await writes;
  await poll();
  assert.deepEqual([synced.size, listed.size], [120, 120]);
});

test('a cursor is refused after a change of role or of epoch', async () => {
  const owner = await server.newOwner();
  const ana = await server.newMember(owner);
  const cursors = [(await ana.get('/sync')).cursor, (await owner.get('/sync')).cursor];
  await owner.patch(`/members/${ana.member.id}`, { role: 'admin' });
  assertRefused(await ana.send('GET', `/sync?cursor=${cursors[0]}`), 410, 'stale_cursor');
  await owner.get(`/sync?cursor=${cursors[1]}`);
  await server.query('update stamps set epoch = gen_random_uuid()');
  assertRefused(await owner.send('GET', `/sync?cursor=${cursors[1]}`), 410, 'stale_cursor');
});

test('a waiting device is told of the next change', async () => {
  const owner = await server.newOwner();
  const waiting = owner.get(`/sync/wait?cursor=${(await owner.get('/sync')).cursor}`);
  assert.equal(
    await Promise.race([waiting, new Promise((resolve) => setTimeout(resolve, 150, 'still waiting'))]),
    'still waiting',
  );
  await owner.post('/customers', { name: 'Helen' });
  assert.deepEqual(await waiting, { changed: true });
});

test('a cleaner is woken by what concerns them, and left waiting by the rest', async () => {
  const owner = await server.newOwner();
  const [ana, ben] = [await server.newMember(owner), await server.newMember(owner)];
  const job = await addJob(owner, { assigneeIds: [ana.member.id] });

  async function waitingOf(person) {
    const waiting = person.get(`/sync/wait?cursor=${(await person.get('/sync')).cursor}`);
    const stillWaits = async () => assert.equal(await Promise.race([waiting, sleep(100, 'waits')]), 'waits');
    await person.get('/me');
    await stillWaits();
    return { waiting, stillWaits };
  }

  const concerning = [
    () => owner.patch(`/customers/${job.customerId}`, { name: 'Helen Price' }),
    () => owner.post('/absences', { memberId: ana.member.id, from: '2027-03-01', to: '2027-03-02' }),
    () => owner.patch(`/jobs/${job.id}`, { assigneeIds: [ben.member.id] }),
  ];
  for (const [index, change] of concerning.entries()) {
    const { waiting, stillWaits } = await waitingOf(ana);
    if (index === 0) {
      await addJob(owner, { assigneeIds: [ben.member.id] });
      await ben.post('/time-entries/clock-in');
      await stillWaits();
    }
    await change();
    // A wait that runs out also says that something has changed, but takes 25 seconds.
    assert.deepEqual(await Promise.race([waiting, sleep(15_000, 'asleep', { ref: false })]), {
      changed: true,
    });
  }
});

test('more changes than fit on a page arrive whole, whatever their kinds', async () => {
  const owner = await server.newOwner();
  const sync = syncing(owner);
  await sync();
  const names = Array.from({ length: 1_100 }, (_, index) => `Customer ${index},${index} Elm Street`);
  await importFile(owner, 'customers', ['Name,Address', ...names].join('\n'));
  const { customers, places, imports } = await sync();
  assert.deepEqual(
    [customers, places, imports].map((rows) => [rows.length, new Set(idsOf(rows)).size]),
    [1_100, 1_100, 1].map((count) => [count, count]),
  );
});
