import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, addMs, instantAt, MINUTE_MS } from '@/domain/calendar/days';
import { addJob, assertRefused } from '../support/callers';
import { serverForTests } from '../support/server';

const server = serverForTests();

const TODAY = '2027-01-14';
const at = (days, time) => instantAt(addDays(TODAY, days), time, 'America/New_York');
const idOf = ({ member }) => member.id;

/** Seven in the morning on Thursday 14 January, with three cleaners. */
async function morning() {
  let now = server.setTime(at(0, '07:00'));
  const owner = await server.newOwner();
  const [ana, marcus, priya] = await Promise.all(
    ['Ana Reyes', 'Marcus Bell', 'Priya Nair'].map((name) => server.newMember(owner, { name })),
  );
  return {
    owner,
    ana,
    marcus,
    priya,
    book: (start, crew, fields) => addJob(owner, { start, assigneeIds: crew.map(idOf), ...fields }),
    move: ({ id }, start) => owner.patch(`/jobs/${id}`, { start, end: addMs(start, 120 * MINUTE_MS) }),
    markAway: (person, days = 0) =>
      owner.post('/absences', { memberId: idOf(person), from: TODAY, to: addDays(TODAY, days) }),
    wait(minutes) {
      now = server.setTime(addMs(now, minutes * MINUTE_MS));
      return server.runTask('sendDueMessages');
    },
  };
}

const mailsTo = ({ email }) => server.mailsTo(email).filter(({ subject }) => !/^\d{6} /.test(subject));
const unopened = async (person) =>
  (await person.get('/schedule-notices')).items.filter(({ opened }) => !opened);
const looksAt = (notices) => ({ notices: notices.map(({ id, latest }) => ({ id, seen: latest })) });
const look = async (person) => person.post('/schedule-notices/seen', looksAt(await unopened(person)));
const starts = (notices) => notices.map(({ seen, latest }) => [seen?.start, latest?.start]);
const visits = (...pairs) => ({
  visits: pairs.map(([job, standIn]) => ({ jobId: job.id, standInId: standIn && idOf(standIn) })),
});

test('time off that ends before it starts, lasts over a year or repeats other time off is refused under its field', async () => {
  const { owner, ana, markAway } = await morning();
  await markAway(ana, 2);
  const later = await owner.post('/absences', { memberId: idOf(ana), from: '2027-01-17', to: '2027-01-17' });
  for (const [days, status, field] of [
    [{ from: '2027-02-02', to: '2027-02-01' }, 400, 'to'],
    [{ from: '2027-02-02', to: '2028-02-03' }, 400, 'to'],
    [{ from: '2027-01-16', to: '2027-01-17' }, 409, 'from'],
  ]) {
    for (const answer of [
      await owner.send('POST', '/absences', { memberId: idOf(ana), ...days }),
      await owner.send('PATCH', `/absences/${later.id}`, days),
    ]) {
      assert.deepEqual([answer.status, Object.keys(answer.body.fields)], [status, [field]]);
    }
  }
  const longer = await owner.patch(`/absences/${later.id}`, { to: '2027-01-20' });
  assert.deepEqual((await ana.get('/absences?from=2027-01-20&to=2027-01-31')).items, [longer]);
  await owner.delete(`/absences/${later.id}`);
  assert.equal((await ana.get('/absences')).items.length, 1);
});

test('one confirmation reassigns every visit, keeps partners, and mails each person concerned once', async () => {
  const { owner, ana, marcus, priya, book, markAway, wait } = await morning();
  const jobs = [
    await book(at(0, '09:00'), [ana], { notes: 'Alarm 4821' }),
    await book(at(0, '13:00'), [ana, priya]),
    await book(at(9, '09:00'), [ana]),
    await book(at(9, '13:00'), [ana]),
  ];
  await owner.patch('/business/messaging', { on: { scheduleChange: true } });
  const { id } = await markAway(ana, 9);
  await owner.post(
    `/absences/${id}/cover`,
    visits(...jobs.map((job, index) => [job, index < 3 ? marcus : null])),
  );
  assert.deepEqual(
    (await owner.get('/jobs')).items.map(({ assigneeIds }) => assigneeIds),
    [[idOf(marcus)], [idOf(marcus), idOf(priya)], [idOf(marcus)], []],
  );

  const subjects = () => [ana, marcus, priya].map((person) => mailsTo(person).map(({ subject }) => subject));
  const told = [
    ['You are off 4 visits while you are away'],
    ['You are covering 3 visits'],
    ['Your crew has changed for 1 visit'],
  ];
  await server.tasksDone();
  assert.deepEqual(subjects(), told);
  await wait(11);
  assert.deepEqual(subjects(), told);
  assert.match(
    mailsTo(marcus)[0].text,
    /Thu, Jan 14, 9:00 – 11:00 AM · Helen Marsh · 16 Driftwood Ave \(for Ana Reyes\)/,
  );
  assert.doesNotMatch(mailsTo(marcus)[0].text, /4821/);
  assert.match(mailsTo(priya)[0].text, /with Marcus Bell in place of Ana Reyes/);
});

test('a covered visit keeps its stand-in when its series gets another crew', async () => {
  const { owner, ana, marcus, priya, markAway } = await morning();
  const series = await owner.post('/series', {
    customerId: (await owner.post('/customers', { name: 'Helen Marsh' })).id,
    title: 'Standard clean',
    assigneeIds: [idOf(ana)],
    firstDate: TODAY,
    startTime: '09:00',
    durationMinutes: 120,
    repeat: { every: 1, unit: 'week' },
  });
  const firstTwo = async () => (await owner.get('/jobs?limit=2')).items;
  const { id } = await markAway(ana);
  await owner.post(`/absences/${id}/cover`, visits([(await firstTwo())[0], marcus]));
  await owner.post(`/series/${series.id}/edit`, { from: TODAY, assigneeIds: [idOf(priya)] });
  assert.deepEqual(
    (await firstTwo()).map(({ assigneeIds }) => assigneeIds),
    [[idOf(marcus)], [idOf(priya)]],
  );
});

test('cover that arrives late leaves alone a visit that was started, moved out or given to another', async () => {
  const { owner, ana, marcus, priya, book, move, markAway } = await morning();
  const jobs = await Promise.all(
    ['08:00', '10:00', '12:00', '14:00'].map((time) => book(at(0, time), [ana])),
  );
  const { id } = await markAway(ana);
  await ana.patch(`/jobs/${jobs[0].id}`, { status: 'in_progress' });
  await move(jobs[1], at(1, '10:00'));
  await owner.patch(`/jobs/${jobs[2].id}`, { assigneeIds: [idOf(priya)] });
  const answer = await owner.post(`/absences/${id}/cover`, visits(...jobs.map((job) => [job, marcus])));
  assert.deepEqual(answer.jobIds, [jobs[3].id]);
  assert.equal((await marcus.get('/jobs')).items.length, 1);
});

test("time off and cover refuse a removed member, another business's records, and standing in for oneself", async () => {
  const { owner, ana, marcus, priya, book, markAway } = await morning();
  const outsider = await server.newOwner();
  const [first, second] = [await book(at(0, '09:00'), [ana]), await book(at(0, '13:00'), [ana])];
  const { id } = await markAway(ana);
  await owner.delete(`/members/${idOf(priya)}`);
  const cover = (pair) => owner.send('POST', `/absences/${id}/cover`, visits([first, marcus], pair));

  for (const person of [priya, outsider]) {
    assertRefused(await cover([second, person]), 404);
    assertRefused(
      await owner.send('POST', '/absences', { memberId: idOf(person), from: TODAY, to: TODAY }),
      404,
    );
  }
  assertRefused(await cover([await addJob(outsider), marcus]), 404);
  assertRefused(await cover([second, ana]), 400);
  assert.equal((await ana.get('/jobs')).items.length, 2);
});

test("who knows a customer is counted from completed visits, however old, for the away member's customers only", async () => {
  const { owner, ana, marcus, priya, book } = await morning();
  const { customerId } = await book(at(0, '09:00'), [ana]);
  await book(at(-7, '09:00'), [priya], { customerId });
  for (const fields of [{ customerId }, { customerId }, {}]) {
    const { id } = await book(at(-200, '09:00'), [marcus], fields);
    for (const status of ['in_progress', 'completed']) await owner.patch(`/jobs/${id}`, { status });
  }
  assert.deepEqual(await owner.get(`/cover/past-visits?memberId=${idOf(ana)}&from=${TODAY}&to=${TODAY}`), {
    items: [{ customerId, memberId: idOf(marcus), count: 2 }],
  });
});

test('a notice holds the net change since the last look, and a move that is taken back leaves none', async () => {
  const { owner, ana, book, move } = await morning();
  const job = await book(at(3, '09:00'), [ana]);
  assert.deepEqual(starts(await unopened(ana)), [[undefined, job.start]]);
  await look(ana);
  await owner.patch(`/jobs/${job.id}`, { priceMinor: 9000, notes: 'Bring a ladder' });
  assert.deepEqual(await unopened(ana), []);

  for (const days of [4, 60, 61]) await move(job, at(days, '10:00'));
  assert.deepEqual(starts(await unopened(ana)), [[job.start, at(61, '10:00')]]);
  await move(job, job.start);
  assert.deepEqual(await unopened(ana), []);
});

test('past jobs, far ones and what someone did themselves are no news', async () => {
  const { owner, ana, book, move } = await morning();
  await book(at(-1, '09:00'), [ana]);
  await move(await book(at(60, '09:00'), [ana]), at(61, '09:00'));
  await move(await book(at(0, '09:00'), [owner]), at(0, '10:00'));
  assert.deepEqual((await owner.get('/schedule-notices')).items, []);
});

test('a look covers only what was on the screen, and nobody can take it for another', async () => {
  const { owner, ana, book, move } = await morning();
  const job = await book(at(0, '09:00'), [ana]);
  const onScreen = looksAt(await unopened(ana));
  await move(job, at(0, '10:00'));
  assertRefused(await owner.send('POST', '/schedule-notices/seen', onScreen), 404);
  await ana.post('/schedule-notices/seen', onScreen);
  assert.deepEqual(starts(await unopened(owner)), [[job.start, at(0, '10:00')]]);
});

test('someone taken off a job learns when it was, and no longer whose or where', async () => {
  const { owner, ana, book } = await morning();
  const job = await book(at(0, '09:00'), [ana]);
  await look(ana);
  await owner.patch(`/jobs/${job.id}`, { assigneeIds: [] });
  assert.deepEqual(starts(await unopened(ana)), [[job.start, undefined]]);
  assert.doesNotMatch(JSON.stringify(await ana.get('/sync')), /Helen|Driftwood/);
});

test("changes to a cleaner's next two days make one mail, once it is turned on and things are quiet", async () => {
  const { owner, ana, marcus, priya, book, move, wait } = await morning();
  const [moved, cancelled, deleted, relocated] = await Promise.all(
    ['08:00', '11:00', '13:00', '15:00'].map((time) => book(at(1, time), [ana])),
  );
  const movedBack = await book(at(1, '09:00'), [marcus]);
  await wait(11);
  assert.deepEqual(mailsTo(ana), []);

  await owner.patch('/business/messaging', { on: { scheduleChange: true } });
  await move(moved, at(1, '08:30'));
  await move(movedBack, at(1, '10:00'));
  await book(at(3, '09:00'), [priya]);
  await wait(6);
  await move(moved, at(1, '09:00'));
  await move(movedBack, movedBack.start);
  await owner.patch(`/jobs/${cancelled.id}`, { status: 'cancelled' });
  await owner.delete(`/jobs/${deleted.id}`);
  await owner.patch(`/jobs/${relocated.id}`, { address: '8 Sandpiper Ct' });
  await book(at(0, '14:00'), [ana]);
  await wait(6);
  assert.deepEqual(mailsTo(ana), []);

  await wait(5);
  await wait(11);
  const [mail, ...others] = [ana, marcus, priya].flatMap(mailsTo);
  assert.deepEqual([mail.subject, others], ['5 changes to your next two days', []]);
  const changes = [
    'New: Thu, Jan 14, 2:00 – 4:00 PM · Helen Marsh · 16 Driftwood Ave',
    'Moved: Fri, Jan 15, 9:00 – 11:00 AM · Helen Marsh · 16 Driftwood Ave (was Fri, Jan 15, 8:00 – 10:00 AM)',
    'Cancelled: Fri, Jan 15, 11:00 AM – 1:00 PM · Helen Marsh · 16 Driftwood Ave',
    'No longer yours: Fri, Jan 15, 1:00 – 3:00 PM',
    'New address: Fri, Jan 15, 3:00 – 5:00 PM · Helen Marsh · 8 Sandpiper Ct',
  ];
  assert.ok(mail.text.includes(changes.join('\n')), mail.text);
});
